import { replayTrace } from '@fishing-chart/core/alarm/replayTrace';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createTrace } from './createTrace';

const seedArbitrary = fc.integer({ min: 1, max: 1e9 });
const radiusArbitrary = fc.constantFrom(20, 30, 50, 100, 300);

test.each([
  { seed: 1, radiusM: 20, warpM: 9, accuracyM: 4 },
  { seed: 2, radiusM: 50, warpM: 35, accuracyM: 5 },
  { seed: 3, radiusM: 100, warpM: 70, accuracyM: 10 },
  { seed: 4, radiusM: 100, warpM: 30, accuracyM: 25 },
  { seed: 5, radiusM: 2000, warpM: 150, accuracyM: 65 },
])('12 hours on $warpM m of warp in $radiusM m at ±$accuracyM m give no alarm', (options) => {
  const trace = createTrace({ ...options, endS: 12 * 3600, getDistanceM: () => options.warpM });
  expect(replayTrace(trace)).toEqual([]);
});

test('every drag sounds before the boat is four accuracies and two fixes past the circle', () => {
  const speedArbitrary = fc.constantFrom(0.05, 0.25, 1, 3);
  const accuracyArbitrary = fc.constantFrom(3, 10, 25, 65);
  fc.assert(
    fc.property(
      fc.record({ seed: seedArbitrary, radiusM: radiusArbitrary, accuracyM: accuracyArbitrary }),
      speedArbitrary,
      (options, speedMps) => {
        const warpM = options.radiusM / 2;
        const endS = Math.ceil((warpM + 4 * options.accuracyM) / speedMps) + 2;
        const trace = createTrace({
          ...options,
          endS,
          getDistanceM: (atS) => warpM + speedMps * atS,
        });
        expect(replayTrace(trace).map(({ alarm }) => alarm)).toContain('drift');
      },
    ),
  );
});

test('every dropout sounds 60 s after the last fix', () => {
  const startArbitrary = fc.integer({ min: 0, max: 200 });
  const durationArbitrary = fc.integer({ min: 61, max: 600 });
  fc.assert(
    fc.property(
      seedArbitrary,
      radiusArbitrary,
      startArbitrary,
      durationArbitrary,
      (seed, radiusM, startS, durationS) => {
        const trace = createTrace({
          seed,
          radiusM,
          accuracyM: 4,
          endS: 500,
          getDistanceM: () => 5,
        });
        const fixes = trace.fixes.filter(({ atS }) => atS <= startS || atS >= startS + durationS);
        expect(replayTrace({ ...trace, fixes })).toEqual([{ atS: startS + 60, alarm: 'gps_lost' }]);
      },
    ),
  );
});
