import { MIN_COURSE_SPEED_KN } from '../geo/fix';
import { getBearingDeg, getDistanceM } from '../geo/greatCircle';
import type { Position } from '../geo/position';
import { KNOTS_PER_MPS, RADIANS_PER_DEGREE } from '../geo/units';
import { SECOND_MS } from '../time/durations';
import { getPathDistanceM, isStubLeg, MAX_STUB_M, type Route } from './route';

const ARRIVAL_RADIUS_M = 30;
/** Wider than the arrival radius, so that GPS noise does not toggle "Arrived". */
const DEPARTURE_RADIUS_M = 45;
const MAX_OFF_TRACK_M = 100;

export interface Leg {
  from: Position;
  to: Position;
  bearingDeg: number;
  distanceM: number;
  isStub: boolean;
}

/** Where the boat is in relation to a route. */
export interface Progress {
  legIndex: number;
  /** The end of the current leg. */
  nextTurn: Position;
  /** The distance from the nearest point of the current leg. */
  offTrackM: number;
  /** The side of the leg that the boat is on, looking along it. */
  offTrackSide: 'left' | 'right';
  /** To the next turn, then along the route. */
  remainingM: number;
}

export function listLegs(route: Route): Leg[] {
  return route.waypoints.slice(1).map((to, index) => {
    const from = route.waypoints[index]!;
    const isStub = isStubLeg(route, index);
    return {
      from,
      to,
      bearingDeg: getBearingDeg(from, to),
      distanceM: getDistanceM(from, to),
      isStub,
    };
  });
}

/**
 * The current leg is the nearest from `minLegIndex` on, and the later of two that are equally near.
 * So the next leg begins at the turn and not short of it, which would steer across the corner.
 */
export function getProgress(route: Route, boat: Position, minLegIndex: number): Progress {
  const legs = listLegs(route);
  const offsets = legs.map((leg) => getLegOffset(leg, boat));
  let legIndex = minLegIndex;
  for (let index = minLegIndex + 1; index < legs.length; index++) {
    // Joining the spot's stub from elsewhere would steer the boat across the reef.
    const { isStub, from } = legs[index]!;
    if (isStub && getDistanceM(boat, from) > MAX_OFF_TRACK_M) continue;
    if (offsets[index]!.offTrackM <= offsets[legIndex]!.offTrackM) legIndex = index;
  }
  return {
    legIndex,
    nextTurn: legs[legIndex]!.to,
    ...offsets[legIndex]!,
    remainingM: getPathDistanceM([boat, ...route.waypoints.slice(legIndex + 1)]),
  };
}

/** `isLineToTurnSafe` is called only when the answer depends on it. */
export function needsNewRoute(
  route: Route,
  { legIndex, offTrackM }: Progress,
  isLineToTurnSafe: () => boolean,
): boolean {
  // A stub crosses blocked cells by design, and the skipper picks a way through them by eye.
  if (isStubLeg(route, legIndex)) return offTrackM > MAX_STUB_M + MAX_OFF_TRACK_M;
  return offTrackM > MAX_OFF_TRACK_M || !isLineToTurnSafe();
}

export function hasArrived(boat: Position, spot: Position, hadArrived: boolean): boolean {
  return getDistanceM(boat, spot) <= (hadArrived ? DEPARTURE_RADIUS_M : ARRIVAL_RADIUS_M);
}

/** Null when the boat is too slow for an estimate to mean anything. */
export function getTimeToGoMs(distanceM: number, speedKn: number | null): number | null {
  if (speedKn === null || speedKn < MIN_COURSE_SPEED_KN) return null;
  return (distanceM / (speedKn / KNOTS_PER_MPS)) * SECOND_MS;
}

function getLegOffset(leg: Leg, boat: Position): Pick<Progress, 'offTrackM' | 'offTrackSide'> {
  const distanceM = getDistanceM(leg.from, boat);
  const angle = (getBearingDeg(leg.from, boat) - leg.bearingDeg) * RADIANS_PER_DEGREE;
  const alongM = distanceM * Math.cos(angle);
  const acrossM = distanceM * Math.sin(angle);
  const offTrackSide = acrossM < 0 ? 'left' : 'right';
  if (alongM <= 0) return { offTrackM: distanceM, offTrackSide };
  if (alongM >= leg.distanceM) return { offTrackM: getDistanceM(leg.to, boat), offTrackSide };
  return { offTrackM: Math.abs(acrossM), offTrackSide };
}
