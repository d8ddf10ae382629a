import {
  getCellSizeM,
  toLatticeX,
  toLatticeY,
  toPosition,
  type Lattice,
} from '@fishing-chart/core/chart/lattice';
import { unwrapLongitude } from '@fishing-chart/core/geo/antimeridian';
import type { Bounds } from '@fishing-chart/core/geo/bounds';
import { transformShape, type Box, type Path, type Shape } from './shape';

/** The builder works in integer Web Mercator coordinates. A unit is under 4 cm. */
export const WORLD_SIZE = 2 ** 30;
export const WORLD: Lattice = { worldSize: WORLD_SIZE };

const MAX_MERCATOR_LAT = 85;

/** An edge that is straight in degrees curves in Mercator; over this span, by about 1 cm. */
const MAX_EDGE_SPAN_DEG = 0.01;

function toWorldX(lon: number): number {
  return Math.round(toLatticeX(WORLD, lon));
}

function toWorldY(lat: number): number {
  return Math.round(
    toLatticeY(WORLD, Math.max(-MAX_MERCATOR_LAT, Math.min(MAX_MERCATOR_LAT, lat))),
  );
}

/** Projects lon, lat pairs. The result is continuous across 180° and starts near `referenceLon`. */
export function projectPath(lonLats: ArrayLike<number>, referenceLon: number): Path {
  const path: Path = [];
  let previousLon = referenceLon;
  let previousLat = lonLats[1]!;
  for (let index = 0; index < lonLats.length; index += 2) {
    const lon = unwrapLongitude(lonLats[index]!, previousLon);
    const lat = lonLats[index + 1]!;
    if (!(Math.abs(lat) <= 90 && Math.abs(lonLats[index]!) <= 360)) {
      throw new Error(`(${lonLats[index]}, ${lat}) is not a longitude and latitude`);
    }
    const stepCount =
      lon === previousLon ? 1 : Math.ceil(Math.abs(lat - previousLat) / MAX_EDGE_SPAN_DEG);
    for (let step = 1; step < stepCount; step++) {
      path.push(
        toWorldX(previousLon + ((lon - previousLon) * step) / stepCount),
        toWorldY(previousLat + ((lat - previousLat) * step) / stepCount),
      );
    }
    path.push(toWorldX(lon), toWorldY(lat));
    previousLon = lon;
    previousLat = lat;
  }
  return path;
}

export function toWorldBox([west, south, east, north]: Bounds): Box {
  return [toWorldX(west), toWorldY(north), toWorldX(east), toWorldY(south)];
}

export function toBounds([minX, minY, maxX, maxY]: Box): Bounds {
  const { lon: west, lat: north } = toPosition(WORLD, minX, minY);
  const east = west + ((maxX - minX) / WORLD_SIZE) * 360;
  return [west, toPosition(WORLD, maxX, maxY).lat, east, north];
}

/** Returns the multiple of `WORLD_SIZE` that brings `box` nearest to `reference` along x. */
function getWrapOffset(box: Box, reference: Box): number {
  const distance = (reference[0] + reference[2] - box[0] - box[2]) / 2;
  return Math.round(distance / WORLD_SIZE) * WORLD_SIZE;
}

/** Returns the box around both boxes, the short way round the globe. */
export function mergeWorldBoxes(a: Box, b: Box): Box {
  const [minX, minY, maxX, maxY] = wrapBox(b, a);
  return [Math.min(a[0], minX), Math.min(a[1], minY), Math.max(a[2], maxX), Math.max(a[3], maxY)];
}

export function wrapBox(box: Box, reference: Box): Box {
  const offset = getWrapOffset(box, reference);
  return [box[0] + offset, box[1], box[2] + offset, box[3]];
}

/** Moves a shape to the copy of the world that is nearest to `reference`. */
export function wrapShape(shape: Shape, reference: Box): Shape {
  const offset = getWrapOffset(shape.box, reference);
  return offset === 0 ? shape : transformShape(shape, 1, offset);
}

/** Returns the size of a world unit at the point of `box` that is nearest to the equator. */
export function getLargestUnitM([minX, minY, , maxY]: Box): number {
  const y = Math.max(minY, Math.min(maxY, WORLD_SIZE / 2));
  return getCellSizeM(WORLD, toPosition(WORLD, minX, y).lat);
}
