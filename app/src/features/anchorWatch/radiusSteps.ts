import { MAX_RADIUS_M, MIN_RADIUS_M } from '@fishing-chart/core/alarm/anchorCircle';

// prettier-ignore
const RADIUS_STEPS_M = [
  MIN_RADIUS_M, 25, 30, 35, 40, 50, 60, 70, 80, 90, 100, 125, 150, 200, 250, 300, 400, 500, 750,
  1000, 1500, MAX_RADIUS_M,
];

/** Each is undefined at its end of the range. */
export function getAdjacentRadii(radiusM: number) {
  return {
    smallerM: RADIUS_STEPS_M.filter((stepM) => stepM < radiusM).at(-1),
    largerM: RADIUS_STEPS_M.find((stepM) => stepM > radiusM),
  };
}
