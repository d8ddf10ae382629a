import type { AccountDeletion } from './accounts/AccountDeletion';
import type { Sessions } from './accounts/Sessions';
import type { Database } from './database/database';
import type { PhotoAccess } from './media/PhotoAccess';
import type { PhotoStorage } from './media/PhotoStorage';
import type { RateLimiter } from './rateLimits/RateLimiter';
import type { RecordHooks } from './sync/RecordHooks';

/** What `createServer` passes to every module. */
export interface ServerContext {
  database: Database;
  /** For connections outside the pool, such as LISTEN. */
  databaseUrl: string;
  /** The origin at which users reach the server, without a trailing slash. */
  publicUrl: string;
  /** Use it only through `deriveKey`. */
  secret: string;
  /** Epoch milliseconds. */
  now: () => number;
  sessions: Sessions;
  rateLimiter: RateLimiter;
  accountDeletion: AccountDeletion;
  recordHooks: RecordHooks;
  photoAccess: PhotoAccess;
  photoStorage: PhotoStorage;
}
