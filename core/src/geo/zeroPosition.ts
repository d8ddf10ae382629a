import type { Position } from './position';

/** Receivers report 0,0 when they have no position. */
export function isZeroPosition({ lat, lon }: Position): boolean {
  return lat === 0 && lon === 0;
}
