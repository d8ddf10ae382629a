import { containsPosition } from '@fishing-chart/core/geo/bounds';
import { findReferenceData } from '@fishing-chart/core/test-support/referenceData';
import path from 'node:path';
import { expect, test } from 'vitest';
import { readLand } from '../../src/base/buildBasePack';
import {
  findNewZealandRegion,
  NEW_ZEALAND_BOUNDS,
  NEW_ZEALAND_REGIONS,
} from '../../src/regions/newZealand';
import { containsBounds } from '../../src/regions/region';

test('no two regions overlap', () => {
  const overlaps = NEW_ZEALAND_REGIONS.flatMap(({ id, bounds: a }, index) =>
    NEW_ZEALAND_REGIONS.slice(index + 1)
      .filter(({ bounds: b }) => a[0] < b[2] && b[0] < a[2] && a[1] < b[3] && b[1] < a[3])
      .map((other) => [id, other.id]),
  );
  expect(overlaps).toEqual([]);
});

test("every region is inside the bounds of the country's lattice", () => {
  expect(
    NEW_ZEALAND_REGIONS.filter(({ bounds }) => !containsBounds(NEW_ZEALAND_BOUNDS, bounds)),
  ).toEqual([]);
});

test.each(['whangarei', 'Whangārei and Tutukaka'])('a region is found as "%s"', (text) => {
  expect(findNewZealandRegion(text).id).toBe('whangarei');
});

test('an unknown region is refused with the choices', () => {
  expect(() => findNewZealandRegion('taupo')).toThrow(/no region "taupo".*hauraki-gulf/);
});

const referenceData = findReferenceData();

test.skipIf(!referenceData)(
  'every point of the coast, and the sea 0.15° around it, lies in a region',
  async () => {
    const coast = (await readLand(path.join(referenceData, 'base'))).flat(2);
    const offsetsDeg = [-0.15, 0, 0.15];
    const uncovered = new Set();
    for (const [coastLon, coastLat] of coast) {
      for (const lat of offsetsDeg.map((offset) => coastLat + offset)) {
        for (const lon of offsetsDeg.map((offset) => coastLon + offset)) {
          if (NEW_ZEALAND_REGIONS.some(({ bounds }) => containsPosition(bounds, { lat, lon })))
            continue;
          uncovered.add(`${lat.toFixed(1)}, ${lon.toFixed(1)}`);
        }
      }
    }
    expect([...uncovered]).toEqual([]);
  },
);
