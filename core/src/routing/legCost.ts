import { getLength, type Point } from './point';
import type { SafeWater } from './SafeWater';
import { scanLeg, type Obstacle } from './scanLeg';

/** No checked leg comes nearer than this to a blocked cell. */
export const MIN_CLEARANCE_M = 4;
/** The margins are 50 m and 25 m. The extra meter allows for cells that differ in size. */
const CELL_MARGIN_M = 51;
/** Any wider, and a route would swerve outside the beacons of a marked channel. */
const PILE_MARGIN_M = 26;

/** What an obstacle costs for being inside the margin at all. */
const MARGIN_PENALTY = 2;
/** What it costs in addition at half the margin. This grows without bound as the gap closes. */
const PROXIMITY_PENALTY = 10;
/** An obstacle beyond the end of a leg is mostly paid for by the leg that it lies beside. */
const BEYOND_END_WEIGHT = 0.2;
/** Keeps the penalty of a pile finite, so that a pile never closes a passage. */
const MIN_PENALIZED_GAP = 0.01;

/**
 * Returns a leg's length plus its penalties. Returns Infinity if it is within the least clearance
 * of a blocked cell, or as soon as it is known to cost more than `maxCost`.
 */
export type GetLegCost = (from: Point, to: Point, maxCost: number) => number;

/** A leg pays a penalty for each obstacle that is nearer than the margin of its kind. */
export type Margins = Record<Obstacle['kind'], number>;

export function getMargins(cellSizeM: number): Margins {
  return { cell: CELL_MARGIN_M / cellSizeM, pile: PILE_MARGIN_M / cellSizeM };
}

export function createLegCost(water: SafeWater, cellSizeM: number, penaltyFactor = 1): GetLegCost {
  const minClearance = MIN_CLEARANCE_M / cellSizeM;
  const margins = getMargins(cellSizeM);

  return function getLegCost(from, to, maxCost) {
    let cost = getLength(from, to);
    if (cost > maxCost) return Infinity;
    const isAccepted = scanLeg(water, from, to, margins.cell, ({ kind, gap, beyondEnd }) => {
      if (kind === 'cell' && gap <= minClearance) return false;
      const margin = margins[kind];
      if (gap >= margin) return true;
      const weight = Math.min(1, Math.max(BEYOND_END_WEIGHT, 0.5 - beyondEnd));
      const proximity = margin / Math.max(gap, MIN_PENALIZED_GAP) - 1;
      cost += penaltyFactor * weight * (MARGIN_PENALTY + PROXIMITY_PENALTY * proximity);
      return cost <= maxCost;
    });
    return isAccepted ? cost : Infinity;
  };
}
