import { onTestFinished } from 'vitest';
import { executeStatement, replaceDatabaseName } from '../../src/database/provision';
import { createTestDatabase, reserveTestDatabase } from './testDatabase';
import { startTestServer } from './testServer';

const getDatabaseName = (url: string) => new URL(url).pathname.slice(1);

/** A test server that stops when the test ends. Each backup or restore restarts it at a new `url`. */
export async function startRestorableServer() {
  const original = await createTestDatabase();
  const backup = reserveTestDatabase();
  const server = {
    ...(await startTestServer({ databaseUrl: original.url })),

    async createBackup() {
      // A template must have no open connection.
      await server.stop();
      await executeStatement(
        replaceDatabaseName(original.url, 'postgres'),
        `CREATE DATABASE ${getDatabaseName(backup.url)} TEMPLATE ${getDatabaseName(original.url)}`,
      );
      Object.assign(server, await startTestServer({ databaseUrl: original.url }));
    },

    async restoreBackup() {
      await server.stop();
      Object.assign(server, await startTestServer({ databaseUrl: backup.url }));
    },
  };
  onTestFinished(async () => {
    await server.stop();
    await Promise.all([original.drop(), backup.drop()]);
  });
  return server;
}
