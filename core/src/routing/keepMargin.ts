import { createLegCost, MARGIN_M } from './legCost';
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

/** The clearances to try where there is no room, as fractions of the margin. */
const REDUCED_CLEARANCES = [0.75, 0.55, 0.4, 0.3, 0.2, 0.1];
/** A reduced clearance is worth a turn only if it is this many times the present gap. */
const MIN_GAIN_FACTOR = 1.5;

/** A detour behind an obstacle turns at most this far from it, and adds at most this much length. */
const MAX_DETOUR_RADIUS = 9;
const MAX_DETOUR_EXTRA_LENGTH = 4;

interface MarginContext {
  water: SafeWater;
  margin: number;
  path: SafePath;
}

/** Moves and adds turns until a safe path is outside the margin wherever there is room. */
export function* keepMargin(
  water: SafeWater,
  cellSizeM: number,
  points: readonly Point[],
): Steps<Point[]> {
  const path = yield* SafePath.create(points, createLegCost(water, cellSizeM, PENALTY_FACTOR));
  const context = { water, margin: MARGIN_M / cellSizeM, path };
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
  const { water, margin, path } = context;
  const from = path.getPoint(index - 1);
  const to = path.getPoint(index);
  if (getLength(from, to) === 0) return;
  for (const obstacle of listObstacles(water, from, to, margin)) {
    yield;
    const ray = getRayToLeg(obstacle, from, to);
    let turn = findClearPoint(water, ray, [margin]);
    // A pile may be a beacon, and its other side outside the marked channel.
    if (!turn && obstacle.kind === 'cell' && tryPassBehind(context, index, ray)) return;
    turn ??= findClearPoint(water, ray, listReducedClearances(margin, obstacle.gap));
    if (turn && tryRouteVia(path, index, turn)) return;
  }
}

function listReducedClearances(margin: number, gap: number): number[] {
  const clearances = REDUCED_CLEARANCES.map((fraction) => fraction * margin);
  return clearances.filter((clearance) => clearance >= MIN_GAIN_FACTOR * gap);
}

/** Returns the point on `ray` that has the first of `clearances` for which there is room. */
function findClearPoint(water: SafeWater, ray: Ray, clearances: number[]): Point | null {
  for (const clearance of clearances) {
    const point = getRayPoint(ray, TURN_OFFSET_FACTOR * clearance);
    if (isClear(water, point, clearance)) return point;
  }
  return null;
}

function isClear(water: SafeWater, point: Point, clearance: number): boolean {
  return scanLeg(water, point, point, clearance, () => false);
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
function tryPassBehind({ water, margin, path }: MarginContext, index: number, ray: Ray): boolean {
  let distance = TURN_OFFSET_FACTOR * margin;
  while (!isClear(water, getRayPoint(ray, -distance), margin)) {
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
