import { createCatchFields } from '@fishing-chart/core/test-support/catchFields';
import { createSpotFields } from '@fishing-chart/core/test-support/spotFields';
import { HOUR_MS } from '@fishing-chart/core/time/durations';
import { beforeEach, describe, expect, test } from 'vitest';
import { ConditionStats } from '../../../src/features/stats/ConditionStats';
import { describeBreakdown } from '../../../src/features/stats/describeBreakdown';
import { loadCatchStats } from '../../../src/features/stats/loadCatchStats';
import { ALL_TIME } from '../../../src/features/stats/period';
import { LOW_WATER_MS, openCatchStores } from '../../support/catchStores';

const position = { lat: -36.8, lon: 174.8 };

let catches, clock, spots, tides, trips;
beforeEach(async () => {
  ({ catches, clock, spots, tides, trips } = await openCatchStores());
});

describe('counts', () => {
  async function loadStats(records) {
    await catches.collection.createMany(records.map((fields) => createCatchFields(fields)));
    return loadCatchStats(catches, spots, ALL_TIME);
  }

  test('a species is one whatever its case', async () => {
    const stats = await loadStats([{ species: 'Spotty' }, { species: 'SPOTTY' }]);

    expect(stats.species).toMatchObject([{ catchCount: 2 }]);
  });

  test('months follow New Zealand time', async () => {
    const stats = await loadStats([{ caughtAtMs: Date.parse('2027-01-01T06:00+13:00') }]);

    expect(stats.months).toEqual([{ key: 0, catchCount: 1 }]);
  });

  test('the longest and the heaviest can be different fish', async () => {
    const stats = await loadStats([
      { length: { valueCm: 60, isEstimate: false }, weightKg: 4 },
      { length: { valueCm: 58, isEstimate: false }, weightKg: 4.5 },
      { length: { valueCm: 9, isEstimate: false } },
      { species: 'Kahawai' },
    ]);

    expect(stats.personalBests).toMatchObject([
      { fish: { weightKg: 4 }, isLongest: true, isHeaviest: false },
      { fish: { weightKg: 4.5 }, isLongest: false, isHeaviest: true },
    ]);
  });

  test('spots are ranked, without those that were deleted', async () => {
    const [reefId, wallId, deletedId] = await spots.collection.createMany([
      createSpotFields({ name: 'Reef', type: 'fishing' }),
      createSpotFields({ name: 'Wall', type: 'diving' }),
      createSpotFields(),
    ]);
    await spots.collection.delete(deletedId);

    const stats = await loadStats(
      [reefId, wallId, wallId, deletedId].map((spotId) => ({ place: { position, spotId } })),
    );

    expect(stats.topSpots.map(({ key }) => key.name)).toEqual(['Wall', 'Reef']);
    expect(stats.spotTypes).toEqual([
      { key: 'diving', catchCount: 2 },
      { key: 'fishing', catchCount: 1 },
    ]);
  });
});

// Hours count from low water: the tide is rising from 1 to 5, and falling from 7 to 11.
describe('by tide phase', () => {
  const toTimeMs = (hour) => LOW_WATER_MS + hour * HOUR_MS;

  async function loadTideBreakdown(catchHours, tripHours) {
    for (const hour of catchHours) {
      await catches.createCatch(
        createCatchFields({ place: { position, spotId: null }, caughtAtMs: toTimeMs(hour) }),
      );
    }
    for (const [startedAtMs, endedAtMs] of tripHours.map((hours) => hours.map(toTimeMs))) {
      await trips.collection.create({
        name: 'Trip',
        startedAtMs,
        endedAtMs,
        distanceM: 0,
        startPosition: position,
      });
    }
    const { tide } = await new ConditionStats(catches, trips, tides, clock).loadBreakdowns(
      ALL_TIME,
    );
    const values = Object.fromEntries(tide.rows.map(({ key, value }) => [key, value]));
    return { values, caption: describeBreakdown(tide) };
  }

  test('the tide that was fished most is not made to look best', async () => {
    const { values, caption } = await loadTideBreakdown(
      [2, 3, 14, 15, 8, 8.5],
      [
        [1, 5],
        [13, 17],
        [7, 9],
      ],
    );

    expect(values).toMatchObject({ rising: expect.closeTo(0.5), falling: expect.closeTo(1) });
    expect(caption).toMatch(/^Catches per hour fished, from 6 catches in 10(\.0)? h/);
  });

  test('a tide that was barely fished has no rate', async () => {
    const { values } = await loadTideBreakdown([2, 5.125], [[1, 5.25]]);

    expect(values).toEqual({ rising: expect.closeTo(0.25), high: null, falling: null, low: null });
  });

  test('a trip with no catch lowers the rate', async () => {
    const { values } = await loadTideBreakdown(
      [2, 3],
      [
        [1, 5],
        [13, 17],
      ],
    );

    expect(values.rising).toBeCloseTo(0.25);
  });

  test('catches outside trips do not raise the rate', async () => {
    const { values } = await loadTideBreakdown([2, 14, 15], [[1, 5]]);

    expect(values.rising).toBeCloseTo(0.25);
  });

  test('without trips it is a share, and is called that', async () => {
    const { values, caption } = await loadTideBreakdown([2, 3, 4, 8], []);

    expect(values).toEqual({ rising: 0.75, high: 0, falling: 0.25, low: 0 });
    expect(caption).toMatch(/^Share of 4 catches\..*Too few yet/);
  });
});
