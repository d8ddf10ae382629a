import type { ClosedArea } from '@fishing-chart/core/base/closedAreas';
import { getCoordinateBounds, type PolygonRings } from '@fishing-chart/core/geo/polygon';
import { unitePolygons } from '../geometry/Mask';
import { createPolygon, toPairs } from '../geometry/shape';

/** Polygon clipping needs integers. A unit is about 1 m. */
const UNITS_PER_DEGREE = 1e5;

/**
 * Unites the areas that differ only in outline and date. LINZ charts one cable area in each scale
 * band and chart cell, and the copies would stack their tints and boundaries.
 */
export function uniteClosedAreas(areas: ClosedArea[]): ClosedArea[] {
  const groups = new Map<string, ClosedArea[]>();
  for (const area of areas) {
    const key = JSON.stringify([area.name, area.kind, area.source]);
    groups.set(key, [...(groups.get(key) ?? []), area]);
  }
  return [...groups.values()].flatMap((group) => {
    if (group.length === 1) return group;
    return uniteRings(group.flatMap(({ polygons }) => polygons)).map((rings) => ({
      ...group[0]!,
      bounds: getCoordinateBounds(rings.flat()),
      polygons: [rings],
    }));
  });
}

function uniteRings(polygons: PolygonRings[]): PolygonRings[] {
  const shapes = polygons.map((rings) =>
    createPolygon(rings.map((ring) => ring.flat().map((degrees) => degrees * UNITS_PER_DEGREE))),
  );
  return unitePolygons(shapes).map(({ paths }) =>
    paths.map((path) => toPairs(path.map((units) => units / UNITS_PER_DEGREE))),
  );
}
