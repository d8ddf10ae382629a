import { getDistanceM } from '@fishing-chart/core/geo/greatCircle';
import {
  getCoordinateBounds,
  isPointInPolygon,
  type PolygonRings,
} from '@fishing-chart/core/geo/polygon';
import type { Position } from '@fishing-chart/core/geo/position';
import Flatbush from 'flatbush';
import { toEastLongitude } from './sourceFiles';

/** An index of the land's edges, for telling coastal places from inland ones. */
export class Coast {
  private readonly edges: number[][][];
  private readonly index: Flatbush;

  constructor(land: PolygonRings[]) {
    this.edges = land
      .flat()
      .flatMap((ring) => ring.slice(1).map((end, index) => [ring[index]!, end]));
    this.index = new Flatbush(this.edges.length);
    for (const edge of this.edges) this.index.add(...getCoordinateBounds(edge));
    this.index.finish();
  }

  isOnLand(position: Position): boolean {
    const lon = toEastLongitude(position.lon);
    const edgesToEast = this.index.search(lon, position.lat, Infinity, position.lat);
    return isPointInPolygon(
      edgesToEast.map((index) => this.edges[index]!),
      lon,
      position.lat,
    );
  }

  /** Measures to the bounding box of the nearest edge, which is near enough for ranking names. */
  getDistanceToShoreM(position: Position): number {
    const lon = toEastLongitude(position.lon);
    const [edgeIndex] = this.index.neighbors(lon, position.lat, 1);
    const [west, south, east, north] = getCoordinateBounds(this.edges[edgeIndex!]!);
    return getDistanceM(position, {
      lat: Math.min(north, Math.max(south, position.lat)),
      lon: Math.min(east, Math.max(west, lon)),
    });
  }
}
