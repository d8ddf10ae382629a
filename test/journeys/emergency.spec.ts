import { getDestination } from '@fishing-chart/core/geo/greatCircle';
import { DEFAULT_BOAT_POSITION } from '@fishing-chart/dev/practice/practicePositions';
import { expect, test } from '../support/fixtures';
import { goToSpot } from '../support/navigate';
import { createSpots, openSpot } from '../support/spots';

test('with no signal, Emergency gives the position, and its mark survives a restart', async ({
  phone,
}) => {
  const { page } = phone;
  await phone.signIn();
  await phone.simulate({ hasSignal: false });

  await phone.pressButton('Emergency');
  await expect(page.getByText(`36°47.700'S 174°48.900'E`)).toBeVisible();
  await expect(page.getByText(/^\d\.\d nautical miles [a-z-]+ of \S/)).toBeVisible();
  await phone.pressButton('Call 111');
  expect(await page.evaluate(() => window.phone.simulator.outgoingTexts)).toEqual(['tel:111']);

  await phone.pressButton('Man overboard');
  await phone.moveBoat(getDestination(DEFAULT_BOAT_POSITION, 45, 120));
  await phone.launchApp();

  const mark = page.getByRole('region', { name: 'Man overboard' });
  await expect(mark.getByRole('group', { name: 'Bearing 225°T' })).toBeVisible();
  await expect(mark.getByRole('group', { name: 'Distance 120 m' })).toBeVisible();
});

test('Man overboard without a position says what to do', async ({ phone }) => {
  await phone.simulate({ isGpsOn: false });
  await phone.launchApp();
  await phone.signIn();
  await phone.pressButton('Emergency');

  await phone.pressButton('Man overboard');

  await expect(phone.page.getByText('No GPS position to mark')).toBeVisible();
});

test('Man overboard replaces the bearings of a route and of an open spot', async ({ phone }) => {
  const { page } = phone;
  await page.setViewportSize({ width: 360, height: 640 });
  await phone.signIn();
  await createSpots(phone, [{ name: 'Reef', position: { lat: -36.749, lon: 174.839 } }]);
  await (await goToSpot(phone, 'Reef', '2')).waitFor();
  await openSpot(phone, 'Reef');
  await phone.pressButton('Emergency');

  await phone.pressButton('Man overboard');
  await phone.pressButton('Steer to mark');

  await phone.getButton('Chart tools').waitFor();
  await expect(page.getByRole('region', { name: 'Reef' })).toHaveCount(0);
  await expect(page.getByRole('region', { name: 'Man overboard' })).toBeInViewport({ ratio: 1 });
});
