import { getMoonIllumination, getMoonTimes, getTimes } from 'suncalc';
import type { Position } from '../geo/position';
import { DAY_MS, MINUTE_MS } from '../time/durations';
import { containsTime, intersectTimeRanges, padTimeRange, type TimeRange } from '../time/timeRange';

export type MoonEventType = 'overhead' | 'underfoot' | 'moonrise' | 'moonset';

interface SkyEvent<Type> {
  type: Type;
  timeMs: number;
}

const MINUTES_PER_DEGREE_LON = 4;
const OBSERVER_HEIGHT_M = 0;

/** Works in mean solar days, so that a clock change can neither drop nor repeat an event. */
function collectEvents<Type>(
  lon: number,
  range: TimeRange,
  listDayEvents: (date: Date, utcOffsetMinutes: number) => [Type, Date | null | undefined][],
): SkyEvent<Type>[] {
  const events: SkyEvent<Type>[] = [];
  const utcOffsetMinutes = Math.round(lon * MINUTES_PER_DEGREE_LON);
  const utcOffsetMs = utcOffsetMinutes * MINUTE_MS;
  const firstDayMs = Math.floor((range.startMs + utcOffsetMs) / DAY_MS) * DAY_MS - utcOffsetMs;
  for (let dayMs = firstDayMs; dayMs < range.endMs; dayMs += DAY_MS) {
    for (const [type, date] of listDayEvents(new Date(dayMs), utcOffsetMinutes)) {
      if (date && containsTime(range, date.getTime()))
        events.push({ type, timeMs: date.getTime() });
    }
  }
  return events.sort((first, second) => first.timeMs - second.timeMs);
}

export function listMoonEvents({ lat, lon }: Position, range: TimeRange) {
  return collectEvents<MoonEventType>(lon, range, (date, utcOffsetMinutes) => {
    const times = getMoonTimes(date, lat, lon, utcOffsetMinutes);
    return [
      ['overhead', times.transit],
      ['underfoot', times.lowerTransit],
      ['moonrise', times.rise],
      ['moonset', times.set],
    ];
  });
}

export function listSunEvents({ lat, lon }: Position, range: TimeRange) {
  return collectEvents<'sunrise' | 'sunset'>(lon, range, (date, utcOffsetMinutes) => {
    const times = getTimes(date, lat, lon, OBSERVER_HEIGHT_M, utcOffsetMinutes);
    return [
      ['sunrise', times.sunrise],
      ['sunset', times.sunset],
    ];
  });
}

/** Each whole span from sunrise to sunset that overlaps `range`. */
export function listDaylight(position: Position, range: TimeRange): TimeRange[] {
  const events = listSunEvents(position, padTimeRange(range, DAY_MS));
  return events
    .flatMap((event, index) => {
      const nextEvent = events[index + 1];
      if (event.type !== 'sunrise' || !nextEvent) return [];
      return { startMs: event.timeMs, endMs: nextEvent.timeMs };
    })
    .filter((daylight) => intersectTimeRanges(daylight, range));
}

/** The fraction of the lunar month: 0 is new, 0.25 first quarter, 0.5 full, 0.75 last quarter. */
export function getMoonPhase(timeMs: number): number {
  return getMoonIllumination(new Date(timeMs)).phase;
}
