import { formatLatitude, formatLongitude } from '@fishing-chart/core/format/position';
import { formatTime, formatWeekday } from '@fishing-chart/core/format/time';
import type { Position } from '@fishing-chart/core/geo/position';
import { HOUR_MS } from '@fishing-chart/core/time/durations';
import { fromWallClock, getDayStartMs, getTimeZone } from '@fishing-chart/core/time/zones';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

/** The app shows `name` beside every tide, so it must say that the station is for practice. */
type PracticeStation = Position & { name: `Practice ${string}` };

const TURN_INTERVAL_MS = 6.2103 * HOUR_MS;
const SPRING_NEAP_PERIOD_MS = 354.367 * HOUR_MS;
const DIURNAL_PERIOD_MS = 23.934 * HOUR_MS;
const DELAY_MS_PER_DEGREE = HOUR_MS;
const MEAN_LEVEL_M = 1.7;

function getTurnHeightM(turnIndex: number, timeMs: number): number {
  const getCycle = (periodMs: number) => Math.cos((2 * Math.PI * timeMs) / periodMs);
  const amplitudeM = 1.1 + 0.3 * getCycle(SPRING_NEAP_PERIOD_MS);
  const sign = turnIndex % 2 === 0 ? 1 : -1;
  return MEAN_LEVEL_M + sign * amplitudeM + 0.1 * getCycle(DIURNAL_PERIOD_MS);
}

function formatYearTable(station: PracticeStation, year: number): string {
  const zone = getTimeZone(station);
  const delayMs = (station.lat - station.lon) * DELAY_MS_PER_DEGREE;
  const rows = [
    `000,${station.name},${formatLatitude(station.lat)},${formatLongitude(station.lon)}`,
    'Invented for practice',
    'Local Std or Daylight Time,Tidal heights in metres.',
  ];
  const date = new Date(Date.UTC(year, 0, 1));
  for (; date.getUTCFullYear() === year; date.setUTCDate(date.getUTCDate() + 1)) {
    const startMs = fromWallClock(date.getTime(), zone);
    const fields = [date.getUTCDate(), formatWeekday(startMs, zone), date.getUTCMonth() + 1, year];
    const endIndex = (getDayStartMs(startMs, zone, 1) - delayMs) / TURN_INTERVAL_MS;
    for (let index = Math.ceil((startMs - delayMs) / TURN_INTERVAL_MS); index < endIndex; index++) {
      const timeMs = index * TURN_INTERVAL_MS + delayMs;
      fields.push(formatTime(timeMs, zone), getTurnHeightM(index, timeMs).toFixed(1));
    }
    rows.push(fields.join());
  }
  return rows.join('\n');
}

/** Writes invented tables in LINZ's layout, from last year to next year. */
export async function writePracticeTides(
  tidesDirectory: string,
  stations: readonly PracticeStation[],
  nowMs: number,
): Promise<void> {
  await mkdir(tidesDirectory, { recursive: true });
  const currentYear = new Date(nowMs).getUTCFullYear();
  for (const station of stations) {
    for (const year of [currentYear - 1, currentYear, currentYear + 1]) {
      const path = join(tidesDirectory, `${station.name}_${year}.csv`);
      await writeFile(path, formatYearTable(station, year));
    }
  }
}
