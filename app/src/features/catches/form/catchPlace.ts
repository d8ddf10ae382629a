import { SPOT_RADIUS_M, type CatchPlace } from '@fishing-chart/core/api/catch';
import type { Spot } from '@fishing-chart/core/api/spot';
import { getDistanceM } from '@fishing-chart/core/geo/greatCircle';
import type { Position } from '@fishing-chart/core/geo/position';
import { METERS_PER_DEGREE_LAT } from '@fishing-chart/core/geo/units';
import type { SpotStore } from '../../spots/SpotStore';

export function getSpotPlace({ id, position }: Spot): CatchPlace {
  return { position, spotId: id };
}

/** Credits the nearest spot within `SPOT_RADIUS_M`, so that a quick log still counts toward it. */
export async function findPlaceAt({ lat, lon }: Position, spots: SpotStore): Promise<CatchPlace> {
  const position = { lat, lon };
  const radiusDeg = SPOT_RADIUS_M / METERS_PER_DEGREE_LAT;
  const candidates = await spots.findSpots('WHERE lat BETWEEN ? AND ?', [
    lat - radiusDeg,
    lat + radiusDeg,
  ]);
  const [nearest] = candidates
    .map((spot) => ({ id: spot.id, distanceM: getDistanceM(position, spot.position) }))
    .filter(({ distanceM }) => distanceM <= SPOT_RADIUS_M)
    .sort((a, b) => a.distanceM - b.distanceM);
  return { position, spotId: nearest?.id ?? null };
}
