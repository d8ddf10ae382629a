import { createSpotSnapshot } from '@fishing-chart/core/api/snapshots';
import { createSpotFields } from '@fishing-chart/core/test-support/spotFields';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { RecordStore } from '../../../src/data/records/RecordStore';
import { saveSpotCopies } from '../../../src/features/messages/spotCopies';
import { SpotStore } from '../../../src/features/spots/SpotStore';
import { ManualClock } from '../../support/ManualClock';
import { openMemoryDatabase } from '../../support/nodeSql';

const snapshot = createSpotSnapshot(
  { ...createSpotFields(), id: randomUUID() },
  { includeNote: false },
);

async function openStores() {
  const records = await RecordStore.open(await openMemoryDatabase(), new ManualClock());
  return { records, spots: await SpotStore.open(records) };
}

test("saving again keeps the one copy and the recipient's edits", async () => {
  const stores = await openStores();
  const [copyId] = await saveSpotCopies(stores, [snapshot], 1);
  await stores.spots.collection.update(copyId, { name: 'Renamed' });
  await saveSpotCopies(stores, [snapshot], 2);
  expect(await stores.spots.getAllSpots()).toMatchObject([{ id: copyId, name: 'Renamed' }]);
});

test('two devices give the copy the same new id', async () => {
  const ids = await saveSpotCopies(await openStores(), [snapshot], 1);
  expect(ids).not.toEqual([snapshot.id]);
  expect(await saveSpotCopies(await openStores(), [snapshot], 2)).toEqual(ids);
});

test('a deleted copy can be saved again', async () => {
  const stores = await openStores();
  await stores.spots.collection.deleteMany(await saveSpotCopies(stores, [snapshot], 1));
  await saveSpotCopies(stores, [snapshot], 2);
  expect(await stores.spots.getAllSpots()).toHaveLength(1);
});

test('a source that has moved is saved as another spot', async () => {
  const stores = await openStores();
  await saveSpotCopies(stores, [snapshot, { ...snapshot, position: { lat: -41, lon: 174 } }], 1);
  expect(await stores.spots.getAllSpots()).toHaveLength(2);
});

test('the owner of the source gets no copy', async () => {
  const stores = await openStores();
  await stores.spots.collection.createIfAbsent(snapshot.id, createSpotFields());
  expect(await saveSpotCopies(stores, [snapshot], 1)).toEqual([snapshot.id]);
  expect(await stores.spots.getAllSpots()).toHaveLength(1);
});
