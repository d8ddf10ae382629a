import { getBiteRating } from '@fishing-chart/core/bite/bitePeriods';
import { DEFAULT_BOAT_POSITION } from '@fishing-chart/dev/practice/practicePositions';
import { createGeotaggedPhoto, inspectPhoto } from '@fishing-chart/server/test-support/catchPhotos';
import {
  chooseChip,
  createCatches,
  getSavedCatches,
  getUnsavedForm,
  pickFromGallery,
  readLocalPhoto,
  restartAfterWrites,
  saveCatch,
} from '../support/catches';
import { getDrawnFeatures, tapChart } from '../support/chart';
import { expect, test } from '../support/fixtures';
import { createSpots, openSpot } from '../support/spots';
import { syncPhones } from '../support/sync';

test('three taps put a catch on the chart, where it opens to be edited and deleted', async ({
  phone,
}) => {
  const { page } = phone;
  await phone.signIn();
  await phone.moveBoat(DEFAULT_BOAT_POSITION);

  await phone.pressButton('Log a catch');
  await chooseChip(phone, 'Kahawai');
  await saveCatch(phone);

  await expect.poll(() => getDrawnFeatures(page, 'catch-markers')).toHaveLength(1);
  await tapChart(page, DEFAULT_BOAT_POSITION);
  await phone.pressButton('Edit');
  await phone.pressButton('More: Species');
  await phone.fillField('Search, or type your own', 'tamure');
  await phone.pressButton(/^Snapper/);
  await saveCatch(phone);
  await expect(page.getByRole('heading', { name: 'Snapper' })).toBeVisible();

  await phone.pressButton('Delete catch');
  await phone.pressButton('Delete');
  await expect.poll(() => getSavedCatches(phone)).toEqual([]);
  await expect.poll(() => getDrawnFeatures(page, 'catch-markers')).toEqual([]);
});

test('a backdated catch asks for its place, and may have none', async ({ phone }) => {
  await phone.signIn();
  await phone.moveBoat(DEFAULT_BOAT_POSITION);
  await phone.pressButton('Log a catch');
  await chooseChip(phone, 'Snapper');

  await phone.page.getByLabel('Date', { exact: true }).fill('2025-03-01');
  await phone.pressButton('Save');
  await phone.pressButton(/^No place/);

  await expect
    .poll(() => getSavedCatches(phone))
    .toMatchObject([{ place: null, biteRating: null }]);
  await expect(phone.getButton('Log a catch')).toBeVisible();
});

test('a catch logged from a spot takes its place and is listed on its page', async ({ phone }) => {
  const position = { lat: -36.75, lon: 174.84 };
  await phone.signIn();
  const [spotId] = await createSpots(phone, [{ name: 'Reef edge', position }]);
  const panel = await openSpot(phone, 'Reef edge');

  await phone.pressButton('Log catch');
  await chooseChip(phone, 'Gurnard');
  await saveCatch(phone);

  await expect(panel.getByRole('button', { name: /^Gurnard/ })).toBeVisible();
  const [fish] = await getSavedCatches(phone);
  expect(fish.place).toEqual({ position, spotId });
  expect(fish.biteRating).toBe(getBiteRating(position, fish.caughtAtMs));
});

test('a geotagged, rotated photo is stored upright with no metadata, and reaches a new phone', async ({
  phone,
  openPhone,
}) => {
  const user = await phone.signIn();
  await phone.pressButton('Log a catch');
  await chooseChip(phone, 'Snapper');
  await pickFromGallery(phone, Buffer.from('not a photo'));
  await expect(phone.page.getByText('That file isn’t a readable photo.')).toBeVisible();

  await pickFromGallery(phone, await createGeotaggedPhoto(2400, 1800));
  await phone.getButton('Remove photo').waitFor();
  await saveCatch(phone);

  const [{ photoId }] = await getSavedCatches(phone);
  expect(await inspectPhoto(await readLocalPhoto(phone, photoId))).toEqual({
    format: 'jpeg',
    width: 1200,
    height: 1600,
    topRightColor: 'red',
    metadataNames: [],
  });

  const newPhone = await openPhone();
  await newPhone.signIn(user);
  await newPhone.openTab('Stats');
  await newPhone.pressButton('Catch log');
  await expect(newPhone.page.getByLabel('Catch photo')).toBeVisible();
});

