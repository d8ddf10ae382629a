import { countEntries } from '@fishing-chart/app/data/records/outbox';
import { createMessageArchiveSource } from '@fishing-chart/app/features/messages/messageArchive';
import { Thread } from '@fishing-chart/app/features/messages/thread/Thread';
import { HEARTBEAT_INTERVAL_MS, MESSAGE_PAGE_SIZE } from '@fishing-chart/core/api/messages';
import { createSpotFields } from '@fishing-chart/core/test-support/spotFields';
import { HOUR_MS, SECOND_MS } from '@fishing-chart/core/time/durations';
import { sendMessage } from '@fishing-chart/server/messages/sendMessage';
import { addMessageTables } from '@fishing-chart/server/messages/tables';
import {
  createCrew,
  createCrewOfTwo,
  getTexts,
  postMessage,
  readTexts,
  removeMember,
} from '@fishing-chart/server/test-support/messages';
import { startTestServer } from '@fishing-chart/server/test-support/testServer';
import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { openMessageClient, waitForAssertion } from '../support/messageClient';
import { losePushReply } from '../support/SyncClient';

const server = await startTestServer();
afterAll(() => server.stop());

/** A crew of two, with the member's device connected. */
async function connectMember() {
  const crew = await createCrewOfTwo(server);
  return { ...crew, client: await openMessageClient(server.url, crew.member) };
}

async function postTexts({ owner, crewId }, count) {
  const texts = Array.from({ length: count }, (_, index) => `Text ${index}`);
  for (const text of texts) await postMessage(server, owner, crewId, text);
  return texts;
}

describe('sending', () => {
  test('messages queued offline are pending, then sent once each and in order', async () => {
    const { client, owner, crewId } = await connectMember();
    client.network.setSignal(false);
    await client.sendText(crewId, 'First');
    await client.sendText(crewId, 'Second');
    await client.waitForStatuses(crewId, ['pending', 'pending']);

    client.network.setSignal(true);

    await client.waitForStatuses(crewId, ['sent', 'sent']);
    expect(await readTexts(server, owner, crewId)).toEqual(['First', 'Second']);
  });

  test('a message queued before a removal is kept as failed, until it is discarded', async () => {
    const { client, owner, member, crewId } = await connectMember();
    client.network.setSignal(false);
    await client.sendText(crewId, 'Late');
    await removeMember(server, owner, crewId, member);
    client.network.setSignal(true);
    await client.waitForStatuses(crewId, ['failed']);
    await waitForAssertion(() => expect(client.store.findConversation(crewId).canSend).toBe(false));

    await client.store.outbox.discardMessage((await client.readMessages(crewId))[0].id);

    expect(await client.store.cache.listConversations()).toEqual([]);
  });

  test('a message whose reply was lost leaves the outbox, even after a removal', async () => {
    const { client, owner, member, crewId } = await connectMember();
    vi.spyOn(client.network, 'fetch').mockImplementation((url, init) =>
      losePushReply(() => fetch(url, init), init.method),
    );
    await client.sendText(crewId, 'Delivered');
    await client.waitForStatuses(crewId, ['sent']);
    client.network.setSignal(false);
    vi.mocked(client.network.fetch).mockRestore();
    await removeMember(server, owner, crewId, member);

    client.network.setSignal(true);
    await client.sync.syncNow();

    expect(await countEntries(client.database)).toBe(0);
  });

  test('a set that the server would refuse is refused before it is queued', async () => {
    const { client, crewId } = await connectMember();
    const spot = { ...createSpotFields({ note: 'ā'.repeat(1000) }), id: randomUUID() };
    const card = { kind: 'set', set: { name: 'Set', spots: Array(150).fill(spot) } };
    await expect(client.store.outbox.sendMessage(crewId, card)).rejects.toThrow('too much');
  });
});

