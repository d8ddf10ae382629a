import { MAX_TRIP_NAME_LENGTH, tripSchema } from '@fishing-chart/core/api/trip';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useAccountStores } from '../../shell/storeContexts';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { EditValueSheet } from '../../ui/EditValueSheet';
import { ListRow } from '../../ui/ListRow';
import { useToaster } from '../../ui/Toast';
import { writeTripGpx } from './tripExport';
import type { TripWithTrack } from './TripStore';

export function TripActions({ trip }: { trip: TripWithTrack }) {
  const navigation = useNavigation();
  const { exporter, trips } = useAccountStores();
  const { showToast } = useToaster();
  const [openSheet, setOpenSheet] = useState<'rename' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  async function deleteTrip() {
    await trips.deleteTrip(trip.id);
    closeSheet();
    navigation.goBack();
    showToast({
      message: `Deleted ${trip.name}`,
      action: { label: 'Undo', onPress: () => trips.collection.restoreMany([trip.id]) },
    });
  }

  return (
    <>
      <ListRow icon={Pencil} title="Rename" onPress={() => setOpenSheet('rename')} />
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
        onPress={() => setOpenSheet('delete')}
      />
      {openSheet === 'rename' && (
        <EditValueSheet
          title="Rename trip"
          fieldProps={{ label: 'Name', maxLength: MAX_TRIP_NAME_LENGTH }}
          initialText={trip.name}
          schema={tripSchema.shape.name}
          onSave={(name) => trips.collection.update(trip.id, { name })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'delete' && (
        <ConfirmDialog
          title={`Delete ${trip.name}?`}
          message="The trip and its track go from all your devices. You can restore them on this phone for 30 days."
          confirmLabel="Delete"
          isDestructive
          onConfirm={deleteTrip}
          onCancel={closeSheet}
        />
      )}
    </>
  );
}
