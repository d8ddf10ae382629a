import { unwrapLongitude, wrapLongitude } from '../geo/antimeridian';
import type { Bounds } from '../geo/bounds';
import type { Position } from '../geo/position';

export const CELL_SIZE_DEG = 0.25;

/** The cell's center in units of `CELL_SIZE_DEG`. Columns count east from 0° through 180°. */
export interface ForecastCell {
  row: number;
  column: number;
}

/** All four limits are inclusive. */
export interface CellRange {
  minRow: number;
  maxRow: number;
  minColumn: number;
  maxColumn: number;
}

/** New Zealand's waters, from Campbell Island to the Kermadecs and the Chathams. */
export const FORECAST_BOUNDS: Bounds = [164, -54, 186, -28];

export function getCellAt({ lat, lon }: Position): ForecastCell {
  return {
    row: Math.round(lat / CELL_SIZE_DEG),
    column: Math.round(unwrapLongitude(lon, 180) / CELL_SIZE_DEG),
  };
}

export function getCellCenter({ row, column }: ForecastCell): Position {
  return { lat: row * CELL_SIZE_DEG, lon: wrapLongitude(column * CELL_SIZE_DEG) };
}

/** `-36.75,175.00` */
export function formatCellKey(cell: ForecastCell): string {
  const { lat, lon } = getCellCenter(cell);
  return `${lat.toFixed(2)},${lon.toFixed(2)}`;
}

/** The cells that `bounds` touches, and `marginCells` more on each side. */
export function getCellRange([west, south, east, north]: Bounds, marginCells = 0): CellRange {
  const southWest = getCellAt({ lat: south, lon: west });
  const northEast = getCellAt({ lat: north, lon: east });
  return {
    minRow: southWest.row - marginCells,
    maxRow: northEast.row + marginCells,
    minColumn: southWest.column - marginCells,
    maxColumn: northEast.column + marginCells,
  };
}

/** The box through the centers of the range's corner cells. */
export function getRangeBounds({ minRow, maxRow, minColumn, maxColumn }: CellRange): Bounds {
  return [
    minColumn * CELL_SIZE_DEG,
    minRow * CELL_SIZE_DEG,
    maxColumn * CELL_SIZE_DEG,
    maxRow * CELL_SIZE_DEG,
  ];
}

/** Returns null when the ranges share no cell. */
export function intersectCellRanges(first: CellRange, second: CellRange): CellRange | null {
  const range = {
    minRow: Math.max(first.minRow, second.minRow),
    maxRow: Math.min(first.maxRow, second.maxRow),
    minColumn: Math.max(first.minColumn, second.minColumn),
    maxColumn: Math.min(first.maxColumn, second.maxColumn),
  };
  return range.minRow <= range.maxRow && range.minColumn <= range.maxColumn ? range : null;
}

export function containsCell(range: CellRange, { row, column }: ForecastCell): boolean {
  const { minRow, maxRow, minColumn, maxColumn } = range;
  return row >= minRow && row <= maxRow && column >= minColumn && column <= maxColumn;
}

export function countCells({ minRow, maxRow, minColumn, maxColumn }: CellRange): number {
  return (maxRow - minRow + 1) * (maxColumn - minColumn + 1);
}

/** Row by row from the south-west. */
export function listCells({ minRow, maxRow, minColumn, maxColumn }: CellRange): ForecastCell[] {
  const cells: ForecastCell[] = [];
  for (let row = minRow; row <= maxRow; row++) {
    for (let column = minColumn; column <= maxColumn; column++) cells.push({ row, column });
  }
  return cells;
}

/** The cell's index in `listCells(range)`. */
export function getCellIndex(range: CellRange, { row, column }: ForecastCell): number {
  return (row - range.minRow) * (range.maxColumn - range.minColumn + 1) + column - range.minColumn;
}
