import type { ChartLayer } from '../../device/chartView';
import { IS_POINT, IS_POLYGON } from '../chart/style/expressions';
import type { ChartPalette } from '../chart/style/palette';
import { getIconImage } from '../chart/style/symbols';

export function createCircleLayers(palette: ChartPalette, isDragging: boolean): ChartLayer[] {
  const color = isDragging ? palette.danger : palette.magenta;
  return [
    {
      id: 'anchor-circle-fill',
      type: 'fill',
      filter: IS_POLYGON,
      paint: { 'fill-color': color, 'fill-opacity': 0.07 },
    },
    {
      id: 'anchor-circle',
      type: 'line',
      filter: IS_POLYGON,
      paint: { 'line-color': color, 'line-width': 2.5 },
    },
    {
      id: 'anchor-position',
      type: 'symbol',
      filter: IS_POINT,
      layout: {
        'icon-image': getIconImage(palette, 'anchor'),
        'icon-allow-overlap': true,
        'icon-ignore-placement': true,
      },
    },
  ];
}

export function createTrailLayers(palette: ChartPalette): ChartLayer[] {
  return [
    {
      id: 'anchor-trail',
      type: 'line',
      layout: { 'line-join': 'round', 'line-cap': 'round' },
      paint: { 'line-color': palette.anchorageSpot, 'line-width': 1.5, 'line-opacity': 0.7 },
    },
  ];
}
