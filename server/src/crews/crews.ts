import { sql } from 'kysely';
import { randomBytes } from 'node:crypto';
import { HttpError } from '../http/HttpError';
import { MAX_CREW_MEMBERS, MAX_CREWS_PER_USER } from '../messages/limits';
import {
  addDirectConversations,
  createNotMemberError,
  listMemberIds,
  lockConversation,
  requireMember,
} from '../messages/membership';
import { publishChange, publishEvents } from '../messages/push/events';
import type { MessageDatabase } from '../messages/tables';

export function createInviteCode(): string {
  return randomBytes(16).toString('base64url');
}

function createNotOwnerError(): HttpError {
  return new HttpError(403, 'not_owner', 'Only the crew’s owner can do that.');
}

/** Sorted, so that transactions lock several crews in the same order. */
async function listCrewIds(database: MessageDatabase, userId: string): Promise<string[]> {
  const crews = await database
    .selectFrom('members')
    .innerJoin('crews', 'crews.conversation_id', 'members.conversation_id')
    .select('crews.conversation_id')
    .where('user_id', '=', userId)
    .orderBy('crews.conversation_id')
    .execute();
  return crews.map(({ conversation_id }) => conversation_id);
}

/** Throws a 404 unless `userId` is a member. */
async function lockCrew(transaction: MessageDatabase, crewId: string, userId: string) {
  await lockConversation(transaction, crewId);
  const memberIds = await requireMember(transaction, crewId, userId);
  const crew = await transaction
    .selectFrom('crews')
    .select('owner_id')
    .where('conversation_id', '=', crewId)
    .executeTakeFirstOrThrow(createNotMemberError);
  return { memberIds, ownerId: crew.owner_id };
}

/** The crew must be locked. Does nothing for an existing member. */
export async function addCrewMember(
  transaction: MessageDatabase,
  crewId: string,
  userId: string,
  nowMs: number,
): Promise<void> {
  const memberIds = await listMemberIds(transaction, crewId);
  if (memberIds.includes(userId)) return;
  if (memberIds.length >= MAX_CREW_MEMBERS) {
    throw new HttpError(409, 'crew_full', `This crew is full, at ${MAX_CREW_MEMBERS} members.`);
  }
  if ((await listCrewIds(transaction, userId)).length >= MAX_CREWS_PER_USER) {
    const message = `You can be in at most ${MAX_CREWS_PER_USER} crews. Leave one first.`;
    throw new HttpError(409, 'too_many_crews', message);
  }

  const joinedAtMs = sql<number>`allocate_event_time(${crewId}, ${nowMs})`;
  await transaction
    .insertInto('members')
    .values({ conversation_id: crewId, user_id: userId, joined_at_ms: joinedAtMs })
    .execute();
  await addDirectConversations(transaction, userId, memberIds, { hasPersonalInvite: false, nowMs });
  await publishChange(transaction, [...memberIds, userId]);
}

/** Returns the crew's id, which is also its conversation's. */
export function createCrew(
  database: MessageDatabase,
  ownerId: string,
  name: string,
  nowMs: number,
): Promise<string> {
  return database.transaction().execute(async (transaction) => {
    const { id } = await transaction
      .insertInto('conversations')
      .values({ last_event_ms: nowMs })
      .returning('id')
      .executeTakeFirstOrThrow();
    await transaction
      .insertInto('crews')
      .values({ conversation_id: id, name, owner_id: ownerId, invite_code: createInviteCode() })
      .execute();
    await addCrewMember(transaction, id, ownerId, nowMs);
    return id;
  });
}

export function updateCrew(
  database: MessageDatabase,
  crewId: string,
  userId: string,
  changes: { name: string } | { invite_code: string },
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const { memberIds, ownerId } = await lockCrew(transaction, crewId, userId);
    if (userId !== ownerId) throw createNotOwnerError();
    await transaction
      .updateTable('crews')
      .set(changes)
      .where('conversation_id', '=', crewId)
      .execute();
    await publishChange(transaction, memberIds);
  });
}

/**
 * A member may remove themselves, and the owner anyone. The invite changes either way: otherwise a
 * member could leave before being removed, and come back.
 */
export async function removeCrewMember(
  transaction: MessageDatabase,
  crewId: string,
  { userId, memberId }: { userId: string; memberId: string },
): Promise<void> {
  const { memberIds, ownerId } = await lockCrew(transaction, crewId, userId);
  if (userId !== memberId && userId !== ownerId) throw createNotOwnerError();
  if (!memberIds.includes(memberId)) return;

  const successorId = memberId === ownerId ? memberIds.find((id) => id !== memberId) : ownerId;
  if (successorId) {
    await transaction
      .deleteFrom('members')
      .where('conversation_id', '=', crewId)
      .where('user_id', '=', memberId)
      .execute();
    await transaction
      .updateTable('crews')
      .set({ owner_id: successorId, invite_code: createInviteCode() })
      .where('conversation_id', '=', crewId)
      .execute();
  } else {
    await transaction.deleteFrom('conversations').where('id', '=', crewId).execute();
  }
  await publishEvents(transaction, [{ type: 'removed', userId: memberId, conversationId: crewId }]);
  await publishChange(transaction, memberIds);
}

export async function resetAllCrewInvites(database: MessageDatabase): Promise<void> {
  for (const crew of await database.selectFrom('crews').select('conversation_id').execute()) {
    await database
      .updateTable('crews')
      .set({ invite_code: createInviteCode() })
      .where('conversation_id', '=', crew.conversation_id)
      .execute();
  }
}

export async function leaveAllCrews(transaction: MessageDatabase, userId: string): Promise<void> {
  for (const crewId of await listCrewIds(transaction, userId)) {
    await removeCrewMember(transaction, crewId, { userId, memberId: userId });
  }
}
