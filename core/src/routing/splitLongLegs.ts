import { getCellSizeM, toPosition, type Lattice } from '../chart/lattice';
import { EARTH_RADIUS_M, RADIANS_PER_DEGREE } from '../geo/units';
import { MIN_CLEARANCE_M } from './legCost';
import { getLength, interpolatePoint, type Point } from './point';

/** Less than the clearance, so that the great circle misses every blocked cell too. */
const MAX_DEVIATION_M = MIN_CLEARANCE_M - 0.25;

/**
 * A leg is checked and drawn as a rhumb line, but steered as a great circle. This adds waypoints
 * along the checked line until the two are within `MAX_DEVIATION_M`.
 */
export function splitLongLegs(lattice: Lattice, path: readonly Point[]): Point[] {
  return path.flatMap((to, index) => {
    const from = path[index - 1];
    if (!from) return [to];
    // The deviation grows with the square of the length.
    const partCount = Math.floor(Math.sqrt(getDeviationM(lattice, from, to) / MAX_DEVIATION_M)) + 1;
    return Array.from({ length: partCount }, (_, part) =>
      interpolatePoint(from, to, (part + 1) / partCount),
    );
  });
}

/** A rhumb line's curvature is tan(latitude) sin(course) / R, and an arc sags by kL²/8. */
function getDeviationM(lattice: Lattice, from: Point, to: Point): number {
  const lat = Math.max(...[from, to].map(({ x, y }) => Math.abs(toPosition(lattice, x, y).lat)));
  const cellSizeM = getCellSizeM(lattice, lat);
  const lengthM = getLength(from, to) * cellSizeM;
  const eastingM = Math.abs(to.x - from.x) * cellSizeM;
  return (lengthM * eastingM * Math.tan(lat * RADIANS_PER_DEGREE)) / (8 * EARTH_RADIUS_M);
}
