import type { Cursor } from '@fishing-chart/core/api/sync';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Database } from '../database/database';
import type { ValidRecord } from './validateRecord';

export interface SignedRecord extends ValidRecord {
  signature: string | null;
}

interface CommitRow {
  /** 1-based positions of the records that would have undone a delete. */
  skipped_ordinals: number[];
}

/** Compare-and-set: yields no row unless the counter is exactly at `base`. */
function buildCounterUpdate(userId: string, base: Cursor | null, next: Cursor) {
  return base
    ? sql`UPDATE sync_counters SET version = ${next.version}, commit_id = ${next.commitId}
          WHERE user_id = ${userId} AND version = ${base.version} AND commit_id = ${base.commitId}`
    : sql`INSERT INTO sync_counters VALUES (${userId}, ${next.version}, ${next.commitId})
          ON CONFLICT DO NOTHING`;
}

/** One statement, and therefore one transaction, raises the counter and writes the records. */
export function buildCommitQuery(
  userId: string,
  base: Cursor | null,
  next: Cursor,
  records: SignedRecord[],
) {
  const getColumn = (name: keyof SignedRecord) => records.map((record) => record[name]);
  return sql<CommitRow>`
    WITH counter AS (${buildCounterUpdate(userId, base, next)} RETURNING *),
    new_commit AS (INSERT INTO sync_commits SELECT user_id, commit_id FROM counter),
    written AS (
      INSERT INTO records
        (user_id, version, kind, id, generation, byte_count, fields, field_versions, signature)
      SELECT user_id, ${base?.version ?? 0} + ordinal,
        kind, id, generation, byte_count, fields, field_versions, signature
      FROM counter, unnest(
        ${getColumn('kind')}::text[], ${getColumn('id')}::uuid[], ${getColumn('generation')}::int[],
        ${getColumn('byteCount')}::int[], ${getColumn('fieldsJson')}::json[],
        ${getColumn('fieldVersionsJson')}::json[], ${getColumn('signature')}::text[]
      ) WITH ORDINALITY
        AS pushed (kind, id, generation, byte_count, fields, field_versions, signature, ordinal)
      ON CONFLICT (user_id, kind, id) DO UPDATE SET
        version = excluded.version, generation = excluded.generation,
        byte_count = excluded.byte_count, fields = excluded.fields,
        field_versions = excluded.field_versions, signature = excluded.signature
      WHERE (excluded.generation, excluded.fields IS NULL)
        >= (records.generation, records.fields IS NULL)
      RETURNING (version - ${base?.version ?? 0})::int AS ordinal
    )
    SELECT ARRAY(
      SELECT generate_series(1, ${records.length}) EXCEPT SELECT ordinal FROM written
    ) AS skipped_ordinals
    FROM counter`;
}

/** Returns null, having written nothing, unless `base` is the account's latest commit. */
export async function commitRecords(
  database: Database,
  userId: string,
  base: Cursor | null,
  records: SignedRecord[],
): Promise<{ cursor: Cursor; skipped: Set<SignedRecord> } | null> {
  const cursor = { version: (base?.version ?? 0) + records.length, commitId: randomUUID() };
  const [row] = (await buildCommitQuery(userId, base, cursor, records).execute(database)).rows;
  if (!row) return null;
  return { cursor, skipped: new Set(row.skipped_ordinals.map((ordinal) => records[ordinal - 1]!)) };
}
