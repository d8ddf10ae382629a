import { ApiClient } from '@fishing-chart/app/data/ApiClient';
import { KeyValueStore } from '@fishing-chart/app/data/KeyValueStore';
import { LinkVerifier } from '@fishing-chart/app/features/sharing/LinkVerifier';
import { formatShareText, loadSpotsToShare } from '@fishing-chart/app/features/sharing/shareText';
import { SpotStore } from '@fishing-chart/app/features/spots/SpotStore';
import { ManualClock } from '@fishing-chart/app/test-support/ManualClock';
import { openMemoryDatabase } from '@fishing-chart/app/test-support/nodeSql';
import { createSpotSnapshot } from '@fishing-chart/core/api/snapshots';
import { createSpotFields } from '@fishing-chart/core/test-support/spotFields';
import { startTestServer, type TestServer } from '@fishing-chart/server/test-support/testServer';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { SyncClient } from '../support/SyncClient';

const FIELDS = createSpotFields({
  name: 'Reef edge',
  position: { lat: -36.8, lon: 174.81 },
  note: 'Fish it at dusk',
});
const POSITION_TEXT = "36°48.000'S 174°48.600'E";

let server: TestServer;
let userId, sender, spotId;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

beforeEach(async () => {
  userId = (await server.createUser()).user.id;
  sender = await SyncClient.signIn(server, userId);
  spotId = (await sender.spots.create(FIELDS)).id;
  await sender.syncRecords();
});

async function createShareText({ client = sender, includeNote = false } = {}) {
  const { spots, signaturesById } = await loadSpotsToShare(await SpotStore.open(client.records), [
    spotId,
  ]);
  const snapshots = spots.map((spot) => createSpotSnapshot(spot, { includeNote }));
  return formatShareText('https://chart.example', snapshots, signaturesById);
}

/** A device that has cached no keys. */
async function openRecipient() {
  const network = { serverUrl: server.url, fetch: vi.fn(fetch) };
  const publicApi = new ApiClient({ clock: new ManualClock(), network });
  const keyValues = await KeyValueStore.open(await openMemoryDatabase());
  const verifier = new LinkVerifier(
    keyValues,
    { publicApi, user: null, isConnected: true },
    { reportError: vi.fn() },
  );
  return {
    verifyText: (text) => verifier.verifyLink(text.split('#')[1]),
    disconnectNetwork: () =>
      network.fetch.mockRejectedValue(new TypeError('Network request failed')),
  };
}

describe('the shared text', () => {
  test('is the name, the position in degrees and minutes, and the link', async () => {
    expect((await createShareText()).split('\n')).toEqual([
      'Reef edge',
      POSITION_TEXT,
      expect.stringMatching(/^https:\/\/chart\.example\/spot#[\w.-]+$/),
    ]);
  });

  test('has no link while an edit is unsynced', async () => {
    await sender.spots.update(spotId, { name: 'Renamed' });
    expect(await createShareText()).toBe(`Renamed\n${POSITION_TEXT}`);
  });

  test('links to the edited spot once it has synced', async () => {
    await sender.spots.update(spotId, { name: 'Renamed' });
    await sender.syncRecords();
    const recipient = await openRecipient();
    expect((await recipient.verifyText(await createShareText())).spot.name).toBe('Renamed');
  });

  test.each([
    [false, undefined],
    [true, FIELDS.note],
  ])('with includeNote %s carries the note %s', async (includeNote, expectedNote) => {
    const recipient = await openRecipient();
    const { spot } = await recipient.verifyText(await createShareText({ includeNote }));
    expect(spot.note).toBe(expectedNote);
  });

  test("is the same on the owner's other device", async () => {
    const tablet = await SyncClient.signIn(server, userId);
    await tablet.syncRecords();
    expect(await createShareText({ client: tablet })).toBe(await createShareText());
  });
});

describe('with no connection', () => {
  test('a cached key verifies a link', async () => {
    const recipient = await openRecipient();
    await recipient.verifyText(await createShareText());
    recipient.disconnectNetwork();
    expect((await recipient.verifyText(await createShareText())).status).toBe('valid');
  });

  test('a link with an uncached key is not reported as altered', async () => {
    const recipient = await openRecipient();
    recipient.disconnectNetwork();
    expect((await recipient.verifyText(await createShareText())).status).toBe('keys_unavailable');
  });
});
