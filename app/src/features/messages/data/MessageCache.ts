import type { Conversation, Person } from '@fishing-chart/core/api/conversations';
import {
  messageContentSchema,
  type Message,
  type MessageContent,
} from '@fishing-chart/core/api/messages';
import { createAtom } from 'mobx';
import { IN_JSON_ARRAY } from '../../../data/bulkSql';
import type { SqlExecutor } from '../../../data/Database';
import { applyMigrations } from '../../../data/migrations';
import type { RecordStore } from '../../../data/records/RecordStore';
import type { SqlValue } from '../../../device/sql';
import { MESSAGE_MIGRATIONS, MESSAGE_QUEUE_KIND } from './messageTables';

export interface StoredMessage extends Message {
  status: 'pending' | 'sent' | 'failed';
  /** Why the server refused a failed message. */
  rejection: string | null;
}

export interface StoredConversation extends Conversation {
  isMember: boolean;
  hasOlderMessages: boolean;
  unreadCount: number;
  latestMessage: StoredMessage | null;
  draft: string;
}

export interface StoredBlock {
  id: string;
  /** The server's latest restore when it last listed the block. */
  lastRestoreMs: number;
}

interface ConversationRow {
  details: string;
  historyId: string | null;
  oldestMs: number | null;
  unreadCount: number;
  latestMessageId: string | null;
  draft: string;
}

interface SyncState {
  oldestMs: number | null;
  syncedUntilMs: number;
  readUntilMs: number;
}

const NEWEST_FIRST = 'ORDER BY is_unsent DESC, sent_at_ms DESC, messages.rowid DESC';

const KNOWN_KINDS = messageContentSchema.options.map(({ shape }) => shape.kind.value);

/** A kind that a newer app sent stays stored as it is, and shows once this app is updated. */
function parseStoredContent(json: string): MessageContent {
  const content = JSON.parse(json) as MessageContent;
  return KNOWN_KINDS.includes(content.kind)
    ? content
    : { kind: 'text', text: 'Update the app to see this message.' };
}

/** The device's copy of the user's conversations. A reaction that reads here reruns on a change. */
export class MessageCache {
  private readonly changeAtom = createAtom('messages');

  private constructor(
    private readonly records: RecordStore,
    private readonly userId: string,
  ) {
    // A message's status is in the outbox, which changes in the record store's transactions.
    records.watchCommits(({ enqueuedKinds, settledKinds }) => {
      if (enqueuedKinds.has(MESSAGE_QUEUE_KIND) || settledKinds.has(MESSAGE_QUEUE_KIND)) {
        this.changeAtom.reportChanged();
      }
    });
  }

  static async open(records: RecordStore, userId: string): Promise<MessageCache> {
    await applyMigrations(records.database, 'messages', MESSAGE_MIGRATIONS);
    return new MessageCache(records, userId);
  }

  async runTransaction(work: (transaction: SqlExecutor) => Promise<unknown>): Promise<void> {
    await this.records.database.runTransaction(work);
    this.changeAtom.reportChanged();
  }

  /** The most recently active first. */
  async listConversations(): Promise<StoredConversation[]> {
    const rows = await this.queryRows<ConversationRow>(
      `SELECT details, history_id AS historyId, oldest_ms AS oldestMs, draft,
         (SELECT count(*) FROM messages WHERE conversation_id = conversations.id AND is_unsent = 0
            AND sent_at_ms > read_until_ms AND sender_id <> ?) AS unreadCount,
         (SELECT id FROM messages WHERE conversation_id = conversations.id
            ${NEWEST_FIRST} LIMIT 1) AS latestMessageId
       FROM conversations WHERE history_id IS NOT NULL OR latestMessageId IS NOT NULL`,
      [this.userId],
    );
    const latestMessages = await this.selectMessages(`WHERE messages.id ${IN_JSON_ARRAY}`, [
      JSON.stringify(rows.map(({ latestMessageId }) => latestMessageId)),
    ]);
    const latestById = new Map(latestMessages.map((message) => [message.conversationId, message]));

    return rows
      .map(({ details, historyId, oldestMs, unreadCount, draft }) => {
        const conversation = JSON.parse(details) as Conversation;
        const isMember = historyId !== null;
        return {
          ...conversation,
          isMember,
          canSend: isMember && conversation.canSend,
          hasOlderMessages: oldestMs !== null,
          unreadCount,
          latestMessage: latestById.get(conversation.id) ?? null,
          draft,
        };
      })
      .sort((a, b) => getActivityMs(b) - getActivityMs(a));
  }

