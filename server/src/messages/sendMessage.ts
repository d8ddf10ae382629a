import {
  NOT_CONTACT_MESSAGE,
  type Message,
  type NewMessage,
} from '@fishing-chart/core/api/messages';
import { sql } from 'kysely';
import pg from 'pg';
import { HttpError } from '../http/HttpError';
import { createSuspendedError } from '../moderation/suspensions';
import { createNotMemberError } from './membership';
import type { MessageDatabase } from './tables';

interface OutgoingMessage extends NewMessage {
  conversationId: string;
  senderId: string;
}

const REFUSAL_ERRORS = {
  not_member: createNotMemberError,
  suspended: createSuspendedError,
  not_contact: () => new HttpError(403, 'not_contact', NOT_CONTACT_MESSAGE),
  id_in_use: () => new HttpError(409, 'id_in_use', 'Another message has this id.'),
};

type AppendResult = { refusal: keyof typeof REFUSAL_ERRORS } | { refusal: null; message: Message };

function translateQuotaError(error: unknown): never {
  if (!(error instanceof pg.DatabaseError && error.constraint === 'message_quota')) throw error;
  throw new HttpError(409, 'storage_full', 'Your account’s storage for messages is full.');
}

/** Stores and publishes a message. Repeating it returns the stored one and publishes nothing. */
export async function sendMessage(
  database: MessageDatabase,
  { id, conversationId, senderId, content, audience }: OutgoingMessage,
  nowMs: number,
): Promise<Message> {
  // Empty unless a restored backup has brought back someone whom the sender knows to be gone.
  const excludedViewerIds = sql`ARRAY(
    SELECT user_id FROM members
    WHERE conversation_id = ${conversationId} AND joined_at_ms <= ${audience?.asOfMs ?? 0}
      AND user_id <> ALL (${audience?.memberIds ?? []}::uuid[]))`;
  const json = JSON.stringify(content);
  const fish = content.kind === 'catch' ? content.catch : { id: null, photoId: null };
  const { rows } = await sql<AppendResult>`
    SELECT * FROM append_message(ROW(
      ${id}, ${conversationId}, ${senderId}, ${nowMs},
      ${json}, ${Buffer.byteLength(json)}, ${fish.id}, ${fish.photoId}, ${excludedViewerIds}
    )::messages)
  `
    .execute(database)
    .catch(translateQuotaError);
  const result = rows[0]!;
  if (result.refusal) throw REFUSAL_ERRORS[result.refusal]();
  return result.message;
}
