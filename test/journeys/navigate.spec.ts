import { getDestination } from '@fishing-chart/core/geo/greatCircle';
import {
  DEFAULT_BOAT_POSITION,
  HEADLAND_PASSAGE,
  WAIHEKE_REGION,
} from '@fishing-chart/dev/practice/practicePositions';
import { expect, test } from '../support/fixtures';
import { countDrawnLegs, getNavigatePanel, getRoute, goToSpot } from '../support/navigate';
import { installRegion } from '../support/packs';
import { createSpots, openSpot } from '../support/spots';

const NEAR_SPOT = { name: 'Channel edge', position: getDestination(DEFAULT_BOAT_POSITION, 0, 120) };

test.beforeEach(async ({ phone }) => {
  await installRegion(phone);
  await phone.signIn();
});

test('a route survives a restart and is followed to the spot', async ({ phone }) => {
  const isKeptAwake = () => phone.page.evaluate(() => window.phone.simulator.state.isKeptAwake);
  await createSpots(phone, [NEAR_SPOT]);
  const panel = await goToSpot(phone, NEAR_SPOT.name, '2');
  await expect(panel.getByRole('group', { name: 'ETA unknown' })).toBeVisible();
  await expect.poll(() => countDrawnLegs(phone)).toBeGreaterThan(0);

  await phone.launchApp();
  await expect(panel.getByRole('group', { name: /^Steer 000°T/ })).toBeVisible();
  await expect(panel).toContainText('This route is not for navigation.');
  expect(await isKeptAwake()).toBe(true);

  await phone.simulate({ isFollowingRoute: true, speedKn: 80 });
  await expect(panel).toContainText('Arrived');
  await phone.pressButton('Done');
  await expect(panel).toBeHidden();
  expect(await isKeptAwake()).toBe(false);
});

test('a route is planned from a ramp, at the last safe depth', async ({ phone }) => {
  await createSpots(phone, [
    NEAR_SPOT,
    { name: 'Club ramp', type: 'ramp', position: HEADLAND_PASSAGE.start },
  ]);
  await goToSpot(phone, NEAR_SPOT.name, '1,5');

  await openSpot(phone, NEAR_SPOT.name);
  await phone.pressButton('Go');
  await phone.pressButton('Change start');
  await phone.page.getByRole('dialog', { name: 'Start from' }).getByText('Club ramp').click();
  await phone.pressButton('Plan route');

  await expect(getNavigatePanel(phone, NEAR_SPOT.name)).toContainText(
    'From Club ramp · Safe depth 1.5 m',
  );
  await expect(phone.getButton('Start')).toBeVisible();
  expect((await getRoute(phone)).waypoints[0]).toEqual(HEADLAND_PASSAGE.start);
});

test('a spot off the charts names its region, and is routed once that is downloaded', async ({
  phone,
}) => {
  await createSpots(phone, [{ name: 'Off Onetangi', position: { lat: -36.74, lon: 175.08 } }]);
  const panel = await goToSpot(phone, 'Off Onetangi', '2');
  await expect(panel).toContainText(`Download ${WAIHEKE_REGION.name}`);

  await installRegion(phone, WAIHEKE_REGION.id);
  await expect(panel.getByRole('group', { name: /^Steer/ })).toBeVisible();
});
