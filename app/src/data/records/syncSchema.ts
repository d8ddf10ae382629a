import type { Migration } from '../migrations';

/** The tables that all kinds of record share. */
export const SYNC_MIGRATIONS: Migration[] = [
  [
    `CREATE TABLE replica (
      id TEXT NOT NULL,
      clock_reading TEXT,
      cursor TEXT NOT NULL DEFAULT 'null',
      cursor_kinds TEXT NOT NULL DEFAULT '[]'
    )`,
    'INSERT INTO replica (id) VALUES (lower(hex(randomblob(6))))',
    `CREATE TABLE tombstones (
      kind TEXT NOT NULL,
      id TEXT NOT NULL,
      generation INTEGER NOT NULL,
      PRIMARY KEY (kind, id)
    ) WITHOUT ROWID`,
    // AUTOINCREMENT never reuses a sequence, so a late reply cannot acknowledge a newer entry.
    `CREATE TABLE outbox (
      sequence INTEGER PRIMARY KEY AUTOINCREMENT,
      kind TEXT NOT NULL,
      id TEXT NOT NULL,
      payload TEXT NOT NULL,
      rejection TEXT,
      UNIQUE (kind, id)
    )`,
    'CREATE INDEX outbox_rejected ON outbox (sequence) WHERE rejection IS NOT NULL',
    `CREATE TABLE history (
      sequence INTEGER PRIMARY KEY AUTOINCREMENT,
      kind TEXT NOT NULL,
      id TEXT NOT NULL,
      parent_id TEXT,
      reason TEXT NOT NULL,
      fields TEXT NOT NULL,
      replaced_names TEXT NOT NULL,
      archived_at_ms INTEGER NOT NULL
    )`,
    'CREATE INDEX history_by_record ON history (id)',
    'CREATE INDEX history_by_batch ON history (archived_at_ms, kind, reason)',
    `CREATE TABLE conflicts (
      kind TEXT NOT NULL,
      id TEXT NOT NULL,
      field_name TEXT NOT NULL,
      local_value TEXT NOT NULL,
      remote_value TEXT NOT NULL,
      PRIMARY KEY (kind, id, field_name)
    )`,
  ],
];
