import { formatShareText, loadSpotsToShare } from '@fishing-chart/app/features/sharing/shareText';
import { readTileProperties } from '@fishing-chart/charts/test-support/readTileProperties';
import { DepthGrid } from '@fishing-chart/core/chart/DepthGrid';
import { DANGER_CELL, getCellDepthM, LAND_CELL } from '@fishing-chart/core/chart/gridCell';
import { readGridFile } from '@fishing-chart/core/chart/gridFile';
import { getCellAt } from '@fishing-chart/core/forecast/cells';
import { inspectPhoto } from '@fishing-chart/server/test-support/catchPhotos';
import { when } from 'mobx';
import { beforeEach, describe, expect, test } from 'vitest';
import type { NodePhone } from '../support/NodePhone';
import { launchSnapshotPhone, readSnapshotFile } from './openSnapshot';
import { SNAPSHOT_TIME_MS } from './snapshotSettings';

const REEF = {
  type: 'fishing',
  name: 'Tāmure reef',
  position: { lat: -36.788, lon: 174.806 },
  depthM: 18.5,
};
const ISLAND_POSITION = { lat: -36.795, lon: 174.815 };
const ROCK_POSITION = { lat: -36.785, lon: 174.795 };

let phone: NodePhone;
let deviceStores: NodePhone['root']['deviceStores'];
let accountStores: NodePhone['root']['accountStores'];

beforeEach(async () => {
  phone = await launchSnapshotPhone('version1');
  ({ deviceStores, accountStores } = phone.root);
});

test('the keychain entry keeps the user signed in', () => {
  expect(deviceStores.session).toMatchObject({
    user: { email: 'skipper@example.com' },
    needsSignIn: false,
  });
});

test('the share link verifies against the cached key', async () => {
  const { hash } = new URL(await readSnapshotFile('version1', 'link.txt'));
  expect(await deviceStores.linkVerifier.verifyLink(hash.slice(1))).toMatchObject({
    status: 'valid',
    spot: { ...REEF, note: 'Fish it at dusk' },
  });
});

test("a spot's stored signature makes the same share link", async () => {
  const [reef] = await accountStores.spots.findSpots("WHERE fields ->> 'name' = ?", [REEF.name]);
  const { signaturesById } = await loadSpotsToShare(accountStores.spots, [reef.id]);
  expect(formatShareText('https://chart.example', [reef], signaturesById)).toContain(
    await readSnapshotFile('version1', 'link.txt'),
  );
});

describe('the device database holds', () => {
  test('an armed anchor watch', () => {
    expect(deviceStores.anchorWatch.circle).toEqual({
      anchor: { lat: -36.796, lon: 174.8 },
      radiusM: 60,
    });
  });

  test('a man-overboard mark', () => {
    expect(deviceStores.manOverboard.mark.position).toEqual({ lat: -36.796, lon: 174.8 });
  });

  test('the palette', () => {
    expect(deviceStores.appearance.paletteSetting).toBe('night');
  });

  test('a pending link', () => {
    expect(deviceStores.incomingLinks.pendingLink.kind).toBe('spot');
  });

  test('a forecast', () => {
    const cell = getCellAt(ISLAND_POSITION);
    const { grid } = deviceStores.conditions.forecasts.findArea(cell);
    expect(grid.getWeather(cell, SNAPSHOT_TIME_MS)).toMatchObject({
      windKn: 9,
      windDirDeg: 350,
      gustKn: 13,
    });
  });
});

describe('the region pack holds', () => {
  test('a depth grid', async () => {
    const bytes = await phone.files.readBytes(deviceStores.packs.regions[0].paths.grid);
    const grid = new DepthGrid([readGridFile(bytes)]);
    expect(getCellDepthM(grid.getCellAt(REEF.position))).toBe(12);
    expect(grid.getCellAt(ISLAND_POSITION)).toBe(LAND_CELL);
    expect(grid.getCellAt(ROCK_POSITION)).toBe(DANGER_CELL);
  });

  test('chart tiles', async () => {
    const archive = await phone.files.readBytes(deviceStores.packs.regions[0].paths.tiles);
    expect(await readTileProperties(archive, [12, 4036, 2498])).toEqual({
      coverage: [{ band: 4 }],
      depthAreas: [{ minDepthM: 12 }],
      hazards: [{ kind: 'rock' }],
      land: [{}],
      outlines: [{ kind: 'land' }],
    });
  });
});

describe('the base pack holds', () => {
  test('coastline tiles', async () => {
    const archive = await phone.files.readBytes(deviceStores.packs.basePack.paths.coastline);
    expect(await readTileProperties(archive, [8, 252, 156])).toEqual({ land: [{}] });
  });

  test('a place name', async () => {
    expect(await deviceStores.places.nameAt(-36.795, 174.815)).toBe('Practice Island');
  });

  test('a closed area', async () => {
    await deviceStores.closedAreas.load();
    expect(deviceStores.closedAreas.findAreasAt({ lat: -36.795, lon: 174.825 })).toMatchObject([
      { name: 'Practice Marine Reserve', kind: 'reserve' },
    ]);
  });

  test('a tide table', async () => {
    const { tides } = deviceStores.conditions;
    await tides.loadAtlas();
    expect(tides.findTides(REEF.position).table.getState(SNAPSHOT_TIME_MS).nextTurn).toEqual({
      type: 'high',
      heightM: 2.4,
      timeMs: 1799385600000,
    });
  });
});

