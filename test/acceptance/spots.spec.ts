import { getDestination } from '@fishing-chart/core/geo/greatCircle';
import { METERS_PER_NM } from '@fishing-chart/core/geo/units';
import { DEFAULT_BOAT_POSITION } from '@fishing-chart/dev/practice/practicePositions';
import { getDrawnFeatures, tapChart } from '../support/chart';
import { expect, test } from '../support/fixtures';
import { createSpots, getSavedSpots, getSpotRow, openSpot } from '../support/spots';

test('check 2: offline, + then Save makes a spot at the fix, and an edit shows in the list', async ({
  phone,
  site,
}) => {
  await phone.signIn();
  await phone.moveBoat(DEFAULT_BOAT_POSITION);
  await site.stopServer();

  await phone.pressButton('Save a spot');
  await phone.pressButton('Save');

  await expect
    .poll(() => getDrawnFeatures(phone.page, 'spot-pins'))
    .toMatchObject([{ properties: { type: 'fishing' } }]);

  await tapChart(phone.page, DEFAULT_BOAT_POSITION);
  await phone.pressButton('Edit');
  await phone.fillField('Name', 'Reef edge');
  await phone.fillField('Depth', '18');
  await phone.pressButton('Save');
  await phone.openTab('Spots');

  await expect(getSpotRow(phone, 'Reef edge')).toContainText('Fishing · 18 m');
  await phone.launchApp();
  expect(await getSavedSpots(phone)).toMatchObject([
    { name: 'Reef edge', depthM: 18, position: DEFAULT_BOAT_POSITION },
  ]);
});

test('check 3: Spot Detail shows a live bearing and distance', async ({ phone }) => {
  const getPositionNorth = (distanceNm) =>
    getDestination(DEFAULT_BOAT_POSITION, 0, distanceNm * METERS_PER_NM);
  await phone.signIn();
  await phone.moveBoat(DEFAULT_BOAT_POSITION);
  await createSpots(phone, [{ name: 'North mark', position: getPositionNorth(1) }]);

  const panel = await openSpot(phone, 'North mark');

  await expect(panel.getByLabel(/^Bearing 000°T \(3[34]\d°M\)$/)).toBeVisible();
  await expect(panel.getByLabel('Distance 1.00 nm')).toBeVisible();

  await phone.moveBoat(getPositionNorth(0.5));

  await expect(panel.getByLabel('Distance 0.50 nm')).toBeVisible({ timeout: 2000 });
});
