import type { Position } from '@fishing-chart/core/geo/position';
import { MAX_TURN_INTERVAL_MS, type TideTurn } from '@fishing-chart/core/tides/TideTable';
import { HOUR_MS } from '@fishing-chart/core/time/durations';
import {
  fromWallClock,
  getTimeZone,
  toWallClock,
  type TimeZone,
} from '@fishing-chart/core/time/zones';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import Papa from 'papaparse';

export interface DailyTable extends Position {
  name: string;
  turns: TideTurn[];
}

interface PrintedTurn {
  wallClockMs: number;
  heightM: number;
}

interface PrintedTable {
  position: Position;
  turns: PrintedTurn[];
}

type UntypedTurn = Omit<TideTurn, 'type'>;

const FILE_NAME_PATTERN = /^(.+)[_ ]\d{4}\.csv$/;
const HEADER_ROW_COUNT = 3;
const TURNS_PER_LUNAR_DAY = 4;

/** Reads `36°51'S` or `172°44.1E`. In a Latin-1 file the degree sign arrives as U+FFFD. */
function parseAngleDeg(text = ''): number {
  const [, degrees, minutes, hemisphere] = /^(\d+)\D+([\d.]+)\W*([NSEW])$/.exec(text) ?? [];
  const angleDeg = Number(degrees) + Number(minutes) / 60;
  return hemisphere === 'S' || hemisphere === 'W' ? -angleDeg : angleDeg;
}

/** A field that cannot be read becomes NaN. */
function parseDayRow([day, , month, year, ...fields]: string[]): PrintedTurn[] {
  const turns: PrintedTurn[] = [];
  for (let index = 0; fields[index]; index += 2) {
    const [hours = NaN, minutes = NaN] = fields[index]!.split(':').map(Number);
    turns.push({
      wallClockMs: Date.UTC(Number(year), Number(month) - 1, Number(day), hours, minutes),
      heightM: parseFloat(fields[index + 1] ?? ''),
    });
  }
  return turns;
}

function parseYearFile(text: string, fileName: string): PrintedTable {
  const { data: rows } = Papa.parse<string[]>(text, {
    delimiter: ',',
    skipEmptyLines: 'greedy',
    transform: (field) => field.trim(),
  });
  const position = { lat: parseAngleDeg(rows[0]?.[2]), lon: parseAngleDeg(rows[0]?.[3]) };
  if (Number.isNaN(position.lat + position.lon)) {
    throw new Error(`${fileName}: expected a first row like 070,Auckland,36°51'S,174°46'E.`);
  }
  const turns = rows.slice(HEADER_ROW_COUNT).flatMap((row) => {
    const dayTurns = parseDayRow(row);
    const hasBadField = dayTurns.some((turn) => Number.isNaN(turn.wallClockMs + turn.heightM));
    if (dayTurns.length === 0 || hasBadField) {
      throw new Error(
        `${fileName}: expected day,weekday,month,year and HH:MM,height pairs, found ${row.join()}.`,
      );
    }
    return dayTurns;
  });
  return { position, turns };
}

/** A time in April's repeated hour takes the instant that best fits the adjacent days' turns. */
function resolveInstants(printedTurns: PrintedTurn[], zone: TimeZone): UntypedTurn[] {
  const earlierTimesMs = printedTurns.map((turn) => fromWallClock(turn.wallClockMs, zone));
  return printedTurns.map(({ wallClockMs, heightM }, index) => {
    const earlierMs = earlierTimesMs[index]!;
    const laterMs = earlierMs + HOUR_MS;
    const previousDayMs = earlierTimesMs[index - TURNS_PER_LUNAR_DAY] ?? NaN;
    const nextDayMs = earlierTimesMs[index + TURNS_PER_LUNAR_DAY] ?? NaN;
    const isLater =
      previousDayMs + nextDayMs > earlierMs + laterMs &&
      toWallClock(laterMs, zone).getTime() === wallClockMs;
    return { timeMs: isLater ? laterMs : earlierMs, heightM };
  });
}

/** The tables do not flag highs and lows, and at neaps in Cook Strait both can have one height. */
function classifyTurns(turns: UntypedTurn[]): TideTurn[] {
  let isHigh = false;
  return turns.map((turn, index) => {
    let excessM = 0;
    for (const neighbor of [turns[index - 1], turns[index + 1]]) {
      if (neighbor && Math.abs(turn.timeMs - neighbor.timeMs) <= MAX_TURN_INTERVAL_MS) {
        excessM += turn.heightM - neighbor.heightM;
      }
    }
    isHigh = excessM === 0 ? !isHigh : excessM > 0;
    return { timeMs: turn.timeMs, heightM: turn.heightM, type: isHigh ? 'high' : 'low' };
  });
}

/** Reads every `<Name>_<year>.csv` in `directory` and joins each station's years. */
export async function readDailyTables(directory: string): Promise<DailyTable[]> {
  const tablesByName = new Map<string, PrintedTable>();
  for (const fileName of (await readdir(directory)).sort()) {
    // macOS can store the macrons in a file name decomposed.
    const name = FILE_NAME_PATTERN.exec(fileName)?.[1]?.normalize('NFC');
    if (!name) continue;
    const text = await readFile(join(directory, fileName), 'utf8');
    const { position, turns } = parseYearFile(text, fileName);
    tablesByName.set(name, { position, turns: turns.concat(tablesByName.get(name)?.turns ?? []) });
  }

  return [...tablesByName].map(([name, { position, turns }]) => {
    // A turn at midnight on 1 January can be printed in both years' files.
    const uniqueTurns = turns
      .sort((first, second) => first.wallClockMs - second.wallClockMs)
      .filter((turn, index) => turn.wallClockMs !== turns[index - 1]?.wallClockMs);
    const instants = resolveInstants(uniqueTurns, getTimeZone(position));
    return { name, ...position, turns: classifyTurns(instants) };
  });
}
