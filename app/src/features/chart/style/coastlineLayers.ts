import { COASTLINE_LAYERS } from '@fishing-chart/core/base/coastlineTiles';
import type { ChartLayer } from '../../../device/chartView';
import { matchKind } from './expressions';
import { createNameStyle } from './labelLayers';
import type { ChartPalette } from './palette';

/** The base pack's land, which a downloaded region covers. */
export function createBaseLandLayers(palette: ChartPalette): ChartLayer[] {
  return [
    {
      // Beneath the fill, which hides the edges that tile clipping adds.
      id: 'base-coastline',
      type: 'line',
      'source-layer': COASTLINE_LAYERS.land,
      layout: { 'line-join': 'round' },
      paint: { 'line-color': palette.structure, 'line-width': 1.6 },
    },
    {
      id: 'base-land',
      type: 'fill',
      'source-layer': COASTLINE_LAYERS.land,
      paint: { 'fill-color': palette.unchartedLand },
    },
  ];
}

/** The base pack's place names, which are drawn over the regions too. */
export function createBaseNameLayers(palette: ChartPalette): ChartLayer[] {
  const isWaterKind = matchKind('water', 'reef');
  return [false, true].map((isWater) => {
    const { layout, paint } = createNameStyle({ palette }, isWater);
    return {
      id: isWater ? 'base-water-names' : 'base-land-names',
      type: 'symbol',
      'source-layer': COASTLINE_LAYERS.places,
      filter: isWater ? isWaterKind : ['!', isWaterKind],
      layout: { ...layout, 'symbol-sort-key': ['get', 'rank'] },
      paint,
    };
  });
}
