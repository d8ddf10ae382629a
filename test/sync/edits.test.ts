import { createSpotFields } from '@fishing-chart/core/test-support/spotFields';
import { DAY_MS } from '@fishing-chart/core/time/durations';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { losePushReply, syncClients } from '../support/SyncClient';
import { listArchivedNames, openTwoDevices, startManualClockServer } from './twoDevices';

const server = await startManualClockServer();
afterAll(() => server.stop());

let devices, phone, tablet, spotId;
beforeEach(async () => {
  devices = await openTwoDevices(server);
  ({ phone, tablet, spotId } = devices);
});

describe('edits', () => {
  test('an edit of the current version wins, whatever the clock says', async () => {
    await devices.editSpot(phone, { name: 'First' });
    await syncClients(phone, tablet);

    tablet.clockSkewMs = -365 * DAY_MS;
    await devices.editSpot(tablet, { name: 'Second' }, 0);
    tablet.clockSkewMs = 0;
    await syncClients(tablet, phone);

    await devices.expectSpotOnBoth({ name: 'Second' });
    expect((await phone.getSummary()).conflicts).toEqual([]);
  });

  test('concurrent edits to different fields both survive', async () => {
    await devices.editSpot(phone, { name: 'Renamed' });
    await devices.editSpot(tablet, { depthM: 18 }, 0);

    await syncClients(phone, tablet);

    await devices.expectSpotOnBoth({ name: 'Renamed', depthM: 18 });
  });

  test('a position is one field', async () => {
    const { lat, lon } = createSpotFields().position;
    await devices.editSpot(phone, { position: { lat: -37, lon } });
    await devices.editSpot(tablet, { position: { lat, lon: 176 } });

    await syncClients(phone, tablet);

    await devices.expectSpotOnBoth({ position: { lat, lon: 176 } });
  });

  test('the later edit wins against a clock that is a day ahead', async () => {
    phone.clockSkewMs = DAY_MS;
    await devices.editSpot(phone, { name: 'Earlier' });
    await devices.editSpot(tablet, { name: 'Later' });

    await syncClients(tablet, phone);

    await devices.expectSpotOnBoth({ name: 'Later' });
  });

  test('a suspension during a request does not backdate later edits', async () => {
    await phone.syncRecords(async (sendRequest) => {
      const response = await sendRequest();
      server.advanceClock(DAY_MS);
      return response;
    });
    await devices.editSpot(tablet, { name: 'Earlier' });
    await devices.editSpot(phone, { name: 'Later' });

    await syncClients(tablet, phone);

    await devices.expectSpotOnBoth({ name: 'Later' });
  });

  test('an edit of another field does not make a field later', async () => {
    await devices.editSpot(phone, { name: 'Earlier' });
    await devices.editSpot(tablet, { name: 'Later' });
    await devices.editSpot(phone, { note: 'Latest' });

    await syncClients(tablet, phone);

    await devices.expectSpotOnBoth({ name: 'Later', note: 'Latest' });
  });

  test('the losing value is in the history of both devices', async () => {
    await devices.editSpot(phone, { name: 'Earlier' });
    await devices.editSpot(tablet, { name: 'Later' });

    await syncClients(phone, tablet);

    expect(await listArchivedNames(phone)).toContain('Earlier');
    expect(await listArchivedNames(tablet)).toContain('Earlier');
  });

  test('a retry after a lost reply does not undo a later edit', async () => {
    await devices.editSpot(phone, { name: 'Earlier' });
    await expect(phone.syncRecords(losePushReply)).rejects.toThrow();
    await tablet.syncRecords();
    await devices.editSpot(tablet, { name: 'Later' });

    await syncClients(tablet, phone);

    await devices.expectSpotOnBoth({ name: 'Later' });
  });

  test('a device does not conflict with its own unacknowledged edit', async () => {
    await devices.editSpot(phone, { name: 'First' });
    await expect(phone.syncRecords(losePushReply)).rejects.toThrow();
    await devices.editSpot(phone, { name: 'Second' }, 100);

    await phone.syncRecords();

    expect((await phone.getSummary()).conflicts).toEqual([]);
  });
});

describe('edits in the same second', () => {
  beforeEach(async () => {
    await devices.editSpot(phone, { name: 'From phone' });
    await devices.editSpot(tablet, { name: 'From tablet' }, 999);
    await syncClients(phone, tablet);
  });

  test('are a conflict on the device that synced second', async () => {
    expect((await tablet.getSummary()).conflicts).toMatchObject([
      { id: spotId, fieldName: 'name', localValue: 'From tablet', remoteValue: 'From phone' },
    ]);
    expect((await tablet.spots.getSyncStatus(spotId)).state).toBe('conflict');
  });

  test.each(['From phone', 'From tablet'])('end with the choice of "%s"', async (name) => {
    await tablet.status.resolveConflict((await tablet.getSummary()).conflicts[0], name);
    await syncClients(tablet, phone);

    await devices.expectSpotOnBoth({ name });
    expect((await tablet.getSummary()).conflicts).toEqual([]);
  });

  test('are settled by a later edit on the other device', async () => {
    await devices.editSpot(phone, { name: 'Settled' });
    await syncClients(phone, tablet);

    expect((await tablet.getSummary()).conflicts).toEqual([]);
  });
});
