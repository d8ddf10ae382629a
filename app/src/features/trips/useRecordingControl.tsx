import CirclePlay from 'lucide-react-native/icons/circle-play';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import { useState } from 'react';
import { useAccountStores } from '../../shell/storeContexts';
import { useToaster } from '../../ui/Toast';
import { EndTripDialog } from './EndTripDialog';

/** The props of a button that starts or ends the trip, and its dialog. Call it in an observer. */
export function useRecordingControl() {
  const { tripRecorder } = useAccountStores();
  const { showToast } = useToaster();
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  const confirmEnd = () => setIsConfirmingEnd(true);

  async function startTrip() {
    await tripRecorder.startTrip();
    showToast({ message: 'Recording your track, even with the screen off' });
  }

  return {
    buttonProps: tripRecorder.liveTrack
      ? { icon: CircleStop, label: 'End trip', onPress: confirmEnd }
      : { icon: CirclePlay, label: 'Start trip', onPress: startTrip },
    confirmEnd,
    dialog: isConfirmingEnd && <EndTripDialog onClose={() => setIsConfirmingEnd(false)} />,
  };
}
