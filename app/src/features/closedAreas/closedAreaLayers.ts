import { isActivityBanned, type ClosedArea } from '@fishing-chart/core/base/closedAreas';
import type { FeatureCollection } from 'geojson';
import type { ChartLayer } from '../../device/chartView';
import type { ChartPalette } from '../chart/style/palette';
import { UPRIGHT_FONT } from '../chart/style/symbols';

function getBanLabel(area: ClosedArea): string {
  if (isActivityBanned(area, 'anchoring')) return 'No fishing or anchoring';
  return isActivityBanned(area, 'fishing') ? 'No fishing' : 'Fishing restricted';
}

/** Each feature's `index` property is its area's index in `areas`. */
export function createClosedAreaFeatures(areas: ClosedArea[]): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: areas.map((area, index) => ({
      type: 'Feature',
      properties: { index, label: getBanLabel(area) },
      geometry: { type: 'MultiPolygon', coordinates: area.polygons },
    })),
  };
}

export function createTintLayers({ magenta }: ChartPalette): ChartLayer[] {
  return [
    {
      id: 'closed-area-tint',
      type: 'fill',
      paint: { 'fill-color': magenta, 'fill-opacity': 0.07 },
    },
  ];
}

export function createBoundaryLayers({ magenta, halo }: ChartPalette): ChartLayer[] {
  return [
    {
      id: 'closed-area-boundary',
      type: 'line',
      minzoom: 6,
      paint: {
        'line-color': magenta,
        'line-width': ['interpolate', ['linear'], ['zoom'], 6, 0.6, 12, 1.8],
        'line-dasharray': [4, 2],
      },
    },
    {
      id: 'closed-area-label',
      type: 'symbol',
      minzoom: 9,
      layout: {
        'symbol-placement': 'line',
        'text-field': ['get', 'label'],
        'text-font': UPRIGHT_FONT,
        'text-size': 12,
        'text-offset': [0, 0.9],
      },
      paint: { 'text-color': magenta, 'text-halo-color': halo, 'text-halo-width': 1.5 },
    },
  ];
}
