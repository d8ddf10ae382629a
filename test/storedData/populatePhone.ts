import {
  createBlankCatch,
  createCatchFormValues,
} from '@fishing-chart/app/features/catches/form/catchFormSchema';
import { formatShareText, loadSpotsToShare } from '@fishing-chart/app/features/sharing/shareText';
import { createCatchSnapshot, createSpotSnapshot } from '@fishing-chart/core/api/snapshots';
import { createCatchFields } from '@fishing-chart/core/test-support/catchFields';
import { createSpotFields } from '@fishing-chart/core/test-support/spotFields';
import { SECOND_MS } from '@fishing-chart/core/time/durations';
import { signUp } from '@fishing-chart/server/test-support/accounts';
import { createCrew, postMessage } from '@fishing-chart/server/test-support/messages';
import type { TestServer } from '@fishing-chart/server/test-support/testServer';
import { when } from 'mobx';
import sharp from 'sharp';
import { SyncClient } from '../support/SyncClient';
import type { NodePhone } from '../support/NodePhone';
import { SNAPSHOT_TIME_MS } from './snapshotSettings';

const REEF = createSpotFields({
  name: 'Tāmure reef',
  position: { lat: -36.788, lon: 174.806 },
  depthM: 18.5,
  note: 'Fish it at dusk',
  createdAtMs: SNAPSHOT_TIME_MS,
});

async function installPacks({ root }: NodePhone) {
  const { conditions, downloads, packs } = root.deviceStores;
  await downloads.catalogueUpdater.refreshCatalogue();
  await downloads.enqueuePack(packs.catalogue.regions[0]);
  await when(() => downloads.downloads.length === 0 && conditions.forecasts.areas.length > 0);
}

async function logCatch({ root }: NodePhone, fields) {
  const { catches, photoLibrary } = root.accountStores.catchLog;
  const image = sharp({ create: { width: 40, height: 30, channels: 3, background: 'red' } });
  const jpeg = await image.jpeg().toBuffer();
  const photoId = await photoLibrary.addPhoto({ full: jpeg, thumbnail: jpeg });
  return catches.createCatch(
    createCatchFields({ ...fields, photoId, caughtAtMs: SNAPSHOT_TIME_MS }),
  );
}

async function startTrip({ root, sensors }: NodePhone, latitudes: number[]) {
  await root.accountStores.tripRecorder.startTrip();
  for (const lat of latitudes) {
    await sensors.clock.advance(20 * SECOND_MS);
    sensors.emitFix({ lat, lon: 174.8, speedKn: 10 });
  }
}

/** Returns the spot `REEF`. */
async function addSyncedData(phone: NodePhone, crewId: string) {
  const { messages, preferences, sets, spots, tripRecorder } = phone.root.accountStores;
  await preferences.update({ depthUnit: 'ft', safeDepthM: 3 });
  const reef = await spots.collection.create(REEF);
  await sets.createSet('Summer', [reef.id]);
  const oldMark = await spots.collection.create({ ...REEF, name: 'Old mark' });
  const fish = await logCatch(phone, {
    species: 'Snapper',
    length: { valueCm: 42, isEstimate: true },
    weightKg: 1.6,
    method: 'Pilchard',
    note: 'On the drop',
    place: { position: reef.position, spotId: reef.id },
  });
  phone.sensors.emitFix({ lat: -36.8, lon: 174.8 });
  await startTrip(phone, [-36.8, -36.799, -36.798]);
  await tripRecorder.endTrip();
  await phone.syncAll();

  await spots.collection.delete(oldMark.id);
  const options = { includeNote: false, includePlace: false };
  const spot = createSpotSnapshot(reef, options);
  for (const card of [
    { kind: 'spot', spot },
    { kind: 'set', set: { name: 'Summer', spots: [spot] } },
    { kind: 'catch', catch: createCatchSnapshot(fish, reef, options) },
  ]) {
    await messages.outbox.sendMessage(crewId, card);
  }
  await phone.syncAll();
  return reef;
}

/** Two devices edit one field in the same second. */
async function addConflict(phone: NodePhone, server: TestServer) {
  const { spots, userId } = phone.root.accountStores;
  const { id } = await spots.collection.create({ ...REEF, name: 'Gannet patch' });
  await phone.syncAll();
  const tablet = await SyncClient.signIn(server, userId);
  await tablet.syncRecords();
  await tablet.spots.update(id, { note: 'From the tablet' });
  phone.serverUrl = null;
  await tablet.syncRecords();
  await spots.collection.update(id, { note: 'From the phone' });
  phone.serverUrl = server.url;
  await phone.syncAll();
}

async function addUnsyncedData(phone: NodePhone, crewId: string) {
  const { messages, spots } = phone.root.accountStores;
  const position = { lat: -36.805, lon: 174.825 };
  await spots.collection.create({ ...REEF, name: 'Unsynced mark', position, note: '' });
  await logCatch(phone, { species: 'Kahawai', place: null });
  await messages.outbox.sendMessage(crewId, { kind: 'text', text: 'Heading home' });
  await messages.cache.saveDraft(crewId, 'Half a thought');
  await startTrip(phone, [-36.797, -36.796]);
}

function addUnsavedCatchForm({ root }: NodePhone) {
  const original = createBlankCatch(SNAPSHOT_TIME_MS, null);
  const values = { ...createCatchFormValues(original, false), species: 'Gurnard', lengthCm: '38' };
  return root.accountStores.catchLog.unsavedCatch.storeForm({ original, values });
}

async function addDeviceState({ root }: NodePhone) {
  const { anchorWatch, appearance, firstRun, manOverboard } = root.deviceStores;
  await firstRun.completeFirstRun();
  await appearance.setPaletteSetting('night');
  anchorWatch.setRadius(60);
  anchorWatch.arm();
  manOverboard.setMark();
  await root.accountStores.activeRoute.setPlan({
    from: { lat: -36.805, lon: 174.825 },
    to: REEF.position,
    safeDepthM: 3,
    spotName: REEF.name,
    originName: 'Unsynced mark',
  });
}

/** Stores one of everything on `phone` and `server`. Returns a share link. */
export async function populatePhone(phone: NodePhone, server: TestServer) {
  const skipper = await signUp(server, 'skipper@example.com', 'snapshot password');
  const crewMate = await server.createUser('Sample Crew');
  const crewId = await createCrew(server, skipper, crewMate);
  await postMessage(server, crewMate, crewId, 'Ka pai, see you at six');

  phone.serverUrl = server.url;
  await installPacks(phone);
  await phone.root.deviceStores.session.startSession(skipper);
  await phone.root.openStores();
  const reef = await addSyncedData(phone, crewId);
  await addConflict(phone, server);

  phone.serverUrl = null;
  await addUnsyncedData(phone, crewId);
  await addUnsavedCatchForm(phone);
  await addDeviceState(phone);
  const { signaturesById } = await loadSpotsToShare(phone.root.accountStores.spots, [reef.id]);
  const snapshot = createSpotSnapshot(reef, { includeNote: true });
  const shareText = formatShareText(server.context.publicUrl, [snapshot], signaturesById);
  const linkUrl = shareText.split('\n').at(-1);
  phone.openLink(linkUrl);
  return linkUrl;
}
