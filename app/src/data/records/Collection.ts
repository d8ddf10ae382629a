import {
  RECORD_SCHEMAS,
  type FieldsOf,
  type RecordKind,
} from '@fishing-chart/core/api/recordKinds';
import type { Fields } from '@fishing-chart/core/sync/recordState';
import { v4 as createUuid } from 'uuid';
import type { SqlValue } from '../../device/sql';
import type { Unsubscribe } from '../../device/subscription';
import type { SqlExecutor } from '../Database';
import { UserFacingError } from '../UserFacingError';
import { findDeletedVersions } from './history';
import { writeLocalChanges, type FieldsUpdater } from './localWrites';
import type { RecordStorage } from './RecordStorage';
import type { RecordStore, RecordTransaction } from './RecordStore';
import { restoreVersions } from './restoreVersions';

export type StoredRecord<Kind extends RecordKind> = FieldsOf<Kind> & { id: string };

export interface RecordChange<Kind extends RecordKind> {
  id: string;
  /** Null if the record was created or restored. */
  before: FieldsOf<Kind> | null;
  /** Null if the record was deleted. */
  after: FieldsOf<Kind> | null;
}

export interface RecordSyncStatus {
  state: 'local' | 'synced' | 'conflict' | 'rejected';
  /** The server's signature of the current fields, once they have synced. */
  signature: string | null;
}

const DELETED_RECORD_MESSAGE = 'This was deleted on another device. Restore it in Settings first.';

/**
 * Typed access to one kind of record. Each write validates against the kind's schema and is atomic;
 * given a `transaction` from `RecordStore.runTransaction`, it joins that one.
 */
export class Collection<Kind extends RecordKind> {
  constructor(
    private readonly store: RecordStore,
    private readonly storage: RecordStorage,
  ) {}

  async get(id: string, transaction?: SqlExecutor): Promise<StoredRecord<Kind> | null> {
    const [record] = await this.select('WHERE id = ?', [id], transaction);
    return record ?? null;
  }

  /** `clause` is the SQL after the table name: `WHERE type = ? ORDER BY name LIMIT 50`. */
  async select(
    clause = '',
    params: SqlValue[] = [],
    executor: SqlExecutor = this.store.database,
  ): Promise<StoredRecord<Kind>[]> {
    const { name } = this.storage.table;
    const rows = await executor.execute<{ id: string; fields: string }>(
      `SELECT ${name}.id, ${name}.fields FROM ${name} ${clause}`,
      params,
    );
    return rows.map(({ id, fields }) =>
      Object.assign(JSON.parse(fields) as FieldsOf<Kind>, { id }),
    );
  }

  async getSyncStatus(id: string): Promise<RecordSyncStatus | null> {
    const { kind, name } = this.storage.table;
    const [status] = await this.store.database.execute<RecordSyncStatus>(
      `SELECT signature, CASE
         WHEN EXISTS (SELECT 1 FROM conflicts WHERE kind = ? AND id = record.id) THEN 'conflict'
         WHEN outbox.rejection IS NOT NULL THEN 'rejected'
         WHEN outbox.id IS NOT NULL THEN 'local'
         ELSE 'synced' END AS state
       FROM ${name} AS record LEFT JOIN outbox ON outbox.kind = ? AND outbox.id = record.id
       WHERE record.id = ?`,
      [kind, kind, id],
    );
    return status ?? null;
  }

  async create(
    fields: FieldsOf<Kind>,
    transaction?: RecordTransaction,
  ): Promise<StoredRecord<Kind>> {
    const id = createUuid();
    const validFields = this.parseFields(fields);
    await this.write([id], () => validFields, transaction);
    return { ...validFields, id };
  }

