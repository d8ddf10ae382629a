import { View } from 'react-native';
import { Icon, type IconComponent } from '../../../ui/Icon';
import { floatingShadow, radii, sizes, spacing, type ColorName } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useAction } from '../../../ui/useAction';
import { createStyleHook } from '../../../ui/useTheme';

interface ChartControlProps {
  icon: IconComponent;
  label: string;
  color?: ColorName;
  hasBadge?: boolean;
  onPress: () => unknown;
}

/** The gap between the edge of a control's target and its disc. */
export const CONTROL_INSET = 6;

/** A large target around a smaller disc, so that it hides less of the chart. */
export function ChartControl({ icon, label, color, hasBadge, onPress }: ChartControlProps) {
  const styles = useStyles();
  const { runAction } = useAction(onPress);
  return (
    <Touchable aria-label={label} style={styles.target} onPress={() => runAction()}>
      <View style={styles.disc}>
        <Icon icon={icon} color={color} size={sizes.icon + spacing.xs} />
        {hasBadge && <View style={styles.badge} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  target: { width: sizes.largeTarget, height: sizes.largeTarget, padding: CONTROL_INSET },
  disc: {
    ...floatingShadow,
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: spacing.md,
    height: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
}));
