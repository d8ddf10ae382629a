import { createSpotFields } from '@fishing-chart/core/test-support/spotFields';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { syncClients } from '../support/SyncClient';
import { openTwoDevices, startManualClockServer } from './twoDevices';

const server = await startManualClockServer();
server.context.recordHooks.setSigner('spot', (_, spot) => `signed ${spot.name}`);
afterAll(() => server.stop());

let devices, phone, tablet, spotId;
beforeEach(async () => {
  devices = await openTwoDevices(server);
  ({ phone, tablet, spotId } = devices);
});

describe('a rejected record', () => {
  test('is listed, and the rest sync', async () => {
    await phone.records.database.execute(
      "UPDATE spots SET fields = json_set(fields, '$.color', 1)",
    );
    await devices.editSpot(phone, { name: 'From a newer app' });
    const other = await phone.spots.create(createSpotFields());

    await syncClients(phone, tablet);

    expect((await phone.getSummary()).rejections).toMatchObject([
      { title: 'From a newer app', reason: expect.stringContaining('color') },
    ]);
    expect(await tablet.spots.get(other.id)).toEqual(other);
  });

  test('is isolated when it makes the server refuse the whole page', async () => {
    await phone.spots.createMany(Array(5).fill(createSpotFields()));
    await phone.spots.createIfAbsent('not-a-uuid', createSpotFields());
    await phone.spots.createMany(Array(5).fill(createSpotFields()));

    await phone.syncRecords();

    expect(await phone.getSummary()).toMatchObject({
      unsyncedCount: 1,
      rejections: [{ id: 'not-a-uuid' }],
    });
  });
});

describe("the server's signature", () => {
  test('reaches the writer and the other device', async () => {
    const expected = { state: 'synced', signature: 'signed Original' };
    expect(await phone.spots.getSyncStatus(spotId)).toEqual(expected);
    expect(await tablet.spots.getSyncStatus(spotId)).toEqual(expected);
  });

  test('is not attached to a spot that changed while it was in flight', async () => {
    await devices.editSpot(phone, { name: 'Sent' });
    let pushCount = 0;

    const round = phone.syncRecords(async (sendRequest, method) => {
      if (method !== 'POST') return sendRequest();
      if (++pushCount > 1) throw new TypeError('Network request failed');
      await devices.editSpot(phone, { name: 'Changed in flight' });
      return sendRequest();
    });

    await expect(round).rejects.toThrow();
    expect(await phone.spots.getSyncStatus(spotId)).toEqual({ state: 'local', signature: null });
  });
});
