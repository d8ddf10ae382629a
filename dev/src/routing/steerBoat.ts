import { getBearingDeg, getDestination, getDistanceM } from '@fishing-chart/core/geo/greatCircle';
import type { Position } from '@fishing-chart/core/geo/position';

/** Moves a simulated boat by `distanceM` along the great circle to `turn`, and not past it. */
export function steerBoat(position: Position, turn: Position, distanceM: number) {
  const courseDeg = getBearingDeg(position, turn);
  const reachesTurn = getDistanceM(position, turn) <= distanceM;
  return {
    courseDeg,
    position: reachesTurn ? turn : getDestination(position, courseDeg, distanceM),
  };
}
