import type { PendingEdits } from '@fishing-chart/core/sync/editTimes';
import {
  createTombstone,
  listChangedFields,
  type Fields,
  type RecordState,
} from '@fishing-chart/core/sync/recordState';
import type { SqlExecutor } from '../Database';
import { deleteSupersededConflicts } from './conflicts';
import { archiveVersions, type SupersededVersion } from './history';
import { enqueueEntries, findEntries } from './outbox';
import type { RecordStorage, StateChange } from './RecordStorage';
import type { Replica } from './Replica';

/** Returns a record's new fields. Null, in or out, is a record that is deleted or never existed. */
export type FieldsUpdater = (current: Fields | null, id: string) => Fields | null;

interface Transition {
  after: RecordState;
  editedNames: string[];
}

/** Returns null if writing `fields` would change nothing. */
function getTransition(
  id: string,
  before: RecordState | undefined,
  fields: Fields | null,
): Transition | null {
  if (!fields) {
    return before?.fields
      ? { after: createTombstone(id, before.generation), editedNames: [] }
      : null;
  }
  if (!before?.fields) {
    const generation = before ? before.generation + 1 : 0;
    return { after: { id, generation, fields, fieldVersions: {} }, editedNames: [] };
  }
  const editedNames = listChangedFields(before.fields, fields);
  return editedNames.length > 0 ? { after: { ...before, fields }, editedNames } : null;
}

/** Writes records together with their outbox entries and the versions that they supersede. */
export async function writeLocalChanges(
  transaction: SqlExecutor,
  storage: RecordStorage,
  replica: Replica,
  ids: readonly string[],
  updateFields: FieldsUpdater,
): Promise<StateChange[]> {
  const { table } = storage;
  const states = await storage.readStates(transaction, ids);
  const queued = await findEntries<PendingEdits>(transaction, table.kind, [...states.keys()]);
  const editTime = replica.getEditTime();
  const changes: StateChange[] = [];
  const entries: { id: string; payload: PendingEdits }[] = [];
  const superseded: SupersededVersion[] = [];

  for (const id of ids) {
    const before = states.get(id);
    const transition = getTransition(id, before, updateFields(before?.fields ?? null, id));
    if (!transition) continue;
    const { after, editedNames } = transition;
    const edits = after.fields ? { ...queued.get(id)?.payload } : {};
    for (const name of editedNames) edits[name] = editTime;
    changes.push({ before, after });
    entries.push({ id, payload: edits });
    if (before?.fields) superseded.push({ id, fields: before.fields, successor: after.fields });
  }

  await storage.writeStates(transaction, changes);
  await enqueueEntries(transaction, table.kind, entries);
  await archiveVersions(transaction, table, superseded, 'edited', replica.estimateServerTimeMs());
  await deleteSupersededConflicts(transaction, table.kind, changes);
  return changes;
}
