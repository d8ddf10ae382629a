import { FORECAST_BOUNDS } from '@fishing-chart/core/forecast/cells';
import type { Bounds } from '@fishing-chart/core/geo/bounds';
import { MINUTE_MS } from '@fishing-chart/core/time/durations';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseMessages, type GribMessage } from '../grib/messages';

export interface GfsSettings {
  /** Both templates take `{date}` (YYYYMMDD), `{hour}` (HH) and `{step}` (FFF). */
  atmosphereUrlTemplate: string;
  waveUrlTemplate: string;
  bounds: Bounds;
  requestIntervalMs: number;
}

const [west, south, east, north] = FORECAST_BOUNDS;
const SUBREGION = `subregion=&leftlon=${west}&rightlon=${east}&toplat=${north}&bottomlat=${south}`;

export const NOMADS_SETTINGS: GfsSettings = {
  atmosphereUrlTemplate:
    'https://nomads.ncep.noaa.gov/cgi-bin/filter_gfs_0p25.pl' +
    '?dir=%2Fgfs.{date}%2F{hour}%2Fatmos&file=gfs.t{hour}z.pgrb2.0p25.f{step}' +
    '&var_UGRD=on&var_VGRD=on&var_GUST=on&var_APCP=on' +
    `&lev_10_m_above_ground=on&lev_surface=on&${SUBREGION}`,
  waveUrlTemplate:
    'https://nomads.ncep.noaa.gov/cgi-bin/filter_gfswave.pl' +
    '?dir=%2Fgfs.{date}%2F{hour}%2Fwave%2Fgridded&file=gfswave.t{hour}z.global.0p25.f{step}.grib2' +
    '&var_HTSGW=on&var_PERPW=on&var_DIRPW=on&var_SWELL=on&var_SWPER=on&var_SWDIR=on' +
    `&all_lev=on&${SUBREGION}`,
  bounds: FORECAST_BOUNDS,
  // NOMADS blocks a client that exceeds 120 requests a minute.
  requestIntervalMs: 1000,
};

const REQUEST_TIMEOUT_MS = MINUTE_MS;
const MAX_ATTEMPT_COUNT = 3;
const NOT_PUBLISHED_STATUSES = [403, 404];

export function formatStepUrl(template: string, runMs: number, stepHour: number): string {
  const isoTime = new Date(runMs).toISOString();
  return template
    .replaceAll('{date}', isoTime.slice(0, 10).replaceAll('-', ''))
    .replaceAll('{hour}', isoTime.slice(11, 13))
    .replaceAll('{step}', String(stepHour).padStart(3, '0'));
}

async function requestMessages(url: string, signal: AbortSignal): Promise<GribMessage[] | null> {
  // Node 20 can collect an `AbortSignal.timeout` that only `AbortSignal.any` refers to.
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(url, { signal: AbortSignal.any([signal, timeout.signal]) });
    const body = Buffer.from(await response.arrayBuffer());
    if (NOT_PUBLISHED_STATUSES.includes(response.status)) return null;
    if (!response.ok) throw new Error(`The GFS server answered HTTP ${response.status}.`);
    return parseMessages(body);
  } finally {
    clearTimeout(timer);
  }
}

/** Resolves with null if the file is not yet published. */
export async function fetchMessages(
  url: string,
  requestIntervalMs: number,
  signal: AbortSignal,
): Promise<GribMessage[] | null> {
  for (let attempt = 1; ; attempt++) {
    await sleep(requestIntervalMs * attempt ** 2, undefined, { signal });
    try {
      return await requestMessages(url, signal);
    } catch (error) {
      if (attempt === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}
