import type { Person } from '@fishing-chart/core/api/conversations';
import { invalidateHistories } from '../messages/conversations';
import { publishChange } from '../messages/push/events';
import type { MessageDatabase } from '../messages/tables';

/** Lists only present and past contacts; otherwise blocking would look a name up by id. */
export function listBlockedUsers(database: MessageDatabase, userId: string): Promise<Person[]> {
  return database
    .selectFrom('peers')
    .innerJoin('users', 'users.id', 'peer_id')
    .select(['users.id', 'display_name as name'])
    .where('user_id', '=', userId)
    .where('has_blocked_peer', '=', true)
    .orderBy('display_name')
    .execute();
}

/** Accepts any `peerId`, because a restored backup may lack the contact or the account. */
export function setBlocked(
  database: MessageDatabase,
  { userId, peerId, isBlocked }: { userId: string; peerId: string; isBlocked: boolean },
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    if (isBlocked) {
      await transaction
        .insertInto('blocks')
        .columns(['user_id', 'blocked_user_id'])
        .expression((builder) =>
          builder
            .selectFrom('users')
            .select([builder.val(userId).as('user_id'), 'id'])
            .where('id', '=', peerId),
        )
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    } else {
      await transaction
        .deleteFrom('blocks')
        .where((builder) => builder.and({ user_id: userId, blocked_user_id: peerId }))
        .execute();
    }
    await invalidateHistories(transaction, { sender_id: peerId }, userId);
    await publishChange(transaction, [userId]);
  });
}
