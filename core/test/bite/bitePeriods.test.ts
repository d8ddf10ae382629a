import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getBiteRating, listBitePeriods } from '../../src/bite/bitePeriods';
import { listMoonEvents } from '../../src/bite/sky';
import { DAY_MS, MINUTE_MS } from '../../src/time/durations';
import { containsTime } from '../../src/time/timeRange';

const AUCKLAND = { lat: -36.84, lon: 174.77 };

function getDay(date) {
  const startMs = Date.parse(`${date}T00:00+13:00`);
  return { startMs, endMs: startMs + DAY_MS };
}

function findPeriod(date, moonEvent) {
  return listBitePeriods(AUCKLAND, getDay(date)).find((period) => period.moonEvent === moonEvent);
}

it.each([
  ['overhead', 'major', 60],
  ['underfoot', 'major', 60],
  ['moonrise', 'minor', 30],
  ['moonset', 'minor', 30],
])('%s gives a %s period of ±%i minutes', (moonEvent, kind, halfMinutes) => {
  const { timeMs } = listMoonEvents(AUCKLAND, getDay('2027-01-11')).find(
    ({ type }) => type === moonEvent,
  );
  expect(findPeriod('2027-01-11', moonEvent)).toMatchObject({
    kind,
    startMs: timeMs - halfMinutes * MINUTE_MS,
    endMs: timeMs + halfMinutes * MINUTE_MS,
  });
});

// The moon is new on 8 January 2027, at first quarter on the 16th and full on the 23rd.
it.each([
  ['a minor period', '2027-01-13', 'moonrise', 1],
  ['a major period', '2027-01-12', 'overhead', 2],
  ['a major period at sunset', '2027-01-17', 'overhead', 3],
  ['a major period at new moon', '2027-01-08', 'overhead', 4],
  ['a major period two days after new moon', '2027-01-10', 'overhead', 3],
  ['a minor period at sunset at full moon', '2027-01-22', 'moonrise', 4],
])('rates %s', (_, date, moonEvent, expectedRating) => {
  expect(findPeriod(date, moonEvent).rating).toBe(expectedRating);
});

it('uses every rating from 1 to 4 in a month', () => {
  const range = { startMs: getDay('2027-01-01').startMs, endMs: getDay('2027-01-31').endMs };
  const ratings = new Set(listBitePeriods(AUCKLAND, range).map((period) => period.rating));
  expect(ratings).toEqual(new Set([1, 2, 3, 4]));
});

it('rates an instant as the period that contains it, or as 0', () => {
  const range = { startMs: Date.UTC(2027, 2, 20), endMs: Date.UTC(2027, 3, 20) };
  const periods = listBitePeriods(AUCKLAND, range);
  fc.assert(
    fc.property(fc.integer({ min: range.startMs, max: range.endMs - 1 }), (timeMs) => {
      const period = periods.find((candidate) => containsTime(candidate, timeMs));
      expect(getBiteRating(AUCKLAND, timeMs)).toBe(period?.rating ?? 0);
    }),
  );
});
