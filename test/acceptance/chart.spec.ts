import {
  AUCKLAND_REGION,
  DEFAULT_BOAT_POSITION,
} from '@fishing-chart/dev/practice/practicePositions';
import { SAMPLE_ACCOUNTS, SAMPLE_PASSWORD } from '@fishing-chart/dev/samples/sampleAccounts';
import { seedSamples } from '@fishing-chart/dev/samples/seedSamples';
import { signInWithPassword } from '../support/accounts';
import { getDrawnFeatures } from '../support/chart';
import { expect, test } from '../support/fixtures';

test('check 1: a downloaded chart and the boat are drawn after a restart with no signal', async ({
  phone,
  site,
}) => {
  const { page } = phone;
  await seedSamples(site.backend.context);
  await signInWithPassword(phone, SAMPLE_ACCOUNTS.skipper.email, SAMPLE_PASSWORD);
  await phone.pressButton(`Download ${AUCKLAND_REGION.name}`);
  await expect(phone.getButton(`Delete ${AUCKLAND_REGION.name}`)).toBeVisible();

  await phone.simulate({ hasSignal: false });
  await site.stopServer();
  await phone.launchApp();

  for (const layerName of ['safe-water', 'unsafe-water', 'contours', 'soundings', 'hazards']) {
    await expect.poll(() => getDrawnFeatures(page, layerName), layerName).not.toEqual([]);
  }
  const { lat, lon } = DEFAULT_BOAT_POSITION;
  await expect
    .poll(() => getDrawnFeatures(page, 'boat'))
    .toMatchObject([
      { geometry: { coordinates: [expect.closeTo(lon, 4), expect.closeTo(lat, 4)] } },
    ]);
  await expect(page.getByText(/^Not for navigation\..*depths are invented\.$/)).toBeVisible();
});
