import { SAMPLE_ACCOUNTS } from '@fishing-chart/dev/samples/sampleAccounts';
import { seedSamples } from '@fishing-chart/dev/samples/seedSamples';
import { findUser } from '@fishing-chart/server/accounts/users';
import { publishForecast } from './conditions';
import { installRegion } from './packs';
import type { Phone } from './Phone';
import type { Site } from './Site';
import { syncPhones } from './sync';

/** Seeds what `npm run dev` seeds, and leaves the phone synced, with a region installed. */
export async function signInAsSampleSkipper(phone: Phone, site: Site) {
  const { context } = site.backend;
  await Promise.all([seedSamples(context), publishForecast(site)]);
  await phone.signIn(await findUser(context.database, 'email', SAMPLE_ACCOUNTS.skipper.email));
  await syncPhones(phone);
  await installRegion(phone);
}
