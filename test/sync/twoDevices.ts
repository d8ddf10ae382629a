import { createSpotFields } from '@fishing-chart/core/test-support/spotFields';
import { MINUTE_MS } from '@fishing-chart/core/time/durations';
import { readStoredFieldsById } from '@fishing-chart/server/test-support/syncRecords';
import { startTestServer, type TestServer } from '@fishing-chart/server/test-support/testServer';
import { expect } from 'vitest';
import { SyncClient, syncClients } from '../support/SyncClient';

/** Its time, which its clients share, passes only in `advanceClock`. */
export async function startManualClockServer(): Promise<TestServer> {
  let nowMs = Date.UTC(2027, 0, 8);
  const server = await startTestServer({ now: () => nowMs });
  return { ...server, advanceClock: (durationMs) => void (nowMs += durationMs) };
}

/** Two devices of a new account, which both hold one spot named "Original". */
export async function openTwoDevices(server: TestServer) {
  const userId = (await server.createUser()).user.id;
  const addDevice = () => SyncClient.signIn(server, userId);
  const [phone, tablet] = [await addDevice(), await addDevice()];
  const spotId = (await phone.spots.create(createSpotFields({ name: 'Original' }))).id;
  await syncClients(phone, tablet);

  return {
    phone,
    tablet,
    spotId,
    addDevice,
    readServerSpots: () => readStoredFieldsById(server.context, userId, 'spot'),

    async editSpot(client: SyncClient, changes, delayMs = MINUTE_MS) {
      server.advanceClock(delayMs);
      await client.spots.update(spotId, changes);
    },

    async expectSpotOnBoth(expected) {
      expect(await phone.spots.get(spotId)).toMatchObject(expected);
      expect(await tablet.spots.get(spotId)).toMatchObject(expected);
    },
  };
}

export async function listArchivedNames(client: SyncClient) {
  return (await client.listVersions()).map(({ fields }) => fields.name);
}
