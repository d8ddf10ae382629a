import type * as FileSystem from '@dr.pogodin/react-native-fs';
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

export function createSql(
  sqlite: Pick<typeof Sqlite, 'openAsync'>,
  fileSystem: Pick<typeof FileSystem, 'DocumentDirectoryPath' | 'mkdir'>,
): Sql {
  const location = `${fileSystem.DocumentDirectoryPath}/databases`;

  async function openFile(name: string): Promise<Sqlite.DB> {
    // iCloud would back up the default location, and restore it without the files that it lists.
    await fileSystem.mkdir(location, { NSURLIsExcludedFromBackupKey: true });
    return sqlite.openAsync({ name, location });
  }

  return {
    async openDatabase(name) {
      const database = await openFile(name);
      // Android has none of SQLite's temporary directories, so a large sort or statement would fail.
      await database.execute('PRAGMA temp_store = MEMORY');
      return {
        execute: async (sql, params) => convertBlobs((await database.execute(sql, params)).rows),
        close: () => database.closeAsync(),
      };
    },
    async deleteDatabase(name) {
      (await openFile(name)).delete();
    },
  };
}
