import { useAccountStores } from '../../shell/storeContexts';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { useToaster } from '../../ui/Toast';

interface DeleteSpotsDialogProps {
  spotIds: string[];
  /** A spot's name, or a count such as `3 spots`. */
  subject: string;
  onDeleted: () => void;
  onCancel: () => void;
}

export function DeleteSpotsDialog({
  spotIds,
  subject,
  onDeleted,
  onCancel,
}: DeleteSpotsDialogProps) {
  const { collection } = useAccountStores().spots;
  const { showToast } = useToaster();

  async function deleteSpots() {
    await collection.deleteMany(spotIds);
    onDeleted();
    showToast({
      message: `Deleted ${subject}`,
      action: { label: 'Undo', onPress: () => collection.restoreMany(spotIds) },
    });
  }

  return (
    <ConfirmDialog
      title={`Delete ${subject}?`}
      message="Deleted spots go from all your devices. You can restore them on this phone for 30 days."
      confirmLabel="Delete"
      isDestructive
      onConfirm={deleteSpots}
      onCancel={onCancel}
    />
  );
}
