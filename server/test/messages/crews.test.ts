import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import {
  MAX_CREW_MEMBERS,
  MAX_CREWS_PER_USER,
  PERSONAL_INVITE_LIFETIME_MS,
} from '../../src/messages/limits';
import {
  acceptInvite,
  createCrew,
  createCrewOfTwo,
  createPersonalCode,
  findConversation,
  findDirectConversation,
  getCrewCode,
  listConversations,
  postMessage,
  readTexts,
  removeMember,
} from '../support/messages';
import { findTablesContaining } from '../support/accounts';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

async function createUsers(count, displayName?) {
  const sessions = [];
  while (sessions.length < count) sessions.push(await server.createUser(displayName));
  return sessions;
}

describe('joining a crew', () => {
  test('the invite link holds its code in the fragment', async () => {
    const { owner, crewId } = await createCrewOfTwo(server);
    const { crew } = await findConversation(server, owner, crewId);
    expect(crew.inviteUrl).toMatch(/^https:\/\/chart\.example\/invite#[\w-]{22}$/);
  });

  test('a preview names the crew and none of its members', async () => {
    const { owner, crewId } = await createCrewOfTwo(server);
    const reply = await server.sendRequest('POST', '/invites/preview', {
      session: await server.createUser(),
      body: { code: await getCrewCode(server, owner, crewId) },
    });
    expect(reply.body).toEqual({
      kind: 'crew',
      name: 'Test crew',
      memberCount: 2,
      conversationId: null,
    });
  });

  test('a new member sees nothing sent before they joined', async () => {
    const { owner, crewId } = await createCrewOfTwo(server);
    const newMember = await server.createUser();
    await postMessage(server, owner, crewId, 'Before');
    await acceptInvite(server, newMember, await getCrewCode(server, owner, crewId));
    await postMessage(server, owner, crewId, 'After');
    expect(await readTexts(server, newMember, crewId)).toEqual(['After']);
  });

  test('accepting twice changes nothing', async () => {
    const { member, crewId } = await createCrewOfTwo(server);
    const expected = await listConversations(server, member);
    const reply = await acceptInvite(server, member, await getCrewCode(server, member, crewId));
    expect(reply.body).toEqual({ conversationId: crewId });
    expect(await listConversations(server, member)).toEqual(expected);
  });

  test('concurrent joins stop at the member limit', async () => {
    const owner = await server.createUser();
    const crewId = await createCrew(server, owner);
    const code = await getCrewCode(server, owner, crewId);
    const sessions = await createUsers(MAX_CREW_MEMBERS);
    // Fewer than the pool has connections, so that none can time out waiting for one.
    const lastSessions = sessions.splice(-5);
    for (const session of sessions) await acceptInvite(server, session, code);

    const replies = await Promise.all(
      lastSessions.map((session) => acceptInvite(server, session, code)),
    );

    expect(replies.filter(({ status }) => status !== 200)).toMatchObject([
      { body: { code: 'crew_full' } },
    ]);
  });

  test("the largest inline message fits a full crew's notification", async () => {
    const sessions = await createUsers(MAX_CREW_MEMBERS, '魚'.repeat(40));
    const crewId = await createCrew(server, ...sessions);
    expect((await postMessage(server, sessions[0], crewId, '魚'.repeat(1325))).status).toBe(200);
  });

  test('a user cannot exceed the crew limit', async () => {
    const session = await server.createUser();
    const postCrew = () =>
      server.sendRequest('POST', '/crews', { session, body: { name: 'Crew' } });
    for (let count = 0; count < MAX_CREWS_PER_USER; count++) await postCrew();
    expect((await postCrew()).body.code).toBe('too_many_crews');
  });
});

describe('leaving a crew', () => {
  test('a member cannot remove another', async () => {
    const { owner, member, crewId } = await createCrewOfTwo(server);
    expect((await removeMember(server, member, crewId, owner)).status).toBe(403);
  });

  test('leaving changes the invite', async () => {
    const { member, crewId } = await createCrewOfTwo(server);
    const code = await getCrewCode(server, member, crewId);
    await removeMember(server, member, crewId, member);
    expect((await acceptInvite(server, member, code)).body.code).toBe('invalid_invite');
  });

  test.each([
    ['leaves', (owner, crewId) => removeMember(server, owner, crewId, owner)],
    ['deletes their account', (session) => server.sendRequest('DELETE', '/auth/user', { session })],
  ])('the earliest member takes over when the owner %s', async (_, leaveCrew) => {
    const { owner, member, crewId } = await createCrewOfTwo(server);
    await acceptInvite(server, await server.createUser(), await getCrewCode(server, owner, crewId));
    await leaveCrew(owner, crewId);
    expect((await findConversation(server, member, crewId)).crew.ownerId).toBe(member.user.id);
  });

  test('the crew and its messages go with the last member', async () => {
    const owner = await server.createUser();
    const crewId = await createCrew(server, owner);
    await postMessage(server, owner, crewId, 'Alone');
    await removeMember(server, owner, crewId, owner);
    expect(await findTablesContaining(server, crewId)).toEqual([]);
  });
});

describe('changing a crew', () => {
  test('only the owner can rename it', async () => {
    const { owner, member, crewId } = await createCrewOfTwo(server);
    await server.sendRequest('PATCH', `/crews/${crewId}`, {
      session: owner,
      body: { name: 'By owner' },
    });
    await server.sendRequest('PATCH', `/crews/${crewId}`, {
      session: member,
      body: { name: 'By member' },
    });
    expect((await findConversation(server, member, crewId)).name).toBe('By owner');
  });

  test('a reset ends the old invite', async () => {
    const { owner, crewId } = await createCrewOfTwo(server);
    const code = await getCrewCode(server, owner, crewId);
    await server.sendRequest('POST', `/crews/${crewId}/invite`, { session: owner });
    expect((await acceptInvite(server, await server.createUser(), code)).status).toBe(404);
  });
});

describe('contacts', () => {
  test('crew mates can message each other directly', async () => {
    const { owner, member } = await createCrewOfTwo(server);
    const { id, name } = await findDirectConversation(server, owner, member);
    await postMessage(server, owner, id, 'Direct');
    expect(name).toBe('Member');
    expect(await readTexts(server, member, id)).toEqual(['Direct']);
  });

  test('a removed member can no longer message a former crew mate', async () => {
    const { owner, member, crewId } = await createCrewOfTwo(server);
    const { id } = await findDirectConversation(server, owner, member);
    await removeMember(server, owner, crewId, member);
    expect((await postMessage(server, member, id, 'Direct')).status).toBe(403);
    expect(await readTexts(server, owner, id)).toEqual([]);
  });

  test('a personal invite makes a contact who outlasts the crew', async () => {
    const { owner, member, crewId } = await createCrewOfTwo(server);
    const { body } = await acceptInvite(server, member, await createPersonalCode(server, owner));
    await removeMember(server, owner, crewId, member);
    expect((await postMessage(server, member, body.conversationId, 'Direct')).status).toBe(200);
  });

  test('a user cannot accept their own invite', async () => {
    const session = await server.createUser();
    const reply = await acceptInvite(server, session, await createPersonalCode(server, session));
    expect(reply.body.code).toBe('own_invite');
  });

  test('a personal invite expires', async () => {
    const code = await createPersonalCode(server, await server.createUser());
    server.advanceClock(PERSONAL_INVITE_LIFETIME_MS);
    onTestFinished(() => server.advanceClock(-PERSONAL_INVITE_LIFETIME_MS));
    expect((await acceptInvite(server, await server.createUser(), code)).status).toBe(404);
  });
});
