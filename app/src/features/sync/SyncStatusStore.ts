import { formatCount } from '@fishing-chart/core/format/quantities';
import { computed, makeObservable, observableStruct, runInAction } from 'mobx';
import { SignInRequiredError, UnreachableError } from '../../data/apiErrors';
import type { SqlExecutor } from '../../data/Database';
import { deleteConflict, listConflicts, type Conflict } from '../../data/records/conflicts';
import { writeLocalChanges } from '../../data/records/localWrites';
import {
  clearRejections,
  countEntries,
  countEntriesByKind,
  listRejectedEntries,
} from '../../data/records/outbox';
import type { RecordStore } from '../../data/records/RecordStore';
import type { SyncEngine } from '../../data/sync/SyncEngine';
import type { Unsubscribe } from '../../device/subscription';

export type SyncState = 'synced' | 'syncing' | 'offline' | 'needsSignIn' | 'failing';

export interface Rejection {
  kind: string;
  id: string;
  title: string;
  reason: string;
}

export interface TitledConflict extends Conflict {
  title: string;
}

export interface SyncSummary {
  /** Includes rejected entries. */
  unsyncedCount: number;
  lastContactAtMs: number | null;
  conflicts: TitledConflict[];
  rejections: Rejection[];
}

const MAX_LISTED_REJECTIONS = 50;

/** What the user is told about sync, and the choices that it leaves to them. */
export class SyncStatusStore {
  /** Null until the first `refresh`. */
  summary: SyncSummary | null = null;

  constructor(
    private readonly records: RecordStore,
    private readonly engine: SyncEngine,
  ) {
    makeObservable(this, { summary: observableStruct, state: computed });
  }

  /** A failure stays shown during its retries, so that the text does not flicker offshore. */
  get state(): SyncState {
    const { isSyncing, lastError } = this.engine;
    if (lastError instanceof SignInRequiredError) return 'needsSignIn';
    if (lastError instanceof UnreachableError) return 'offline';
    if (lastError) return 'failing';
    return isSyncing ? 'syncing' : 'synced';
  }

  /** Keeps `summary` current while a screen shows it. Otherwise a save pays nothing for it. */
  watchSummary(onError: (error: unknown) => void): Unsubscribe {
    const refresh = () => void this.refresh().catch(onError);
    refresh();
    return this.records.watchCommits(refresh);
  }

  async refresh(): Promise<void> {
    const { database, replica } = this.records;
    // One transaction, so that overlapping refreshes finish in order.
    const summary = await database.runTransaction(async (transaction) => {
      const addTitle = async <Item extends { kind: string; id: string }>(item: Item) => ({
        ...item,
        title: await this.getTitle(transaction, item.kind, item.id),
      });
      const rejected = await listRejectedEntries(transaction, MAX_LISTED_REJECTIONS);
      return {
        unsyncedCount: await countEntries(transaction),
        lastContactAtMs: replica.lastContactAtMs,
        conflicts: await Promise.all((await listConflicts(transaction)).map(addTitle)),
        rejections: await Promise.all(rejected.map(addTitle)),
      };
    });
    runInAction(() => (this.summary = summary));
  }

  /** `3 spots, 1 photo`, or null if the server has everything. */
  async describeUnsynced(): Promise<string | null> {
    const phrases: string[] = [];
    let otherCount = 0;
    for (const { kind, count } of await countEntriesByKind(this.records.database)) {
      const noun = this.engine.getNoun(kind);
      if (noun) phrases.push(formatCount(count, ...noun));
      else otherCount += count;
    }
    if (otherCount > 0)
      phrases.push(formatCount(otherCount, phrases.length > 0 ? 'other change' : 'change'));
    return phrases.length > 0 ? phrases.join(', ') : null;
  }

  /** Sends the rejected entries of that kind again. Resolves to true if this one is still rejected. */
  async retryRejection({ kind, id }: Rejection): Promise<boolean> {
    await clearRejections(this.records.database, kind);
    await this.engine.syncNow();
    await this.refresh();
    return !!this.summary?.rejections.some((rejection) => rejection.id === id);
  }

  /** The value that is not chosen stays in the history. */
  resolveConflict(conflict: Conflict, chosenValue: unknown): Promise<void> {
    const { replica, storages } = this.records;
    const { kind, id, fieldName } = conflict;
    return this.records.runTransaction(async (transaction) => {
      await deleteConflict(transaction, conflict);
      await writeLocalChanges(
        transaction,
        storages.get(kind)!,
        replica,
        [id],
        (current) => current && { ...current, [fieldName]: chosenValue },
      );
    });
  }

  private async getTitle(executor: SqlExecutor, kind: string, id: string): Promise<string> {
    const states = await this.records.storages.get(kind)?.readStates(executor, [id]);
    const fields = states?.get(id)?.fields;
    const title = fields && this.records.getPresentation(kind)?.getTitle(fields);
    return title ?? formatCount(1, this.engine.getNoun(kind)?.[0] ?? 'change');
  }
}
