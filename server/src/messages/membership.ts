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

/** Serializes membership changes with each other and with `append_message`. */
export async function lockConversation(
  transaction: MessageDatabase,
  conversationId: string,
): Promise<void> {
  await transaction
    .selectFrom('conversations')
    .select('id')
    .where('id', '=', conversationId)
    .forNoKeyUpdate()
    .execute();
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
