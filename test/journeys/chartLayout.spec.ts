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
