import { useFont, type SkFont } from '@shopify/react-native-skia';
import strongFontSource from '../../assets/fonts/Barlow-SemiBold.ttf';
import { textStyles } from './theme';

/** The theme's strong typeface for a Skia canvas; null until it has loaded. */
export function useCanvasFont(variant: keyof typeof textStyles = 'small'): SkFont | null {
  return useFont(strongFontSource, textStyles[variant].fontSize);
}
