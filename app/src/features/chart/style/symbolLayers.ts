import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import { AID_SYMBOL, HAS_TOPMARK, LIGHT_SYMBOL, TOPMARK_SYMBOL } from './aidSymbols';
import { interpolateByZoom, IS_POINT, matchString } from './expressions';
import { createSoundingLabel } from './labels';
import type { RegionLayer, StyleOptions } from './styleOptions';
import { getIconImage, ITALIC_FONT, UPRIGHT_FONT } from './symbols';

const MIN_AID_ZOOM = 11;
const IS_MAJOR_LIGHT: ExpressionSpecification = ['>=', ['coalesce', ['get', 'rangeNm'], 0], 8];

const waterLevel: ExpressionSpecification = ['to-string', ['get', 'waterLevel']];

const HAZARD_SYMBOL: ExpressionSpecification = [
  'match',
  ['get', 'kind'],
  ['rock', 'reef'],
  matchString(waterLevel, { dry: 'islet', covers: 'rock-covers', awash: 'rock-awash' }, 'rock'),
  'wreck',
  matchString(waterLevel, { dry: 'wreck-visible', covers: 'wreck-visible' }, 'wreck'),
  'foulGround',
  'foul-ground',
  'obstruction',
];

/** Dangers, marks and lights, bottom first. They may overlap, so that no label can hide one. */
export function createSymbolLayers({ palette, depthUnit }: StyleOptions): RegionLayer[] {
  const createIconLayout = (symbolName: string | ExpressionSpecification) => ({
    'icon-image': getIconImage(palette, symbolName),
    'icon-size': interpolateByZoom([9, 0.35], [11, 0.6], [13, 0.95], [16, 1.2]),
    'icon-allow-overlap': true,
  });
  const textPaint = {
    'text-color': palette.ink,
    'text-halo-color': palette.halo,
    'text-halo-width': 1,
  };
  return [
    {
      id: 'hazard-depths',
      type: 'symbol',
      'source-layer': 'hazards',
      minzoom: 13,
      filter: ['all', IS_POINT, ['>', ['coalesce', ['get', 'depthM'], 0], 0]],
      layout: {
        'symbol-sort-key': ['get', 'depthM'],
        'text-field': ['concat', '(', createSoundingLabel(depthUnit), ')'],
        'text-font': ITALIC_FONT,
        'text-size': 12,
        'text-anchor': 'left',
        'text-offset': [1.2, 0],
      },
      paint: { 'text-color': palette.ink },
    },
    {
      id: 'light-characters',
      type: 'symbol',
      'source-layer': 'lights',
      minzoom: 12,
      layout: {
        'text-field': ['get', 'character'],
        'text-font': UPRIGHT_FONT,
        'text-size': 11,
        'text-variable-anchor': ['left', 'right', 'top'],
        'text-radial-offset': 1.6,
      },
      paint: textPaint,
    },
    {
      id: 'area-symbols',
      type: 'symbol',
      'source-layer': 'areas',
      minzoom: 11,
      filter: IS_POINT,
      layout: createIconLayout(
        matchString(
          ['get', 'kind'],
          { kelp: 'kelp', marineFarm: 'marine-farm', anchorage: 'anchorage' },
          'caution',
        ),
      ),
    },
    {
      id: 'piles',
      type: 'circle',
      'source-layer': 'structures',
      minzoom: 12,
      filter: IS_POINT,
      paint: {
        'circle-radius': interpolateByZoom([12, 1.2], [16, 3]),
        'circle-color': palette.ink,
      },
    },
    {
      id: 'hazards',
      type: 'symbol',
      'source-layer': 'hazards',
      minzoom: 9,
      filter: IS_POINT,
      // Zoomed out, a rocky coast would otherwise displace every place name.
      layout: {
        ...createIconLayout(HAZARD_SYMBOL),
        'icon-ignore-placement': ['step', ['zoom'], true, 11, false],
      },
    },
    {
      id: 'lights',
      type: 'symbol',
      'source-layer': 'lights',
      minzoom: 8,
      filter: ['any', IS_MAJOR_LIGHT, ['>=', ['zoom'], MIN_AID_ZOOM]],
      // The flare fills one corner of its image; the rest must not displace labels.
      layout: {
        ...createIconLayout(LIGHT_SYMBOL),
        'icon-size': interpolateByZoom([11, 0.6], [16, 1.1]),
        'icon-ignore-placement': true,
      },
    },
    {
      id: 'aids',
      type: 'symbol',
      'source-layer': 'aids',
      minzoom: MIN_AID_ZOOM,
      // The offset puts the small circle at the symbol's base on the charted position.
      layout: { ...createIconLayout(AID_SYMBOL), 'icon-offset': [0, -8] },
    },
    {
      id: 'topmarks',
      type: 'symbol',
      'source-layer': 'aids',
      minzoom: MIN_AID_ZOOM,
      filter: HAS_TOPMARK,
      layout: { ...createIconLayout(TOPMARK_SYMBOL), 'icon-offset': [0, -23] },
    },
  ];
}
