import { KeyValueStore } from '@fishing-chart/app/data/KeyValueStore';
import { createCatchArchiveSource } from '@fishing-chart/app/features/catches/catchArchive';
import { openCatchLog } from '@fishing-chart/app/features/catches/openCatchLog';
import { removeUnusedPhotos } from '@fishing-chart/app/features/catches/photos/removeUnusedPhotos';
import { SpotStore } from '@fishing-chart/app/features/spots/SpotStore';
import { MemoryFiles } from '@fishing-chart/app/test-support/MemoryFiles';
import { createCatchFields } from '@fishing-chart/core/test-support/catchFields';
import { DAY_MS } from '@fishing-chart/core/time/durations';
import { executeStatement } from '@fishing-chart/server/database/provision';
import {
  createGeotaggedPhoto,
  fillPhotoQuota,
  inspectPhoto,
  pushCatch,
} from '@fishing-chart/server/test-support/catchPhotos';
import { startTestServer } from '@fishing-chart/server/test-support/testServer';
import { afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { SyncClient } from '../support/SyncClient';

const POLL_OPTIONS = { timeout: 15_000 };

let server, userId;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  userId = (await server.createUser()).user.id;
});

/** Its photo requests fail while `hasSignal` is false. It uploads only in `syncAll`. */
async function openPhone() {
  const client = await SyncClient.signIn(server, userId);
  const files = new MemoryFiles();
  const { network } = client.device;
  const { fetch: sendRequest } = network;
  const state = { hasSignal: true };
  network.fetch = async (path, init) => {
    if (!state.hasSignal && path.startsWith('/media'))
      throw new TypeError('Network request failed');
    return sendRequest(path, init);
  };
  const log = await openCatchLog({
    api: client.api,
    device: { ...client.device, files },
    keyValues: await KeyValueStore.open(client.records.database),
    packs: {},
    records: client.records,
    sync: client.engine,
    tides: {},
    userId,
  });
  onTestFinished(() => log.close());

  async function addPhoto(bytes?: Uint8Array) {
    bytes ??= await createGeotaggedPhoto(40, 30);
    return log.photoLibrary.addPhoto({ full: bytes, thumbnail: bytes });
  }

  return Object.assign(state, log, {
    client,
    addPhoto,
    logCatch: async (bytes?: Uint8Array) =>
      log.catches.createCatch(createCatchFields({ photoId: await addPhoto(bytes) })),
    /** Returns the ids of the photos that the server then holds. */
    async syncAll() {
      await client.engine.syncNow();
      return server.context.photoStorage.listStoredPhotoIds(userId);
    },
  });
}

test('a failed upload stays pending and is retried', async () => {
  const phone = await openPhone();
  const { id, photoId } = await phone.logCatch();
  phone.hasSignal = false;
  expect(await phone.syncAll()).toEqual([]);
  expect(phone.photoSync.unsentUploads.get(id).rejection).toBeNull();

  phone.hasSignal = true;

  expect(await phone.syncAll()).toEqual([photoId]);
});

test('a photo that a full account refused is uploaded by a retry once there is space', async () => {
  const session = await server.createUser();
  userId = session.user.id;
  const [oldCatchId] = await fillPhotoQuota(server, session);
  const phone = await openPhone();
  const { photoId } = await phone.logCatch();
  await phone.syncAll();
  const [rejection] = (await phone.client.getSummary()).rejections;
  expect(rejection.reason).toContain('for photos is full');

  await pushCatch(server, session, oldCatchId, null);
  await phone.client.status.retryRejection(rejection);

  expect(await phone.syncAll()).toContain(photoId);
});

test('a refused photo shows its reason and does not block the next', async () => {
  const phone = await openPhone();
  const refused = await phone.logCatch(Buffer.from('damaged'));
  const { photoId } = await phone.logCatch();

  expect(await phone.syncAll()).toEqual([photoId]);
  expect(phone.photoSync.unsentUploads.get(refused.id).rejection).toMatch(/readable photo/);
});

