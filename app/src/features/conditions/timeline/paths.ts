import { RADIANS_PER_DEGREE } from '@fishing-chart/core/geo/units';
import type { TimeRange } from '@fishing-chart/core/time/timeRange';
import type { TimeScale } from '../TimeScrubber';
import type { Lane } from './lanes';

/** Points up. */
const ARROW_OUTLINE = [
  [0, -6.5],
  [4.5, 5.5],
  [0, 2.8],
  [-4.5, 5.5],
] as const;

/** An SVG path of an arrow that points the way the wind or swell travels. */
export function createArrowPath(centerX: number, centerY: number, fromDeg: number): string {
  const angleRad = (fromDeg + 180) * RADIANS_PER_DEGREE;
  const sin = Math.sin(angleRad);
  const cos = Math.cos(angleRad);
  const points = ARROW_OUTLINE.map(([x, y]) => [
    centerX + x * cos - y * sin,
    centerY + x * sin + y * cos,
  ]);
  return `M${points.join('L')}Z`;
}

/** An SVG path of one rectangle for each range. */
export function createBandsPath(
  timeScale: TimeScale,
  ranges: readonly TimeRange[],
  { top, bottom }: Lane,
): string {
  return ranges
    .map(
      ({ startMs, endMs }) => `M${timeScale(startMs)},${top}V${bottom}H${timeScale(endMs)}V${top}Z`,
    )
    .join('');
}
