import { SignInRequiredError, UnreachableError } from '@fishing-chart/app/data/apiErrors';
import { SessionStore } from '@fishing-chart/app/features/account/SessionStore';
import { ManualClock } from '@fishing-chart/app/test-support/ManualClock';
import { DAY_MS, HOUR_MS } from '@fishing-chart/core/time/durations';
import { startTestServer } from '@fishing-chart/server/test-support/testServer';
import { afterAll, describe, expect, test, vi } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

function createDevice() {
  const secrets = new Map();
  return {
    clock: new ManualClock(),
    keychain: {
      getSecret: vi.fn(async (key) => secrets.get(key) ?? null),
      setSecret: vi.fn(async (key, secret) => void secrets.set(key, secret)),
    },
    network: { serverUrl: server.url, fetch: vi.fn(fetch), watchConnectivity: vi.fn() },
  };
}

async function openSignedInStore() {
  const device = createDevice();
  const store = await SessionStore.open(device);
  const session = await server.createUser();
  await store.startSession(session);
  return { device, store, session };
}

function callServer(store) {
  return store.createApiClient(store.user.id).sendRequest({ method: 'GET', path: '/sync/records' });
}

/** Runs `callback` after the server has handled a request to `path`, before the app sees the reply. */
function interceptReply(device, path, callback) {
  device.network.fetch.mockImplementation(async (url, init) => {
    const response = await fetch(url, init);
    if (url.endsWith(path)) await callback();
    return response;
  });
}

function setConnected({ network }, isConnected) {
  network.fetch.mockImplementation(isConnected ? fetch : () => Promise.reject(new TypeError()));
  network.watchConnectivity.mock.lastCall[0](isConnected);
}

describe('a restart', () => {
  test('restores the user with no signal', async () => {
    const { device, session } = await openSignedInStore();
    setConnected(device, false);
    expect((await SessionStore.open(device)).user).toEqual(session.user);
  });

  test('with an unreadable keychain fails instead of signing out', async () => {
    const { device } = await openSignedInStore();
    device.keychain.getSecret.mockRejectedValueOnce(new Error('locked'));
    await expect(SessionStore.open(device)).rejects.toThrow('locked');
  });
});

describe('the session survives', () => {
  test('180 days offshore', async () => {
    const { store } = await openSignedInStore();
    server.advanceClock(180 * DAY_MS);
    await expect(callServer(store)).resolves.toBeUndefined();
  });

  test('a lost refresh reply followed by a restart', async () => {
    const { device, store } = await openSignedInStore();
    server.advanceClock(HOUR_MS);
    interceptReply(device, '/auth/refresh', () => Promise.reject(new TypeError()));
    await expect(callServer(store)).rejects.toThrow(UnreachableError);

    setConnected(device, true);

    await expect(callServer(await SessionStore.open(device))).resolves.toBeUndefined();
  });

  test('a failed keychain write during a refresh', async () => {
    const { device, store } = await openSignedInStore();
    server.advanceClock(HOUR_MS);
    device.keychain.setSecret.mockRejectedValueOnce(new Error('locked'));

    await expect(callServer(store)).rejects.toThrow('locked');
    await expect(callServer(store)).resolves.toBeUndefined();
  });
});

test('concurrent requests share one refresh', async () => {
  const { device, store } = await openSignedInStore();
  server.advanceClock(HOUR_MS);

  await Promise.all([callServer(store), callServer(store), callServer(store)]);

  const refreshCalls = device.network.fetch.mock.calls.filter(([url]) => url.endsWith('/refresh'));
  expect(refreshCalls).toHaveLength(1);
});

test('a revoked session asks for sign-in and keeps its user, also after a restart', async () => {
  const { device, store, session } = await openSignedInStore();
  await server.context.sessions.endSession(session.refreshToken);

  await expect(callServer(store)).rejects.toThrow(SignInRequiredError);

  expect(await SessionStore.open(device)).toMatchObject({ user: session.user, needsSignIn: true });
});

test.each(['/sync/records', '/auth/refresh'])(
  'a request is not retried as an account that signed in during %s',
  async (path) => {
    const { device, store } = await openSignedInStore();
    server.advanceClock(HOUR_MS);
    const otherSession = await server.createUser();
    interceptReply(device, path, () => store.startSession(otherSession));

    await expect(callServer(store)).rejects.toThrow(SignInRequiredError);

    expect(JSON.stringify(device.network.fetch.mock.calls)).not.toContain(otherSession.accessToken);
    expect(store).toMatchObject({ user: otherSession.user, needsSignIn: false });
  },
);

test('a sign-out with no signal reaches the server when signal returns', async () => {
  const { device, store, session } = await openSignedInStore();
  setConnected(device, false);
  await store.signOut();
  expect((await SessionStore.open(device)).user).toBeNull();

  setConnected(device, true);

  await expect
    .poll(() => server.sendRequest('GET', '/sync/records', { session }), { timeout: 30_000 })
    .toMatchObject({ status: 401 });
});

describe('deleting the account', () => {
  test('changes nothing with no signal', async () => {
    const { device, store, session } = await openSignedInStore();
    const eraseAccount = vi.fn();
    setConnected(device, false);

    await expect(store.deleteAccount(session.user.id)).rejects.toThrow(UnreachableError);
    await store.eraseDeletedAccounts(eraseAccount);

    expect(store.user).toEqual(session.user);
    expect(eraseAccount).not.toHaveBeenCalled();
  });

  test('erases its local data once, even if the app was killed first', async () => {
    const { device, store, session } = await openSignedInStore();
    const eraseAccount = vi.fn();
    await store.deleteAccount(session.user.id);

    const restartedStore = await SessionStore.open(device);
    await restartedStore.eraseDeletedAccounts(eraseAccount);
    await restartedStore.eraseDeletedAccounts(eraseAccount);

    expect(eraseAccount).toHaveBeenCalledExactlyOnceWith(session.user.id);
  });
});
