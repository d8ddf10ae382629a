import type { EditTime, PendingEdits } from '@fishing-chart/core/sync/editTimes';
import {
  createTombstone,
  listChangedFields,
  type Fields,
  type RecordState,
} from '@fishing-chart/core/sync/recordState';
import { splitIntoBatches } from '../bulkSql';
import { applyChanges } from './applyChanges';
import { enqueueEntries, findEntries } from './outbox';
import type { RecordStorage, StateChange } from './RecordStorage';
import type { RecordTransaction } from './RecordStore';
import type { Replica } from './Replica';

/** Returns a record's new fields. Null, in or out, is a record that is deleted or never existed. */
export type FieldsUpdater = (current: Fields | null, id: string) => Fields | null;

/** Bounds the time for which a bulk write holds the JavaScript thread. */
const BATCH_SIZE = 2000;

interface LocalChange extends StateChange {
  edits: PendingEdits;
}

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

/** Returns each change with the pending edits that its outbox entry must hold. */
async function planChanges(
  transaction: RecordTransaction,
  storage: RecordStorage,
  ids: readonly string[],
  updateFields: FieldsUpdater,
  editTime: EditTime,
): Promise<LocalChange[]> {
  const states = await storage.readStates(transaction, ids);
  const queued = await findEntries<PendingEdits>(transaction, storage.table.kind, [
    ...states.keys(),
  ]);
  const changes: LocalChange[] = [];

  for (const id of ids) {
    const before = states.get(id);
    const transition = getTransition(id, before, updateFields(before?.fields ?? null, id));
    if (!transition) continue;
    const { after, editedNames } = transition;
    const edits = after.fields ? { ...queued.get(id)?.payload } : {};
    for (const name of editedNames) edits[name] = editTime;
    changes.push({ before, after, edits });
  }
  return changes;
}

/** Writes records together with their outbox entries. */
export async function writeLocalChanges(
  transaction: RecordTransaction,
  storage: RecordStorage,
  replica: Replica,
  ids: readonly string[],
  updateFields: FieldsUpdater,
): Promise<void> {
  const editTime = replica.getEditTime();
  const nowMs = replica.estimateServerTimeMs();
  for (const batch of splitIntoBatches([...new Set(ids)], BATCH_SIZE)) {
    const changes = await planChanges(transaction, storage, batch, updateFields, editTime);
    const entries = changes.map(({ after, edits }) => ({ id: after.id, payload: edits }));
    await applyChanges(transaction, storage, changes, 'edited', nowMs);
    await enqueueEntries(transaction, storage.table.kind, entries);
  }
}
