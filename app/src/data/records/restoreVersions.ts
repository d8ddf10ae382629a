import type { Fields } from '@fishing-chart/core/sync/recordState';
import { deleteVersions, selectVersions, type ArchivedVersion } from './history';
import { IN_JSON_ARRAY } from '../bulkSql';
import { writeLocalChanges } from './localWrites';
import type { RecordStore, RecordTransaction } from './RecordStore';

/** A live record gets back only the replaced values, so later edits to its other fields stay. */
function restoreFields(current: Fields | null, { fields, replacedNames }: ArchivedVersion): Fields {
  if (!current) return fields;
  return { ...current, ...Object.fromEntries(replacedNames.map((name) => [name, fields[name]])) };
}

/**
 * Writes `versions` back as new local changes, with the deleted children of their records. Of
 * several versions of one record, the last is used.
 */
export async function restoreVersions(
  transaction: RecordTransaction,
  store: RecordStore,
  versions: ArchivedVersion[],
): Promise<void> {
  if (versions.length === 0) return;
  for (const [kind, storage] of store.storages) {
    const ofKind = versions.filter((version) => version.kind === kind);
    const versionsById = new Map(ofKind.map((version) => [version.id, version]));
    await deleteVersions(transaction, [...versionsById.values()]);
    await writeLocalChanges(
      transaction,
      storage,
      store.replica,
      [...versionsById.keys()],
      (current, id) => restoreFields(current, versionsById.get(id)!),
    );
  }

  const children = await selectVersions(
    transaction,
    `WHERE reason = 'deleted' AND parent_id ${IN_JSON_ARRAY} ORDER BY sequence`,
    [JSON.stringify(versions.map(({ id }) => id))],
  );
  await restoreVersions(transaction, store, children);
}
