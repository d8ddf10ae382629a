import { photoListSchema } from '@fishing-chart/core/api/media';
import { observable, runInAction } from 'mobx';
import type { ApiClient } from '../../../data/ApiClient';
import type { Collection, RecordChange } from '../../../data/records/Collection';
import type { RecordStore, RecordTransaction } from '../../../data/records/RecordStore';
import type { OutboxQueue } from '../../../data/sync/OutboxQueue';
import { RetryLoop } from '../../../data/sync/RetryLoop';
import type { SyncEngine } from '../../../data/sync/SyncEngine';
import type { Device } from '../../../device/device';
import type { Unsubscribe } from '../../../device/subscription';
import { PHOTO_TRANSFER_TIMEOUT_MS, type PhotoLibrary } from './PhotoLibrary';

interface Dependencies {
  device: Pick<Device, 'clock' | 'crashReporter' | 'network'>;
  api: ApiClient;
  records: RecordStore;
  sync: SyncEngine;
  collection: Collection<'catch'>;
  library: PhotoLibrary;
}

interface UnsentUpload {
  id: string;
  rejection: string | null;
}

const QUEUE_KIND = 'photo';

function hasNewPhoto({ before, after }: RecordChange<'catch'>): boolean {
  return !!after?.photoId && after.photoId !== before?.photoId;
}

/** Gets each catch's photo to the server, and its thumbnail to this phone. */
export class PhotoSync {
  /** Observable. The uploads that are pending or were refused, by catch id. */
  readonly unsentUploads = observable.map<string, UnsentUpload>([], { deep: false });

  private readonly uploads: OutboxQueue<null>;
  private readonly reconcileLoop: RetryLoop;
  private readonly statusLoop: RetryLoop;
  private subscriptions: Unsubscribe[] = [];

  constructor(private readonly dependencies: Dependencies) {
    this.uploads = dependencies.sync.openQueue({
      kind: QUEUE_KIND,
      noun: ['photo', 'photos'],
      send: (catchId) => this.uploadPhoto(catchId),
    });
    this.reconcileLoop = new RetryLoop(dependencies.device, () => this.reconcilePhotos());
    this.statusLoop = new RetryLoop(dependencies.device, () => this.loadUnsentUploads());
  }

  start(): void {
    const { collection, device, records, sync } = this.dependencies;
    const reconcileIf = (condition: boolean) => {
      if (condition) void this.reconcileLoop.runNow();
    };
    this.subscriptions = [
      records.watchCommits(({ enqueuedKinds }) => {
        if (enqueuedKinds.has(QUEUE_KIND) || this.unsentUploads.size > 0)
          this.statusLoop.requestRun();
      }),
      collection.watchChanges((changes) => reconcileIf(changes.some(hasNewPhoto))),
      sync.watchServerRestore(() => void this.reconcileLoop.runNow()),
      device.network.watchConnectivity((isConnected) =>
        reconcileIf(isConnected && this.reconcileLoop.lastError !== null),
      ),
    ];
    this.statusLoop.requestRun();
    this.reconcileLoop.requestRun();
  }

  stop(): void {
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.statusLoop.stop();
    this.reconcileLoop.stop();
  }

  enqueueUpload(transaction: RecordTransaction, catchId: string): Promise<void> {
    return this.uploads.enqueue(transaction, catchId, null);
  }

  private async loadUnsentUploads(): Promise<void> {
    const uploads = await this.dependencies.records.database.execute<UnsentUpload>(
      'SELECT id, rejection FROM outbox WHERE kind = ?',
      [QUEUE_KIND],
    );
    runInAction(() => this.unsentUploads.replace(uploads.map((upload) => [upload.id, upload])));
  }

  private async uploadPhoto(catchId: string): Promise<void> {
    const { api, collection, library, sync } = this.dependencies;
    await sync.flushRecords();
    const photoId = (await collection.get(catchId))?.photoId;
    const bytes = photoId && (await library.readLocalPhoto(photoId));
    if (!bytes) return;

    try {
      await api.sendRequest({
        method: 'PUT',
        path: `/media/catches/${catchId}?photoId=${photoId}`,
        upload: { contentType: 'image/jpeg', bytes: new Uint8Array(bytes) },
        timeoutMs: PHOTO_TRANSFER_TIMEOUT_MS,
      });
    } catch (error) {
      // The server refuses a photo that was deleted or replaced during its upload.
      if ((await collection.get(catchId))?.photoId === photoId) throw error;
    }
  }

  /** Covers what the outbox cannot: a restored catch, a restored server and a new phone. */
  private async reconcilePhotos(): Promise<void> {
    const { api, library, records } = this.dependencies;
    const photos = await records.database.execute<{ catchId: string; photoId: string }>(
      `SELECT id AS catchId, photo_id AS photoId FROM catches
       WHERE photo_id IS NOT NULL AND id NOT IN (SELECT id FROM outbox WHERE kind = ?)
       ORDER BY caught_at_ms DESC`,
      [QUEUE_KIND],
    );
    if (photos.length === 0) return;
    const reply = await api.requestJson({ method: 'GET', path: '/media/catches' }, photoListSchema);
    const serverIds = new Set(reply.photoIds);
    const fullIds = await library.listPhotoIds('full');
    const thumbnailIds = await library.listPhotoIds('thumbnail');

    await records.runTransaction(async (transaction) => {
      for (const { catchId, photoId } of photos) {
        if (fullIds.has(photoId) && !serverIds.has(photoId)) {
          await this.enqueueUpload(transaction, catchId);
        }
      }
    });
    for (const photo of photos) {
      if (serverIds.has(photo.photoId) && !thumbnailIds.has(photo.photoId)) {
        await library.ensureDownloaded({ ...photo, ownerId: library.userId }, 'thumbnail');
      }
    }
  }
}
