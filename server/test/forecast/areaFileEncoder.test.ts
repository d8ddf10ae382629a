import { decodeAreaFile } from '@fishing-chart/core/forecast/areaFile';
import { createTestGrid } from '@fishing-chart/core/test-support/forecastGrid';
import { expect, it } from 'vitest';
import { createAreaFileEncoder } from '../../src/forecast/areaFileEncoder';

const BOUNDS = [175, -37, 175.5, -36.5];

it('encodes an area once for each run', () => {
  const encodeGrid = createAreaFileEncoder();
  expect(encodeGrid(createTestGrid(BOUNDS, 0))).toBe(encodeGrid(createTestGrid(BOUNDS, 0)));
});

it.each([
  ['a newer run', createTestGrid(BOUNDS, 1)],
  ['another area', createTestGrid([176, -37, 176.5, -36.5], 0)],
])('does not answer %s from the cache', (_, grid) => {
  const encodeGrid = createAreaFileEncoder();
  encodeGrid(createTestGrid(BOUNDS, 0));
  expect(decodeAreaFile(encodeGrid(grid))).toEqual(grid);
});
