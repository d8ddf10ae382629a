import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BoatOverlay } from './boat/BoatOverlay';
import { PositionBanner } from './boat/PositionBanner';
import { ChartControls } from './controls/ChartControls';
import { DisplayTools } from './controls/DisplayTools';
import { ChartProvider } from './extensions/ChartProvider';
import { MainChart } from './map/MainChart';

/** `children` are the features' overlay components; see `extensions/chartExtensions.ts`. */
export function ChartScreen({ children }: { children?: ReactNode }) {
  return (
    <View style={{ flex: 1 }}>
      <ChartProvider>
        <MainChart />
        <ChartControls />
        <BoatOverlay />
        <PositionBanner />
        {children}
        <DisplayTools />
      </ChartProvider>
    </View>
  );
}
