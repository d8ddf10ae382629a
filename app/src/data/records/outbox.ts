import { IN_JSON_ARRAY, insertRows } from '../bulkSql';
import type { SqlExecutor } from '../Database';

/** Something that the server has yet to accept. There is at most one for each kind and id. */
export interface OutboxEntry<Payload> {
  sequence: number;
  kind: string;
  id: string;
  payload: Payload;
  /** The server's reason for refusing the entry, which is then skipped until it is retried. */
  rejection: string | null;
}

async function selectEntries<Payload>(
  executor: SqlExecutor,
  clause: string,
  params: (string | number)[],
): Promise<OutboxEntry<Payload>[]> {
  const rows = await executor.execute<OutboxEntry<string>>(
    `SELECT * FROM outbox ${clause}`,
    params,
  );
  return rows.map((row) => ({ ...row, payload: JSON.parse(row.payload) as Payload }));
}

/** Appends entries, replacing any earlier one with the same id. */
export function enqueueEntries(
  executor: SqlExecutor,
  kind: string,
  entries: { id: string; payload: unknown }[],
): Promise<void> {
  return insertRows(
    executor,
    'INSERT OR REPLACE INTO outbox (kind, id, payload)',
    entries.map(({ id, payload }) => [kind, id, JSON.stringify(payload)]),
  );
}

export async function findEntries<Payload>(
  executor: SqlExecutor,
  kind: string,
  ids: readonly string[],
): Promise<Map<string, OutboxEntry<Payload>>> {
  const entries = await selectEntries<Payload>(executor, `WHERE kind = ? AND id ${IN_JSON_ARRAY}`, [
    kind,
    JSON.stringify(ids),
  ]);
  return new Map(entries.map((entry) => [entry.id, entry]));
}
