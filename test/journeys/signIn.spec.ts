import AxeBuilder from '@axe-core/playwright';
import { SAMPLE_ACCOUNTS, SAMPLE_PASSWORD } from '@fishing-chart/dev/samples/sampleAccounts';
import { seedSamples } from '@fishing-chart/dev/samples/seedSamples';
import {
  acceptTerms,
  enterLatestCode,
  expectSignedInAs,
  signInWithPassword,
} from '../support/accounts';
import { expect, test } from '../support/fixtures';

const { skipper } = SAMPLE_ACCOUNTS;

test('a new user corrects a mistyped address, signs up and reaches Area Download', async ({
  phone,
  site,
}) => {
  await phone.pressButton('Create an account');
  await phone.fillField('Your name', 'Test User');
  await phone.fillField('E-mail', 'mistyped@example.com');
  await phone.fillField('Password', 'a long password');
  await acceptTerms(phone);
  await phone.pressButton('Send code');
  await expect(phone.page.getByText('Check your e-mail')).toBeVisible();

  await phone.page.getByLabel(/back/).click();
  await phone.fillField('E-mail', ' User@Example.com ');
  await phone.pressButton('Send code');
  await enterLatestCode(phone, site);
  await phone.pressButton('Create account');

  await expectSignedInAs(phone, 'Test User');
  await expect(phone.getButton('Go to chart')).toBeVisible();
  expect(site.backend.inbox.messages[0].to).toBe('user@example.com');
});

test('sign-in says why it failed, and then succeeds', async ({ phone, site }) => {
  await seedSamples(site.backend.context);
  const alert = phone.page.getByRole('alert');

  await signInWithPassword(phone, skipper.email, 'wrong password');
  await expect(alert).toHaveText('That e-mail or password is wrong.');

  await site.stopServer();
  await signInWithPassword(phone, skipper.email, SAMPLE_PASSWORD);
  await expect(alert).toHaveText('Sign-in needs signal.');

  await site.startServer();
  await phone.pressButton('Sign in');
  await expectSignedInAs(phone, skipper.displayName);
});

test('a mobile number signs in with a texted code', async ({ phone, site }) => {
  await phone.pressButton('Use mobile number');
  await phone.fillField('Mobile number', '(027) 555-0123');
  await phone.pressButton('Send code');
  await expect(phone.page.getByRole('alert')).toHaveText('Agree to the terms to continue.');
  await acceptTerms(phone);
  await phone.pressButton('Send code');
  await expect(phone.page.getByText('027 555 0123')).toBeVisible();
  await enterLatestCode(phone, site);
  await phone.pressButton('Sign in');

  await expectSignedInAs(phone, 'Skipper');
});

test('a forgotten password is reset with an e-mailed code', async ({ phone, site }) => {
  await seedSamples(site.backend.context);

  await phone.fillField('E-mail', skipper.email);
  await phone.pressButton('Forgot password?');
  await phone.fillField('New password', 'a new password');
  await phone.pressButton('Send code');
  await enterLatestCode(phone, site);
  await phone.pressButton('Reset password');

  await expectSignedInAs(phone, skipper.displayName);
});

test('the sign-in screen has no serious accessibility violation', async ({ phone }) => {
  await phone.getButton('Sign in').waitFor();
  const { violations } = await new AxeBuilder({ page: phone.page }).analyze();
  expect(violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')).toEqual(
    [],
  );
});

test("the simulator's panel shows codes and signs a sample account in", async ({ page, site }) => {
  await seedSamples(site.backend.context);
  await page.goto(`${site.url}/dev/`);
  const frame = page.frameLocator('iframe');

  await page.request.post(`${site.url}/auth/phone-code`, { data: { phone: '027 555 0123' } });
  await expect(page.getByRole('group', { name: 'Inbox' })).toContainText(/\d{6} is your code/);

  await expect(frame.getByRole('button', { name: 'Create an account' })).toBeVisible();
  await page.getByRole('button', { name: 'Sign in as Sample Skipper' }).click();
  await expect(frame.getByRole('tab', { name: 'Chart', includeHidden: true })).toBeAttached();
});
