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
