import { sql } from 'kysely';
import { userInfo } from 'node:os';
import pg from 'pg';
import { describe, expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../../src/database/database';
import { migrateDatabase } from '../../src/database/migrate';
import {
  executeStatement,
  getLocalDatabaseUrl,
  provisionDatabase,
} from '../../src/database/provision';
import { reserveTestDatabase } from '../support/testDatabase';
import { startTestServer } from '../support/testServer';

async function startServer(overrides = {}) {
  const server = await startTestServer(overrides);
  onTestFinished(() => server.stop());
  return server;
}

function terminateConnections(databaseUrl) {
  return executeStatement(
    databaseUrl,
    `SELECT pg_terminate_backend(pid, 30000) FROM pg_stat_activity
     WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`,
  );
}

test('processes that start together migrate one empty database', async () => {
  const testDatabase = reserveTestDatabase();
  await testDatabase.createEmpty();
  const databases = Array.from({ length: 4 }, () => openDatabase(testDatabase.url));
  onTestFinished(async () => {
    await Promise.all(databases.map((database) => database.destroy()));
    await testDatabase.drop();
  });

  await Promise.all(databases.map(migrateDatabase));

  expect(await databases[0].selectFrom('users').selectAll().execute()).toEqual([]);
});

describe('when PostgreSQL drops its connections', () => {
  test('the next request succeeds', async () => {
    const server = await startServer();
    const session = await server.createUser();

    await terminateConnections(server.context.databaseUrl);

    expect((await server.sendRequest('GET', '/sync/records', { session })).status).toBe(200);
  });

  test('an open transaction fails, and the server stays ready', async () => {
    const server = await startServer();

    const transactionResult = server.context.database.transaction().execute(async (transaction) => {
      await terminateConnections(server.context.databaseUrl);
      await sql`SELECT 1`.execute(transaction);
    });

    await expect(transactionResult).rejects.toThrow();
    expect((await server.sendRequest('GET', '/health/ready')).status).toBe(200);
  });
});

test('without its database the server is live but not ready', async () => {
  const server = await startServer({ databaseUrl: reserveTestDatabase().url });
  expect((await server.sendRequest('GET', '/health/live')).status).toBe(200);
  expect((await server.sendRequest('GET', '/health/ready')).status).toBe(503);
});

test('an outage is not reported as an invalid session', async () => {
  const session = await (await startServer()).createUser();
  const server = await startServer({ databaseUrl: reserveTestDatabase().url });
  expect((await server.sendRequest('GET', '/sync/records', { session })).status).toBe(500);
  expect((await server.sendRequest('POST', '/auth/refresh', { body: session })).status).toBe(500);
});

describe('getLocalDatabaseUrl', () => {
  test("uses the operating system user's role", () => {
    const client = new pg.Client(getLocalDatabaseUrl('example', {}));
    expect(client).toMatchObject({ user: userInfo().username, database: 'example', port: 5432 });
  });

  test('honours PGHOST, PGPORT and PGUSER', () => {
    const environment = { PGHOST: '/socket directory', PGPORT: '5433', PGUSER: 'other' };
    const client = new pg.Client(getLocalDatabaseUrl('example', environment));
    expect(client).toMatchObject({ host: '/socket directory', port: 5433, user: 'other' });
  });
});

test('provisionDatabase explains a missing server in one line', async () => {
  const databaseUrl = getLocalDatabaseUrl('example', { PGHOST: import.meta.dirname });
  await expect(provisionDatabase(databaseUrl)).rejects.toThrow(
    /^Cannot use PostgreSQL \(connect ENOENT .*createuser --createdb.*DATABASE_URL.*$/,
  );
});
