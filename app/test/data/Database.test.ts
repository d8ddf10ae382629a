import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { Database } from '../../src/data/Database';
import { createFileSql, openMemoryDatabase } from '../support/nodeSql';

test('a statement issued during a failing transaction is not rolled back with it', async () => {
  const database = await openMemoryDatabase();
  await database.execute('CREATE TABLE items (name TEXT)');

  const transactionResult = database.runTransaction(async (transaction) => {
    await transaction.execute("INSERT INTO items VALUES ('inside')");
    throw new Error('aborted');
  });
  const statementResult = database.execute("INSERT INTO items VALUES ('outside')");

  await expect(transactionResult).rejects.toThrow('aborted');
  await statementResult;
  expect(await database.execute('SELECT name FROM items')).toEqual([{ name: 'outside' }]);
});

test('a full disk rejects a transaction with the original error', async () => {
  const database = await openMemoryDatabase();
  await database.execute('CREATE TABLE items (content BLOB)');
  await database.execute('PRAGMA max_page_count = 4');

  const result = database.runTransaction((transaction) =>
    transaction.execute('INSERT INTO items VALUES (?)', [new Uint8Array(1_000_000)]),
  );

  await expect(result).rejects.toThrow('disk is full');
});

test('committed rows survive reopening the file', async () => {
  const directory = mkdtempSync(join(tmpdir(), 'database-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const database = await Database.open(createFileSql(directory), 'test.db');
  await database.execute("CREATE TABLE items AS SELECT 'Mākara' AS name");
  await database.close();

  const reopened = await Database.open(createFileSql(directory), 'test.db');

  expect(await reopened.execute('SELECT name FROM items')).toEqual([{ name: 'Mākara' }]);
});
