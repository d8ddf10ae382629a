import type { ChartLayer } from '../../device/chartView';
import { IS_LINE, IS_POINT } from '../chart/style/expressions';
import type { ChartPalette } from '../chart/style/palette';
import { getIconImage } from '../chart/style/symbols';

export function createManOverboardLayers(palette: ChartPalette): ChartLayer[] {
  return [
    {
      id: 'man-overboard-line',
      type: 'line',
      filter: IS_LINE,
      paint: { 'line-color': palette.danger, 'line-width': 3, 'line-dasharray': [2, 1] },
    },
    {
      id: 'man-overboard',
      type: 'symbol',
      filter: IS_POINT,
      layout: {
        'icon-image': getIconImage(palette, 'man-overboard'),
        'icon-allow-overlap': true,
        'icon-ignore-placement': true,
      },
    },
  ];
}
