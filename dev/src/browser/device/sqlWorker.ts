import type { SqlRow, SqlValue } from '@fishing-chart/app/device/sql';
import initSqlite, { type Database, type SAHPoolUtil } from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';

/** The database, its log and a temporary file. */
const FILES_PER_DATABASE = 3;

const databases = new Map<string, Database>();
const poolPromise = openPool(self.name);

/** The pool's files allow one holder, so this waits for the worker of a previous page to end. */
async function openPool(poolName: string): Promise<SAHPoolUtil> {
  await new Promise<void>((resolve) => {
    void navigator.locks.request(poolName, () => {
      resolve();
      return new Promise<never>(() => {});
    });
  });
  const sqlite = await initSqlite();
  return sqlite.installOpfsSAHPoolVfs({ name: poolName });
}

const sqlWorker = {
  async openDatabase(fileName: string): Promise<void> {
    const pool = await poolPromise;
    await pool.reserveMinimumCapacity(
      pool.getFileCount() + FILES_PER_DATABASE * (databases.size + 1),
    );
    const database = new pool.OpfsSAHPoolDb(`/${fileName}`);
    // OPFS has no shared memory, so WAL needs the exclusive locking mode.
    database.exec('PRAGMA locking_mode = EXCLUSIVE');
    databases.set(fileName, database);
  },

  execute(fileName: string, sql: string, params: SqlValue[]): SqlRow[] {
    const database = databases.get(fileName);
    if (!database) throw new Error(`Database ${fileName} is closed.`);
    return database.selectObjects(sql, params) as SqlRow[];
  },

  closeDatabase(fileName: string): void {
    databases.get(fileName)?.close();
    databases.delete(fileName);
  },

  async deleteDatabase(fileName: string): Promise<void> {
    (await poolPromise).unlink(`/${fileName}`);
  },
};

export type SqlWorker = typeof sqlWorker;

expose(sqlWorker);
