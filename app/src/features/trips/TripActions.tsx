import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useAccountStores } from '../../shell/storeContexts';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { ListRow } from '../../ui/ListRow';
import { useToaster } from '../../ui/Toast';
import { writeTripGpx } from './tripExport';
import type { TripWithTrack } from './TripStore';

export function TripActions({ trip, onRename }: { trip: TripWithTrack; onRename: () => void }) {
  const navigation = useNavigation();
  const { exporter, trips } = useAccountStores();
  const { showToast } = useToaster();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  async function deleteTrip() {
    await trips.deleteTrip(trip.id);
    setIsConfirmingDelete(false);
    navigation.goBack();
    showToast({
      message: `Deleted ${trip.name}`,
      action: { label: 'Undo', onPress: () => trips.collection.restoreMany([trip.id]) },
    });
  }

  return (
    <>
      <ListRow icon={Pencil} title="Rename" onPress={onRename} />
      {trip.track.length > 0 && (
        <ListRow
          icon={Share}
          title="Export as GPX"
          subtitle="It shows everywhere you stopped to fish."
          onPress={() => exporter.shareText(trip.name, 'gpx', writeTripGpx(trip))}
        />
      )}
      <ListRow
        icon={Trash}
        title="Delete trip"
        isDestructive
        onPress={() => setIsConfirmingDelete(true)}
      />
      {isConfirmingDelete && (
        <ConfirmDialog
          title={`Delete ${trip.name}?`}
          message="The trip and its track go from all your devices. You can restore them on this phone for 30 days."
          confirmLabel="Delete"
          isDestructive
          onConfirm={deleteTrip}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );
}
