import { View, type ViewProps } from 'react-native';
import { spacing } from './theme';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof spacing;
  padding?: keyof typeof spacing;
}

export function Column({ gap = 'md', padding, style, ...props }: LayoutProps) {
  return (
    <View style={[{ gap: spacing[gap], padding: padding && spacing[padding] }, style]} {...props} />
  );
}

export function Row({ wrap, style, ...props }: LayoutProps & { wrap?: boolean }) {
  return (
    <Column
      style={[
        { flexDirection: 'row', alignItems: 'center', flexWrap: wrap ? 'wrap' : 'nowrap' },
        style,
      ]}
      {...props}
    />
  );
}
