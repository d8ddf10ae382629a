import { observable, runInAction } from 'mobx';
import { beforeEach, expect, test, vi } from 'vitest';
import { KeyValueStore } from '../../../src/data/KeyValueStore';
import { IncomingLinks } from '../../../src/features/sharing/IncomingLinks';
import { openMemoryDatabase } from '../../support/nodeSql';

const SPOT_URL = 'https://chart.example/spot#a.b.c';
const SPOT_LINK = { kind: 'spot', fragment: 'a.b.c' };

let keyValues: KeyValueStore;

beforeEach(async () => {
  keyValues = await KeyValueStore.open(await openMemoryDatabase());
});

async function launchApp(user = null) {
  const session = observable({ user });
  const watchIncomingUrls = vi.fn();
  const device = { links: { watchIncomingUrls }, crashReporter: { reportError: vi.fn() } };
  const store = await IncomingLinks.open(device, keyValues, session);
  const [deliverUrl] = watchIncomingUrls.mock.lastCall;
  return { store, deliverUrl, setUser: (newUser) => runInAction(() => (session.user = newUser)) };
}

test('a link waits through a restart and sign-in', async () => {
  (await launchApp()).deliverUrl(SPOT_URL);
  const { store, setUser } = await launchApp();
  setUser({ id: 'first' });
  expect(store.pendingLink).toEqual(SPOT_LINK);
});

test('a dismissed link does not return after a restart', async () => {
  const { store, deliverUrl } = await launchApp();
  deliverUrl(SPOT_URL);
  store.dismissLink();
  expect((await launchApp()).store.pendingLink).toBeNull();
});

test('sign-out discards the link', async () => {
  const { store, deliverUrl, setUser } = await launchApp({ id: 'first' });
  deliverUrl(SPOT_URL);
  setUser(null);
  expect(store.pendingLink).toBeNull();
});

test('another kind of URL does not replace the link', async () => {
  const { store, deliverUrl } = await launchApp();
  deliverUrl(SPOT_URL);
  deliverUrl('file:///marks.gpx');
  expect(store.pendingLink).toEqual(SPOT_LINK);
});
