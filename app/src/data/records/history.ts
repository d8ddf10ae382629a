import { listChangedFields, type Fields } from '@fishing-chart/core/sync/recordState';
import { DAY_MS } from '@fishing-chart/core/time/durations';
import type { SqlValue } from '../../device/sql';
import { IN_JSON_ARRAY, insertRows } from '../bulkSql';
import type { SqlExecutor } from '../Database';
import type { UntypedRecordTable } from './recordTable';

export const HISTORY_RETENTION_DAYS = 30;

/** `edited` on this device, or `replaced` by another device's write. */
export type EditReason = 'edited' | 'replaced';

export interface ArchivedVersion {
  sequence: number;
  kind: string;
  id: string;
  reason: EditReason | 'deleted';
  fields: Fields;
  /** The fields whose values were superseded. Empty if the record was deleted. */
  replacedNames: string[];
  /** Server time. Versions that one write superseded share it. */
  archivedAtMs: number;
}

export interface SupersededVersion {
  id: string;
  fields: Fields;
  /** Null if the record was deleted. */
  successor: Fields | null;
}

/** Keeps each version that was deleted, or that differs from its successor in a presented field. */
export function archiveVersions(
  executor: SqlExecutor,
  table: UntypedRecordTable,
  versions: SupersededVersion[],
  editReason: EditReason,
  nowMs: number,
): Promise<void> {
  const rows = versions.flatMap(({ id, fields, successor }) => {
    const replacedNames = successor
      ? listChangedFields(successor, fields).filter((name) => table.presentation?.fields[name])
      : [];
    if (successor && replacedNames.length === 0) return [];
    const parentId = table.getParentId?.(fields) ?? null;
    const reason = successor ? editReason : 'deleted';
    return [
      [
        table.kind,
        id,
        parentId,
        reason,
        JSON.stringify(fields),
        JSON.stringify(replacedNames),
        nowMs,
      ],
    ];
  });
  return insertRows(
    executor,
    'INSERT INTO history (kind, id, parent_id, reason, fields, replaced_names, archived_at_ms)',
    rows,
  );
}

/** `clause` is the SQL after the table name. */
export async function selectVersions(
  executor: SqlExecutor,
  clause: string,
  params: SqlValue[],
): Promise<ArchivedVersion[]> {
  type JsonColumn = 'fields' | 'replacedNames';
  const rows = await executor.execute<
    Omit<ArchivedVersion, JsonColumn> & Record<JsonColumn, string>
  >(
    `SELECT sequence, kind, id, reason, fields, replaced_names AS replacedNames,
       archived_at_ms AS archivedAtMs
     FROM history ${clause}`,
    params,
  );
  return rows.map((row) => ({
    ...row,
    fields: JSON.parse(row.fields) as Fields,
    replacedNames: JSON.parse(row.replacedNames) as string[],
  }));
}

/** Oldest first. A record has several if another device's edit was concurrent with the delete. */
export async function findDeletedVersions(
  executor: SqlExecutor,
  kind: string,
  ids: readonly string[],
): Promise<ArchivedVersion[]> {
  if (ids.length === 0) return [];
  const clause = `WHERE id ${IN_JSON_ARRAY} AND kind = ? AND reason = 'deleted' ORDER BY sequence`;
  return selectVersions(executor, clause, [JSON.stringify(ids), kind]);
}

export async function deleteVersions(
  executor: SqlExecutor,
  versions: ArchivedVersion[],
): Promise<void> {
  if (versions.length === 0) return;
  await executor.execute(`DELETE FROM history WHERE sequence ${IN_JSON_ARRAY}`, [
    JSON.stringify(versions.map(({ sequence }) => sequence)),
  ]);
}

/** Takes the server's time, so that a wrong device clock cannot empty the history. */
export async function deleteExpiredVersions(
  executor: SqlExecutor,
  serverTimeMs: number,
): Promise<void> {
  const oldestMs = serverTimeMs - HISTORY_RETENTION_DAYS * DAY_MS;
  await executor.execute('DELETE FROM history WHERE archived_at_ms < ?', [oldestMs]);
}
