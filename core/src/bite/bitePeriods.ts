import type { Position } from '../geo/position';
import { HOUR_MS, MINUTE_MS } from '../time/durations';
import { intersectTimeRanges, padTimeRange, type TimeRange } from '../time/timeRange';
import { getMoonPhase, listMoonEvents, listSunEvents, type MoonEventType } from './sky';

type BiteKind = 'major' | 'minor';

export interface BitePeriod extends TimeRange {
  kind: BiteKind;
  moonEvent: MoonEventType;
  /** From 1 to `MAX_BITE_RATING`. */
  rating: number;
}

export const MAX_BITE_RATING = 4;

const KIND_BY_MOON_EVENT: Record<MoonEventType, BiteKind> = {
  overhead: 'major',
  underfoot: 'major',
  moonrise: 'minor',
  moonset: 'minor',
};
const HALF_DURATION_MS: Record<BiteKind, number> = { major: HOUR_MS, minor: 30 * MINUTE_MS };
const BASE_RATING: Record<BiteKind, number> = { major: 2, minor: 1 };
const SUN_EVENT_MARGIN_MS = 30 * MINUTE_MS;
const LUNAR_MONTH_DAYS = 29.53;
/** One point for each of these that the time to the nearest new or full moon is within. */
const MOON_BONUS_LIMITS_DAYS = [3, 1];

function getMoonBonus(timeMs: number): number {
  const phaseSince = getMoonPhase(timeMs) % 0.5;
  const daysFromNewOrFull = Math.min(phaseSince, 0.5 - phaseSince) * LUNAR_MONTH_DAYS;
  return MOON_BONUS_LIMITS_DAYS.filter((limitDays) => daysFromNewOrFull <= limitDays).length;
}

/** Each whole period that overlaps `range`, in time order. */
export function listBitePeriods(position: Position, range: TimeRange): BitePeriod[] {
  const moonEvents = listMoonEvents(position, padTimeRange(range, HALF_DURATION_MS.major));
  return moonEvents.flatMap(({ type, timeMs }) => {
    const kind = KIND_BY_MOON_EVENT[type];
    const period = padTimeRange({ startMs: timeMs, endMs: timeMs }, HALF_DURATION_MS[kind]);
    if (!intersectTimeRanges(period, range)) return [];

    const sunEvents = listSunEvents(position, padTimeRange(period, SUN_EVENT_MARGIN_MS));
    const sunBonus = sunEvents.length > 0 ? 1 : 0;
    const points = BASE_RATING[kind] + getMoonBonus(timeMs) + sunBonus;
    return { ...period, kind, moonEvent: type, rating: Math.min(points, MAX_BITE_RATING) };
  });
}

/** The rating of the period that contains `timeMs`, or 0 between periods. */
export function getBiteRating(position: Position, timeMs: number): number {
  const [period] = listBitePeriods(position, { startMs: timeMs, endMs: timeMs + 1 });
  return period?.rating ?? 0;
}
