import type { Report } from '@fishing-chart/core/api/messages';
import { HttpError } from '../http/HttpError';
import { invalidateHistories } from '../messages/conversations';
import { findVisibleMessage } from '../messages/readMessages';
import type { MessageDatabase } from '../messages/tables';
import { suspendUser } from './suspensions';

/** A `JSON.stringify` replacer. The operator judges words and photos, and needs no positions. */
function omitPositions(key: string, value: unknown): unknown {
  return key === 'position' ? undefined : value;
}

export async function addReport(
  database: MessageDatabase,
  reporterId: string,
  { messageId, reason }: Report,
  nowMs: number,
): Promise<void> {
  const message = await findVisibleMessage(database, [reporterId], messageId);
  if (!message) throw new HttpError(404, 'not_found', 'This message is no longer there.');
  await database
    .insertInto('reports')
    .values({
      reporter_id: reporterId,
      sender_id: message.senderId,
      message_id: messageId,
      content: JSON.stringify(message.content, omitPositions),
      reason,
      created_at: new Date(nowMs),
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** The open reports, oldest first. */
export function listReports(database: MessageDatabase) {
  return database
    .selectFrom('reports')
    .innerJoin('users', 'users.id', 'sender_id')
    .select([
      'reports.id',
      'reports.created_at as reportedAt',
      'reason',
      'reporter_id as reporterId',
      'sender_id as senderId',
      'display_name as senderName',
      'content',
    ])
    .orderBy('reports.id')
    .execute();
}

/**
 * Closes every report of the same message. `remove` also deletes the message, and `suspend` does
 * that and stops its sender from messaging.
 */
export function resolveReport(
  database: MessageDatabase,
  reportId: number,
  action: 'dismiss' | 'remove' | 'suspend',
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const report = await transaction
      .selectFrom('reports')
      .select(['message_id', 'sender_id'])
      .where('id', '=', reportId)
      .executeTakeFirstOrThrow(() => new Error(`There is no open report with id ${reportId}.`));
    await transaction.deleteFrom('reports').where('message_id', '=', report.message_id).execute();
    if (action === 'dismiss') return;

    await invalidateHistories(transaction, { id: report.message_id });
    await transaction.deleteFrom('messages').where('id', '=', report.message_id).execute();
    if (action === 'suspend') await suspendUser(transaction, report.sender_id);
  });
}
