import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import { interpolateByZoom, matchKind, matchString } from './expressions';
import { createContourLabel, createSeabedLabel, createSoundingLabel } from './labels';
import type { RegionLayer, StyleOptions } from './styleOptions';
import { getIconImage, ITALIC_FONT, UPRIGHT_FONT } from './symbols';

const LIMIT_LABELS = {
  cableArea: 'Cable area',
  restricted: 'Restricted area',
  anchorage: 'Anchorage',
  marineFarm: 'Marine farm',
  unsurveyed: 'Unsurveyed',
  dumpingGround: 'Spoil ground',
};

/** Figures and notes on the water, bottom first. Where labels collide, the later layer wins. */
export function createDepthLabelLayers(options: StyleOptions): RegionLayer[] {
  const { palette, safeDepthM, depthUnit } = options;
  const depthM: ExpressionSpecification = ['get', 'depthM'];
  return [
    {
      id: 'limit-labels',
      type: 'symbol',
      'source-layer': 'outlines',
      minzoom: 11,
      filter: matchKind(...Object.keys(LIMIT_LABELS)),
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 400,
        'text-field': matchString(['get', 'kind'], LIMIT_LABELS, ''),
        'text-font': ITALIC_FONT,
        'text-size': 11,
        'text-offset': [0, 0.8],
      },
      paint: {
        'text-color': [
          'case',
          matchKind('cableArea', 'restricted', 'anchorage'),
          palette.magenta,
          palette.sounding,
        ],
      },
    },
    {
      id: 'seabed-labels',
      type: 'symbol',
      'source-layer': 'seabed',
      minzoom: 11,
      layout: { 'text-field': createSeabedLabel(), 'text-font': ITALIC_FONT, 'text-size': 12 },
      paint: { 'text-color': palette.seabedText },
    },
    {
      id: 'contour-labels',
      type: 'symbol',
      'source-layer': 'contours',
      minzoom: 9,
      filter: ['>', depthM, 0],
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 220,
        'text-field': createContourLabel(depthUnit),
        'text-font': UPRIGHT_FONT,
        'text-size': 11,
      },
      paint: {
        'text-color': palette.waterText,
        'text-halo-color': palette.mediumWater,
        'text-halo-width': 1.5,
      },
    },
    {
      id: 'soundings',
      type: 'symbol',
      'source-layer': 'soundings',
      layout: {
        'symbol-sort-key': depthM,
        'text-field': createSoundingLabel(depthUnit),
        'text-font': ITALIC_FONT,
        'text-size': interpolateByZoom([9, 11], [13, 13], [16, 15]),
        'text-padding': interpolateByZoom([9, 12], [14, 5]),
        'icon-image': ['case', ['<', depthM, 0], getIconImage(palette, 'drying-underline'), ''],
        'icon-offset': [0, 8],
      },
      paint: { 'text-color': ['case', ['<', depthM, safeDepthM], palette.ink, palette.sounding] },
    },
  ];
}

/** Water names are italic and land names upright, as on the paper chart. */
export function createNameStyle({ palette }: Pick<StyleOptions, 'palette'>, isWater: boolean) {
  return {
    layout: {
      'text-field': ['get', 'name'] satisfies ExpressionSpecification,
      'text-font': isWater ? ITALIC_FONT : UPRIGHT_FONT,
      'text-size': interpolateByZoom([8, 12], [14, 14]),
      'text-letter-spacing': isWater ? 0.06 : 0.02,
      'text-max-width': 7,
      'text-padding': interpolateByZoom([10, 18], [12, 4]),
    },
    paint: {
      'text-color': isWater ? palette.waterText : palette.landText,
      'text-halo-color': palette.halo,
      'text-halo-width': 1,
      'text-halo-blur': 1,
    },
  };
}

export function createNameLayers(options: StyleOptions): RegionLayer[] {
  const isWater = matchKind('water');
  const common = { type: 'symbol', 'source-layer': 'names', minzoom: 9 } as const;
  return [
    { ...common, id: 'land-names', filter: ['!', isWater], ...createNameStyle(options, false) },
    { ...common, id: 'water-names', filter: isWater, ...createNameStyle(options, true) },
  ];
}
