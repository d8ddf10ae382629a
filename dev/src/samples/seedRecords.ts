import type { FieldsOf, RecordKind } from '@fishing-chart/core/api/recordKinds';
import type { ServerContext } from '@fishing-chart/server/context';
import { pushRecords } from '@fishing-chart/server/sync/pushRecords';
import type { SyncTables } from '@fishing-chart/server/sync/tables';

/** Adds those of `samples` whose ids the account has never held, so edits and deletes stand. */
export async function seedRecords<Kind extends RecordKind>(
  context: ServerContext,
  userId: string,
  kind: Kind,
  samples: (FieldsOf<Kind> & { id: string })[],
): Promise<void> {
  const database = context.database.$extendTables<SyncTables>();
  const stored = await database
    .selectFrom('records')
    .select('id')
    .where('user_id', '=', userId)
    .where('kind', '=', kind)
    .execute();
  const storedIds = new Set(stored.map(({ id }) => id));
  const records = samples
    .filter(({ id }) => !storedIds.has(id))
    .map(({ id, ...fields }) => ({ kind, id, generation: 0, fields, fieldVersions: {} }));
  if (records.length === 0) return;

  const head = await database
    .selectFrom('sync_counters')
    .selectAll()
    .where('user_id', '=', userId)
    .executeTakeFirst();
  const cursor = head ? { version: Number(head.version), commitId: head.commit_id } : null;
  const reply = await pushRecords(context, userId, { cursor, records });
  if (reply.status !== 'ok' || reply.rejections.length > 0) {
    throw new Error(`Sample ${kind} records were not stored: ${JSON.stringify(reply)}`);
  }
}
