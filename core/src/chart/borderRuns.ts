import { DANGER_CELL } from './gridCell';
import { GRID_TILE_SIZE } from './lattice';

/** A tile's sides, in the order in which their runs are stored. */
export const NORTH = 0;
export const EAST = 1;
export const SOUTH = 2;
export const WEST = 3;
export const SIDES = [NORTH, EAST, SOUTH, WEST] as const;

/**
 * Consecutive cells of one value along a tile's side, from west to east or north to south.
 *
 * A tile's runs form a forest that records its connectivity at every safe depth: follow `parent`
 * while `parentCell` is safe, and two runs reach the same root exactly when safe water inside the
 * tile joins them.
 */
export interface BorderRun {
  /** Offset of the run's last cell along its side. */
  lastOffset: number;
  cell: number;
  /** Index of another run of the same tile. */
  parent: number;
  /** The least cell on the deepest path to `parent`; `DANGER_CELL` if the run has no parent. */
  parentCell: number;
}

const CELL_COUNT = GRID_TILE_SIZE * GRID_TILE_SIZE;
const LAST_OFFSET = GRID_TILE_SIZE - 1;
const SIDE_FIRST_INDEXES = [0, LAST_OFFSET, LAST_OFFSET * GRID_TILE_SIZE, 0] as const;
const NONE = -1;

export function findBorderRuns(cells: Uint16Array): BorderRun[] {
  const runs: BorderRun[] = [];
  // A union-find over the cells. A set that reaches the border is represented by one of its runs.
  const cellParents = new Int16Array(CELL_COUNT).fill(NONE);
  const setRuns = new Int16Array(CELL_COUNT).fill(NONE);

  function findSet(index: number): number {
    const parent = cellParents[index]!;
    return parent === NONE ? index : (cellParents[index] = findSet(parent));
  }

  function attachRun(set: number, runIndex: number, cell: number): void {
    if (setRuns[set] === NONE) setRuns[set] = runIndex;
    else Object.assign(runs[runIndex]!, { parent: setRuns[set], parentCell: cell });
  }

  function joinIfNoShallower(index: number, neighborIndex: number): void {
    if (cells[neighborIndex]! < cells[index]!) return;
    const set = findSet(index);
    const neighborSet = findSet(neighborIndex);
    if (set === neighborSet) return;
    cellParents[set] = neighborSet;
    if (setRuns[set] !== NONE) attachRun(neighborSet, setRuns[set]!, cells[index]!);
  }

  for (const side of SIDES) {
    const stride = side === NORTH || side === SOUTH ? 1 : GRID_TILE_SIZE;
    for (let offset = 0; offset <= LAST_OFFSET; offset++) {
      const index = SIDE_FIRST_INDEXES[side] + offset * stride;
      const cell = Math.max(cells[index]!, DANGER_CELL);
      if (offset < LAST_OFFSET && cell === Math.max(cells[index + stride]!, DANGER_CELL)) continue;
      runs.push({ lastOffset: offset, cell, parent: 0, parentCell: DANGER_CELL });
      attachRun(index, runs.length - 1, cell);
    }
  }

  for (const index of listWaterDeepestFirst(cells)) {
    const column = index % GRID_TILE_SIZE;
    if (column > 0) joinIfNoShallower(index, index - 1);
    if (column < LAST_OFFSET) joinIfNoShallower(index, index + 1);
    if (index >= GRID_TILE_SIZE) joinIfNoShallower(index, index - GRID_TILE_SIZE);
    if (index < CELL_COUNT - GRID_TILE_SIZE) joinIfNoShallower(index, index + GRID_TILE_SIZE);
  }
  return runs;
}

/** Equivalent to `findBorderRuns` for a tile whose cells all have the value `cell`. */
export function createUniformBorderRuns(cell: number): BorderRun[] {
  return SIDES.map((side) => ({
    lastOffset: LAST_OFFSET,
    cell,
    parent: NORTH,
    parentCell: side === NORTH ? DANGER_CELL : cell,
  }));
}

function listWaterDeepestFirst(cells: Uint16Array): Uint32Array {
  const sortKeys = new Uint32Array(CELL_COUNT);
  let count = 0;
  for (let index = 0; index < CELL_COUNT; index++) {
    if (cells[index]! > DANGER_CELL) sortKeys[count++] = cells[index]! * CELL_COUNT + index;
  }
  return sortKeys
    .subarray(0, count)
    .sort()
    .reverse()
    .map((sortKey) => sortKey % CELL_COUNT);
}
