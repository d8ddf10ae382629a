import type { InvitePreview } from '@fishing-chart/core/api/invites';
import { HttpError } from '../http/HttpError';
import { PERSONAL_INVITE_LIFETIME_MS } from '../messages/limits';
import { addDirectConversations, listMemberIds, lockConversation } from '../messages/membership';
import { publishChange } from '../messages/push/events';
import type { MessageDatabase } from '../messages/tables';
import { addCrewMember, createInviteCode } from './crews';

interface InviteRequest {
  code: string;
  userId: string;
  nowMs: number;
}

function createInvalidInviteError(): HttpError {
  return new HttpError(404, 'invalid_invite', 'This invite no longer works. Ask for a new link.');
}

function findCrew(database: MessageDatabase, code: string) {
  return database
    .selectFrom('crews')
    .select(['conversation_id as id', 'name'])
    .where('invite_code', '=', code)
    .executeTakeFirst();
}

async function requireInviter(database: MessageDatabase, { code, userId, nowMs }: InviteRequest) {
  const inviter = await database
    .selectFrom('personal_invites')
    .innerJoin('users', 'users.id', 'user_id')
    .select(['users.id', 'display_name as name'])
    .where('code', '=', code)
    .where('expires_at', '>', new Date(nowMs))
    .executeTakeFirstOrThrow(createInvalidInviteError);
  if (inviter.id === userId) {
    throw new HttpError(409, 'own_invite', 'This is your own invite. Send it to a mate.');
  }
  return inviter;
}

function selectInvitedConversation(database: MessageDatabase, userIds: [string, string]) {
  return database
    .selectFrom('conversations')
    .select('id')
    .where('first_user_id', 'in', userIds)
    .where('second_user_id', 'in', userIds)
    .where('has_personal_invite', '=', true);
}

/** Returns a new code. Any number of people can accept it until it expires. */
export async function createPersonalInvite(
  database: MessageDatabase,
  userId: string,
  nowMs: number,
): Promise<string> {
  await database
    .deleteFrom('personal_invites')
    .where('user_id', '=', userId)
    .where('expires_at', '<=', new Date(nowMs))
    .execute();
  const code = createInviteCode();
  await database
    .insertInto('personal_invites')
    .values({ code, user_id: userId, expires_at: new Date(nowMs + PERSONAL_INVITE_LIFETIME_MS) })
    .execute();
  return code;
}

export async function previewInvite(
  database: MessageDatabase,
  request: InviteRequest,
): Promise<InvitePreview> {
  const crew = await findCrew(database, request.code);
  if (crew) {
    const memberIds = await listMemberIds(database, crew.id);
    const conversationId = memberIds.includes(request.userId) ? crew.id : null;
    return { kind: 'crew', name: crew.name, memberCount: memberIds.length, conversationId };
  }
  const { id, name } = await requireInviter(database, request);
  const existing = await selectInvitedConversation(database, [
    id,
    request.userId,
  ]).executeTakeFirst();
  return { kind: 'direct', name, memberCount: 1, conversationId: existing?.id ?? null };
}

/** Returns the id of the conversation joined. Accepting again changes nothing. */
export function acceptInvite(database: MessageDatabase, request: InviteRequest): Promise<string> {
  const { code, userId, nowMs } = request;
  return database.transaction().execute(async (transaction) => {
    const crew = await findCrew(transaction, code);
    if (crew) {
      await lockConversation(transaction, crew.id);
      // A removal may have changed the code while this waited for the lock.
      if (!(await findCrew(transaction, code))) throw createInvalidInviteError();
      await addCrewMember(transaction, crew.id, userId, nowMs);
      return crew.id;
    }

    const inviter = await requireInviter(transaction, request);
    const userIds: [string, string] = [inviter.id, userId];
    await addDirectConversations(transaction, userId, [inviter.id], {
      hasPersonalInvite: true,
      nowMs,
    });
    await publishChange(transaction, userIds);
    return (await selectInvitedConversation(transaction, userIds).executeTakeFirstOrThrow()).id;
  });
}
