import { isSameValue } from '@fishing-chart/core/sync/recordState';
import { insertRows } from '../bulkSql';
import type { SqlExecutor } from '../Database';
import type { SupersededVersion } from './history';

/** Two values that were given to one field in the same second. */
export interface Conflict {
  kind: string;
  id: string;
  fieldName: string;
  localValue: unknown;
  remoteValue: unknown;
}

export async function listConflicts(executor: SqlExecutor): Promise<Conflict[]> {
  const rows = await executor.execute<Record<keyof Conflict, string>>(
    `SELECT kind, id, field_name AS fieldName, local_value AS localValue, remote_value AS remoteValue
     FROM conflicts ORDER BY rowid`,
  );
  return rows.map((row) => ({
    ...row,
    localValue: JSON.parse(row.localValue) as unknown,
    remoteValue: JSON.parse(row.remoteValue) as unknown,
  }));
}

export function insertConflicts(executor: SqlExecutor, conflicts: Conflict[]): Promise<void> {
  const rows = conflicts.map(({ kind, id, fieldName, localValue, remoteValue }) => [
    kind,
    id,
    fieldName,
    JSON.stringify(localValue),
    JSON.stringify(remoteValue),
  ]);
  return insertRows(executor, 'INSERT OR REPLACE INTO conflicts', rows);
}

export async function deleteConflict(
  executor: SqlExecutor,
  { kind, id, fieldName }: Conflict,
): Promise<void> {
  await executor.execute('DELETE FROM conflicts WHERE kind = ? AND id = ? AND field_name = ?', [
    kind,
    id,
    fieldName,
  ]);
}

/** A later write to a field settles its conflict; both earlier values remain in the history. */
export async function deleteSupersededConflicts(
  executor: SqlExecutor,
  kind: string,
  superseded: SupersededVersion[],
): Promise<void> {
  if (superseded.length === 0) return;
  for (const conflict of await listConflicts(executor)) {
    const { id, fieldName } = conflict;
    const version = conflict.kind === kind && superseded.find((version) => version.id === id);
    if (version && !isSameValue(version.fields[fieldName], version.successor?.[fieldName])) {
      await deleteConflict(executor, conflict);
    }
  }
}
