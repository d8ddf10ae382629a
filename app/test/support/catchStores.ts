import { TideTable } from '@fishing-chart/core/tides/TideTable';
import { HOUR_MS } from '@fishing-chart/core/time/durations';
import { Database } from '../../src/data/Database';
import { RecordStore } from '../../src/data/records/RecordStore';
import { CatchStore } from '../../src/features/catches/CatchStore';
import { CATCH_TABLE } from '../../src/features/catches/catchTable';
import { SpotStore } from '../../src/features/spots/SpotStore';
import { TripStore } from '../../src/features/trips/TripStore';
import { ManualClock } from './ManualClock';
import { createMemorySql } from './nodeSql';

export const LOW_WATER_MS = Date.UTC(2026, 11, 20, 18);

/** Low water at `LOW_WATER_MS`, and then a turn every 6 h for a week. */
const TIDE_TABLE = new TideTable(
  Array.from({ length: 28 }, (_, index) => ({
    timeMs: LOW_WATER_MS + index * 6 * HOUR_MS,
    heightM: index % 2,
    type: index % 2 ? 'high' : 'low',
  })),
);

export async function openCatchStores() {
  const clock = new ManualClock();
  const records = await RecordStore.open(
    await Database.open(createMemorySql(), 'account.db'),
    clock,
  );
  const tides = {
    /** Set it to null for a phone with no tide tables. */
    atlas: {},
    loadAtlas: async () => {},
    findTides: () => tides.atlas && { table: TIDE_TABLE },
    findPhase: async (_position, timeMs) =>
      tides.findTides()?.table.getState(timeMs)?.phase ?? null,
  };
  const crashReporter = {
    reportError(error) {
      throw error;
    },
  };
  const catches = new CatchStore(
    records,
    await records.openCollection(CATCH_TABLE),
    { enqueueUpload: async () => {} },
    tides,
    crashReporter,
  );
  return {
    catches,
    clock,
    crashReporter,
    records,
    tides,
    spots: await SpotStore.open(records),
    trips: await TripStore.open(records),
  };
}
