import { HttpError } from '../http/HttpError';
import type { MessageDatabase } from '../messages/tables';

export function createSuspendedError(): HttpError {
  return new HttpError(403, 'suspended', 'Your messaging is turned off, after a report.');
}

/** A suspension stops messages and invites only: the user may be relying on the chart at sea. */
export async function refuseSuspendedUser(
  database: MessageDatabase,
  userId: string,
): Promise<void> {
  const suspension = await database
    .selectFrom('suspensions')
    .select('user_id')
    .where('user_id', '=', userId)
    .executeTakeFirst();
  if (suspension) throw createSuspendedError();
}

export async function suspendUser(database: MessageDatabase, userId: string): Promise<void> {
  await database
    .insertInto('suspensions')
    .values({ user_id: userId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function reinstateUser(database: MessageDatabase, userId: string): Promise<void> {
  await database
    .deleteFrom('suspensions')
    .where('user_id', '=', userId)
    .returning('user_id')
    .executeTakeFirstOrThrow(() => new Error(`User ${userId} is not suspended.`));
}

export function listSuspendedUsers(database: MessageDatabase) {
  return database
    .selectFrom('suspensions')
    .innerJoin('users', 'users.id', 'user_id')
    .select(['id', 'display_name as name', 'email', 'phone'])
    .execute();
}