  /** Newest first, with unsent messages before all others. */
  listMessages(conversationId: string, limit = -1): Promise<StoredMessage[]> {
    return this.selectMessages(`WHERE conversation_id = ? ${NEWEST_FIRST} LIMIT ?`, [
      conversationId,
      limit,
    ]);
  }

  /** Stops counting at `limit`. */
  async countMessages(conversationId: string, limit: number): Promise<number> {
    const rows = await this.queryRows<{ count: number }>(
      'SELECT count(*) AS count FROM (SELECT 1 FROM messages WHERE conversation_id = ? LIMIT ?)',
      [conversationId, limit],
    );
    return rows[0]!.count;
  }

  /** The photos that the stored catch cards show. */
  async listPhotoIds(): Promise<Set<string>> {
    const rows = await this.queryRows<{ photoId: string }>(
      `SELECT content ->> '$.catch.photoId' AS photoId FROM messages WHERE photoId IS NOT NULL`,
    );
    return new Set(rows.map(({ photoId }) => photoId));
  }

  listBlockedUsers(): Promise<Person[]> {
    return this.queryRows('SELECT id, name FROM blocked_users ORDER BY name');
  }

  listBlocks(): Promise<StoredBlock[]> {
    return this.queryRows('SELECT id, last_restore_ms AS lastRestoreMs FROM blocked_users');
  }

  /** Null unless the user is a member. */
  async getSyncState(conversationId: string): Promise<SyncState | null> {
    const [state] = await this.queryRows<SyncState>(
      `SELECT oldest_ms AS oldestMs, synced_until_ms AS syncedUntilMs, read_until_ms AS readUntilMs
       FROM conversations WHERE id = ? AND history_id IS NOT NULL`,
      [conversationId],
    );
    return state ?? null;
  }

  saveDraft(conversationId: string, draft: string): Promise<void> {
    return this.runTransaction((transaction) =>
      transaction.execute('UPDATE conversations SET draft = ? WHERE id = ?', [
        draft,
        conversationId,
      ]),
    );
  }

  private async selectMessages(clause: string, params: SqlValue[]): Promise<StoredMessage[]> {
    const rows = await this.queryRows<Omit<StoredMessage, 'content'> & { content: string }>(
      `SELECT messages.id, conversation_id AS conversationId, sender_id AS senderId,
         sender_name AS senderName, sent_at_ms AS sentAtMs, content, rejection,
         CASE WHEN is_unsent = 0 THEN 'sent' WHEN rejection IS NULL THEN 'pending' ELSE 'failed' END
           AS status
       FROM messages LEFT JOIN outbox ON outbox.kind = ? AND outbox.id = messages.id ${clause}`,
      [MESSAGE_QUEUE_KIND, ...params],
    );
    return rows.map((row) => ({ ...row, content: parseStoredContent(row.content) }));
  }

  private queryRows<Row>(sql: string, params: SqlValue[] = []): Promise<Row[]> {
    this.changeAtom.reportObserved();
    return this.records.database.execute<Row>(sql, params);
  }
}

function getActivityMs({ latestMessage, lastEventMs }: StoredConversation): number {
  return latestMessage?.sentAtMs ?? lastEventMs;
}
