import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';

/** Text that can no longer be sent, for the user to copy. */
export function UnsentDraft({ text }: { text: string }) {
  return (
    <Column gap="xs" padding="lg">
      <Text variant="label" color="textMuted">
        Not sent. Copy it before you go back.
      </Text>
      <Text selectable>{text}</Text>
    </Column>
  );
}
