import {
  MESSAGE_PAGE_SIZE,
  type Message,
  type MessagePage,
  type PageQuery,
} from '@fishing-chart/core/api/messages';
import { sql } from 'kysely';
import type { PhotoRead } from '../media/PhotoAccess';
import { requireMember } from './membership';
import type { MessageDatabase } from './tables';

/** A page ends with the message that takes it past this, so that it suits a weak signal. */
const TARGET_PAGE_BYTES = 128 * 1024;

/** Undefined unless at least one of `viewerIds` may see it. */
export async function findVisibleMessage(
  database: MessageDatabase,
  viewerIds: string[],
  messageId: string,
): Promise<Message | undefined> {
  const row = await database
    .selectFrom('visible_messages')
    .select('message_json')
    .where('id', '=', messageId)
    .where('viewer_id', 'in', viewerIds)
    .limit(1)
    .executeTakeFirst();
  return row?.message_json;
}

export async function readMessagePage(
  database: MessageDatabase,
  conversationId: string,
  viewerId: string,
  { afterMs, beforeMs = Number.MAX_SAFE_INTEGER }: PageQuery,
): Promise<MessagePage> {
  await requireMember(database, conversationId, viewerId);
  const order = afterMs === undefined ? sql`sent_at_ms DESC` : sql`sent_at_ms`;
  const { rows } = await sql<{ message: Message; hasNext: boolean }>`
    WITH candidates AS (
      SELECT sent_at_ms, message_json,
        lead(id) OVER page IS NOT NULL AS has_next,
        sum(content_bytes) OVER page - content_bytes AS preceding_bytes
      FROM visible_messages
      WHERE conversation_id = ${conversationId} AND viewer_id = ${viewerId}
        AND sent_at_ms > ${afterMs ?? 0} AND sent_at_ms < ${beforeMs}
      WINDOW page AS (ORDER BY ${order})
      ORDER BY ${order} LIMIT ${MESSAGE_PAGE_SIZE}
    )
    SELECT message_json AS message, has_next AS "hasNext" FROM candidates
    WHERE preceding_bytes < ${TARGET_PAGE_BYTES} ORDER BY ${order}
  `.execute(database);
  return { messages: rows.map(({ message }) => message), hasMore: rows.at(-1)?.hasNext ?? false };
}

/** Whether `viewerId` can see a card in which `ownerId` sent that catch with its photo. */
export async function canSeeCatchPhoto(
  database: MessageDatabase,
  { viewerId, ownerId, catchId, photoId }: PhotoRead,
): Promise<boolean> {
  const card = await database
    .selectFrom('visible_messages')
    .select('id')
    .where('viewer_id', '=', viewerId)
    .where('sender_id', '=', ownerId)
    .where('catch_id', '=', catchId)
    .where('photo_id', '=', photoId)
    .limit(1)
    .executeTakeFirst();
  return !!card;
}
