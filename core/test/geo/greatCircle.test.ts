import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  getBearingDeg,
  getDestination,
  getDistanceM,
  getDistanceNm,
} from '../../src/geo/greatCircle';

test('one minute of latitude is one nautical mile', () => {
  expect(getDistanceNm({ lat: -37, lon: 175 }, { lat: -37 + 1 / 60, lon: 175 })).toBeCloseTo(1, 2);
});

test('distance takes the short way across the antimeridian', () => {
  expect(getDistanceNm({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(60, 0);
});

test('bearing takes the short way across the antimeridian', () => {
  expect(getBearingDeg({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(90);
});

test('a destination lies at the requested distance', () => {
  fc.assert(
    fc.property(
      fc.record({
        lat: fc.double({ min: -60, max: 60, noNaN: true }),
        lon: fc.double({ min: -180, max: 180, noNaN: true }),
      }),
      fc.integer({ min: 0, max: 359 }),
      fc.integer({ min: 1, max: 200_000 }),
      (origin, bearingDeg, distanceM) => {
        const destination = getDestination(origin, bearingDeg, distanceM);
        expect(getDistanceM(origin, destination)).toBeCloseTo(distanceM, 2);
      },
    ),
  );
});
