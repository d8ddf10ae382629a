import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { textStyles, type ColorName } from './theme';
import { createStyleHook } from './useTheme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof textStyles;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const colorStyles = useColorStyles();
  return (
    <NativeText
      style={[variantStyles[variant], colorStyles[color], align && alignStyles[align], style]}
      {...props}
    />
  );
}

const variantStyles = StyleSheet.create(textStyles);

const alignStyles = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

const useColorStyles = createStyleHook((colors) =>
  StyleSheet.create(
    Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
  ),
);
