import { GRID_TILE_SIZE } from '../chart/lattice';
import { getLength, type Point } from './point';
import type { SafeWater } from './SafeWater';

/** A blocked cell or a pile near a leg. Its point is its center. */
export interface Obstacle extends Point {
  kind: 'cell' | 'pile';
  /** The distance between it and the leg; zero if they touch. */
  gap: number;
  /** How far its center is past the nearer end of the leg; negative if it is beside the leg. */
  beyondEnd: number;
}

/**
 * Passes each obstacle within `range` of a leg to `acceptObstacle`, and returns false as soon as
 * that does. This is the check on which a route's safety rests.
 */
export function scanLeg(
  water: SafeWater,
  from: Point,
  to: Point,
  range: number,
  acceptObstacle: (obstacle: Obstacle) => boolean,
): boolean {
  const length = getLength(from, to);
  const halfX = (to.x - from.x) / 2;
  const halfY = (to.y - from.y) / 2;
  const middleX = from.x + halfX;
  const middleY = from.y + halfY;
  const directionX = length === 0 ? 1 : (to.x - from.x) / length;
  const directionY = length === 0 ? 0 : (to.y - from.y) / length;
  // The width of a unit square, measured along the leg or across it.
  const squareExtent = Math.abs(directionX) + Math.abs(directionY);
  let children: Uint16Array;
  let firstSafeNode: number;

  /** The square's center (x, y) is from the leg's middle. A pile is a square of no size. */
  function scanSquare(node: number, x: number, y: number, halfSize: number): boolean {
    // This is the router's hottest code, and on Hermes a call of Math.abs costs as much as the rest.
    const extent = halfSize * squareExtent;
    const across = x * directionY - y * directionX;
    const gapAcross = (across < 0 ? -across : across) - extent;
    if (gapAcross >= range) return true;
    const along = x * directionX + y * directionY;
    const beyondEnd = (along < 0 ? -along : along) - length / 2;
    if (beyondEnd - extent >= range) return true;

    if (halfSize > 0.5) {
      const step = halfSize / 2;
      for (let quadrant = 0; quadrant < 4; quadrant++) {
        const child = children[4 * node + quadrant]!;
        if (child >= firstSafeNode) continue;
        const childX = quadrant & 1 ? x + step : x - step;
        const childY = quadrant & 2 ? y + step : y - step;
        if (!scanSquare(child, childX, childY, step)) return false;
      }
      return true;
    }

    // Each of the three is the width of an empty strip between the two, and the widest is exact.
    const gap = Math.max(
      gapAcross,
      getGapAhead(x - halfX, y - halfY, halfSize, directionX, directionY),
      getGapAhead(x + halfX, y + halfY, halfSize, -directionX, -directionY),
    );
    if (gap >= range) return true;
    const kind = halfSize === 0 ? 'pile' : 'cell';
    return acceptObstacle({ kind, x: middleX + x, y: middleY + y, gap, beyondEnd });
  }

  const halfTile = GRID_TILE_SIZE / 2;
  const reachX = Math.abs(halfX) + range;
  const reachY = Math.abs(halfY) + range;
  const firstColumn = toTileIndex(middleX - reachX);
  const lastColumn = toTileIndex(middleX + reachX);
  const lastRow = toTileIndex(middleY + reachY);
  for (let row = toTileIndex(middleY - reachY); row <= lastRow; row++) {
    const y = row * GRID_TILE_SIZE + halfTile - middleY;
    for (let column = firstColumn; column <= lastColumn; column++) {
      const x = column * GRID_TILE_SIZE + halfTile - middleX;
      if (Math.abs(x * directionY - y * directionX) - halfTile * squareExtent >= range) continue;
      const tile = water.getTile(column, row);
      ({ children, firstSafeNode } = tile);
      if (tile.root < firstSafeNode && !scanSquare(tile.root, x, y, halfTile)) return false;
      for (let index = 0; index < tile.piles.length; index++) {
        const pile = tile.piles[index]!;
        if (!scanSquare(tile.root, pile.x - middleX, pile.y - middleY, 0)) return false;
      }
    }
  }
  return true;
}

/** Lists the obstacles within `range` of a leg, nearest first. */
export function listObstacles(water: SafeWater, from: Point, to: Point, range: number): Obstacle[] {
  const obstacles: Obstacle[] = [];
  scanLeg(water, from, to, range, (obstacle) => {
    obstacles.push(obstacle);
    return true;
  });
  return obstacles.sort((a, b) => a.gap - b.gap);
}

/**
 * Returns the distance from the origin to the square centered on (x, y), or zero if the square's
 * nearest point is behind the origin, looking in the given direction.
 */
function getGapAhead(
  x: number,
  y: number,
  halfSize: number,
  directionX: number,
  directionY: number,
): number {
  const nearestX = getNearestToZero(x, halfSize);
  const nearestY = getNearestToZero(y, halfSize);
  if (nearestX * directionX + nearestY * directionY < 0) return 0;
  return Math.sqrt(nearestX * nearestX + nearestY * nearestY);
}

function getNearestToZero(center: number, halfSize: number): number {
  if (center > halfSize) return center - halfSize;
  return center < -halfSize ? center + halfSize : 0;
}

function toTileIndex(coordinate: number): number {
  return Math.floor(coordinate / GRID_TILE_SIZE);
}
