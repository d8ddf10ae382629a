import { StyleSheet } from 'react-native';
import { Icon, type IconComponent } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { compactFontScale, sizes, spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useAction } from '../../../ui/useAction';

interface BulkActionButtonProps {
  icon: IconComponent;
  label: string;
  isDestructive?: boolean;
  onPress: () => unknown;
}

/** One action in the bar beneath a selection of spots. */
export function BulkActionButton({ icon, label, isDestructive, onPress }: BulkActionButtonProps) {
  const { runAction } = useAction(onPress);
  const color = isDestructive ? 'danger' : 'accent';
  return (
    <Touchable style={styles.button} onPress={() => runAction()}>
      <Icon icon={icon} color={color} />
      <Text variant="label" color={color} align="center" maxFontSizeMultiplier={compactFontScale}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.largeTarget,
    paddingVertical: spacing.sm,
  },
});
