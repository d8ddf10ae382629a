import { SPOT_TYPES, type SpotType } from '@fishing-chart/core/api/spot';
import Anchor from 'lucide-react-native/icons/anchor';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { IconComponent } from '../../ui/Icon';
import { radii, sizes, spacing } from '../../ui/theme';
import { useTheme } from '../../ui/useTheme';
import { DAY_PALETTE, NIGHT_PALETTE } from '../chart/style/palette';
import { SPOT_TYPE_LABELS } from './spotTypes';

function createLineIcon(path: string): IconComponent {
  return function LineIcon({ color, size }) {
    return (
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d={path} fill="none" stroke={color} strokeWidth={2} strokeLinejoin="round" />
      </Svg>
    );
  };
}

const SPOT_TYPE_ICONS: Record<SpotType, IconComponent> = {
  fishing: createLineIcon('M7 12C10 4 18 4 22 12C18 20 10 20 7 12L2 7v10zM16.5 10.5h.5v.5h-.5z'),
  diving: createLineIcon(
    'M6 6h12a4 4 0 0 1 4 4v4a4 4 0 0 1-7 2.5q-3-5-6 0A4 4 0 0 1 2 14v-4a4 4 0 0 1 4-4z',
  ),
  ramp: createLineIcon('M2 15l20 7H2zM4 3l18 6.3-2 6-11.5-4Q4.5 9.5 4 3z'),
  anchorage: Anchor,
};

export const SPOT_TYPE_OPTIONS = SPOT_TYPES.map((type) => ({
  value: type,
  label: SPOT_TYPE_LABELS[type],
  icon: SPOT_TYPE_ICONS[type],
}));

/** A type's icon on a disc in the color of its chart marker. */
export const SpotSymbol = memo(function SpotSymbol({ type }: { type: SpotType }) {
  const theme = useTheme();
  const Drawing = SPOT_TYPE_ICONS[type];
  const palette = theme.palette === 'night' ? NIGHT_PALETTE : DAY_PALETTE;
  return (
    <View aria-hidden style={[styles.disc, { backgroundColor: palette[`${type}Spot`] }]}>
      <Drawing color={theme.colors.onAccent} size={sizes.icon} />
    </View>
  );
});

const styles = StyleSheet.create({ disc: { padding: spacing.sm, borderRadius: radii.round } });
