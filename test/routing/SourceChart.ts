// Deliberately imports nothing from charts or core: a fault there must not hide itself here.
import Flatbush from 'flatbush';
import { STRUCTURE_CLASSES, toEastLongitude, type SourceFeature } from './readSourceFeatures';

type LonLat = [lon: number, lat: number];
type Position = { lat: number; lon: number };

const RADIANS = Math.PI / 180;
const METERS_PER_DEGREE = 111_195;
const POINT_DANGER_RADIUS_M = 25;
/** A sounding blocks only its own cell, so a leg may pass this near to it. */
const SOUNDING_RADIUS_M = 0.1;
/** A fixed structure blocks no cell, so a leg may pass this near to it in a narrow place. */
const STRUCTURE_RADIUS_M = 4;
/** CATMOR of dolphins, tie-up walls and posts. The other mooring facilities are not in the way. */
const FIXED_MOORING_CATEGORIES = [1, 2, 4, 5];
const SEARCH_PADDING_DEG = 0.0005;
/** Over this length a great circle is straight in longitude and latitude to a few centimeters. */
const PIECE_LENGTH_M = 1000;
const EDGES_PER_CHUNK = 16;

/** The greatest safe depth at which a boat may cross the feature. */
function getClearDepthM({ objectClass, type, attributes }: SourceFeature) {
  switch (objectClass) {
    case 'M_COVR':
      return Infinity;
    case 'DEPARE':
    case 'DRGARE':
      return type === 'area' ? (attributes.DRVAL1 ?? 0) : Infinity;
    case 'SOUNDG':
      return attributes.DEPTH;
    case 'WRECKS':
    case 'OBSTRN':
      return attributes.VALSOU ?? 0;
    case 'SBDARE': {
      const isRock = String(attributes.NATSUR).split(',').includes('9');
      return isRock && Number(attributes.WATLEV) === 4 ? 0 : Infinity;
    }
    case 'MORFAC':
      return FIXED_MOORING_CATEGORIES.includes(Number(attributes.CATMOR)) ? 0 : Infinity;
    default:
      return 0;
  }
}

function getDangerRadiusM({ objectClass }: SourceFeature) {
  if (objectClass === 'SOUNDG') return SOUNDING_RADIUS_M;
  return STRUCTURE_CLASSES.includes(objectClass) ? STRUCTURE_RADIUS_M : POINT_DANGER_RADIUS_M;
}

/** Holds legs against a chart's source vectors, where the most detailed band that covers wins. */
export class SourceChart {
  private readonly chunks: { feature: SourceFeature; path: Float64Array }[] = [];
  private readonly index: Flatbush;

  constructor(readonly features: SourceFeature[]) {
    for (const feature of features) {
      for (const path of feature.paths) {
        for (let start = 0; start === 0 || start < path.length - 2; start += 2 * EDGES_PER_CHUNK) {
          this.chunks.push({
            feature,
            path: path.subarray(start, start + 2 * EDGES_PER_CHUNK + 2),
          });
        }
      }
    }
    this.index = new Flatbush(this.chunks.length);
    for (const { path } of this.chunks) {
      let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
      for (let offset = 0; offset < path.length; offset += 2) {
        west = Math.min(west, path[offset]);
        east = Math.max(east, path[offset]);
        south = Math.min(south, path[offset + 1]);
        north = Math.max(north, path[offset + 1]);
      }
      this.index.add(west, south, east, north);
    }
    this.index.finish();
  }

  /** Describes every danger on the great circles that join `waypoints`. */
  findDangers(waypoints: Position[], safeDepthM: number): string[] {
    const points = waypoints
      .slice(1)
      .flatMap((to, index) => traceGreatCircle(waypoints[index], to));
    if (points.length === 0) return [];
    const dangers = this.findAreaDangers(points[0], safeDepthM);
    for (let index = 1; index < points.length; index++) {
      dangers.push(...this.findSegmentDangers(points[index - 1], points[index], safeDepthM));
    }
    return dangers;
  }

  /** From safe water, the only ways into danger are across its edge or the edge of a chart. */
  private findSegmentDangers(from: LonLat, to: LonLat, safeDepthM: number) {
    const dangers: string[] = [];
    const chunkIndexes = this.index.search(
      Math.min(from[0], to[0]) - SEARCH_PADDING_DEG,
      Math.min(from[1], to[1]) - SEARCH_PADDING_DEG,
      Math.max(from[0], to[0]) + SEARCH_PADDING_DEG,
      Math.max(from[1], to[1]) + SEARCH_PADDING_DEG,
    );
    for (const { feature, path } of chunkIndexes.map((index) => this.chunks[index])) {
      const isCoverage = feature.objectClass === 'M_COVR';
      if (!isCoverage && getClearDepthM(feature) >= safeDepthM) continue;
      if (feature.type === 'point') {
        const point: LonLat = [path[0], path[1]];
        const radiusM = getDangerRadiusM(feature);
        if (getDistanceToSegmentM(point, from, to) < radiusM && this.isVisible(feature, point)) {
          dangers.push(describeDanger(feature, point));
        }
      }
      for (const fraction of listCrossings(from, to, path)) {
        const point = interpolate(from, to, fraction);
        if (isCoverage)
          dangers.push(
            ...this.findAreaDangers(interpolate(from, to, fraction + 0.001), safeDepthM),
          );
        else if (this.isVisible(feature, point)) dangers.push(describeDanger(feature, point));
      }
    }
    return dangers;
  }

