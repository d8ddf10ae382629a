import { decodeAreaFile, readAreaHeader } from '@fishing-chart/core/forecast/areaFile';
import type { ForecastGrid, ForecastHeader } from '@fishing-chart/core/forecast/ForecastGrid';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@fishing-chart/core/time/durations';

export const FORECAST_RETENTION_MS = 5 * DAY_MS;

const STALE_AGE_MS = 6 * HOUR_MS;
const REFRESH_AGE_MS = 3 * HOUR_MS;
/** Runs are 6 h apart and reach the server within 6 h, so a run of this age has a successor. */
const SUPERSEDED_RUN_AGE_MS = 12 * HOUR_MS;
const SUPERSEDED_REFRESH_AGE_MS = 30 * MINUTE_MS;

/** One downloaded area file. Its grid is inflated on first use. */
export class CachedArea {
  readonly header: ForecastHeader;
  private decodedGrid: ForecastGrid | undefined;

  /** Throws if `file` is not an area file. */
  constructor(
    readonly file: Uint8Array,
    readonly fetchedAtMs: number,
  ) {
    this.header = readAreaHeader(file);
  }

  get grid(): ForecastGrid {
    return (this.decodedGrid ??= decodeAreaFile(this.file));
  }

  isExpired(nowMs: number): boolean {
    return nowMs - this.fetchedAtMs > FORECAST_RETENTION_MS;
  }

  /** A server that has stopped receiving runs gives a forecast that is stale on arrival. */
  isStale(nowMs: number): boolean {
    const currentUntilMs = Math.min(this.fetchedAtMs, this.header.runMs + SUPERSEDED_RUN_AGE_MS);
    return nowMs - currentUntilMs > STALE_AGE_MS;
  }

  needsRefresh(nowMs: number): boolean {
    const isSuperseded = nowMs - this.header.runMs >= SUPERSEDED_RUN_AGE_MS;
    // The absolute value covers a clock that has been set back.
    const ageMs = Math.abs(nowMs - this.fetchedAtMs);
    return ageMs >= (isSuperseded ? SUPERSEDED_REFRESH_AGE_MS : REFRESH_AGE_MS);
  }
}
