import type { Trip } from '@fishing-chart/core/api/trip';
import { formatDateTime } from '@fishing-chart/core/format/time';
import { useNavigation } from '@react-navigation/native';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Waypoints from 'lucide-react-native/icons/waypoints';
import { observer } from 'mobx-react-lite';
import { useCallback } from 'react';
import { FlatList } from 'react-native';
import { useAccountStores } from '../../shell/storeContexts';
import { useLiveQuery } from '../../shell/useLiveQuery';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { LIST_WINDOW_SIZE } from '../../ui/listWindow';
import { LoadingState } from '../../ui/LoadingState';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import type { LiveTrack } from './LiveTrack';
import { formatTripTotals, getTripZone } from './tripText';
import { useRecordingControl } from './useRecordingControl';

const LiveTripRow = observer(function LiveTripRow({ track }: { track: LiveTrack }) {
  return (
    <ListRow
      icon={CircleDot}
      title="Recording now"
      subtitle={`Since ${formatDateTime(track.startedAtMs)}`}
    >
      <Text>{formatTripTotals(track.distanceM, track.startedAtMs, track.lastTimeMs)}</Text>
    </ListRow>
  );
});

function TripRow({ trip }: { trip: Trip }) {
  const navigation = useNavigation();
  return (
    <ListRow
      icon={Waypoints}
      title={trip.name}
      subtitle={formatDateTime(trip.startedAtMs, getTripZone(trip))}
      onPress={() => navigation.navigate('Trip', { tripId: trip.id })}
    >
      <Text>{formatTripTotals(trip.distanceM, trip.startedAtMs, trip.endedAtMs)}</Text>
    </ListRow>
  );
}

const TripList = observer(function TripList() {
  const { trips, tripRecorder } = useAccountStores();
  const { liveTrack } = tripRecorder;
  const query = useLiveQuery(useCallback(() => trips.listTrips(), [trips]));

  if (query.hasFailed) {
    return (
      <EmptyState icon={Waypoints} title="Couldn’t load your trips" message="Nothing is lost.">
        <Button label="Try again" onPress={() => query.run()} />
      </EmptyState>
    );
  }
  if (!query.result) return <LoadingState message="Loading your trips…" />;
  if (query.result.length === 0) {
    return (
      <EmptyState
        icon={Waypoints}
        title="No trips yet"
        message="Start a trip as you leave the ramp, to repeat a good drift and retrace the way home. Nothing is recorded until you do."
      />
    );
  }
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      data={query.result.filter(({ id }) => id !== liveTrack?.tripId)}
      ListHeaderComponent={liveTrack ? <LiveTripRow track={liveTrack} /> : undefined}
      windowSize={LIST_WINDOW_SIZE}
      renderItem={({ item }) => <TripRow trip={item} />}
    />
  );
});

export const TripsScreen = observer(function TripsScreen() {
  const { buttonProps, dialog } = useRecordingControl();
  return (
    <Screen layout="fixed" footer={<Button size="large" {...buttonProps} />}>
      <TripList />
      {dialog}
    </Screen>
  );
});
