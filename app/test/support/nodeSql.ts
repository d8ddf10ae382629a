import { rmSync } from 'node:fs';
import { join } from 'node:path';
import sqlite from 'node-sqlite3-wasm';
import { Database } from '../../src/data/Database';
import type { Sql, SqlRow } from '../../src/device/sql';

/** Real SQLite files in `directory`. */
export function createFileSql(directory: string): Sql {
  return {
    async openDatabase(fileName) {
      const connection = new sqlite.Database(join(directory, fileName));
      // This build has no shared memory, so WAL needs the exclusive locking mode.
      connection.exec('PRAGMA locking_mode = EXCLUSIVE');
      return {
        execute: async (sql, params) => connection.all(sql, params) as SqlRow[],
        close: async () => connection.close(),
      };
    },
    async deleteDatabase(fileName) {
      rmSync(join(directory, fileName), { force: true });
    },
  };
}

/** Real SQLite in memory. Committed data survives closing and reopening, as after a restart. */
export function createMemorySql(): Sql {
  const connections = new Map<string, InstanceType<typeof sqlite.Database>>();
  return {
    async openDatabase(fileName) {
      const connection = connections.get(fileName) ?? new sqlite.Database();
      connections.set(fileName, connection);
      if (connection.inTransaction) connection.exec('ROLLBACK');
      let isClosed = false;
      return {
        async execute(sql, params) {
          if (isClosed) throw new Error(`Database ${fileName} is closed.`);
          return connection.all(sql, params) as SqlRow[];
        },
        async close() {
          isClosed = true;
        },
      };
    },
    async deleteDatabase(fileName) {
      connections.get(fileName)?.close();
      connections.delete(fileName);
    },
  };
}

export function openMemoryDatabase(): Promise<Database> {
  return Database.open(createMemorySql(), 'test.db');
}
