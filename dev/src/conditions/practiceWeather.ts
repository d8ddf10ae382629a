import { getPolygons } from '@fishing-chart/charts/base/sourceFiles';
import type { Weather } from '@fishing-chart/core/api/forecast';
import { getCellCenter, listCells } from '@fishing-chart/core/forecast/cells';
import { unwrapLongitude } from '@fishing-chart/core/geo/antimeridian';
import { containsPosition, type Bounds } from '@fishing-chart/core/geo/bounds';
import { getCoordinateBounds, isPointInPolygon } from '@fishing-chart/core/geo/polygon';
import type { Position } from '@fishing-chart/core/geo/position';
import { RADIANS_PER_DEGREE } from '@fishing-chart/core/geo/units';
import { HOUR_MS } from '@fishing-chart/core/time/durations';
import { createRunGrid, type ForecastSource } from '@fishing-chart/server/forecast/forecastSource';
import type { FeatureCollection } from 'geojson';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { STARTER_SOURCE } from '../practice/starterSource';

// Fronts and ridges cross the country from the west every few days, with showers and an afternoon
// sea breeze on top. The weather is a function of place and time, so successive runs agree.

const FRONT_PERIOD_HOURS = 83;
const FRONT_SPACING_DEG = 34;
const SHOWER_PERIOD_HOURS = 9.7;
const SHOWER_SPACING_DEG = 2.3;
const SEA_BREEZE_PEAK_HOUR_UTC = 3;

const NO_WAVES = {
  swellM: null,
  swellPeriodS: null,
  swellDirDeg: null,
  primarySwellM: null,
  primarySwellPeriodS: null,
  primarySwellDirDeg: null,
};

function getWave(cycles: number): number {
  return Math.cos(2 * Math.PI * cycles);
}

/** From 0 to 1, peaking at whole `cycles`. A larger `sharpness` narrows the peak. */
function getPulse(cycles: number, sharpness: number): number {
  return Math.exp(sharpness * (getWave(cycles) - 1));
}

function getPracticeWeather(position: Position & { isLand: boolean }, epochHour: number): Weather {
  const lon = unwrapLongitude(position.lon, 180);
  const southDeg = Math.max(0, -35 - position.lat);
  const front = epochHour / FRONT_PERIOD_HOURS - (lon + position.lat * 0.8) / FRONT_SPACING_DEG;
  const shower =
    getWave(epochHour / SHOWER_PERIOD_HOURS - lon / SHOWER_SPACING_DEG) *
    getWave(epochHour / FRONT_PERIOD_HOURS + position.lat / SHOWER_SPACING_DEG);
  const seaBreeze = getPulse((epochHour - SEA_BREEZE_PEAK_HOUR_UTC) / 24, 1.6);

  const frontalWindKn = (19 + southDeg * 0.9) * getPulse(front - 0.03, 1.9);
  const windKn = (4 + southDeg * 0.3 + frontalWindKn + 6 * seaBreeze) * (1 + 0.12 * shower);
  // Northerly ahead of a front, south-westerly behind it and easterly under the ridge.
  const windDirDeg =
    Math.atan2(-0.5 - getWave(front), getWave(front + 0.25)) / RADIANS_PER_DEGREE + 9 * shower;
  const windSeaM = 0.0032 * windKn ** 2;
  const primarySwellM = 0.5 + southDeg * 0.13 + 1.3 * getPulse(front - 0.16, 1.8);
  const primarySwellPeriodS = 9 + 4 * getPulse(front - 0.2, 1);
  const primarySwellDirDeg = 235 + 25 * getWave(front + 0.1);
  const isWindSeaLarger = windSeaM > primarySwellM;

  return {
    windKn,
    windDirDeg,
    gustKn: windKn * (1.35 + 0.08 * shower),
    swellM: Math.sqrt(windSeaM ** 2 + primarySwellM ** 2),
    swellPeriodS: isWindSeaLarger ? 3 + windKn / 7 : primarySwellPeriodS,
    swellDirDeg: isWindSeaLarger ? windDirDeg : primarySwellDirDeg,
    primarySwellM,
    primarySwellPeriodS,
    primarySwellDirDeg,
    ...(position.isLand && NO_WAVES),
    rainMm: Math.max(0, getPulse(front + 0.02, 9) * (4 + 2.5 * shower) - 0.5),
  };
}

async function markLand(positions: Position[]) {
  const path = join(STARTER_SOURCE.sourceDirectory, 'land/new-zealand.geojson');
  const { features } = JSON.parse(await readFile(path, 'utf8')) as FeatureCollection;
  const islands = features
    .flatMap(getPolygons)
    .map((rings) => ({ rings, bounds: getCoordinateBounds(rings.flat()) }));
  return positions.map(({ lat, lon }) => ({
    lat,
    lon,
    isLand: islands.some(
      ({ rings, bounds }) =>
        containsPosition(bounds, { lat, lon }) &&
        isPointInPolygon(rings, unwrapLongitude(lon, bounds[0]), lat),
    ),
  }));
}

/** Invented weather for `bounds`, or for all of New Zealand's waters. */
export function createPracticeWeather(bounds?: Bounds): ForecastSource {
  return {
    async fetchRun(runMs, signal) {
      const grid = createRunGrid('Practice weather', runMs, bounds);
      const positions = await markLand(listCells(grid.header.range).map(getCellCenter));
      for (let hour = 0; hour < grid.header.hourCount; hour++) {
        const epochHour = runMs / HOUR_MS + hour;
        grid.setHour(
          hour,
          positions.map((position) => getPracticeWeather(position, epochHour)),
        );
        await yieldToEventLoop(undefined, { signal });
      }
      return grid;
    },
  };
}
