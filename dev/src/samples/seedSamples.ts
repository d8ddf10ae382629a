import { hashPassword } from '@fishing-chart/server/accounts/passwords';
import { insertUser, type UserRow } from '@fishing-chart/server/accounts/users';
import type { ServerContext } from '@fishing-chart/server/context';
import { SAMPLE_ACCOUNTS, SAMPLE_PASSWORD } from './sampleAccounts';
import { SAMPLE_MEMBERSHIPS, SAMPLE_SET } from './sampleSets';
import { seedSampleCatches } from './sampleCatches';
import { SAMPLE_SPOTS } from './sampleSpots';
import { createSampleTrips } from './sampleTrips';
import { seedMessages } from './seedMessages';
import { seedRecords } from './seedRecords';

async function findOrCreateAccount(
  context: ServerContext,
  { displayName, email }: { displayName: string; email: string },
): Promise<UserRow> {
  await insertUser(context.database, {
    display_name: displayName,
    email,
    password_hash: await hashPassword(SAMPLE_PASSWORD),
    created_at: new Date(context.now()),
  });
  return context.database
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirstOrThrow();
}

/** Adds whatever the sample accounts lack. It runs at every start, so each step is idempotent. */
export async function seedSamples(context: ServerContext): Promise<void> {
  const skipper = await findOrCreateAccount(context, SAMPLE_ACCOUNTS.skipper);
  const crew = await findOrCreateAccount(context, SAMPLE_ACCOUNTS.crew);
  await seedRecords(context, skipper.id, 'spot', SAMPLE_SPOTS);
  await seedRecords(context, skipper.id, 'spotSet', [SAMPLE_SET]);
  await seedRecords(context, skipper.id, 'setMembership', SAMPLE_MEMBERSHIPS);
  await seedSampleCatches(context, skipper.id);
  const { trips, chunks } = createSampleTrips(context.now());
  await seedRecords(context, skipper.id, 'trip', trips);
  await seedRecords(context, skipper.id, 'trackChunk', chunks);
  await seedMessages(context, { skipper: skipper.id, crew: crew.id });
}
