import { getDistanceM } from '../geo/greatCircle';
import type { Position } from '../geo/position';
import type { WatchFix, WatchState } from './watchState';

const MAX_POINT_COUNT = 1000;
const MIN_STEP_RADIUS_RATIO = 0.05;
const MIN_STEP_M = 3;

/** `state` already reflects `fix`. Returns `trail` itself when the fix adds nothing to it. */
export function extendTrail(
  trail: readonly Position[],
  { lat, lon, accuracyM }: WatchFix,
  { circle, outsideCount }: WatchState,
): readonly Position[] {
  const isPossibleOutlier = outsideCount === 1 || accuracyM > circle.radiusM;
  if (isPossibleOutlier) return trail;
  const lastPoint = trail.at(-1);
  const minStepM = Math.max(MIN_STEP_M, circle.radiusM * MIN_STEP_RADIUS_RATIO);
  if (lastPoint && getDistanceM(lastPoint, { lat, lon }) < minStepM) return trail;
  return [...trail.slice(1 - MAX_POINT_COUNT), { lat, lon }];
}
