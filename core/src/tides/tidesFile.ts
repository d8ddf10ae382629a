import { strFromU8, strToU8, zipSync } from 'fflate';
import type { ForecastCell } from '../forecast/cells';
import { MINUTE_MS } from '../time/durations';
import { readZipEntry } from '../zipEntry';
import type { QuadtreeMap } from './quadtreeMap';
import type { TideStation } from './tideStation';
import type { TideTurn } from './TideTable';

// The tides file is a zip of JSON entries, so a reader inflates only the stations that it needs.

export interface TidesIndex {
  stations: TideStation[];
  /** Values are indexes into `stations`. */
  stationMap: QuadtreeMap;
  /** Offsets from a position's own forecast cell. */
  openWaterOffsets: ForecastCell[];
  /** Values are indexes into `openWaterOffsets`. */
  openWaterMap: QuadtreeMap;
}

interface StoredTable {
  /** From the previous turn; the first is from the epoch. */
  intervalsMinutes: number[];
  heightsDm: number[];
  /** One character for each turn: `h` or `l`. */
  types: string;
}

const INDEX_ENTRY_NAME = 'index.json';
/** Fixed, so that the same tables always give the same content hash. */
const ENTRY_MODIFIED_TIME = '2000-01-01T00:00:00';

function getTableEntryName(stationName: string): string {
  return `tables/${stationName}.json`;
}

function toStoredTable(turns: readonly TideTurn[]): StoredTable {
  return {
    intervalsMinutes: turns.map(
      (turn, index) => (turn.timeMs - (turns[index - 1]?.timeMs ?? 0)) / MINUTE_MS,
    ),
    heightsDm: turns.map((turn) => Math.round(turn.heightM * 10)),
    types: turns.map((turn) => turn.type[0]).join(''),
  };
}

export function encodeTidesFile(
  index: TidesIndex,
  tables: readonly { name: string; turns: readonly TideTurn[] }[],
): Uint8Array {
  const entries: Record<string, Uint8Array> = {
    [INDEX_ENTRY_NAME]: strToU8(JSON.stringify(index)),
  };
  for (const { name, turns } of tables) {
    entries[getTableEntryName(name)] = strToU8(JSON.stringify(toStoredTable(turns)));
  }
  return zipSync(entries, { mtime: ENTRY_MODIFIED_TIME });
}

function readJsonEntry(file: Uint8Array, entryName: string): unknown {
  return JSON.parse(strFromU8(readZipEntry(file, entryName)));
}

export function readTidesIndex(file: Uint8Array): TidesIndex {
  return readJsonEntry(file, INDEX_ENTRY_NAME) as TidesIndex;
}

export function readTideTurns(file: Uint8Array, stationName: string): TideTurn[] {
  const table = readJsonEntry(file, getTableEntryName(stationName)) as StoredTable;
  let timeMs = 0;
  return table.intervalsMinutes.map((intervalMinutes, index) => {
    timeMs += intervalMinutes * MINUTE_MS;
    const type = table.types[index] === 'h' ? 'high' : 'low';
    return { timeMs, heightM: table.heightsDm[index]! / 10, type };
  });
}
