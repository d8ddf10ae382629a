import { expect, test } from 'vitest';
import { chooseScaleBar, getMetersPerPixel } from '../../src/chart/scale';

test('a pixel at latitude 40° and zoom 12 is 14.6 m, as MapLibre draws it', () => {
  expect(getMetersPerPixel(-40, 12)).toBeCloseTo(14.6, 1);
});

test.each([
  [1, { label: '100 m', widthPx: 100 }],
  [10, { label: '0.5 nm', widthPx: 93 }],
  [120, { label: '5 nm', widthPx: 77 }],
])('at %d m a pixel the scale bar is %o', (metersPerPixel, expected) => {
  expect(chooseScaleBar(metersPerPixel, 100)).toEqual(expected);
});
