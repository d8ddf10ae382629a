import { DAY_MS } from '@fishing-chart/core/time/durations';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { syncClients } from '../support/SyncClient';
import { listArchivedNames, openTwoDevices, startManualClockServer } from './twoDevices';

const server = await startManualClockServer();
afterAll(() => server.stop());

let devices, phone, tablet, spotId;
beforeEach(async () => {
  devices = await openTwoDevices(server);
  ({ phone, tablet, spotId } = devices);
});

test.each([true, false])(
  'a delete beats a later concurrent edit (delete syncs first: %s)',
  async (isFirst) => {
    await phone.spots.delete(spotId);
    await devices.editSpot(tablet, { name: 'Edited' });

    await (isFirst ? syncClients(phone, tablet) : syncClients(tablet, phone));

    expect(await devices.readServerSpots()).toEqual({ [spotId]: null });
    expect(await tablet.spots.get(spotId)).toBeNull();
    expect(await listArchivedNames(tablet)).toContain('Edited');
  },
);

test('a device that was off for a year does not bring a spot back', async () => {
  await devices.editSpot(tablet, { name: 'Edited' });
  await phone.spots.delete(spotId);
  await phone.syncRecords();
  server.advanceClock(365 * DAY_MS);

  await syncClients(tablet, phone);

  expect(await devices.readServerSpots()).toEqual({ [spotId]: null });
});

test('the other device can restore a deleted spot under its id', async () => {
  await phone.spots.delete(spotId);
  await syncClients(phone, tablet);

  await tablet.spots.restoreMany([spotId]);
  await syncClients(tablet, phone);

  await devices.expectSpotOnBoth({ name: 'Original' });
});

test.each([
  [29, ['Original']],
  [31, []],
])('after %i days of server time the history holds %j', async (dayCount, expectedNames) => {
  await phone.spots.delete(spotId);
  phone.clockSkewMs = 365 * DAY_MS;
  server.advanceClock(dayCount * DAY_MS);

  await phone.syncRecords();

  expect(await listArchivedNames(phone)).toEqual(expectedNames);
});
