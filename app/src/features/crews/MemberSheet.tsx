import type { Conversation, Person } from '@fishing-chart/core/api/conversations';
import { useNavigation } from '@react-navigation/native';
import MessageSquare from 'lucide-react-native/icons/message-square';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useAccountStores } from '../../shell/storeContexts';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { ListRow } from '../../ui/ListRow';
import { PersonSheet } from './PersonSheet';

interface MemberSheetProps {
  conversation: Conversation;
  member: Person;
  onClose: () => void;
}

export const MemberSheet = observer(function MemberSheet({
  conversation,
  member,
  onClose,
}: MemberSheetProps) {
  const navigation = useNavigation();
  const { messages, userId } = useAccountStores();
  const [isRemoving, setIsRemoving] = useState(false);
  const direct = messages.conversations.result?.find(
    ({ crew, members }) => !crew && members.some(({ id }) => id === member.id),
  );

  function openThread(conversationId: string) {
    onClose();
    navigation.navigate('Thread', { conversationId });
  }

  return (
    <PersonSheet person={member} onClose={onClose}>
      {direct?.canSend && (
        <ListRow
          icon={MessageSquare}
          title="Message directly"
          onPress={() => openThread(direct.id)}
        />
      )}
      {conversation.crew?.ownerId === userId && (
        <ListRow
          icon={UserMinus}
          title="Remove from crew"
          isDestructive
          onPress={() => setIsRemoving(true)}
        />
      )}
      {isRemoving && (
        <ConfirmDialog
          title={`Remove ${member.name}?`}
          message="They lose this crew’s messages and photos, and its invite link changes. They keep any spots they’ve saved."
          confirmLabel="Remove"
          isDestructive
          onConfirm={() => messages.crews.removeMember(conversation.id, member.id).then(onClose)}
          onCancel={() => setIsRemoving(false)}
        />
      )}
    </PersonSheet>
  );
});
