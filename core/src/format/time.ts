import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/durations';
import { toWallClock, type TimeZone } from '../time/zones';

export const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const WEEKDAY_NAMES = 'Sun Mon Tue Wed Thu Fri Sat'.split(' ');
const DEFAULT_ZONE: TimeZone = 'Pacific/Auckland';

/** `06:05` */
export function formatTime(timeMs: number, zone = DEFAULT_ZONE): string {
  return toWallClock(timeMs, zone).toISOString().slice(11, 16);
}

/** `8 Jan 2027` */
export function formatDate(timeMs: number, zone = DEFAULT_ZONE): string {
  const date = toWallClock(timeMs, zone);
  return `${date.getUTCDate()} ${MONTH_NAMES[date.getUTCMonth()]} ${date.getUTCFullYear()}`;
}

/** `8 Jan 2027 06:05` */
export function formatDateTime(timeMs: number, zone = DEFAULT_ZONE): string {
  return `${formatDate(timeMs, zone)} ${formatTime(timeMs, zone)}`;
}

/** `Fri` */
export function formatWeekday(timeMs: number, zone = DEFAULT_ZONE): string {
  return WEEKDAY_NAMES[toWallClock(timeMs, zone).getUTCDay()]!;
}

/** `25 min`, `2 h 05 min` */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.round(durationMs / MINUTE_MS);
  if (totalMinutes < 60) return `${totalMinutes} min`;
  return `${Math.floor(totalMinutes / 60)} h ${String(totalMinutes % 60).padStart(2, '0')} min`;
}

/** `12 s ago`, `5 min ago`, `7 h ago`, `3 days ago` */
export function formatAge(ageMs: number): string {
  if (ageMs < MINUTE_MS) return `${Math.max(0, Math.floor(ageMs / SECOND_MS))} s ago`;
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  if (ageMs < 2 * DAY_MS) return `${Math.floor(ageMs / HOUR_MS)} h ago`;
  return `${Math.floor(ageMs / DAY_MS)} days ago`;
}
