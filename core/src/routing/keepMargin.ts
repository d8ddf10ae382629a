import { findClearPoint } from './findClearPoint';
import { createLegCost, MARGIN_M } from './legCost';
import { getLength, interpolatePoint, projectOntoLine, type Point } from './point';
import { SafePath } from './SafePath';
import type { SafeWater } from './SafeWater';
import { listObstacles } from './scanLeg';
import { dropTurn, mergeTurns } from './smoothPath';
import type { Steps } from './steps';

/** Makes an obstacle at the very edge of the margin cost more than the turns that avoid it. */
const PENALTY_FACTOR = 5;
const MAX_ROUND_COUNT = 10;
/** How far before and after a new turn the path may leave and rejoin the old leg. */
const REJOIN_DISTANCES = [6, 2.5];

/** Moves and adds turns until a safe path is outside the margin wherever there is room. */
export function* keepMargin(
  water: SafeWater,
  cellSizeM: number,
  points: readonly Point[],
): Steps<Point[]> {
  const path = yield* SafePath.create(points, createLegCost(water, cellSizeM, PENALTY_FACTOR));
  for (let round = 0; round < MAX_ROUND_COUNT; round++) {
    for (let index = 1; index <= path.lastIndex; index++) {
      if (path.isSettled(index)) continue;
      path.markSettled(index);
      // An edit in an earlier round can make the turn beside it redundant.
      if (round > 0 && index < path.lastIndex && !dropTurn(path, index)) mergeTurns(path, index);
      if (path.hasPenalty(index)) yield* moveLegClear(water, MARGIN_M / cellSizeM, path, index);
      yield;
    }
  }
  return path.listPoints();
}

/** Moves the leg that ends at `index` away from the nearest obstacle that has room beside it. */
function* moveLegClear(
  water: SafeWater,
  margin: number,
  path: SafePath,
  index: number,
): Steps<void> {
  const from = path.getPoint(index - 1);
  const to = path.getPoint(index);
  if (getLength(from, to) === 0) return;
  for (const obstacle of listObstacles(water, from, to, margin)) {
    const turn = findClearPoint(water, margin, from, to, obstacle);
    if (turn && tryRouteVia(path, index, turn)) return;
    yield;
  }
}

/** Takes the leg that ends at `index` through `turn`, adding as few turns as possible. */
function tryRouteVia(path: SafePath, index: number, turn: Point): boolean {
  if (index > 1 && path.tryReplace(index - 1, 1, [turn])) return true;
  if (index < path.lastIndex && path.tryReplace(index, 1, [turn])) return true;
  if (path.tryReplace(index, 0, [turn])) return true;

  // One turn moves the whole leg, which may have no room elsewhere. These move only a part of it.
  const from = path.getPoint(index - 1);
  const to = path.getPoint(index);
  const fraction = projectOntoLine(from, to, turn);
  return REJOIN_DISTANCES.some((distance) => {
    const offset = distance / getLength(from, to);
    const turns = [turn];
    if (fraction - offset > 0) turns.unshift(interpolatePoint(from, to, fraction - offset));
    if (fraction + offset < 1) turns.push(interpolatePoint(from, to, fraction + offset));
    return turns.length > 1 && path.tryReplace(index, 0, turns);
  });
}
