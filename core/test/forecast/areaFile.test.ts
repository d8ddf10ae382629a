import { expect, it } from 'vitest';
import { decodeAreaFile, encodeAreaFile, readAreaHeader } from '../../src/forecast/areaFile';
import { formatCellKey, getCellAt } from '../../src/forecast/cells';
import { HOUR_MS } from '../../src/time/durations';
import { createTestGrid } from '../support/forecastGrid';

const BOUNDS = [179.5, -44, 180.5, -43];
const CELL = getCellAt({ lat: -43.7, lon: -179.8 });

function createDecodedGrid(getChanges) {
  return decodeAreaFile(encodeAreaFile(createTestGrid(BOUNDS, 0, getChanges)));
}

it('keys a cell by its center', () => {
  expect(formatCellKey(getCellAt({ lat: -36.8, lon: 174.9 }))).toBe('-36.75,175.00');
});

it('keeps each cell and hour apart, across the antimeridian too', () => {
  const grid = createDecodedGrid(({ lat, lon }, hour) => ({
    windKn: lat === -43.75 && lon === -179.75 ? hour : 0,
  }));
  expect(grid.getWeather(CELL, 40.6 * HOUR_MS).windKn).toBe(41);
});

it.each([
  ['windKn', 0, 0],
  ['windKn', null, null],
  ['windDirDeg', 357, 0],
  ['swellM', 1.26, 1.3],
  ['swellM', 30, 25.4],
  ['rainMm', 0.14, 0.1],
  ['rainMm', 62.4, 62],
])('stores %s of %s as %s', (field, value, expected) => {
  expect(createDecodedGrid(() => ({ [field]: value })).getWeather(CELL, 0)[field]).toBe(expected);
});

it('has no weather after the last hour', () => {
  expect(createDecodedGrid().getWeather(CELL, 145 * HOUR_MS)).toBeNull();
});

it('refuses a truncated file', () => {
  expect(() => readAreaHeader(encodeAreaFile(createTestGrid(BOUNDS, 0)).slice(0, -30))).toThrow();
});
