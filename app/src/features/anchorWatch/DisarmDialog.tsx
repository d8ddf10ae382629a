import { useDeviceStores } from '../../shell/storeContexts';
import { ConfirmDialog } from '../../ui/ConfirmDialog';

export function DisarmDialog({ onClose }: { onClose: () => void }) {
  const { anchorWatch } = useDeviceStores();

  function disarmWatch() {
    onClose();
    anchorWatch.disarm();
  }

  return (
    <ConfirmDialog
      title="Disarm the anchor watch?"
      message="No alarm will sound if the boat drifts."
      confirmLabel="Yes, disarm"
      cancelLabel="Keep watching"
      isDestructive
      onConfirm={disarmWatch}
      onCancel={onClose}
    />
  );
}