describe('the account database holds', () => {
  test('spots', async () => {
    expect(await accountStores.spots.findSpots('ORDER BY sort_name')).toMatchObject([
      { name: 'Gannet patch' },
      { ...REEF, note: 'Fish it at dusk', createdAtMs: 1799366400000 },
      { name: 'Unsynced mark', position: { lat: -36.805, lon: 174.825 } },
    ]);
  });

  test('a set', async () => {
    expect(await accountStores.sets.listSets()).toMatchObject([{ name: 'Summer', spotCount: 1 }]);
  });

  test('preferences', () => {
    expect(accountStores.preferences).toMatchObject({ depthUnit: 'ft', safeDepthM: 3 });
  });

  test('catches', async () => {
    expect(await accountStores.catchLog.catches.findCatches('ORDER BY species')).toMatchObject([
      { species: 'Kahawai', place: null },
      {
        species: 'Snapper',
        length: { valueCm: 42, isEstimate: true },
        weightKg: 1.6,
        place: { position: REEF.position },
        caughtAtMs: 1799366400000,
        method: 'Pilchard',
        isKept: true,
        note: 'On the drop',
        tidePhase: 'low',
        biteRating: 4,
      },
    ]);
  });

  test("the id of each catch's photo file", async () => {
    const { catches, photoLibrary } = accountStores.catchLog;
    const photos = [];
    for (const { photoId } of await catches.findCatches('')) {
      photos.push(await inspectPhoto(await photoLibrary.readLocalPhoto(photoId)));
    }
    expect(photos).toMatchObject(Array(2).fill({ format: 'jpeg', width: 40, height: 30 }));
  });

  test('a finished trip', async () => {
    const { trips } = accountStores;
    const { id } = (await trips.listTrips()).at(-1);
    expect(await trips.findTrip(id)).toMatchObject({
      name: 'Fri 8 Jan 2027',
      track: [
        { lat: -36.8, lon: 174.8, timeMs: 1799366420000 },
        { lat: -36.799, lon: 174.8, timeMs: 1799366440000 },
        { lat: -36.798, lon: 174.8, timeMs: 1799366460000 },
      ],
    });
  });

  test('a trip in progress', () => {
    expect(accountStores.tripRecorder.liveTrack.lastPoint).toEqual({
      lat: -36.796,
      lon: 174.8,
      timeMs: 1799366500000,
    });
  });

  test('a route plan, which is searched again on the installed chart', async () => {
    const { activeRoute } = accountStores;
    await phone.sensors.clock.advance(1000);
    await when(() => activeRoute.outcome !== null);
    expect(activeRoute).toMatchObject({
      plan: { spotName: 'Tāmure reef', safeDepthM: 3 },
      outcome: { status: 'ok' },
    });
  });

  test('a conversation', async () => {
    expect(await accountStores.messages.cache.listConversations()).toMatchObject([
      { name: 'Test crew', unreadCount: 1, draft: 'Half a thought' },
      { name: 'Sample Crew', unreadCount: 0 },
    ]);
  });

  test('each kind of message', async () => {
    const { cache } = accountStores.messages;
    const [crew] = await cache.listConversations();
    expect(await cache.listMessages(crew.id)).toMatchObject([
      { status: 'pending', content: { text: 'Heading home' } },
      { status: 'sent', content: { catch: { species: 'Snapper', weightKg: 1.6 } } },
      { status: 'sent', content: { set: { name: 'Summer', spots: [REEF] } } },
      { status: 'sent', content: { spot: REEF } },
      { senderName: 'Sample Crew', content: { text: 'Ka pai, see you at six' } },
    ]);
  });

  test('unsynced work', async () => {
    expect(await accountStores.syncStatus.describeUnsynced()).toBe(
      '1 catch, 1 message, 1 photo, 1 spot, 1 trip',
    );
  });

  test('a deleted spot, which can be restored', async () => {
    const { history, spots } = accountStores;
    const [{ firstVersion }] = await history.listBatches('deleted', 1);
    await history.restoreVersion(firstVersion);
    expect(await spots.collection.get(firstVersion.id)).toMatchObject({ name: 'Old mark' });
  });

  test('an unresolved conflict', async () => {
    await accountStores.syncStatus.refresh();
    expect(accountStores.syncStatus.summary.conflicts).toMatchObject([
      { title: 'Gannet patch', localValue: 'From the phone', remoteValue: 'From the tablet' },
    ]);
  });
});
