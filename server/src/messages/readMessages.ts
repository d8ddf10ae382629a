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

const MESSAGE_COLUMNS = sql`
  id, conversation_id AS "conversationId", sender_id AS "senderId", sender_name AS "senderName",
  sent_at_ms::float8 AS "sentAtMs", content`;

export async function findVisibleMessage(
  database: MessageDatabase,
  viewerId: string,
  messageId: string,
): Promise<Message | undefined> {
  const { rows } = await sql<Message>`
    SELECT ${MESSAGE_COLUMNS} FROM visible_messages
    WHERE id = ${messageId} AND viewer_id = ${viewerId}
  `.execute(database);
  return rows[0];
}

export async function readMessagePage(
  database: MessageDatabase,
  conversationId: string,
  viewerId: string,
  { afterMs, beforeMs = Number.MAX_SAFE_INTEGER }: PageQuery,
): Promise<MessagePage> {
  await requireMember(database, conversationId, viewerId);
  const order = afterMs === undefined ? sql`sent_at_ms DESC` : sql`sent_at_ms`;
  const { rows } = await sql<Message & { hasNext: boolean }>`
    WITH candidates AS (
      SELECT *,
        lead(id) OVER page IS NOT NULL AS has_next,
        sum(content_bytes) OVER page - content_bytes AS preceding_bytes
      FROM visible_messages
      WHERE conversation_id = ${conversationId} AND viewer_id = ${viewerId}
        AND sent_at_ms > ${afterMs ?? 0} AND sent_at_ms < ${beforeMs}
      WINDOW page AS (ORDER BY ${order})
      ORDER BY ${order} LIMIT ${MESSAGE_PAGE_SIZE}
    )
    SELECT ${MESSAGE_COLUMNS}, has_next AS "hasNext" FROM candidates
    WHERE preceding_bytes < ${TARGET_PAGE_BYTES} ORDER BY ${order}
  `.execute(database);

  const page: MessagePage = { messages: [], hasMore: false };
  for (const { hasNext, ...message } of rows) {
    page.messages.push(message);
    page.hasMore = hasNext;
  }
  return page;
}

/** By message id, each message with the users who may see it now. */
export async function findDeliveries(database: MessageDatabase, messageIds: string[]) {
  const { rows } = await sql<Message & { viewerIds: string[] }>`
    SELECT DISTINCT ON (id) ${MESSAGE_COLUMNS},
      array_agg(viewer_id) OVER (PARTITION BY id) AS "viewerIds"
    FROM visible_messages WHERE id = ANY (${messageIds}::uuid[])
  `.execute(database);
  return new Map(rows.map(({ viewerIds, ...message }) => [message.id, { message, viewerIds }]));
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
