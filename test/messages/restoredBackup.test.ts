import { MESSAGE_PAGE_SIZE } from '@fishing-chart/core/api/messages';
import { findUser } from '@fishing-chart/server/accounts/users';
import { completeRestore } from '@fishing-chart/server/restore/completeRestore';
import {
  acceptInvite,
  createCrew,
  createPersonalCode,
  findDirectConversation,
  getCrewCode,
  getMessagePage,
  getTexts,
  postMessage,
  readTexts,
  removeMember,
} from '@fishing-chart/server/test-support/messages';
import { startRestorableServer } from '@fishing-chart/server/test-support/restorableServer';
import { beforeEach, describe, expect, test } from 'vitest';
import { openMessageClient } from '../support/messageClient';

let server, owner, member, otherMember, outsider, crewId;

beforeEach(async () => {
  server = await startRestorableServer();
  [owner, member, otherMember, outsider] = await Promise.all(
    ['Owner', 'Member', 'Other member', 'Outsider'].map((name) => server.createUser(name)),
  );
  crewId = await createCrew(server, owner, member, otherMember);
  await server.createBackup();
});

/** `client` is caught up before the restore and after it. Everyone signs in again. */
async function restoreServer(client) {
  await client.store.catchUpLoop.runNow();
  client.network.setSignal(false);
  await server.restoreBackup();
  await completeRestore(server.context, []);

  const { database, sessions } = server.context;
  for (const session of [owner, member, otherMember, outsider]) {
    const user = await findUser(database, 'id', session.user.id);
    Object.assign(session, await sessions.createSession(user));
    if (user.id === client.session.user.id) await client.session.startSession({ ...session });
  }
  client.network.serverUrl = server.url;
  client.network.setSignal(true);
  await client.store.catchUpLoop.runNow();
}

function openClient(session) {
  return openMessageClient(server.url, { ...session });
}

async function readClientTexts(client, conversationId) {
  await client.store.catchUpLoop.runNow();
  return getTexts(await client.readMessages(conversationId));
}

describe('a member removed after the backup', () => {
  async function restoreAfterRemoval(session) {
    const client = await openClient(session);
    await removeMember(server, owner, crewId, otherMember);
    await restoreServer(client);
    return client;
  }

  test("is removed again by the owner's device", async () => {
    await restoreAfterRemoval(owner);
    expect((await getMessagePage(server, otherMember, crewId)).status).toBe(404);
  });

  test('cannot read what a member sends before the owner connects', async () => {
    const client = await restoreAfterRemoval(member);

    await client.sendText(crewId, 'Private');
    await client.waitForStatuses(crewId, ['sent']);

    expect(await readTexts(server, otherMember, crewId)).toEqual([]);
    expect(await readTexts(server, owner, crewId)).toEqual(['Private']);
  });

  test('gets no direct message from a member before the owner connects', async () => {
    const client = await restoreAfterRemoval(member);
    const { id } = await findDirectConversation(server, member, otherMember);

    await client.sendText(id, 'Private');
    await client.sync.syncNow();

    expect(await readTexts(server, otherMember, id)).toEqual([]);
  });

  test('stays in the crew after accepting a new invite', async () => {
    const client = await restoreAfterRemoval(owner);
    await acceptInvite(server, otherMember, await getCrewCode(server, owner, crewId));
    await client.store.catchUpLoop.runNow();

    await client.sendText(crewId, 'Welcome');
    await client.waitForStatuses(crewId, ['sent']);

    expect(await readTexts(server, otherMember, crewId)).toEqual(['Welcome']);
  });
});

describe('a block made after the backup', () => {
  let client;
  beforeEach(async () => {
    client = await openClient(member);
  });

  test('is made again', async () => {
    await client.store.crews.blockUser(otherMember.user.id);
    await restoreServer(client);

    const { id } = await findDirectConversation(server, otherMember, member);
    expect((await postMessage(server, otherMember, id, 'Hello')).status).toBe(403);
  });

  test('is made again if the backup also lacks the contact', async () => {
    await acceptInvite(server, outsider, await createPersonalCode(server, member));
    await client.store.crews.blockUser(outsider.user.id);
    await restoreServer(client);

    const { body } = await acceptInvite(server, outsider, await createPersonalCode(server, member));

    expect((await postMessage(server, outsider, body.conversationId, 'Hello')).status).toBe(403);
  });

  test('stops a queued message before the server has the block again', async () => {
    const { id } = await findDirectConversation(server, member, otherMember);
    await client.store.crews.blockUser(otherMember.user.id);
    client.store.catchUpLoop.stop();
    await restoreServer(client);

    await client.sendText(id, 'Private');
    await client.sync.syncNow();

    expect(await client.readMessages(id)).toMatchObject([{ status: 'failed' }]);
  });

  test('can then be lifted on another device', async () => {
    await client.store.crews.blockUser(otherMember.user.id);
    await restoreServer(client);

    await server.sendRequest('DELETE', `/blocks/${otherMember.user.id}`, { session: member });
    await client.store.catchUpLoop.runNow();

    expect(await client.store.cache.listBlockedUsers()).toEqual([]);
  });
});

describe('a message sent after the backup', () => {
  let client;
  beforeEach(async () => {
    client = await openClient(member);
  });

  /** Blocking a sender changes the history, which makes the device fetch it again. */
  async function changeCrewHistory() {
    await postMessage(server, otherMember, crewId, 'Blocked');
    await client.store.crews.blockUser(otherMember.user.id);
  }

  test('stays on the device if the backup lacks its crew', async () => {
    const newCrewId = await createCrew(server, outsider, member);
    await postMessage(server, outsider, newCrewId, 'Kept');
    await restoreServer(client);
    expect(await readClientTexts(client, newCrewId)).toEqual(['Kept']);
  });

  test('stays on the device when its sender is no longer a contact', async () => {
    const { id } = await findDirectConversation(server, member, otherMember);
    await postMessage(server, otherMember, id, 'Kept');
    await restoreServer(client);
    await removeMember(server, owner, crewId, otherMember);
    expect(await readClientTexts(client, id)).toEqual(['Kept']);
  });

  test('stays on the device, with no gap after it, when the history changes', async () => {
    const texts = Array.from({ length: MESSAGE_PAGE_SIZE }, (_, index) => `Kept ${index}`);
    for (const text of texts) await postMessage(server, owner, crewId, text);
    await restoreServer(client);
    await postMessage(server, owner, crewId, 'Read');
    await client.store.catchUpLoop.runNow();
    await client.store.markRead(crewId);

    await changeCrewHistory();

    expect(await readClientTexts(client, crewId)).toEqual([...texts, 'Read']);
  });

  test.each([
    ['its sender is blocked', () => client.store.crews.blockUser(owner.user.id)],
    ['the user is removed', () => removeMember(server, owner, crewId, member)],
  ])('leaves the device when %s', async (_, changeAccess) => {
    await postMessage(server, owner, crewId, 'Erased');
    await restoreServer(client);
    await changeAccess();
    expect(await readClientTexts(client, crewId)).toEqual([]);
  });
});
