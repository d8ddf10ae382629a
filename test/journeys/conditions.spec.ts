import { AxeBuilder } from '@axe-core/playwright';
import { flyChartTo, getDrawnFeatures } from '../support/chart';
import {
  getReadout,
  getTimeSlider,
  publishForecast,
  showForecastOnChart,
} from '../support/conditions';
import { expect, test } from '../support/fixtures';
import { installRegion } from '../support/packs';
import { createSpots, openSpot } from '../support/spots';

test('tides, bite times and the choice of station work with no signal and no forecast', async ({
  phone,
}) => {
  const { page } = phone;
  await phone.signIn();
  await installRegion(phone);
  await phone.simulate({ hasSignal: false });

  await phone.openTab('Conditions');
  await expect(page.getByText('Forecast needs signal.')).toBeVisible();
  await expect(getReadout(phone, 'Wind')).toContainText('No data');
  await expect(getReadout(phone, 'Tide')).toContainText(/rising|falling/);
  await expect(getReadout(phone, 'Bite')).toContainText(/[1-4] of 4/);

  await phone.pressButton(/^Practice Auckland/);
  await phone.fillField('Search tide stations', 'matiatia');
  await phone.pressButton(/^Practice Mātiatia Bay/);
  await expect(page.getByText('Tide at Practice Mātiatia Bay.')).toBeVisible();
});

test('windows follow the limits, and a tap on one moves the cursor into it', async ({
  site,
  phone,
}) => {
  const { page } = phone;
  await publishForecast(site);
  await phone.signIn();
  await installRegion(phone);
  await phone.openTab('Conditions');

  await phone
    .getButton(/^\w+ \d\d:\d\d–/)
    .first()
    .click();
  await expect(page.getByText('In your limits', { exact: true })).toBeVisible();
  const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
  expect(violations).toEqual([]);

  await phone.pressButton(/^Your limits/);
  for (const limitM of [1.2, 1, 0.8, 0.5, 0.3]) {
    await phone.pressButton('Lower swell limit');
    await expect(page.getByRole('group', { name: `Swell limit ${limitM} m` })).toBeVisible();
  }
  await phone.pressButton('Done');
  await expect(page.getByText('No windows')).toBeVisible();
});

test('the chart and a spot show the forecast that came with a region, offline', async ({
  site,
  phone,
}) => {
  const { page } = phone;
  const position = { lat: -36.68, lon: 174.93 };
  const listLabels = async (layerName: string) =>
    (await getDrawnFeatures(page, layerName)).map(
      ({ properties }) => `${properties.label} ${properties.towardsDeg}`,
    );
  await publishForecast(site);
  await phone.signIn();
  await installRegion(phone);
  await page.waitForFunction(
    () => window.phone.root.deviceStores.conditions.forecasts.areas.length > 0,
  );
  await phone.simulate({ hasSignal: false });
  await flyChartTo(page, position, 12);

  await showForecastOnChart(phone);
  await expect
    .poll(() => listLabels('forecast-arrows'))
    .toContainEqual(expect.stringMatching(/^\d+ kn \d+$/));
  await expect(page.getByRole('group', { name: 'Legend' })).toContainText('20 kn');

  await page.getByRole('radio', { name: 'Swell' }).click();
  await expect
    .poll(() => listLabels('forecast-arrows'))
    .toContainEqual(expect.stringMatching(/^\d\.\d m \d+$/));

  await page.getByRole('radio', { name: 'Tide' }).click();
  await expect.poll(() => listLabels('tide-badges')).not.toEqual([]);
  const [currentLabel] = await listLabels('tide-badges');
  const { width } = await getTimeSlider(phone).boundingBox();
  await getTimeSlider(phone).click({ position: { x: width / 2, y: 20 } });
  await expect(getTimeSlider(phone)).toHaveAttribute('aria-valuenow', /^(59|60)$/);
  await expect.poll(() => listLabels('tide-badges')).not.toContain(currentLabel);

  await createSpots(phone, [{ name: 'Reef edge', position }]);
  const panel = await openSpot(phone, 'Reef edge');
  await expect(panel).toContainText(
    /Tide\d\.\d m.*Wind\d+ kn.*Bite.*of 4.*Tide at Practice Tiritiri Matangi/,
  );
});
