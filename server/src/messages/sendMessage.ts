import type { Message, NewMessage } from '@fishing-chart/core/api/messages';
import { HttpError } from '../http/HttpError';
import { refuseSuspendedUser } from '../moderation/suspensions';
import { allocateEventTime, lockConversation, requireMember } from './membership';
import { publishEvents } from './push/events';
import { findVisibleMessage } from './readMessages';
import type { MessageDatabase } from './tables';

interface OutgoingMessage extends NewMessage {
  conversationId: string;
  senderId: string;
}

/** The refusal does not say which of the reasons applies, so it does not reveal a block. */
async function refuseClosedConversation(
  database: MessageDatabase,
  { conversationId, senderId }: OutgoingMessage,
): Promise<void> {
  const peer = await database
    .selectFrom('peers')
    .selectAll()
    .where('conversation_id', '=', conversationId)
    .where('user_id', '=', senderId)
    .executeTakeFirst();
  if (peer && (!peer.is_contact || peer.has_blocked_peer || peer.is_blocked_by_peer)) {
    throw new HttpError(403, 'not_contact', 'You can’t message this person.');
  }
}

/** Stores and publishes a message. Repeating it returns the stored one and publishes nothing. */
export function sendMessage(
  database: MessageDatabase,
  outgoing: OutgoingMessage,
  nowMs: number,
): Promise<Message> {
  const { id, conversationId, senderId, content } = outgoing;
  const contentJson = JSON.stringify(content);
  const fish = content.kind === 'catch' ? content.catch : null;

  return database.transaction().execute(async (transaction) => {
    const previousEventMs = await lockConversation(transaction, conversationId);
    const memberIds = await requireMember(transaction, conversationId, senderId);
    const inserted = await transaction
      .insertInto('messages')
      .values({
        id,
        conversation_id: conversationId,
        sender_id: senderId,
        sent_at_ms: await allocateEventTime(transaction, conversationId, nowMs),
        content: contentJson,
        content_bytes: Buffer.byteLength(contentJson),
        catch_id: fish?.id,
        photo_id: fish?.photoId,
      })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning('id')
      .executeTakeFirst();

    // A refusal rolls the insert back. A repeat is not refused, since it was already delivered.
    if (inserted) {
      await refuseSuspendedUser(transaction, senderId);
      await refuseClosedConversation(transaction, outgoing);
      await publishEvents(transaction, [
        { type: 'message', messageId: inserted.id, previousEventMs, memberIds },
      ]);
    }

    const message = await findVisibleMessage(transaction, senderId, id);
    if (message?.senderId !== senderId || message.conversationId !== conversationId) {
      throw new HttpError(409, 'id_in_use', 'Another message has this id.');
    }
    return message;
  });
}
