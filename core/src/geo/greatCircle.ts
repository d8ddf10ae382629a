import { computeDestinationPoint, getGreatCircleBearing } from 'geolib';
import { wrapLongitude } from './antimeridian';
import type { Position } from './position';
import { EARTH_RADIUS_M, METERS_PER_NM, RADIANS_PER_DEGREE } from './units';

/** Haversine distance. geolib's `getDistance` uses the equatorial radius and rounds its result. */
export function getDistanceM(from: Position, to: Position): number {
  const sinHalfLat = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const sinHalfLon = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosLats = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = sinHalfLat * sinHalfLat + cosLats * sinHalfLon * sinHalfLon;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function getDistanceNm(from: Position, to: Position): number {
  return getDistanceM(from, to) / METERS_PER_NM;
}

/** Initial great-circle bearing in degrees true, in [0, 360). */
export function getBearingDeg(from: Position, to: Position): number {
  return getGreatCircleBearing(from, to);
}

export function getDestination(from: Position, bearingDeg: number, distanceM: number): Position {
  const destination = computeDestinationPoint(from, distanceM, bearingDeg, EARTH_RADIUS_M);
  return { lat: destination.latitude, lon: wrapLongitude(destination.longitude) };
}

export function normalizeBearingDeg(bearingDeg: number): number {
  return ((bearingDeg % 360) + 360) % 360;
}
