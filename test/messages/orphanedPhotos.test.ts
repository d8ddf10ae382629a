import { PhotoLibrary } from '@fishing-chart/app/features/catches/photos/PhotoLibrary';
import { removeOrphanedPhotos } from '@fishing-chart/app/features/messages/removeOrphanedPhotos';
import { MemoryFiles } from '@fishing-chart/app/test-support/MemoryFiles';
import { createCatchWithPhoto } from '@fishing-chart/server/test-support/catchPhotos';
import {
  createCatchCard,
  createCrewOfTwo,
  postMessage,
  removeMember,
} from '@fishing-chart/server/test-support/messages';
import { startTestServer } from '@fishing-chart/server/test-support/testServer';
import { afterAll, expect, test } from 'vitest';
import { openMessageClient } from '../support/messageClient';

const server = await startTestServer();
afterAll(() => server.stop());

async function receivePhoto() {
  const crew = await createCrewOfTwo(server);
  const photo = await createCatchWithPhoto(server, crew.owner);
  await postMessage(server, crew.owner, crew.crewId, createCatchCard(photo));
  const { api, store } = await openMessageClient(server.url, crew.member);
  const files = new MemoryFiles();
  const library = new PhotoLibrary(files, api, crew.member.user.id);
  await library.ensureDownloaded({ ...photo, ownerId: crew.owner.user.id }, 'full');
  return { ...crew, store, files, library };
}

test('a received photo stays while its card does', async () => {
  const { store, files, library } = await receivePhoto();
  await removeOrphanedPhotos(store.cache, library);
  expect(files.contents.size).toBe(1);
});

test("a removed member loses the crew's photos and keeps their own", async () => {
  const { owner, member, crewId, store, files, library } = await receivePhoto();
  const ownPhoto = Uint8Array.of(1);
  await library.addPhoto({ full: ownPhoto, thumbnail: ownPhoto });
  await removeMember(server, owner, crewId, member);
  await store.catchUpLoop.runNow();

  await removeOrphanedPhotos(store.cache, library);

  expect([...files.contents.values()]).toEqual([ownPhoto, ownPhoto]);
});
