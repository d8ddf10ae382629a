import type { DepthGrid } from '../chart/DepthGrid';
import { getCellDepthM, toMinSafeCell } from '../chart/gridCell';
import { METERS_PER_NM } from '../geo/units';
import { ComponentGraph } from './ComponentGraph';
import { Connectivity } from './Connectivity';
import { getLength, interpolatePoint } from './point';
import { MAX_ROUTE_NM, type BlockedStatus } from './route';
import type { EntryPoint, RouteEnd } from './RouteEnd';
import { MIN_SAFE_DEPTH_M } from './safeDepth';
import { SafeWater } from './SafeWater';
import type { Steps } from './steps';

/** A route stays within half its length of the point midway between its ends. */
const SEARCH_RANGE_M = 0.52 * MAX_ROUTE_NM * METERS_PER_NM;

/** Two entry points that safe water is known to join. */
export interface Passage {
  status: 'ok';
  graph: ComponentGraph;
  start: EntryPoint;
  spot: EntryPoint;
}

/** Finds the connected pair of entry points with the shortest stubs, or says what is in the way. */
export function* findPassage(
  grid: DepthGrid,
  startEnd: RouteEnd,
  spotEnd: RouteEnd,
  minSafeCell: number,
): Steps<Passage | { status: BlockedStatus | 'too_far' }> {
  const graph = new ComponentGraph(new SafeWater(grid, minSafeCell));
  const starts = yield* startEnd.listEntryPoints(graph);
  if (starts.length === 0) return { status: 'start_too_shallow' };
  const spots = yield* spotEnd.listEntryPoints(graph);
  if (spots.length === 0) return { status: 'spot_too_shallow' };

  const pairs = starts
    .flatMap((start) => spots.map((spot) => ({ start, spot })))
    .sort(
      (a, b) => a.start.stubLength + a.spot.stubLength - b.start.stubLength - b.spot.stubLength,
    );
  const middle = interpolatePoint(startEnd.point, spotEnd.point, 0.5);
  const range = SEARCH_RANGE_M / Math.min(startEnd.cellSizeM, spotEnd.cellSizeM);
  const connectivity = new Connectivity(graph, (point) => getLength(middle, point) <= range);
  for (const { start, spot } of pairs) {
    if (yield* connectivity.areConnected(start.component, spot.component)) {
      return { status: 'ok', graph, start, spot };
    }
  }

  const getWaterSize = (entryPoints: EntryPoint[]) =>
    Math.max(...entryPoints.map(({ component }) => connectivity.getWaterSize(component)));
  const startSize = getWaterSize(starts);
  const spotSize = getWaterSize(spots);
  // Two open seas, as on either side of an isthmus, can meet only beyond the range.
  if (startSize === Infinity && spotSize === Infinity) return { status: 'too_far' };
  // A blocked end is at fault only if it is the enclosed one: a ramp on the open coast is not too
  // shallow just because the spot lies behind a bar.
  if (startEnd.cell < minSafeCell && startSize <= spotSize) return { status: 'start_too_shallow' };
  if (spotEnd.cell < minSafeCell && spotSize <= startSize) return { status: 'spot_too_shallow' };
  return { status: 'no_passage' };
}

/** Finds the greatest safe depth that has a passage, below that of `blockedSafeCell`. */
export function* findGreatestDepthM(
  grid: DepthGrid,
  startEnd: RouteEnd,
  spotEnd: RouteEnd,
  blockedSafeCell: number,
): Steps<number | null> {
  function* hasPassage(minSafeCell: number): Steps<boolean> {
    yield;
    return (yield* findPassage(grid, startEnd, spotEnd, minSafeCell)).status === 'ok';
  }

  // An end may move only at depths that block it, so a greater depth can have a passage that a
  // lesser one lacks. Bisection is valid only between the depths at which an end becomes blocked.
  const shallowestCell = toMinSafeCell(MIN_SAFE_DEPTH_M);
  const rangeStarts = [shallowestCell, startEnd.cell + 1, spotEnd.cell + 1].sort((a, b) => b - a);
  let blocked = blockedSafeCell;
  for (const rangeStart of rangeStarts) {
    if (rangeStart < shallowestCell || rangeStart >= blocked) continue;
    if (!(yield* hasPassage(rangeStart))) {
      blocked = rangeStart;
      continue;
    }
    let passable = rangeStart;
    while (blocked - passable > 1) {
      const middle = Math.floor((passable + blocked) / 2);
      if (yield* hasPassage(middle)) passable = middle;
      else blocked = middle;
    }
    return getCellDepthM(passable);
  }
  return null;
}
