import { sql } from 'kysely';
import { HttpError } from '../http/HttpError';
import type { MessageDatabase } from './tables';

/** The same whether or not the conversation exists. */
export function createNotMemberError(): HttpError {
  return new HttpError(404, 'not_member', 'You’re not in this conversation.');
}

/** In order of joining. */
export async function listMemberIds(
  database: MessageDatabase,
  conversationId: string,
): Promise<string[]> {
  const members = await database
    .selectFrom('members')
    .select('user_id')
    .where('conversation_id', '=', conversationId)
    .orderBy('joined_at_ms')
    .execute();
  return members.map(({ user_id }) => user_id);
}

/** Returns the ids of all members, or throws a 404 unless `userId` is one. */
export async function requireMember(
  database: MessageDatabase,
  conversationId: string,
  userId: string,
): Promise<string[]> {
  const memberIds = await listMemberIds(database, conversationId);
  if (!memberIds.includes(userId)) throw createNotMemberError();
  return memberIds;
}

/** Serializes a conversation's messages and membership changes. Returns its `last_event_ms`. */
export async function lockConversation(
  transaction: MessageDatabase,
  conversationId: string,
): Promise<number> {
  const conversation = await transaction
    .selectFrom('conversations')
    .select('last_event_ms')
    .where('id', '=', conversationId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createNotMemberError);
  return Number(conversation.last_event_ms);
}

/**
 * Returns a time later than all of a locked conversation's events. Unlike a counter, it is also
 * later than any event that a restored backup lost, so clients' cursors stay valid.
 */
export async function allocateEventTime(
  transaction: MessageDatabase,
  conversationId: string,
  nowMs: number,
): Promise<number> {
  const conversation = await transaction
    .updateTable('conversations')
    .set({ last_event_ms: sql`greatest(last_event_ms + 1, ${nowMs})` })
    .where('id', '=', conversationId)
    .returning('last_event_ms')
    .executeTakeFirstOrThrow();
  return Number(conversation.last_event_ms);
}

/**
 * Gives `userId` a direct conversation with each of `peerIds`. They exist from the moment that
 * people become contacts, so a first message can be queued offline.
 */
export async function addDirectConversations(
  transaction: MessageDatabase,
  userId: string,
  peerIds: string[],
  { hasPersonalInvite, nowMs }: { hasPersonalInvite: boolean; nowMs: number },
): Promise<void> {
  await sql`
    WITH pairs AS (
      INSERT INTO conversations (first_user_id, second_user_id, has_personal_invite, last_event_ms)
      SELECT least(peer_id, ${userId}), greatest(peer_id, ${userId}), ${hasPersonalInvite}, ${nowMs}
      FROM unnest(${peerIds}::uuid[]) AS peer_id
      ORDER BY 1, 2
      ON CONFLICT (first_user_id, second_user_id) DO UPDATE
      SET has_personal_invite = true WHERE excluded.has_personal_invite
      RETURNING *
    )
    INSERT INTO members (conversation_id, user_id, joined_at_ms)
    SELECT id, unnest(ARRAY[first_user_id, second_user_id]), last_event_ms FROM pairs
    ON CONFLICT DO NOTHING
  `.execute(transaction);
}
