import type { Weather } from '@fishing-chart/core/api/forecast';
import { getCellAt, getCellCenter, type ForecastCell } from '@fishing-chart/core/forecast/cells';
import type { WeatherHour } from '@fishing-chart/core/forecast/fishingWindows';
import type { ForecastGrid } from '@fishing-chart/core/forecast/ForecastGrid';
import type { Position } from '@fishing-chart/core/geo/position';
import type { TideAtlas } from '@fishing-chart/core/tides/TideAtlas';
import { HOUR_MS } from '@fishing-chart/core/time/durations';
import type { TimeRange } from '@fishing-chart/core/time/timeRange';
import { compareShallow } from 'mobx';
import type { CachedArea } from './CachedArea';
import type { Conditions } from './openConditions';

export interface PlaceForecast {
  area: CachedArea;
  /** Where the waves are taken from, when that is not the place's own cell. */
  openWaterPosition: Position | null;
  /** Null outside the run's hours. */
  getWeather(timeMs: number): Weather | null;
}

/** Null when the position's own cell has waves, and its center is on the same side of the land. */
function findSubstituteWaveCell(
  atlas: TideAtlas,
  grid: ForecastGrid,
  position: Position,
): ForecastCell | null {
  const cell = getCellAt(position);
  const openWaterCell = atlas.findOpenWaterCell(position);
  const isSameSea = compareShallow(openWaterCell, atlas.findOpenWaterCell(getCellCenter(cell)));
  return grid.hasWaves(cell) && isSameSea ? null : openWaterCell;
}

export function findPlaceForecast(
  { forecasts, tides }: Conditions,
  position: Position,
): PlaceForecast | null {
  const cell = getCellAt(position);
  const area = forecasts.findArea(cell);
  if (!area) return null;

  const seaCell = tides.atlas && findSubstituteWaveCell(tides.atlas, area.grid, position);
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
