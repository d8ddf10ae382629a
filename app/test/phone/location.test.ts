import { expect, test, vi } from 'vitest';
import { createLocation } from '../../src/phone/location';

const PHONE_TIME_MS = 5000;
const FIX_TIME_MS = 1000;

function receiveFixes(platform, coords) {
  const geolocation = { watchPosition: vi.fn(), clearWatch: vi.fn() };
  const fixes = [];
  createLocation(geolocation, platform, { now: () => PHONE_TIME_MS }).watchFixes(
    (fix) => fixes.push(fix),
    () => {},
  );
  const defaults = { latitude: -36.8, longitude: 174.8, accuracy: 4, speed: 5, heading: 90 };
  geolocation.watchPosition.mock.calls[0][0]({
    coords: { ...defaults, ...coords },
    timestamp: FIX_TIME_MS,
  });
  return fixes;
}

function getWatchOptions() {
  const geolocation = { watchPosition: vi.fn() };
  createLocation(geolocation, 'android', {}).watchFixes(vi.fn(), vi.fn());
  return geolocation.watchPosition.mock.lastCall[2];
}

test('Android asks Play services for high accuracy', () => {
  expect(getWatchOptions()).toMatchObject({
    accuracy: { android: 'high' },
    forceLocationManager: false,
  });
});

test('Android starts the watch without a dialog when network location is off', () => {
  expect(getWatchOptions()).toMatchObject({
    showLocationDialog: false,
    forceRequestLocation: true,
  });
});

test('a position becomes a fix in knots', () => {
  expect(receiveFixes('ios', {})).toEqual([
    {
      lat: -36.8,
      lon: 174.8,
      accuracyM: 4,
      speedKn: expect.closeTo(9.72),
      courseDeg: 90,
      timeMs: FIX_TIME_MS,
    },
  ]);
});

test('negative speed and course on iOS are unknown', () => {
  expect(receiveFixes('ios', { speed: -1, heading: -1 })).toMatchObject([
    { speedKn: null, courseDeg: null },
  ]);
});

test('a zero course on Android is unknown', () => {
  expect(receiveFixes('android', { heading: 0 })).toMatchObject([{ courseDeg: null }]);
});

test('an Android fix is stamped with the phone clock', () => {
  expect(receiveFixes('android', {})).toMatchObject([{ timeMs: PHONE_TIME_MS }]);
});

test('a position with negative accuracy is dropped', () => {
  expect(receiveFixes('ios', { accuracy: -1 })).toEqual([]);
});
