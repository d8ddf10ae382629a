import { interpolateByZoom, IS_LINE, IS_POLYGON, matchKind } from './expressions';
import type { RegionLayer, StyleOptions } from './styleOptions';

const IS_SOLID_STRUCTURE = matchKind('wharf', 'breakwater', 'seawall', 'ramp', 'pile', 'bridge');

/** Limits, cables and structures, bottom first. */
export function createLineLayers({ palette }: StyleOptions): RegionLayer[] {
  const limitWidth = interpolateByZoom([8, 0.6], [14, 1.4]);
  return [
    {
      id: 'danger-lines',
      type: 'line',
      'source-layer': 'outlines',
      minzoom: 10,
      filter: matchKind('rock', 'reef', 'foulGround', 'wreck', 'obstruction'),
      layout: { 'line-cap': 'round' },
      paint: { 'line-color': palette.ink, 'line-width': limitWidth, 'line-dasharray': [0.2, 2.2] },
    },
    {
      id: 'hazard-lines',
      type: 'line',
      'source-layer': 'hazards',
      filter: IS_LINE,
      paint: { 'line-color': palette.ink, 'line-width': 1.5, 'line-dasharray': [2, 1] },
    },
    {
      id: 'physical-limits',
      type: 'line',
      'source-layer': 'outlines',
      minzoom: 8,
      filter: matchKind('marineFarm', 'unsurveyed', 'dumpingGround'),
      paint: { 'line-color': palette.sounding, 'line-width': limitWidth, 'line-dasharray': [4, 3] },
    },
    {
      id: 'area-lines',
      type: 'line',
      'source-layer': 'areas',
      filter: IS_LINE,
      paint: { 'line-color': palette.sounding, 'line-width': limitWidth, 'line-dasharray': [4, 3] },
    },
    {
      id: 'submarine-lines',
      type: 'line',
      'source-layer': 'structures',
      filter: ['all', IS_LINE, matchKind('submarineCable', 'pipeline')],
      paint: {
        'line-color': palette.magenta,
        'line-opacity': 0.6,
        'line-width': limitWidth,
        'line-dasharray': [6, 2, 1, 2],
      },
    },
    {
      id: 'structure-areas',
      type: 'fill',
      'source-layer': 'structures',
      filter: ['all', IS_POLYGON, IS_SOLID_STRUCTURE],
      paint: { 'fill-color': palette.structure },
    },
    {
      id: 'structure-lines',
      type: 'line',
      'source-layer': 'structures',
      filter: ['all', IS_LINE, IS_SOLID_STRUCTURE],
      paint: {
        'line-color': palette.coastline,
        'line-width': interpolateByZoom([10, 0.8], [16, 3]),
      },
    },
    {
      id: 'overhead-lines',
      type: 'line',
      'source-layer': 'structures',
      filter: ['all', IS_LINE, matchKind('overheadCable', 'overheadPipe')],
      paint: {
        'line-color': palette.ink,
        'line-width': limitWidth,
        'line-dasharray': [6, 2, 1, 2],
      },
    },
  ];
}
