import { expect, test } from 'vitest';
import {
  formatBearing,
  formatCompassPoint,
  formatDepth,
  formatDistance,
  formatSpeed,
} from '../../src/format/quantities';

test.each([
  [0, '000°T'],
  [45.4, '045°T'],
  [359.6, '000°T'],
  [-20, '340°T'],
])('bearing %d is %s', (bearingDeg, expected) => {
  expect(formatBearing(bearingDeg).text).toBe(expected);
});

test.each([
  [355, 'N'],
  [22, 'NNE'],
  [225, 'SW'],
])('bearing %d is compass point %s', (bearingDeg, expected) => {
  expect(formatCompassPoint(bearingDeg)).toBe(expected);
});

test.each([
  [85.2, '85 m'],
  [926, '0.50 nm'],
  [22_780, '12.3 nm'],
])('distance %d m is %s', (distanceM, expected) => {
  expect(formatDistance(distanceM).text).toBe(expected);
});

test('depth converts to feet', () => {
  expect(formatDepth(2, 'ft').text).toBe('6.6 ft');
});

test('speed converts to km/h', () => {
  expect(formatSpeed(10, 'km/h').text).toBe('18.5 km/h');
});
