import { AccountDeletion } from './accounts/AccountDeletion';
import type { DeliveryDependencies } from './accounts/CodeSender';
import { registerAccounts } from './accounts/registerAccounts';
import { Sessions } from './accounts/Sessions';
import { registerCharts, type ChartsDependencies } from './charts/registerCharts';
import type { ServerContext } from './context';
import { openDatabase } from './database/database';
import { registerForecast, type ForecastDependencies } from './forecast/registerForecast';
import { registerAuthentication } from './http/authentication';
import { createHttpServer, type HttpOptions } from './http/createHttpServer';
import { registerHealthRoutes } from './http/health';
import type { Server } from './http/server';
import { registerLegal, type LegalDependencies } from './legal/registerLegal';
import { registerLinks, type LinksDependencies } from './links/registerLinks';
import { PhotoAccess } from './media/PhotoAccess';
import { PhotoStorage } from './media/PhotoStorage';
import { registerMedia, type MediaDependencies } from './media/registerMedia';
import { registerMessages } from './messages/registerMessages';
import { RateLimiter } from './rateLimits/RateLimiter';
import { registerUserRateLimit, type UserRateLimitOptions } from './rateLimits/userRateLimit';
import { registerDeletionLog } from './restore/deletionLog';
import { RecordHooks } from './sync/RecordHooks';
import { registerSync } from './sync/registerSync';

export type ServerDependencies = Pick<
  ServerContext,
  'databaseUrl' | 'publicUrl' | 'secret' | 'now'
> &
  ForecastDependencies &
  HttpOptions &
  UserRateLimitOptions &
  ChartsDependencies &
  MediaDependencies &
  LinksDependencies &
  LegalDependencies &
  DeliveryDependencies;

function createContext(dependencies: ServerDependencies): ServerContext {
  const { databaseUrl, publicUrl, secret, now } = dependencies;
  const database = openDatabase(databaseUrl);
  return {
    database,
    databaseUrl,
    publicUrl,
    secret,
    now,
    sessions: new Sessions(database, secret, now),
    rateLimiter: new RateLimiter(database, secret, now),
    accountDeletion: new AccountDeletion(database),
    recordHooks: new RecordHooks(),
    photoAccess: new PhotoAccess(),
    photoStorage: new PhotoStorage(database, dependencies.mediaDirectory),
  };
}

/** Builds the server on a migrated database. `server.close()` also closes the connection pool. */
export async function createServer(
  dependencies: ServerDependencies,
): Promise<{ server: Server; context: ServerContext }> {
  const context = createContext(dependencies);
  const server = await createHttpServer(dependencies);
  // onClose hooks run in reverse order, so the pool outlives every module's hook.
  server.addHook('onClose', () => context.database.destroy());
  registerAuthentication(server, context.sessions);
  registerUserRateLimit(server, dependencies);

  registerHealthRoutes(server, context.database);
  registerForecast(server, context, dependencies);
  await registerAccounts(server, context, dependencies);
  registerDeletionLog(server, context);
  registerSync(server, context);
  await registerMedia(server, context);
  registerCharts(server, dependencies);
  registerMessages(server, context, dependencies);
  registerLinks(server, context, dependencies);
  registerLegal(server, dependencies);

  return { server, context };
}
