import {
  conversationListSchema,
  type Conversation,
  type ConversationList,
} from '@fishing-chart/core/api/conversations';
import {
  MESSAGE_PAGE_SIZE,
  messagePageSchema,
  type Message,
  type MessagePage,
} from '@fishing-chart/core/api/messages';
import type { ApiClient } from '../../../data/ApiClient';
import { SerialQueue } from '../../../data/SerialQueue';
import { listLostChanges, omitRestoredMembers } from './lostChanges';
import type { MessageCache } from './MessageCache';
import { advanceMarker, storeMessages } from './messageWrites';
import { storeConversationList } from './storeConversationList';

/** Fills the cache from the server. Each step commits with its cursor, and steps never overlap. */
export class MessageSynchronizer {
  private readonly steps = new SerialQueue();

  constructor(
    private readonly cache: MessageCache,
    private readonly api: ApiClient,
    private readonly userId: string,
  ) {}

  refreshConversations(): Promise<Conversation[]> {
    return this.steps.enqueue(async () => {
      const list = await this.fetchRepairedList();
      await this.cache.runTransaction((transaction) => storeConversationList(transaction, list));
      return list.conversations;
    });
  }

  /** Fetches everything missed, and sends the read markers that moved while offline. */
  async catchUp(): Promise<void> {
    for (const { id, lastEventMs, readUntilMs } of await this.refreshConversations()) {
      let hasMore = true;
      while (hasMore) hasMore = await this.loadNewerPage(id, lastEventMs);

      const state = await this.cache.getSyncState(id);
      if (state?.oldestMs && !(await this.hasFullPage(id))) await this.loadOlderPage(id);
      if (state && Math.min(state.readUntilMs, lastEventMs) > readUntilMs) {
        await this.sendReadMarker(id, state.readUntilMs);
      }
    }
  }

  loadOlderPage(conversationId: string): Promise<void> {
    return this.steps.enqueue(async () => {
      const state = await this.cache.getSyncState(conversationId);
      if (!state?.oldestMs) return;
      const { messages, hasMore } = await this.fetchPage(
        conversationId,
        `beforeMs=${state.oldestMs}`,
      );
      const oldestMs = hasMore ? messages.at(-1)!.sentAtMs : null;
      await this.cache.runTransaction(async (transaction) => {
        await storeMessages(transaction, messages);
        await transaction.execute('UPDATE conversations SET oldest_ms = ? WHERE id = ?', [
          oldestMs,
          conversationId,
        ]);
      });
    });
  }

  /** Resolves false, having stored nothing, if an earlier message may be missing. */
  storePushedMessage(message: Message, previousEventMs: number): Promise<boolean> {
    const { conversationId, sentAtMs } = message;
    return this.steps.enqueue(async () => {
      const state = await this.cache.getSyncState(conversationId);
      if (!state || state.syncedUntilMs < previousEventMs) return false;
      if (state.syncedUntilMs < sentAtMs)
        await this.storeNewer(conversationId, [message], sentAtMs);
      return true;
    });
  }

  sendReadMarker(conversationId: string, readUntilMs: number): Promise<void> {
    const path = `/conversations/${conversationId}/read-marker`;
    return this.api.sendRequest({ method: 'PUT', path, body: { readUntilMs } });
  }

  /** Returns the server's list, having first repeated any change that a restored backup undid. */
  private async fetchRepairedList(): Promise<ConversationList> {
    let list = await this.fetchList();
    const conversations = await this.cache.listConversations();
    const blocks = await this.cache.listBlocks();
    const lostChanges = listLostChanges(list, { conversations, blocks }, this.userId);
    for (const request of lostChanges) await this.api.sendRequest(request);
    if (lostChanges.length > 0) list = await this.fetchList();
    return omitRestoredMembers(list, conversations);
  }

  /** Resolves true if there is another page. */
  private loadNewerPage(conversationId: string, lastEventMs: number): Promise<boolean> {
    return this.steps.enqueue(async () => {
      const state = await this.cache.getSyncState(conversationId);
      if (!state || state.syncedUntilMs >= lastEventMs) return false;
      const { messages, hasMore } = await this.fetchPage(
        conversationId,
        `afterMs=${state.syncedUntilMs}`,
      );
      const newestMs = messages.at(-1)?.sentAtMs ?? 0;
      await this.storeNewer(
        conversationId,
        messages,
        hasMore ? newestMs : Math.max(newestMs, lastEventMs),
      );
      return hasMore;
    });
  }

  private storeNewer(conversationId: string, messages: Message[], untilMs: number): Promise<void> {
    return this.cache.runTransaction(async (transaction) => {
      await storeMessages(transaction, messages);
      await advanceMarker(transaction, conversationId, 'synced_until_ms', untilMs);
    });
  }

  private async hasFullPage(conversationId: string): Promise<boolean> {
    return (
      (await this.cache.countMessages(conversationId, MESSAGE_PAGE_SIZE)) === MESSAGE_PAGE_SIZE
    );
  }

  private fetchList(): Promise<ConversationList> {
    return this.api.requestJson({ method: 'GET', path: '/conversations' }, conversationListSchema);
  }

  private fetchPage(conversationId: string, query: string): Promise<MessagePage> {
    const path = `/conversations/${conversationId}/messages?${query}`;
    return this.api.requestJson({ method: 'GET', path }, messagePageSchema);
  }
}
