import { getDestination } from '@fishing-chart/core/geo/greatCircle';
import { DEFAULT_BOAT_POSITION } from '@fishing-chart/dev/practice/practicePositions';
import { armAnchorWatch } from '../support/anchorWatch';
import { getDrawnFeatures, waitForChart } from '../support/chart';
import { publishForecast, showForecastOnChart, getReadout } from '../support/conditions';
import { expect, test } from '../support/fixtures';
import { goToSpot } from '../support/navigate';
import { installRegion } from '../support/packs';
import type { Phone } from '../support/Phone';
import { countRenders, installRenderCounter } from '../support/renders';
import { createSpots, openSpot } from '../support/spots';

/** Far enough that the camera follows, and all within the anchor watch's radius. */
const FIX_SPACING_M = 23;
const FIX_COUNT = 4;

const READOUT_COMPONENTS = [
  'Instruments',
  'SteeringReadouts',
  'BearingReadouts',
  'WatchBar',
  'RecordingIndicator',
];
/** The boat, the lines that end at it, their map sources and the camera that follows it. */
const BOAT_COMPONENTS = [
  'BoatOverlay',
  'LiveTrackOverlay',
  'TrailOverlay',
  'MarkOverlay',
  'OverlaySource',
  'MainCamera',
];

async function moveBoatNorth(phone: Phone, stepCount: number) {
  await phone.page.evaluate(() => window.phone.root.deviceStores.chartCamera.followBoat());
  await phone.moveBoat(getDestination(DEFAULT_BOAT_POSITION, 0, stepCount * FIX_SPACING_M));
  await waitForChart(phone.page);
}

/** Lists what most fixes rendered, since a timer or a server reply may coincide with a few. */
async function listUnexpectedRenders(phone: Phone) {
  const fixCountsByName: Record<string, number> = {};
  for (let stepCount = 1; stepCount <= FIX_COUNT; stepCount++) {
    const renderCounts = await countRenders(phone.page, () => moveBoatNorth(phone, stepCount));
    for (const name in renderCounts) fixCountsByName[name] = (fixCountsByName[name] ?? 0) + 1;
  }
  // This fails if the counter no longer sees React's commits.
  expect(fixCountsByName.BoatOverlay).toBe(FIX_COUNT);
  const expectedNames = [...READOUT_COMPONENTS, ...BOAT_COMPONENTS];
  return Object.keys(fixCountsByName).filter(
    (name) => fixCountsByName[name] > FIX_COUNT / 2 && !expectedNames.includes(name),
  );
}

test.beforeEach(async ({ phone }) => {
  await installRenderCounter(phone.page);
  await phone.launchApp();
  await phone.signIn();
  await createSpots(phone, [{ name: 'Reef', position: { lat: -36.749, lon: 174.839 } }]);
  await phone.moveBoat(DEFAULT_BOAT_POSITION);
});

test('with every tab and overlay mounted, a fix renders only the readouts and the boat', async ({
  phone,
  site,
}) => {
  await publishForecast(site);
  await installRegion(phone);
  await goToSpot(phone, 'Reef', '2');
  await getReadout(phone, 'Steer').waitFor();
  await armAnchorWatch(phone);
  await phone.page.getByLabel(/\bback$/i).click();
  // Only now, because in a browser a pushed screen unmounts the tabs that are not focused.
  for (const name of ['Spots', 'Conditions', 'Messages', 'Stats', 'Chart'])
    await phone.openTab(name);
  await moveBoatNorth(phone, 0);
  await showForecastOnChart(phone);
  await expect
    .poll(async () => (await getDrawnFeatures(phone.page, 'forecast-arrows')).length)
    .toBeGreaterThan(0);
  await phone.page.evaluate(async () => {
    const { deviceStores, accountStores } = window.phone.root;
    deviceStores.manOverboard.setMark();
    await accountStores.tripRecorder.startTrip();
  });

  expect(await listUnexpectedRenders(phone)).toEqual([]);
});

test('a fix does not render an open form', async ({ phone }) => {
  await openSpot(phone, 'Reef');
  await phone.pressButton('Go');
  await phone.getButton('Find route').waitFor();

  expect(await listUnexpectedRenders(phone)).toEqual([]);
});
