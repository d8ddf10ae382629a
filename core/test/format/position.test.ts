import { expect, test } from 'vitest';
import { formatLatitude, formatPosition } from '../../src/format/position';

test.each([
  ['ddm', `43°57.150'S 176°03.300'W`],
  ['dd', '43.95250°S 176.05500°W'],
  ['dms', `43°57'09.0"S 176°03'18.0"W`],
] as const)('formats a position as %s', (format, expected) => {
  expect(formatPosition({ lat: -43.9525, lon: -176.055 }, format)).toBe(expected);
});

test('minutes that round to 60 carry into the degrees', () => {
  expect(formatLatitude(-36.999_999_9)).toBe(`37°00.000'S`);
});
