import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useAccountStores, useDeviceStores } from '../../shell/storeContexts';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import type { ColorName } from '../../ui/theme';
import { Avatar } from './Avatar';
import type { StoredConversation } from './data/MessageCache';
import { describeAudience, describeContent, formatRecentTime } from './describeMessages';
import { UnreadBadge } from './UnreadBadge';

const OWN_MESSAGE_PREFIXES = { pending: 'Waiting to send', sent: 'You', failed: 'Not sent' };

function formatPreview(conversation: StoredConversation, userId: string): string {
  const { latestMessage: message, draft, crew } = conversation;
  if (draft) return `Draft: ${draft}`;
  if (!message) return describeAudience(conversation);
  const text = describeContent(message.content);
  if (message.senderId === userId) return `${OWN_MESSAGE_PREFIXES[message.status]}: ${text}`;
  return crew ? `${message.senderName}: ${text}` : text;
}

function getPreviewColor({ latestMessage, unreadCount }: StoredConversation): ColorName {
  if (latestMessage?.status === 'failed') return 'danger';
  return unreadCount > 0 ? 'text' : 'textMuted';
}

export function ConversationRow({ conversation }: { conversation: StoredConversation }) {
  const navigation = useNavigation();
  const { clock } = useDeviceStores().device;
  const { userId } = useAccountStores();
  const { id, name, crew, latestMessage, unreadCount } = conversation;

  const status = latestMessage && (
    <Column gap="xs" style={styles.status}>
      <Text variant="caption" color="textMuted">
        {formatRecentTime(latestMessage.sentAtMs, clock.now())}
      </Text>
      <UnreadBadge count={unreadCount} />
    </Column>
  );
  return (
    <ListRow
      title={name}
      leading={<Avatar name={name} isCrew={!!crew} />}
      trailing={status}
      onPress={() => navigation.navigate('Thread', { conversationId: id })}
    >
      <Text variant="caption" color={getPreviewColor(conversation)} numberOfLines={2}>
        {formatPreview(conversation, userId)}
      </Text>
    </ListRow>
  );
}

const styles = StyleSheet.create({ status: { alignItems: 'flex-end', alignSelf: 'flex-start' } });
