import { openGridAt } from '../chart/DepthGrid';
import { toMinSafeCell } from '../chart/gridCell';
import type { GridFile } from '../chart/gridFile';
import { getCellSizeM } from '../chart/lattice';
import { createLegCost } from './legCost';
import { toPoint } from './point';
import type { RouteRequest } from './route';
import { SafeWater } from './SafeWater';

/** Tells whether the straight line touches no blocked cell. It asks for no clearance. */
export function isLineSafe(
  files: readonly GridFile[],
  { from, to, safeDepthM }: RouteRequest,
): boolean {
  const grid = openGridAt(files, from);
  if (!grid) return false;
  const { lattice } = grid;
  const water = new SafeWater(grid, toMinSafeCell(safeDepthM));
  const getLegCost = createLegCost(water, getCellSizeM(lattice, from.lat), 0);
  return (
    getLegCost(toPoint(lattice, from, from.lon), toPoint(lattice, to, from.lon), Infinity) <
    Infinity
  );
}
