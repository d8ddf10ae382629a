import { expect, test } from 'vitest';
import { createBoatFeatures } from '../../../src/features/chart/boat/boatFeatures';

const FIX = { lat: -44, lon: 179.95, accuracyM: 5, speedKn: 12, courseDeg: 90, timeMs: 0 };
const HEADING = { trueDeg: 90, source: 'course' } as const;

test('the heading line is continuous across 180°', () => {
  const [line] = createBoatFeatures({ lastFix: FIX, currentFix: FIX, heading: HEADING }).features;
  expect(line.geometry.coordinates.at(-1)[0]).toBeCloseTo(180.18, 2);
});

test('an old fix is drawn as stale, with no heading line', () => {
  const { features } = createBoatFeatures({ lastFix: FIX, currentFix: null, heading: HEADING });
  expect(features.map((feature) => feature.properties.symbol)).toEqual(['boat-stale']);
});
