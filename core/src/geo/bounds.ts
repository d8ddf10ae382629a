import { unwrapLongitude, wrapLongitude } from './antimeridian';
import type { Position } from './position';

/** `west <= east` always holds: a box that crosses the antimeridian has `east > 180`. */
export type Bounds = [west: number, south: number, east: number, north: number];

export function containsPosition([west, south, east, north]: Bounds, position: Position): boolean {
  const lon = unwrapLongitude(position.lon, (west + east) / 2);
  return lon >= west && lon <= east && position.lat >= south && position.lat <= north;
}

export function getBoundsCenter([west, south, east, north]: Bounds): Position {
  return { lat: (south + north) / 2, lon: wrapLongitude((west + east) / 2) };
}
