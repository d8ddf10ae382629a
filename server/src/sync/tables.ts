import type { Fields } from '@fishing-chart/core/sync/recordState';

/** For reading. Every write goes through `commitRecords`, which raises the counter. */
export type SyncTables = {
  sync_counters: { user_id: string; version: string; commit_id: string };
  /** `fields` is null in a tombstone. */
  records: { user_id: string; kind: string; id: string; fields: Fields | null };
};
