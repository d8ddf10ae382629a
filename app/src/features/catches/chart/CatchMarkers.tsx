import { ChartOverlay, useChartPalette } from '../../chart/extensions/chartExtensions';
import type { ChartOverlayProps } from '../../chart/extensions/ChartRegistry';
import { createCatchLayer } from './catchLayers';

/** In a tier below the spots, so that a tap on both opens the spot. */
export function CatchMarkers(props: Pick<ChartOverlayProps, 'data' | 'onPress'>) {
  return (
    <ChartOverlay
      id="catches"
      tier="routes"
      layers={[createCatchLayer(useChartPalette())]}
      {...props}
    />
  );
}
