import { ChartSignInBanner } from '../features/account/SignInBanner';
import { ChartScreen } from '../features/chart/ChartScreen';
import { SettingsChartButton } from '../features/settings/SettingsButton';
import { IncomingDocumentOpener } from '../features/import/IncomingDocumentOpener';
import { SpotsOverlay } from '../features/spots/chart/SpotsOverlay';
import { ClosedAreasOverlay } from '../features/closedAreas/ClosedAreasOverlay';
import { DownloadsOverlay } from '../features/downloads/DownloadsOverlay';

export function ChartTab() {
  return (
    <ChartScreen>
      <ChartSignInBanner />
      <SettingsChartButton />
      <SpotsOverlay />
      <IncomingDocumentOpener />
      <ClosedAreasOverlay />
      <DownloadsOverlay />
    </ChartScreen>
  );
}
