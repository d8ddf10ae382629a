import type { CellForecast } from '@fishing-chart/core/api/forecast';
import {
  formatCellKey,
  getCellCenter,
  type ForecastCell,
} from '@fishing-chart/core/forecast/cells';
import type { ForecastGrid } from '@fishing-chart/core/forecast/ForecastGrid';
import type { TideAtlas } from '@fishing-chart/core/tides/TideAtlas';
import { toTideReply } from '@fishing-chart/core/tides/tideReply';
import { MAX_TURN_INTERVAL_MS } from '@fishing-chart/core/tides/TideTable';
import { HOUR_MS } from '@fishing-chart/core/time/durations';
import { padTimeRange } from '@fishing-chart/core/time/timeRange';
import { getTimeZone } from '@fishing-chart/core/time/zones';

export function createCellForecast(
  cell: ForecastCell,
  grid: ForecastGrid,
  atlas: TideAtlas | null,
): CellForecast {
  const { model, runMs, hourCount } = grid.header;
  const center = getCellCenter(cell);
  const hoursMs = Array.from({ length: hourCount }, (_, hour) => runMs + hour * HOUR_MS);
  const runRange = { startMs: runMs, endMs: runMs + hourCount * HOUR_MS };
  // A turn beyond each end lets a client draw the tide for every hour.
  const tideRange = padTimeRange(runRange, MAX_TURN_INTERVAL_MS);
  const station = atlas?.findStation(center);
  const turns = atlas && station ? atlas.getTable(station).listTurns(tideRange) : [];

  return {
    gridKey: formatCellKey(cell),
    model,
    runAt: new Date(runMs).toISOString(),
    hours: hoursMs.flatMap((timeMs) => {
      const weather = grid.getWeather(cell, timeMs);
      return weather ? { t: new Date(timeMs).toISOString(), ...weather } : [];
    }),
    tideStation: station?.name ?? null,
    tides: turns.map((turn) => toTideReply(turn, getTimeZone(center))),
  };
}
