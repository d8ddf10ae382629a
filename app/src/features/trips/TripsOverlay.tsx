import { MAX_TRACK_ACCURACY_M } from '@fishing-chart/core/tracks/track';
import { useNavigation } from '@react-navigation/native';
import Waypoints from 'lucide-react-native/icons/waypoints';
import { observer } from 'mobx-react-lite';
import { useAccountStores, useDeviceStores } from '../../shell/storeContexts';
import { Banner } from '../../ui/Banner';
import { ChartBanner, ChartButton, ChartIndicator } from '../chart/extensions/chartExtensions';
import { observeDerived } from '../chart/observeDerived';
import type { LiveTrack } from './LiveTrack';
import { RecordingIndicator } from './RecordingIndicator';
import { TrackOverlay } from './TrackOverlay';
import { useRecordingControl } from './useRecordingControl';
import { useTripQuery } from './useTripQuery';

const LiveTrackOverlay = observer(function LiveTrackOverlay({ track }: { track: LiveTrack }) {
  return track.sections.map((points, index) => (
    <TrackOverlay key={index} id={`live-track-${index}`} points={points} />
  ));
});

function useRecordingProblem(): string | null {
  const { backgroundLocation, position } = useDeviceStores();
  const { tripRecorder } = useAccountStores();
  if (tripRecorder.hasWriteFailed) return 'Your track isn’t being saved. Free up some space.';
  if (observeDerived(() => (position.currentFix?.accuracyM ?? 0) > MAX_TRACK_ACCURACY_M)) {
    return 'GPS is too weak to record your track. Check that precise location is on.';
  }
  return backgroundLocation.isRefused ? 'Your track records only while the app is open.' : null;
}

const RecordingProblemBanner = observer(function RecordingProblemBanner() {
  const message = useRecordingProblem();
  if (message === null) return null;
  return (
    <ChartBanner>
      <Banner tone="warning" message={message} />
    </ChartBanner>
  );
});

const ShownTripOverlay = observer(function ShownTripOverlay({ tripId }: { tripId: string }) {
  const { trips } = useAccountStores();
  const trip = useTripQuery(tripId).result?.trip;
  if (!trip) return null;
  return (
    <>
      <TrackOverlay id="shown-track" points={trip.track} isDashed />
      <ChartBanner>
        <Banner
          message={`Track: ${trip.name}`}
          action={{ label: 'Hide', onPress: () => trips.showTrip(null) }}
        />
      </ChartBanner>
    </>
  );
});

export const TripsOverlay = observer(function TripsOverlay() {
  const navigation = useNavigation();
  const { trips, tripRecorder } = useAccountStores();
  const { liveTrack } = tripRecorder;
  const { buttonProps, confirmEnd, dialog } = useRecordingControl();
  return (
    <>
      <ChartButton slot="tool" isActive={liveTrack !== null} {...buttonProps} />
      <ChartButton
        slot="tool"
        icon={Waypoints}
        label="Trips"
        onPress={() => navigation.navigate('Trips')}
      />
      {trips.shownTripId !== null && <ShownTripOverlay tripId={trips.shownTripId} />}
      {liveTrack && (
        <>
          <LiveTrackOverlay track={liveTrack} />
          <ChartIndicator>
            <RecordingIndicator track={liveTrack} onPress={confirmEnd} />
          </ChartIndicator>
          <RecordingProblemBanner />
        </>
      )}
      {dialog}
    </>
  );
});
