import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import { interpolateByZoom, IS_LINE, IS_POINT, IS_POLYGON, matchKind } from './expressions';
import type { RegionLayer, StyleOptions } from './styleOptions';
import { getIconImage } from './symbols';

export const SAFETY_CONTOUR_LAYER_ID = 'safety-contour';

const IS_PATTERNED_AREA = matchKind('kelp', 'marineFarm', 'unsurveyed');

/** Water, seabed and land, bottom first. */
export function createGroundLayers({ palette, safeDepthM }: StyleOptions): RegionLayer[] {
  const minDepthM: ExpressionSpecification = ['get', 'minDepthM'];
  const isUnsafe: ExpressionSpecification = ['<', minDepthM, safeDepthM];
  const coastlineWidth = interpolateByZoom([6, 0.5], [14, 1.3]);
  return [
    {
      id: 'coverage',
      type: 'fill',
      'source-layer': 'coverage',
      paint: { 'fill-color': palette.unchartedWater, 'fill-antialias': false },
    },
    {
      id: 'safe-water',
      type: 'fill',
      'source-layer': 'depthAreas',
      filter: ['!', isUnsafe],
      paint: {
        // prettier-ignore
        'fill-color': [
          'step', minDepthM, palette.shallowWater,
          5, palette.mediumWater,
          10, palette.deepWater,
          20, palette.deepestWater,
        ],
        'fill-antialias': false,
      },
    },
    {
      // `unsafe-water` and `land` cover this stroke except where it overlaps safe water, which
      // leaves exactly the boundary between the two, across band and region edges too.
      id: SAFETY_CONTOUR_LAYER_ID,
      type: 'line',
      'source-layer': 'depthAreas',
      minzoom: 8,
      filter: isUnsafe,
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': palette.safetyContour,
        'line-width': interpolateByZoom([8, 1], [12, 3], [15, 4.5]),
      },
    },
    {
      id: 'unsafe-water',
      type: 'fill',
      'source-layer': 'depthAreas',
      filter: isUnsafe,
      paint: {
        'fill-color': ['step', minDepthM, palette.drying, 0, palette.unsafeWater],
        'fill-antialias': false,
      },
    },
    {
      // Only rock is tinted; the rest is transparent, but still answers a tap.
      id: 'seabed-areas',
      type: 'fill',
      'source-layer': 'seabed',
      filter: IS_POLYGON,
      paint: {
        'fill-color': palette.reef,
        'fill-opacity': ['match', ['get', 'surfaces'], 'rock', 0.15, 0],
        'fill-antialias': false,
      },
    },
    {
      id: 'contours',
      type: 'line',
      'source-layer': 'contours',
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': palette.contour,
        'line-width': interpolateByZoom([7, 0.3], [11, 0.6], [14, 1]),
      },
    },
    {
      id: 'hazard-areas',
      type: 'fill',
      'source-layer': 'hazards',
      filter: IS_POLYGON,
      paint: {
        'fill-pattern': getIconImage(palette, [
          'case',
          matchKind('reef', 'rock'),
          'pattern-reef',
          'pattern-foul',
        ]),
        'fill-antialias': false,
      },
    },
    {
      id: 'patterned-areas',
      type: 'fill',
      'source-layer': 'areas',
      filter: ['all', IS_POLYGON, IS_PATTERNED_AREA],
      paint: {
        'fill-pattern': getIconImage(palette, ['concat', 'pattern-', ['get', 'kind']]),
        'fill-antialias': false,
      },
    },
    {
      // Transparent, because a tint would change the depth colors. It answers a tap.
      id: 'regulated-areas',
      type: 'fill',
      'source-layer': 'areas',
      filter: ['all', IS_POLYGON, ['!', IS_PATTERNED_AREA]],
      paint: { 'fill-opacity': 0 },
    },
    {
      // Beneath the land, since many limits follow the shore.
      id: 'regulated-limits',
      type: 'line',
      'source-layer': 'outlines',
      minzoom: 8,
      filter: matchKind('cableArea', 'restricted', 'anchorage'),
      paint: {
        'line-color': palette.magenta,
        'line-opacity': 0.6,
        'line-width': coastlineWidth,
        'line-dasharray': [5, 3],
      },
    },
    {
      id: 'land',
      type: 'fill',
      'source-layer': 'land',
      filter: IS_POLYGON,
      paint: { 'fill-color': palette.land, 'fill-antialias': false },
    },
    {
      id: 'coastline',
      type: 'line',
      'source-layer': 'outlines',
      filter: matchKind('land'),
      layout: { 'line-join': 'round' },
      paint: { 'line-color': palette.coastline, 'line-width': coastlineWidth },
    },
    {
      id: 'land-lines',
      type: 'line',
      'source-layer': 'land',
      filter: IS_LINE,
      layout: { 'line-cap': 'round' },
      paint: { 'line-color': palette.coastline, 'line-width': 2 },
    },
    {
      id: 'islets',
      type: 'circle',
      'source-layer': 'land',
      minzoom: 8,
      filter: IS_POINT,
      paint: {
        'circle-radius': interpolateByZoom([8, 0.5], [14, 3]),
        'circle-color': palette.land,
        'circle-stroke-color': palette.coastline,
        'circle-stroke-width': coastlineWidth,
      },
    },
  ];
}
