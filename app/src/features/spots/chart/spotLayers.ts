import { toLonLat, type Position } from '@fishing-chart/core/geo/position';
import type { Feature } from 'geojson';
import type { ChartLayer } from '../../../device/chartView';
import type { ChartPalette } from '../../chart/style/palette';
import { getIconImage, UPRIGHT_FONT } from '../../chart/style/symbols';

const MIN_LABEL_ZOOM = 10;

export function createPointFeature(
  position: Position,
  properties: Feature['properties'] = {},
): Feature {
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: toLonLat(position) },
    properties,
  };
}

/** Draws features that have a spot's `type` and `name`. A name gives way where it has no room. */
export function createPinLayer(id: string, palette: ChartPalette, scale = 1): ChartLayer {
  return {
    id,
    type: 'symbol',
    filter: ['!', ['has', 'point_count']],
    layout: {
      'icon-image': getIconImage(palette, ['concat', 'spot-', ['get', 'type']]),
      'icon-anchor': 'bottom',
      'icon-size': scale,
      'icon-allow-overlap': true,
      'text-field': ['step', ['zoom'], '', MIN_LABEL_ZOOM, ['get', 'name']],
      'text-font': UPRIGHT_FONT,
      'text-size': 13,
      'text-anchor': 'top',
      'text-offset': [0, 0.2],
      'text-optional': true,
    },
    paint: { 'text-color': palette.ink, 'text-halo-color': palette.halo, 'text-halo-width': 1.5 },
  };
}

/** Pins, and a numbered disc for each feature that has a `point_count`. */
export function createSpotLayers(idPrefix: string, palette: ChartPalette): ChartLayer[] {
  return [
    createPinLayer(`${idPrefix}-pins`, palette),
    {
      id: `${idPrefix}-clusters`,
      type: 'circle',
      filter: ['has', 'point_count'],
      paint: {
        'circle-color': palette.ink,
        'circle-radius': ['step', ['get', 'point_count'], 11, 10, 13, 100, 16, 1000, 19],
        'circle-stroke-color': palette.halo,
        'circle-stroke-width': 2,
      },
    },
    {
      id: `${idPrefix}-cluster-counts`,
      type: 'symbol',
      filter: ['has', 'point_count'],
      layout: {
        'text-field': ['to-string', ['get', 'point_count']],
        'text-font': UPRIGHT_FONT,
        'text-size': 13,
        'text-allow-overlap': true,
      },
      paint: { 'text-color': palette.halo },
    },
  ];
}
