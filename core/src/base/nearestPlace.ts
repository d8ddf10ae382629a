import { findLowerBound } from '../findLowerBound';
import { getDistanceM } from '../geo/greatCircle';
import type { Position } from '../geo/position';
import { METERS_PER_DEGREE_LAT } from '../geo/units';
import { getPlace, type Place, type PlaceTable } from './places';

export interface NearestPlace {
  place: Place;
  distanceM: number;
}

/** Scans north and south of `position` until latitude alone rules the remaining places out. */
export function findNearestPlace(
  table: PlaceTable,
  position: Position,
  maxDistanceM = Infinity,
): NearestPlace | null {
  const { lats, lons } = table;
  let nearest: NearestPlace | null = null;
  let radiusM = maxDistanceM;

  function scanPlaces(startIndex: number, step: 1 | -1): void {
    for (let index = startIndex; index >= 0 && index < lats.length; index += step) {
      const lat = lats[index]!;
      if (Math.abs(lat - position.lat) * METERS_PER_DEGREE_LAT > radiusM) return;
      const distanceM = getDistanceM(position, { lat, lon: lons[index]! });
      if (distanceM <= radiusM) {
        nearest = { place: getPlace(table, index), distanceM };
        radiusM = distanceM;
      }
    }
  }

  const northIndex = findLowerBound(lats, position.lat);
  scanPlaces(northIndex, 1);
  scanPlaces(northIndex - 1, -1);
  return nearest;
}
