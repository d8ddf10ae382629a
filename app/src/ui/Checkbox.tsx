import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { sizes, spacing } from './theme';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      style={styles.row}
      onPress={() => onChange(!isChecked)}
    >
      <Icon
        icon={isChecked ? SquareCheck : Square}
        color={isChecked ? 'accent' : 'outline'}
        size={sizes.largeIcon}
      />
      <Text style={styles.label}>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.target },
  label: { flex: 1 },
});
