import { MINUTE_MS } from '@fishing-chart/core/time/durations';
import { reaction } from 'mobx';
import type { ApiClient } from '../../data/ApiClient';
import type { Database } from '../../data/Database';
import type { KeyValueStore } from '../../data/KeyValueStore';
import type { Device } from '../../device/device';
import type { PackLibrary } from '../downloads/PackLibrary';
import { ForecastCache } from './ForecastCache';
import { TideStore } from './TideStore';
import { TimeSelection } from './TimeSelection';

interface Dependencies {
  /** Must be anonymous: with a token, the requests would be a trail of where the user fishes. */
  api: Pick<ApiClient, 'requestBytes'>;
  database: Database;
  device: Pick<Device, 'clock' | 'crashReporter' | 'files' | 'lifecycle' | 'network'>;
  keyValues: KeyValueStore;
  packs: Pick<PackLibrary, 'basePack' | 'regions'>;
}

export interface Conditions {
  forecasts: ForecastCache;
  tides: TideStore;
  time: TimeSelection;
}

/** Opens the stores, and keeps the forecast fresh for as long as the process runs. */
export async function openConditions(dependencies: Dependencies): Promise<Conditions> {
  const { device, keyValues, packs } = dependencies;
  const time = new TimeSelection(device.clock);
  const tides = await TideStore.open(packs, device.files, keyValues);
  const forecasts = await ForecastCache.open({ ...dependencies, time });

  function refreshConditions(): void {
    time.updateNow();
    void forecasts.refreshAreas();
  }
  device.clock.setInterval(refreshConditions, MINUTE_MS);
  device.network.watchConnectivity(refreshConditions);
  device.lifecycle.watchForeground(refreshConditions);
  reaction(() => packs.regions, refreshConditions, { fireImmediately: true });

  return { forecasts, tides, time };
}
