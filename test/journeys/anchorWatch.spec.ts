import { getDestination } from '@fishing-chart/core/geo/greatCircle';
import {
  CABLE_ZONE_POSITION,
  DEFAULT_BOAT_POSITION,
} from '@fishing-chart/dev/practice/practicePositions';
import {
  armAnchorWatch,
  getWatchBar,
  listNotificationTitles,
  openAnchorWatch,
} from '../support/anchorWatch';
import { getDrawnFeatures, tapChart } from '../support/chart';
import { expect, test } from '../support/fixtures';
import { installRegion } from '../support/packs';

const DRAGGED_POSITION = getDestination(DEFAULT_BOAT_POSITION, 0, 150);

test('an alarm survives sign-out and a restart, and is silenced and disarmed there', async ({
  phone,
}) => {
  await phone.signIn();
  await armAnchorWatch(phone);
  await phone.page.evaluate(() => window.phone.root.deviceStores.session.signOut());
  await phone.simulate({ position: DRAGGED_POSITION });
  await expect(getWatchBar(phone)).toContainText('Anchor dragging');

  await phone.moveBoat(DEFAULT_BOAT_POSITION);
  await phone.launchApp();
  await expect(phone.getButton('Sign in')).toBeVisible();
  await expect.poll(() => listNotificationTitles(phone)).toEqual(['Anchor dragging']);

  await phone.pressButton('Silence');
  await expect.poll(() => listNotificationTitles(phone)).toEqual([]);
  await expect(getWatchBar(phone)).toContainText('Anchor watch armed');

  await phone.pressButton('Disarm');
  await phone.pressButton('Yes, disarm');
  await expect(getWatchBar(phone)).toBeHidden();
});

test('without notifications, the alarm is a banner, even over a sheet', async ({ phone }) => {
  await phone.signIn();
  await phone.page.evaluate(() => window.phone.simulator.setPermission('notifications', 'blocked'));
  await armAnchorWatch(phone);
  await expect(getWatchBar(phone)).toContainText('Notifications are off');

  await phone.pressButton('Radius 100 m');
  await phone.simulate({ position: DRAGGED_POSITION });

  await expect(phone.page.getByRole('dialog').getByRole('alert')).toContainText('Anchor dragging');
  expect(await listNotificationTitles(phone)).toEqual([]);
});

test('an anchor in a cable zone warns, and can be moved to where it lies', async ({ phone }) => {
  const { page } = phone;
  await phone.signIn();
  await installRegion(phone);
  await phone.moveBoat(CABLE_ZONE_POSITION);
  await openAnchorWatch(phone);
  await expect(page.getByRole('alert').filter({ hasText: /^Inside / })).toContainText(/anchor/i);

  await phone.pressButton('Arm');
  await phone.pressButton('Move anchor');
  await tapChart(page, getDestination(CABLE_ZONE_POSITION, 90, 45), 'Anchor circle');

  await expect(getWatchBar(phone)).toContainText(/4[3-7] m from anchor/);
  expect(await getDrawnFeatures(page, 'anchor-circle', 'Anchor circle')).not.toEqual([]);
});
