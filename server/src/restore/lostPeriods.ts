import type { LostPeriod } from '@fishing-chart/core/api/conversations';
import { sql } from 'kysely';
import type { Database } from '../database/database';

/** Oldest first. */
export async function listLostPeriods(database: Database): Promise<LostPeriod[]> {
  const { rows } = await sql<LostPeriod>`
    SELECT from_ms::float8 AS "fromMs", until_ms::float8 AS "untilMs"
    FROM lost_periods ORDER BY until_ms
  `.execute(database);
  return rows;
}

/** The period runs from the backup's latest message or join until `nowMs`. */
export async function insertLostPeriod(database: Database, nowMs: number): Promise<void> {
  await sql`
    INSERT INTO lost_periods SELECT coalesce(max(last_event_ms), 0), ${nowMs} FROM conversations
  `.execute(database);
}
