import type { Trip } from '@fishing-chart/core/api/trip';
import { formatDistance } from '@fishing-chart/core/format/quantities';
import { formatDuration } from '@fishing-chart/core/format/time';
import { getTimeZone, type TimeZone } from '@fishing-chart/core/time/zones';

/** `12.3 nm · 4 h 05 min` */
export function formatTripTotals(distanceM: number, startMs: number, endMs: number): string {
  return `${formatDistance(distanceM).text} · ${formatDuration(Math.max(0, endMs - startMs))}`;
}

export function getTripZone({ startPosition }: Trip): TimeZone {
  return startPosition ? getTimeZone(startPosition) : 'Pacific/Auckland';
}
