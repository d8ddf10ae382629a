import { createSpotFields } from '@fishing-chart/core/test-support/spotFields';
import { MINUTE_MS } from '@fishing-chart/core/time/durations';
import { observable, runInAction } from 'mobx';
import { describe, expect, test, vi } from 'vitest';
import { RefusedError, SignInRequiredError, UnreachableError } from '../../../src/data/apiErrors';
import { SyncEngine } from '../../../src/data/sync/SyncEngine';
import { SyncStatusStore } from '../../../src/features/sync/SyncStatusStore';
import { openSpotRecords } from '../../support/spotRecords';

/** The server has no records, and fails every request while `api.error` is set. */
async function createEngine(error: Error | null = null) {
  const { clock, records, spots } = await openSpotRecords();
  const startMs = clock.now();
  const requestTimesS = [];
  const api = {
    error,
    async requestJson() {
      requestTimesS.push((clock.now() - startMs) / 1000);
      if (api.error) throw api.error;
      return {
        status: 'ok',
        serverTimeMs: clock.now(),
        cursor: null,
        records: [],
        rejections: [],
        signatures: [],
      };
    },
  };
  const device = {
    clock,
    crashReporter: { reportError: vi.fn() },
    lifecycle: { isForeground: vi.fn(() => true), watchForeground: () => () => {} },
    network: { watchConnectivity: vi.fn(() => () => {}) },
  };
  const session = observable({ needsSignIn: false });
  const engine = new SyncEngine(device, records, api, session);
  const status = new SyncStatusStore(records, engine);
  return { api, clock, device, engine, records, requestTimesS, session, spots, status };
}

async function startEngine(error: Error | null = null) {
  const fixture = await createEngine(error);
  fixture.engine.start();
  await fixture.clock.advance(0);
  return fixture;
}

test('retries after 2, 4, 8, 16, 32 and then every 60 s', async () => {
  const { clock, requestTimesS } = await startEngine(new UnreachableError());

  await clock.advance(200_000);

  expect(requestTimesS).toEqual([0, 2, 6, 14, 30, 62, 122, 182]);
});

test('a save syncs at once', async () => {
  const { clock, spots } = await startEngine();

  const { id } = await spots.create(createSpotFields());
  await clock.advance(0);

  expect((await spots.getSyncStatus(id)).state).toBe('synced');
});

test('a save does not shorten a backoff', async () => {
  const { clock, requestTimesS, spots } = await startEngine(new UnreachableError());

  await spots.create(createSpotFields());
  await clock.advance(1000);

  expect(requestTimesS).toEqual([0]);
});

test('a new connection skips the backoff', async () => {
  const { clock, device, requestTimesS } = await startEngine(new UnreachableError());
  await clock.advance(1000);

  device.network.watchConnectivity.mock.calls[0][0](true);
  await clock.advance(0);

  expect(requestTimesS).toEqual([0, 1]);
});

test('polls in the foreground only', async () => {
  const { clock, device, requestTimesS } = await startEngine();

  await clock.advance(MINUTE_MS);
  device.lifecycle.isForeground.mockReturnValue(false);
  await clock.advance(10 * MINUTE_MS);

  expect(requestTimesS).toEqual([0, 60]);
});

test('keeps work while sign-in is needed, and sends it afterwards', async () => {
  const { api, clock, session, spots, status } = await startEngine(new SignInRequiredError());
  runInAction(() => (session.needsSignIn = true));
  await spots.create(createSpotFields());
  await clock.advance(0);
  expect([status.state, await status.describeUnsynced()]).toEqual(['needsSignIn', '1 spot']);

  api.error = null;
  runInAction(() => (session.needsSignIn = false));
  await clock.advance(0);

  expect([status.state, await status.describeUnsynced()]).toEqual(['synced', null]);
});

test.each([
  [new UnreachableError(), 0],
  [new TypeError('a bug'), 1],
])('reports %s to the crash reporter %i times', async (error, expectedCount) => {
  const { device } = await startEngine(error);

  expect(device.crashReporter.reportError).toHaveBeenCalledTimes(expectedCount);
});

test('sends nothing after it is stopped', async () => {
  const { clock, engine, requestTimesS } = await startEngine(new UnreachableError());

  engine.stop();
  await clock.advance(10 * MINUTE_MS);

  expect(requestTimesS).toEqual([0]);
});

describe('a queue', () => {
  async function startQueue(send) {
    const fixture = await createEngine();
    const sentIds = [];
    const queue = fixture.engine.openQueue({
      kind: 'message',
      noun: ['message', 'messages'],
      send,
      onSent: async (_, id) => void sentIds.push(id),
    });
    fixture.engine.start();
    await fixture.clock.advance(0);
    await fixture.records.runTransaction(async (transaction) => {
      await queue.enqueue(transaction, 'first', { body: 'Kia ora' });
      await queue.enqueue(transaction, 'second', { body: 'On my way' });
    });
    await fixture.clock.advance(0);
    return { ...fixture, queue, sentIds };
  }

  test('keeps its order through a transient failure', async () => {
    const send = vi.fn().mockRejectedValueOnce(new RefusedError(503, 'unavailable', 'Try later.'));
    const { clock, sentIds } = await startQueue(send);
    expect(sentIds).toEqual([]);

    await clock.advance(2000);

    expect(sentIds).toEqual(['first', 'second']);
  });

  test('carries on past a rejected entry', async () => {
    const send = vi.fn().mockRejectedValueOnce(new RefusedError(403, 'blocked', 'Not allowed.'));

    const { queue, sentIds } = await startQueue(send);

    expect(sentIds).toEqual(['second']);
    expect((await queue.findUnsent(['first'])).get('first').rejection).toBe('Not allowed.');
  });

  test('sends a rejected entry again on request', async () => {
    const send = vi.fn().mockRejectedValueOnce(new RefusedError(403, 'blocked', 'Not allowed.'));
    const { sentIds, status } = await startQueue(send);
    await status.refresh();

    await status.retryRejection(status.summary.rejections[0]);

    expect(sentIds).toEqual(['second', 'first']);
  });

  test('does not send a cancelled entry', async () => {
    const send = vi.fn().mockRejectedValueOnce(new UnreachableError());
    const { clock, queue, records, sentIds } = await startQueue(send);

    await records.runTransaction((transaction) => queue.cancel(transaction, 'first'));
    await clock.advance(2000);

    expect(sentIds).toEqual(['second']);
  });

  test('does not delay records while it is stalled', async () => {
    const { clock, spots, status } = await startQueue(() => new Promise(() => {}));

    await spots.create(createSpotFields());
    await clock.advance(0);

    expect(await status.describeUnsynced()).toBe('2 messages');
  });
});
