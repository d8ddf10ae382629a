import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { ACCOUNT_QUOTA_BYTES } from '../../src/sync/commitRecords';
import { createSpotRecord, pushRecords } from '../support/syncRecords';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

/** `lastRecord` is the one that took the account past its quota. */
async function createFullAccount() {
  const session = await server.createUser();
  let cursor = null;
  async function pushForRejections(...records) {
    const { body } = await pushRecords(server, session, records, cursor);
    cursor = body.cursor;
    return body.rejections;
  }

  await pushForRejections(createSpotRecord());
  await sql`
    UPDATE sync_counters SET stored_byte_count = ${ACCOUNT_QUOTA_BYTES - 1000}
    WHERE user_id = ${session.user.id}`.execute(server.context.database);
  const lastRecord = createSpotRecord({ note: 'n'.repeat(1000) });
  await pushForRejections(lastRecord);
  return { pushForRejections, lastRecord };
}

test('a full account rejects a new record', async () => {
  const { pushForRejections } = await createFullAccount();

  expect(await pushForRejections(createSpotRecord())).toEqual([
    { index: 0, reason: expect.stringContaining('storage is full') },
  ]);
});

test('a full account accepts an edit that does not grow it', async () => {
  const { pushForRejections, lastRecord } = await createFullAccount();
  const fields = { ...lastRecord.fields, note: 'Shorter' };

  expect(await pushForRejections({ ...lastRecord, fields })).toEqual([]);
});

test('a delete frees storage for a new record', async () => {
  const { pushForRejections, lastRecord } = await createFullAccount();

  await pushForRejections({ ...lastRecord, fields: null });

  expect(await pushForRejections(createSpotRecord())).toEqual([]);
});
