import { expect, it } from 'vitest';
import { toTideReply } from '../../src/tides/tideReply';
import { TideTable } from '../../src/tides/TideTable';
import { HOUR_MS } from '../../src/time/durations';

const table = new TideTable([
  { timeMs: 0, heightM: 1, type: 'low' },
  { timeMs: 6 * HOUR_MS, heightM: 3, type: 'high' },
  { timeMs: 12 * HOUR_MS, heightM: 0.6, type: 'low' },
  { timeMs: 9000 * HOUR_MS, heightM: 3, type: 'high' },
]);

it.each([
  [2, 1.5],
  [3, 2],
  [6, 3],
  [10, 1.2],
])('follows a half cosine: hour %i is %f m', (hour, expectedM) => {
  expect(table.getState(hour * HOUR_MS).heightM).toBeCloseTo(expectedM);
});

it.each([
  [0.5, 'low'],
  [1.5, 'rising'],
  [5.5, 'high'],
  [6.5, 'high'],
  [9, 'falling'],
])('the phase at hour %f is %s', (hour, expectedPhase) => {
  expect(table.getState(hour * HOUR_MS).phase).toBe(expectedPhase);
});

it.each([
  ['before the first turn', -1],
  ['in a missing year', 100],
  ['after the last turn', 9001],
])('has no state %s', (_, hour) => {
  expect(table.getState(hour * HOUR_MS)).toBeNull();
});

it('lists the turns from the start of a range up to its end', () => {
  expect(table.listTurns({ startMs: 6 * HOUR_MS, endMs: 12 * HOUR_MS })).toEqual([table.turns[1]]);
});

it('writes a Chatham turn with its own offset', () => {
  const turn = { timeMs: Date.UTC(2027, 0, 8), heightM: 1, type: 'high' };
  expect(toTideReply(turn, 'Pacific/Chatham').t).toBe('2027-01-08T13:45:00+13:45');
});
