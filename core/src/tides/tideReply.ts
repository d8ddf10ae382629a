import type { CellForecast } from '../api/forecast';
import { getUtcOffsetMs, toWallClock, type TimeZone } from '../time/zones';
import type { TideTurn } from './TideTable';

/** `t` is the place's own time with its offset, such as `2027-01-08T08:44:00+13:00`. */
export function toTideReply(turn: TideTurn, zone: TimeZone): CellForecast['tides'][number] {
  const wallClock = toWallClock(turn.timeMs, zone).toISOString().slice(0, 19);
  const offset = new Date(getUtcOffsetMs(turn.timeMs, zone)).toISOString().slice(11, 16);
  return { t: `${wallClock}+${offset}`, heightM: turn.heightM, type: turn.type };
}
