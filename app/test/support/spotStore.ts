import type { SpotFields } from '@fishing-chart/core/api/spot';
import { RecordStore } from '../../src/data/records/RecordStore';
import { SpotStore } from '../../src/features/spots/SpotStore';
import { ManualClock } from './ManualClock';
import { openMemoryDatabase } from './nodeSql';

export function createSpotFields(overrides: Partial<SpotFields> = {}): SpotFields {
  const position = { lat: -36.8, lon: 174.8 };
  return {
    type: 'fishing',
    name: 'Reef',
    position,
    depthM: null,
    note: '',
    createdAtMs: 0,
    ...overrides,
  };
}

/** A store on real SQLite that holds one spot for each element of `initialSpots`. */
export async function openSpotStore(initialSpots: Partial<SpotFields>[] = []): Promise<SpotStore> {
  const records = await RecordStore.open(await openMemoryDatabase(), new ManualClock());
  const spots = await SpotStore.open(records);
  await spots.collection.createMany(initialSpots.map((spot) => createSpotFields(spot)));
  return spots;
}
