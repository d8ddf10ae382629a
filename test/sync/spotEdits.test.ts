import { SpotStore } from '@fishing-chart/app/features/spots/SpotStore';
import { createSpotFields } from '@fishing-chart/core/test-support/spotFields';
import { startTestServer, type TestServer } from '@fishing-chart/server/test-support/testServer';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { SyncClient, syncClients } from '../support/SyncClient';

let server: TestServer;
let phone, tablet, phoneSpots, spotId;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

beforeEach(async () => {
  const { user } = await server.createUser();
  phone = await SyncClient.signIn(server, user.id);
  tablet = await SyncClient.signIn(server, user.id);
  phoneSpots = await SpotStore.open(phone.records);
  spotId = (await phone.spots.create(createSpotFields({ name: 'Reef' }))).id;
  await syncClients(phone, tablet);
  await tablet.spots.update(spotId, { name: 'North reef' });
  await syncClients(phone, tablet);
});

test("saving an edit keeps another device's change to an untouched field", async () => {
  await phoneSpots.collection.restoreAndUpdate(spotId, { note: 'Dusk' });
  await syncClients(phone, tablet);

  expect(await tablet.spots.get(spotId)).toMatchObject({ name: 'North reef', note: 'Dusk' });
});

test('saving an edit of a spot that another device deleted restores its last values', async () => {
  await tablet.spots.delete(spotId);
  await syncClients(phone, tablet);

  await phoneSpots.collection.restoreAndUpdate(spotId, { note: 'Dusk' });
  await syncClients(phone, tablet);

  expect(await tablet.spots.get(spotId)).toMatchObject({ name: 'North reef', note: 'Dusk' });
});
