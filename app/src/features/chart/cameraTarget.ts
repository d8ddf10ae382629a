import { getBoundsCenter, type Bounds } from '@fishing-chart/core/geo/bounds';
import type { CameraTarget } from '../../device/chartView';

const MIN_BOUNDS_SPAN_DEG = 0.004;
const POINT_ZOOM = 14;

/** Bounds around a single point would fit at the maximum zoom, which shows no surroundings. */
export function createBoundsTarget(bounds: Bounds): CameraTarget {
  const [west, south, east, north] = bounds;
  const isPointLike = Math.max(east - west, north - south) < MIN_BOUNDS_SPAN_DEG;
  return isPointLike ? { center: getBoundsCenter(bounds), zoom: POINT_ZOOM } : { bounds };
}
