import { DEFAULT_BOAT_POSITION as position } from '@fishing-chart/dev/practice/practicePositions';
import { openSettings } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { createSpots, getSavedSpots, getSpotRow } from '../support/spots';
import { syncPhones } from '../support/sync';

function renameSpot(phone: Phone, id: string, name: string) {
  return phone.page.evaluate(
    ({ id, name }) => window.phone.root.accountStores.spots.collection.update(id, { name }),
    { id, name },
  );
}

test('a second phone signs in and gets what the first saved offline', async ({
  phone,
  openPhone,
  site,
}) => {
  const user = await phone.signIn();
  await site.stopServer();
  await createSpots(phone, [
    { name: 'Reef edge', position, depthM: 30.48, note: 'Outgoing tide' },
    { name: 'Ōkahu ramp', position, type: 'ramp' },
  ]);
  await phone.launchApp();
  await openSettings(phone);
  await phone.page.getByRole('radio', { name: 'Feet' }).click();
  await phone.pressButton(/3 changes waiting for signal/);
  await site.startServer();
  await phone.pressButton('Sync now');
  await expect(phone.page.getByRole('status').getByText('Everything is synced')).toBeVisible();

  const secondPhone = await openPhone();
  await secondPhone.signIn(user);
  await secondPhone.openTab('Spots');

  await expect(getSpotRow(secondPhone, 'Reef edge')).toContainText('100 ft');
  expect(await getSavedSpots(secondPhone)).toEqual(await getSavedSpots(phone));
});

test('the user chooses between two edits made in the same second', async ({
  phone,
  openPhone,
  site,
}) => {
  const tablet = await openPhone();
  const nowMs = Date.now();
  site.backend.context.now = () => nowMs;
  await phone.page.clock.setFixedTime(nowMs);
  await tablet.page.clock.setFixedTime(nowMs);
  await tablet.signIn(await phone.signIn());
  const [id] = await createSpots(phone, [{ name: 'Reef edge', position }]);
  await syncPhones(phone, tablet);
  await phone.simulate({ hasSignal: false });
  await renameSpot(phone, id, 'Kingfish reef');
  await renameSpot(tablet, id, 'Snapper reef');
  await syncPhones(tablet);
  await phone.simulate({ hasSignal: true });

  await phone.openTab('Spots');
  await phone.pressButton('Review');
  await expect(phone.page.getByRole('group', { name: 'Other device' })).toContainText(
    'Snapper reef',
  );
  await phone.pressButton('Keep Kingfish reef');

  await expect(phone.page.getByText('Everything is synced')).toBeVisible();
  await syncPhones(tablet);
  expect(await getSavedSpots(tablet)).toMatchObject([{ name: 'Kingfish reef' }]);
});

test('spots deleted together are restored together', async ({ phone }) => {
  await phone.signIn();
  const ids = await createSpots(phone, [
    { name: 'Reef edge', position },
    { name: 'The pinnacle', position },
  ]);
  await phone.page.evaluate(
    (ids) => window.phone.root.accountStores.spots.collection.deleteMany(ids),
    ids,
  );
  await syncPhones(phone);

  await openSettings(phone);
  await phone.pressButton(/^Restore/);
  await phone.pressButton(/^2 spots/);
  await phone.pressButton('Restore all');

  await expect(phone.page.getByText('Nothing deleted lately')).toBeVisible();
  expect(await getSavedSpots(phone)).toHaveLength(2);
});
