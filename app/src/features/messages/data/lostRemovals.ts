import type { Conversation } from '@fishing-chart/core/api/conversations';

/**
 * Finds the members that a restored backup has put back into the crews of `ownerId`. A real join is
 * later than every event that the device has seen; a restored member's is not.
 */
export function listLostRemovals(
  cachedConversations: Conversation[],
  serverConversations: Conversation[],
  ownerId: string,
): { crewId: string; memberId: string }[] {
  return serverConversations.flatMap(({ id: crewId, crew, members }) => {
    const cached = cachedConversations.find(({ id }) => id === crewId);
    if (!cached || crew?.ownerId !== ownerId) return [];
    const cachedMemberIds = new Set(cached.members.map(({ id }) => id));
    return members
      .filter(({ id, joinedAtMs }) => !cachedMemberIds.has(id) && joinedAtMs <= cached.lastEventMs)
      .map(({ id }) => ({ crewId, memberId: id }));
  });
}
