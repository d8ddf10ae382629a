import AxeBuilder from '@axe-core/playwright';
import { DEFAULT_BOAT_POSITION } from '@fishing-chart/dev/practice/practicePositions';
import type { Page } from '@playwright/test';
import { flyChartTo, getChart, getDrawnFeatures, tapChart, waitForChart } from '../support/chart';
import { expect, test } from '../support/fixtures';
import { installRegion } from '../support/packs';
import { createSpots, getSavedSpots } from '../support/spots';

const NIGHT_WATER_COLOR = '#191C1F';
const WRECK_POSITION = { lat: -36.777, lon: 174.794 };

function getCamera(page: Page) {
  return getChart(page).evaluate(({ map }) => ({
    lat: map.getCenter().lat,
    lon: map.getCenter().lng,
    bearingDeg: map.getBearing(),
  }));
}

test.beforeEach(async ({ phone }) => {
  await phone.signIn();
});

test('a tap names what is there, with its bearing and distance', async ({ phone }) => {
  await installRegion(phone);
  await flyChartTo(phone.page, WRECK_POSITION, 14);

  await tapChart(phone.page, WRECK_POSITION);

  const panel = phone.page.getByRole('region', { name: 'Wreck, 3.4 m deep' });
  await expect(panel.getByLabel('Bearing 317°T')).toBeVisible();
  await expect(panel.getByLabel('Distance 1.48 nm')).toBeVisible();
});

test('a tapped wreck is saved as a spot at its charted position', async ({ phone }) => {
  await installRegion(phone);
  await flyChartTo(phone.page, WRECK_POSITION, 14);
  await tapChart(phone.page, WRECK_POSITION);

  await phone.pressButton('Save spot');
  await phone.pressButton('Save');

  const { lat, lon } = WRECK_POSITION;
  await expect
    .poll(() => getSavedSpots(phone))
    .toMatchObject([{ position: { lat: expect.closeTo(lat, 4), lon: expect.closeTo(lon, 4) } }]);
});

test('the night switch darkens the chart, and its controls stay accessible', async ({ phone }) => {
  await phone.pressButton('Chart tools');

  await phone.pressButton('Night colours');

  await waitForChart(phone.page);
  expect(
    await getChart(phone.page).evaluate(({ map }) =>
      map.getPaintProperty('background', 'background-color'),
    ),
  ).toBe(NIGHT_WATER_COLOR);
  await phone.pressButton('Chart tools');
  const { violations } = await new AxeBuilder({ page: phone.page })
    .withTags(['wcag2a', 'wcag2aa'])
    .analyze();
  expect(violations).toEqual([]);
});

test('the shading follows the safe depth', async ({ phone }) => {
  const getDeepestShadedM = async () => {
    const areas = await getDrawnFeatures(phone.page, 'unsafe-water');
    return Math.max(...areas.map((area) => area.properties.maxDepthM));
  };
  await installRegion(phone);
  await expect.poll(getDeepestShadedM).toBe(2);

  await phone.page.evaluate(() =>
    window.phone.root.accountStores.preferences.update({ safeDepthM: 7 }),
  );

  await expect.poll(getDeepestShadedM).toBe(10);
});

test('search finds a place without its macron and flies there', async ({ phone }) => {
  await installRegion(phone);
  await phone.pressButton('Find a place');
  await phone.fillField('Place or spot', 'tamaki str');

  await phone.pressButton(/^Tāmaki Strait/);

  await expect
    .poll(() => getCamera(phone.page))
    .toMatchObject({ lat: expect.closeTo(-36.85, 1), lon: expect.closeTo(175.05, 1) });
});

test('search finds a saved spot and opens it', async ({ phone }) => {
  await createSpots(phone, [{ name: "Dad's wreck", position: WRECK_POSITION }]);
  await phone.pressButton('Find a place');
  await phone.fillField('Place or spot', 'dad’s');

  await phone.pressButton(/^Dad's wreck/);

  await expect(phone.page.getByRole('region', { name: "Dad's wreck" })).toBeVisible();
});

test('a pan stops following the boat until the follow button is pressed', async ({ phone }) => {
  const { page } = phone;
  await phone.moveBoat(DEFAULT_BOAT_POSITION);
  await waitForChart(page);
  await page.mouse.move(200, 300);
  await page.mouse.down();
  await page.mouse.move(200, 400, { steps: 4 });
  await page.mouse.up();
  await expect(phone.getButton('Follow the boat')).toBeVisible();
  await phone.moveBoat(WRECK_POSITION);
  await waitForChart(page);
  expect((await getCamera(page)).lon).toBeCloseTo(DEFAULT_BOAT_POSITION.lon, 3);

  await phone.pressButton('Follow the boat');

  await expect.poll(async () => (await getCamera(page)).lon).toBeCloseTo(WRECK_POSITION.lon, 4);
});

test('under way, course-up turns the chart to the course in the readout', async ({ phone }) => {
  await expect(phone.page.getByLabel('HDG 020°T')).toBeVisible();
  await phone.simulate({ speedKn: 12, courseDeg: 135 });

  await phone.pressButton('Switch to course-up');

  await expect(phone.page.getByLabel('Speed 12.0 kn')).toBeVisible();
  await expect(phone.page.getByLabel('COG 135°T')).toBeVisible();
  await expect.poll(async () => (await getCamera(phone.page)).bearingDeg).toBeCloseTo(135);
});

test('an old fix is shown as old', async ({ phone }) => {
  await phone.moveBoat(DEFAULT_BOAT_POSITION);

  await phone.simulate({ isGpsOn: false });

  await expect(phone.page.getByText(/No GPS signal\. Last position \d+ s ago/)).toBeVisible();
  await expect(phone.page.getByLabel('Speed unknown')).toBeVisible();
  await expect
    .poll(() => getDrawnFeatures(phone.page, 'boat'))
    .toMatchObject([{ properties: { symbol: 'boat-stale' } }]);
});

test('without location permission the chart shows the coastline and says why there is no boat', async ({
  phone,
}) => {
  await phone.simulate({
    permissions: { location: 'blocked', notifications: 'granted', camera: 'granted' },
  });

  await phone.launchApp();

  await expect(phone.page.getByText(/^Location is off/)).toBeVisible();
  await expect.poll(() => getDrawnFeatures(phone.page, 'base-land')).not.toEqual([]);
  expect(await getDrawnFeatures(phone.page, 'boat')).toEqual([]);
});

test('the chart still draws when the coastline cannot be read', async ({ phone }) => {
  await installRegion(phone);
  await phone.page.evaluate(() => {
    const { device, packs } = window.phone.root.deviceStores;
    return device.files.writeBytes(packs.basePack.paths.coastline, new Uint8Array(1024));
  });
  await phone.simulate({ hasSignal: false });

  await phone.launchApp();

  await expect.poll(() => getDrawnFeatures(phone.page, 'soundings')).not.toEqual([]);
  expect(await getDrawnFeatures(phone.page, 'base-land')).toEqual([]);
});
