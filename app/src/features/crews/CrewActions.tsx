import type { Conversation } from '@fishing-chart/core/api/conversations';
import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import { useAccountStores } from '../../shell/storeContexts';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { ListRow } from '../../ui/ListRow';
import { SectionHeader } from '../../ui/SectionHeader';
import { useToaster } from '../../ui/Toast';

function describeLeaving({ crew, members }: Conversation, userId: string): string {
  const successor = members.find(({ id }) => id !== userId);
  if (!successor) return 'You’re its only member, so the crew and its messages will be deleted.';
  const message = 'You’ll lose its messages, and keep any spots you’ve saved.';
  return crew?.ownerId === userId ? `${message} ${successor.name} becomes the owner.` : message;
}

interface CrewActionsProps {
  conversation: Conversation;
  onRename: () => void;
}

export function CrewActions({ conversation, onRename }: CrewActionsProps) {
  const navigation = useNavigation();
  const { messages, userId } = useAccountStores();
  const { showToast } = useToaster();
  const [dialog, setDialog] = useState<'reset' | 'leave' | null>(null);
  const { id, name, crew } = conversation;
  const closeDialog = () => setDialog(null);

  async function resetInvite() {
    await messages.crews.resetCrewInvite(id);
    showToast({ message: 'The invite link has changed' });
    closeDialog();
  }

  async function leaveCrew() {
    await messages.crews.removeMember(id, userId);
    navigation.navigate('Tabs', { screen: 'Messages' }, { pop: true });
  }

  return (
    <>
      <SectionHeader title="Manage" />
      {crew?.ownerId === userId && (
        <>
          <ListRow icon={Pencil} title="Rename" onPress={onRename} />
          <ListRow
            icon={Unlink}
            title="Change the invite link"
            onPress={() => setDialog('reset')}
          />
        </>
      )}
      <ListRow icon={LogOut} title="Leave crew" isDestructive onPress={() => setDialog('leave')} />

      {dialog === 'reset' && (
        <ConfirmDialog
          title="Change the invite link?"
          message="Links already sent will stop working. Everyone in the crew stays."
          confirmLabel="Change link"
          onConfirm={resetInvite}
          onCancel={closeDialog}
        />
      )}
      {dialog === 'leave' && (
        <ConfirmDialog
          title={`Leave ${name}?`}
          message={describeLeaving(conversation, userId)}
          confirmLabel="Leave"
          isDestructive
          onConfirm={leaveCrew}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
