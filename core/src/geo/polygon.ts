import type { Bounds } from './bounds';

/** GeoJSON polygon coordinates: closed rings of `[lon, lat]`, the exterior first. */
export type PolygonRings = number[][][];

/** Even-odd ray casting. `lon` must follow the rings' longitude convention. */
export function isPointInPolygon(rings: PolygonRings, lon: number, lat: number): boolean {
  let isInside = false;
  for (const ring of rings) {
    for (let index = 1; index < ring.length; index++) {
      const start = ring[index - 1]!;
      const end = ring[index]!;
      const isStartNorth = start[1]! > lat;
      const isEndNorth = end[1]! > lat;
      if (isStartNorth === isEndNorth) continue;
      const fraction = (lat - start[1]!) / (end[1]! - start[1]!);
      if (lon < start[0]! + fraction * (end[0]! - start[0]!)) isInside = !isInside;
    }
  }
  return isInside;
}

/** `coordinates` are `[lon, lat]`, with longitudes that are continuous across the antimeridian. */
export function getCoordinateBounds(coordinates: number[][]): Bounds {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [lon, lat] of coordinates) {
    west = Math.min(west, lon!);
    south = Math.min(south, lat!);
    east = Math.max(east, lon!);
    north = Math.max(north, lat!);
  }
  return [west, south, east, north];
}

export function toRing([west, south, east, north]: Bounds): [lon: number, lat: number][] {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}
