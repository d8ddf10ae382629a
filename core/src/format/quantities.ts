import { normalizeBearingDeg } from '../geo/greatCircle';
import { KMH_PER_KNOT, METERS_PER_FOOT, METERS_PER_NM } from '../geo/units';

export const DEPTH_UNITS = ['m', 'ft'] as const;
export type DepthUnit = (typeof DEPTH_UNITS)[number];

export const SPEED_UNITS = ['kn', 'km/h'] as const;
export type SpeedUnit = (typeof SPEED_UNITS)[number];

/** `value` and `unit` are for readouts that size them differently; `text` is for sentences. */
export interface FormattedQuantity {
  value: string;
  unit: string;
  text: string;
}

const MIN_DISTANCE_IN_NM_M = 0.1 * METERS_PER_NM;
const COMPASS_POINTS = 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ');

function createQuantity(value: string, unit: string, separator = ' '): FormattedQuantity {
  return { value, unit, text: `${value}${separator}${unit}` };
}

/** `045°T`, or `025°M` for a magnetic bearing. */
export function formatBearing(bearingDeg: number, north: 'T' | 'M' = 'T'): FormattedQuantity {
  const wholeDeg = normalizeBearingDeg(Math.round(bearingDeg));
  return createQuantity(String(wholeDeg).padStart(3, '0'), `°${north}`, '');
}

export function formatCompassPoint(bearingDeg: number): string {
  const index = Math.round((normalizeBearingDeg(bearingDeg) / 360) * COMPASS_POINTS.length);
  return COMPASS_POINTS[index % COMPASS_POINTS.length]!;
}

/** `85 m` under 0.1 nm, `1.00 nm` under 10 nm, then `12.3 nm`. */
export function formatDistance(distanceM: number): FormattedQuantity {
  if (distanceM < MIN_DISTANCE_IN_NM_M) return createQuantity(distanceM.toFixed(0), 'm');
  const distanceNm = distanceM / METERS_PER_NM;
  return createQuantity(distanceNm.toFixed(distanceNm < 10 ? 2 : 1), 'nm');
}

function convertSpeed(speedKn: number, unit: SpeedUnit): number {
  return unit === 'kn' ? speedKn : speedKn * KMH_PER_KNOT;
}

export function formatSpeed(speedKn: number, unit: SpeedUnit, decimals = 1): FormattedQuantity {
  return createQuantity(convertSpeed(speedKn, unit).toFixed(decimals), unit);
}

export function convertDepth(depthM: number, unit: DepthUnit): number {
  return unit === 'm' ? depthM : depthM / METERS_PER_FOOT;
}

export function toDepthM(depth: number, unit: DepthUnit): number {
  return unit === 'm' ? depth : depth * METERS_PER_FOOT;
}

/** One decimal at most: `18 m`, `2.5 m`, `6.6 ft`. */
export function formatDepth(depthM: number, unit: DepthUnit): FormattedQuantity {
  return createQuantity(String(Math.round(convertDepth(depthM, unit) * 10) / 10), unit);
}

/** `1 spot`, `1,200 spots`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-NZ')} ${count === 1 ? singular : plural}`;
}
