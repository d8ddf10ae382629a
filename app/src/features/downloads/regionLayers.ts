import type { ChartLayer } from '../../device/chartView';
import type { Colors } from '../../ui/theme';
import { UPRIGHT_FONT } from '../chart/style/symbols';

export function createRegionLayers(colors: Colors, selectedId = ''): ChartLayer[] {
  return [
    {
      id: 'download-region-fills',
      type: 'fill',
      paint: {
        'fill-color': ['case', ['get', 'isInstalled'], colors.success, colors.accent],
        'fill-opacity': ['case', ['get', 'isInstalled'], 0.14, 0.06],
      },
    },
    {
      id: 'download-region-outlines',
      type: 'line',
      paint: {
        'line-color': ['case', ['get', 'isInstalled'], colors.success, colors.accent],
        'line-width': ['case', ['==', ['get', 'id'], selectedId], 3, 1],
      },
    },
    {
      id: 'download-region-names',
      type: 'symbol',
      minzoom: 4,
      filter: ['==', ['geometry-type'], 'Point'],
      layout: {
        'text-field': ['get', 'name'],
        'text-font': UPRIGHT_FONT,
        'text-size': 12,
        'text-max-width': 6,
      },
      paint: {
        'text-color': colors.text,
        'text-halo-color': colors.surface,
        'text-halo-width': 1.5,
      },
    },
  ];
}
