import { getDestination, getDistanceM } from '@fishing-chart/core/geo/greatCircle';
import { describe, expect, test } from 'vitest';
import { describeOffsetFromPlace } from '../../../src/features/emergency/describePlace';
import { createMaydayScript } from '../../../src/features/emergency/maydayScript';
import { BoatPhone, START_POSITION } from '../../support/BoatPhone';

test.each([
  [45, 2778, '1.5 nautical miles north-east of Ōtata'],
  [350, 926, '0.5 nautical miles north of Ōtata'],
  [180, 100, 'At Ōtata'],
])('a boat bearing %s° and %s m from a place is "%s"', (bearingDeg, distanceM, expected) => {
  const place = { ...START_POSITION, name: 'Ōtata' };
  expect(describeOffsetFromPlace(getDestination(place, bearingDeg, distanceM), place)).toBe(
    expected,
  );
});

test('the Mayday gives a position at the Chathams as west', () => {
  const position = { lastFix: { lat: -43.95, lon: -176.56 }, fixAgeMs: 0 };
  expect(createMaydayScript(position, false)).toContainEqual({
    words: 'MY POSITION IS 43 degrees 57.000 minutes south, 176 degrees 33.600 minutes west',
  });
});

test('the Mayday gives an old position with its age', () => {
  expect(createMaydayScript({ lastFix: START_POSITION, fixAgeMs: 720_000 }, false)).toContainEqual({
    words: expect.stringMatching(/^MY LAST KNOWN POSITION, 12 min ago, WAS 36 degrees/),
  });
});

describe('the man-overboard mark', () => {
  test('is not moved by a second press or a restart', async () => {
    const phone = await BoatPhone.start();
    phone.manOverboard.setMark();
    await phone.emitFixes([200]);
    phone.manOverboard.setMark();
    await phone.launchApp();
    expect(getDistanceM(phone.manOverboard.mark.position, START_POSITION)).toBeCloseTo(0);
  });

  test('stays cleared after a restart', async () => {
    const phone = await BoatPhone.start();
    phone.manOverboard.setMark();
    phone.manOverboard.clearMark();
    await phone.launchApp();
    expect(phone.manOverboard.mark).toBeNull();
  });

  test('keeps the screen awake, across a restart, until it is cleared', async () => {
    const phone = await BoatPhone.start();
    phone.manOverboard.setMark();
    await phone.launchApp();
    expect(phone.isScreenKeptAwake).toBe(true);
    phone.manOverboard.clearMark();
    expect(phone.isScreenKeptAwake).toBe(false);
  });

  test('is set even when it cannot be written', async () => {
    const phone = await BoatPhone.start();
    await phone.setWritesFailing(true);
    phone.manOverboard.setMark();
    await phone.advanceSeconds(0);
    expect(phone.manOverboard.mark).not.toBeNull();
    expect(phone.manOverboard.hasWriteFailed).toBe(true);
  });

  test('accepts an old fix, and records its age', async () => {
    const phone = await BoatPhone.start();
    await phone.advanceSeconds(89);
    phone.manOverboard.setMark();
    expect(phone.manOverboard.mark.fixAgeMs).toBe(90_000);
  });
});
