import { splitIntoSegments, type TrackPoint } from '@fishing-chart/core/tracks/track';
import type { FeatureCollection } from 'geojson';
import type { ChartLayer } from '../../device/chartView';
import { createFeatureCollection, createLines } from '../chart/overlayGeometry';
import type { ChartPalette } from '../chart/style/palette';

export function createTrackFeatures(points: readonly TrackPoint[]): FeatureCollection {
  return createFeatureCollection(createLines(splitIntoSegments(points)));
}

export function createTrackLayer(id: string, palette: ChartPalette, isDashed: boolean): ChartLayer {
  return {
    id,
    type: 'line',
    layout: { 'line-join': 'round' },
    paint: {
      'line-color': palette.track,
      'line-width': 2.5,
      ...(isDashed && { 'line-dasharray': [2, 1] }),
    },
  };
}
