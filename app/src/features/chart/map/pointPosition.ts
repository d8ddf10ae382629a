import { wrapLongitude } from '@fishing-chart/core/geo/antimeridian';
import type { Position } from '@fishing-chart/core/geo/position';
import type { Feature } from 'geojson';

/** Undefined for any geometry other than a point. */
export function getPointPosition({ geometry }: Feature): Position | undefined {
  if (geometry.type !== 'Point') return undefined;
  return { lat: geometry.coordinates[1]!, lon: wrapLongitude(geometry.coordinates[0]!) };
}
