import { sql } from 'kysely';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { MAX_SOCKETS_PER_USER } from '../../src/messages/limits';
import {
  createCrew,
  createCrewOfTwo,
  getMessagePage,
  getTexts,
  postMessage,
  removeMember,
} from '../support/messages';
import { startTestServer } from '../support/testServer';
import { TestSocket } from '../support/TestSocket';

const server = await startTestServer();
afterAll(() => server.stop());

describe('delivery', () => {
  test('concurrent messages arrive once each, in stored order', async () => {
    const { owner, member, crewId } = await createCrewOfTwo(server);
    const socket = await TestSocket.subscribe(server.url, member);
    await Promise.all(
      Array.from({ length: 20 }, (_, index) =>
        postMessage(server, [owner, member][index % 2], crewId, `Text ${index}`),
      ),
    );
    expect(await socket.waitForMessages(20)).toEqual(
      (await getMessagePage(server, member, crewId)).body.messages,
    );
  });

  test('a message too large for a notification arrives, in order', async () => {
    const { owner, member, crewId } = await createCrewOfTwo(server);
    const socket = await TestSocket.subscribe(server.url, member);
    const texts = ['魚'.repeat(2000), 'Small', '魚'.repeat(2000), 'Small'];
    await Promise.all(texts.map((text) => postMessage(server, owner, crewId, text)));
    expect(await socket.waitForMessages(texts.length)).toEqual(
      (await getMessagePage(server, member, crewId)).body.messages,
    );
  });

  test('conversation_id limits the socket to that conversation', async () => {
    const { owner, member, crewId } = await createCrewOfTwo(server);
    const otherCrewId = await createCrew(server, owner, member);
    const socket = await TestSocket.subscribe(server.url, member, crewId);
    await postMessage(server, owner, otherCrewId, 'Other');
    await postMessage(server, owner, crewId, 'Subscribed');
    expect(getTexts(await socket.waitForMessages(1))).toEqual(['Subscribed']);
  });

  test('an open socket covers a crew joined later', async () => {
    const { owner, member } = await createCrewOfTwo(server);
    const socket = await TestSocket.subscribe(server.url, member);
    await postMessage(server, owner, await createCrew(server, owner, member), 'Welcome');
    expect(getTexts(await socket.waitForMessages(1))).toEqual(['Welcome']);
  });
});

describe('closing', () => {
  test.each(['{"accessToken":"wrong"}', '{}', 'not JSON'])(
    'refuses the first frame %s',
    async (frame) => {
      const client = await TestSocket.connect(server.url);
      client.socket.send(frame);
      expect(await client.closeCode).toBe(4401);
    },
  );

  test.each([
    ['removal', 4404, ({ owner, member, crewId }) => removeMember(server, owner, crewId, member)],
    [
      'sign-out',
      4401,
      ({ member }) =>
        server.sendRequest('POST', '/auth/signout', {
          body: { refreshToken: member.refreshToken },
        }),
    ],
  ])('%s closes the socket with %i', async (_, expectedCode, endAccess) => {
    const crew = await createCrewOfTwo(server);
    const sockets = [
      await TestSocket.subscribe(server.url, crew.member),
      await TestSocket.subscribe(server.url, crew.member, crew.crewId),
    ];
    await endAccess(crew);
    for (const socket of sockets) expect(await socket.closeCode).toBe(expectedCode);
  });

  test('account deletion closes the socket', async () => {
    const session = await server.createUser();
    const socket = await TestSocket.subscribe(server.url, session);
    await server.sendRequest('DELETE', '/auth/user', { session });
    expect(await socket.closeCode).toBe(4401);
  });

  test("refuses a socket past the user's limit", async () => {
    const session = await server.createUser();
    for (let count = 0; count < MAX_SOCKETS_PER_USER; count++)
      await TestSocket.subscribe(server.url, session);
    expect(await (await TestSocket.subscribe(server.url, session)).closeCode).toBe(4429);
  });

  test('when PostgreSQL drops its connections, clients are told to reconnect and then receive', async () => {
    const { owner, member, crewId } = await createCrewOfTwo(server);
    const oldSocket = await TestSocket.subscribe(server.url, member);

    await sql`
      SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()
    `.execute(server.context.database);
    expect(await oldSocket.closeCode).toBe(1013);

    // The pool may hand out a dropped connection before it notices.
    await vi.waitFor(async () => {
      const socket = await TestSocket.subscribe(server.url, member);
      expect(socket.frames).toContainEqual({ type: 'ready' });
      expect((await postMessage(server, owner, crewId, 'Back')).status).toBe(200);
      expect(getTexts(await socket.waitForMessages(1))).toEqual(['Back']);
    }, 30_000);
  });
});
