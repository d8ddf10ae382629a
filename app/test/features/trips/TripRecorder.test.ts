import { DAY_MS } from '@fishing-chart/core/time/durations';
import { beforeEach, expect, test } from 'vitest';
import { createTripArchiveSource } from '../../../src/features/trips/tripExport';
import { BoatPhone } from '../../support/BoatPhone';

const SPEED_MPS = 10;

let phone: BoatPhone;

beforeEach(async () => {
  phone = await BoatPhone.start();
});

function moveBoat(fromM, toM) {
  const length = (toM - fromM) / SPEED_MPS + 1;
  return phone.emitFixes(Array.from({ length }, (_, index) => fromM + index * SPEED_MPS));
}

async function endTrip() {
  await phone.recorder.endTrip();
  const [{ id }] = await phone.trips.listTrips();
  return phone.trips.findTrip(id);
}

async function recordTrip(distanceM) {
  await phone.recorder.startTrip();
  await moveBoat(0, distanceM);
  return endTrip();
}

test('nothing is recorded until a trip is started', async () => {
  await moveBoat(0, 300);
  await phone.recorder.startTrip();
  expect((await endTrip()).track).toEqual([]);
});

test('a trip has its distance, duration and start, across chunks', async () => {
  const trip = await recordTrip(18_000);
  expect(await phone.trips.chunks.select()).toHaveLength(3);
  expect(trip.distanceM).toBeCloseTo(18_000, 0);
  expect(trip.endedAtMs - trip.startedAtMs).toBe(1_800_000);
  expect(trip.startPosition).toEqual({ lat: expect.closeTo(-36.8), lon: expect.closeTo(174.8) });
});

test('a chunk is never written twice', async () => {
  const changes = [];
  phone.trips.chunks.watchChanges((batch) => changes.push(...batch));
  await recordTrip(9000);
  expect(changes.map(({ before }) => before)).toEqual([null, null]);
});

test('a new point leaves the earlier sections of the drawn track untouched', async () => {
  await phone.recorder.startTrip();
  await moveBoat(0, 18_000);
  const [firstSection] = phone.recorder.liveTrack.sections;
  await moveBoat(18_010, 18_300);

  const { sections } = phone.recorder.liveTrack;
  expect(sections[0]).toBe(firstSection);
  expect(sections[1][0]).toBe(firstSection.at(-1));
});

test('jitter and an outlier at rest add no distance', async () => {
  await phone.recorder.startTrip();
  await phone.emitFixes(
    Array.from({ length: 300 }, (_, index) => (index === 99 ? 800 : index % 7)),
  );
  expect((await endTrip()).distanceM).toBe(0);
});

test('a restart loses no point and keeps recording', async () => {
  await phone.recorder.startTrip();
  await moveBoat(0, 9000);
  await phone.launchApp();
  expect(phone.recorder.liveTrack.sections.flat()).toHaveLength(301);

  await moveBoat(9010, 9300);
  expect((await endTrip()).distanceM).toBeCloseTo(9300, 0);
});

test('a trip that resumes a day later ends where it stopped', async () => {
  await phone.recorder.startTrip();
  await moveBoat(0, 300);
  phone.clock.shiftWallClock(DAY_MS);
  await phone.launchApp();
  await phone.holdPosition(20_000, 5);

  expect(phone.recorder.liveTrack).toBeNull();
  expect(await phone.trips.listTrips()).toMatchObject([{ distanceM: expect.closeTo(300, 0) }]);
});

test('points that could not be written are written once the database recovers', async () => {
  await phone.recorder.startTrip();
  await phone.setWritesFailing(true);
  await moveBoat(0, 9000);
  expect(phone.recorder.hasWriteFailed).toBe(true);

  await phone.setWritesFailing(false);
  await moveBoat(9010, 9030);
  await phone.launchApp();
  expect((await endTrip()).track).toHaveLength(302);
});

test('a trip keeps recording when ending it fails', async () => {
  await phone.recorder.startTrip();
  await moveBoat(0, 90);
  await phone.setWritesFailing(true);
  await expect(phone.recorder.endTrip()).rejects.toThrow();
  expect(phone.recorder.liveTrack).not.toBeNull();
});

test('signing out ends the trip', async () => {
  await phone.recorder.startTrip();
  await phone.recorder.close();
  await phone.launchApp();
  expect(phone.recorder.liveTrack).toBeNull();
});

test('deleting the trip that is recording stops it and leaves no points', async () => {
  await phone.recorder.startTrip();
  await moveBoat(0, 9000);
  await phone.trips.collection.delete(phone.recorder.liveTrack.tripId);
  await moveBoat(9010, 9100);

  expect(phone.recorder.liveTrack).toBeNull();
  expect(await phone.trips.chunks.select()).toEqual([]);
  expect(await phone.database.execute('SELECT * FROM active_trip')).toEqual([]);
});

test('a deleted trip takes its track with it, and is restored with it', async () => {
  const trip = await recordTrip(300);
  await phone.trips.deleteTrip(trip.id);
  expect(await phone.trips.chunks.select()).toEqual([]);
  await phone.trips.collection.restoreMany([trip.id]);
  expect(await phone.trips.findTrip(trip.id)).toEqual(trip);
});

test('the archive has a GPX file for each trip, with a segment for each run of fixes', async () => {
  await phone.recorder.startTrip();
  await moveBoat(0, 90);
  await phone.advanceSeconds(300);
  await moveBoat(1000, 1090);
  await endTrip();

  const files = {};
  await createTripArchiveSource(phone.trips)(async (name, text) => void (files[name] = text));
  expect(files['trips/2027-01-08-trip-1.gpx'].match(/<trkseg>/g)).toHaveLength(2);
});

async function armAndRecordInBackground() {
  phone.watch.arm();
  await phone.recorder.startTrip();
  await phone.advanceSeconds(0);
  phone.sensors.setForeground(false);
}

test('disarming the anchor watch does not stop the track', async () => {
  await armAndRecordInBackground();
  phone.watch.disarm();
  await moveBoat(0, 300);
  expect(phone.system.getServiceTitle()).toBe('Recording your trip');
  expect(phone.recorder.liveTrack.distanceM).toBeCloseTo(300, 0);
});

test('ending the trip does not stop the anchor watch', async () => {
  await armAndRecordInBackground();
  await phone.recorder.endTrip();
  await phone.emitFixes([150, 150]);
  expect(phone.system.getServiceTitle()).toBe('Anchor watch armed');
  expect(phone.system.soundedTitles).toEqual(['Anchor dragging']);
});
