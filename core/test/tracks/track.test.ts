import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getDestination } from '../../src/geo/greatCircle';
import { isFixPlausible, selectTrackPoint, splitIntoSegments } from '../../src/tracks/track';
import { decodeTrackPoints, encodeTrackPoints } from '../../src/tracks/trackChunks';

function createPoint(distanceM, timeS) {
  return { ...getDestination({ lat: -36.8, lon: 174.8 }, 0, distanceM), timeMs: timeS * 1000 };
}

function createFix(distanceM, timeS, accuracyM = 5) {
  return { ...createPoint(distanceM, timeS), accuracyM, speedKn: null, courseDeg: null };
}

test.each([
  ['at 40 knots', createFix(20, 1), true],
  ['300 m away a second later', createFix(300, 1), false],
  ['accurate only to 80 m', createFix(0, 1, 80), false],
  ['alone after a gap', createFix(3000, 600), false],
])('whether a fix %s is plausible', (_, fix, expected) => {
  expect(isFixPlausible(fix, createFix(0, 0))).toBe(expected);
});

test.each([
  ['movement', createFix(12, 3), createPoint(12, 3)],
  ['movement after the clock is set back', createFix(12, -3600), createPoint(12, -3600)],
  ['a fix too soon after the last', createFix(30, 2), null],
  ['noise within the accuracy', createFix(30, 10, 20), null],
  ['a minute at rest', createFix(4, 60), createPoint(0, 60)],
])('the point selected for %s', (_, fix, expected) => {
  expect(selectTrackPoint(fix, createPoint(0, 0))).toEqual(expected);
});

test('a gap splits the track, and a stop does not', () => {
  const points = [0, 60, 120, 600, 603].map((timeS) => createPoint(0, timeS));
  expect(splitIntoSegments(points)).toEqual([points.slice(0, 3), points.slice(3)]);
});

test('a chunk keeps each point to a microdegree and a second', () => {
  const pointArbitrary = fc.record({
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lon: fc.double({ min: -180, max: 180, noNaN: true }),
    timeMs: fc.integer({ min: 0, max: 4e12 }),
  });
  fc.assert(
    fc.property(fc.array(pointArbitrary), (points) => {
      const expected = points.map(({ lat, lon, timeMs }) => ({
        lat: expect.closeTo(lat, 5),
        lon: expect.closeTo(lon, 5),
        timeMs: Math.round(timeMs / 1000) * 1000,
      }));
      expect(decodeTrackPoints(encodeTrackPoints(points))).toEqual(expected);
    }),
  );
});