  /** Returns the new ids, in the order of `records`. */
  async createMany(
    records: readonly FieldsOf<Kind>[],
    transaction?: RecordTransaction,
  ): Promise<string[]> {
    const fieldsById = new Map(records.map((fields) => [createUuid(), fields]));
    const ids = [...fieldsById.keys()];
    await this.write(ids, (_, id) => this.parseFields(fieldsById.get(id)), transaction);
    return ids;
  }

  /** Creates a record under a UUID that the caller chose, unless that record exists. */
  createIfAbsent(
    id: string,
    fields: FieldsOf<Kind>,
    transaction?: RecordTransaction,
  ): Promise<void> {
    return this.write([id], (current) => current ?? this.parseFields(fields), transaction);
  }

  /**
   * Rejects if the record does not exist. A form passes only the fields that the user changed:
   * a stale value of any other would overwrite an edit that synced while the form was open.
   */
  update(
    id: string,
    changes: Partial<FieldsOf<Kind>>,
    transaction?: RecordTransaction,
  ): Promise<void> {
    const updateFields: FieldsUpdater = (current) => {
      if (!current) throw new UserFacingError(DELETED_RECORD_MESSAGE);
      return this.mergeChanges(current, changes);
    };
    return this.write([id], updateFields, transaction);
  }

  /** For a form whose record another device may have deleted while it was open. */
  restoreAndUpdate(id: string, changes: Partial<FieldsOf<Kind>>): Promise<void> {
    return this.store.runTransaction(async (transaction) => {
      await this.restoreMany([id], transaction);
      await this.update(id, changes, transaction);
    });
  }

  /** Skips ids that do not exist. */
  updateMany(
    ids: readonly string[],
    changes: Partial<FieldsOf<Kind>>,
    transaction?: RecordTransaction,
  ): Promise<void> {
    return this.write(
      ids,
      (current) => current && this.mergeChanges(current, changes),
      transaction,
    );
  }

  delete(id: string, transaction?: RecordTransaction): Promise<void> {
    return this.deleteMany([id], transaction);
  }

  deleteMany(ids: readonly string[], transaction?: RecordTransaction): Promise<void> {
    return this.write(ids, () => null, transaction);
  }

  /** Undoes deletes, under the same ids, while the history still holds the records. */
  async restoreMany(ids: readonly string[], transaction?: RecordTransaction): Promise<void> {
    if (!transaction) return this.store.runTransaction((own) => this.restoreMany(ids, own));
    const versions = await findDeletedVersions(transaction, this.storage.table.kind, ids);
    await restoreVersions(transaction, this.store, versions);
  }

  /** Reports local and remote changes, once for each commit, inside a MobX action. */
  watchChanges(listener: (changes: RecordChange<Kind>[]) => void): Unsubscribe {
    return this.store.watchCommits(({ changeSets }) => {
      const changes = changeSets
        .filter(({ kind }) => kind === this.storage.table.kind)
        .flatMap((changeSet) => changeSet.changes)
        .map(({ before, after }) => ({
          id: after.id,
          before: before?.fields ?? null,
          after: after.fields,
        }));
      if (changes.length > 0) listener(changes as RecordChange<Kind>[]);
    });
  }

  private parseFields(fields: unknown): FieldsOf<Kind> {
    return RECORD_SCHEMAS[this.storage.table.kind].parse(fields) as FieldsOf<Kind>;
  }

  /** Keeps fields that the schema strips, which a newer release on another device wrote. */
  private mergeChanges(current: Fields, changes: Fields): Fields {
    const definedChanges = Object.entries(changes).filter(([, value]) => value !== undefined);
    return {
      ...current,
      ...this.parseFields({ ...current, ...Object.fromEntries(definedChanges) }),
    };
  }

  private async write(
    ids: readonly string[],
    updateFields: FieldsUpdater,
    transaction?: RecordTransaction,
  ): Promise<void> {
    if (!transaction) return this.store.runTransaction((own) => this.write(ids, updateFields, own));
    await writeLocalChanges(transaction, this.storage, this.store.replica, ids, updateFields);
  }
}
