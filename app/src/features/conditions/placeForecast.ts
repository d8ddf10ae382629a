import type { Weather } from '@fishing-chart/core/api/forecast';
import { getCellAt, getCellCenter } from '@fishing-chart/core/forecast/cells';
import type { WeatherHour } from '@fishing-chart/core/forecast/fishingWindows';
import type { Position } from '@fishing-chart/core/geo/position';
import { HOUR_MS } from '@fishing-chart/core/time/durations';
import type { TimeRange } from '@fishing-chart/core/time/timeRange';
import type { CachedArea } from './CachedArea';
import type { Conditions } from './openConditions';

export interface PlaceForecast {
  area: CachedArea;
  /** Where the waves are taken from, when the wave model treats the place's own cell as land. */
  openWaterPosition: Position | null;
  /** Null outside the run's hours. */
  getWeather(timeMs: number): Weather | null;
}

export function findPlaceForecast(
  { forecasts, tides }: Conditions,
  position: Position,
): PlaceForecast | null {
  const cell = getCellAt(position);
  const area = forecasts.findArea(cell);
  if (!area) return null;

  const seaCell = area.grid.hasWaves(cell) ? null : tides.atlas?.findOpenWaterCell(position);
  const seaGrid = seaCell && forecasts.findArea(seaCell)?.grid;
  if (!seaCell || !seaGrid?.hasWaves(seaCell)) {
    return {
      area,
      openWaterPosition: null,
      getWeather: (timeMs) => area.grid.getWeather(cell, timeMs),
    };
  }
  return {
    area,
    openWaterPosition: getCellCenter(seaCell),
    getWeather(timeMs) {
      const weather = area.grid.getWeather(cell, timeMs);
      if (!weather) return null;
      const { windKn, windDirDeg, gustKn, rainMm } = weather;
      return {
        ...(seaGrid.getWeather(seaCell, timeMs) ?? weather),
        windKn,
        windDirDeg,
        gustKn,
        rainMm,
      };
    },
  };
}

/** The forecast's hours in `range`, including the one at `range.endMs`. */
export function listWeatherHours(forecast: PlaceForecast | null, range: TimeRange): WeatherHour[] {
  const hours: WeatherHour[] = [];
  for (let timeMs = range.startMs; timeMs <= range.endMs; timeMs += HOUR_MS) {
    const weather = forecast?.getWeather(timeMs);
    if (weather) hours.push({ timeMs, ...weather });
  }
  return hours;
}
