import { ChartScreen } from '../features/chart/ChartScreen';

export function ChartTab() {
  return <ChartScreen />;
}
