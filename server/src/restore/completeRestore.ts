import { findUser } from '../accounts/users';
import type { ServerContext } from '../context';
import { resetAllCrewInvites } from '../crews/crews';
import { addMessageTables } from '../messages/tables';
import { acceptInstance } from './databaseInstance';
import { insertLostPeriod } from './lostPeriods';

/**
 * Makes a restored backup safe to serve, and returns how many of `deletedUserIds` it held. Any of
 * its credentials may have been revoked since it was taken, so all of them are.
 */
export async function completeRestore(
  { accountDeletion, database, now }: ServerContext,
  deletedUserIds: string[],
): Promise<number> {
  await insertLostPeriod(database, now());
  await database.deleteFrom('sessions').execute();
  await database.deleteFrom('verification_codes').execute();
  await database.updateTable('users').set({ password_hash: null }).execute();
  await resetAllCrewInvites(addMessageTables(database));

  let deletedCount = 0;
  for (const userId of deletedUserIds) {
    if (!(await findUser(database, 'id', userId))) continue;
    await accountDeletion.deleteAccount(userId);
    deletedCount++;
  }

  // Last, so that the server still refuses to start if an earlier step was interrupted.
  await acceptInstance(database);
  return deletedCount;
}
