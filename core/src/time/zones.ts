import { containsPosition, type Bounds } from '../geo/bounds';
import type { Position } from '../geo/position';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './durations';

// Hermes takes zone data from the OS, with known faults on iOS, so the two zones are computed here.
export const TIME_ZONES = ['Pacific/Auckland', 'Pacific/Chatham'] as const;
export type TimeZone = (typeof TIME_ZONES)[number];

const STANDARD_OFFSET_MS: Record<TimeZone, number> = {
  'Pacific/Auckland': 12 * HOUR_MS,
  'Pacific/Chatham': 12 * HOUR_MS + 45 * MINUTE_MS,
};
const CHATHAM_BOUNDS: Bounds = [-178, -45.5, -175, -42.5];
const APRIL = 3;
const SEPTEMBER = 8;

export function getTimeZone(position: Position): TimeZone {
  return containsPosition(CHATHAM_BOUNDS, position) ? 'Pacific/Chatham' : 'Pacific/Auckland';
}

/** 02:00 NZST on the first Sunday on or after the date. Both zones change at that instant. */
function getTransitionMs(year: number, monthIndex: number, earliestDay: number): number {
  const earliestMs = Date.UTC(year, monthIndex, earliestDay);
  const daysToSunday = (7 - new Date(earliestMs).getUTCDay()) % 7;
  return earliestMs + daysToSunday * DAY_MS + 2 * HOUR_MS - STANDARD_OFFSET_MS['Pacific/Auckland'];
}

/** Since 2007, daylight time runs from September's last Sunday to April's first. */
export function getUtcOffsetMs(timeMs: number, zone: TimeZone): number {
  const year = new Date(timeMs).getUTCFullYear();
  const isDaylightTime =
    timeMs < getTransitionMs(year, APRIL, 1) || timeMs >= getTransitionMs(year, SEPTEMBER, 24);
  return STANDARD_OFFSET_MS[zone] + (isDaylightTime ? HOUR_MS : 0);
}

/** Returns a Date whose `getUTC*` fields hold the zone's wall-clock time. */
export function toWallClock(timeMs: number, zone: TimeZone): Date {
  return new Date(timeMs + getUtcOffsetMs(timeMs, zone));
}

/**
 * Converts a wall-clock time, given as `Date.UTC(...)` of its fields, to an instant.
 * April's repeated hour resolves to its first occurrence; September's skipped hour moves forward.
 */
export function fromWallClock(wallClockMs: number, zone: TimeZone): number {
  const asDaylightTimeMs = wallClockMs - STANDARD_OFFSET_MS[zone] - HOUR_MS;
  return wallClockMs - getUtcOffsetMs(asDaylightTimeMs, zone);
}

/** Local midnight of the day that holds `timeMs`, or of the day `dayOffset` days after it. */
export function getDayStartMs(timeMs: number, zone: TimeZone, dayOffset = 0): number {
  const dayIndex = Math.floor(toWallClock(timeMs, zone).getTime() / DAY_MS);
  return fromWallClock((dayIndex + dayOffset) * DAY_MS, zone);
}
