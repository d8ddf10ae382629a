import type { Fix } from '../geo/fix';
import { getDistanceM } from '../geo/greatCircle';
import { isZeroPosition } from '../geo/zeroPosition';
import { MINUTE_MS } from '../time/durations';
import type { AnchorCircle } from './anchorCircle';

export type AlarmKind = 'drift' | 'gps_lost';
export type WatchFix = Pick<Fix, 'lat' | 'lon' | 'accuracyM'>;

const OUTSIDE_COUNT_THRESHOLD = 2;
const BEYOND_LIMIT_TIMEOUT_MS = MINUTE_MS;
const GPS_TIMEOUT_MS = MINUTE_MS;

/** An armed watch. Every time is read from a monotonic clock, never from a fix. */
export interface WatchState {
  circle: AnchorCircle;
  /** The distance that sounds the drift alarm: the radius, or more after a dismissal. */
  limitM: number;
  /** True from the onset of a drift until the next inside fix or a dismissal. */
  isDrifting: boolean;
  /** Set with `isDrifting`, but stays true until it is dismissed, even if the boat returns. */
  isDriftSounding: boolean;
  gpsStatus: 'ok' | 'lost' | 'lost_dismissed';
  gpsDeadlineMs: number;
  /** The distance of the latest fix that was outside, or accurate to within the radius. */
  distanceM: number | null;
  outsideCount: number;
  /** Every fix since this time has been beyond `limitM`. */
  beyondSinceMs: number | null;
}

export function startWatch(circle: AnchorCircle, nowMs: number): WatchState {
  return {
    circle,
    limitM: circle.radiusM,
    isDrifting: false,
    isDriftSounding: false,
    gpsStatus: 'ok',
    gpsDeadlineMs: nowMs + GPS_TIMEOUT_MS,
    distanceM: null,
    outsideCount: 0,
    beyondSinceMs: null,
  };
}

/** Restarts drift detection. The GPS timeout carries on. */
export function changeCircle(state: WatchState, circle: AnchorCircle): WatchState {
  const { gpsStatus, gpsDeadlineMs } = state;
  return { ...startWatch(circle, 0), gpsStatus, gpsDeadlineMs };
}

function isOutside(limitM: number, radiusM: number, distanceM: number, accuracyM: number): boolean {
  return (distanceM > limitM && accuracyM < radiusM / 2) || distanceM - accuracyM > limitM;
}

/**
 * A dismissed limit follows the boat back in, so that it never lies far beyond a boat that has
 * re-anchored. Taking the further of two fixes keeps a lone outlier from lowering it.
 */
function tightenLimitM(state: WatchState, distanceM: number, accuracyM: number): number {
  const maxDistanceM = Math.max(distanceM, state.distanceM ?? Infinity) + accuracyM;
  return Math.min(state.limitM, maxDistanceM + state.circle.radiusM / 2);
}

function detectDrift(
  state: WatchState,
  distanceM: number,
  accuracyM: number,
  nowMs: number,
): WatchState {
  const { limitM, circle } = state;
  if (distanceM <= limitM) {
    const isInside = accuracyM <= circle.radiusM;
    if (!isInside) return { ...state, beyondSinceMs: null };
    return { ...state, beyondSinceMs: null, outsideCount: 0, isDrifting: false };
  }
  const beyondSinceMs = state.beyondSinceMs ?? nowMs;
  const outsideCount =
    state.outsideCount + (isOutside(limitM, circle.radiusM, distanceM, accuracyM) ? 1 : 0);
  const isDrifting =
    state.isDrifting ||
    outsideCount >= OUTSIDE_COUNT_THRESHOLD ||
    nowMs - beyondSinceMs >= BEYOND_LIMIT_TIMEOUT_MS;
  const isDriftSounding = state.isDriftSounding || isDrifting;
  return { ...state, beyondSinceMs, outsideCount, isDrifting, isDriftSounding };
}

export function applyFix(state: WatchState, fix: WatchFix, nowMs: number): WatchState {
  if (isZeroPosition(fix)) return state;
  const { anchor, radiusM } = state.circle;
  const { accuracyM } = fix;
  const distanceM = getDistanceM(anchor, fix);
  const nextState = detectDrift(state, distanceM, accuracyM, nowMs);

  const isUsable = accuracyM <= radiusM || isOutside(radiusM, radiusM, distanceM, accuracyM);
  if (!isUsable) return nextState;
  return {
    ...nextState,
    limitM: distanceM <= radiusM ? radiusM : tightenLimitM(state, distanceM, accuracyM),
    gpsStatus: 'ok',
    gpsDeadlineMs: nowMs + GPS_TIMEOUT_MS,
    distanceM,
  };
}

export function applyTime(state: WatchState, nowMs: number): WatchState {
  const hasTimedOut = state.gpsStatus === 'ok' && nowMs >= state.gpsDeadlineMs;
  return hasTimedOut ? { ...state, gpsStatus: 'lost' } : state;
}

/** A boat that has already returned keeps the radius, so that leaving again sounds the alarm. */
function getDismissedLimitM({ circle, distanceM, isDrifting, limitM }: WatchState): number {
  const { radiusM } = circle;
  const hasReturned = !isDrifting && distanceM !== null && distanceM <= radiusM;
  return hasReturned ? radiusM : Math.max(distanceM ?? limitM, radiusM) + radiusM / 2;
}

/** Silences whatever is sounding, and leaves the watch armed. */
export function dismissAlarms(state: WatchState): WatchState {
  const gpsStatus = state.gpsStatus === 'ok' ? 'ok' : 'lost_dismissed';
  if (!state.isDriftSounding) return { ...state, gpsStatus };
  return {
    ...state,
    gpsStatus,
    limitM: getDismissedLimitM(state),
    isDrifting: false,
    isDriftSounding: false,
    outsideCount: 0,
    beyondSinceMs: null,
  };
}

/** The more urgent first. */
export function listSoundingAlarms(state: WatchState): AlarmKind[] {
  const alarms: AlarmKind[] = [];
  if (state.isDriftSounding) alarms.push('drift');
  if (state.gpsStatus === 'lost') alarms.push('gps_lost');
  return alarms;
}
