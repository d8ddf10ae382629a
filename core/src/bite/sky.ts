import { getMoonIllumination, getMoonTimes, getTimes } from 'suncalc';
import type { Position } from '../geo/position';
import { DAY_MS } from '../time/durations';
import { containsTime, intersectTimeRanges, padTimeRange, type TimeRange } from '../time/timeRange';

export type MoonEventType = 'overhead' | 'underfoot' | 'moonrise' | 'moonset';

interface SkyEvent<Type> {
  type: Type;
  timeMs: number;
}

const UTC_OFFSET_MINUTES = 0;
const OBSERVER_HEIGHT_M = 0;

/** Works in UTC days, so that a clock change can neither drop nor repeat an event. */
function collectEvents<Type>(
  range: TimeRange,
  listDayEvents: (date: Date) => [Type, Date | null | undefined][],
): SkyEvent<Type>[] {
  const events: SkyEvent<Type>[] = [];
  const firstDayMs = Math.floor(range.startMs / DAY_MS) * DAY_MS;
  for (let dayMs = firstDayMs; dayMs < range.endMs; dayMs += DAY_MS) {
    for (const [type, date] of listDayEvents(new Date(dayMs))) {
      if (date && containsTime(range, date.getTime()))
        events.push({ type, timeMs: date.getTime() });
    }
  }
  return events.sort((first, second) => first.timeMs - second.timeMs);
}

export function listMoonEvents({ lat, lon }: Position, range: TimeRange) {
  return collectEvents<MoonEventType>(range, (date) => {
    const times = getMoonTimes(date, lat, lon, UTC_OFFSET_MINUTES);
    return [
      ['overhead', times.transit],
      ['underfoot', times.lowerTransit],
      ['moonrise', times.rise],
      ['moonset', times.set],
    ];
  });
}

export function listSunEvents({ lat, lon }: Position, range: TimeRange) {
  return collectEvents<'sunrise' | 'sunset'>(range, (date) => {
    const times = getTimes(date, lat, lon, OBSERVER_HEIGHT_M, UTC_OFFSET_MINUTES);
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
