import { getDestination } from '@fishing-chart/core/geo/greatCircle';
import { createCatchFields } from '@fishing-chart/core/test-support/catchFields';
import { createSpotFields } from '@fishing-chart/core/test-support/spotFields';
import { DAY_MS, MINUTE_MS } from '@fishing-chart/core/time/durations';
import { beforeEach, describe, expect, test } from 'vitest';
import { loadCatchDraft } from '../../../src/features/catches/form/catchDraft';
import {
  createCatchFormSchema,
  createCatchFormValues,
  isPlaceInDoubt,
  pickEditedFields,
} from '../../../src/features/catches/form/catchFormSchema';
import { openCatchStores } from '../../support/catchStores';

const original = createCatchFields({ length: { valueCm: 42, isEstimate: true } });
const nowMs = original.caughtAtMs;

function parseForm(edits) {
  return createCatchFormSchema(() => nowMs).safeParse({
    ...createCatchFormValues(original, false),
    ...edits,
  });
}

test.each([
  [' 1.25 ', 1.25],
  ['1,25', 1.25],
  ['.5', 0.5],
  ['3.', 3],
  ['', null],
])('a weight of "%s" is %s kg', (weightKg, expected) => {
  expect(parseForm({ weightKg }).data.weightKg).toBe(expected);
});

test.each([
  ['species', ''],
  ['lengthCm', '0'],
  ['lengthCm', '601'],
  ['lengthCm', '-3'],
  ['weightKg', '1e2'],
  ['weightKg', '5 lb'],
  ['caughtAtMs', nowMs + MINUTE_MS],
  ['caughtAtMs', -1],
])('%s refuses %j', (name, value) => {
  expect(parseForm({ [name]: value }).error.issues).toMatchObject([{ path: [name] }]);
});

test('an estimate that is typed over becomes a measurement', () => {
  expect(parseForm({ lengthCm: '41' }).data.length).toEqual({ valueCm: 41, isEstimate: false });
});

test('only edited fields are saved', () => {
  expect(pickEditedFields(parseForm({ method: 'Jig' }).data, original)).toEqual({ method: 'Jig' });
});

describe('place', () => {
  const fix = { lat: -36.8, lon: 174.8 };
  let catches, spots;
  beforeEach(async () => {
    ({ catches, spots } = await openCatchStores());
  });

  async function loadPlaceChoice(request = {}) {
    return (await loadCatchDraft(catches, spots, { fix, nowMs, unsavedForm: null, ...request }))
      .values.placeChoice;
  }

  function createSpotAt(distanceM) {
    return spots.collection.create(
      createSpotFields({ position: getDestination(fix, 90, distanceM) }),
    );
  }

  test('the fix stands for a catch made now, but not for yesterday’s', async () => {
    const choice = await loadPlaceChoice();

    expect(isPlaceInDoubt(choice, nowMs - 10 * MINUTE_MS)).toBe(false);
    expect(isPlaceInDoubt(choice, nowMs - DAY_MS)).toBe(true);
  });

  test('backdating a saved catch puts its fix in doubt', async () => {
    const { id } = await catches.createCatch({
      ...original,
      place: { position: fix, spotId: null },
    });

    expect(isPlaceInDoubt(await loadPlaceChoice({ catchId: id }), nowMs - DAY_MS)).toBe(true);
  });

  test('a chosen spot stands at any time', async () => {
    const spot = await createSpotAt(5000);

    expect(isPlaceInDoubt(await loadPlaceChoice({ spotId: spot.id }), nowMs - DAY_MS)).toBe(false);
  });

  test('there is none without a fix', async () => {
    expect((await loadPlaceChoice({ fix: null })).place).toBeNull();
  });

  test('a fix credits the nearest spot within 100 m', async () => {
    await createSpotAt(110);
    expect((await loadPlaceChoice()).place).toEqual({ position: fix, spotId: null });

    await createSpotAt(90);
    const nearest = await createSpotAt(40);
    expect((await loadPlaceChoice()).place).toEqual({ position: fix, spotId: nearest.id });
  });
});
