import fc from 'fast-check';
import { expect, it } from 'vitest';
import { decodeAreaFile, encodeAreaFile, readAreaHeader } from '../../src/forecast/areaFile';
import { formatCellKey, getCellAt } from '../../src/forecast/cells';
import { ForecastGrid } from '../../src/forecast/ForecastGrid';
import { choosePredictors } from '../../src/forecast/predictors';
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

it('returns any codes unchanged', () => {
  const range = { minRow: 0, maxRow: 2, minColumn: 0, maxColumn: 3 };
  const header = { model: 'Test model', runMs: 0, hourCount: 2, range };
  const { length } = new ForecastGrid(header).codes;
  // Few distinct codes, so that each predictor is sometimes the better one.
  const codeLists = fc.array(fc.constantFrom(0, 1, 2, 254, 255), {
    minLength: length,
    maxLength: length,
  });
  fc.assert(
    fc.property(codeLists, (codes) => {
      const grid = new ForecastGrid(header, Uint8Array.from(codes));
      expect(decodeAreaFile(encodeAreaFile(grid))).toEqual(grid);
    }),
  );
});

it.each([
  ['spatial', 'every cell has the same wind', (_, hour) => ({ windKn: (hour * 7) % 30 })],
  [
    'temporal',
    'each cell has a constant wind',
    ({ lat, lon }) => ({ windKn: Math.abs(lat * lon * 16) % 30 }),
  ],
])('chooses the %s predictor when %s', (expected, _, getChanges) => {
  const [windPredictor] = choosePredictors(createTestGrid(BOUNDS, 0, getChanges));
  expect(windPredictor).toBe(expected);
});

it('gives the rain of the hour in progress, not of the hour that has just ended', () => {
  const grid = createDecodedGrid((_, hour) => ({ rainMm: hour === 15 ? 4 : 0 }));
  expect(grid.getWeather(CELL, 14.25 * HOUR_MS).rainMm).toBe(4);
});

it('has no weather after the last hour', () => {
  expect(createDecodedGrid().getWeather(CELL, 145 * HOUR_MS)).toBeNull();
});

it('refuses a truncated file', () => {
  expect(() => readAreaHeader(encodeAreaFile(createTestGrid(BOUNDS, 0)).slice(0, -30))).toThrow();
});
