import type { Overhead } from '../chart/overhead';
import { getDistanceM } from '../geo/greatCircle';
import type { Position } from '../geo/position';

export const MAX_ROUTE_NM = 100;
/** How far a blocked end may move to reach safe water. */
export const MAX_STUB_M = 200;

export interface RouteRequest {
  from: Position;
  to: Position;
  safeDepthM: number;
}

export interface OverheadCrossing extends Omit<Overhead, 'lines'> {
  position: Position;
  legIndex: number;
}

export interface Route {
  status: 'ok';
  /** `from`, each turn, then `to`. Leg N runs from waypoint N to waypoint N + 1. */
  waypoints: Position[];
  /** The first leg is unchecked: it leads from a blocked start to safe water. */
  hasStartStub: boolean;
  /** The last leg is unchecked: it leads from safe water to a blocked spot. */
  hasSpotStub: boolean;
  distanceM: number;
  /** In the order in which the route passes under them. */
  overheads: OverheadCrossing[];
}

export type BlockedStatus = 'no_passage' | 'start_too_shallow' | 'spot_too_shallow';

export type RouteFailure =
  | {
      status: BlockedStatus;
      /** The greatest lesser safe depth that has a passage; null if none has. */
      greatestDepthM: number | null;
    }
  | { status: 'outside_chart'; end: 'start' | 'spot' }
  | { status: 'too_far' };

export type RouteResult = Route | RouteFailure;

export function isStubLeg(route: Route, legIndex: number): boolean {
  const isLastLeg = legIndex === route.waypoints.length - 2;
  return (legIndex === 0 && route.hasStartStub) || (isLastLeg && route.hasSpotStub);
}

export function getPathDistanceM(waypoints: readonly Position[]): number {
  return waypoints
    .slice(1)
    .reduce((sum, to, index) => sum + getDistanceM(waypoints[index]!, to), 0);
}
