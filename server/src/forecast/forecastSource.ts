import { FORECAST_BOUNDS, getCellRange } from '@fishing-chart/core/forecast/cells';
import { ForecastGrid } from '@fishing-chart/core/forecast/ForecastGrid';

export interface ForecastSource {
  /** Resolves with the whole run, or with null if it is not yet published. Rejects if it is damaged. */
  fetchRun(runMs: number, signal: AbortSignal): Promise<ForecastGrid | null>;
}

/** Six days, so that five remain when a run is a day old. */
export const LAST_FORECAST_HOUR = 144;

export function createRunGrid(
  model: string,
  runMs: number,
  bounds = FORECAST_BOUNDS,
): ForecastGrid {
  const range = getCellRange(bounds);
  return new ForecastGrid({ model, runMs, hourCount: LAST_FORECAST_HOUR + 1, range });
}
