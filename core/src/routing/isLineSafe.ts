import { openGridAt } from '../chart/DepthGrid';
import { toMinSafeCell } from '../chart/gridCell';
import type { GridFile } from '../chart/gridFile';
import { toPoint } from './point';
import type { RouteRequest } from './route';
import { SafeWater } from './SafeWater';
import { scanLeg } from './scanLeg';

/** In cells. Exceeds the rounding of lattice coordinates. */
const TOUCH_TOLERANCE = 1e-6;

/** Tells whether the straight line touches no blocked cell. It asks for no clearance. */
export function isLineSafe(
  files: readonly GridFile[],
  { from, to, safeDepthM }: RouteRequest,
): boolean {
  const grid = openGridAt(files, from);
  if (!grid) return false;
  const water = new SafeWater(grid, toMinSafeCell(safeDepthM));
  const start = toPoint(grid.lattice, from, from.lon);
  const end = toPoint(grid.lattice, to, from.lon);
  return scanLeg(water, start, end, TOUCH_TOLERANCE, ({ kind }) => kind !== 'cell');
}
