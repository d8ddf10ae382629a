import { createLegCost, getMargins, type Margins } from './legCost';
import { getRayPoint, getRayToLeg, type Ray } from './obstacleRay';
import { getLength, getPathLength, interpolatePoint, projectOntoLine, type Point } from './point';
import { SafePath } from './SafePath';
import type { SafeWater } from './SafeWater';
import { listObstacles, scanLeg } from './scanLeg';
import { dropTurn, mergeTurns } from './smoothPath';
import type { Steps } from './steps';

/** Makes an obstacle at the very edge of the margin cost more than the turns that avoid it. */
const PENALTY_FACTOR = 5;
const MAX_ROUND_COUNT = 10;
/** A turn goes a little further out than its clearance, because its legs pass nearer than it does. */
const TURN_OFFSET_FACTOR = 1.06;
/** How far before and after a new turn the path may leave and rejoin the old leg. */
const REJOIN_DISTANCES = [6, 2.5];

/** The fractions of the margin to try where there is no room for all of it. */
const MARGIN_FRACTIONS = [0.75, 0.55, 0.4, 0.3, 0.2, 0.1];
/** A part of the margin is worth a turn only if it is this many times the present gap. */
const MIN_GAIN_FACTOR = 1.5;

/** A detour behind an obstacle turns at most this far from it, and adds at most this much length. */
const MAX_DETOUR_RADIUS = 9;
const MAX_DETOUR_EXTRA_LENGTH = 4;

interface MarginContext {
  water: SafeWater;
  margins: Margins;
  path: SafePath;
}

/** Moves and adds turns until a safe path is outside the margin wherever there is room. */
export function* keepMargin(
  water: SafeWater,
  cellSizeM: number,
  points: readonly Point[],
): Steps<Point[]> {
  const path = yield* SafePath.create(points, createLegCost(water, cellSizeM, PENALTY_FACTOR));
  const context = { water, margins: getMargins(cellSizeM), path };
  for (let round = 0; round < MAX_ROUND_COUNT; round++) {
    for (let index = 1; index <= path.lastIndex; index++) {
      if (path.isSettled(index)) continue;
      path.markSettled(index);
      // An edit in an earlier round can make the turn beside it redundant.
      if (round > 0 && index < path.lastIndex && !dropTurn(path, index)) mergeTurns(path, index);
      if (path.hasPenalty(index)) yield* moveLegClear(context, index);
      yield;
    }
  }
  return path.listPoints();
}

/** Moves the leg that ends at `index` away from one obstacle: the nearest for which it can. */
function* moveLegClear(context: MarginContext, index: number): Steps<void> {
  const { water, margins, path } = context;
  const from = path.getPoint(index - 1);
  const to = path.getPoint(index);
  if (getLength(from, to) === 0) return;
  for (const obstacle of listObstacles(water, from, to, margins.cell)) {
    const margin = margins[obstacle.kind];
    if (obstacle.gap >= margin) continue;
    yield;
    const ray = getRayToLeg(obstacle, from, to);
    const getTurn = (fraction: number) => getRayPoint(ray, TURN_OFFSET_FACTOR * fraction * margin);
    if (isClear(context, getTurn(1), 1)) {
      if (tryRouteVia(path, index, getTurn(1))) return;
      continue;
    }
    // A pile may be a beacon, and its other side outside the marked channel.
    if (obstacle.kind === 'cell' && tryPassBehind(context, index, ray)) return;
    const bestFraction = MARGIN_FRACTIONS.find(
      (fraction) =>
        fraction * margin >= MIN_GAIN_FACTOR * obstacle.gap &&
        isClear(context, getTurn(fraction), fraction),
    );
    if (bestFraction && tryRouteVia(path, index, getTurn(bestFraction))) return;
  }
}

/** Tells whether `point` is at least `fraction` of the margin away from every obstacle. */
function isClear({ water, margins }: MarginContext, point: Point, fraction: number): boolean {
  const range = fraction * margins.cell;
  return scanLeg(water, point, point, range, ({ kind, gap }) => gap >= fraction * margins[kind]);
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

/** Passes on the other side of a small obstacle, if there is room there and it is little further. */
function tryPassBehind(context: MarginContext, index: number, ray: Ray): boolean {
  const { margins, path } = context;
  let distance = TURN_OFFSET_FACTOR * margins.cell;
  while (!isClear(context, getRayPoint(ray, -distance), 1)) {
    distance++;
    if (distance > MAX_DETOUR_RADIUS) return false;
  }
  const turn = getRayPoint(ray, -distance);

  // The new turn replaces those that led through the gap.
  const isNearGap = (turnIndex: number) =>
    getLength(path.getPoint(turnIndex), ray.origin) < MAX_DETOUR_RADIUS;
  let before = index - 1;
  let after = index;
  while (before > 0 && isNearGap(before)) before--;
  while (after < path.lastIndex && isNearGap(after)) after++;
  const oldLength = getPathLength(path.listPoints().slice(before, after + 1));
  const newLength = getPathLength([path.getPoint(before), turn, path.getPoint(after)]);
  if (newLength - oldLength > MAX_DETOUR_EXTRA_LENGTH) return false;
  return path.tryReplace(before + 1, after - before - 1, [turn]);
}
