import { isSameValue } from '@fishing-chart/core/sync/recordState';
import type { SqlExecutor } from '../Database';
import type { StateChange } from './RecordStorage';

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
  changes: StateChange[],
): Promise<void> {
  const overwrites = changes.filter(({ before }) => before?.fields);
  if (overwrites.length === 0) return;
  const changesById = new Map(overwrites.map((change) => [change.after.id, change]));
  for (const conflict of await listConflicts(executor)) {
    const change = conflict.kind === kind && changesById.get(conflict.id);
    if (!change) continue;
    const { fieldName } = conflict;
    if (!isSameValue(change.before?.fields?.[fieldName], change.after.fields?.[fieldName])) {
      await deleteConflict(executor, conflict);
    }
  }
}
