import { MAX_AREA_CELL_COUNT } from '@fishing-chart/core/api/forecast';
import {
  countCells,
  FORECAST_BOUNDS,
  getCellRange,
  intersectCellRanges,
  listCells,
  type CellRange,
  type ForecastCell,
} from '@fishing-chart/core/forecast/cells';
import type { Bounds } from '@fishing-chart/core/geo/bounds';

/** A harbour takes its swell from open water up to this many cells away. */
const MARGIN_CELLS = 2;
/** 3°: a request for a fixed block says little about where the user is. */
const BLOCK_SIZE_CELLS = 12;
const MAX_VIEW_BLOCK_COUNT = 12;
const FORECAST_RANGE = getCellRange(FORECAST_BOUNDS);

function getNeededRange(bounds: Bounds): CellRange | null {
  return intersectCellRanges(getCellRange(bounds, MARGIN_CELLS), FORECAST_RANGE);
}

function containsRange(outer: CellRange, inner: CellRange): boolean {
  const overlap = intersectCellRanges(outer, inner);
  return overlap !== null && countCells(overlap) === countCells(inner);
}

/** The blocks that `range` touches, from its center outwards. */
function listBlocks(range: CellRange): CellRange[] {
  const minRow = Math.floor(range.minRow / BLOCK_SIZE_CELLS);
  const maxRow = Math.floor(range.maxRow / BLOCK_SIZE_CELLS);
  const minColumn = Math.floor(range.minColumn / BLOCK_SIZE_CELLS);
  const maxColumn = Math.floor(range.maxColumn / BLOCK_SIZE_CELLS);
  const getCenterDistance = ({ row, column }: ForecastCell) =>
    Math.hypot(row - (minRow + maxRow) / 2, column - (minColumn + maxColumn) / 2);

  return listCells({ minRow, maxRow, minColumn, maxColumn })
    .sort((first, second) => getCenterDistance(first) - getCenterDistance(second))
    .map(({ row, column }) => ({
      minRow: row * BLOCK_SIZE_CELLS,
      maxRow: (row + 1) * BLOCK_SIZE_CELLS - 1,
      minColumn: column * BLOCK_SIZE_CELLS,
      maxColumn: (column + 1) * BLOCK_SIZE_CELLS - 1,
    }));
}

/** One area for each downloaded region, after the blocks of each view that no region covers. */
export function listForecastAreas(regionBounds: Bounds[], viewBounds: Bounds[]): CellRange[] {
  const regionRanges = regionBounds
    .flatMap((bounds) => getNeededRange(bounds) ?? [])
    .flatMap((range) => (countCells(range) > MAX_AREA_CELL_COUNT ? listBlocks(range) : range));
  const blocks = viewBounds
    .flatMap((bounds) => getNeededRange(bounds) ?? [])
    .filter((viewRange) => !regionRanges.some((range) => containsRange(range, viewRange)))
    .flatMap((viewRange) => listBlocks(viewRange).slice(0, MAX_VIEW_BLOCK_COUNT));
  return [...blocks, ...regionRanges];
}
