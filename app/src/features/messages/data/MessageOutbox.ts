import type { Conversation } from '@fishing-chart/core/api/conversations';
import {
  MAX_CONTENT_BYTES,
  messageContentSchema,
  messageSchema,
  NOT_CONTACT_MESSAGE,
  type Audience,
  type Message,
  type MessageContent,
} from '@fishing-chart/core/api/messages';
import { strToU8 } from 'fflate';
import { v4 as createUuid } from 'uuid';
import type { ApiClient } from '../../../data/ApiClient';
import { RefusedError } from '../../../data/apiErrors';
import type { RecordStore } from '../../../data/records/RecordStore';
import type { OutboxQueue } from '../../../data/sync/OutboxQueue';
import type { SyncEngine } from '../../../data/sync/SyncEngine';
import { UserFacingError } from '../../../data/UserFacingError';
import { MESSAGE_QUEUE_KIND } from './messageTables';
import { storeMessages } from './messageWrites';

type Payload = Pick<Message, 'conversationId' | 'content'>;

/** Applies the server's limits now, rather than when signal returns. */
function parseContent(content: MessageContent): MessageContent {
  const result = messageContentSchema.safeParse(content);
  if (!result.success) throw new UserFacingError(result.error.issues[0]!.message);
  if (strToU8(JSON.stringify(result.data)).length > MAX_CONTENT_BYTES) {
    throw new UserFacingError(
      'That’s too much for one message. Leave out the notes, or some spots.',
    );
  }
  return result.data;
}

/** Sends messages in order, whenever there is signal. */
export class MessageOutbox {
  private readonly queue: OutboxQueue<Payload, Message | null>;

  constructor(
    private readonly records: RecordStore,
    sync: SyncEngine,
    private readonly api: ApiClient,
    private readonly userId: string,
  ) {
    this.queue = sync.openQueue<Payload, Message | null>({
      kind: MESSAGE_QUEUE_KIND,
      noun: ['message', 'messages'],
      send: (id, payload) => this.postMessage(id, payload),
      async onSent(transaction, id, message) {
        if (!message) return;
        await transaction.execute(
          'UPDATE messages SET is_unsent = 0, sender_name = ?, sent_at_ms = ? WHERE id = ?',
          [message.senderName, message.sentAtMs, id],
        );
      },
    });
  }

  /** Resolves once the message is stored on the device. */
  async sendMessage(conversationId: string, content: MessageContent): Promise<void> {
    const payload = { conversationId, content: parseContent(content) };
    const message = {
      ...payload,
      id: createUuid(),
      senderId: this.userId,
      senderName: 'You',
      sentAtMs: Math.round(this.records.replica.estimateServerTimeMs()),
    };
    await this.records.runTransaction(async (transaction) => {
      await storeMessages(transaction, [message], { isUnsent: true });
      await this.queue.enqueue(transaction, message.id, payload);
    });
  }

  retryMessage({ id, conversationId, content }: Message): Promise<void> {
    return this.records.runTransaction((transaction) =>
      this.queue.enqueue(transaction, id, { conversationId, content }),
    );
  }

  /** A message that has already reached the server comes back with the next catch-up. */
  discardMessage(id: string): Promise<void> {
    return this.records.runTransaction(async (transaction) => {
      await this.queue.cancel(transaction, id);
      await transaction.execute('DELETE FROM messages WHERE id = ? AND is_unsent = 1', [id]);
    });
  }

  /** Resolves null, with no request, if a push or a catch-up has shown that the server has it. */
  private async postMessage(id: string, { conversationId, content }: Payload) {
    const [row] = await this.records.database.execute<{ details: string }>(
      `SELECT details FROM messages JOIN conversations ON conversations.id = conversation_id
       WHERE messages.id = ? AND is_unsent = 1`,
      [id],
    );
    if (!row) return null;

    // A restored server may have lost a block or a removal that this device knows of.
    const { canSend, members, lastEventMs } = JSON.parse(row.details) as Conversation;
    if (!canSend) throw new RefusedError(403, 'not_contact', NOT_CONTACT_MESSAGE);
    const audience: Audience = { memberIds: members.map(({ id }) => id), asOfMs: lastEventMs };

    const path = `/conversations/${conversationId}/messages`;
    const body = { id, content, audience };
    return this.api.requestJson({ method: 'POST', path, body }, messageSchema);
  }
}
