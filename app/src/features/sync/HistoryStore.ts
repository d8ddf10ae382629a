import type { Unsubscribe } from '../../device/subscription';
import { IN_JSON_ARRAY } from '../../data/bulkSql';
import { selectVersions, type ArchivedVersion } from '../../data/records/history';
import type { RecordStore } from '../../data/records/RecordStore';
import type { RecordPresentation } from '../../data/records/recordTable';
import { restoreVersions } from '../../data/records/restoreVersions';
import type { SqlValue } from '../../device/sql';

export type HistoryFilter = 'deleted' | 'changed';

/** Identifies the versions that one write superseded, such as 600 spots deleted together. */
export type BatchKey = Pick<ArchivedVersion, 'archivedAtMs' | 'kind' | 'reason'>;

export interface HistoryBatch {
  firstVersion: ArchivedVersion;
  versionCount: number;
}

const BATCH_CLAUSE = 'WHERE archived_at_ms = ? AND kind = ? AND reason = ? ORDER BY sequence';

function getBatchParams({ archivedAtMs, kind, reason }: BatchKey): SqlValue[] {
  return [archivedAtMs, kind, reason];
}

/** Lists and restores what was deleted or overwritten. */
export class HistoryStore {
  constructor(private readonly records: RecordStore) {}

  /** `kind` is that of a listed version: only presented kinds are listed. */
  getPresentation(kind: string): RecordPresentation {
    return this.records.getPresentation(kind)!;
  }

  /** Newest first. */
  async listBatches(filter: HistoryFilter, limit: number): Promise<HistoryBatch[]> {
    const { database, kinds } = this.records;
    const presentedKinds = kinds.filter((kind) => this.records.getPresentation(kind));
    const groups = await database.execute<{ sequence: number; count: number }>(
      `SELECT min(sequence) AS sequence, count(*) AS count FROM history
       WHERE (reason = 'deleted') = ? AND kind ${IN_JSON_ARRAY}
       GROUP BY archived_at_ms, kind, reason ORDER BY 1 DESC LIMIT ?`,
      [Number(filter === 'deleted'), JSON.stringify(presentedKinds), limit],
    );
    const countsBySequence = new Map(groups.map(({ sequence, count }) => [sequence, count]));
    const versions = await selectVersions(
      database,
      `WHERE sequence ${IN_JSON_ARRAY} ORDER BY sequence DESC`,
      [JSON.stringify([...countsBySequence.keys()])],
    );
    return versions.map((firstVersion) => ({
      firstVersion,
      versionCount: countsBySequence.get(firstVersion.sequence)!,
    }));
  }

  listVersions(batch: BatchKey, limit: number): Promise<ArchivedVersion[]> {
    return selectVersions(this.records.database, `${BATCH_CLAUSE} LIMIT ?`, [
      ...getBatchParams(batch),
      limit,
    ]);
  }

  restoreVersion({ sequence }: ArchivedVersion): Promise<void> {
    return this.restoreWhere('WHERE sequence = ?', [sequence]);
  }

  restoreBatch(batch: BatchKey): Promise<void> {
    return this.restoreWhere(BATCH_CLAUSE, getBatchParams(batch));
  }

  watchChanges(listener: () => void): Unsubscribe {
    return this.records.watchCommits(({ changeSets }) => {
      if (changeSets.length > 0) listener();
    });
  }

  private restoreWhere(clause: string, params: SqlValue[]): Promise<void> {
    return this.records.runTransaction(async (transaction) =>
      restoreVersions(transaction, this.records, await selectVersions(transaction, clause, params)),
    );
  }
}
