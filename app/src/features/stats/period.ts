import { formatDate } from '@fishing-chart/core/format/time';
import type { TimeRange } from '@fishing-chart/core/time/timeRange';
import { getDayStartMs, type TimeZone } from '@fishing-chart/core/time/zones';

/** The date filter's value. */
export interface Period extends TimeRange {
  label: string;
}

export const PERIOD_ZONE: TimeZone = 'Pacific/Auckland';
export const ALL_TIME: Period = { label: 'All time', startMs: 0, endMs: Number.MAX_SAFE_INTEGER };

/** Each includes today, and stays open so that a catch logged later falls within it. */
export function listPresetPeriods(nowMs: number): Period[] {
  const createPeriod = (label: string, dayCount: number) => ({
    label,
    startMs: getDayStartMs(nowMs, PERIOD_ZONE, 1 - dayCount),
    endMs: ALL_TIME.endMs,
  });
  return [
    ALL_TIME,
    createPeriod('Last 7 days', 7),
    createPeriod('Last 30 days', 30),
    createPeriod('Last 12 months', 365),
  ];
}

/** Whole local days, including both of those given, in either order. */
export function createCustomPeriod(oneDayMs: number, otherDayMs: number): Period {
  const firstMs = Math.min(oneDayMs, otherDayMs);
  const lastMs = Math.max(oneDayMs, otherDayMs);
  return {
    label: `${formatDate(firstMs)} to ${formatDate(lastMs)}`,
    startMs: getDayStartMs(firstMs, PERIOD_ZONE),
    endMs: getDayStartMs(lastMs, PERIOD_ZONE, 1),
  };
}
