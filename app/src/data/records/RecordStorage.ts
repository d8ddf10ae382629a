import {
  createTombstone,
  type Fields,
  type RecordState,
} from '@fishing-chart/core/sync/recordState';
import type { SqlValue } from '../../device/sql';
import { IN_JSON_ARRAY, insertRows } from '../bulkSql';
import type { SqlExecutor } from '../Database';
import type { UntypedRecordTable } from './recordTable';

export interface StateChange {
  before: RecordState | undefined;
  after: RecordState;
  /** The server's signature of `after`. */
  signature?: string | null;
}

interface StateRow {
  id: string;
  generation: number;
  fields: string | null;
  field_versions: string;
}

/** Reads and writes the states of one kind: live ones in its table, the rest in `tombstones`. */
export class RecordStorage {
  constructor(readonly table: UntypedRecordTable) {}

  async readStates(
    executor: SqlExecutor,
    ids: readonly string[],
  ): Promise<Map<string, RecordState>> {
    const idsJson = JSON.stringify(ids);
    const rows = await executor.execute<StateRow>(
      `SELECT id, generation, fields, field_versions FROM ${this.table.name} WHERE id ${IN_JSON_ARRAY}
       UNION ALL
       SELECT id, generation, NULL, '{}' FROM tombstones WHERE kind = ? AND id ${IN_JSON_ARRAY}`,
      [idsJson, this.table.kind, idsJson],
    );
    return new Map(rows.map((row) => [row.id, parseStateRow(row)]));
  }

  async writeStates(executor: SqlExecutor, changes: StateChange[]): Promise<void> {
    const { kind, name, columns = {} } = this.table;
    const columnGetters = Object.values(columns);
    const liveRows: SqlValue[][] = [];
    const tombstoneRows: SqlValue[][] = [];
    const deletedIds: string[] = [];
    const restoredIds: string[] = [];

    for (const { before, after, signature = null } of changes) {
      const { id, generation, fields, fieldVersions } = after;
      if (fields) {
        const row: SqlValue[] = [
          id,
          generation,
          JSON.stringify(fields),
          JSON.stringify(fieldVersions),
          signature,
        ];
        for (const getColumn of columnGetters) row.push(getColumn(fields));
        liveRows.push(row);
        if (before?.fields === null) restoredIds.push(id);
      } else {
        tombstoneRows.push([kind, id, generation]);
        if (before?.fields) deletedIds.push(id);
      }
    }

    await this.upsertLiveRows(executor, liveRows);
    await insertRows(executor, 'INSERT OR REPLACE INTO tombstones', tombstoneRows);
    if (deletedIds.length > 0) {
      await executor.execute(`DELETE FROM ${name} WHERE id ${IN_JSON_ARRAY}`, [
        JSON.stringify(deletedIds),
      ]);
    }
    if (restoredIds.length > 0) {
      await executor.execute(`DELETE FROM tombstones WHERE kind = ? AND id ${IN_JSON_ARRAY}`, [
        kind,
        JSON.stringify(restoredIds),
      ]);
    }
  }

  async writeSignatures(
    executor: SqlExecutor,
    signaturesById: Record<string, string>,
  ): Promise<void> {
    await executor.execute(
      `UPDATE ${this.table.name} AS record SET signature = signed.value
       FROM json_each(?) AS signed WHERE record.id = signed.key`,
      [JSON.stringify(signaturesById)],
    );
  }

  private upsertLiveRows(executor: SqlExecutor, rows: SqlValue[][]): Promise<void> {
    const { name, columns = {} } = this.table;
    const columnNames = [
      'generation',
      'fields',
      'field_versions',
      'signature',
      ...Object.keys(columns),
    ];
    const assignments = columnNames.map((column) => `${column} = excluded.${column}`);
    return insertRows(
      executor,
      `INSERT INTO ${name} (id, ${columnNames.join()})`,
      rows,
      `ON CONFLICT (id) DO UPDATE SET ${assignments.join()}`,
    );
  }
}

function parseStateRow({ id, generation, fields, field_versions }: StateRow): RecordState {
  if (fields === null) return createTombstone(id, generation);
  return {
    id,
    generation,
    fields: JSON.parse(fields) as Fields,
    fieldVersions: JSON.parse(field_versions) as RecordState['fieldVersions'],
  };
}
