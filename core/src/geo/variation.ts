// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- magvar ships no typings, and every workspace that imports this file needs them
/// <reference path="./magvar.d.ts" />
import { magvar } from 'magvar';
import { normalizeBearingDeg } from './greatCircle';
import type { Position } from './position';

/** Magnetic variation at sea level from WMM2025, east positive. */
export function getVariationDeg(position: Position, timeMs: number): number {
  return magvar(position.lat, position.lon, 0, new Date(timeMs));
}

export function toMagneticDeg(trueDeg: number, variationDeg: number): number {
  return normalizeBearingDeg(trueDeg - variationDeg);
}

export function toTrueDeg(magneticDeg: number, variationDeg: number): number {
  return normalizeBearingDeg(magneticDeg + variationDeg);
}
