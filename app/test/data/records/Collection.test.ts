import { createSpotFields } from '@fishing-chart/core/test-support/spotFields';
import { beforeEach, expect, test, vi } from 'vitest';
import { countEntries } from '../../../src/data/records/outbox';
import { openSpotRecords } from '../../support/spotRecords';

let records;
let spots;

beforeEach(async () => {
  ({ records, spots } = await openSpotRecords());
});

test('a record is not stored if its outbox entry cannot be', async () => {
  await records.database.execute(
    "CREATE TRIGGER fail BEFORE INSERT ON outbox BEGIN SELECT raise(ABORT, 'full'); END",
  );

  await expect(spots.create(createSpotFields())).rejects.toThrow('full');

  expect(await spots.select()).toEqual([]);
});

test('an invalid record rolls back every batch of a bulk create', async () => {
  const fields = [...Array(2100).fill(createSpotFields()), createSpotFields({ name: '' })];

  await expect(spots.createMany(fields)).rejects.toThrow('name');

  expect(await spots.select()).toEqual([]);
  expect(await countEntries(records.database)).toBe(0);
});

test('an update recomputes the query columns', async () => {
  const { id } = await spots.create(createSpotFields());

  await spots.update(id, { type: 'ramp' });

  expect(await spots.select('WHERE type = ?', ['ramp'])).toMatchObject([{ id }]);
});

test('an update of a deleted record rejects', async () => {
  const { id } = await spots.create(createSpotFields());
  await spots.delete(id);

  await expect(spots.update(id, { name: 'Renamed' })).rejects.toThrow('was deleted');
});

test('an update keeps a field that only a newer release knows', async () => {
  const { id } = await spots.create(createSpotFields());
  await records.database.execute("UPDATE spots SET fields = json_set(fields, '$.color', 'red')");

  await spots.update(id, { name: 'Renamed' });

  expect(await spots.get(id)).toMatchObject({ name: 'Renamed', color: 'red' });
});

test('a write that changes nothing notifies no one', async () => {
  const { id, name } = await spots.create(createSpotFields());
  const listener = vi.fn();
  spots.watchChanges(listener);

  await spots.update(id, { name, note: undefined });

  expect(listener).not.toHaveBeenCalled();
});

test('a transaction notifies once, with all of its changes', async () => {
  const fields = createSpotFields();
  const listener = vi.fn();
  spots.watchChanges(listener);

  const id = await records.runTransaction(async (transaction) => {
    const { id } = await spots.create(fields, transaction);
    await spots.delete(id, transaction);
    return id;
  });

  expect(listener).toHaveBeenCalledExactlyOnceWith([
    { id, before: null, after: fields },
    { id, before: fields, after: null },
  ]);
});
