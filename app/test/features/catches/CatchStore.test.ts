import { getBiteRating, listBitePeriods } from '@fishing-chart/core/bite/bitePeriods';
import { createCatchFields } from '@fishing-chart/core/test-support/catchFields';
import { createSpotFields } from '@fishing-chart/core/test-support/spotFields';
import { DAY_MS, HOUR_MS } from '@fishing-chart/core/time/durations';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { findCatchClusters } from '../../../src/features/catches/chart/findCatchClusters';
import { findCatchPage } from '../../../src/features/catches/log/findCatchPage';
import { LOW_WATER_MS, openCatchStores } from '../../support/catchStores';

const place = { position: { lat: -36.8, lon: 174.8 }, spotId: null };
const RISING_MS = LOW_WATER_MS + 3 * HOUR_MS;
const FALLING_MS = LOW_WATER_MS + 9 * HOUR_MS;

let catches, crashReporter, spots, tides;
beforeEach(async () => {
  ({ catches, crashReporter, spots, tides } = await openCatchStores());
});

function createCatch(overrides = {}) {
  return catches.createCatch(createCatchFields({ place, caughtAtMs: RISING_MS, ...overrides }));
}

describe('tide phase and bite rating', () => {
  test('are those of the catch’s own time', async () => {
    expect(await createCatch()).toMatchObject({
      tidePhase: 'rising',
      biteRating: getBiteRating(place.position, RISING_MS),
    });
  });

  test('do not prevent a save when the tides file is unreadable', async () => {
    tides.findPhase = () => Promise.reject(new Error('EIO'));
    crashReporter.reportError = vi.fn();

    expect(await createCatch()).toMatchObject({ place, tidePhase: null });
    expect(crashReporter.reportError).toHaveBeenCalledWith(new Error('EIO'));
  });

  test('follow an edit of the time', async () => {
    const { id } = await createCatch();

    await catches.updateCatch(id, { caughtAtMs: FALLING_MS });

    expect((await catches.collection.get(id)).tidePhase).toBe('falling');
  });

  test('follow an edit of the place', async () => {
    const [period] = listBitePeriods(place.position, {
      startMs: RISING_MS,
      endMs: RISING_MS + DAY_MS,
    });
    const { id } = await createCatch({
      place: null,
      caughtAtMs: Math.round((period.startMs + period.endMs) / 2),
    });

    await catches.updateCatch(id, { place });

    expect((await catches.collection.get(id)).biteRating).toBe(period.rating);
  });

  test('are cleared with the place', async () => {
    const { id } = await createCatch();

    await catches.updateCatch(id, { place: null });

    expect(await catches.collection.get(id)).toMatchObject({ tidePhase: null, biteRating: null });
  });

  test('are corrected when a merge changes only the time', async () => {
    const { id } = await createCatch();

    await catches.collection.update(id, { caughtAtMs: FALLING_MS });

    await expect.poll(() => catches.collection.get(id)).toMatchObject({ tidePhase: 'falling' });
  });

  test('are filled in once there are tide tables', async () => {
    const { id } = await createCatch();
    await catches.collection.update(id, { tidePhase: null });

    await catches.fillMissingTidePhases();

    expect((await catches.collection.get(id)).tidePhase).toBe('rising');
  });

  test('survive an edit of the note on a phone with no tide tables', async () => {
    const { id } = await createCatch();
    tides.atlas = null;

    await catches.updateCatch(id, { note: 'On the drop' });

    expect((await catches.collection.get(id)).tidePhase).toBe('rising');
  });
});

test('recent baits are listed once, newest first', async () => {
  for (const [index, method] of ['Squid', 'Jig', '', 'Squid'].entries()) {
    await createCatch({ method, caughtAtMs: RISING_MS + index });
  }

  expect(await catches.listRecentNames('method')).toEqual(['Squid', 'Jig']);
});

test('the log is searched by Māori name and bait together', async () => {
  const { id } = await createCatch({ species: 'Snapper', method: 'Squid' });
  await createCatch({ species: 'Snapper', method: 'Jig' });
  await createCatch({ species: 'Gurnard', method: 'Squid' });

  expect(await findCatchPage(catches, { searchText: 'Tamure squ' }, 10)).toMatchObject([{ id }]);
});

test('catches at a spot share one marker beside its pin', async () => {
  const spot = await spots.collection.create(createSpotFields({ position: place.position }));
  await createCatch({ place: { ...place, spotId: spot.id } });
  await createCatch({ place: { ...place, spotId: spot.id } });
  await createCatch({ place: { position: { lat: -36.7, lon: 174.9 }, spotId: null } });
  await createCatch({ place: null });

  const clusters = await findCatchClusters(catches, {
    bounds: [174, -37, 175, -36],
    cellLatDeg: 0.003,
    cellLonDeg: 0.003,
  });

  expect(clusters).toMatchObject([
    { ...place.position, catchCount: 2, isOnPin: true },
    { catchCount: 1, isOnPin: false },
  ]);
});
