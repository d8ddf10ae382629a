import { formatPosition } from '@fishing-chart/core/format/position';
import { HEADLAND_PASSAGE } from '@fishing-chart/dev/practice/practicePositions';
import { executeStatement } from '@fishing-chart/server/database/provision';
import { expect } from '@playwright/test';
import sharp from 'sharp';
import { armAnchorWatch } from '../support/anchorWatch';
import { chooseChip, pickFromGallery, saveCatch } from '../support/catches';
import { waitForChart } from '../support/chart';
import { getReadout, publishForecast } from '../support/conditions';
import { createCrew, openThread } from '../support/messages';
import { countDrawnLegs, goToSpot } from '../support/navigate';
import { installRegion } from '../support/packs';
import type { Phone } from '../support/Phone';
import { openLink, sendLink } from '../support/sharing';
import type { Site } from '../support/Site';
import { createSpots, openSpot } from '../support/spots';
import { syncPhones } from '../support/sync';

/** In navigable water on the practice chart. */
export const MARKER_POSITION = { lat: -36.872137, lon: 174.896253 };

const MARKER_SPOT = { name: 'Marker reef', position: MARKER_POSITION };
const CREW_NAME = 'Weekend crew';

export function createMarkerPhoto() {
  return sharp({ create: { width: 400, height: 300, channels: 3, background: 'blue' } })
    .withExif({
      IFD3: {
        GPSLatitudeRef: 'S',
        GPSLatitude: '36/1 52/1 1969/100',
        GPSLongitudeRef: 'E',
        GPSLongitude: '174/1 53/1 4651/100',
      },
    })
    .jpeg()
    .toBuffer();
}

async function navigateToSpot(phone: Phone) {
  await phone.moveBoat(HEADLAND_PASSAGE.bar);
  await createSpots(phone, [MARKER_SPOT]);
  await goToSpot(phone, MARKER_SPOT.name, '2');
  await expect.poll(() => countDrawnLegs(phone)).toBeGreaterThan(0);
  await phone.moveBoat(MARKER_POSITION);
  await waitForChart(phone.page);
  await phone.page.evaluate(() => window.phone.root.accountStores.activeRoute.endRoute());
}

async function recordTrip(phone: Phone) {
  await phone.pressButton('Chart tools');
  await phone.pressButton('Start trip');
  await phone.page.getByText('Recording your track').waitFor();
  await phone.simulate({ speedKn: 20 });
  await phone.page.waitForFunction(
    () => window.phone.root.accountStores.tripRecorder.liveTrack?.distanceM > 0,
  );
  await phone.simulate({ speedKn: 0 });
  await phone.moveBoat(MARKER_POSITION);
  await phone.pressButton('Chart tools');
  await phone.pressButton('End trip, on');
  await phone.pressButton('End and save');
  await phone.page.getByText('Trip saved').waitFor();
}

async function logCatch(phone: Phone) {
  await phone.pressButton('Log a catch');
  await chooseChip(phone, 'Snapper');
  await pickFromGallery(phone, await createMarkerPhoto());
  await phone.getButton('Remove photo').waitFor();
  await Promise.all([
    phone.page.waitForResponse((response) => response.request().method() === 'PUT'),
    saveCatch(phone),
  ]);
}

async function viewForecast(phone: Phone) {
  await phone.openTab('Conditions');
  await expect(getReadout(phone, 'Wind')).toContainText('kn');
}

async function shareCatch(phone: Phone) {
  await createCrew(CREW_NAME, phone);
  await phone.openTab('Stats');
  await phone.pressButton('Catch log');
  await phone.pressButton(/Snapper/);
  await phone.pressButton('Share');
  await Promise.all([
    phone.page.waitForResponse('**/conversations/*/messages'),
    phone.pressButton(`Send to ${CREW_NAME}`),
  ]);
  await phone.launchApp();
  await openThread(phone, CREW_NAME);
  await expect(phone.page.getByLabel('Catch photo')).toBeVisible();
  await phone.page.getByLabel(/back/i).click();
}

/** Returns the link, having opened it in a browser and in the app. */
async function shareSpotLink(phone: Phone) {
  await openSpot(phone, MARKER_SPOT.name);
  await phone.pressButton('Share');
  const { url } = await sendLink(phone);
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  const landingPage = await phone.page.context().newPage();
  await landingPage.goto(url);
  await expect(landingPage.getByRole('heading')).toHaveText(MARKER_SPOT.name);
  await landingPage.close();

  await openLink(phone, url);
  await phone.page.getByRole('region', { name: MARKER_SPOT.name }).waitFor();
  return url;
}

/** PostgreSQL quotes the whole record in the message of the failed cast. */
async function causeServerError(phone: Phone, site: Site) {
  await executeStatement(
    site.backend.context.databaseUrl,
    'ALTER TABLE records ADD CHECK (fields::text::integer = 0) NOT VALID',
  );
  await createSpots(phone, [MARKER_SPOT]);
  await expect(syncPhones(phone)).rejects.toThrow();
}

/** One handled error, one uncaught error and one unhandled rejection. */
async function causeAppErrors(phone: Phone, linkUrl: string) {
  await phone.page.evaluate(
    ({ positionText, linkUrl }) => {
      const { device, position } = window.phone.root.deviceStores;
      device.crashReporter.reportError(new Error(`Bad fix ${JSON.stringify(position.currentFix)}`));
      setTimeout(() => {
        throw new RangeError(`No route to ${positionText}`);
      });
      void Promise.reject(new URIError(`Cannot open ${linkUrl}`));
    },
    { positionText: formatPosition(MARKER_POSITION), linkUrl },
  );
  await expect.poll(() => phone.errors).toHaveLength(3);
}

/** Takes `MARKER_POSITION` through each feature that handles a position. Returns the share link. */
export async function runMarkerJourney(phone: Phone, site: Site) {
  await publishForecast(site);
  await phone.launchApp();
  await installRegion(phone);
  await phone.signIn();
  await navigateToSpot(phone);
  await recordTrip(phone);
  await logCatch(phone);
  await armAnchorWatch(phone);
  await phone.launchApp();
  await viewForecast(phone);
  await shareCatch(phone);
  const linkUrl = await shareSpotLink(phone);
  await syncPhones(phone);
  await causeServerError(phone, site);
  await causeAppErrors(phone, linkUrl);
  return linkUrl;
}
