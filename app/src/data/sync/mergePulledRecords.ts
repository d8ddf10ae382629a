import type { PulledRecord } from '@fishing-chart/core/api/sync';
import {
  versionEdits,
  type ClockReading,
  type PendingEdits,
} from '@fishing-chart/core/sync/editTimes';
import { mergeRecord } from '@fishing-chart/core/sync/mergeRecord';
import { isSameValue } from '@fishing-chart/core/sync/recordState';
import { applyChanges } from '../records/applyChanges';
import { insertConflicts, type Conflict } from '../records/conflicts';
import { archiveVersions, findDeletedVersions, type SupersededVersion } from '../records/history';
import { deleteEntries, enqueueEntries, findEntries } from '../records/outbox';
import type { RecordStorage, StateChange } from '../records/RecordStorage';
import type { RecordTransaction } from '../records/RecordStore';

/** Omits a version that was deleted here exactly as the server has it: the history holds that one. */
async function archiveLostVersions(
  transaction: RecordTransaction,
  { table }: RecordStorage,
  lost: SupersededVersion[],
  nowMs: number,
): Promise<void> {
  const deleted = await findDeletedVersions(
    transaction,
    table.kind,
    lost.map(({ id }) => id),
  );
  const deletedFieldsById = new Map(deleted.map(({ id, fields }) => [id, fields]));
  const unseen = lost.filter(({ id, fields }) => !isSameValue(deletedFieldsById.get(id), fields));
  await archiveVersions(transaction, table, unseen, 'replaced', nowMs);
}

/** Merges records of one kind. Afterwards the outbox holds those that the server still lacks. */
export async function mergePulledRecords(
  transaction: RecordTransaction,
  storage: RecordStorage,
  records: PulledRecord[],
  replicaId: string,
  reading: ClockReading,
): Promise<void> {
  const { kind, presentation } = storage.table;
  const states = await storage.readStates(
    transaction,
    records.map(({ id }) => id),
  );
  const entries = await findEntries<PendingEdits>(transaction, kind, [...states.keys()]);
  const changes: StateChange[] = [];
  const unsent: { id: string; payload: PendingEdits }[] = [];
  const lost: SupersededVersion[] = [];
  const conflicts: Conflict[] = [];

  for (const remote of records) {
    const { id, signature } = remote;
    const before = states.get(id);
    if (!before) {
      changes.push({ before, after: remote, signature });
      continue;
    }

    const local = versionEdits(before, entries.get(id)?.payload ?? {}, replicaId, reading);
    const { merged, needsPush, lostRemoteFields, conflictNames } = mergeRecord(local, remote);
    changes.push({ before, after: merged, signature: needsPush ? null : signature });
    if (needsPush) unsent.push({ id, payload: {} });
    if (Object.keys(lostRemoteFields).length > 0) {
      lost.push({
        id,
        fields: { ...merged.fields, ...lostRemoteFields },
        successor: merged.fields,
      });
    }
    for (const fieldName of conflictNames.filter((name) => presentation?.fields[name])) {
      const [localValue, remoteValue] = [local.fields?.[fieldName], remote.fields?.[fieldName]];
      conflicts.push({ kind, id, fieldName, localValue, remoteValue });
    }
  }

  await applyChanges(transaction, storage, changes, 'replaced', reading.measuredAtMs);
  await archiveLostVersions(transaction, storage, lost, reading.measuredAtMs);
  await insertConflicts(transaction, conflicts);
  await deleteEntries(
    transaction,
    [...entries.values()].map(({ sequence }) => sequence),
  );
  await enqueueEntries(transaction, kind, unsent);
}
