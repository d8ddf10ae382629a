import { expect, test } from 'vitest';
import { replayTrace } from '../../src/alarm/replayTrace';
import { getDestination } from '../../src/geo/greatCircle';

const ANCHOR = { lat: -44, lon: 179.9999 };

function replayDistances(endS, samples) {
  const fixes = samples.map(([atS, distanceM, accuracyM = 5]) => ({
    ...getDestination(ANCHOR, 90, distanceM),
    atS,
    accuracyM,
  }));
  return replayTrace({ anchor: ANCHOR, radiusM: 100, endS, fixes });
}

// prettier-ignore
test.each([
  ['no fixes', 90, [], [[60, 'gps_lost']]],
  ['a swing across the antimeridian', 9, [[1, 50], [2, 60]], []],
  ['a drag, once', 9, [[1, 150], [2, 160], [3, 400], [4, 500]], [[2, 'drift']]],
  ['each of two drags', 9, [[1, 150], [2, 150], [3, 50], [4, 150], [5, 150]], [[2, 'drift'], [5, 'drift']]],
  ['one drag around an uncertain fix at the anchor', 9, [[1, 150], [2, 150], [3, 0, 300], [4, 150], [5, 150]], [[2, 'drift']]],
  ['a lone outlier after a return', 9, [[1, 150], [2, 150], [3, 50], [4, 900], [5, 50]], [[2, 'drift']]],
  ['exactly 60 s of uncertain fixes beyond the radius', 70, [[1, 120, 60], [60.9, 120, 60], [61, 120, 60]], [[61, 'drift']]],
  ['a usable fix at exactly 60 s', 70, [[60, 0]], []],
  ['an unusable fix at exactly 60 s', 70, [[60, 0, 101]], [[60, 'gps_lost']]],
  ['an accuracy of exactly the radius', 70, [[30, 0, 100]], []],
  ['a dropout that reaches 60 s at the end', 70, [[10, 0]], [[70, 'gps_lost']]],
  ['each dropout', 300, [[10, 0], [200, 0]], [[70, 'gps_lost'], [260, 'gps_lost']]],
  ['a dropout during a drag', 99, [[1, 150], [2, 160]], [[2, 'drift'], [62, 'gps_lost']]],
  ['fixes out of order', 9, [[3, 150], [1, 150], [2, 0]], []],
  ['fixes after the end', 9, [[1, 0], [10, 150], [11, 150]], []],
])('replays %s', (_, endS, samples, expected) => {
  expect(replayDistances(endS, samples)).toEqual(expected.map(([atS, alarm]) => ({ atS, alarm })));
});
