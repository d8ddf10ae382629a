import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { createCatchWithPhoto, fillPhotoQuota, pushCatch } from '../support/catchPhotos';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

async function createFullAccount() {
  const session = await server.createUser();
  return { session, catchIds: await fillPhotoQuota(server, session) };
}

test('a photo counts at least the size of its files', async () => {
  const session = await server.createUser();
  await createCatchWithPhoto(server, session);

  const directory = join(server.mediaDirectory, 'catches', session.user.id);
  const [fullBytes, thumbnailBytes] = readdirSync(directory).map(
    (name) => statSync(join(directory, name)).size,
  );
  expect(
    await server.context.photoStorage.countStoredBytes(session.user.id),
  ).toBeGreaterThanOrEqual(fullBytes + thumbnailBytes);
});

test('a full account refuses another photo', async () => {
  const { session } = await createFullAccount();
  await expect(createCatchWithPhoto(server, session)).rejects.toThrow('5 GB for photos is full');
});

test('a full account does not affect another', async () => {
  await createFullAccount();
  await expect(createCatchWithPhoto(server, await server.createUser())).resolves.toBeDefined();
});

test.each([
  ['deleting a catch', null],
  ['removing a photo from its catch', { photoId: null }],
])('%s frees its space at once', async (_, fields) => {
  const { session, catchIds } = await createFullAccount();
  await pushCatch(server, session, catchIds[0], fields);
  await expect(createCatchWithPhoto(server, session)).resolves.toBeDefined();
});
