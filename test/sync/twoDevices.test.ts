import { createSpotFields } from '@fishing-chart/core/test-support/spotFields';
import { DAY_MS, MINUTE_MS } from '@fishing-chart/core/time/durations';
import { readStoredFieldsById } from '@fishing-chart/server/test-support/syncRecords';
import { startTestServer, type TestServer } from '@fishing-chart/server/test-support/testServer';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { losePushReply, SyncClient, syncClients } from '../support/SyncClient';

let nowMs = Date.UTC(2027, 0, 8);
let server: TestServer;
let userId: string;
let phone: SyncClient;
let tablet: SyncClient;
let spotId: string;

beforeAll(async () => {
  server = await startTestServer({ now: () => nowMs });
  server.context.recordHooks.setSigner('spot', (_, spot) => `signed ${spot.name}`);
});
afterAll(() => server.stop());

beforeEach(async () => {
  userId = (await server.createUser()).user.id;
  phone = await SyncClient.signIn(server, userId);
  tablet = await SyncClient.signIn(server, userId);
  spotId = (await phone.spots.create(createSpotFields({ name: 'Original' }))).id;
  await syncClients(phone, tablet);
});

async function editSpot(client: SyncClient, changes, delayMs = MINUTE_MS) {
  nowMs += delayMs;
  await client.spots.update(spotId, changes);
}

async function expectSpotOnBoth(expected) {
  expect(await phone.spots.get(spotId)).toMatchObject(expected);
  expect(await tablet.spots.get(spotId)).toMatchObject(expected);
}

const listArchivedNames = async (client) =>
  (await client.listVersions()).map(({ fields }) => fields.name);
const readServerSpots = () => readStoredFieldsById(server.context, userId, 'spot');

describe('edits', () => {
  test('an edit of the current version wins, whatever the clock says', async () => {
    await editSpot(phone, { name: 'First' });
    await syncClients(phone, tablet);

    tablet.clockSkewMs = -365 * DAY_MS;
    await editSpot(tablet, { name: 'Second' }, 0);
    tablet.clockSkewMs = 0;
    await syncClients(tablet, phone);

    await expectSpotOnBoth({ name: 'Second' });
    expect((await phone.getSummary()).conflicts).toEqual([]);
  });

  test('concurrent edits to different fields both survive', async () => {
    await editSpot(phone, { name: 'Renamed' });
    await editSpot(tablet, { depthM: 18 }, 0);

    await syncClients(phone, tablet);

    await expectSpotOnBoth({ name: 'Renamed', depthM: 18 });
  });

  test('a position is one field', async () => {
    const { lat, lon } = createSpotFields().position;
    await editSpot(phone, { position: { lat: -37, lon } });
    await editSpot(tablet, { position: { lat, lon: 176 } });

    await syncClients(phone, tablet);

    await expectSpotOnBoth({ position: { lat, lon: 176 } });
  });

  test('the later edit wins against a clock that is a day ahead', async () => {
    phone.clockSkewMs = DAY_MS;
    await editSpot(phone, { name: 'Earlier' });
    await editSpot(tablet, { name: 'Later' });

    await syncClients(tablet, phone);

    await expectSpotOnBoth({ name: 'Later' });
  });

  test('a suspension during a request does not backdate later edits', async () => {
    await phone.syncRecords(async (sendRequest) => {
      const response = await sendRequest();
      nowMs += DAY_MS;
      return response;
    });
    await editSpot(tablet, { name: 'Earlier' });
    await editSpot(phone, { name: 'Later' });

    await syncClients(tablet, phone);

    await expectSpotOnBoth({ name: 'Later' });
  });

  test('an edit of another field does not make a field later', async () => {
    await editSpot(phone, { name: 'Earlier' });
    await editSpot(tablet, { name: 'Later' });
    await editSpot(phone, { note: 'Latest' });

    await syncClients(tablet, phone);

    await expectSpotOnBoth({ name: 'Later', note: 'Latest' });
  });

  test('the losing value is in the history of both devices', async () => {
    await editSpot(phone, { name: 'Earlier' });
    await editSpot(tablet, { name: 'Later' });

    await syncClients(phone, tablet);

    expect(await listArchivedNames(phone)).toContain('Earlier');
    expect(await listArchivedNames(tablet)).toContain('Earlier');
  });

  test('a retry after a lost reply does not undo a later edit', async () => {
    await editSpot(phone, { name: 'Earlier' });
    await expect(phone.syncRecords(losePushReply)).rejects.toThrow();
    await tablet.syncRecords();
    await editSpot(tablet, { name: 'Later' });

    await syncClients(tablet, phone);

    await expectSpotOnBoth({ name: 'Later' });
  });

  test('a device does not conflict with its own unacknowledged edit', async () => {
    await editSpot(phone, { name: 'First' });
    await expect(phone.syncRecords(losePushReply)).rejects.toThrow();
    await editSpot(phone, { name: 'Second' }, 100);

    await phone.syncRecords();

    expect((await phone.getSummary()).conflicts).toEqual([]);
  });
});

