import sqlite from 'node-sqlite3-wasm';
import { expect, it, vi } from 'vitest';
import { createSql } from '../../src/phone/sql';

function createAdapter() {
  const database = new sqlite.Database();
  const openAsync = vi.fn(async () => ({
    execute: async (sql, params) => ({ rows: database.all(sql, params) }),
  }));
  const mkdir = vi.fn();
  const sql = createSql({ openAsync }, { DocumentDirectoryPath: '/documents', mkdir });
  return { sql, openAsync, mkdir };
}

it('opens a database in a directory that is excluded from backups', async () => {
  const { sql, openAsync, mkdir } = createAdapter();
  await sql.openDatabase('device.db');
  const [{ location }] = openAsync.mock.calls[0];
  expect(mkdir).toHaveBeenCalledWith(location, { NSURLIsExcludedFromBackupKey: true });
});

it('keeps temporary data in memory', async () => {
  const connection = await createAdapter().sql.openDatabase('device.db');
  expect(await connection.execute('PRAGMA temp_store', [])).toEqual([{ temp_store: 2 }]);
});
