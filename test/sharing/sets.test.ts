import { createSetArchiveSource } from '@fishing-chart/app/features/sets/setArchive';
import { SetStore } from '@fishing-chart/app/features/sets/SetStore';
import { SpotStore } from '@fishing-chart/app/features/spots/SpotStore';
import { createSpotFields } from '@fishing-chart/core/test-support/spotFields';
import { startTestServer, type TestServer } from '@fishing-chart/server/test-support/testServer';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { SyncClient, syncClients } from '../support/SyncClient';

let server: TestServer;
let phone, tablet, setId, bankId, reefId, wreckId;

async function openDevice(userId) {
  const client = await SyncClient.signIn(server, userId);
  const sets = await SetStore.open(client.records, await SpotStore.open(client.records));
  return { client, sets };
}

const syncDevices = () => syncClients(phone.client, tablet.client);

async function expectMembers(expectedNames) {
  await syncDevices();
  for (const { sets } of [phone, tablet]) {
    expect((await sets.getSet(setId)).spots.map(({ name }) => name)).toEqual(expectedNames);
    expect(await sets.listSets()).toMatchObject([{ spotCount: expectedNames.length }]);
  }
}

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

beforeEach(async () => {
  const { user } = await server.createUser();
  [phone, tablet] = [await openDevice(user.id), await openDevice(user.id)];
  [bankId, reefId, wreckId] = await phone.client.spots.createMany(
    ['Bank', 'Reef', 'Wreck'].map((name) =>
      createSpotFields({ name, position: { lat: -36.5, lon: 175 } }),
    ),
  );
  setId = await phone.sets.createSet('Winter', [bankId]);
  await syncDevices();
});

test('two devices that add to one set offline keep both additions', async () => {
  await phone.sets.addSpots(setId, [reefId]);
  await tablet.sets.addSpots(setId, [wreckId]);
  await expectMembers(['Bank', 'Reef', 'Wreck']);
});

test('a spot added on both devices is listed once', async () => {
  await phone.sets.addSpots(setId, [reefId]);
  await tablet.sets.addSpots(setId, [reefId]);
  await expectMembers(['Bank', 'Reef']);
});

test('one removal takes out a spot that both devices added', async () => {
  await phone.sets.addSpots(setId, [reefId]);
  await tablet.sets.addSpots(setId, [reefId]);
  await syncDevices();
  await phone.sets.removeSpots(setId, [reefId]);
  await expectMembers(['Bank']);
});

test('adding a spot survives a removal that the device has not seen', async () => {
  await phone.sets.addSpots(setId, [reefId]);
  await phone.sets.removeSpots(setId, [reefId]);
  await phone.client.syncRecords();
  await tablet.sets.addSpots(setId, [reefId]);
  await expectMembers(['Bank', 'Reef']);
});

test('a deleted spot leaves its set, and returns when it is restored', async () => {
  await phone.client.spots.delete(bankId);
  await expectMembers([]);
  await phone.client.spots.restoreMany([bankId]);
  await expectMembers(['Bank']);
});

test('a restored set has the spots that it had when it was deleted', async () => {
  await phone.sets.addSpots(setId, [reefId]);
  await phone.sets.removeSpots(setId, [bankId]);
  await phone.sets.collection.delete(setId);
  await syncDevices();
  await tablet.sets.collection.restoreMany([setId]);
  await expectMembers(['Reef']);
});

test('renaming a set that another device deleted restores it with its spots', async () => {
  await tablet.sets.collection.delete(setId);
  await syncDevices();
  await phone.sets.collection.restoreAndUpdate(setId, { name: 'Summer' });
  await expectMembers(['Bank']);
  expect(await tablet.sets.getSet(setId)).toMatchObject({ name: 'Summer' });
});

test('the archive lists every set, with names that stay text', async () => {
  await phone.sets.createSet('=Empty', []);
  const addFile = vi.fn();

  await createSetArchiveSource(phone.sets)(addFile);

  expect(addFile).toHaveBeenCalledWith(
    'sets.csv',
    "\ufeffSet,Name,Latitude,Longitude\r\n'=Empty,,,\r\nWinter,Bank,-36.5,175.0\r\n",
  );
});
