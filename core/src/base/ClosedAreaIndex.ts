import { unwrapLongitude } from '../geo/antimeridian';
import { isPointInPolygon } from '../geo/polygon';
import type { Position } from '../geo/position';
import type { ClosedArea } from './closedAreas';

const BANDS_PER_DEGREE = 20;

function getLatitudeBand(lat: number): number {
  return Math.floor(lat * BANDS_PER_DEGREE);
}

function isPositionInArea(area: ClosedArea, position: Position): boolean {
  const west = area.bounds[0];
  const lon = unwrapLongitude(position.lon, west);
  if (lon < west || lon > area.bounds[2]) return false;
  return area.polygons.some((rings) => isPointInPolygon(rings, lon, position.lat));
}

/** Buckets the areas by latitude, so that a lookup tests only the few that it could be in. */
export class ClosedAreaIndex {
  private readonly areasByBand = new Map<number, ClosedArea[]>();

  constructor(readonly areas: ClosedArea[]) {
    for (const area of areas) {
      const [, south, , north] = area.bounds;
      for (let band = getLatitudeBand(south); band <= getLatitudeBand(north); band++) {
        this.areasByBand.set(band, [...(this.areasByBand.get(band) ?? []), area]);
      }
    }
  }

  /** Gives each name once, since two sources may both hold an area. */
  findAreasAt(position: Position): ClosedArea[] {
    const matches: ClosedArea[] = [];
    for (const area of this.areasByBand.get(getLatitudeBand(position.lat)) ?? []) {
      if (!isPositionInArea(area, position)) continue;
      if (!matches.some((match) => match.name === area.name)) matches.push(area);
    }
    return matches;
  }
}
