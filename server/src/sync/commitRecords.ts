import type { Cursor } from '@fishing-chart/core/api/sync';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Database } from '../database/database';
import type { ValidRecord } from './validateRecord';

export interface SignedRecord extends ValidRecord {
  signature: string | null;
}

export const ACCOUNT_QUOTA_BYTES = 500_000_000;
/** A row's keys and index entries, which a tombstone also has. */
const ROW_OVERHEAD_BYTES = 200;
/** A device whose cursor is older than this many commits pulls everything again. */
export const RETAINED_COMMIT_COUNT = 100_000;

export type SkipReason = 'deleted' | 'over_quota';

interface CommitRow {
  /** By index in the pushed records. */
  skip_reasons: Record<number, SkipReason> | null;
}

/** Compare-and-set: yields no row unless the counter is exactly at `base`. */
function buildCounterUpdate(userId: string, base: Cursor | null, next: Cursor) {
  const addedByteCount = sql`(
    SELECT coalesce(sum(added_byte_count), 0) FROM checked WHERE skip_reason IS NULL)`;
  return base
    ? sql`UPDATE sync_counters SET version = ${next.version}, commit_id = ${next.commitId},
            commit_count = commit_count + 1,
            stored_byte_count = stored_byte_count + ${addedByteCount}
          WHERE user_id = ${userId} AND version = ${base.version} AND commit_id = ${base.commitId}`
    : sql`INSERT INTO sync_counters
          VALUES (${userId}, ${next.version}, ${next.commitId}, ${addedByteCount})
          ON CONFLICT DO NOTHING`;
}

/**
 * Compares each of `records` with the stored one. A write is skipped if it would undo a delete, or
 * grow an account that has reached its quota. LIMIT keeps the join to one index lookup a record.
 */
function buildRecordCheck(userId: string, records: SignedRecord[]) {
  const getColumn = (name: keyof SignedRecord) => records.map((record) => record[name]);
  const addedByteCount = sql`pushed.byte_count - coalesce(stored.byte_count, ${sql.lit(-ROW_OVERHEAD_BYTES)})`;
  return sql`
    SELECT pushed.*, ${addedByteCount} AS added_byte_count, CASE
      WHEN (pushed.generation, pushed.fields IS NULL) < (stored.generation, stored.is_deleted)
        THEN 'deleted'
      WHEN ${addedByteCount} > 0 AND ${sql.lit(ACCOUNT_QUOTA_BYTES)}
          <= (SELECT stored_byte_count FROM sync_counters WHERE user_id = ${userId})
        THEN 'over_quota'
      END AS skip_reason
    FROM unnest(
      ${getColumn('kind')}::text[], ${getColumn('id')}::uuid[], ${getColumn('generation')}::int[],
      ${getColumn('byteCount')}::int[], ${getColumn('fieldsJson')}::json[],
      ${getColumn('fieldVersionsJson')}::json[], ${getColumn('signature')}::text[]
    ) WITH ORDINALITY
      AS pushed (kind, id, generation, byte_count, fields, field_versions, signature, ordinal)
    LEFT JOIN LATERAL (
      SELECT generation, byte_count, fields IS NULL AS is_deleted FROM records
      WHERE user_id = ${userId} AND kind = pushed.kind AND id = pushed.id LIMIT 1
    ) AS stored ON true`;
}

/** One statement, and therefore one transaction, raises the counter and writes the records. */
export function buildCommitQuery(
  userId: string,
  base: Cursor | null,
  next: Cursor,
  records: SignedRecord[],
) {
  return sql<CommitRow>`
    WITH checked AS (${buildRecordCheck(userId, records)}),
    counter AS (${buildCounterUpdate(userId, base, next)} RETURNING *),
    new_commit AS (
      INSERT INTO sync_commits (user_id, id, slot)
      SELECT user_id, commit_id, commit_count % ${sql.lit(RETAINED_COMMIT_COUNT)} FROM counter
      ON CONFLICT (user_id, slot) WHERE slot IS NOT NULL DO UPDATE SET id = excluded.id
    ),
    written AS (
      INSERT INTO records
        (user_id, version, kind, id, generation, byte_count, fields, field_versions, signature)
      SELECT user_id, ${base?.version ?? 0} + ordinal,
        kind, id, generation, byte_count, fields, field_versions, signature
      FROM counter, checked WHERE skip_reason IS NULL
      ON CONFLICT (user_id, kind, id) DO UPDATE SET
        version = excluded.version, generation = excluded.generation,
        byte_count = excluded.byte_count, fields = excluded.fields,
        field_versions = excluded.field_versions, signature = excluded.signature
    )
    SELECT (
      SELECT json_object_agg(ordinal - 1, skip_reason) FROM checked WHERE skip_reason IS NOT NULL
    ) AS skip_reasons
    FROM counter`;
}

/** Returns null, having written nothing, unless `base` is the account's latest commit. */
export async function commitRecords(
  database: Database,
  userId: string,
  base: Cursor | null,
  records: SignedRecord[],
): Promise<{ cursor: Cursor; skipReasons: Record<number, SkipReason> } | null> {
  const cursor = { version: (base?.version ?? 0) + records.length, commitId: randomUUID() };
  const [row] = (await buildCommitQuery(userId, base, cursor, records).execute(database)).rows;
  return row ? { cursor, skipReasons: row.skip_reasons ?? {} } : null;
}
