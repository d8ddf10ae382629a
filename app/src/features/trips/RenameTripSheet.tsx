import { MAX_TRIP_NAME_LENGTH, tripSchema, type Trip } from '@fishing-chart/core/api/trip';
import { useAccountStores } from '../../shell/storeContexts';
import { EditValueSheet } from '../../ui/EditValueSheet';

export function RenameTripSheet({ trip, onClose }: { trip: Trip; onClose: () => void }) {
  const { trips } = useAccountStores();
  return (
    <EditValueSheet
      title="Rename trip"
      fieldProps={{ label: 'Name', maxLength: MAX_TRIP_NAME_LENGTH }}
      initialText={trip.name}
      schema={tripSchema.shape.name}
      onSave={(name) => trips.collection.update(trip.id, { name })}
      onClose={onClose}
    />
  );
}
