import type { Session } from '@fishing-chart/core/api/accounts';
import type { Conversation } from '@fishing-chart/core/api/conversations';
import type { Message, MessageContent } from '@fishing-chart/core/api/messages';
import { randomUUID } from 'node:crypto';
import type { TestServer } from './testServer';

export async function listConversations(
  server: TestServer,
  session: Session,
): Promise<Conversation[]> {
  return (await server.sendRequest('GET', '/conversations', { session })).body.conversations;
}

export async function findConversation(server: TestServer, session: Session, id: string) {
  return (await listConversations(server, session)).find((conversation) => conversation.id === id);
}

export async function findDirectConversation(server: TestServer, session: Session, peer: Session) {
  return (await listConversations(server, session)).find(
    ({ crew, members }) => !crew && members.some(({ id }) => id === peer.user.id),
  );
}

export async function getCrewCode(server: TestServer, session: Session, crewId: string) {
  return (await findConversation(server, session, crewId))!.crew!.inviteUrl.split('#')[1]!;
}

export async function createPersonalCode(server: TestServer, session: Session): Promise<string> {
  return (await server.sendRequest('POST', '/invites', { session })).body.url.split('#')[1];
}

export function acceptInvite(server: TestServer, session: Session, code: string) {
  return server.sendRequest('POST', '/invites/accept', { session, body: { code } });
}

/** Returns the id of a new crew, which `members` join in order. */
export async function createCrew(server: TestServer, owner: Session, ...members: Session[]) {
  const reply = await server.sendRequest('POST', '/crews', {
    session: owner,
    body: { name: 'Test crew' },
  });
  const crewId: string = reply.body.conversationId;
  const code = await getCrewCode(server, owner, crewId);
  for (const member of members) await acceptInvite(server, member, code);
  return crewId;
}

export async function createCrewOfTwo(server: TestServer) {
  const [owner, member] = [await server.createUser('Owner'), await server.createUser('Member')];
  return { owner, member, crewId: await createCrew(server, owner, member) };
}

export function removeMember(
  server: TestServer,
  session: Session,
  crewId: string,
  member: Session,
) {
  return server.sendRequest('DELETE', `/crews/${crewId}/members/${member.user.id}`, { session });
}

export function postMessage(
  server: TestServer,
  session: Session,
  conversationId: string,
  content: string | MessageContent,
  id: string = randomUUID(),
) {
  return server.sendRequest('POST', `/conversations/${conversationId}/messages`, {
    session,
    body: { id, content: typeof content === 'string' ? { kind: 'text', text: content } : content },
  });
}

export function getMessagePage(
  server: TestServer,
  session: Session,
  conversationId: string,
  query = 'afterMs=0',
) {
  return server.sendRequest('GET', `/conversations/${conversationId}/messages?${query}`, {
    session,
  });
}

export function getTexts(messages: Pick<Message, 'content'>[]) {
  return messages.map(({ content }) => (content.kind === 'text' ? content.text : content.kind));
}

export async function readTexts(server: TestServer, session: Session, conversationId: string) {
  return getTexts((await getMessagePage(server, session, conversationId)).body.messages);
}

export function createCatchCard(photo: { catchId: string; photoId: string }): MessageContent {
  return {
    kind: 'catch',
    catch: {
      id: photo.catchId,
      photoId: photo.photoId,
      species: 'Snapper',
      length: null,
      weightKg: null,
      caughtAtMs: 0,
      method: '',
      isKept: true,
    },
  };
}
