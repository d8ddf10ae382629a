import type { ChartLayer } from '../../device/chartView';
import { IS_LINE, matchKind, matchString } from '../chart/style/expressions';
import type { ChartPalette } from '../chart/style/palette';
import { UPRIGHT_FONT } from '../chart/style/symbols';

/** Only checked legs are solid magenta. Whatever is unchecked is dotted, in the warning color. */
export function createRouteLayers(palette: ChartPalette): ChartLayer[] {
  return [
    {
      id: 'route-casing',
      type: 'line',
      filter: matchKind('leg'),
      layout: { 'line-cap': 'round' },
      paint: { 'line-color': palette.halo, 'line-width': 8, 'line-opacity': 0.85 },
    },
    {
      id: 'route-legs',
      type: 'line',
      filter: matchKind('leg'),
      layout: { 'line-cap': 'round' },
      paint: {
        'line-color': palette.magenta,
        'line-width': 4.5,
        'line-opacity': ['case', ['get', 'isPassed'], 0.35, 1],
      },
    },
    {
      id: 'route-unchecked',
      type: 'line',
      filter: matchKind('unchecked'),
      layout: { 'line-cap': 'round' },
      paint: { 'line-color': palette.warning, 'line-width': 3, 'line-dasharray': [0.1, 2] },
    },
    {
      id: 'route-turns',
      type: 'circle',
      filter: matchKind('turn'),
      paint: {
        'circle-radius': 3.5,
        'circle-color': palette.halo,
        'circle-stroke-color': palette.magenta,
        'circle-stroke-width': 2.5,
      },
    },
    {
      id: 'route-overheads',
      type: 'circle',
      filter: matchKind('overhead'),
      paint: {
        'circle-radius': 6,
        'circle-color': palette.warning,
        'circle-stroke-color': palette.halo,
        'circle-stroke-width': 2,
      },
    },
    {
      id: 'route-labels',
      type: 'symbol',
      filter: IS_LINE,
      layout: {
        'symbol-placement': 'line-center',
        'text-field': ['get', 'label'],
        'text-font': UPRIGHT_FONT,
        'text-size': 13,
        'text-offset': [0, -1],
      },
      paint: {
        'text-color': matchString(['get', 'kind'], { leg: palette.magenta }, palette.warning),
        'text-halo-color': palette.halo,
        'text-halo-width': 1.5,
      },
    },
  ];
}
