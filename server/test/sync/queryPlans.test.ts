import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { buildCommitQuery } from '../../src/sync/commitRecords';
import { buildPullQuery } from '../../src/sync/pullRecords';
import { createSpotRecord, pushRecords } from '../support/syncRecords';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { database } = server.context;
afterAll(() => server.stop());

async function createAccount(spotCount) {
  const session = await server.createUser();
  const records = Array.from({ length: spotCount }, () => createSpotRecord());
  const { cursor } = (await pushRecords(server, session, records)).body;
  return { userId: session.user.id, cursor };
}

async function explainQuery(query) {
  return JSON.stringify((await sql`EXPLAIN ${query}`.execute(database)).rows);
}

/** It is newer than the planner's statistics, which therefore take it for empty. */
let account;
beforeAll(async () => {
  await sql`ALTER TABLE records SET (autovacuum_enabled = false)`.execute(database);
  await sql`ALTER TABLE sync_commits SET (autovacuum_enabled = false)`.execute(database);
  const { userId } = await createAccount(150);
  await sql`
    INSERT INTO sync_commits SELECT ${userId}, gen_random_uuid(), generate_series(2, 5000)
  `.execute(database);
  await sql`ANALYZE records, sync_commits`.execute(database);
  account = await createAccount(1000);
});

test('a push to a new account finds each stored record by its primary key', async () => {
  const { userId, cursor } = account;
  const next = { version: cursor.version + 1, commitId: randomUUID() };
  const plan = await explainQuery(buildCommitQuery(userId, cursor, next, [createSpotRecord()]));
  expect(plan).toContain('Index Scan using records_pkey');
});

test("a pull finds its cursor's commit by the primary key", async () => {
  const plan = await explainQuery(buildPullQuery(account.userId, account.cursor));
  expect(plan).toContain('sync_commits_pkey');
});

test('a pull reads the version index', async () => {
  const plan = await explainQuery(buildPullQuery(account.userId, null));
  expect(plan).toContain('Index Scan using records_user_id_version_idx');
});
