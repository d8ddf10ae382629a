import { expect, test } from 'vitest';
import { extendTrail } from '../../src/alarm/swingTrail';
import { applyFix, startWatch } from '../../src/alarm/watchState';
import { getDestination, getDistanceM } from '../../src/geo/greatCircle';

const ANCHOR = { lat: -36.8, lon: 174.8 };

function getTrailDistances(distancesM) {
  let state = startWatch({ anchor: ANCHOR, radiusM: 100 }, 0);
  let trail = [];
  for (const distanceM of distancesM) {
    const fix = { ...getDestination(ANCHOR, 0, distanceM), accuracyM: 5 };
    state = applyFix(state, fix, 0);
    trail = extendTrail(trail, fix, state);
  }
  return trail.map((point) => Math.round(getDistanceM(ANCHOR, point)));
}

test('the trail skips jitter and lone outliers, and follows a drag', () => {
  expect(getTrailDistances([0, 1, 40, 900, 60, 150, 170])).toEqual([0, 40, 60, 170]);
});

test('the trail is bounded', () => {
  const swing = Array.from({ length: 1500 }, (_, index) => (index % 2) * 50);
  expect(getTrailDistances(swing)).toHaveLength(1000);
});
