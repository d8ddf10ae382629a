import type { Database } from '../data/Database';
import { KeyValueStore } from '../data/KeyValueStore';
import { RecordStore } from '../data/records/RecordStore';
import { SyncEngine } from '../data/sync/SyncEngine';
import { createCatchArchiveSource } from '../features/catches/catchArchive';
import { openCatchLog } from '../features/catches/openCatchLog';
import { Exporter } from '../features/export/Exporter';
import { ImportStore } from '../features/import/ImportStore';
import { createMessageArchiveSource } from '../features/messages/messageArchive';
import { MessageStore } from '../features/messages/MessageStore';
import { removeOrphanedPhotos } from '../features/messages/removeOrphanedPhotos';
import { RouteStore } from '../features/navigate/RouteStore';
import { PreferencesStore } from '../features/preferences/PreferencesStore';
import { createSetArchiveSource } from '../features/sets/setArchive';
import { SetStore } from '../features/sets/SetStore';
import { SpotListStore } from '../features/spots/list/SpotListStore';
import { createSpotArchiveSource } from '../features/spots/spotArchive';
import { SpotStore } from '../features/spots/SpotStore';
import { ConditionStats } from '../features/stats/ConditionStats';
import { HistoryStore } from '../features/sync/HistoryStore';
import { SyncStatusStore } from '../features/sync/SyncStatusStore';
import { createTripArchiveSource } from '../features/trips/tripExport';
import { TripRecorder } from '../features/trips/TripRecorder';
import { TripStore } from '../features/trips/TripStore';
import type { DeviceStores } from './deviceStores';

export type AccountStores = Awaited<ReturnType<typeof openAccountStores>>;

/** Opens what belongs to one account, on that account's own database file. */
export async function openAccountStores(
  deviceStores: DeviceStores,
  database: Database,
  userId: string,
) {
  const { device, packs, position, session, wakeLock } = deviceStores;
  const records = await RecordStore.open(database, device.clock);
  const api = session.createApiClient(userId);
  const sync = new SyncEngine(device, records, api, session);
  const preferences = await PreferencesStore.open(records);
  const spots = await SpotStore.open(records);
  const sets = await SetStore.open(records, spots);
  const keyValues = await KeyValueStore.open(database);
  const activeRoute = await RouteStore.open(device, keyValues, packs, position, wakeLock);
  const trips = await TripStore.open(records);
  const tripRecorder = await TripRecorder.open({ ...deviceStores, records, trips });
  const messages = await MessageStore.open({ device, session, records, sync, userId });
  const { tides } = deviceStores.conditions;
  const catchLog = await openCatchLog({
    api,
    device,
    keyValues,
    packs,
    records,
    sync,
    tides,
    userId,
  });
  removeOrphanedPhotos(messages.cache, catchLog.photoLibrary).catch((error: unknown) =>
    device.crashReporter.reportError(error),
  );

  // Last, because only the collections and queues that are open by now take part.
  sync.start();

  return {
    userId,
    records,
    sync,
    syncStatus: new SyncStatusStore(records, sync),
    history: new HistoryStore(records),
    preferences,
    spots,
    sets,
    activeRoute,
    trips,
    tripRecorder,
    catchLog,
    conditionStats: new ConditionStats(catchLog.catches, trips, tides, device.clock),
    messages,
    spotList: new SpotListStore(spots, deviceStores.closedAreas, device.crashReporter),
    markImport: new ImportStore(device, spots, deviceStores.closedAreas),
    exporter: new Exporter(device, [
      createSpotArchiveSource(spots),
      createSetArchiveSource(sets),
      createTripArchiveSource(trips),
      createCatchArchiveSource(catchLog.catches, spots, catchLog.photoLibrary),
      createMessageArchiveSource(messages),
    ]),

    async close() {
      sync.stop();
      messages.close();
      activeRoute.close();
      catchLog.close();
      await tripRecorder.close();
      await database.close();
    },
  };
}