describe('receiving', () => {
  test('a crew joined on another device appears with its messages', async () => {
    const { client, owner, member } = await connectMember();
    const crewId = await createCrew(server, owner, member);
    await client.waitForTexts(crewId, await postTexts({ owner, crewId }, 2));
  });

  test('a kind of message from a newer app shows as a request to update', async () => {
    const { client, owner, crewId } = await connectMember();
    await sendMessage(
      addMessageTables(server.context.database),
      {
        id: randomUUID(),
        conversationId: crewId,
        senderId: owner.user.id,
        content: { kind: 'poll' },
      },
      server.context.now(),
    );
    await client.waitForTexts(crewId, ['Update the app to see this message.']);
  });

  test('a reconnect fetches every page that was missed', async () => {
    const { client, ...crew } = await connectMember();
    client.network.setSignal(false);
    const texts = await postTexts(crew, MESSAGE_PAGE_SIZE + 1);
    client.network.setSignal(true);
    await client.waitForTexts(crew.crewId, texts);
  });

  test('a push that follows a missed one fetches both', async () => {
    const { client, ...crew } = await connectMember();
    client.network.dropCount = 1;
    await client.waitForTexts(crew.crewId, await postTexts(crew, 2));
  });

  test('a silent socket is replaced', async () => {
    const { client, ...crew } = await connectMember();
    client.network.silenceSockets();
    const texts = await postTexts(crew, 2);

    await client.clock.advance(3 * HEARTBEAT_INTERVAL_MS);

    await client.waitForTexts(crew.crewId, texts);
    await waitForAssertion(() => expect(client.network.readyCount).toBe(2));
  });

  test('the socket reconnects after the access token has expired', async () => {
    const { client } = await connectMember();
    client.network.setSignal(false);
    server.advanceClock(HOUR_MS);
    onTestFinished(() => server.advanceClock(-HOUR_MS));
    client.network.setSignal(true);
    await client.store.catchUpLoop.runNow();

    await waitForAssertion(async () => {
      await client.clock.advance(SECOND_MS);
      expect(client.network.readyCount).toBeGreaterThan(1);
    });
  });

  test('messages sent after the server lost its latest ones still arrive', async () => {
    const { client, owner, crewId } = await connectMember();
    const database = addMessageTables(server.context.database);
    const { lastEventMs } = (await client.store.cache.listConversations()).find(({ crew }) => crew);
    await postMessage(server, owner, crewId, 'Lost in a restore');
    await client.waitForTexts(crewId, ['Lost in a restore']);
    client.network.setSignal(false);
    await database.deleteFrom('messages').where('conversation_id', '=', crewId).execute();
    await database
      .updateTable('conversations')
      .set({ last_event_ms: lastEventMs })
      .where('id', '=', crewId)
      .execute();

    await postMessage(server, owner, crewId, 'After');
    client.network.setSignal(true);

    await client.waitForTexts(crewId, ['Lost in a restore', 'After']);
  });

  test.each([
    [
      'the user is removed',
      ({ owner, member, crewId }) => removeMember(server, owner, crewId, member),
    ],
    ['the sender is blocked', ({ client, owner }) => client.store.crews.blockUser(owner.user.id)],
    [
      'the sender deletes their account',
      ({ owner }) => server.sendRequest('DELETE', '/auth/user', { session: owner }),
    ],
  ])('messages leave the device when %s', async (_, changeAccess) => {
    const scenario = await connectMember();
    const { client, crewId } = scenario;
    await client.waitForTexts(crewId, await postTexts(scenario, 1));
    await changeAccess(scenario);
    await client.waitForTexts(crewId, []);
  });

  test("other senders' messages are fetched again after a block", async () => {
    const { client, owner, member, crewId } = await connectMember();
    await postMessage(server, member, crewId, 'Own');
    await postMessage(server, owner, crewId, 'Blocked');
    await client.waitForUnreadCount(1);
    await client.store.markRead(crewId);
    await client.store.crews.blockUser(owner.user.id);
    await client.waitForTexts(crewId, ['Own']);
  });
});

describe('unread counts', () => {
  test("the user's own messages do not count", async () => {
    const { client, ...crew } = await connectMember();
    await postMessage(server, crew.member, crew.crewId, 'Own');
    await client.waitForTexts(crew.crewId, ['Own', ...(await postTexts(crew, 2))]);
    await client.store.conversations.run();
    await client.waitForUnreadCount(2);
  });

  test("reading offline clears the count on the user's other device once there is signal", async () => {
    const { client, ...crew } = await connectMember();
    const otherClient = await openMessageClient(server.url, crew.member);
    await postTexts(crew, 2);
    await Promise.all([client.waitForUnreadCount(2), otherClient.waitForUnreadCount(2)]);
    client.network.setSignal(false);

    await client.store.markRead(crew.crewId);
    await client.waitForUnreadCount(0);
    client.network.setSignal(true);

    await otherClient.waitForUnreadCount(0);
  });
});

describe('history on a new device', async () => {
  const { member, crewId, owner } = await createCrewOfTwo(server);
  const texts = await postTexts({ owner, crewId }, 2 * MESSAGE_PAGE_SIZE + 5);
  await server.sendRequest('PUT', `/conversations/${crewId}/read-marker`, {
    session: member,
    body: { readUntilMs: Number.MAX_SAFE_INTEGER },
  });

  async function openThread(client) {
    const thread = new Thread(client.store, crewId, client.crashReporter);
    onTestFinished(thread.query.start());
    await client.store.conversations.run();
    await waitForThreadPages(thread, 1);
    return thread;
  }

  function waitForThreadPages(thread, pageCount) {
    const expected = texts.slice(-pageCount * MESSAGE_PAGE_SIZE).reverse();
    return waitForAssertion(() => expect(getTexts(thread.query.result)).toEqual(expected));
  }

  async function exportCrew(client) {
    let json;
    await createMessageArchiveSource(client.store)(async (_, content) => (json = content));
    return JSON.parse(json).find(({ name }) => name === 'Test crew');
  }

  test('a thread pages back to the first message', async () => {
    const thread = await openThread(await openMessageClient(server.url, member));
    for (const pageCount of [2, 3]) {
      await thread.loadOlderMessages();
      await waitForThreadPages(thread, pageCount);
    }
    await waitForAssertion(() => expect(thread.hasOlderMessages).toBe(false));
  });

  test('paging past the stored messages fails with no signal', async () => {
    const client = await openMessageClient(server.url, member);
    const thread = await openThread(client);
    client.network.setSignal(false);
    await thread.loadOlderMessages();
    expect(thread.historyStatus).toBe('failed');
  });

  test('the export fetches the whole history', async () => {
    const { isComplete, messages } = await exportCrew(await openMessageClient(server.url, member));
    expect(isComplete).toBe(true);
    expect(messages.map(({ text }) => text)).toEqual(texts);
  });

  test('an offline export says that it is incomplete', async () => {
    const client = await openMessageClient(server.url, member);
    client.network.setSignal(false);
    const { isComplete, messages } = await exportCrew(client);
    expect(isComplete).toBe(false);
    expect(messages).toHaveLength(MESSAGE_PAGE_SIZE);
  });
});

test('a round of record sync does not reload the conversations', async () => {
  const { client } = await connectMember();
  const listConversations = vi.spyOn(client.store.cache, 'listConversations');

  await client.sync.flushRecords();

  expect(listConversations).not.toHaveBeenCalled();
});
