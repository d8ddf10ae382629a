import type { Message } from '@fishing-chart/core/api/messages';
import { insertRows } from '../../../data/bulkSql';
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
