import { unwrapLongitude, wrapLongitude } from './antimeridian';
import type { Bounds } from './bounds';
import type { Position } from './position';

/** The box around `positions`, crossing the antimeridian where they do. Requires at least one. */
export function getEnclosingBounds(positions: readonly Position[]): Bounds {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const position of positions) {
    const lon = unwrapLongitude(position.lon, positions[0]!.lon);
    west = Math.min(west, lon);
    east = Math.max(east, lon);
    south = Math.min(south, position.lat);
    north = Math.max(north, position.lat);
  }
  const shiftDeg = wrapLongitude(west) - west;
  return [west + shiftDeg, south, east + shiftDeg, north];
}
