import type { Conversation } from '@fishing-chart/core/api/conversations';
import { formatInviteLink } from '@fishing-chart/core/api/invites';
import { sql } from 'kysely';
import { createNotMemberError } from './membership';
import { publishChange, publishEvents } from './push/events';
import type { MessageDatabase } from './tables';

type ConversationRow = Omit<Conversation, 'crew'> & {
  ownerId: string | null;
  inviteCode: string | null;
};

/** Omits a former contact with whom no message was exchanged. */
export async function listConversations(
  database: MessageDatabase,
  userId: string,
  publicUrl: string,
): Promise<Conversation[]> {
  const { rows } = await sql<ConversationRow>`
    SELECT
      own.conversation_id AS id,
      coalesce(crews.name, peer_users.display_name) AS name,
      crews.owner_id AS "ownerId",
      crews.invite_code AS "inviteCode",
      coalesce(peers.is_contact AND NOT peers.has_blocked_peer, true) AS "canSend",
      own.joined_at_ms::float8 AS "joinedAtMs",
      conversations.last_event_ms::float8 AS "lastEventMs",
      own.read_until_ms::float8 AS "readUntilMs",
      own.history_id AS "historyId",
      (
        SELECT json_agg(
          json_build_object('id', users.id, 'name', display_name, 'joinedAtMs', joined_at_ms)
          ORDER BY joined_at_ms, users.id
        )
        FROM members JOIN users ON users.id = members.user_id
        WHERE members.conversation_id = own.conversation_id
      ) AS members
    FROM members AS own
    LEFT JOIN peers USING (conversation_id, user_id)
    LEFT JOIN crews USING (conversation_id)
    LEFT JOIN users AS peer_users ON peer_users.id = peers.peer_id
    JOIN conversations ON conversations.id = own.conversation_id
    WHERE own.user_id = ${userId} AND (
      peers.is_contact IS NOT false
      OR EXISTS (SELECT FROM messages WHERE messages.conversation_id = own.conversation_id)
    )
    ORDER BY conversations.last_event_ms DESC
  `.execute(database);

  return rows.map(({ ownerId, inviteCode, ...conversation }) => ({
    ...conversation,
    crew:
      ownerId && inviteCode
        ? { ownerId, inviteUrl: formatInviteLink(publicUrl, inviteCode) }
        : null,
  }));
}

/** The marker never moves back, nor past the latest message. */
export async function advanceReadMarker(
  database: MessageDatabase,
  conversationId: string,
  userId: string,
  requestedMs: number,
): Promise<void> {
  const member = await database
    .updateTable('members')
    .from('conversations')
    .set({ read_until_ms: sql`greatest(read_until_ms, least(last_event_ms, ${requestedMs}))` })
    .whereRef('conversations.id', '=', 'conversation_id')
    .where('conversation_id', '=', conversationId)
    .where('user_id', '=', userId)
    .returning('read_until_ms')
    .executeTakeFirstOrThrow(createNotMemberError);
  const readUntilMs = Number(member.read_until_ms);
  await publishEvents(database, [{ type: 'read', userId, conversationId, readUntilMs }]);
}

/** Makes devices fetch again each conversation that has a message matching `filter`. */
export async function invalidateHistories(
  transaction: MessageDatabase,
  filter: { sender_id: string } | { id: string },
  viewerId?: string,
): Promise<void> {
  const conversationIds = transaction
    .selectFrom('messages')
    .select('conversation_id')
    .where((builder) => builder.and(filter));
  let update = transaction
    .updateTable('members')
    .set({ history_id: sql`gen_random_uuid()` })
    .where('conversation_id', 'in', conversationIds)
    .returning('user_id');
  if (viewerId) update = update.where('user_id', '=', viewerId);
  const members = await update.execute();
  await publishChange(
    transaction,
    members.map(({ user_id }) => user_id),
  );
}
