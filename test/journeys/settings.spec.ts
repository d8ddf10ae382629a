import { SAMPLE_ACCOUNTS, SAMPLE_PASSWORD } from '@fishing-chart/dev/samples/sampleAccounts';
import { seedSamples } from '@fishing-chart/dev/samples/seedSamples';
import { findUser } from '@fishing-chart/server/accounts/users';
import { readStoredFieldsById } from '@fishing-chart/server/test-support/syncRecords';
import { getLatestCode, openSettings, signInWithPassword } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { createSpots, getSavedSpots } from '../support/spots';

const SPOT = { name: 'Reef edge', position: { lat: -36.8, lon: 174.85 } };

async function getServerSpots(site, user) {
  return Object.values(await readStoredFieldsById(site.backend.context, user.id, 'spot'));
}

/** The account's database must be closed. */
function listLocalTables(phone, user) {
  return phone.page.evaluate(async (userId) => {
    const connection = await window.phone.device.sql.openDatabase(`account-${userId}.db`);
    return connection.execute('SELECT name FROM sqlite_master', []);
  }, user.id);
}

test('name, units and safe depth are kept after a restart', async ({ phone }) => {
  await phone.signIn();
  await openSettings(phone);

  await phone.pressButton(/^Test User/);
  await phone.fillField('Your name', 'New Name');
  await phone.pressButton('Save');
  await phone.page.getByRole('radio', { name: 'Feet' }).click();
  await phone.pressButton(/^Default safe depth/);
  await phone.fillField('Safe depth (ft)', '10');
  await phone.pressButton('Save');
  await expect(phone.page.getByRole('dialog')).toBeHidden();
  await phone.launchApp();
  await openSettings(phone);

  await expect(phone.getButton(/^New Name/)).toBeVisible();
  await expect(phone.getButton(/^Default safe depth/)).toContainText('10 ft');
});

test('sign-out names unsynced work and keeps it for that account alone', async ({
  phone,
  site,
}) => {
  const user = await phone.signIn();
  await phone.simulate({ hasSignal: false });
  await createSpots(phone, [SPOT]);

  await openSettings(phone);
  await phone.pressButton('Sign out');
  const dialog = phone.page.getByRole('dialog');
  await expect(dialog).toContainText('Not synced yet: 1 spot.');
  await dialog.getByRole('button', { name: 'Sign out' }).click();
  await expect(phone.page.getByText('Sign-in needs signal.')).toBeVisible();

  await phone.simulate({ hasSignal: true });
  const otherUser = await phone.signIn();
  expect(await getSavedSpots(phone)).toEqual([]);

  await phone.signIn(user);
  await expect.poll(() => getServerSpots(site, user)).toMatchObject([SPOT]);
  expect(await getServerSpots(site, otherUser)).toEqual([]);
});

test('a revoked session keeps the chart and its work until the user signs in again', async ({
  phone,
  site,
}) => {
  const { context } = site.backend;
  await seedSamples(context);
  const user = await phone.signIn(
    await findUser(context.database, 'email', SAMPLE_ACCOUNTS.crew.email),
  );
  await context.database.deleteFrom('sessions').execute();

  await createSpots(phone, [SPOT]);
  await expect(phone.page.getByText('Sync is paused.')).toBeVisible();
  await expect(phone.page.getByRole('tab', { name: 'Chart', selected: true })).toBeVisible();
  await phone.pressButton('Sign in again');
  await signInWithPassword(phone, user.email, SAMPLE_PASSWORD);

  await expect(phone.page.getByRole('tab', { name: 'Chart' })).toBeVisible();
  await expect.poll(() => getServerSpots(site, user)).toMatchObject([SPOT]);
});

test('deleting the account erases it from the server and the phone', async ({ phone, site }) => {
  const user = await phone.signIn();
  await createSpots(phone, [SPOT]);
  await expect.poll(() => getServerSpots(site, user)).toHaveLength(1);

  await openSettings(phone);
  await phone.pressButton('Delete account');
  await expect(phone.getButton('Delete permanently')).toBeDisabled();
  await phone.fillField('Type DELETE to confirm', 'delete');
  await phone.pressButton('Delete permanently');

  await expect(phone.getButton('Create an account')).toBeVisible();
  expect(await getServerSpots(site, user)).toEqual([]);
  await phone.page.evaluate(() => window.phone.root.openStores());
  expect(await listLocalTables(phone, user)).toEqual([]);
});

test('the web page deletes an account without the app', async ({ page, site }) => {
  const user = await site.createUser();

  await page.goto(`${site.url}/account/delete`);
  await page.getByLabel('E-mail or mobile number').fill(user.email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('Code').waitFor();
  await page.getByLabel('Code').fill(getLatestCode(site));
  await page.getByRole('button', { name: 'Delete account' }).click();

  await expect(page.getByRole('heading')).toHaveText('Your account is deleted');
  expect(await findUser(site.backend.context.database, 'id', user.id)).toBeUndefined();
});
