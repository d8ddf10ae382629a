import type { Sql } from '@fishing-chart/app/device/sql';
import { wrap } from 'comlink';
import type { PhoneStorage } from '../PhoneStorage';
import type { SqlWorker } from './sqlWorker';

export function createBrowserSql(storage: PhoneStorage): Sql {
  const worker = wrap<SqlWorker>(
    new Worker(new URL('./sqlWorker.ts', import.meta.url), {
      name: `${storage.namespace}-sql`,
      type: 'module',
    }),
  );

  return {
    async openDatabase(fileName) {
      await worker.openDatabase(fileName);
      return {
        execute: (sql, params) => worker.execute(fileName, sql, params),
        close: () => worker.closeDatabase(fileName),
      };
    },
    deleteDatabase: (fileName) => worker.deleteDatabase(fileName),
  };
}
