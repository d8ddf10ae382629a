import type { ConversationList } from '@fishing-chart/core/api/conversations';
import type { Message } from '@fishing-chart/core/api/messages';
import { IN_JSON_ARRAY, insertRows } from '../../../data/bulkSql';
import type { SqlExecutor } from '../../../data/Database';

export function storeMessages(
  transaction: SqlExecutor,
  messages: Message[],
  { isUnsent = false } = {},
): Promise<void> {
  return insertRows(
    transaction,
    'INSERT OR REPLACE INTO messages',
    messages.map((message) => [
      message.id,
      message.conversationId,
      message.senderId,
      message.senderName,
      message.sentAtMs,
      Number(isUnsent),
      JSON.stringify(message.content),
    ]),
  );
}

export async function advanceMarker(
  transaction: SqlExecutor,
  conversationId: string,
  column: 'synced_until_ms' | 'read_until_ms',
  timeMs: number,
): Promise<void> {
  await transaction.execute(
    `UPDATE conversations SET ${column} = ? WHERE id = ? AND ${column} < ?`,
    [timeMs, conversationId, timeMs],
  );
}

/**
 * Adopts the server's list. Messages go from a conversation whose history changed or that the user
 * is no longer in. Unsent ones stay, with their conversation, until the user has seen them fail.
 */
export async function storeConversationList(
  transaction: SqlExecutor,
  { conversations, blockedUsers }: ConversationList,
): Promise<void> {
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
  await transaction.execute(
    `DELETE FROM messages WHERE is_unsent = 0
     AND conversation_id IN (SELECT id FROM conversations WHERE history_id IS NULL)`,
  );
  // Starting at the read marker fetches every unread message, so they can be counted here.
  await transaction.execute(
    `UPDATE conversations SET history_id = json_extract(details, '$.historyId'),
       synced_until_ms = max(read_until_ms, json_extract(details, '$.joinedAtMs')),
       oldest_ms = iif(read_until_ms > json_extract(details, '$.joinedAtMs'), read_until_ms + 1, NULL)
     WHERE history_id IS NULL AND id ${IN_JSON_ARRAY}`,
    [JSON.stringify(conversations.map(({ id }) => id))],
  );
  await transaction.execute(
    `DELETE FROM conversations WHERE history_id IS NULL
     AND NOT EXISTS (SELECT 1 FROM messages WHERE conversation_id = conversations.id)`,
  );

  await transaction.execute('DELETE FROM blocked_users');
  await insertRows(
    transaction,
    'INSERT INTO blocked_users',
    blockedUsers.map(({ id, name }) => [id, name]),
  );
}
