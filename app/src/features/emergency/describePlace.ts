import type { Place } from '@fishing-chart/core/base/places';
import { getBearingDeg, getDistanceNm } from '@fishing-chart/core/geo/greatCircle';
import type { Position } from '@fishing-chart/core/geo/position';

const DIRECTIONS = 'north north-east east south-east south south-west west north-west'.split(' ');
const MIN_DISTANCE_NM = 0.1;

/** Words to read aloud. The direction is from the place to the boat, as a rescuer will plot it. */
export function describeOffsetFromPlace(
  position: Position,
  place: Position & Pick<Place, 'name'>,
): string {
  const distanceNm = getDistanceNm(place, position);
  if (distanceNm < MIN_DISTANCE_NM) return `At ${place.name}`;
  const index = Math.round((getBearingDeg(place, position) / 360) * DIRECTIONS.length);
  const direction = DIRECTIONS[index % DIRECTIONS.length]!;
  return `${distanceNm.toFixed(1)} nautical miles ${direction} of ${place.name}`;
}
