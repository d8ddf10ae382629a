import { formatTime } from '@fishing-chart/core/format/time';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { View } from 'react-native';
import { useAccountStores } from '../../../shell/storeContexts';
import { Button } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { radii, spacing, textStyles } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { createStyleHook } from '../../../ui/useTheme';
import { MessageCard } from '../cards/MessageCard';
import type { StoredMessage } from '../data/MessageCache';

const STATUSES = {
  pending: { icon: Clock, label: 'Waiting to send', color: 'textMuted' },
  sent: { icon: Check, label: 'Sent', color: 'textMuted' },
  failed: { icon: CircleAlert, label: 'Not sent', color: 'danger' },
} as const;

function MessageStatus({ message, isOwn }: { message: StoredMessage; isOwn: boolean }) {
  const styles = useStyles();
  const { icon, label, color } = STATUSES[message.status];
  const parts = [isOwn && label, message.status === 'sent' && formatTime(message.sentAtMs)];
  return (
    <Row gap="xs" style={styles.status}>
      <Text variant="small" color={color}>
        {parts.filter(Boolean).join(' ')}
      </Text>
      {isOwn && <Icon icon={icon} color={color} size={textStyles.small.lineHeight} />}
    </Row>
  );
}

function FailureActions({ message }: { message: StoredMessage }) {
  const { outbox } = useAccountStores().messages;
  return (
    <>
      <Text role="alert" variant="caption" color="danger" align="right">
        {message.rejection}
      </Text>
      <Row gap="xs" wrap>
        <Button variant="plain" label="Delete" onPress={() => outbox.discardMessage(message.id)} />
        <Button variant="plain" label="Try again" onPress={() => outbox.retryMessage(message)} />
      </Row>
    </>
  );
}

interface MessageBubbleProps {
  message: StoredMessage;
  showSender: boolean;
  /** Opens the message's options. */
  onSelect: () => void;
}

export function MessageBubble({ message, showSender, onSelect }: MessageBubbleProps) {
  const styles = useStyles();
  const isOwn = message.senderId === useAccountStores().userId;
  const { content } = message;
  const bubbleStyle = [styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble];
  const sender = showSender && !isOwn && (
    <Text variant="label" color="textMuted" numberOfLines={1}>
      {message.senderName}
    </Text>
  );

  return (
    <View style={[styles.row, isOwn && styles.ownRow]}>
      {content.kind === 'text' ? (
        <Touchable style={bubbleStyle} onPress={onSelect} onLongPress={onSelect}>
          {sender}
          <Text>{content.text}</Text>
          <MessageStatus message={message} isOwn={isOwn} />
        </Touchable>
      ) : (
        <View style={[bubbleStyle, styles.cardBubble]}>
          {sender}
          <MessageCard message={{ ...message, content }} onLongPress={onSelect} />
          <MessageStatus message={message} isOwn={isOwn} />
        </View>
      )}
      {message.status === 'failed' && <FailureActions message={message} />}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { alignItems: 'flex-start', gap: spacing.xs, paddingVertical: spacing.xs },
  ownRow: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '84%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.panel,
  },
  cardBubble: { width: 300, gap: spacing.xs },
  ownBubble: { borderBottomRightRadius: spacing.xs, backgroundColor: colors.accentSurface },
  otherBubble: {
    borderBottomLeftRadius: spacing.xs,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  status: { alignSelf: 'flex-end' },
}));
