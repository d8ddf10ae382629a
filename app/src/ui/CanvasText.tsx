import { Text, type SkFont } from '@shopify/react-native-skia';

interface CanvasTextProps {
  text: string;
  font: SkFont;
  x: number;
  /** The baseline. */
  y: number;
  color: string;
  align?: 'left' | 'center' | 'right';
}

const WIDTH_FRACTIONS = { left: 0, center: 0.5, right: 1 };

/** Aligned text inside a Skia canvas. React context does not reach there, so pass theme colors in. */
export function CanvasText({ x, align = 'center', ...props }: CanvasTextProps) {
  const { width } = props.font.measureText(props.text);
  return <Text x={x - width * WIDTH_FRACTIONS[align]} {...props} />;
}
