import {
  areaQuerySchema,
  cellQuerySchema,
  MAX_AREA_CELL_COUNT,
} from '@fishing-chart/core/api/forecast';
import {
  countCells,
  FORECAST_BOUNDS,
  getCellAt,
  getCellRange,
  intersectCellRanges,
  type CellRange,
} from '@fishing-chart/core/forecast/cells';
import type { ForecastGrid } from '@fishing-chart/core/forecast/ForecastGrid';
import type { Bounds } from '@fishing-chart/core/geo/bounds';
import { MINUTE_MS } from '@fishing-chart/core/time/durations';
import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import { HttpError } from '../http/HttpError';
import type { Server } from '../http/server';
import { getClientKey } from '../rateLimits/clientKey';
import type { RateLimit } from '../rateLimits/RateLimiter';
import { createAreaFileEncoder } from './areaFileEncoder';
import { createCellForecast } from './cellForecast';
import { startForecastJob } from './forecastJob';
import { findGrid } from './forecastQueries';
import type { ForecastSource } from './forecastSource';
import { createTideAtlasReader } from './tideAtlasReader';

export interface ForecastDependencies {
  /** Without it, this process serves the stored run and never fetches one. */
  forecastSource?: ForecastSource;
  packsDirectory?: string;
}

// A token or a log line would be a trail of where people fish.
const ROUTE_CONFIG = { isPublic: true, isUnlogged: true };
/** A CDN may keep a reply; the phone may not, because it dates a forecast by its arrival. */
const CACHE_CONTROL = 'public, max-age=0, s-maxage=600';
/** Counts cells, because the time to compress an area grows with them. */
const AREA_RATE_LIMIT: RateLimit = {
  name: 'forecast_area',
  maxCount: 50_000,
  windowMs: MINUTE_MS,
  message: 'Too many forecast requests.',
};

function requireCellRange(bounds: Bounds): CellRange {
  const range = intersectCellRanges(getCellRange(bounds), getCellRange(FORECAST_BOUNDS));
  if (!range) {
    throw new HttpError(404, 'outside_forecast', 'The forecast covers New Zealand’s waters only.');
  }
  if (countCells(range) > MAX_AREA_CELL_COUNT) {
    const message = `bounds: covers ${countCells(range)} cells; the limit is ${MAX_AREA_CELL_COUNT}.`;
    throw new HttpError(400, 'invalid_request', message);
  }
  return range;
}

async function requireGrid(database: Database, range: CellRange): Promise<ForecastGrid> {
  const grid = await findGrid(database, range);
  if (!grid) throw new HttpError(503, 'no_forecast', 'There is no forecast yet. Try again later.');
  return grid;
}

export function registerForecast(
  server: Server,
  { database, now, rateLimiter }: ServerContext,
  { forecastSource, packsDirectory }: ForecastDependencies,
): void {
  const readTideAtlas = packsDirectory ? createTideAtlasReader(packsDirectory) : () => null;
  const encodeAreaFile = createAreaFileEncoder();

  server.get(
    '/forecast',
    { config: ROUTE_CONFIG, schema: { querystring: cellQuerySchema } },
    async (request, reply) => {
      const [lat, lon] = request.query.cell;
      const grid = await requireGrid(database, requireCellRange([lon, lat, lon, lat]));
      const forecast = createCellForecast(getCellAt({ lat, lon }), grid, await readTideAtlas());
      return reply.header('cache-control', CACHE_CONTROL).send(forecast);
    },
  );

  server.get(
    '/forecast/area',
    { config: ROUTE_CONFIG, schema: { querystring: areaQuerySchema } },
    async (request, reply) => {
      const range = requireCellRange(request.query.bounds);
      await rateLimiter.countRequest(AREA_RATE_LIMIT, getClientKey(request), countCells(range));
      const file = encodeAreaFile(await requireGrid(database, range));
      return reply.header('cache-control', CACHE_CONTROL).type('application/zip').send(file);
    },
  );

  if (forecastSource) {
    const reportError = (err: unknown) => server.log.error({ err }, 'forecast update failed');
    server.addHook(
      'onClose',
      startForecastJob({ database, now, source: forecastSource, reportError }),
    );
  }
}
