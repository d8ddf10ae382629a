import {
  CABLE_ZONE_POSITION,
  DEFAULT_BOAT_POSITION,
  RESERVE_POSITION,
} from '@fishing-chart/dev/practice/practicePositions';
import { flyChartTo, getDrawnFeatures, tapChart } from '../support/chart';
import { expect, test } from '../support/fixtures';
import { installRegion } from '../support/packs';

test.beforeEach(async ({ phone }) => {
  await phone.signIn();
  await installRegion(phone);
  await phone.simulate({ hasSignal: false });
});

test('entering a reserve warns, with its source, date and official rules', async ({ phone }) => {
  const warning = phone.page.getByRole('alert').filter({ hasText: 'Practice Marine Reserve' });
  await phone.moveBoat(RESERVE_POSITION);
  await expect(warning).toContainText('No fishing');

  await phone.pressButton('Details');
  await expect(phone.page.getByText('Invented for practice, as of 1 Jan 2027')).toBeVisible();
  await phone.pressButton('Official rules');
  const openedUrls = await phone.page.evaluate(() => window.phone.simulator.outgoingTexts);
  expect(openedUrls).toEqual(['https://www.doc.govt.nz/marinereserves']);

  await phone.moveBoat(DEFAULT_BOAT_POSITION);
  await expect(warning).toBeHidden();
});

test('a cable zone is drawn, and a tap says what is banned', async ({ phone: { page } }) => {
  await flyChartTo(page, CABLE_ZONE_POSITION, 12);
  expect(await getDrawnFeatures(page, 'closed-area-boundary')).not.toHaveLength(0);

  await tapChart(page, CABLE_ZONE_POSITION);
  await expect(page.getByText('No fishing and no anchoring.')).toBeVisible();
});