test('a catch that is being entered survives the app being killed, photo included', async ({
  phone,
}) => {
  await phone.signIn();
  await phone.pressButton('Log a catch');
  await chooseChip(phone, 'Snapper');
  await phone.pressButton('Take a photo');
  await phone.pressButton('Take photo');
  await phone.fillField('Note', 'On the drop');
  await phone.pressButton('Measure with the camera');

  await restartAfterWrites(phone);
  await saveCatch(phone);

  const [fish] = await getSavedCatches(phone);
  expect(fish).toMatchObject({ species: 'Snapper', note: 'On the drop' });
  expect(await inspectPhoto(await readLocalPhoto(phone, fish.photoId))).toMatchObject({
    format: 'jpeg',
  });
  expect(await getUnsavedForm(phone)).toBeNull();
});

test('leaving a reopened form asks first, and discarding it forgets it', async ({ phone }) => {
  await phone.signIn();
  await phone.pressButton('Log a catch');
  await phone.fillField('Note', 'On the drop');
  await restartAfterWrites(phone);
  await phone.page.getByText('The app closed before you saved').waitFor();

  await phone.page.getByLabel(/back$/i).click();
  await phone.pressButton('Discard');

  await expect(phone.getButton('Log a catch')).toBeVisible();
  expect(await getUnsavedForm(phone)).toBeNull();
});

test('an edit restores a catch that another phone changed and deleted, and keeps that change', async ({
  phone,
  openPhone,
}) => {
  const otherPhone = await openPhone();
  await otherPhone.signIn(await phone.signIn());
  const [id] = await createCatches(phone, [{ species: 'Snapper' }]);
  await syncPhones(phone, otherPhone);
  await phone.openTab('Stats');
  await phone.pressButton('Catch log');
  await phone.pressButton(/^Snapper/);
  await phone.pressButton('Edit');
  await phone.fillField('Note', 'On the drop');

  const otherCatches = await otherPhone.page.evaluateHandle(
    () => window.phone.root.accountStores.catchLog.catches.collection,
  );
  await otherCatches.evaluate((catches, id) => catches.update(id, { weightKg: 3 }), id);
  await syncPhones(otherPhone, phone);
  await otherCatches.evaluate((catches, id) => catches.delete(id), id);
  await syncPhones(otherPhone, phone);
  await phone.pressButton('Save');
  await phone.pressButton('Restore and save');

  await expect
    .poll(() => getSavedCatches(phone))
    .toMatchObject([{ id, note: 'On the drop', weightKg: 3 }]);
  await expect(phone.getButton('Edit')).toBeVisible();
});

test('without the camera permission, a prompt stands in for Measure', async ({ phone }) => {
  await phone.signIn();
  await phone.page.evaluate(() => window.phone.simulator.setPermission('camera', 'denied'));
  await phone.pressButton('Log a catch');

  await phone.pressButton('Measure with the camera');

  await expect(phone.getButton('Allow camera')).toBeVisible();
  await expect(phone.getButton('Freeze')).toHaveCount(0);
  await phone.pressButton('Allow camera');
  await expect(phone.getButton('Freeze')).toBeEnabled();
});

test('Stats follows the date filter, and calls a share a share', async ({ phone }) => {
  const { page } = phone;
  await phone.signIn();
  await createCatches(phone, [
    { caughtAtMs: Date.parse('2025-02-28T23:59+13:00'), tidePhase: 'low' },
    { caughtAtMs: Date.parse('2025-03-01T00:00+13:00'), tidePhase: 'rising' },
    { caughtAtMs: Date.parse('2025-03-02T23:59+13:00'), tidePhase: 'rising' },
  ]);
  await phone.openTab('Stats');

  await phone.pressButton('Dates: All time');
  await page.getByLabel('From', { exact: true }).fill('2025-03-01');
  await page.getByLabel('To', { exact: true }).fill('2025-03-02');
  await phone.pressButton('Use these dates');

  await expect(page.getByRole('group', { name: 'Catches 2' })).toBeVisible();
  const tideSection = page.getByRole('region', { name: 'Tide' });
  await expect(tideSection).toContainText('Share of 2 catches');
  await expect(tideSection.getByRole('img', { name: 'Rising: 100%' })).toBeVisible();
});
