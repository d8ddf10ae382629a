import { useIsFocused, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Users from 'lucide-react-native/icons/users';
import { action, observable } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useEffect, useLayoutEffect, useState, useSyncExternalStore } from 'react';
import { useAccountStores, useDeviceStores } from '../../../shell/storeContexts';
import { Banner } from '../../../ui/Banner';
import { IconButton } from '../../../ui/IconButton';
import { Column } from '../../../ui/layout';
import { Screen } from '../../../ui/Screen';
import { useToaster } from '../../../ui/Toast';
import { PersonSheet } from '../../crews/PersonSheet';
import { ConnectionNotice } from '../ConnectionNotice';
import type { StoredConversation } from '../data/MessageCache';
import { MissingConversation } from '../MissingConversation';
import { Composer } from './Composer';
import { MessageList } from './MessageList';

function useMarkRead({ id, unreadCount, latestMessage }: StoredConversation): void {
  const { lifecycle } = useDeviceStores().device;
  const { messages } = useAccountStores();
  const { showError } = useToaster();
  const isFocused = useIsFocused();
  const isForeground = useSyncExternalStore(
    (onChange) => lifecycle.watchForeground(onChange),
    () => lifecycle.isForeground(),
  );
  useEffect(() => {
    if (isFocused && isForeground && unreadCount > 0) messages.markRead(id).catch(showError);
  }, [messages, id, isFocused, isForeground, unreadCount, latestMessage?.id, showError]);
}

interface ThreadContentProps {
  conversation: StoredConversation;
  onDraftChange: (draft: string) => void;
}

function ThreadContent({ conversation, onDraftChange }: ThreadContentProps) {
  const navigation = useNavigation();
  const { userId } = useAccountStores();
  const [isShowingPeer, setIsShowingPeer] = useState(false);
  const { id: conversationId, name, members, canSend } = conversation;
  const isCrew = !!conversation.crew;
  const peer = members.find(({ id }) => id !== userId);
  useMarkRead(conversation);

  useLayoutEffect(() => {
    navigation.setOptions({
      title: name,
      headerRight: () =>
        isCrew ? (
          <IconButton
            icon={Users}
            label="Crew details"
            onPress={() => navigation.navigate('Crew', { conversationId })}
          />
        ) : (
          <IconButton icon={Ellipsis} label="Options" onPress={() => setIsShowingPeer(true)} />
        ),
    });
  }, [navigation, conversationId, name, isCrew]);

  const closedMessage = isCrew
    ? 'You’re no longer in this crew.'
    : `You can’t send here: you’ve blocked ${name}, or no longer share a crew.`;
  return (
    <Screen layout="fixed">
      <ConnectionNotice />
      <MessageList conversation={conversation} />
      {canSend ? (
        <Composer conversation={conversation} onDraftChange={onDraftChange} />
      ) : (
        <Column padding="md">
          <Banner message={closedMessage} />
        </Column>
      )}
      {isShowingPeer && peer && (
        <PersonSheet person={peer} onClose={() => setIsShowingPeer(false)} />
      )}
    </Screen>
  );
}

export const ThreadScreen = observer(function ThreadScreen({
  route,
}: StaticScreenProps<{ conversationId: string }>) {
  const conversation = useAccountStores().messages.findConversation(route.params.conversationId);
  // Removal from a crew deletes the stored draft too. A box, so that typing renders nothing here.
  const [latestDraft] = useState(() => observable.box(conversation?.draft));
  if (!conversation) return <MissingConversation draft={latestDraft.get()} />;
  return (
    <ThreadContent
      key={conversation.id}
      conversation={conversation}
      onDraftChange={action((draft) => latestDraft.set(draft))}
    />
  );
});
