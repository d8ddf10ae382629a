import { expect, test } from '../support/fixtures';

test('a known user reaches the chart after a restart with the server stopped', async ({
  phone,
  site,
}) => {
  await phone.signIn();
  await site.stopServer();

  await phone.launchApp();

  await expect(phone.page.getByRole('tab', { name: 'Chart', selected: true })).toBeVisible();
});

test('a database from a newer build shows an error, not an empty account', async ({ phone }) => {
  await phone.signIn();
  await phone.page.evaluate(() =>
    window.phone.root.accountStores.records.database.execute(
      'UPDATE schema_versions SET version = 99',
    ),
  );

  await phone.page.reload();

  await expect(phone.page.getByText('Couldn’t open your data')).toBeVisible();
  expect(phone.errors.splice(0)).toContainEqual(expect.stringContaining('is version 99'));
});
