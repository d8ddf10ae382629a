import { isActivityBanned, type ClosedArea } from '@fishing-chart/core/base/closedAreas';
import type { FeatureCollection } from 'geojson';
import type { ChartLayer } from '../../device/chartView';
import type { ChartPalette } from '../chart/style/palette';
import { UPRIGHT_FONT } from '../chart/style/symbols';

function getBanLabel(area: ClosedArea): string {
  const isFishingBanned = isActivityBanned(area, 'fishing');
  if (isActivityBanned(area, 'anchoring')) {
    return isFishingBanned ? 'No fishing or anchoring' : 'No anchoring';
  }
  return isFishingBanned ? 'No fishing' : 'Fishing restricted';
}

export function createClosedAreaFeatures(areas: ClosedArea[]): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: areas.map((area) => ({
      type: 'Feature',
      properties: { label: getBanLabel(area) },
      geometry: { type: 'MultiPolygon', coordinates: area.polygons },
    })),
  };
}

export function createClosedAreaLayers({ magenta, halo }: ChartPalette): ChartLayer[] {
  return [
    {
      id: 'closed-area-tint',
      type: 'fill',
      paint: { 'fill-color': magenta, 'fill-opacity': 0.07 },
    },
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
      minzoom: 10.5,
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 220,
        'text-field': ['get', 'label'],
        'text-font': UPRIGHT_FONT,
        'text-size': 12,
        // Soundings take precedence in a collision, and would otherwise leave no room for it.
        'text-allow-overlap': true,
      },
      paint: { 'text-color': magenta, 'text-halo-color': halo, 'text-halo-width': 2 },
    },
  ];
}
