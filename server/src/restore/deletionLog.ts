import type { ServerContext } from '../context';
import type { Server } from '../http/server';

const DELETED_USER_ID_PATTERN = /"deletedUserId":"([\da-f-]{36})"/;

/** The log is the one record of a deletion that a restored backup does not undo. */
export function registerDeletionLog(server: Server, { accountDeletion }: ServerContext): void {
  accountDeletion.addHook({
    afterDelete: (deletedUserId) => server.log.info({ deletedUserId }, 'account deleted'),
  });
}

export async function readDeletedUserIds(
  logLines: AsyncIterable<string> | Iterable<string>,
): Promise<string[]> {
  const userIds: string[] = [];
  for await (const line of logLines) {
    const userId = DELETED_USER_ID_PATTERN.exec(line)?.[1];
    if (userId) userIds.push(userId);
  }
  return userIds;
}
