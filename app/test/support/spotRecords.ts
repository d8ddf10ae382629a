import { RecordStore } from '../../src/data/records/RecordStore';
import { SPOT_TABLE } from '../../src/features/spots/spotTable';
import { ManualClock } from './ManualClock';
import { openMemoryDatabase } from './nodeSql';

export async function openSpotRecords(table = SPOT_TABLE) {
  const clock = new ManualClock();
  const records = await RecordStore.open(await openMemoryDatabase(), clock);
  return { clock, records, spots: await records.openCollection(table) };
}
