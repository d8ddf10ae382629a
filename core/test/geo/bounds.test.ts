import { expect, test } from 'vitest';
import { containsPosition, getBoundsCenter } from '../../src/geo/bounds';

test.each([
  [179.5, true],
  [-176.5, true],
  [-175, false],
  [178, false],
])('a box from 179 to 184 contains longitude %d: %s', (lon, expected) => {
  expect(containsPosition([179, -45, 184, -43], { lat: -44, lon })).toBe(expected);
});

test('the center of a box across the antimeridian is wrapped', () => {
  expect(getBoundsCenter([179, -45, 185, -43])).toEqual({ lat: -44, lon: -178 });
});
