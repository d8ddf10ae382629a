import { openGridAt } from '../chart/DepthGrid';
import { NO_DATA_CELL, toMinSafeCell } from '../chart/gridCell';
import type { GridFile } from '../chart/gridFile';
import { toPosition } from '../chart/lattice';
import { getDistanceM } from '../geo/greatCircle';
import { METERS_PER_NM } from '../geo/units';
import { searchCoarsePath } from './coarseSearch';
import { keepMargin } from './keepMargin';
import { createLegCost } from './legCost';
import { findOverheadCrossings } from './overheadCrossings';
import { findGreatestDepthM, findPassage, type Passage } from './passage';
import { getLength, type Point } from './point';
import { refinePath } from './refinePath';
import { getPathDistanceM, MAX_ROUTE_NM, type RouteRequest, type RouteResult } from './route';
import { RouteEnd } from './RouteEnd';
import { MAX_SAFE_DEPTH_M, MIN_SAFE_DEPTH_M } from './safeDepth';
import { smoothPath } from './smoothPath';
import { splitLongLegs } from './splitLongLegs';
import type { Steps } from './steps';

const MAX_ROUTE_M = MAX_ROUTE_NM * METERS_PER_NM;
/** A coarse path zigzags between portals, so it can be longer than the route that it leads to. */
const MAX_COARSE_PATH_M = 1.05 * MAX_ROUTE_M;

/** Finds a safe route, or says why there is none. docs/routing.md describes each stage. */
export function* searchRoute(
  files: readonly GridFile[],
  request: RouteRequest,
): Steps<RouteResult> {
  const { from, to, safeDepthM } = request;
  if (!(safeDepthM >= MIN_SAFE_DEPTH_M && safeDepthM <= MAX_SAFE_DEPTH_M)) {
    throw new RangeError(
      `safeDepthM must be from ${MIN_SAFE_DEPTH_M} to ${MAX_SAFE_DEPTH_M}, got ${safeDepthM}`,
    );
  }
  const grid = openGridAt(files, from);
  if (!grid) return { status: 'outside_chart', end: 'start' };
  const start = new RouteEnd(grid, from, from.lon);
  const spot = new RouteEnd(grid, to, from.lon);
  if (spot.cell === NO_DATA_CELL) return { status: 'outside_chart', end: 'spot' };
  if (getDistanceM(from, to) > MAX_ROUTE_M) return { status: 'too_far' };

  const minSafeCell = toMinSafeCell(safeDepthM);
  const passage = yield* findPassage(grid, start, spot, minSafeCell);
  if (passage.status === 'too_far') return { status: 'too_far' };
  if (passage.status !== 'ok') {
    const greatestDepthM = yield* findGreatestDepthM(grid, start, spot, minSafeCell);
    return { status: passage.status, greatestDepthM };
  }

  // The smaller cell size errs toward a wider margin.
  const cellSizeM = Math.min(start.cellSizeM, spot.cellSizeM);
  const coarsePath = yield* searchCoarsePath(passage, MAX_COARSE_PATH_M / cellSizeM);
  if (!coarsePath) return { status: 'too_far' };
  const path = yield* buildCheckedPath(passage, coarsePath, cellSizeM);

  const hasStartStub = start.cell < minSafeCell;
  const hasSpotStub = spot.cell < minSafeCell;
  const turns = path.slice(hasStartStub ? 0 : 1, hasSpotStub ? undefined : -1);
  const waypoints = [from, ...turns.map(({ x, y }) => toPosition(grid.lattice, x, y)), to];
  const distanceM = getPathDistanceM(waypoints);
  if (distanceM > MAX_ROUTE_M) return { status: 'too_far' };
  const overheads = yield* findOverheadCrossings(grid, waypoints);
  return { status: 'ok', waypoints, hasStartStub, hasSpotStub, distanceM, overheads };
}

/** Returns the waypoints of the checked part of the route, both of its ends included. */
function* buildCheckedPath(
  { graph: { water }, start, spot }: Passage,
  coarsePath: readonly Point[],
  cellSizeM: number,
): Steps<Point[]> {
  // Two blocked ends can move to the same cell.
  if (getLength(start.point, spot.point) === 0) return [start.point];
  const getLegCost = createLegCost(water, cellSizeM);
  const finePath = yield* refinePath(water, getLegCost, coarsePath);
  const smoothedPath = yield* smoothPath(finePath, getLegCost);
  return splitLongLegs(water.grid.lattice, yield* keepMargin(water, cellSizeM, smoothedPath));
}
