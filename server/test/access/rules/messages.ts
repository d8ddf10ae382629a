import { expect } from 'vitest';
import type { AccessRules } from '../../support/accessRule';
import {
  acceptInvite,
  createCrew,
  createPersonalCode,
  findConversation,
  getCrewCode,
  getMessagePage,
  getTexts,
  listConversations,
  postMessage,
  readTexts,
  removeMember,
} from '../../support/messages';
import { TestSocket } from '../../support/TestSocket';

/** A crew with one message. Its outsiders are the stranger and a member who has been removed. */
async function createPrivateCrew({ server, owner, stranger }) {
  const [member, removed] = [await server.createUser(), await server.createUser()];
  const crewId = await createCrew(server, owner, member, removed);
  const formerCode = await getCrewCode(server, removed, crewId);
  const messageId = (await postMessage(server, owner, crewId, 'Private')).body.id;
  await removeMember(server, owner, crewId, removed);
  return { server, owner, member, crewId, formerCode, messageId, outsiders: [stranger, removed] };
}

/** Each outsider's request must get a 404 and change nothing. */
function createRefusalRule(sendRequest) {
  return {
    async checkIsolation(scenario) {
      const crew = await createPrivateCrew(scenario);
      const { server, owner, crewId, outsiders } = crew;
      const expectedCrew = await findConversation(server, owner, crewId);

      for (const session of outsiders) {
        expect((await sendRequest({ ...crew, session })).status).toBe(404);
      }

      expect(await findConversation(server, owner, crewId)).toEqual(expectedCrew);
      expect(await readTexts(server, owner, crewId)).toEqual(['Private']);
    },
  };
}

const listingRule = {
  async checkIsolation(scenario) {
    const { server, owner, outsiders } = await createPrivateCrew(scenario);
    await createPersonalCode(server, owner);
    for (const session of outsiders) expect(await listConversations(server, session)).toEqual([]);
  },
};

function createBlockRule(method) {
  return {
    async checkIsolation({ server, owner, stranger }) {
      const { member } = await createPrivateCrew({ server, owner, stranger });
      const listBlocked = async (session) =>
        (await server.sendRequest('GET', '/conversations', { session })).body.blockedUsers;
      await server.sendRequest('PUT', `/blocks/${member.user.id}`, { session: owner });

      await server.sendRequest(method, `/blocks/${member.user.id}`, { session: stranger });

      expect(await listBlocked(stranger)).toEqual([]);
      expect(await listBlocked(owner)).toHaveLength(1);
    },
  };
}

export default {
  'GET /conversations': listingRule,
  'POST /crews': listingRule,
  'POST /invites': listingRule,
  'PUT /blocks/:peerId': createBlockRule('PUT'),
  'DELETE /blocks/:peerId': createBlockRule('DELETE'),

  'GET /conversations/:conversationId/messages': createRefusalRule(({ server, session, crewId }) =>
    getMessagePage(server, session, crewId),
  ),
  'POST /conversations/:conversationId/messages': createRefusalRule(({ server, session, crewId }) =>
    postMessage(server, session, crewId, 'Hello'),
  ),
  'PUT /conversations/:conversationId/read-marker': createRefusalRule(
    ({ server, session, crewId }) =>
      server.sendRequest('PUT', `/conversations/${crewId}/read-marker`, {
        session,
        body: { readUntilMs: 1 },
      }),
  ),
  'PATCH /crews/:conversationId': createRefusalRule(({ server, session, crewId }) =>
    server.sendRequest('PATCH', `/crews/${crewId}`, { session, body: { name: 'Renamed' } }),
  ),
  'POST /crews/:conversationId/invite': createRefusalRule(({ server, session, crewId }) =>
    server.sendRequest('POST', `/crews/${crewId}/invite`, { session }),
  ),
  'DELETE /crews/:conversationId/members/:memberId': createRefusalRule(
    ({ server, session, crewId, member }) => removeMember(server, session, crewId, member),
  ),
  'POST /invites/preview': createRefusalRule(({ server, session, formerCode }) =>
    server.sendRequest('POST', '/invites/preview', { session, body: { code: formerCode } }),
  ),
  'POST /invites/accept': createRefusalRule(({ server, session, formerCode }) =>
    acceptInvite(server, session, formerCode),
  ),
  'POST /reports': createRefusalRule(({ server, session, messageId }) =>
    server.sendRequest('POST', '/reports', { session, body: { messageId, reason: 'spam' } }),
  ),

  'GET /ws/messages': {
    publicReason: 'The token is in the first frame, and nothing is pushed until it is verified.',
    async checkIsolation(scenario) {
      const { server, owner, crewId, outsiders } = await createPrivateCrew(scenario);
      for (const session of outsiders) {
        const crewSocket = await TestSocket.subscribe(server.url, session, crewId);
        expect(await crewSocket.closeCode).toBe(4404);

        const socket = await TestSocket.subscribe(server.url, session);
        await postMessage(server, owner, crewId, 'Private');
        await postMessage(server, session, await createCrew(server, session), 'Own');
        expect(getTexts(await socket.waitForMessages(1))).toEqual(['Own']);
      }
    },
  },
} satisfies AccessRules;
