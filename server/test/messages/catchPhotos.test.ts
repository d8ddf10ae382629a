import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import {
  createCatchWithPhoto,
  createGeotaggedPhoto,
  getLinkPath,
  pushCatch,
  uploadPhoto,
} from '../support/catchPhotos';
import {
  acceptInvite,
  createCatchCard,
  createCrew,
  createCrewOfTwo,
  getCrewCode,
  postMessage,
  removeMember,
} from '../support/messages';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

async function createCrewWithPhoto() {
  const crew = await createCrewOfTwo(server);
  const photo = await createCatchWithPhoto(server, crew.owner);
  const path = `/media/catches/${photo.catchId}/link?ownerId=${crew.owner.user.id}&photoId=${photo.photoId}`;
  return {
    ...crew,
    ...photo,
    sendCard: (session) => postMessage(server, session, crew.crewId, createCatchCard(photo)),
    requestLink: (session) => server.sendRequest('GET', path, { session }),
  };
}

test("a member's photo link stops working when they are removed", async () => {
  const { owner, member, crewId, sendCard, requestLink } = await createCrewWithPhoto();
  await sendCard(owner);
  const linkPath = getLinkPath((await requestLink(member)).body.url);
  expect((await server.sendRequest('GET', linkPath)).status).toBe(200);

  await removeMember(server, owner, crewId, member);

  expect((await server.sendRequest('GET', linkPath)).status).toBe(404);
});

test("a member of the sender's other crew cannot read the photo", async () => {
  const { owner, sendCard, requestLink } = await createCrewWithPhoto();
  const otherMate = await server.createUser();
  await createCrew(server, owner, otherMate);
  await sendCard(owner);
  expect((await requestLink(otherMate)).status).toBe(404);
});

test('a member who joined after the card was sent cannot read the photo', async () => {
  const { owner, crewId, sendCard, requestLink } = await createCrewWithPhoto();
  const newMember = await server.createUser();
  await sendCard(owner);
  await acceptInvite(server, newMember, await getCrewCode(server, owner, crewId));
  expect((await requestLink(newMember)).status).toBe(404);
});

test('a card grants no access to a photo that later replaces its own', async () => {
  const { owner, member, catchId, photoId, sendCard } = await createCrewWithPhoto();
  await sendCard(owner);
  const replacementId = randomUUID();
  await pushCatch(server, owner, catchId, { photoId: replacementId });
  expect((await uploadPhoto(server, owner, catchId, await createGeotaggedPhoto())).status).toBe(
    204,
  );

  for (const query of ['', `&photoId=${photoId}`, `&photoId=${replacementId}`]) {
    const path = `/media/catches/${catchId}?ownerId=${owner.user.id}${query}`;
    expect((await server.sendRequest('GET', path, { session: member })).status).toBe(404);
  }
});

test("a card that names another user's catch grants nothing", async () => {
  const { member, sendCard, requestLink } = await createCrewWithPhoto();
  expect((await sendCard(member)).status).toBe(200);
  expect((await requestLink(member)).status).toBe(404);
});
