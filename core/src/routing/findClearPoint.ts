import { getLength, interpolatePoint, projectOntoLine, type Point } from './point';
import type { SafeWater } from './SafeWater';
import { scanLeg, type Obstacle } from './scanLeg';

/** A turn goes a little further out than its clearance, because its legs pass nearer than it does. */
const TURN_OFFSET_FACTOR = 1.06;
/** Without room for the margin, each clearance tried is this much of the one before. */
const CLEARANCE_RATIO = 0.75;
/** A clearance less than the margin is worth a turn only if it is this many times the gap. */
const MIN_GAIN_FACTOR = 1.5;
const MIN_CLEARANCE = 0.1;
/** The direction of a gap that is less than this is rounding error. */
const MIN_DIRECTED_GAP = 1e-3;

interface Ray {
  origin: Point;
  /** A unit vector. */
  direction: Point;
}

/**
 * Looks straight out from `obstacle`, on the side of the leg, for a point with no obstacle within
 * `margin`. In a narrow passage it returns a point nearer to the middle, or null if none is.
 */
export function findClearPoint(
  water: SafeWater,
  margin: number,
  from: Point,
  to: Point,
  obstacle: Obstacle,
): Point | null {
  const { origin, direction } = getRayToLeg(obstacle, from, to);
  const minClearance = clamp(MIN_GAIN_FACTOR * obstacle.gap, MIN_CLEARANCE, margin);
  for (let clearance = margin; clearance >= minClearance; clearance *= CLEARANCE_RATIO) {
    const distance = TURN_OFFSET_FACTOR * clearance;
    const point = { x: origin.x + direction.x * distance, y: origin.y + direction.y * distance };
    const isClear = scanLeg(water, point, point, clearance, () => false);
    if (isClear) return point;
  }
  return null;
}

/** Returns the ray from `obstacle` through the leg, where the two are nearest. */
function getRayToLeg({ kind, x, y }: Obstacle, from: Point, to: Point): Ray {
  const halfSize = kind === 'cell' ? 0.5 : 0;
  const normal = getNormalAwayFrom({ x, y }, from, to);
  const corner = { x: x + halfSize * Math.sign(normal.x), y: y + halfSize * Math.sign(normal.y) };
  const legPoint = interpolatePoint(from, to, clamp(projectOntoLine(from, to, corner), 0, 1));
  const origin = {
    x: clamp(legPoint.x, x - halfSize, x + halfSize),
    y: clamp(legPoint.y, y - halfSize, y + halfSize),
  };
  const gap = getLength(origin, legPoint);
  if (gap < MIN_DIRECTED_GAP) return { origin, direction: normal };
  const direction = { x: (legPoint.x - origin.x) / gap, y: (legPoint.y - origin.y) / gap };
  return { origin, direction };
}

/** Returns the unit vector that is at right angles to the leg and points away from `point`. */
function getNormalAwayFrom(point: Point, from: Point, to: Point): Point {
  const length = getLength(from, to);
  const x = (to.y - from.y) / length;
  const y = (from.x - to.x) / length;
  return (point.x - from.x) * x + (point.y - from.y) * y > 0 ? { x: -x, y: -y } : { x, y };
}

function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}
