import type * as Sqlite from '@op-engineering/op-sqlite';
import type { Sql, SqlRow } from '../device/sql';

/** op-sqlite returns blobs as ArrayBuffers. Rows are converted in place to avoid a copy. */
function convertBlobs(rows: Sqlite.QueryResult['rows']): SqlRow[] {
  for (const row of rows) {
    for (const column in row) {
      const value = row[column];
      if (value instanceof ArrayBuffer) row[column] = new Uint8Array(value);
    }
  }
  return rows as SqlRow[];
}

export function createSql(sqlite: Pick<typeof Sqlite, 'openAsync'>): Sql {
  return {
    async openDatabase(name) {
      const database = await sqlite.openAsync({ name });
      return {
        execute: async (sql, params) => convertBlobs((await database.execute(sql, params)).rows),
        close: () => database.closeAsync(),
      };
    },
    async deleteDatabase(name) {
      (await sqlite.openAsync({ name })).delete();
    },
  };
}