  private findAreaDangers(point: LonLat, safeDepthM: number) {
    const areas = this.findAreasAt(point);
    const band = getBestBand(areas);
    const visibleAreas = areas.filter((area) => area.band === band);
    const dangers = visibleAreas
      .filter((area) => getClearDepthM(area) < safeDepthM)
      .map((area) => describeDanger(area, point));
    const hasDepth = visibleAreas.some(({ objectClass }) =>
      ['DEPARE', 'DRGARE'].includes(objectClass),
    );
    return hasDepth ? dangers : [...dangers, `no depth at ${point}`];
  }

  private isVisible(feature: SourceFeature, point: LonLat) {
    return feature.band >= getBestBand(this.findAreasAt(point));
  }

  /** Casts a ray east: a point is inside the areas whose rings it crosses an odd number of times. */
  private findAreasAt([lon, lat]: LonLat) {
    const areas = new Set<SourceFeature>();
    for (const index of this.index.search(lon, lat, Infinity, lat)) {
      const { feature, path } = this.chunks[index];
      if (feature.type !== 'area') continue;
      for (let offset = 2; offset < path.length; offset += 2) {
        if (path[offset - 1] > lat === path[offset + 1] > lat) continue;
        const fraction = (lat - path[offset - 1]) / (path[offset + 1] - path[offset - 1]);
        const isEast = path[offset - 2] + fraction * (path[offset] - path[offset - 2]) > lon;
        if (isEast && !areas.delete(feature)) areas.add(feature);
      }
    }
    return [...areas];
  }
}

function getBestBand(areas: SourceFeature[]) {
  const coverages = areas.filter(
    ({ objectClass, attributes }) => objectClass === 'M_COVR' && Number(attributes.CATCOV) === 1,
  );
  return Math.max(...coverages.map(({ band }) => band));
}

function describeDanger({ objectClass, type, band }: SourceFeature, point: LonLat) {
  return `${objectClass} ${type} of band ${band} at ${point}`;
}

function interpolate(from: LonLat, to: LonLat, fraction: number): LonLat {
  return [from[0] + (to[0] - from[0]) * fraction, from[1] + (to[1] - from[1]) * fraction];
}

function traceGreatCircle(from: Position, to: Position): LonLat[] {
  const [start, end] = [from, to].map(({ lat, lon }) => [
    Math.cos(lat * RADIANS) * Math.cos(lon * RADIANS),
    Math.cos(lat * RADIANS) * Math.sin(lon * RADIANS),
    Math.sin(lat * RADIANS),
  ]);
  const chordM =
    (Math.hypot(...start.map((value, axis) => end[axis] - value)) / RADIANS) * METERS_PER_DEGREE;
  const pieceCount = Math.floor(chordM / PIECE_LENGTH_M) + 1;
  return Array.from({ length: pieceCount + 1 }, (_, piece) => {
    const [x, y, z] = start.map(
      (value, axis) => value + ((end[axis] - value) * piece) / pieceCount,
    );
    return [toEastLongitude(Math.atan2(y, x) / RADIANS), Math.atan2(z, Math.hypot(x, y)) / RADIANS];
  });
}

function listCrossings(from: LonLat, to: LonLat, path: Float64Array) {
  const fractions = [];
  const [legX, legY] = [to[0] - from[0], to[1] - from[1]];
  for (let offset = 2; offset < path.length; offset += 2) {
    const [edgeX, edgeY] = [path[offset] - path[offset - 2], path[offset + 1] - path[offset - 1]];
    const [startX, startY] = [path[offset - 2] - from[0], path[offset - 1] - from[1]];
    const determinant = legX * edgeY - legY * edgeX;
    const legFraction = (startX * edgeY - startY * edgeX) / determinant;
    const edgeFraction = (startX * legY - startY * legX) / determinant;
    if (legFraction >= 0 && legFraction <= 1 && edgeFraction >= 0 && edgeFraction <= 1)
      fractions.push(legFraction);
  }
  return fractions;
}

function getDistanceToSegmentM(point: LonLat, from: LonLat, to: LonLat) {
  const [[fromX, fromY], [toX, toY]] = [from, to].map(([lon, lat]) => [
    (lon - point[0]) * Math.cos(point[1] * RADIANS) * METERS_PER_DEGREE,
    (lat - point[1]) * METERS_PER_DEGREE,
  ]);
  const [legX, legY] = [toX - fromX, toY - fromY];
  const fraction = Math.min(
    1,
    Math.max(0, -(fromX * legX + fromY * legY) / (legX ** 2 + legY ** 2) || 0),
  );
  return Math.hypot(fromX + fraction * legX, fromY + fraction * legY);
}
