import type { Person } from '@fishing-chart/core/api/conversations';
import { useAccountStores } from '../../shell/storeContexts';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { useToaster } from '../../ui/Toast';

interface BlockDialogProps {
  person: Person;
  onBlocked: () => void;
  onCancel: () => void;
}

export function BlockDialog({ person, onBlocked, onCancel }: BlockDialogProps) {
  const { crews } = useAccountStores().messages;
  const { showToast } = useToaster();

  async function blockPerson() {
    await crews.blockUser(person.id);
    showToast({ message: `${person.name} is blocked` });
    onBlocked();
  }

  return (
    <ConfirmDialog
      title={`Block ${person.name}?`}
      message="You won’t see their messages, and they can’t message you. They still see what you send to a crew that you’re both in."
      confirmLabel="Block"
      isDestructive
      onConfirm={blockPerson}
      onCancel={onCancel}
    />
  );
}
