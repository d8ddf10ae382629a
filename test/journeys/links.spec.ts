import { acceptTerms, enterLatestCode } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { openLink, openShareSheet, sendLink, SHARED_SPOT } from '../support/sharing';
import { createSpots, getSavedSpots, openSpot } from '../support/spots';
import { syncPhones } from '../support/sync';

test('a recipient with no account is led to the stores, signs up and gets the spot', async ({
  openPhone,
  page,
  site,
}) => {
  const name = '<b>Reef</b> & "rocks"';
  const sender = await openPhone();
  await openShareSheet(sender, { name });
  const { url } = await sendLink(sender);

  await page.goto(url);
  await expect(page.getByRole('heading')).toHaveText(name);
  await expect(page.getByRole('link', { name: /App Store|Google Play/ })).toHaveCount(2);

  const recipient = await openPhone();
  await openLink(recipient, url);
  const notice = recipient.page.getByText('A shared spot is waiting');
  await expect(notice).toBeVisible();
  await recipient.pressButton('Create an account');
  await recipient.launchApp();
  await expect(notice).toBeVisible();

  await recipient.pressButton('Create an account');
  await recipient.fillField('Your name', 'Test User');
  await recipient.fillField('E-mail', 'user@example.com');
  await recipient.fillField('Password', 'a long password');
  await acceptTerms(recipient);
  await recipient.pressButton('Send code');
  await enterLatestCode(recipient, site);
  await recipient.pressButton('Create account');

  await expect(recipient.page.getByRole('region', { name })).toBeVisible();
  await recipient.pressButton('Save');
  await expect.poll(() => getSavedSpots(recipient)).toMatchObject([{ name }]);
});

test('a link with its note is made and opened offline, after its source is deleted', async ({
  openPhone,
}) => {
  const [sender, recipient] = [await openPhone(), await openPhone()];
  await Promise.all([recipient.page.waitForResponse('**/links/keys'), recipient.signIn()]);
  await openShareSheet(sender);
  await sender.simulate({ hasSignal: false });
  await sender.page.getByRole('checkbox', { name: 'Include my note' }).click();
  const { url } = await sendLink(sender);

  await sender.simulate({ hasSignal: true });
  const [source] = await getSavedSpots(sender);
  await sender.page.evaluate(
    (id) => window.phone.root.accountStores.spots.collection.delete(id),
    source.id,
  );
  await syncPhones(sender);
  await recipient.simulate({ hasSignal: false });
  await recipient.launchApp();
  await openLink(recipient, url);

  await expect(recipient.page.getByRole('region', { name: SHARED_SPOT.name })).toContainText(
    SHARED_SPOT.note,
  );
});

test('an altered link is refused by the app and by the landing page', async ({ page, phone }) => {
  await openShareSheet(phone);
  const { url } = await sendLink(phone);
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  const payload = url.split('.').at(-2);
  const movedJson = Buffer.from(payload, 'base64url').toString().replace('-36.788', '-36.799');
  const alteredUrl = url.replace(payload, Buffer.from(movedJson).toString('base64url'));

  await openLink(phone, alteredUrl);
  await expect(phone.page.getByRole('region', { name: 'Couldn’t open this link' })).toContainText(
    'changed or cut short',
  );

  await page.goto(alteredUrl);
  await expect(page.getByRole('alert')).toContainText('changed or cut short');
  await expect(page.getByRole('heading')).toHaveText('A shared spot');
});

test('an unsynced spot offers its name and position, and then a link once it syncs', async ({
  phone,
}) => {
  await phone.signIn();
  await phone.simulate({ hasSignal: false });
  await createSpots(phone, [SHARED_SPOT]);
  await openSpot(phone, SHARED_SPOT.name);
  await phone.pressButton('Share');
  await expect(phone.getButton('Send name and position')).toBeVisible();

  await phone.simulate({ hasSignal: true });

  await expect(phone.getButton('Send a link')).toBeVisible();
});

test('an invite link waits through sign-in', async ({ openPhone, site }) => {
  const [sender, recipient] = [await openPhone(), await openPhone()];
  await sender.signIn(await site.createUser('Test Sender'));
  const url = await sender.page.evaluate(() =>
    window.phone.root.accountStores.messages.crews.createPersonalInvite(),
  );

  await openLink(recipient, url);
  await expect(recipient.page.getByText('An invite is waiting')).toBeVisible();
  await recipient.signIn();

  await expect(recipient.page.getByText('Add Test Sender?')).toBeVisible();
});

test('a link opens while a screen covers another tab', async ({ phone }) => {
  await openShareSheet(phone);
  const { url } = await sendLink(phone);
  await phone.launchApp();
  await phone.openTab('Spots');
  await phone.pressButton('Settings');
  await expect(phone.getButton('Sign out')).toBeVisible();

  await openLink(phone, url);

  await expect(phone.page.getByRole('region', { name: SHARED_SPOT.name })).toBeVisible();
});
