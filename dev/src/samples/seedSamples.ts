import { hashPassword } from '@fishing-chart/server/accounts/passwords';
import { insertUser, type UserRow } from '@fishing-chart/server/accounts/users';
import type { ServerContext } from '@fishing-chart/server/context';
import { SAMPLE_ACCOUNTS, SAMPLE_PASSWORD } from './sampleAccounts';

/** Resolves undefined if the account exists. */
async function createAccount(
  context: ServerContext,
  { displayName, email }: { displayName: string; email: string },
): Promise<UserRow | undefined> {
  return insertUser(context.database, {
    display_name: displayName,
    email,
    password_hash: await hashPassword(SAMPLE_PASSWORD),
    created_at: new Date(context.now()),
  });
}

/** Creates each missing sample account with its data. An existing one is left as it is. */
export async function seedSamples(context: ServerContext): Promise<void> {
  await createAccount(context, SAMPLE_ACCOUNTS.skipper);
  await createAccount(context, SAMPLE_ACCOUNTS.crew);
}
