import type { Preferences } from '@fishing-chart/core/api/preferences';
import type { FieldsOf, RecordKind } from '@fishing-chart/core/api/recordKinds';
import type { Fields } from '@fishing-chart/core/sync/recordState';
import type { SqlValue } from '../../device/sql';
import type { Migration } from '../migrations';

/** The first columns of every record table. `fields` is the record as JSON. */
export const RECORD_COLUMNS = `id TEXT NOT NULL UNIQUE, generation INTEGER NOT NULL,
  fields TEXT NOT NULL, field_versions TEXT NOT NULL, signature TEXT`;

/** Lower case: `['catch', 'catches']`. */
export type Noun = [singular: string, plural: string];

interface FieldPresentation<Value> {
  label: string;
  format: (value: Value, preferences: Preferences) => string;
}

/** How the sync screens show a kind of record. */
export interface RecordPresentation<Values = Fields> {
  noun: Noun;
  getTitle: (fields: Values) => string;
  /**
   * The fields that the user enters. Only these raise conflicts and keep earlier versions.
   * `format` is not called for null.
   */
  fields: { [Name in keyof Values]?: FieldPresentation<NonNullable<Values[Name]>> };
}

/** The SQLite table of one kind of record. It holds live records only. */
export interface RecordTable<Kind extends RecordKind, Values = FieldsOf<Kind>> {
  kind: Kind;
  name: string;
  /**
   * Creates the table from `RECORD_COLUMNS` and `columns`, with any indexes and triggers. Rows are
   * written by upsert, so a rowid is stable and UPDATE triggers fire.
   */
  migrations: readonly Migration[];
  /** Columns to query by, computed on every local and remote write. */
  columns?: Record<string, (fields: Values) => SqlValue>;
  /** Omitted for a kind that users never see on its own. */
  presentation?: RecordPresentation<Values>;
  /** Restoring the deleted record with this id also restores this one. */
  getParentId?: (fields: Values) => string;
}

export type UntypedRecordTable = RecordTable<RecordKind, Fields>;
