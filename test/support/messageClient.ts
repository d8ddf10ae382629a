import { Database } from '@fishing-chart/app/data/Database';
import { RecordStore } from '@fishing-chart/app/data/records/RecordStore';
import { SyncEngine } from '@fishing-chart/app/data/sync/SyncEngine';
import { SessionStore } from '@fishing-chart/app/features/account/SessionStore';
import { MessageStore } from '@fishing-chart/app/features/messages/MessageStore';
import { ManualClock } from '@fishing-chart/app/test-support/ManualClock';
import { createMemorySql } from '@fishing-chart/app/test-support/nodeSql';
import type { Session } from '@fishing-chart/core/api/accounts';
import { getTexts } from '@fishing-chart/server/test-support/messages';
import { expect, onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';

/** The real network, with faults that a test can switch on. */
class TestNetwork {
  /** Pushed messages to discard before delivering any more. */
  dropCount = 0;
  readyCount = 0;

  private hasSignal = true;
  private readonly sockets: WebSocket[] = [];
  private readonly listeners = new Set<(isConnected: boolean) => void>();

  constructor(public serverUrl: string) {}

  setSignal(hasSignal: boolean) {
    this.hasSignal = hasSignal;
    if (!hasSignal) for (const socket of this.sockets.splice(0)) socket.terminate();
    for (const listener of this.listeners) listener(hasSignal);
  }

  /** As when signal fades: the open sockets deliver nothing more, and do not close. */
  silenceSockets() {
    for (const socket of this.sockets) socket.removeAllListeners('message');
  }

  fetch(url, init) {
    return this.hasSignal ? fetch(url, init) : Promise.reject(new TypeError('No signal'));
  }

  openSocket(url, { onOpen, onMessage, onClose }) {
    const socket = new WebSocket(url).on('open', onOpen).on('close', onClose);
    socket.on('error', () => {});
    socket.on('message', (data) => {
      const { type } = JSON.parse(String(data));
      if (type === 'ready') this.readyCount++;
      if (type === 'message' && this.dropCount > 0) this.dropCount--;
      else onMessage(String(data));
    });
    this.sockets.push(socket);
    if (!this.hasSignal) socket.terminate();
    return socket;
  }

  watchConnectivity(listener) {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}

export function waitForAssertion(assertion: () => unknown) {
  return vi.waitFor(assertion, { timeout: 60_000 });
}

/** The app's real message stores on SQLite, caught up and connected. Its clock is manual. */
export async function openMessageClient(serverUrl: string, serverSession: Session) {
  const errors: unknown[] = [];
  const network = new TestNetwork(serverUrl);
  const device = {
    network,
    clock: new ManualClock(Date.now()),
    sql: createMemorySql(),
    crashReporter: { reportError: (error) => errors.push(error) },
    lifecycle: { isForeground: () => true, watchForeground: () => () => {} },
    keychain: { getSecret: async () => null, setSecret: async () => {} },
  };
  const userId = serverSession.user.id;
  const session = await SessionStore.open(device);
  await session.startSession(serverSession);
  const database = await Database.open(device.sql, 'account.db');
  const records = await RecordStore.open(database, device.clock);
  const api = session.createApiClient(userId);
  const sync = new SyncEngine(device, records, api, session);
  const store = await MessageStore.open({ device, session, records, sync, userId });
  sync.start();
  onTestFinished(async () => {
    sync.stop();
    store.close();
    await database.close();
    expect(errors).toEqual([]);
  });
  await waitForAssertion(() => expect(network.readyCount).toBe(1));
  await store.catchUpLoop.runNow();

  /** Oldest first. */
  const readMessages = async (id: string) => (await store.cache.listMessages(id)).reverse();
  return {
    ...device,
    api,
    database,
    session,
    store,
    sync,
    readMessages,
    sendText: (id: string, text: string) => store.outbox.sendMessage(id, { kind: 'text', text }),
    waitForTexts: (id: string, expected: string[]) =>
      waitForAssertion(async () => expect(getTexts(await readMessages(id))).toEqual(expected)),
    waitForStatuses: (id: string, expected: string[]) =>
      waitForAssertion(async () =>
        expect((await readMessages(id)).map(({ status }) => status)).toEqual(expected),
      ),
    waitForUnreadCount: (expected: number) =>
      waitForAssertion(() => expect(store.unreadCount).toBe(expected)),
  };
}
