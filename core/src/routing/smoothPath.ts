import type { GetLegCost } from './legCost';
import { getLength, interpolatePoint, intersectLines, type Point } from './point';
import { SafePath } from './SafePath';
import type { Steps } from './steps';

const MAX_ROUND_COUNT = 4;
/** How many consecutive turns one shortcut may replace. */
const MAX_SKIPPED_TURNS = 3;
/** How many times longer a leg may become when two turns merge. */
const MAX_MERGE_STRETCH = 5;
const MIN_SLIDE_SAVING = 0.4;
const SIDEWAYS_MOVES = [1.5, 0.5];
/** Each attempt to cut a corner is this much of the size of the one before. */
const CORNER_CUT_RATIO = 0.65;
const MIN_CORNER_CUT = 1.5;
const POINTS_PER_STEP = 16;

/** Turns a safe path of many short segments into a few long legs. */
export function* smoothPath(points: readonly Point[], getLegCost: GetLegCost): Steps<Point[]> {
  const path = yield* SafePath.create(points, getLegCost);

  // A pass drops at most every other turn, so legs grow evenly and few long ones are checked.
  for (let previousLastIndex = Infinity; path.lastIndex < previousLastIndex;) {
    previousLastIndex = path.lastIndex;
    yield* editTurns(path, dropTurn, POINTS_PER_STEP);
  }

  path.unsettleAll();
  for (let round = 0; round < MAX_ROUND_COUNT; round++) yield* editTurns(path, optimizeTurn, 1);
  return path.listPoints();
}

function* editTurns(
  path: SafePath,
  editTurn: (path: SafePath, index: number) => void,
  turnsPerStep: number,
): Steps<void> {
  for (let index = 1; index < path.lastIndex; index++) {
    if (index % turnsPerStep === 0) yield;
    if (path.isSettled(index)) continue;
    path.markSettled(index);
    editTurn(path, index);
  }
}

export function dropTurn(path: SafePath, index: number): boolean {
  return path.tryReplace(index, 1, []);
}

function optimizeTurn(path: SafePath, index: number): void {
  for (let count = Math.min(MAX_SKIPPED_TURNS, path.lastIndex - index); count >= 1; count--) {
    if (path.tryReplace(index, count, [])) break;
  }
  if (index === path.lastIndex) return;
  mergeTurns(path, index);
  moveTurnSideways(path, index);
  slideTurn(path, index, path.getPoint(index - 1));
  slideTurn(path, index, path.getPoint(index + 1));
  cutCorner(path, index);
}

/** Replaces two turns by one, where the legs before and after them would meet. */
export function mergeTurns(path: SafePath, index: number): void {
  if (index + 1 >= path.lastIndex) return;
  const before = path.getPoint(index - 1);
  const turn = path.getPoint(index);
  const fraction = intersectLines(before, turn, path.getPoint(index + 1), path.getPoint(index + 2));
  if (fraction > 0 && fraction < MAX_MERGE_STRETCH) {
    path.tryReplace(index, 2, [interpolatePoint(before, turn, fraction)]);
  }
}

/** Moves a turn across its legs, away from a danger inside the margin. */
function moveTurnSideways(path: SafePath, index: number): void {
  const before = path.getPoint(index - 1);
  const after = path.getPoint(index + 1);
  const tryMove = (distance: number) =>
    path.tryReplace(index, 1, [offsetSideways(path.getPoint(index), before, after, distance)]);
  SIDEWAYS_MOVES.forEach((distance) => {
    if (!path.hasPenalty(index) && !path.hasPenalty(index + 1)) return;
    if (!tryMove(distance)) tryMove(-distance);
  });
}

/** Moves a turn along its leg to `target`, which pulls its other leg taut. */
function slideTurn(path: SafePath, index: number, target: Point): void {
  const tryMove = (distance: number) => {
    const turn = path.getPoint(index);
    const fraction = distance / getLength(turn, target);
    return fraction < 1 && path.tryReplace(index, 1, [interpolatePoint(turn, target, fraction)]);
  };
  const minDistance = MIN_SLIDE_SAVING / Math.max(0, 1 - getTurnCosine(path, index));
  let distance = minDistance;
  while (tryMove(distance)) distance *= 2;
  while (distance > minDistance) tryMove((distance /= 2));
}

function getTurnCosine(path: SafePath, index: number): number {
  const before = path.getPoint(index - 1);
  const turn = path.getPoint(index);
  const after = path.getPoint(index + 1);
  const product =
    (turn.x - before.x) * (after.x - turn.x) + (turn.y - before.y) * (after.y - turn.y);
  return product / (getLength(before, turn) * getLength(turn, after));
}

/** Replaces a sharp turn by two. */
function cutCorner(path: SafePath, index: number): void {
  const before = path.getPoint(index - 1);
  const turn = path.getPoint(index);
  const after = path.getPoint(index + 1);
  let distance = Math.min(getLength(before, turn), getLength(turn, after));
  while ((distance *= CORNER_CUT_RATIO) >= MIN_CORNER_CUT) {
    const first = interpolatePoint(turn, before, distance / getLength(turn, before));
    const second = interpolatePoint(turn, after, distance / getLength(turn, after));
    if (path.tryReplace(index, 1, [first, second])) return;
  }
}

/** Moves `point` at right angles to the direction from `from` to `to`. */
function offsetSideways(point: Point, from: Point, to: Point, distance: number): Point {
  const length = getLength(from, to);
  if (length === 0) return point;
  return {
    x: point.x + ((to.y - from.y) * distance) / length,
    y: point.y - ((to.x - from.x) * distance) / length,
  };
}
