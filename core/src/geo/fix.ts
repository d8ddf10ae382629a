import type { Position } from './position';

export interface Fix extends Position {
  accuracyM: number;
  /** Null when the receiver does not know it. */
  speedKn: number | null;
  /** Course over ground in degrees true; null when the receiver does not know it. */
  courseDeg: number | null;
  timeMs: number;
}

/** A fix older than this is shown as old and is never used silently. */
export const MAX_FIX_AGE_MS = 10_000;

/** Below this speed the GPS course is noise, so the compass gives the heading. */
export const MIN_COURSE_SPEED_KN = 0.5;
