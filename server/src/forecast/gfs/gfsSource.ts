import { getCellCenter, listCells } from '@fishing-chart/core/forecast/cells';
import { createRunGrid, LAST_FORECAST_HOUR, type ForecastSource } from '../forecastSource';
import type { GribMessage } from '../grib/messages';
import { fetchMessages, formatStepUrl, type GfsSettings } from './gfsClient';
import { decodeStep, getStepWeather, type GfsStep } from './gfsStep';

const LAST_HOURLY_STEP = 120;
const LATE_STEP_HOURS = 3;
const STEP_HOURS = Array.from({ length: LAST_FORECAST_HOUR + 1 }, (_, hour) => hour).filter(
  (hour) => hour <= LAST_HOURLY_STEP || hour % LATE_STEP_HOURS === 0,
);

/** NOAA's GFS and GFS-Wave at 0.25°. */
export function createGfsSource(settings: GfsSettings): ForecastSource {
  async function fetchStepMessages(runMs: number, stepHour: number, signal: AbortSignal) {
    const messages: GribMessage[] = [];
    for (const template of [settings.atmosphereUrlTemplate, settings.waveUrlTemplate]) {
      const url = formatStepUrl(template, runMs, stepHour);
      const fileMessages = await fetchMessages(url, settings.requestIntervalMs, signal);
      if (!fileMessages) return null;
      messages.push(...fileMessages.filter((message) => message.runMs === runMs));
    }
    return messages;
  }

  return {
    async fetchRun(runMs, signal) {
      // Steps are published in order, so the last one shows cheaply whether the run is complete.
      if (!(await fetchStepMessages(runMs, LAST_FORECAST_HOUR, signal))) return null;

      const grid = createRunGrid('NOAA GFS', runMs, settings.bounds);
      const positions = listCells(grid.header.range).map(getCellCenter);
      let previousStep: GfsStep | undefined;
      let hour = 0;
      for (const stepHour of STEP_HOURS) {
        const messages = await fetchStepMessages(runMs, stepHour, signal);
        if (!messages) throw new Error(`Step ${stepHour} of a published run is missing.`);
        const step = await decodeStep(messages, stepHour, positions);
        for (; hour <= stepHour; hour++) {
          const weatherByCell = positions.map((_, cellIndex) =>
            getStepWeather(previousStep ?? step, step, hour, cellIndex),
          );
          grid.setHour(hour, weatherByCell);
        }
        previousStep = step;
      }
      return grid;
    },
  };
}