test('a photo replaced before its upload is superseded', async () => {
  const phone = await openPhone();
  const { id } = await phone.logCatch();
  const photoId = await phone.addPhoto();

  await phone.catches.updateCatch(id, { photoId });

  expect(await phone.syncAll()).toEqual([photoId]);
});

test('a catch deleted before its upload leaves nothing pending', async () => {
  const phone = await openPhone();
  await phone.catches.collection.delete((await phone.logCatch()).id);

  expect(await phone.syncAll()).toEqual([]);
  await expect.poll(() => phone.photoSync.unsentUploads.size, POLL_OPTIONS).toBe(0);
});

test('a restored catch uploads its photo again', async () => {
  const phone = await openPhone();
  const { id, photoId } = await phone.logCatch();
  await phone.syncAll();
  await phone.catches.collection.delete(id);
  expect(await phone.syncAll()).toEqual([]);

  await phone.catches.collection.restoreMany([id]);

  await expect.poll(phone.syncAll, POLL_OPTIONS).toEqual([photoId]);
});

test('a restored server is sent the photos that it lost', async () => {
  const phone = await openPhone();
  const { photoId } = await phone.logCatch();
  await phone.syncAll();

  await executeStatement(
    server.context.databaseUrl,
    'TRUNCATE catch_photos, records, sync_commits, sync_counters',
  );

  await expect.poll(phone.syncAll, POLL_OPTIONS).toEqual([photoId]);
});

test('a new phone downloads thumbnails unasked, and no full photos', async () => {
  const phone = await openPhone();
  const { photoId } = await phone.logCatch();
  await phone.syncAll();
  const { photoLibrary, syncAll } = await openPhone();

  await syncAll();

  await expect
    .poll(() => photoLibrary.listPhotoIds('thumbnail'), POLL_OPTIONS)
    .toEqual(new Set([photoId]));
  expect(await photoLibrary.listPhotoIds('full')).toEqual(new Set());
});

test('a deleted catch’s photo stays on the phone while it can be restored', async () => {
  const phone = await openPhone();
  const { id, photoId } = await phone.logCatch();
  await phone.addPhoto();
  await phone.catches.collection.delete(id);
  async function listPhotosAfter(dayCount) {
    server.advanceClock(dayCount * DAY_MS);
    await phone.syncAll();
    await removeUnusedPhotos(phone.client.records.database, phone.photoLibrary);
    return [...(await phone.photoLibrary.listPhotoIds('full'))];
  }

  expect(await listPhotosAfter(29)).toEqual([photoId]);
  expect(await listPhotosAfter(2)).toEqual([]);
});

describe('the export from a new phone', () => {
  async function exportFiles(hasSignal: boolean) {
    const phone = await openPhone();
    const { id } = await phone.logCatch();
    await phone.syncAll();
    const newPhone = await openPhone();
    newPhone.hasSignal = hasSignal;
    await newPhone.syncAll();

    const contents = {};
    const spots = await SpotStore.open(newPhone.client.records);
    const addFiles = createCatchArchiveSource(newPhone.catches, spots, newPhone.photoLibrary);
    await addFiles(async (name, content) => void (contents[name] = content));
    return { contents, photoName: `photos/${id}.jpg` };
  }

  test('holds the catches and their photos', async () => {
    const { contents, photoName } = await exportFiles(true);

    expect(contents['catches.csv']).toContain(
      `2026-12-20T18:00:00.000Z,Snapper,,,,,Kept,,,,,,,${photoName}`,
    );
    expect(await inspectPhoto(contents[photoName])).toMatchObject({ width: 30, height: 40 });
  });

  test('lists the photos that it could not download', async () => {
    const { contents, photoName } = await exportFiles(false);

    expect(contents['MISSING PHOTOS.txt']).toContain(photoName);
  });
});
