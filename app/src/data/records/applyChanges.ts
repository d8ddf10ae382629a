import { deleteSupersededConflicts } from './conflicts';
import { archiveVersions, deleteVersions, findDeletedVersions, type EditReason } from './history';
import type { RecordStorage, StateChange } from './RecordStorage';
import type { RecordTransaction } from './RecordStore';

/** Every local and remote change to a record's fields passes through here, so none skips the history. */
export async function applyChanges(
  transaction: RecordTransaction,
  storage: RecordStorage,
  changes: StateChange[],
  editReason: EditReason,
  nowMs: number,
): Promise<void> {
  const { table } = storage;
  await storage.writeStates(transaction, changes);
  transaction.summary.changeSets.push({ kind: table.kind, changes });

  const overwrites = changes.filter(({ before }) => before);
  const superseded = overwrites.flatMap(({ before, after }) =>
    before?.fields ? [{ id: after.id, fields: before.fields, successor: after.fields }] : [],
  );
  await archiveVersions(transaction, table, superseded, editReason, nowMs);
  await deleteSupersededConflicts(transaction, table.kind, superseded);

  // A restored record leaves the deleted list. Its deleted versions that differ become earlier ones.
  const restored = overwrites.filter(({ before, after }) => !before?.fields && after.fields);
  const fieldsById = new Map(restored.map(({ after }) => [after.id, after.fields]));
  const deleted = await findDeletedVersions(transaction, table.kind, [...fieldsById.keys()]);
  await deleteVersions(transaction, deleted);
  const versions = deleted.map((version) => ({
    ...version,
    successor: fieldsById.get(version.id)!,
  }));
  await archiveVersions(transaction, table, versions, 'replaced', nowMs);
}
