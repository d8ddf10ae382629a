import type { ConversationList } from '@fishing-chart/core/api/conversations';
import { IN_JSON_ARRAY, insertRows } from '../../../data/bulkSql';
import type { SqlExecutor } from '../../../data/Database';
import { getLastRestoreMs } from './lostChanges';

const JOINED_AT_MS = `details ->> '$.joinedAtMs'`;

/** Takes one parameter: the lost periods as JSON. */
function buildLostCondition(timeExpression: string): string {
  return `EXISTS (SELECT 1 FROM json_each(?)
    WHERE ${timeExpression} > value ->> '$.fromMs' AND ${timeExpression} <= value ->> '$.untilMs')`;
}

/** Sets `history_id` to null where the history has changed or the user is no longer a member. */
async function storeDetails(transaction: SqlExecutor, { conversations }: ConversationList) {
  await insertRows(
    transaction,
    'INSERT INTO conversations (id, details, read_until_ms)',
    conversations.map((details) => [details.id, JSON.stringify(details), details.readUntilMs]),
    `ON CONFLICT (id) DO UPDATE
     SET details = excluded.details, read_until_ms = max(read_until_ms, excluded.read_until_ms)`,
  );
  await transaction.execute(
    `UPDATE conversations SET history_id = NULL, oldest_ms = NULL WHERE history_id NOT ${IN_JSON_ARRAY}`,
    [JSON.stringify(conversations.map(({ historyId }) => historyId))],
  );
}

async function storeBlocks(transaction: SqlExecutor, list: ConversationList) {
  await transaction.execute('DELETE FROM blocked_users');
  await insertRows(
    transaction,
    'INSERT INTO blocked_users',
    list.blockedUsers.map(({ id, name }) => [id, name, getLastRestoreMs(list)]),
  );
}

/**
 * A message from a lost period cannot be fetched again. It is deleted only if its sender is blocked,
 * or if the user is out of its crew for a reason other than the restore.
 */
async function deleteStaleMessages(transaction: SqlExecutor, list: ConversationList) {
  const lostPeriodsJson = JSON.stringify(list.lostPeriods);
  await transaction.execute(
    `DELETE FROM messages WHERE is_unsent = 0 AND NOT ${buildLostCondition('sent_at_ms')}
     AND conversation_id IN (SELECT id FROM conversations WHERE history_id IS NULL)`,
    [lostPeriodsJson],
  );
  if (list.lostPeriods.length === 0) return;

  const formerCrewIds = `SELECT id FROM conversations WHERE id NOT ${IN_JSON_ARRAY}
    AND details ->> '$.crew' IS NOT NULL AND NOT ${buildLostCondition(JOINED_AT_MS)}`;
  await transaction.execute(
    `DELETE FROM messages WHERE is_unsent = 0
     AND (sender_id IN (SELECT id FROM blocked_users) OR conversation_id IN (${formerCrewIds}))`,
    [JSON.stringify(list.conversations.map(({ id }) => id)), lostPeriodsJson],
  );
}

/**
 * Starting at the read marker fetches every unread message, so they can be counted here. Starting
 * no later than the oldest message that was kept leaves no gap after it.
 */
async function resetCursors(transaction: SqlExecutor, { conversations }: ConversationList) {
  const startMs = `min(read_until_ms, coalesce(
    (SELECT min(sent_at_ms) FROM messages WHERE conversation_id = conversations.id AND is_unsent = 0),
    read_until_ms))`;
  await transaction.execute(
    `UPDATE conversations SET history_id = details ->> '$.historyId',
       synced_until_ms = max(${startMs}, ${JOINED_AT_MS}),
       oldest_ms = iif(${startMs} > ${JOINED_AT_MS}, ${startMs} + 1, NULL)
     WHERE history_id IS NULL AND id ${IN_JSON_ARRAY}`,
    [JSON.stringify(conversations.map(({ id }) => id))],
  );
}

/**
 * Adopts the server's list. Messages go from a conversation whose history changed or that the user
 * is no longer in. Unsent ones stay, with their conversation, until the user has seen them fail.
 */
export async function storeConversationList(
  transaction: SqlExecutor,
  list: ConversationList,
): Promise<void> {
  await storeDetails(transaction, list);
  await storeBlocks(transaction, list);
  await deleteStaleMessages(transaction, list);
  await resetCursors(transaction, list);
  await transaction.execute(
    `DELETE FROM conversations WHERE history_id IS NULL
     AND NOT EXISTS (SELECT 1 FROM messages WHERE conversation_id = conversations.id)`,
  );
}
