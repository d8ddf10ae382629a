import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { pushRecords as pushDirectly } from '../../src/sync/pushRecords';
import { createSpotRecord, pullRecords, pushRecords } from '../support/syncRecords';
import { startTestServer } from '../support/testServer';

async function countBlockedQueries(database) {
  const { rows } = await sql`
    SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'
  `.execute(database);
  return rows.length;
}

test('a reader does not skip a record whose transaction commits late', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.stop());
  const { context } = server;
  const session = await server.createUser();
  const { cursor } = (await pushRecords(server, session, [createSpotRecord()])).body;
  const lateRecord = createSpotRecord();
  const nextRecord = createSpotRecord();

  const openTransaction = await context.database.startTransaction().execute();
  const lateReply = await pushDirectly({ ...context, database: openTransaction }, session.user.id, {
    cursor,
    records: [lateRecord],
  });
  const blockedPush = pushRecords(server, session, [nextRecord], cursor);
  await expect.poll(() => countBlockedQueries(context.database), { timeout: 60_000 }).toBe(1);
  const pageBeforeCommit = (await pullRecords(server, session, cursor)).body;
  await openTransaction.commit().execute();
  expect((await blockedPush).body.status).toBe('stale_cursor');
  await pushRecords(server, session, [nextRecord], lateReply.cursor);

  const pageAfterCommit = (await pullRecords(server, session, pageBeforeCommit.cursor)).body;
  expect(pageBeforeCommit.records).toEqual([]);
  expect(pageAfterCommit.records).toMatchObject([{ id: lateRecord.id }, { id: nextRecord.id }]);
});
