import { getDestination } from '@fishing-chart/core/geo/greatCircle';
import { HOUR_MS } from '@fishing-chart/core/time/durations';
import { getDayStartMs } from '@fishing-chart/core/time/zones';
import { ROOT_DIRECTORY } from '@fishing-chart/dev/paths';
import { HEADLAND_PASSAGE } from '@fishing-chart/dev/practice/practicePositions';
import { join } from 'node:path';
import sharp from 'sharp';
import { armAnchorWatch } from '../support/anchorWatch';
import { flyChartTo, waitForChart } from '../support/chart';
import { test } from '../support/fixtures';
import { goToSpot } from '../support/navigate';
import type { Phone } from '../support/Phone';
import { signInAsSampleSkipper } from '../support/sampleAccount';
import { openSpot } from '../support/spots';

const MORNING_OFFSET_MS = 7.5 * HOUR_MS;
const CHANNEL_POSITION = { lat: -36.791, lon: 174.816 };
const HEADLAND_POSITION = { lat: -36.861, lon: 174.909 };
const ANCHORAGE_POSITION = { lat: -36.795, lon: 174.902 };

async function savePicture({ page }: Phone, name: string) {
  await sharp(await page.screenshot())
    .png({ palette: true, dither: 0, effort: 4 })
    .toFile(join(ROOT_DIRECTORY, 'docs/images', `${name}.png`));
}

test.beforeEach(async ({ phone, site }) => {
  const morningMs = getDayStartMs(Date.now(), 'Pacific/Auckland') + MORNING_OFFSET_MS;
  await phone.page.addInitScript((offsetMs) => {
    const getSystemTime = Date.now;
    Date.now = () => getSystemTime() + offsetMs;
  }, morningMs - Date.now());
  await phone.launchApp();
  await signInAsSampleSkipper(phone, site);
});

test('chart and navigation', async ({ phone }) => {
  const { page } = phone;
  await flyChartTo(page, CHANNEL_POSITION, 12.6);
  await phone.simulate({ speedKn: 12.4, courseDeg: 338 });
  await page.getByText('COG').waitFor();
  await savePicture(phone, 'chart');

  await phone.simulate({ speedKn: 0 });
  await openSpot(phone, 'Lighthouse foul');
  await waitForChart(page);
  await savePicture(phone, 'spot');

  await phone.simulate({ courseDeg: 316 });
  await phone.moveBoat(HEADLAND_PASSAGE.start);
  const panel = await goToSpot(phone, 'Behind Musick Point', '2');
  await panel.getByText('Steer').waitFor();
  await flyChartTo(page, HEADLAND_POSITION, 11.9);
  await phone.simulate({ speedKn: 8, isFollowingRoute: true });
  await page.getByText('COG').waitFor();
  await savePicture(phone, 'navigate');
});

test('tabs and anchor watch', async ({ phone }) => {
  const { page } = phone;
  await phone.openTab('Conditions');
  await page.getByText('Windows, best bite first').waitFor();
  await savePicture(phone, 'conditions');

  await phone.openTab('Stats');
  await page.getByLabel('Catch photo').locator('img').nth(1).waitFor({ state: 'attached' });
  await savePicture(phone, 'stats');

  await phone.openTab('Chart');
  await page.emulateMedia({ colorScheme: 'dark' });
  await phone.moveBoat(ANCHORAGE_POSITION);
  await armAnchorWatch(phone);
  for (const bearingDeg of [20, 35, 50, 65, 80]) {
    await phone.simulate({ courseDeg: bearingDeg + 180 });
    await phone.moveBoat(getDestination(ANCHORAGE_POSITION, bearingDeg, 46));
  }
  await waitForChart(page, 'Anchor circle');
  await savePicture(phone, 'anchor-watch');
});
