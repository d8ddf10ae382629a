import { expect, test } from 'vitest';
import { getBiteRating } from '../../src/bite/bitePeriods';
import { getHoursByBiteRating, getHoursByTidePhase, listOutings } from '../../src/stats/effort';
import { TideTable } from '../../src/tides/TideTable';
import { HOUR_MS, MINUTE_MS } from '../../src/time/durations';

const position = { lat: -36.8, lon: 174.8 };

function listSpans(spans, range = { startMs: 0, endMs: 100 }) {
  const trips = spans.map(([startedAtMs, endedAtMs]) => ({
    startedAtMs,
    endedAtMs,
    startPosition: position,
  }));
  return listOutings(trips, range).map(({ startMs, endMs }) => [startMs, endMs]);
}

test('time that overlapping trips share counts once', () => {
  expect(
    listSpans([
      [20, 50],
      [10, 30],
      [12, 14],
    ]),
  ).toEqual([
    [10, 30],
    [30, 50],
  ]);
});

test('trips are clipped to the range', () => {
  expect(
    listSpans(
      [
        [10, 30],
        [40, 50],
      ],
      { startMs: 20, endMs: 25 },
    ),
  ).toEqual([[20, 25]]);
});

test('tide hours split at the phase boundaries and stop where the table ends', () => {
  const table = new TideTable([
    { timeMs: 0, heightM: 0, type: 'low' },
    { timeMs: 6 * HOUR_MS, heightM: 3, type: 'high' },
  ]);

  const hours = getHoursByTidePhase({ startMs: HOUR_MS / 2, endMs: 9 * HOUR_MS }, table);

  expect(Object.fromEntries(hours)).toEqual({
    low: expect.closeTo(0.5),
    rising: expect.closeTo(4),
    high: expect.closeTo(1),
  });
});

test('bite hours agree with the rating that a catch would get each minute', () => {
  const startMs = Date.UTC(2027, 0, 7, 17);
  const minuteCount = 15 * 60;
  const expectedHours = new Map();
  for (let minute = 0; minute < minuteCount; minute++) {
    const rating = getBiteRating(position, startMs + minute * MINUTE_MS);
    expectedHours.set(rating, (expectedHours.get(rating) ?? 0) + 1 / 60);
  }

  const hours = getHoursByBiteRating({
    position,
    startMs,
    endMs: startMs + minuteCount * MINUTE_MS,
  });

  expect(expectedHours.size).toBeGreaterThan(1);
  for (const [rating, expected] of expectedHours)
    expect(hours.get(rating)).toBeCloseTo(expected, 1);
});
