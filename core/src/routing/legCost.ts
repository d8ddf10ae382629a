import { GRID_TILE_SIZE } from '../chart/lattice';
import { getLength, type Point } from './point';
import type { SafeWater } from './SafeWater';

/** No checked leg comes nearer than this to a blocked cell. */
export const MIN_CLEARANCE_M = 4;
/** A leg pays a penalty for each blocked cell that is nearer than this. */
const MARGIN_M = 50;

/** What a blocked cell costs for being inside the margin at all. */
const MARGIN_PENALTY = 2;
/** What it costs in addition at half the margin. This grows without bound as the gap closes. */
const PROXIMITY_PENALTY = 10;
/** A cell beyond the end of a leg is mostly paid for by the leg that it lies beside. */
const BEYOND_END_WEIGHT = 0.2;

/**
 * Returns a leg's length plus its penalties. Returns Infinity if it is within the least clearance
 * of a blocked cell, or as soon as it is known to cost more than `maxCost`.
 */
export type GetLegCost = (from: Point, to: Point, maxCost: number) => number;

/**
 * This is the check on which a route's safety rests. The gap between the leg and a square is the
 * widest of their separations along x, along y, along the leg and across it. That is never more
 * than the true distance, and is positive only if the two do not touch.
 */
export function createLegCost(
  water: SafeWater,
  cellSizeM: number,
  minClearanceM = MIN_CLEARANCE_M,
): GetLegCost {
  const minClearance = minClearanceM / cellSizeM;
  const margin = MARGIN_M / cellSizeM;

  return function getLegCost(from, to, maxCost) {
    const length = getLength(from, to);
    if (length > maxCost) return Infinity;
    const middleX = (from.x + to.x) / 2;
    const middleY = (from.y + to.y) / 2;
    const halfWidth = Math.abs(to.x - middleX);
    const halfHeight = Math.abs(to.y - middleY);
    const directionX = length === 0 ? 1 : (to.x - from.x) / length;
    const directionY = length === 0 ? 0 : (to.y - from.y) / length;
    // The width of a unit square, measured along the leg or across it.
    const squareExtent = Math.abs(directionX) + Math.abs(directionY);
    let children: Uint16Array;
    let firstSafeNode: number;
    let cost = length;

    /** Returns false if the leg is rejected. The square's center (x, y) is from the leg's middle. */
    function addBlockedSquare(node: number, x: number, y: number, halfSize: number): boolean {
      // This is the router's hottest code, and on Hermes a call of Math.abs costs as much as the rest.
      const extent = halfSize * squareExtent;
      const across = x * directionY - y * directionX;
      const gapAcross = (across < 0 ? -across : across) - extent;
      if (gapAcross >= margin) return true;
      const along = x * directionX + y * directionY;
      const beyondEnd = (along < 0 ? -along : along) - length / 2;
      const gapAlong = beyondEnd - extent;
      if (gapAlong >= margin) return true;

      if (halfSize > 0.5) {
        const step = halfSize / 2;
        for (let quadrant = 0; quadrant < 4; quadrant++) {
          const child = children[4 * node + quadrant]!;
          if (child >= firstSafeNode) continue;
          const childX = quadrant & 1 ? x + step : x - step;
          const childY = quadrant & 2 ? y + step : y - step;
          if (!addBlockedSquare(child, childX, childY, step)) return false;
        }
        return true;
      }

      const gapX = Math.abs(x) - halfWidth - halfSize;
      const gapY = Math.abs(y) - halfHeight - halfSize;
      const gap = Math.max(gapX, gapY, gapAlong, gapAcross);
      if (gap <= minClearance) return false;
      if (gap >= margin) return true;
      const weight = Math.min(1, Math.max(BEYOND_END_WEIGHT, 0.5 - beyondEnd));
      cost += weight * (MARGIN_PENALTY + PROXIMITY_PENALTY * (margin / gap - 1));
      return cost <= maxCost;
    }

    const halfTile = GRID_TILE_SIZE / 2;
    const firstColumn = toTileIndex(middleX - halfWidth - margin);
    const lastColumn = toTileIndex(middleX + halfWidth + margin);
    const lastRow = toTileIndex(middleY + halfHeight + margin);
    for (let row = toTileIndex(middleY - halfHeight - margin); row <= lastRow; row++) {
      const y = row * GRID_TILE_SIZE + halfTile - middleY;
      for (let column = firstColumn; column <= lastColumn; column++) {
        const x = column * GRID_TILE_SIZE + halfTile - middleX;
        if (Math.abs(x * directionY - y * directionX) - halfTile * squareExtent >= margin) continue;
        const quadtree = water.getQuadtree(column, row);
        ({ children, firstSafeNode } = quadtree);
        if (quadtree.root >= firstSafeNode) continue;
        if (!addBlockedSquare(quadtree.root, x, y, halfTile)) return Infinity;
      }
    }
    return cost;
  };
}

function toTileIndex(coordinate: number): number {
  return Math.floor(coordinate / GRID_TILE_SIZE);
}
