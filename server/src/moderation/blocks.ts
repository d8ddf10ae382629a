import type { Person } from '@fishing-chart/core/api/conversations';
import { HttpError } from '../http/HttpError';
import { invalidateHistories } from '../messages/conversations';
import { publishChange } from '../messages/push/events';
import type { MessageDatabase } from '../messages/tables';

export function listBlockedUsers(database: MessageDatabase, userId: string): Promise<Person[]> {
  return database
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocked_user_id')
    .select(['users.id', 'display_name as name'])
    .where('user_id', '=', userId)
    .orderBy('display_name')
    .execute();
}

/** `peerId` must be a present or past contact; otherwise blocking would look a name up by id. */
export function setBlocked(
  database: MessageDatabase,
  { userId, peerId, isBlocked }: { userId: string; peerId: string; isBlocked: boolean },
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await transaction
      .selectFrom('peers')
      .select('peer_id')
      .where('user_id', '=', userId)
      .where('peer_id', '=', peerId)
      .executeTakeFirstOrThrow(
        () => new HttpError(404, 'not_contact', 'This person isn’t one of your contacts.'),
      );

    const block = { user_id: userId, blocked_user_id: peerId };
    if (isBlocked) {
      await transaction
        .insertInto('blocks')
        .values(block)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    } else {
      await transaction
        .deleteFrom('blocks')
        .where((builder) => builder.and(block))
        .execute();
    }
    await invalidateHistories(transaction, { sender_id: peerId }, userId);
    await publishChange(transaction, [userId]);
  });
}
