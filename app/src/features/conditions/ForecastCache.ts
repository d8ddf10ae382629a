import {
  containsCell,
  getRangeBounds,
  type ForecastCell,
} from '@fishing-chart/core/forecast/cells';
import type { Bounds } from '@fishing-chart/core/geo/bounds';
import { computed, makeObservable, observable, runInAction, compareShallow } from 'mobx';
import type { ApiClient } from '../../data/ApiClient';
import { describeApiError, RefusedError, UnreachableError } from '../../data/apiErrors';
import type { Database } from '../../data/Database';
import { applyMigrations } from '../../data/migrations';
import type { Device } from '../../device/device';
import type { Unsubscribe } from '../../device/subscription';
import type { PackLibrary } from '../downloads/PackLibrary';
import { CachedArea, FORECAST_RETENTION_MS } from './CachedArea';
import { listForecastAreas } from './forecastAreas';
import type { TimeSelection } from './TimeSelection';

interface Dependencies {
  api: Pick<ApiClient, 'requestBytes'>;
  database: Database;
  device: Pick<Device, 'clock' | 'crashReporter'>;
  packs: Pick<PackLibrary, 'regions'>;
  time: Pick<TimeSelection, 'nowMs'>;
}

const MIGRATIONS = [
  [
    `CREATE TABLE forecast_areas (
      bounds TEXT PRIMARY KEY,
      fetched_at_ms INTEGER NOT NULL,
      file BLOB NOT NULL
    )`,
  ],
];

/** Returns null for a captive portal's page, or a file of an unknown format version. */
function parseArea(file: Uint8Array, fetchedAtMs: number): CachedArea | null {
  try {
    return new CachedArea(file, fetchedAtMs);
  } catch {
    return null;
  }
}

/** The forecast for every downloaded region and for whatever is on screen. */
export class ForecastCache {
  isRefreshing = false;
  /** Why the last refresh failed, in the user's words; null if it succeeded. */
  failureMessage: string | null = null;

  private readonly areasByBounds = observable.map<string, CachedArea>([], { deep: false });
  private readonly viewBounds = new Set<Bounds>();
  private isRefreshQueued = false;

  private constructor(private readonly dependencies: Dependencies) {
    makeObservable(this, {
      isRefreshing: observable,
      failureMessage: observable,
      areas: computed({ equals: compareShallow }),
    });
  }

  static async open(dependencies: Dependencies): Promise<ForecastCache> {
    const { database } = dependencies;
    await applyMigrations(database, 'forecast', MIGRATIONS);
    const rows = await database.execute<{
      bounds: string;
      fetched_at_ms: number;
      file: Uint8Array;
    }>('SELECT bounds, fetched_at_ms, file FROM forecast_areas');
    const cache = new ForecastCache(dependencies);
    for (const row of rows) {
      const area = parseArea(row.file, row.fetched_at_ms);
      if (area) cache.areasByBounds.set(row.bounds, area);
    }
    return cache;
  }

  /** The areas that have not expired, newest first. */
  get areas(): CachedArea[] {
    return [...this.areasByBounds.values()]
      .filter((area) => !area.isExpired(this.dependencies.time.nowMs))
      .sort(
        (first, second) =>
          second.header.runMs - first.header.runMs || second.fetchedAtMs - first.fetchedAtMs,
      );
  }

  findArea(cell: ForecastCell): CachedArea | undefined {
    return this.areas.find((area) => containsCell(area.header.range, cell));
  }

  /** Keeps the forecast for `bounds` fresh until the returned function is called. */
  watchBounds(bounds: Bounds): Unsubscribe {
    this.viewBounds.add(bounds);
    void this.refreshAreas();
    return () => this.viewBounds.delete(bounds);
  }

  /** Fetches each area that is missing or due, and stops at the first failure. Never rejects. */
  async refreshAreas(): Promise<void> {
    // The running refresh may yet fail, for an old view or a lost signal, so another follows it.
    this.isRefreshQueued = this.isRefreshing;
    if (this.isRefreshing) return;
    runInAction(() => (this.isRefreshing = true));
    let failureMessage: string | null = null;
    try {
      for (let bounds = this.findDueBounds(); bounds; bounds = this.findDueBounds()) {
        await this.fetchArea(bounds);
      }
    } catch (error) {
      failureMessage = describeApiError(error, 'Forecast needs signal.');
      if (!(error instanceof UnreachableError || error instanceof RefusedError)) {
        this.dependencies.device.crashReporter.reportError(error);
      }
    }
    runInAction(() => {
      this.isRefreshing = false;
      this.failureMessage = failureMessage;
    });
    if (this.isRefreshQueued) await this.refreshAreas();
  }

  private findDueBounds(): string | undefined {
    const { device, packs } = this.dependencies;
    const regionBounds = packs.regions.map((region) => region.bounds);
    return listForecastAreas(regionBounds, [...this.viewBounds])
      .map((range) => getRangeBounds(range).join())
      .find((bounds) => this.areasByBounds.get(bounds)?.needsRefresh(device.clock.now()) ?? true);
  }

  private async fetchArea(bounds: string): Promise<void> {
    const { api, database, device } = this.dependencies;
    const file = await api.requestBytes({ method: 'GET', path: `/forecast/area?bounds=${bounds}` });
    const nowMs = device.clock.now();
    const area = parseArea(file, nowMs);
    if (!area) throw new UnreachableError('The reply is not a forecast area file');

    runInAction(() => this.areasByBounds.set(bounds, area));
    await database.execute('INSERT OR REPLACE INTO forecast_areas VALUES (?, ?, ?)', [
      bounds,
      nowMs,
      file,
    ]);
    // Deleting only after a fetch means that a wrong clock at sea cannot empty the cache.
    await database.execute('DELETE FROM forecast_areas WHERE fetched_at_ms < ?', [
      nowMs - FORECAST_RETENTION_MS,
    ]);
  }
}
