import { IN_JSON_ARRAY, insertRows } from '../bulkSql';
import type { SqlExecutor } from '../Database';
import type { RecordTransaction } from './RecordStore';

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
  transaction: RecordTransaction,
  kind: string,
  entries: { id: string; payload: unknown }[],
): Promise<void> {
  if (entries.length > 0) transaction.summary.enqueuedKinds.add(kind);
  return insertRows(
    transaction,
    'INSERT OR REPLACE INTO outbox (kind, id, payload)',
    entries.map(({ id, payload }) => [kind, id, JSON.stringify(payload)]),
  );
}

export async function findEntries<Payload>(
  executor: SqlExecutor,
  kind: string,
  ids: readonly string[],
): Promise<Map<string, OutboxEntry<Payload>>> {
  if (ids.length === 0) return new Map();
  const entries = await selectEntries<Payload>(executor, `WHERE kind = ? AND id ${IN_JSON_ARRAY}`, [
    kind,
    JSON.stringify(ids),
  ]);
  return new Map(entries.map((entry) => [entry.id, entry]));
}

/** The oldest entries of `kinds` that have not been rejected. */
export function listSendableEntries<Payload>(
  executor: SqlExecutor,
  kinds: string[],
  limit: number,
): Promise<OutboxEntry<Payload>[]> {
  // With the index on kind, SQLite would sort the whole outbox for each page.
  const clause = `NOT INDEXED WHERE rejection IS NULL AND kind ${IN_JSON_ARRAY} ORDER BY sequence LIMIT ?`;
  return selectEntries(executor, clause, [JSON.stringify(kinds), limit]);
}

export function listRejectedEntries(
  executor: SqlExecutor,
  limit: number,
): Promise<{ kind: string; id: string; reason: string }[]> {
  return executor.execute(
    `SELECT kind, id, rejection AS reason FROM outbox
     WHERE rejection IS NOT NULL ORDER BY sequence LIMIT ?`,
    [limit],
  );
}

export async function countEntries(executor: SqlExecutor): Promise<number> {
  const rows = await executor.execute<{ count: number }>('SELECT count(*) AS count FROM outbox');
  return rows[0]!.count;
}

export function countEntriesByKind(
  executor: SqlExecutor,
): Promise<{ kind: string; count: number }[]> {
  return executor.execute(
    'SELECT kind, count(*) AS count FROM outbox GROUP BY kind ORDER BY count DESC',
  );
}

/** Returns the sequences that were still present, that is, not replaced by a newer entry. */
export async function deleteEntries(
  executor: SqlExecutor,
  sequences: number[],
): Promise<Set<number>> {
  if (sequences.length === 0) return new Set();
  const rows = await executor.execute<{ sequence: number }>(
    `DELETE FROM outbox WHERE sequence ${IN_JSON_ARRAY} RETURNING sequence`,
    [JSON.stringify(sequences)],
  );
  return new Set(rows.map(({ sequence }) => sequence));
}

export async function setPayloads(
  executor: SqlExecutor,
  sequences: number[],
  payload: unknown,
): Promise<void> {
  await executor.execute(`UPDATE outbox SET payload = ? WHERE sequence ${IN_JSON_ARRAY}`, [
    JSON.stringify(payload),
    JSON.stringify(sequences),
  ]);
}

export async function rejectEntry(
  executor: SqlExecutor,
  sequence: number,
  reason: string,
): Promise<void> {
  await executor.execute('UPDATE outbox SET rejection = ? WHERE sequence = ?', [reason, sequence]);
}

export async function clearRejections(executor: SqlExecutor, kind: string): Promise<void> {
  await executor.execute('UPDATE outbox SET rejection = NULL WHERE kind = ?', [kind]);
}
