import { expect, test } from 'vitest';
import { applyMigrations } from '../../src/data/migrations';
import { openMemoryDatabase } from '../support/nodeSql';

const CREATE_ITEMS = ['CREATE TABLE items (name TEXT)', "INSERT INTO items VALUES ('first')"];
const ADD_DEPTH = ['ALTER TABLE items ADD COLUMN depth_m REAL'];

test('only migrations after the stored version run', async () => {
  const database = await openMemoryDatabase();
  await applyMigrations(database, 'items', [CREATE_ITEMS]);
  await applyMigrations(database, 'items', [CREATE_ITEMS, ADD_DEPTH]);
  expect(await database.execute('SELECT * FROM items')).toEqual([{ name: 'first', depth_m: null }]);
});

test('a failed migration rejects and leaves the data unchanged', async () => {
  const database = await openMemoryDatabase();
  await applyMigrations(database, 'items', [CREATE_ITEMS]);
  const result = applyMigrations(database, 'items', [
    CREATE_ITEMS,
    ['DELETE FROM items', 'INVALID'],
  ]);
  await expect(result).rejects.toThrow('syntax error');
  expect(await database.execute('SELECT * FROM items')).toEqual([{ name: 'first' }]);
});

test('a schema written by a newer build is refused', async () => {
  const database = await openMemoryDatabase();
  await applyMigrations(database, 'items', [CREATE_ITEMS, ADD_DEPTH]);
  await expect(applyMigrations(database, 'items', [CREATE_ITEMS])).rejects.toThrow('is version 2');
});
