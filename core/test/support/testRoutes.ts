import { assert } from 'vitest';
import { LAND_CELL, toDepthCell } from '../../src/chart/gridCell';
import type { GridFile } from '../../src/chart/gridFile';
import { interpolatePoint } from '../../src/routing/point';
import type { RouteResult } from '../../src/routing/route';
import { searchRoute } from '../../src/routing/searchRoute';
import { completeSteps } from '../../src/routing/steps';
import { TestLattice, type GetCell } from './testGrid';

export type Xy = [x: number, y: number];

export const DEEP = toDepthCell(10);
export const SHALLOW = toDepthCell(0.2);
export const chart = new TestLattice();

export function searchFiles(files: GridFile[], from: Xy, to: Xy, safeDepthM = 2, lattice = chart) {
  const request = { from: lattice.toPosition(...from), to: lattice.toPosition(...to), safeDepthM };
  return completeSteps(searchRoute(files, request));
}

export function searchGrid(getCell: GetCell, from: Xy, to: Xy, safeDepthM = 2) {
  return searchFiles(
    [chart.createFile({ width: 192, height: 128, getCell })],
    from,
    to,
    safeDepthM,
  );
}

export function getPoints(result: RouteResult) {
  assert(result.status === 'ok', `expected a route, got ${result.status}`);
  return result.waypoints.map((waypoint) => chart.toPoint(waypoint));
}

/** Samples the route and returns its least distance from a cell or, with `size` 0, a pile. */
export function getClearanceM(result: RouteResult, [column, row]: Xy, size = 1) {
  const points = getPoints(result);
  const distances = points.slice(1).flatMap((to, index) =>
    Array.from({ length: 1001 }, (_, step) => {
      const { x, y } = interpolatePoint(points[index], to, step / 1000);
      return Math.hypot(
        Math.max(column - x, 0, x - column - size),
        Math.max(row - y, 0, y - row - size),
      );
    }),
  );
  return Math.min(...distances) * chart.cellSizeM;
}

/** A north-south wall of land at column 100, with an opening from row 60. */
export function createWall(openingWidth: number, openingCell = DEEP): GetCell {
  return (column, row) => {
    if (column !== 100) return DEEP;
    return row >= 60 && row < 60 + openingWidth ? openingCell : LAND_CELL;
  };
}
