import type { Trip } from '@fishing-chart/core/api/trip';
import { formatDistance } from '@fishing-chart/core/format/quantities';
import { formatDateTime, formatDuration, formatTime } from '@fishing-chart/core/format/time';
import type { Bounds } from '@fishing-chart/core/geo/bounds';
import { getEnclosingBounds } from '@fishing-chart/core/geo/enclosingBounds';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import MapIcon from 'lucide-react-native/icons/map';
import Waypoints from 'lucide-react-native/icons/waypoints';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useAccountStores, useDeviceStores } from '../../shell/storeContexts';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Column, Row } from '../../ui/layout';
import { QueryPlaceholder } from '../../ui/QueryPlaceholder';
import { Readout } from '../../ui/Readout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { ChartPreview } from '../chart/ChartPreview';
import { RenameTripSheet } from './RenameTripSheet';
import { TrackOverlay } from './TrackOverlay';
import { TripActions } from './TripActions';
import type { TripWithTrack } from './TripStore';
import { getTripZone } from './tripText';
import { useTripQuery } from './useTripQuery';

const PREVIEW_HEIGHT = 260;

function ShowOnChartButton({ tripId, bounds }: { tripId: string; bounds: Bounds }) {
  const navigation = useNavigation();
  const { chartCamera } = useDeviceStores();
  const { trips } = useAccountStores();

  function showOnChart() {
    trips.showTrip(tripId);
    chartCamera.fitBounds(bounds);
    navigation.navigate('Tabs', { screen: 'Chart' }, { pop: true });
  }

  return <Button label="Show on chart" icon={MapIcon} size="large" onPress={showOnChart} />;
}

function TripDetails({ trip, onRename }: { trip: TripWithTrack; onRename: () => void }) {
  const bounds = trip.track.length > 0 ? getEnclosingBounds(trip.track) : null;
  const zone = getTripZone(trip);
  const duration = formatDuration(trip.endedAtMs - trip.startedAtMs);
  return (
    <Screen layout="rows" footer={bounds && <ShowOnChartButton tripId={trip.id} bounds={bounds} />}>
      <Column padding="lg">
        <Column gap="xs">
          <Text role="heading" variant="heading">
            {trip.name}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatDateTime(trip.startedAtMs, zone)} to {formatTime(trip.endedAtMs, zone)}
          </Text>
        </Column>
        {bounds ? (
          <ChartPreview label="Track" height={PREVIEW_HEIGHT} target={{ bounds }}>
            <TrackOverlay id="track" points={trip.track} />
          </ChartPreview>
        ) : (
          <Banner message="This trip has no track. One recorded on another device appears once it syncs." />
        )}
        <Row wrap gap="xxl">
          <Readout label="Distance" quantity={formatDistance(trip.distanceM)} />
          <Readout label="Time" quantity={{ value: duration, unit: '', text: duration }} />
        </Row>
      </Column>
      <TripActions trip={trip} onRename={onRename} />
    </Screen>
  );
}

export const TripScreen = observer(function TripScreen({
  route,
}: StaticScreenProps<{ tripId: string }>) {
  const query = useTripQuery(route.params.tripId);
  // Held here, so that the sheet and its text outlive a delete on another device.
  const [tripToRename, setTripToRename] = useState<Trip | null>(null);
  if (!query.result) return <QueryPlaceholder query={query} subject="this trip" />;

  const { trip } = query.result;
  return (
    <>
      {trip ? (
        <TripDetails trip={trip} onRename={() => setTripToRename(trip)} />
      ) : (
        <EmptyState
          icon={Waypoints}
          title="This trip was deleted"
          message="You can restore it in Settings for 30 days."
        />
      )}
      {tripToRename && (
        <RenameTripSheet trip={tripToRename} onClose={() => setTripToRename(null)} />
      )}
    </>
  );
});
