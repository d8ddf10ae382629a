import { UserFacingError } from '../../data/UserFacingError';
import type { ArchiveSource } from '../export/archive';
import type { MessageStore } from './MessageStore';

async function loadWholeHistory(store: MessageStore, conversationId: string): Promise<void> {
  while ((await store.cache.getSyncState(conversationId))?.oldestMs) {
    await store.loadOlderMessages(conversationId);
  }
}

/** With no signal it exports what the device holds, and `isComplete` says where there is more. */
export function createMessageArchiveSource(store: MessageStore): ArchiveSource {
  return async (addFile) => {
    try {
      for (const { id } of await store.cache.listConversations()) await loadWholeHistory(store, id);
    } catch (error) {
      if (!(error instanceof UserFacingError)) throw error;
    }

    const conversations = [];
    for (const { id, name, members, hasOlderMessages } of await store.cache.listConversations()) {
      const messages = await store.cache.listMessages(id);
      conversations.push({
        name,
        members: members.map((member) => member.name),
        isComplete: !hasOlderMessages,
        messages: messages.reverse().map(({ sentAtMs, senderName, status, content }) => ({
          sentAt: new Date(sentAtMs).toISOString(),
          sender: senderName,
          status,
          ...content,
        })),
      });
    }
    if (conversations.length > 0)
      await addFile('messages.json', JSON.stringify(conversations, null, 2));
  };
}
