import type { Conversation, ConversationList } from '@fishing-chart/core/api/conversations';
import type { ApiRequest } from '../../../data/ApiClient';
import type { StoredBlock } from './MessageCache';

/**
 * The members that a restored backup has put back into `conversation`. A real join is later than
 * every event that the device has seen; a restored member's is not.
 */
function listRestoredMembers(conversation: Conversation, cachedConversations: Conversation[]) {
  const cached = cachedConversations.find(({ id }) => id === conversation.id);
  if (!cached) return [];
  const cachedMemberIds = new Set(cached.members.map(({ id }) => id));
  return conversation.members.filter(
    ({ id, joinedAtMs }) => !cachedMemberIds.has(id) && joinedAtMs <= cached.lastEventMs,
  );
}

/** 0 if the server has never been restored. */
export function getLastRestoreMs({ lostPeriods }: ConversationList): number {
  return lostPeriods.at(-1)?.untilMs ?? 0;
}

/** The requests that repeat the removals and blocks of `userId` that a restored backup undid. */
export function listLostChanges(
  list: ConversationList,
  cached: { conversations: Conversation[]; blocks: StoredBlock[] },
  userId: string,
): ApiRequest[] {
  const removals = list.conversations
    .filter(({ crew }) => crew?.ownerId === userId)
    .flatMap((conversation) =>
      listRestoredMembers(conversation, cached.conversations).map(({ id }): ApiRequest => ({
        method: 'DELETE',
        path: `/crews/${conversation.id}/members/${id}`,
      })),
    );

  const blockedIds = new Set(list.blockedUsers.map(({ id }) => id));
  const blocks = cached.blocks
    .filter(
      ({ id, lastRestoreMs }) => !blockedIds.has(id) && lastRestoreMs < getLastRestoreMs(list),
    )
    .map(({ id }): ApiRequest => ({ method: 'PUT', path: `/blocks/${id}`, body: {} }));

  return [...removals, ...blocks];
}

/** Only the owner can remove a restored member. Every other device goes on treating them as gone. */
export function omitRestoredMembers(
  list: ConversationList,
  cachedConversations: Conversation[],
): ConversationList {
  const restoredMembers = list.conversations.flatMap((conversation) =>
    listRestoredMembers(conversation, cachedConversations),
  );
  const restoredIds = new Set(restoredMembers.map(({ id }) => id));
  const openIds = new Set(cachedConversations.filter(({ canSend }) => canSend).map(({ id }) => id));

  const conversations = list.conversations.map((conversation) => {
    const { id, crew, members, canSend } = conversation;
    const isRestoredContact =
      !crew && !openIds.has(id) && members.some((member) => restoredIds.has(member.id));
    return {
      ...conversation,
      members: members.filter((member) => !restoredMembers.includes(member)),
      canSend: canSend && !isRestoredContact,
    };
  });
  return { ...list, conversations };
}
