import { inspectPhoto } from '@fishing-chart/server/test-support/catchPhotos';
import { listConversations, readTexts } from '@fishing-chart/server/test-support/messages';
import { pullRecords } from '@fishing-chart/server/test-support/syncRecords';
import type { TestServer } from '@fishing-chart/server/test-support/testServer';
import { beforeEach, expect, test } from 'vitest';
import { launchSnapshotPhone, startSnapshotServer } from './openSnapshot';

const STORED_MESSAGES = ['Ka pai, see you at six', 'spot', 'set', 'catch'];

let server: TestServer;
let session;

beforeEach(async () => {
  server = await startSnapshotServer('version1');
  const body = { email: 'skipper@example.com', password: 'snapshot password' };
  session = (await server.sendRequest('POST', '/auth/signin', { body })).body;
});

async function listRecords() {
  const { records } = (await pullRecords(server, session)).body;
  return records.sort((first, second) => first.kind.localeCompare(second.kind));
}

async function listCrewMessages() {
  const [crew] = await listConversations(server, session);
  return readTexts(server, session, crew.id);
}

test('the dump holds each kind of record', async () => {
  expect(await listRecords()).toMatchObject([
    { kind: 'catch', fields: { species: 'Snapper', weightKg: 1.6 } },
    { kind: 'preferences', fields: { depthUnit: 'ft', safeDepthM: 3 } },
    { kind: 'setMembership' },
    { kind: 'spot', fields: { name: 'Tāmure reef', position: { lat: -36.788, lon: 174.806 } } },
    { kind: 'spot', fields: null },
    { kind: 'spot', fields: { name: 'Gannet patch' } },
    { kind: 'spotSet', fields: { name: 'Summer' } },
    { kind: 'trackChunk', fields: { index: 0 } },
    { kind: 'trip', fields: { name: 'Fri 8 Jan 2027', endedAtMs: 1799366460000 } },
  ]);
});

test("the dump holds the crew's messages", async () => {
  expect(await listCrewMessages()).toEqual(STORED_MESSAGES);
});

test("the media directory holds the catch's photo", async () => {
  const [fish] = await listRecords();
  const response = await fetch(`${server.url}/media/catches/${fish.id}`, {
    headers: { authorization: `Bearer ${session.accessToken}` },
  });
  expect(await inspectPhoto(new Uint8Array(await response.arrayBuffer()))).toMatchObject({
    width: 40,
    height: 30,
  });
});

test("the snapshot's phone sends its unsynced work, with its stored session", async () => {
  const phone = await launchSnapshotPhone('version1');
  phone.serverUrl = server.url;

  await phone.syncAll();

  const titles = (await listRecords()).map(({ fields }) => fields?.name ?? fields?.species);
  expect(titles).toEqual(expect.arrayContaining(['Unsynced mark', 'Kahawai']));
  expect(await listCrewMessages()).toEqual([...STORED_MESSAGES, 'Heading home']);
  expect(await server.context.photoStorage.listStoredPhotoIds(session.user.id)).toHaveLength(2);
});
