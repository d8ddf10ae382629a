import { toLatticeX, toLatticeY, type Lattice, type LatticePoint } from '../chart/lattice';
import { unwrapLongitude } from '../geo/antimeridian';
import type { Position } from '../geo/position';

/** Lengths and costs in the router are in cells unless named otherwise. */
export type Point = LatticePoint;

/** Points made with the same `referenceLon` are continuous across 180°. */
export function toPoint(lattice: Lattice, position: Position, referenceLon: number): Point {
  return {
    x: toLatticeX(lattice, unwrapLongitude(position.lon, referenceLon)),
    y: toLatticeY(lattice, position.lat),
  };
}

export function getLength(from: Point, to: Point): number {
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

export function getPathLength(points: readonly Point[]): number {
  return points.slice(1).reduce((sum, to, index) => sum + getLength(points[index]!, to), 0);
}

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

/** Returns the fraction of the way from `from` to `to` at which their line is nearest to `point`. */
export function projectOntoLine(from: Point, to: Point, point: Point): number {
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  const product = (point.x - from.x) * deltaX + (point.y - from.y) * deltaY;
  return product / (deltaX * deltaX + deltaY * deltaY);
}

export function getCellCenter({ x, y }: Point): Point {
  return { x: Math.floor(x) + 0.5, y: Math.floor(y) + 0.5 };
}

/**
 * Returns the fraction of the way from `from` to `to` at which their line meets the line through
 * `otherFrom` and `otherTo`. It is not finite for parallel lines.
 */
export function intersectLines(from: Point, to: Point, otherFrom: Point, otherTo: Point): number {
  const otherX = otherTo.x - otherFrom.x;
  const otherY = otherTo.y - otherFrom.y;
  const offset = (otherFrom.x - from.x) * otherY - (otherFrom.y - from.y) * otherX;
  return offset / ((to.x - from.x) * otherY - (to.y - from.y) * otherX);
}
