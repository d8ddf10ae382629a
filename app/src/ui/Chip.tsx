import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { radii, sizes, spacing } from './theme';
import { Touchable } from './Touchable';
import { createStyleHook } from './useTheme';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconComponent;
  /** `radio` where exactly one chip of a group is selected. */
  role?: 'checkbox' | 'radio';
}

export function Chip({ label, isSelected, onPress, icon, role = 'checkbox' }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selected]}
      onPress={onPress}
    >
      {icon && <Icon icon={icon} color={color} />}
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.target,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  selected: { backgroundColor: colors.accent },
}));
