import { listChangedFields, type Fields } from '@fishing-chart/core/sync/recordState';
import { IN_JSON_ARRAY, insertRows } from '../bulkSql';
import type { SqlExecutor } from '../Database';
import type { UntypedRecordTable } from './recordTable';

/** `edited` on this device, `replaced` by another device's edit, or `deleted` on either. */
export type HistoryReason = 'edited' | 'replaced' | 'deleted';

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
  editReason: Exclude<HistoryReason, 'deleted'>,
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

/** The fields that each of `ids` had when it was last deleted. */
export async function findDeletedVersions(
  executor: SqlExecutor,
  kind: string,
  ids: readonly string[],
): Promise<Map<string, Fields>> {
  const rows = await executor.execute<{ id: string; fields: string }>(
    `SELECT id, fields FROM history
     WHERE kind = ? AND reason = 'deleted' AND id ${IN_JSON_ARRAY} ORDER BY sequence`,
    [kind, JSON.stringify(ids)],
  );
  return new Map(rows.map((row) => [row.id, JSON.parse(row.fields) as Fields]));
}
