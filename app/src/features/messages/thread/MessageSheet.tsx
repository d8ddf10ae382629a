import { formatDateTime } from '@fishing-chart/core/format/time';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useAccountStores } from '../../../shell/storeContexts';
import { Button } from '../../../ui/Button';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import type { StoredMessage } from '../data/MessageCache';
import { describeContent } from '../describeMessages';
import { ReportSheet } from './ReportSheet';

/** A message's text, which can be selected and copied here, and what can be done about it. */
export function MessageSheet({
  message,
  onClose,
}: {
  message: StoredMessage;
  onClose: () => void;
}) {
  const { messages, userId } = useAccountStores();
  const [isReporting, setIsReporting] = useState(false);
  const isOwn = message.senderId === userId;

  async function discardMessage() {
    await messages.outbox.discardMessage(message.id);
    onClose();
  }

  return (
    <Sheet title={isOwn ? 'Your message' : message.senderName} onClose={onClose}>
      <Text selectable>{describeContent(message.content)}</Text>
      <Text variant="caption" color="textMuted">
        {formatDateTime(message.sentAtMs)}
      </Text>
      {message.status !== 'sent' && (
        <Button variant="dangerSecondary" label="Don’t send" onPress={discardMessage} />
      )}
      {!isOwn && (
        <Button
          variant="dangerSecondary"
          icon={Flag}
          label="Report or block"
          onPress={() => setIsReporting(true)}
        />
      )}
      {isReporting && <ReportSheet message={message} onClose={onClose} />}
    </Sheet>
  );
}
