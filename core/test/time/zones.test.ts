import { expect, test } from 'vitest';
import { formatTime } from '../../src/format/time';
import { HOUR_MS } from '../../src/time/durations';
import { fromWallClock, getDayStartMs, getTimeZone, TIME_ZONES } from '../../src/time/zones';

test.each(TIME_ZONES)('%s matches the IANA database for every hour of three years', (zone) => {
  const reference = new Intl.DateTimeFormat('en-GB', { timeZone: zone, timeStyle: 'short' });
  const mismatches = [];
  for (let timeMs = Date.UTC(2026, 0); timeMs < Date.UTC(2029, 0); timeMs += HOUR_MS) {
    if (formatTime(timeMs, zone) !== reference.format(timeMs)) mismatches.push(new Date(timeMs));
  }
  expect(mismatches).toEqual([]);
});

test.each([
  ['2027-04-04T12:00+12:00', 25],
  ['2027-09-26T12:00+13:00', 23],
])('the day of %s lasts %d hours', (noon, expectedHours) => {
  const startMs = getDayStartMs(Date.parse(noon), 'Pacific/Auckland');
  const endMs = getDayStartMs(Date.parse(noon), 'Pacific/Auckland', 1);
  expect((endMs - startMs) / HOUR_MS).toBe(expectedHours);
});

test('the repeated April hour resolves to its first occurrence', () => {
  const timeMs = fromWallClock(Date.UTC(2027, 3, 4, 2, 30), 'Pacific/Auckland');
  expect(timeMs).toBe(Date.parse('2027-04-04T02:30+13:00'));
});

test('Waitangi on Chatham Island keeps Chatham time', () => {
  expect(getTimeZone({ lat: -43.95, lon: -176.56 })).toBe('Pacific/Chatham');
});
