import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { floatingShadow, radii, sizes, type ColorName } from './theme';
import { Touchable } from './Touchable';
import { useAction } from './useAction';
import { useTheme } from './useTheme';

interface IconButtonProps {
  icon: IconComponent;
  /** Read by screen readers. */
  label: string;
  /** May return a promise: see `useAction`. */
  onPress: () => unknown;
  color?: ColorName;
  /** Gives the button a disc and a shadow, for floating over the chart or a photo. */
  background?: ColorName;
  size?: 'regular' | 'large';
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'accent',
  background,
  size = 'regular',
  disabled,
  style,
}: IconButtonProps) {
  const { colors } = useTheme();
  const { runAction } = useAction(onPress);
  const isLarge = size === 'large';

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => runAction()}
      style={[
        styles.button,
        isLarge && styles.large,
        background && { ...floatingShadow, backgroundColor: colors[background] },
        style,
      ]}
    >
      <Icon icon={icon} color={color} size={isLarge ? sizes.largeIcon : sizes.icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  large: { width: sizes.largeTarget, height: sizes.largeTarget },
});
