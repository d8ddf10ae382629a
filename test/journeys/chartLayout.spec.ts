import { DEFAULT_BOAT_POSITION } from '@fishing-chart/dev/practice/practicePositions';
import { expect, test } from '../support/fixtures';
import { createSpots, openSpot } from '../support/spots';

const SPOT = { name: 'Channel edge', position: DEFAULT_BOAT_POSITION };

test.beforeEach(async ({ phone }) => {
  await phone.signIn();
  await createSpots(phone, [SPOT]);
});

test('on a small phone, a panel leaves a banner’s action in full view', async ({ phone }) => {
  await phone.page.setViewportSize({ width: 360, height: 640 });
  await expect(await openSpot(phone, SPOT.name)).toBeVisible();

  await expect(phone.getButton('Download')).toBeInViewport({ ratio: 1 });
});

test('on a tablet held sideways, a panel stays in the left half', async ({ phone }) => {
  const viewport = { width: 1080, height: 760 };
  await phone.page.setViewportSize(viewport);
  const panel = await openSpot(phone, SPOT.name);

  const { x, width } = await panel.boundingBox();
  expect(x + width).toBeLessThan(viewport.width / 2);
});

test('rotating the phone keeps a panel’s sheet open, with its text', async ({ phone }) => {
  const { page } = phone;
  const panel = await openSpot(phone, SPOT.name);
  await phone.pressButton('Go');
  await phone.fillField('Safe depth (m)', '3.5');

  await page.setViewportSize({ width: 844, height: 390 });

  await expect(panel).toHaveCSS('width', '360px');
  await expect(page.getByRole('textbox', { name: 'Safe depth (m)' })).toHaveValue('3.5');
});
