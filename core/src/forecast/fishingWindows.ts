import type { Weather } from '../api/forecast';
import type { Preferences } from '../api/preferences';
import type { BitePeriod } from '../bite/bitePeriods';
import { HOUR_MS } from '../time/durations';
import { containsTime, intersectTimeRanges, padTimeRange, type TimeRange } from '../time/timeRange';

export type WeatherLimits = Pick<Preferences, 'maxWindKn' | 'maxSwellM'>;

export interface WeatherHour extends Weather {
  timeMs: number;
}

export interface FishingWindow extends TimeRange {
  /** The highest-rated period that overlaps the window. */
  bestBite: BitePeriod | null;
  /** The highest value of each field in the window. */
  peaks: Record<'windKn' | 'gustKn' | 'swellM' | 'rainMm', number>;
}

const MIN_WINDOW_DURATION_MS = 2 * HOUR_MS;

/** A missing value is never within a limit. */
function isWithinLimits({ windKn, swellM }: Weather, limits: WeatherLimits): boolean {
  return (windKn ?? Infinity) <= limits.maxWindKn && (swellM ?? Infinity) <= limits.maxSwellM;
}

/** Each range runs from its first hour within the limits to its last, and no further. */
function listRangesWithinLimits(hours: readonly WeatherHour[], limits: WeatherLimits): TimeRange[] {
  const ranges: TimeRange[] = [];
  for (const hour of hours) {
    if (!isWithinLimits(hour, limits)) continue;
    const lastRange = ranges[ranges.length - 1];
    if (lastRange?.endMs === hour.timeMs - HOUR_MS) lastRange.endMs = hour.timeMs;
    else ranges.push({ startMs: hour.timeMs, endMs: hour.timeMs });
  }
  return ranges;
}

function getPeak(hours: readonly WeatherHour[], field: keyof Weather): number {
  return Math.max(...hours.map((hour) => hour[field] ?? 0));
}

function createWindow(
  range: TimeRange,
  hours: readonly WeatherHour[],
  bitePeriods: readonly BitePeriod[],
): FishingWindow {
  const [bestBite = null] = bitePeriods
    .filter((period) => intersectTimeRanges(period, range))
    .sort((first, second) => second.rating - first.rating);
  const nearestHoursRange = padTimeRange(range, HOUR_MS / 2);
  const windowHours = hours.filter((hour) => containsTime(nearestHoursRange, hour.timeMs));
  // `rainMm` is for the hour that ends at `timeMs`.
  const rainHours = hours.filter(({ timeMs }) =>
    intersectTimeRanges({ startMs: timeMs - HOUR_MS, endMs: timeMs }, range),
  );
  const peaks = {
    windKn: getPeak(windowHours, 'windKn'),
    gustKn: getPeak(windowHours, 'gustKn'),
    swellM: getPeak(windowHours, 'swellM'),
    rainMm: getPeak(rainHours, 'rainMm'),
  };
  return { ...range, bestBite, peaks };
}

/** Daylight spans within the limits: the best bite first, and the soonest among equals. */
export function findFishingWindows(
  {
    hours,
    daylight,
    bitePeriods,
  }: {
    hours: readonly WeatherHour[];
    daylight: readonly TimeRange[];
    bitePeriods: readonly BitePeriod[];
  },
  limits: WeatherLimits,
): FishingWindow[] {
  const getRating = (window: FishingWindow) => window.bestBite?.rating ?? 0;
  return listRangesWithinLimits(hours, limits)
    .flatMap((range) => daylight.flatMap((day) => intersectTimeRanges(range, day) ?? []))
    .filter((range) => range.endMs - range.startMs >= MIN_WINDOW_DURATION_MS)
    .map((range) => createWindow(range, hours, bitePeriods))
    .sort(
      (first, second) => getRating(second) - getRating(first) || first.startMs - second.startMs,
    );
}
