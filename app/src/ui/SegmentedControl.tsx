import { View } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { compactFontScale, radii, sizes, spacing } from './theme';
import { Touchable } from './Touchable';
import { useAction } from './useAction';
import { createStyleHook } from './useTheme';

interface SegmentedControlProps<Value> {
  label: string;
  isLabelHidden?: boolean;
  options: readonly { value: Value; label: string; icon?: IconComponent }[];
  value: Value;
  onChange: (value: Value) => unknown;
}

export function SegmentedControl<Value>({
  label,
  isLabelHidden,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const { runAction } = useAction(onChange);

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text variant="label" color="textMuted">
          {label}
        </Text>
      )}
      <View role="radiogroup" aria-label={label} style={styles.track}>
        {options.map((option) => {
          const isSelected = option.value === value;
          const color = isSelected ? 'onAccent' : 'text';
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-checked={isSelected}
              style={[styles.segment, isSelected && styles.selectedSegment]}
              onPress={() => runAction(option.value)}
            >
              {option.icon && <Icon icon={option.icon} color={color} />}
              <Text
                variant="label"
                color={color}
                align="center"
                maxFontSizeMultiplier={compactFontScale}
              >
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  field: { gap: spacing.xs },
  track: {
    flexDirection: 'row',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    // Sized by its label, so that a long word is never broken.
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.target,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  selectedSegment: { backgroundColor: colors.accent },
}));
