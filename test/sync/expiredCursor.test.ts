import { createSpotFields } from '@fishing-chart/core/test-support/spotFields';
import { RETAINED_COMMIT_COUNT } from '@fishing-chart/server/sync/commitRecords';
import { startTestServer } from '@fishing-chart/server/test-support/testServer';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { SyncClient, syncClients } from '../support/SyncClient';

const server = await startTestServer();
const { database } = server.context;
afterAll(() => server.stop());

/** The phone's delete overwrites the commit that the tablet's cursor names. */
async function expireTabletCursor() {
  const userId = (await server.createUser()).user.id;
  const phone = await SyncClient.signIn(server, userId);
  const tablet = await SyncClient.signIn(server, userId);
  const { id } = await phone.spots.create(createSpotFields({ name: 'Deleted' }));
  await syncClients(phone, tablet);
  await sql`
    UPDATE sync_counters SET commit_count = commit_count + ${RETAINED_COMMIT_COUNT - 1}
    WHERE user_id = ${userId}`.execute(database);
  await phone.spots.delete(id);
  await phone.syncRecords();
  return { userId, phone, tablet };
}

test('a commit past the retained count replaces the oldest', async () => {
  const { userId } = await expireTabletCursor();

  const { rows } = await sql`SELECT FROM sync_commits WHERE user_id = ${userId}`.execute(database);

  expect(rows).toHaveLength(1);
});

test('a device whose commit is no longer retained converges', async () => {
  const { phone, tablet } = await expireTabletCursor();
  const expected = [await tablet.spots.create(createSpotFields({ name: 'Created' }))];

  await syncClients(tablet, phone);

  expect(await phone.spots.select()).toEqual(expected);
  expect(await tablet.spots.select()).toEqual(expected);
});
