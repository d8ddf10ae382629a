import { magvar } from 'magvar';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { getVariationDeg } from '../../src/geo/variation';
import { findReferenceData } from '../support/referenceData';

const referenceDirectory = findReferenceData();

it.each([
  ['Auckland', { lat: -36.85, lon: 174.77 }, 20.35],
  ['Bluff', { lat: -46.6, lon: 168.35 }, 26.69],
])('gives the variation at %s in 2027', (_, position, expectedDeg) => {
  expect(getVariationDeg(position, Date.UTC(2027, 0, 1))).toBeCloseTo(expectedDeg, 1);
});

describe.skipIf(!referenceDirectory)('against NOAA’s test values', () => {
  function readTestValues() {
    return readFileSync(join(referenceDirectory, 'sky/WMM2025_TEST_VALUES.txt'), 'utf8')
      .split('\n')
      .filter((line) => /^\d/.test(line))
      .map((line) => {
        const [year, altitudeKm, lat, lon, expectedDeg] = line.split(/\s+/).map(Number);
        const timeMs = Date.UTC(Math.floor(year), (year % 1) * 12);
        return { timeMs, altitudeKm, lat, lon, expectedDeg };
      });
  }

  it('the sea-level variation is within 0.1° at the points below 15 km', () => {
    const errorsDeg = readTestValues()
      .filter((row) => row.altitudeKm < 15)
      .map((row) => Math.abs(getVariationDeg(row, row.timeMs) - row.expectedDeg));
    expect(errorsDeg.length).toBeGreaterThan(10);
    expect(Math.max(...errorsDeg)).toBeLessThan(0.1);
  });

  it('the model is within 0.1° at all 100 points and their altitudes', () => {
    const errorsDeg = readTestValues().map(({ lat, lon, altitudeKm, timeMs, expectedDeg }) =>
      Math.abs(magvar(lat, lon, altitudeKm, new Date(timeMs)) - expectedDeg),
    );
    expect(errorsDeg).toHaveLength(100);
    expect(Math.max(...errorsDeg)).toBeLessThan(0.1);
  });
});
