import { useAccountStores } from '../../shell/storeContexts';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { useToaster } from '../../ui/Toast';

export function EndTripDialog({ onClose }: { onClose: () => void }) {
  const { tripRecorder } = useAccountStores();
  const { showToast } = useToaster();

  async function endTrip() {
    await tripRecorder.endTrip();
    onClose();
    showToast({ message: 'Trip saved' });
  }

  return (
    <ConfirmDialog
      title="End this trip?"
      message="Recording stops, and the track is kept in Trips."
      confirmLabel="End and save"
      cancelLabel="Keep recording"
      onConfirm={endTrip}
      onCancel={onClose}
    />
  );
}
