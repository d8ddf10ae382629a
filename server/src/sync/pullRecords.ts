import {
  MAX_PAGE_RECORDS,
  TARGET_PAGE_BYTES,
  type Cursor,
  type PullReply,
} from '@fishing-chart/core/api/sync';
import { sql } from 'kysely';
import type { Database } from '../database/database';

interface PageRow {
  is_commit_known: boolean;
  head_version: string | null;
  head_commit_id: string | null;
  last_version: string | null;
  records_json: string | null;
}

/**
 * One statement, so that the counter and the records come from one snapshot. The limit is a
 * subquery because the planner, expecting fewer rows than a literal limit, would sort all of a
 * large account's records for each page instead of reading the index in order.
 */
export function buildPullQuery(userId: string, cursor: Cursor | null) {
  return sql<PageRow>`
    SELECT
      EXISTS (
        SELECT FROM sync_commits WHERE user_id = ${userId} AND id = ${cursor?.commitId ?? null}
      ) AS is_commit_known,
      counter.version AS head_version, counter.commit_id AS head_commit_id, page.*
    FROM (
      SELECT max(version) AS last_version, string_agg(record_json, ',') AS records_json
      FROM (
        SELECT version,
          sum(byte_count) OVER (ORDER BY version ROWS UNBOUNDED PRECEDING) - byte_count AS byte_offset,
          (SELECT row_to_json(record)::text FROM (
            SELECT kind, id, generation, fields, field_versions AS "fieldVersions", signature
          ) AS record) AS record_json
        FROM records
        WHERE user_id = ${userId} AND version > ${cursor?.version ?? 0}
        ORDER BY version LIMIT (SELECT ${sql.lit(MAX_PAGE_RECORDS)})
      ) AS candidates
      WHERE byte_offset < ${sql.lit(TARGET_PAGE_BYTES)}
    ) AS page
    LEFT JOIN sync_counters AS counter ON counter.user_id = ${userId}`;
}

/** Returns a `PullReply` as JSON text. The records pass through without being parsed. */
export async function pullRecords(
  database: Database,
  userId: string,
  cursor: Cursor | null,
  serverTimeMs: number,
): Promise<string> {
  const page = (await buildPullQuery(userId, cursor).execute(database)).rows[0]!;
  if (cursor && !page.is_commit_known) {
    return JSON.stringify({ status: 'unknown_commit', serverTimeMs } satisfies PullReply);
  }

  const headVersion = Number(page.head_version);
  const version = page.last_version === null ? headVersion : Number(page.last_version);
  const envelope = JSON.stringify({
    status: 'ok',
    serverTimeMs,
    cursor: page.head_commit_id === null ? null : { version, commitId: page.head_commit_id },
    hasMore: version < headVersion,
  } satisfies Partial<PullReply>);
  return `${envelope.slice(0, -1)},"records":[${page.records_json ?? ''}]}`;
}
