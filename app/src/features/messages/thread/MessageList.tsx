import { observer } from 'mobx-react-lite';
import { useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useAccountStores, useDeviceStores } from '../../../shell/storeContexts';
import { Button } from '../../../ui/Button';
import { Column } from '../../../ui/layout';
import { LIST_WINDOW_SIZE } from '../../../ui/listWindow';
import { LoadingState } from '../../../ui/LoadingState';
import { QueryPlaceholder } from '../../../ui/QueryPlaceholder';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { CrewInviteButton } from '../../crews/CrewInviteButton';
import { Avatar } from '../Avatar';
import type { StoredConversation } from '../data/MessageCache';
import { MessageBubble } from './MessageBubble';
import { MessageSheet } from './MessageSheet';
import { Thread } from './Thread';
import { buildThreadItems, type ThreadItem } from './threadItems';

function ThreadIntroduction({ conversation }: { conversation: StoredConversation }) {
  const { name, crew, members, isMember } = conversation;
  return (
    <Column padding="xl" style={styles.introduction}>
      <Avatar name={name} isCrew={!!crew} />
      <Text variant="caption" color="textMuted" align="center">
        {crew
          ? 'Members see only what is sent after they join.'
          : `This is the start of your messages with ${name}.`}
      </Text>
      {crew && isMember && members.length === 1 && (
        <CrewInviteButton name={name} inviteUrl={crew.inviteUrl} />
      )}
    </Column>
  );
}

const HistoryControl = observer(function HistoryControl({ thread }: { thread: Thread }) {
  if (thread.historyStatus === 'loading')
    return <LoadingState message="Fetching earlier messages…" />;
  return (
    <Button
      variant="plain"
      label={
        thread.historyStatus === 'failed'
          ? 'Earlier messages need signal. Try again'
          : 'Show earlier messages'
      }
      onPress={() => thread.loadOlderMessages()}
    />
  );
});

export const MessageList = observer(function MessageList({
  conversation,
}: {
  conversation: StoredConversation;
}) {
  const { crashReporter } = useDeviceStores().device;
  const { messages, userId } = useAccountStores();
  const [thread] = useState(() => new Thread(messages, conversation.id, crashReporter));
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const listRef = useRef<FlatList<ThreadItem>>(null);
  useEffect(() => thread.query.start(), [thread]);

  const { query, hasOlderMessages } = thread;
  const newestMessage = query.result?.[0];
  const ownNewestId = newestMessage?.senderId === userId ? newestMessage.id : null;
  useEffect(() => {
    if (ownNewestId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [ownNewestId]);

  if (!query.result) return <QueryPlaceholder query={query} subject="your messages" />;
  const selectedMessage = query.result.find(({ id }) => id === selectedId);

  const renderItem = ({ item }: { item: ThreadItem }) =>
    'message' in item ? (
      <MessageBubble
        message={item.message}
        showSender={!!conversation.crew}
        onSelect={() => setSelectedId(item.message.id)}
      />
    ) : (
      <Text variant="caption" color="textMuted" align="center" style={styles.notice}>
        {item.notice}
      </Text>
    );
  return (
    <>
      <FlatList
        ref={listRef}
        inverted
        data={buildThreadItems(conversation, query.result, { userId, hasOlderMessages })}
        windowSize={LIST_WINDOW_SIZE}
        renderItem={renderItem}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{
          minIndexForVisible: 0,
          autoscrollToTopThreshold: spacing.xxl,
        }}
        contentContainerStyle={styles.content}
        onEndReached={() => void thread.loadOlderMessages()}
        ListFooterComponent={
          hasOlderMessages ? (
            <HistoryControl thread={thread} />
          ) : (
            <ThreadIntroduction conversation={conversation} />
          )
        }
      />
      {selectedMessage && (
        <MessageSheet message={selectedMessage} onClose={() => setSelectedId(null)} />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  introduction: { alignItems: 'center' },
  notice: { padding: spacing.sm },
});
