import { getDestination, getDistanceM } from '@fishing-chart/core/geo/greatCircle';
import { DEFAULT_BOAT_POSITION } from '@fishing-chart/dev/practice/practicePositions';
import { flyChartTo, getDrawnFeatures, longPressChart, tapChart } from '../support/chart';
import { expect, test } from '../support/fixtures';
import { createSpots, getSavedSpots, getSpotRow, openSpot } from '../support/spots';

const NEARBY_POSITION = getDestination(DEFAULT_BOAT_POSITION, 0, 300);

test.beforeEach(({ phone }) => phone.signIn());

test('without location permission, + explains why and a long press still saves', async ({
  phone,
}) => {
  await phone.simulate({
    permissions: { location: 'blocked', notifications: 'granted', camera: 'granted' },
  });
  await phone.launchApp();

  await phone.pressButton('Save a spot');
  await expect(phone.page.getByRole('heading', { name: 'Location is off' })).toBeVisible();
  await phone.pressButton('Close');
  await flyChartTo(phone.page, DEFAULT_BOAT_POSITION, 13);
  await longPressChart(phone.page, NEARBY_POSITION);
  await phone.pressButton('Save');

  await expect(phone.page.getByText(/^Saved /)).toBeVisible();
  const [spot] = await getSavedSpots(phone);
  expect(getDistanceM(spot.position, NEARBY_POSITION)).toBeLessThan(20);
});

test('a doubtful typed position is not saved until its reading is chosen', async ({ phone }) => {
  await phone.openTab('Spots');
  await phone.pressButton('Add, import or export');
  await phone.pressButton('Type a position');
  await phone.fillField('Position', 'S36.45000 E174.51000');

  await phone.pressButton('Save');
  await expect(phone.page.getByText('Choose the position you mean.')).toBeVisible();
  await phone.pressButton("B: 36°45.000'S 174°51.000'E");
  await phone.pressButton('Save');

  await expect
    .poll(() => getSavedSpots(phone))
    .toMatchObject([{ position: { lat: -36.75, lon: 174.85 } }]);
});

test('tapping a cluster zooms in to its spots', async ({ phone }) => {
  await createSpots(phone, [
    { name: 'East', position: getDestination(DEFAULT_BOAT_POSITION, 90, 80) },
    { name: 'West', position: getDestination(DEFAULT_BOAT_POSITION, 270, 80) },
  ]);
  await flyChartTo(phone.page, DEFAULT_BOAT_POSITION, 12);
  await expect.poll(() => getDrawnFeatures(phone.page, 'spot-clusters')).toHaveLength(1);

  await tapChart(phone.page, DEFAULT_BOAT_POSITION);

  await expect.poll(() => getDrawnFeatures(phone.page, 'spot-pins')).toHaveLength(2);
});

test('the spots that a search finds can be deleted together, and brought back', async ({
  phone,
}) => {
  const names = ['Ōtata north', 'Ōtata south', 'Tiri'];
  await createSpots(
    phone,
    names.map((name) => ({ name, position: NEARBY_POSITION })),
  );
  await phone.openTab('Spots');

  await phone.fillField('Search spots', 'OTATA');
  await phone.pressButton('Select spots');
  await phone.pressButton('Select all');
  await phone.pressButton('Delete');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect.poll(() => getSavedSpots(phone)).toMatchObject([{ name: 'Tiri' }]);
  await phone.pressButton('Undo');

  await expect(getSpotRow(phone, 'Ōtata south')).toBeVisible();
});

test('an old fix is shown as old before it can be saved', async ({ phone }) => {
  await phone.moveBoat(DEFAULT_BOAT_POSITION);
  await phone.simulate({ isGpsOn: false });
  await phone.page.waitForFunction(() => !window.phone.root.deviceStores.position.currentFix);

  await phone.pressButton('Save a spot');

  await expect(phone.page.getByText(/The last GPS fix was \d+ s ago/)).toBeVisible();
  await expect(phone.getButton('Save anyway')).toBeVisible();
});

test('an edit form outlives the deletion of its spot, and saving restores the spot', async ({
  phone,
}) => {
  const [spotId] = await createSpots(phone, [{ name: 'Reef', position: NEARBY_POSITION }]);
  await openSpot(phone, 'Reef');
  await phone.pressButton('Edit');
  await phone.fillField('Note', 'Best at dusk');

  await phone.page.evaluate(async (id) => {
    const { collection } = window.phone.root.accountStores.spots;
    await collection.update(id, { name: 'North reef' });
    await collection.delete(id);
  }, spotId);
  await phone.pressButton('Restore and save');

  await expect
    .poll(() => getSavedSpots(phone))
    .toMatchObject([{ id: spotId, name: 'North reef', note: 'Best at dusk' }]);
});
