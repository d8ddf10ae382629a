import type { Fix } from '../geo/fix';
import { getDistanceM } from '../geo/greatCircle';
import type { Position } from '../geo/position';
import { KNOTS_PER_MPS } from '../geo/units';
import { MINUTE_MS, SECOND_MS } from '../time/durations';

export interface TrackPoint extends Position {
  timeMs: number;
}

export const MAX_TRACK_ACCURACY_M = 50;
const MAX_SPEED_MPS = 80 / KNOTS_PER_MPS;
const MIN_INTERVAL_MS = 3 * SECOND_MS;
const MIN_STEP_M = 10;
/** A stationary boat repeats its point this often, which tells a stop from a gap. */
const STATIONARY_INTERVAL_MS = MINUTE_MS;
const MIN_GAP_MS = 2 * MINUTE_MS;

/** Absolute, so that recording continues when the clock is set back. */
function getIntervalMs(from: TrackPoint, to: TrackPoint): number {
  return Math.abs(to.timeMs - from.timeMs);
}

function isGap(from: TrackPoint, to: TrackPoint): boolean {
  return getIntervalMs(from, to) >= MIN_GAP_MS;
}

/** A fix is trusted when it is accurate and the boat could have reached it from the one before. */
export function isFixPlausible(fix: Fix, previousFix: Fix | null): boolean {
  if (!previousFix || isGap(previousFix, fix) || fix.accuracyM > MAX_TRACK_ACCURACY_M) return false;
  const intervalS = getIntervalMs(previousFix, fix) / SECOND_MS;
  return getDistanceM(previousFix, fix) <= MAX_SPEED_MPS * intervalS;
}

/** The point that `fix` adds after `lastPoint`, if any. GPS noise adds no distance. */
export function selectTrackPoint(fix: Fix, lastPoint: TrackPoint | undefined): TrackPoint | null {
  const point = { lat: fix.lat, lon: fix.lon, timeMs: Math.round(fix.timeMs) };
  if (!lastPoint) return point;
  const intervalMs = getIntervalMs(lastPoint, point);
  if (intervalMs < MIN_INTERVAL_MS) return null;
  if (getDistanceM(lastPoint, point) >= Math.max(MIN_STEP_M, 2 * fix.accuracyM)) return point;
  return intervalMs >= STATIONARY_INTERVAL_MS ? { ...lastPoint, timeMs: point.timeMs } : null;
}

/** Splits at each gap, because a line across one could lead over ground that the boat avoided. */
export function splitIntoSegments(points: readonly TrackPoint[]): TrackPoint[][] {
  const segments: TrackPoint[][] = [];
  points.forEach((point, index) => {
    if (index === 0 || isGap(points[index - 1]!, point)) segments.push([]);
    segments.at(-1)!.push(point);
  });
  return segments;
}

/** A gap counts as a straight line: the boat went at least that far. */
export function measureTrackM(points: readonly TrackPoint[]): number {
  return points
    .slice(1)
    .reduce((totalM, point, index) => totalM + getDistanceM(points[index]!, point), 0);
}
