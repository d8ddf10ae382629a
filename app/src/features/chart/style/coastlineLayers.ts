import { COASTLINE_LAYERS } from '@fishing-chart/core/base/coastlineTiles';
import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { ChartLayer } from '../../../device/chartView';
import { matchKind } from './expressions';
import { createNameStyle } from './labelLayers';
import type { ChartPalette } from './palette';

/** Each rank appears three zoom levels after the one before it. */
const IS_RANK_SHOWN: ExpressionSpecification = [
  '>=',
  ['zoom'],
  ['*', 3, ['-', ['get', 'rank'], 1]],
];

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
      paint: { 'fill-color': palette.unchartedLand, 'fill-antialias': false },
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
      filter: ['all', IS_RANK_SHOWN, isWater ? isWaterKind : ['!', isWaterKind]],
      layout: {
        ...layout,
        'symbol-sort-key': ['get', 'rank'],
        // A reef's name lies on its least depth, and must not displace that sounding.
        'text-anchor': ['case', matchKind('reef'), 'top', 'center'],
        'text-radial-offset': ['case', matchKind('reef'), 1.8, 0],
      },
      paint,
    };
  });
}
