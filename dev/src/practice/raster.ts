import type { Position } from '@fishing-chart/core/geo/position';
import { METERS_PER_DEGREE_LAT, RADIANS_PER_DEGREE } from '@fishing-chart/core/geo/units';
import { PRACTICE_BOUNDS } from './practicePositions';

/** One value for each cell, in rows from the north-west corner. */
export type Raster = Float32Array;

/** Raster coordinates in cells; the center of the first cell is (0.5, 0.5). */
export type RasterPoint = [x: number, y: number];

export const CELL_SIZE_M = 50;

/** Contours close along the raster's edge. The margin keeps those edges outside the chart. */
const MARGIN_CELLS = 4;

const [WEST, SOUTH, EAST, NORTH] = PRACTICE_BOUNDS;
const CELL_HEIGHT_DEG = CELL_SIZE_M / METERS_PER_DEGREE_LAT;
const CELL_WIDTH_DEG = CELL_HEIGHT_DEG / Math.cos(NORTH * RADIANS_PER_DEGREE);

export const COLUMN_COUNT = Math.ceil((EAST - WEST) / CELL_WIDTH_DEG) + 2 * MARGIN_CELLS;
export const ROW_COUNT = Math.ceil((NORTH - SOUTH) / CELL_HEIGHT_DEG) + 2 * MARGIN_CELLS;

export function toRasterPoint({ lat, lon }: Position): RasterPoint {
  return [
    (lon - WEST) / CELL_WIDTH_DEG + MARGIN_CELLS,
    (NORTH - lat) / CELL_HEIGHT_DEG + MARGIN_CELLS,
  ];
}

export function toPosition([x, y]: RasterPoint): Position {
  return {
    lat: Number((NORTH - (y - MARGIN_CELLS) * CELL_HEIGHT_DEG).toFixed(6)),
    lon: Number((WEST + (x - MARGIN_CELLS) * CELL_WIDTH_DEG).toFixed(6)),
  };
}

export function createRaster(getValue: (point: RasterPoint, index: number) => number): Raster {
  return new Float32Array(COLUMN_COUNT * ROW_COUNT).map((_, index) =>
    getValue([(index % COLUMN_COUNT) + 0.5, Math.floor(index / COLUMN_COUNT) + 0.5], index),
  );
}

export function sampleRaster(raster: Raster, [x, y]: RasterPoint): number {
  return raster[Math.floor(y) * COLUMN_COUNT + Math.floor(x)]!;
}
