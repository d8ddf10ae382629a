import type { Weather } from '../../src/api/forecast';
import { getCellCenter, getCellRange, listCells } from '../../src/forecast/cells';
import { ForecastGrid } from '../../src/forecast/ForecastGrid';
import type { Bounds } from '../../src/geo/bounds';
import type { Position } from '../../src/geo/position';

export const FAIR_WEATHER: Weather = {
  windKn: 8,
  windDirDeg: 220,
  gustKn: 12,
  swellM: 0.8,
  swellPeriodS: 9,
  swellDirDeg: 40,
  primarySwellM: 0.6,
  primarySwellPeriodS: 9,
  primarySwellDirDeg: 40,
  rainMm: 0,
};

/** Six days of `FAIR_WEATHER`, except for what `getChanges` returns. */
export function createTestGrid(
  bounds: Bounds,
  runMs: number,
  getChanges: (center: Position, hour: number) => Partial<Weather> = () => ({}),
) {
  const range = getCellRange(bounds);
  const grid = new ForecastGrid({ model: 'Test model', runMs, hourCount: 145, range });
  const centers = listCells(range).map(getCellCenter);
  for (let hour = 0; hour < grid.header.hourCount; hour++) {
    grid.setHour(
      hour,
      centers.map((center) => ({ ...FAIR_WEATHER, ...getChanges(center, hour) })),
    );
  }
  return grid;
}
