import { expect, it } from 'vitest';
import { getDestination } from '../../src/geo/greatCircle';
import { getProgress, getTimeToGoMs } from '../../src/routing/guidance';
import { HOUR_MS } from '../../src/time/durations';

const start = { lat: -36.8, lon: 174.8 };
const turn = getDestination(start, 0, 1000);
const route = { waypoints: [start, turn, getDestination(turn, 90, 500)] };

it.each([
  [995, 0],
  [1005, 1],
])('at %d m along a 1000 m leg, steers by leg %d', (alongM, legIndex) => {
  expect(getProgress(route, getDestination(start, 0, alongM), 0).legIndex).toBe(legIndex);
});

it('does not join the spot’s stub far from where it begins', () => {
  const besideSpot = getDestination(route.waypoints[2], 180, 60);
  expect(getProgress({ ...route, hasSpotStub: true }, besideSpot, 0).legIndex).toBe(0);
});

it('measures the distance to go along the route', () => {
  expect(getProgress(route, getDestination(start, 0, 400), 0).remainingM).toBeCloseTo(1100);
});

it.each([
  [0.5, 2 * HOUR_MS],
  [0.49, null],
  [null, null],
])('at %s kn, takes %s ms for a nautical mile', (speedKn, expectedMs) => {
  expect(getTimeToGoMs(1852, speedKn)).toEqual(expectedMs && expect.closeTo(expectedMs));
});
