import { HOUR_MS } from '@fishing-chart/core/time/durations';
import type { ServerContext } from '../context';
import type { Server } from '../http/server';
import { Authenticator } from './Authenticator';
import { CodeSender, type DeliveryDependencies } from './CodeSender';
import { registerDeletionPage } from './deletionPage';
import { registerSessionRoutes } from './sessionRoutes';
import { registerSignInRoutes } from './signInRoutes';
import { registerUserRoutes } from './userRoutes';
import { VerificationCodes } from './VerificationCodes';

/** The deletions are idempotent, so every process runs them without a lock. */
function scheduleCleanup(server: Server, stores: { deleteExpired(): Promise<void> }[]): void {
  const timer = setInterval(() => {
    Promise.all(stores.map((store) => store.deleteExpired())).catch((error: unknown) =>
      server.log.error({ err: error }, 'deleting expired rows failed'),
    );
  }, HOUR_MS);
  server.addHook('onClose', () => clearInterval(timer));
}

export async function registerAccounts(
  server: Server,
  context: ServerContext,
  delivery: DeliveryDependencies,
): Promise<void> {
  const codes = new VerificationCodes(context);
  const codeSender = new CodeSender(context, codes, delivery, server.log);

  registerSignInRoutes(server, new Authenticator(context, codes), codeSender);
  registerSessionRoutes(server, context);
  registerUserRoutes(server, context);
  await registerDeletionPage(server, context, codes, codeSender);
  scheduleCleanup(server, [codes, context.sessions, context.rateLimiter]);
}
