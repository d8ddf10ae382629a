import { REPORT_REASONS, type Message, type Report } from '@fishing-chart/core/api/messages';
import { useState } from 'react';
import { useAccountStores } from '../../../shell/storeContexts';
import { Button } from '../../../ui/Button';
import { Chip } from '../../../ui/Chip';
import { Row } from '../../../ui/layout';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { useToaster } from '../../../ui/Toast';
import { BlockDialog } from '../../crews/BlockDialog';

const REASON_LABELS: Record<Report['reason'], string> = {
  abuse: 'Abuse or threats',
  offensive: 'Offensive',
  spam: 'Spam',
  other: 'Something else',
};

export function ReportSheet({ message, onClose }: { message: Message; onClose: () => void }) {
  const { crews } = useAccountStores().messages;
  const { showToast } = useToaster();
  const [reason, setReason] = useState<Report['reason']>('abuse');
  const [isBlocking, setIsBlocking] = useState(false);
  const sender = { id: message.senderId, name: message.senderName };

  async function sendReport() {
    await crews.reportMessage({ messageId: message.id, reason });
    showToast({ message: 'Reported. We’ll look into it.' });
    onClose();
  }

  const buttons = (
    <>
      <Button variant="danger" label="Send report" onPress={sendReport} />
      <Button
        variant="dangerSecondary"
        label={`Block ${sender.name}`}
        onPress={() => setIsBlocking(true)}
      />
    </>
  );
  return (
    <Sheet title="Report this message" onClose={onClose} footer={buttons}>
      <Text>
        We’ll read this message, without its positions. {sender.name} won’t be told who reported it.
      </Text>
      <Row role="radiogroup" aria-label="Reason" gap="sm" wrap>
        {REPORT_REASONS.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={REASON_LABELS[option]}
            isSelected={option === reason}
            onPress={() => setReason(option)}
          />
        ))}
      </Row>
      {isBlocking && (
        <BlockDialog person={sender} onBlocked={onClose} onCancel={() => setIsBlocking(false)} />
      )}
    </Sheet>
  );
}
