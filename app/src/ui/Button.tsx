import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { compactFontScale, pinnedFontScale, radii, sizes, spacing, type ColorName } from './theme';
import { Touchable } from './Touchable';
import { useAction } from './useAction';
import { useTheme } from './useTheme';

const VARIANT_COLORS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'accentSurface', foreground: 'accent' },
  danger: { background: 'danger', foreground: 'onAccent' },
  dangerSecondary: { background: 'dangerSurface', foreground: 'danger' },
  plain: { background: null, foreground: 'accent' },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

interface ButtonProps {
  label: string;
  /** May return a promise: see `useAction`. */
  onPress: () => unknown;
  variant?: keyof typeof VARIANT_COLORS;
  /** `large` is for controls used under way. */
  size?: 'regular' | 'large';
  icon?: IconComponent;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  disabled,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { runAction, isPending } = useAction(onPress);
  const { background, foreground } = VARIANT_COLORS[variant];
  const isLarge = size === 'large';

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isPending}
      disabled={disabled}
      onPress={() => runAction()}
      style={[
        styles.button,
        isLarge && styles.large,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isPending && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isPending && <Icon icon={icon} color={foreground} />}
      <Text
        variant={isLarge ? 'heading' : 'bodyStrong'}
        color={foreground}
        align="center"
        maxFontSizeMultiplier={isLarge ? compactFontScale : pinnedFontScale}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.target,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  large: { minHeight: sizes.largeTarget },
  label: { flexShrink: 1 },
});
