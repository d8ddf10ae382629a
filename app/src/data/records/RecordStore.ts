import type { RecordKind } from '@fishing-chart/core/api/recordKinds';
import { runInAction } from 'mobx';
import type { Clock } from '../../device/clock';
import type { Unsubscribe } from '../../device/subscription';
import type { Database, SqlExecutor } from '../Database';
import { applyMigrations } from '../migrations';
import { Collection } from './Collection';
import { RecordStorage, type StateChange } from './RecordStorage';
import type { RecordPresentation, RecordTable, UntypedRecordTable } from './recordTable';
import { Replica } from './Replica';
import { SYNC_MIGRATIONS } from './syncSchema';

/** What a transaction did. Listeners receive it after the commit. */
interface CommitSummary {
  changeSets: { kind: string; changes: StateChange[] }[];
  /** The kinds that gained outbox entries. */
  enqueuedKinds: Set<string>;
  /** The kinds of `OutboxQueue` that had an entry sent, rejected or cancelled. */
  settledKinds: Set<string>;
}

export interface RecordTransaction extends SqlExecutor {
  readonly summary: CommitSummary;
}

/** The synced records in one account's database. It never uses the network. */
export class RecordStore {
  /** The open collections' storage, by kind. */
  readonly storages = new Map<string, RecordStorage>();
  private readonly commitListeners = new Set<(summary: CommitSummary) => void>();

  private constructor(
    readonly database: Database,
    readonly replica: Replica,
  ) {}

  static async open(database: Database, clock: Clock): Promise<RecordStore> {
    await applyMigrations(database, 'sync', SYNC_MIGRATIONS);
    return new RecordStore(database, await Replica.load(database, clock));
  }

  get kinds(): string[] {
    return [...this.storages.keys()];
  }

  getPresentation(kind: string): RecordPresentation | undefined {
    return this.storages.get(kind)?.table.presentation;
  }

  /** Migrates `table` and includes its kind in sync. */
  async openCollection<Kind extends RecordKind>(
    table: RecordTable<Kind>,
  ): Promise<Collection<Kind>> {
    await applyMigrations(this.database, table.name, table.migrations);
    // Sound because fields reach storage only through the kind's schema, here or on the server.
    const storage = new RecordStorage(table as unknown as UntypedRecordTable);
    this.storages.set(table.kind, storage);
    return new Collection(this, storage);
  }

  /**
   * Commits several writes together. Pass `transaction` to every collection method that `work`
   * calls: one called without it waits for this transaction and deadlocks.
   */
  async runTransaction<Result>(
    work: (transaction: RecordTransaction) => Promise<Result>,
  ): Promise<Result> {
    const summary: CommitSummary = {
      changeSets: [],
      enqueuedKinds: new Set(),
      settledKinds: new Set(),
    };
    const result = await this.database.runTransaction((executor) =>
      work({ execute: (sql, params) => executor.execute(sql, params), summary }),
    );
    runInAction(() => this.commitListeners.forEach((listener) => listener(summary)));
    return result;
  }

  /** Reports every commit, including those that change only a record's sync status. */
  watchCommits(listener: (summary: CommitSummary) => void): Unsubscribe {
    this.commitListeners.add(listener);
    return () => this.commitListeners.delete(listener);
  }
}
