import { expect, it } from 'vitest';
import { findFishingWindows } from '../../src/forecast/fishingWindows';
import { HOUR_MS } from '../../src/time/durations';
import { FAIR_WEATHER } from '../support/forecastGrid';

function createRange(startHour, endHour) {
  return { startMs: startHour * HOUR_MS, endMs: endHour * HOUR_MS };
}

/** Two days with daylight from 06:00 to 18:00. */
function findWindows(changesByHour = {}, bitePeriods = []) {
  const hours = Array.from({ length: 49 }, (_, hour) => ({
    timeMs: hour * HOUR_MS,
    ...FAIR_WEATHER,
    ...changesByHour[hour],
  }));
  const daylight = [createRange(6, 18), createRange(30, 42)];
  return findFishingWindows({ hours, daylight, bitePeriods }, { maxWindKn: 15, maxSwellM: 1.5 });
}

it('keeps windows to daylight', () => {
  expect(findWindows()).toMatchObject([createRange(6, 18), createRange(30, 42)]);
});

it('accepts values equal to the limits', () => {
  expect(findWindows({ 12: { windKn: 15, swellM: 1.5 } })).toHaveLength(2);
});

it.each([{ windKn: 16 }, { swellM: 1.6 }, { windKn: null }, { swellM: null }])(
  'stays an hour clear of %o',
  (changes) => {
    expect(findWindows({ 12: changes })).toMatchObject([
      createRange(6, 11),
      createRange(13, 18),
      createRange(30, 42),
    ]);
  },
);

it('omits a window of less than two hours', () => {
  expect(findWindows({ 8: { windKn: 20 } })[0]).toMatchObject(createRange(9, 18));
});

it('puts the window with the best bite first', () => {
  const periods = [
    { ...createRange(1, 3), rating: 4 },
    { ...createRange(8, 10), rating: 2 },
    { ...createRange(31, 32), rating: 1 },
    { ...createRange(36, 38), rating: 3 },
  ];
  expect(findWindows({}, periods).map((window) => window.bestBite.rating)).toEqual([3, 2]);
});

it('reports the peaks within the window only', () => {
  const [window] = findWindows({ 2: { gustKn: 40 }, 18: { gustKn: 22, rainMm: 1 } });
  expect(window.peaks).toEqual({ windKn: 8, gustKn: 22, swellM: 0.8, rainMm: 1 });
});

it('does not report rain that ends as the window starts', () => {
  const [window] = findWindows({ 6: { rainMm: 5 } });
  expect(window.peaks.rainMm).toBe(0);
});
