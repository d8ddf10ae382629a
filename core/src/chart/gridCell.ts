// A cell is a 16-bit value, ordered so that the worst thing touching it is the minimum:
// land < no data < danger < 0.0 m < 0.1 m < ... < 30 m or more.

/** Land, and structures that a boat cannot cross at any tide. */
export const LAND_CELL = 0;
export const NO_DATA_CELL = 1;
/** Rock, reef, drying ground, wreck, marine farm, unsurveyed water and the like. */
export const DANGER_CELL = 2;

const ZERO_DEPTH_CELL = 3;
const STEPS_PER_METER = 10;
/** Absorbs binary rounding, in float32 sources too: 2.3 m is stored there as 2.29999995. */
const STEP_TOLERANCE = 1e-4;

const MAX_GRID_DEPTH_M = 30;
export const DEEPEST_CELL = ZERO_DEPTH_CELL + MAX_GRID_DEPTH_M * STEPS_PER_METER;

/** Converts a charted depth, rounding down to 0.1 m. A drying height or NaN is a danger. */
export function toDepthCell(depthM: number): number {
  if (!(depthM >= 0)) return DANGER_CELL;
  const steps = Math.floor(depthM * STEPS_PER_METER + STEP_TOLERANCE);
  return Math.min(ZERO_DEPTH_CELL + steps, DEEPEST_CELL);
}

/** Returns the lowest cell value that is passable at `safeDepthM`. */
export function toMinSafeCell(safeDepthM: number): number {
  return ZERO_DEPTH_CELL + Math.ceil(safeDepthM * STEPS_PER_METER - STEP_TOLERANCE);
}

export function getCellDepthM(depthCell: number): number {
  return (depthCell - ZERO_DEPTH_CELL) / STEPS_PER_METER;
}
