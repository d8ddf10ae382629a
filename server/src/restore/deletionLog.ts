import type { ServerContext } from '../context';
import type { Server } from '../http/server';

const DELETED_USER_ID_PATTERN = /"deletedUserId":"([\da-f-]{36})"/;

/** The log is the one record of a deletion that a restored backup does not undo. */
export function registerDeletionLog(server: Server, { accountDeletion }: ServerContext): void {
  accountDeletion.addHook({
    afterDelete: (deletedUserId) => server.log.info({ deletedUserId }, 'account deleted'),
  });
}

/** Throws if there are lines and none is a log entry, as in a compressed file. */
export async function readDeletedUserIds(
  logLines: AsyncIterable<string> | Iterable<string>,
): Promise<string[]> {
  const userIds: string[] = [];
  let lineCount = 0;
  let entryCount = 0;
  for await (const line of logLines) {
    lineCount++;
    if (line.includes('"msg":')) entryCount++;
    const userId = DELETED_USER_ID_PATTERN.exec(line)?.[1];
    if (userId) userIds.push(userId);
  }
  if (lineCount > 0 && entryCount === 0) {
    throw new Error('Each LOG_FILE must hold the server’s JSON lines, uncompressed.');
  }
  return userIds;
}
