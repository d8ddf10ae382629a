import type { SpotFields } from '@fishing-chart/core/api/spot';
import { createSpotFields } from '@fishing-chart/core/test-support/spotFields';
import { RecordStore } from '../../src/data/records/RecordStore';
import { SpotStore } from '../../src/features/spots/SpotStore';
import { ManualClock } from './ManualClock';
import { openMemoryDatabase } from './nodeSql';

/** A store on real SQLite that holds one spot for each element of `initialSpots`. */
export async function openSpotStore(initialSpots: Partial<SpotFields>[] = []): Promise<SpotStore> {
  const records = await RecordStore.open(await openMemoryDatabase(), new ManualClock());
  const spots = await SpotStore.open(records);
  await spots.collection.createMany(initialSpots.map((spot) => createSpotFields(spot)));
  return spots;
}
