import type { ComponentType } from 'react';
import { View } from 'react-native';
import { sizes, type ColorName } from './theme';
import { useTheme } from './useTheme';

/** A Lucide icon, or a drawing of our own with the same props. */
export type IconComponent = ComponentType<{ color?: string; size?: number }>;

interface IconProps {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control around it carries the accessible label. */
export function Icon({ icon: Drawing, color = 'text', size = sizes.icon }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Drawing color={colors[color]} size={size} />
    </View>
  );
}
