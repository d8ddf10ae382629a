import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { textStyles, type ColorName } from './theme';
import { useTheme } from './useTheme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof textStyles;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      style={[textStyles[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
