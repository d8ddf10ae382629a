import { getLength, interpolatePoint, projectOntoLine, type Point } from './point';
import type { Obstacle } from './scanLeg';

/** The direction of a gap that is less than this is rounding error. */
const MIN_DIRECTED_GAP = 1e-3;

export interface Ray {
  origin: Point;
  /** A unit vector. */
  direction: Point;
}

/** A negative `distance` is behind the origin. */
export function getRayPoint({ origin, direction }: Ray, distance: number): Point {
  return { x: origin.x + direction.x * distance, y: origin.y + direction.y * distance };
}

/** Returns the ray from `obstacle` through the leg, where the two are nearest. */
export function getRayToLeg({ kind, x, y }: Obstacle, from: Point, to: Point): Ray {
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
