import { unwrapLongitude } from '../geo/antimeridian';
import type { Position } from '../geo/position';

/** A square with one value throughout, or its south-west, south-east, north-west and north-east quarters. */
export type QuadtreeMap = number | null | QuadtreeMap[];

export const MAP_PIXELS_PER_DEGREE = 1024;
export const MAP_SIZE_PIXELS = 32 * MAP_PIXELS_PER_DEGREE;

// The root covers Campbell Island to the Kermadecs, with its edges on those of the forecast cells.
const MAP_WEST = 159.875;
const MAP_SOUTH = -56.125;

export interface MapPoint {
  x: number;
  y: number;
}

export function toMapPoint({ lat, lon }: Position): MapPoint {
  return {
    x: (unwrapLongitude(lon, 180) - MAP_WEST) * MAP_PIXELS_PER_DEGREE,
    y: (lat - MAP_SOUTH) * MAP_PIXELS_PER_DEGREE,
  };
}

export function getMapLatitude(y: number): number {
  return MAP_SOUTH + y / MAP_PIXELS_PER_DEGREE;
}

/** Returns null outside the map. */
export function getMapValue(map: QuadtreeMap, position: Position): number | null {
  const { x, y } = toMapPoint(position);
  if (!(x >= 0 && x < MAP_SIZE_PIXELS && y >= 0 && y < MAP_SIZE_PIXELS)) return null;

  let node = map;
  for (let size = MAP_SIZE_PIXELS / 2; Array.isArray(node); size /= 2) {
    node = node[(Math.floor(x / size) % 2) + 2 * (Math.floor(y / size) % 2)] ?? null;
  }
  return node;
}
