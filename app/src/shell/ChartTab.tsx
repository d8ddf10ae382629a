import { ChartSignInBanner } from '../features/account/SignInBanner';
import { AnchorWatchOverlay } from '../features/anchorWatch/AnchorOverlays';
import { CatchesOverlay } from '../features/catches/chart/CatchesOverlay';
import { SpotCatches } from '../features/catches/chart/SpotCatches';
import { ChartScreen } from '../features/chart/ChartScreen';
import { ClosedAreasOverlay } from '../features/closedAreas/ClosedAreasOverlay';
import { ForecastOverlay } from '../features/conditions/chart/ForecastOverlay';
import { SpotConditions } from '../features/conditions/SpotConditions';
import { DownloadsOverlay } from '../features/downloads/DownloadsOverlay';
import { EmergencyOverlay } from '../features/emergency/EmergencyOverlay';
import { GoButton } from '../features/navigate/GoButton';
import { NavigateOverlay } from '../features/navigate/NavigateOverlay';
import { SetOverlay } from '../features/sets/SetOverlay';
import { SettingsChartButton } from '../features/settings/SettingsButton';
import { IncomingLinkOverlay } from '../features/sharing/IncomingLinkOverlay';
import { ShareSpotButton } from '../features/sharing/shareButtons';
import { SpotsOverlay } from '../features/spots/chart/SpotsOverlay';
import { TripsOverlay } from '../features/trips/TripsOverlay';

export function ChartTab() {
  return (
    <ChartScreen>
      <EmergencyOverlay />
      <AnchorWatchOverlay />
      <TripsOverlay />
      <ChartSignInBanner />
      <ForecastOverlay />
      <NavigateOverlay />
      <CatchesOverlay />
      <SpotsOverlay
        renderActions={(spot) => (
          <>
            <ShareSpotButton spotId={spot.id} />
            <GoButton spot={spot} />
          </>
        )}
        renderSections={(spot) => (
          <>
            <SpotCatches spotId={spot.id} />
            <SpotConditions position={spot.position} />
          </>
        )}
      />
      <ClosedAreasOverlay />
      <SetOverlay />
      <DownloadsOverlay />
      <SettingsChartButton />
      <IncomingLinkOverlay />
    </ChartScreen>
  );
}
