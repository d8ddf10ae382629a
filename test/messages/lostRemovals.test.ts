import { addMessageTables } from '@fishing-chart/server/messages/tables';
import {
  acceptInvite,
  createCrewOfTwo,
  getCrewCode,
  getMessagePage,
} from '@fishing-chart/server/test-support/messages';
import { startTestServer } from '@fishing-chart/server/test-support/testServer';
import { afterAll, expect, test } from 'vitest';
import { openMessageClient } from '../support/messageClient';

const server = await startTestServer();
const database = addMessageTables(server.context.database);
afterAll(() => server.stop());

/** `backupRow` is the membership as a backup from before the removal holds it. */
async function createCrewWithRemovedMember() {
  const crew = await createCrewOfTwo(server);
  const backupRow = await database
    .selectFrom('members')
    .selectAll()
    .where((row) => row.and({ conversation_id: crew.crewId, user_id: crew.member.user.id }))
    .executeTakeFirstOrThrow();
  const { store } = await openMessageClient(server.url, crew.owner);
  await store.crews.removeMember(crew.crewId, crew.member.user.id);
  return { ...crew, backupRow, ownerStore: store };
}

test("the owner's device removes a member whom a restored backup brought back", async () => {
  const { member, crewId, backupRow, ownerStore } = await createCrewWithRemovedMember();
  await database.insertInto('members').values(backupRow).execute();

  await ownerStore.catchUpLoop.runNow();

  expect((await getMessagePage(server, member, crewId)).status).toBe(404);
});

test('a removed member who accepts a new invite stays in the crew', async () => {
  const { owner, member, crewId, ownerStore } = await createCrewWithRemovedMember();
  await acceptInvite(server, member, await getCrewCode(server, owner, crewId));

  await ownerStore.catchUpLoop.runNow();

  expect((await getMessagePage(server, member, crewId)).status).toBe(200);
});
