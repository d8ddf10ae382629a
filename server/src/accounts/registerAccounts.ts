import type { ServerContext } from '../context';
import type { Mailer } from '../delivery/mailer';
import type { Sms } from '../delivery/sms';
import type { Server } from '../http/server';
import { registerSessionRoutes } from './sessionRoutes';

export interface AccountDependencies {
  mailer: Mailer;
  /** With null, phone sign-in is refused. */
  sms: Sms | null;
  /** Prefixes of the numbers that may be sent a code. The default is `['+64']`. */
  smsPrefixes?: string[];
}

export async function registerAccounts(
  server: Server,
  context: ServerContext,
  dependencies: AccountDependencies,
): Promise<void> {
  registerSessionRoutes(server, context);
}
