import { ChartSignInBanner } from '../features/account/SignInBanner';
import { ChartScreen } from '../features/chart/ChartScreen';
import { SettingsChartButton } from '../features/settings/SettingsButton';

export function ChartTab() {
  return (
    <ChartScreen>
      <ChartSignInBanner />
      <SettingsChartButton />
    </ChartScreen>
  );
}
