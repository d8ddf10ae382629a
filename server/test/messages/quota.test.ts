import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { createCrewOfTwo, postMessage, readTexts } from '../support/messages';
import { startTestServer } from '../support/testServer';

const QUOTA_BYTES = 500_000_000;

const server = await startTestServer();
afterAll(() => server.stop());

test('a message that would take its sender past the quota is refused', async () => {
  const { owner, member, crewId } = await createCrewOfTwo(server);
  await sql`INSERT INTO sent_totals VALUES (${owner.user.id}, ${QUOTA_BYTES - 500})`.execute(
    server.context.database,
  );
  await postMessage(server, owner, crewId, 'Within');

  const reply = await postMessage(server, owner, crewId, 'Past');

  expect(reply).toMatchObject({ status: 409, body: { code: 'storage_full' } });
  expect(await readTexts(server, member, crewId)).toEqual(['Within']);
});
