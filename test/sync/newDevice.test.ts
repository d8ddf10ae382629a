import { createSpotFields } from '@fishing-chart/core/test-support/spotFields';
import { MINUTE_MS } from '@fishing-chart/core/time/durations';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { syncClients } from '../support/SyncClient';
import { openTwoDevices, startManualClockServer } from './twoDevices';

const server = await startManualClockServer();
afterAll(() => server.stop());

let devices, phone, spotId;
beforeEach(async () => {
  devices = await openTwoDevices(server);
  ({ phone, spotId } = devices);
});

test('a new device gets several pages of spots', async () => {
  await phone.spots.createMany(Array(2100).fill(createSpotFields()));
  const newPhone = await devices.addDevice();

  await syncClients(phone, newPhone);

  expect(await newPhone.spots.select()).toHaveLength(2101);
});

test('a new device does not overwrite chosen preferences with its defaults', async () => {
  await phone.preferences.update({ safeDepthM: 5 });
  server.advanceClock(MINUTE_MS);
  const newPhone = await devices.addDevice();
  await newPhone.preferences.update({ depthUnit: 'ft' });

  await syncClients(phone, newPhone);

  for (const { preferences } of [phone, newPhone]) {
    expect([preferences.safeDepthM, preferences.depthUnit]).toEqual([5, 'ft']);
  }
});

test('an updated app fetches a kind that its earlier release skipped', async () => {
  const oldRelease = await devices.addDevice();
  oldRelease.records.storages.delete('spot');
  await oldRelease.syncRecords();

  await oldRelease.restart();
  await oldRelease.syncRecords();

  expect(await oldRelease.spots.get(spotId)).toMatchObject({ name: 'Original' });
});