describe('edits in the same second', () => {
  beforeEach(async () => {
    await editSpot(phone, { name: 'From phone' });
    await editSpot(tablet, { name: 'From tablet' }, 999);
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

    await expectSpotOnBoth({ name });
    expect((await tablet.getSummary()).conflicts).toEqual([]);
  });

  test('are settled by a later edit on the other device', async () => {
    await editSpot(phone, { name: 'Settled' });
    await syncClients(phone, tablet);

    expect((await tablet.getSummary()).conflicts).toEqual([]);
  });
});

describe('deletes', () => {
  test.each([true, false])(
    'a delete beats a later concurrent edit (delete syncs first: %s)',
    async (isFirst) => {
      await phone.spots.delete(spotId);
      await editSpot(tablet, { name: 'Edited' });

      await (isFirst ? syncClients(phone, tablet) : syncClients(tablet, phone));

      expect(await readServerSpots()).toEqual({ [spotId]: null });
      expect(await tablet.spots.get(spotId)).toBeNull();
      expect(await listArchivedNames(tablet)).toContain('Edited');
    },
  );

  test('a device that was off for a year does not bring a spot back', async () => {
    await editSpot(tablet, { name: 'Edited' });
    await phone.spots.delete(spotId);
    await phone.syncRecords();
    nowMs += 365 * DAY_MS;

    await syncClients(tablet, phone);

    expect(await readServerSpots()).toEqual({ [spotId]: null });
  });

  test('the other device can restore a deleted spot under its id', async () => {
    await phone.spots.delete(spotId);
    await syncClients(phone, tablet);

    await tablet.spots.restoreMany([spotId]);
    await syncClients(tablet, phone);

    await expectSpotOnBoth({ name: 'Original' });
  });

  test.each([
    [29, ['Original']],
    [31, []],
  ])('after %i days of server time the history holds %j', async (dayCount, expectedNames) => {
    await phone.spots.delete(spotId);
    phone.clockSkewMs = 365 * DAY_MS;
    nowMs += dayCount * DAY_MS;

    await phone.syncRecords();

    expect(await listArchivedNames(phone)).toEqual(expectedNames);
  });
});

describe('a rejected record', () => {
  test('is listed, and the rest sync', async () => {
    await phone.records.database.execute(
      "UPDATE spots SET fields = json_set(fields, '$.color', 1)",
    );
    await editSpot(phone, { name: 'From a newer app' });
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
    await editSpot(phone, { name: 'Sent' });
    let pushCount = 0;

    const round = phone.syncRecords(async (sendRequest, method) => {
      if (method !== 'POST') return sendRequest();
      if (++pushCount > 1) throw new TypeError('Network request failed');
      await editSpot(phone, { name: 'Changed in flight' });
      return sendRequest();
    });

    await expect(round).rejects.toThrow();
    expect(await phone.spots.getSyncStatus(spotId)).toEqual({ state: 'local', signature: null });
  });
});

describe('a new device', () => {
  test('gets several pages of spots', async () => {
    await phone.spots.createMany(Array(2100).fill(createSpotFields()));
    const newPhone = await SyncClient.signIn(server, userId);

    await syncClients(phone, newPhone);

    expect(await newPhone.spots.select()).toHaveLength(2101);
  });

  test('does not overwrite chosen preferences with its defaults', async () => {
    await phone.preferences.update({ safeDepthM: 5 });
    nowMs += MINUTE_MS;
    const newPhone = await SyncClient.signIn(server, userId);
    await newPhone.preferences.update({ depthUnit: 'ft' });

    await syncClients(phone, newPhone);

    for (const { preferences } of [phone, newPhone]) {
      expect([preferences.safeDepthM, preferences.depthUnit]).toEqual([5, 'ft']);
    }
  });

  test('fetches a kind that its earlier release skipped', async () => {
    const oldRelease = await SyncClient.signIn(server, userId);
    oldRelease.records.storages.delete('spot');
    await oldRelease.syncRecords();

    await oldRelease.restart();
    await oldRelease.syncRecords();

    expect(await oldRelease.spots.get(spotId)).toMatchObject({ name: 'Original' });
  });
});
