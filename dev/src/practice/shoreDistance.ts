import type { PolygonRings } from '@fishing-chart/core/geo/polygon';
import { createCanvas } from '@napi-rs/canvas';
import {
  CELL_SIZE_M,
  COLUMN_COUNT,
  createRaster,
  ROW_COUNT,
  toRasterPoint,
  type Raster,
} from './raster';

/** The distance to the shore in meters: positive at sea and negative on land. */
export function computeShoreDistances(land: PolygonRings[]): Raster {
  const landMask = rasterizeLand(land);
  const distancesToLand = computeDistancesToValue(landMask, 1);
  const distancesToSea = computeDistancesToValue(landMask, 0);
  return distancesToLand.map((cells, index) => (cells - distancesToSea[index]!) * CELL_SIZE_M);
}

function rasterizeLand(land: PolygonRings[]): Raster {
  const context = createCanvas(COLUMN_COUNT, ROW_COUNT).getContext('2d');
  for (const [exterior = []] of land) {
    context.beginPath();
    for (const [lon, lat] of exterior) context.lineTo(...toRasterPoint({ lat: lat!, lon: lon! }));
    context.fill();
  }
  const rgba = context.getImageData(0, 0, COLUMN_COUNT, ROW_COUNT).data;
  return createRaster((_, index) => (rgba[index * 4 + 3]! > 0 ? 1 : 0));
}

/** A two-pass chamfer transform, in cells. Reversing the array turns the raster by 180°. */
function computeDistancesToValue(mask: Raster, value: number): Raster {
  const distances = mask.map((cell) => (cell === value ? 0 : COLUMN_COUNT));
  propagateDistances(distances);
  propagateDistances(distances.reverse());
  return distances.reverse();
}

function propagateDistances(distances: Raster): void {
  for (let index = 0; index < distances.length; index++) {
    const column = index % COLUMN_COUNT;
    const westIndex = column > 0 ? index - 1 : index;
    const eastIndex = column < COLUMN_COUNT - 1 ? index + 1 : index;
    const rowOffset = index >= COLUMN_COUNT ? COLUMN_COUNT : 0;
    distances[index] = Math.min(
      distances[index]!,
      distances[westIndex]! + 1,
      distances[index - rowOffset]! + 1,
      distances[westIndex - rowOffset]! + Math.SQRT2,
      distances[eastIndex - rowOffset]! + Math.SQRT2,
    );
  }
}
