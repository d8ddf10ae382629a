import { MAX_PAGE_RECORDS, type Cursor, type PulledRecord } from '@fishing-chart/core/api/sync';
import type { ClockReading } from '@fishing-chart/core/sync/editTimes';
import { RefusedError } from '../apiErrors';
import { deleteExpiredVersions } from '../records/history';
import { rejectEntry } from '../records/outbox';
import type { RecordStore, RecordTransaction } from '../records/RecordStore';
import { loadCursor, saveCursor } from './cursorStorage';
import { mergePulledRecords } from './mergePulledRecords';
import { acknowledgePushPage, preparePushPage, type PushItem } from './pushPage';
import type { SyncApi } from './SyncApi';

/** What the latest reply said about the server. */
interface Checkpoint {
  cursor: Cursor | null;
  reading: ClockReading;
}

function isBodyRefused(error: unknown): error is RefusedError {
  return error instanceof RefusedError && (error.status === 400 || error.status === 413);
}

/** One round of sync. Each step commits with its cursor, so a round can be cut off anywhere. */
export class RecordSynchronizer {
  constructor(
    private readonly store: RecordStore,
    private readonly api: SyncApi,
    private readonly onServerRestored?: () => void,
  ) {}

  /** Resolves once the outbox holds no sendable record. Rounds must not overlap. */
  async runRound(): Promise<void> {
    const { store } = this;
    let checkpoint = await this.pullAll();
    await deleteExpiredVersions(store.database, checkpoint.reading.measuredAtMs);

    let maxRecordCount = MAX_PAGE_RECORDS;
    for (;;) {
      const items = await store.runTransaction((transaction) =>
        preparePushPage(transaction, store, checkpoint.reading, maxRecordCount),
      );
      if (items.length === 0) return;
      try {
        checkpoint = await this.pushItems(items, checkpoint.cursor);
      } catch (error) {
        if (!isBodyRefused(error)) throw error;
        // The reply does not say which record is at fault, so halve the page until it is alone.
        maxRecordCount = items.length > 1 ? Math.ceil(items.length / 2) : MAX_PAGE_RECORDS;
        if (items.length > 1) continue;
        await store.runTransaction((transaction) =>
          rejectEntry(transaction, items[0]!.sequence, error.message),
        );
      }
    }
  }

  private async pullAll(): Promise<Checkpoint> {
    let request = this.api.pullBatch(await loadCursor(this.store.database, this.store.kinds));
    for (;;) {
      const batch = await request;
      if (batch.status === 'unknown_commit') {
        await this.commitAt({ cursor: null, reading: batch.reading }, (transaction) =>
          this.enqueueEverything(transaction),
        );
        this.onServerRestored?.();
        return this.pullAll();
      }
      if (batch.hasMore) {
        // The next batch downloads while this one is written. A failure surfaces when it is awaited.
        request = this.api.pullBatch(batch.cursor);
        request.catch(() => undefined);
      }
      await this.commitAt(batch, (transaction) =>
        this.mergeBatch(transaction, batch.records, batch.reading),
      );
      if (!batch.hasMore) return batch;
    }
  }

  private async pushItems(items: PushItem[], cursor: Cursor | null): Promise<Checkpoint> {
    const reply = await this.api.pushPage({ cursor, records: items.map(({ record }) => record) });
    if (reply.status === 'stale_cursor') return this.pullAll();
    await this.commitAt(reply, (transaction) =>
      acknowledgePushPage(transaction, this.store, items, reply),
    );
    return reply;
  }

  private async mergeBatch(
    transaction: RecordTransaction,
    batch: PulledRecord[],
    reading: ClockReading,
  ): Promise<void> {
    for (const [kind, storage] of this.store.storages) {
      const records = batch.filter((record) => record.kind === kind);
      if (records.length === 0) continue;
      await mergePulledRecords(transaction, storage, records, this.store.replica.id, reading);
    }
  }

  /** For a server restored from a backup. The pull that follows dequeues what it still has. */
  private async enqueueEverything(transaction: RecordTransaction): Promise<void> {
    for (const [kind, { table }] of this.store.storages) {
      await transaction.execute(
        `INSERT OR IGNORE INTO outbox (kind, id, payload)
         SELECT ?, id, '{}' FROM ${table.name}
         UNION ALL SELECT kind, id, '{}' FROM tombstones WHERE kind = ?`,
        [kind, kind],
      );
    }
  }

  private commitAt(
    { cursor, reading }: Checkpoint,
    work: (transaction: RecordTransaction) => Promise<void>,
  ): Promise<void> {
    return this.store.runTransaction(async (transaction) => {
      await work(transaction);
      await saveCursor(transaction, cursor, this.store.kinds);
      await this.store.replica.saveReading(transaction, reading);
    });
  }
}
