import { MAX_MESSAGE_LENGTH, MESSAGE_PAGE_SIZE } from '@fishing-chart/core/api/messages';
import { MAX_SHARED_SPOT_COUNT } from '@fishing-chart/core/api/snapshots';
import { createSpotFields } from '@fishing-chart/core/test-support/spotFields';
import { MINUTE_MS } from '@fishing-chart/core/time/durations';
import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { MESSAGES_PER_USER } from '../../src/messages/limits';
import {
  createCrewOfTwo,
  findConversation,
  getMessagePage,
  postMessage,
  readTexts,
} from '../support/messages';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

function createSetCard(spotCount, note = '') {
  const spots = Array.from({ length: spotCount }, () => ({
    ...createSpotFields({ note }),
    id: randomUUID(),
  }));
  return { kind: 'set', set: { name: 'Set', spots } };
}

describe('sending', () => {
  test('a repeated request stores one message', async () => {
    const { owner, crewId } = await createCrewOfTwo(server);
    const id = randomUUID();
    const replies = await Promise.all(
      [1, 2].map(() => postMessage(server, owner, crewId, 'Once', id)),
    );
    expect(replies[0].body).toEqual(replies[1].body);
    expect(await readTexts(server, owner, crewId)).toEqual(['Once']);
  });

  test("another sender's message id is refused", async () => {
    const { owner, member, crewId } = await createCrewOfTwo(server);
    const { id } = (await postMessage(server, owner, crewId, 'First')).body;
    expect((await postMessage(server, member, crewId, 'Second', id)).status).toBe(409);
  });

  test('order survives the clock going back', async () => {
    const { owner, crewId } = await createCrewOfTwo(server);
    await postMessage(server, owner, crewId, 'First');
    server.advanceClock(-MINUTE_MS);
    onTestFinished(() => server.advanceClock(MINUTE_MS));
    await postMessage(server, owner, crewId, 'Second');
    expect(await readTexts(server, owner, crewId)).toEqual(['First', 'Second']);
  });

  test.each(['<b>Tāmure</b> & "co"; --', 'a\u0000b', 'half \ud83d'])(
    'text is returned as sent: %j',
    async (text) => {
      const { owner, member, crewId } = await createCrewOfTwo(server);
      await postMessage(server, owner, crewId, text);
      expect(await readTexts(server, member, crewId)).toEqual([text]);
    },
  );

  test.each([
    ['blank text', ' \n', 400],
    ['long text', 'x'.repeat(MAX_MESSAGE_LENGTH + 1), 400],
    ['too many spots', createSetCard(MAX_SHARED_SPOT_COUNT + 1), 400],
    ['too many bytes', createSetCard(300, 'x'.repeat(1000)), 413],
  ])('refuses %s', async (_, content, expectedStatus) => {
    const { owner, crewId } = await createCrewOfTwo(server);
    expect((await postMessage(server, owner, crewId, content)).status).toBe(expectedStatus);
  });

  test('refuses a sender past the rate limit', async () => {
    const { owner, crewId } = await createCrewOfTwo(server);
    for (let count = 0; count < MESSAGES_PER_USER.maxCount; count++) {
      await server.context.rateLimiter.countRequest(MESSAGES_PER_USER, owner.user.id);
    }
    expect((await postMessage(server, owner, crewId, 'More')).status).toBe(429);
  });
});

describe('history', () => {
  test.each([
    ['forward', 'afterMs=0', 'afterMs'],
    ['backward', '', 'beforeMs'],
  ])('pages %s with no gap or repeat', async (_, firstQuery, cursorName) => {
    const { owner, member, crewId } = await createCrewOfTwo(server);
    const ids = Array.from({ length: MESSAGE_PAGE_SIZE + 1 }, () => randomUUID());
    await Promise.all(ids.map((id) => postMessage(server, owner, crewId, 'Text', id)));

    const first = (await getMessagePage(server, member, crewId, firstQuery)).body;
    const secondQuery = `${cursorName}=${first.messages.at(-1).sentAtMs}`;
    const second = (await getMessagePage(server, member, crewId, secondQuery)).body;

    expect([first.hasMore, second.hasMore]).toEqual([true, false]);
    expect([...first.messages, ...second.messages].map(({ id }) => id).sort()).toEqual(ids.sort());
  });

  test('large cards shorten a page', async () => {
    const { owner, crewId } = await createCrewOfTwo(server);
    await postMessage(server, owner, crewId, createSetCard(150, 'x'.repeat(1000)));
    await postMessage(server, owner, crewId, 'Next page');
    expect((await getMessagePage(server, owner, crewId)).body).toMatchObject({
      messages: [{ content: { kind: 'set' } }],
      hasMore: true,
    });
  });

  test('the read marker moves neither back nor past the latest message', async () => {
    const { owner, member, crewId } = await createCrewOfTwo(server);
    const { sentAtMs } = (await postMessage(server, owner, crewId, 'Latest')).body;
    for (const readUntilMs of [sentAtMs + MINUTE_MS, 1]) {
      await server.sendRequest('PUT', `/conversations/${crewId}/read-marker`, {
        session: member,
        body: { readUntilMs },
      });
    }
    expect((await findConversation(server, member, crewId)).readUntilMs).toBe(sentAtMs);
  });
});
