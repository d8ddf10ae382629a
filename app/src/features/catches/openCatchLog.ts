import { reaction } from 'mobx';
import type { ApiClient } from '../../data/ApiClient';
import type { KeyValueStore } from '../../data/KeyValueStore';
import type { RecordStore } from '../../data/records/RecordStore';
import type { SyncEngine } from '../../data/sync/SyncEngine';
import type { Device } from '../../device/device';
import type { TideStore } from '../conditions/TideStore';
import type { PackLibrary } from '../downloads/PackLibrary';
import { CatchStore } from './CatchStore';
import { CATCH_TABLE } from './catchTable';
import { UnsavedCatchStore } from './form/UnsavedCatchStore';
import { PhotoLibrary } from './photos/PhotoLibrary';
import { PhotoSync } from './photos/PhotoSync';
import { removeUnusedPhotos } from './photos/removeUnusedPhotos';

interface Dependencies {
  api: ApiClient;
  device: Pick<Device, 'clock' | 'crashReporter' | 'files' | 'network'>;
  keyValues: KeyValueStore;
  packs: Pick<PackLibrary, 'basePack'>;
  records: RecordStore;
  sync: SyncEngine;
  tides: Pick<TideStore, 'atlas' | 'findPhase'>;
  userId: string;
}

interface CatchLog {
  catches: CatchStore;
  photoLibrary: PhotoLibrary;
  photoSync: PhotoSync;
  unsavedCatch: UnsavedCatchStore;
  close(): void;
}

/** Call it before `sync.start()`. */
export async function openCatchLog(dependencies: Dependencies): Promise<CatchLog> {
  const { api, device, keyValues, packs, records, tides, userId } = dependencies;
  const collection = await records.openCollection(CATCH_TABLE);
  const photoLibrary = new PhotoLibrary(device.files, api, userId);
  const photoSync = new PhotoSync({ ...dependencies, collection, library: photoLibrary });
  const catches = new CatchStore(records, collection, photoSync, tides, device.crashReporter);
  const unsavedCatch = await UnsavedCatchStore.open(keyValues);

  const reportError = (error: unknown) => device.crashReporter.reportError(error);
  const stopWatchingPacks = reaction(
    () => packs.basePack,
    () => void catches.fillMissingTidePhases().catch(reportError),
  );
  const unsavedPhotoId = unsavedCatch.form?.values.photoId;
  removeUnusedPhotos(records.database, photoLibrary, unsavedPhotoId).catch(reportError);
  photoSync.start();

  return {
    catches,
    photoLibrary,
    photoSync,
    unsavedCatch,
    close() {
      stopWatchingPacks();
      photoSync.stop();
    },
  };
}
