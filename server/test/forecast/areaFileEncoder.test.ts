import { decodeAreaFile } from '@fishing-chart/core/forecast/areaFile';
import { getCellAt } from '@fishing-chart/core/forecast/cells';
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
  expect(decodeAreaFile(encodeGrid(grid)).header).toEqual(grid.header);
});

it.each([
  ['keeps a primary swell that is 2 s longer than the sea', 11, 0.6],
  ['omits a primary swell that is only 1 s longer than the sea', 10, null],
])('%s', (_, primarySwellPeriodS, expectedHeightM) => {
  const grid = createTestGrid(BOUNDS, 0, () => ({ swellPeriodS: 9, primarySwellPeriodS }));
  const decodedGrid = decodeAreaFile(createAreaFileEncoder()(grid));
  const cell = getCellAt({ lat: -37, lon: 175 });
  expect(decodedGrid.getWeather(cell, 0).primarySwellM).toBe(expectedHeightM);
});
