import { createSpotFields } from '@fishing-chart/core/test-support/spotFields';
import { beforeEach, expect, test } from 'vitest';
import { SPOT_TABLE } from '../../../src/features/spots/spotTable';
import { HistoryStore } from '../../../src/features/sync/HistoryStore';
import { openSpotRecords } from '../../support/spotRecords';

let clock;
let spots;
let history: HistoryStore;

beforeEach(async () => {
  const opened = await openSpotRecords();
  ({ clock, spots } = opened);
  history = new HistoryStore(opened.records);
});

test('spots deleted together are listed and restored as one batch', async () => {
  let nowMs = clock.now();
  clock.now = () => nowMs++;
  await spots.deleteMany(await spots.createMany(Array(2100).fill(createSpotFields())));
  const [batch] = await history.listBatches('deleted', 10);

  await history.restoreBatch(batch.firstVersion);

  expect(batch.versionCount).toBe(2100);
  expect(await spots.select()).toHaveLength(2100);
  expect(await history.listBatches('deleted', 10)).toEqual([]);
});

test('restoring an earlier value keeps later edits to other fields', async () => {
  const { id } = await spots.create(createSpotFields({ name: 'First' }));
  await spots.update(id, { name: 'Second' });
  const [{ firstVersion }] = await history.listBatches('changed', 10);
  await spots.update(id, { depthM: 18 });

  await history.restoreVersion(firstVersion);

  expect(await spots.get(id)).toMatchObject({ name: 'First', depthM: 18 });
});

test('the value that a restore overwrites can itself be restored', async () => {
  const { id } = await spots.create(createSpotFields({ name: 'First' }));
  await spots.update(id, { name: 'Second' });
  await clock.advance(1000);

  await history.restoreVersion((await history.listBatches('changed', 10))[0].firstVersion);

  expect(await history.listBatches('changed', 10)).toMatchObject([
    { firstVersion: { fields: { name: 'Second' }, replacedNames: ['name'] } },
  ]);
});

test('restoring a record restores its deleted children', async () => {
  const { spots } = await openSpotRecords({ ...SPOT_TABLE, getParentId: ({ note }) => note });
  const parent = await spots.create(createSpotFields());
  const child = await spots.create(createSpotFields({ note: parent.id }));
  const unrelated = await spots.create(createSpotFields());
  await spots.deleteMany([parent.id, child.id, unrelated.id]);

  await spots.restoreMany([parent.id]);

  expect(await spots.select('ORDER BY rowid')).toEqual([parent, child]);
});
