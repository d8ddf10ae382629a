import { readFile } from 'node:fs/promises';
import { getDrawnFeatures } from '../support/chart';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { syncPhones } from '../support/sync';

async function selectTool(phone: Phone, label: string) {
  await phone.pressButton('Chart tools');
  await phone.pressButton(label);
}

function waitForDistance({ page }: Phone, distanceM: number) {
  return page.waitForFunction(
    (distanceM) => window.phone.root.accountStores.tripRecorder.liveTrack?.distanceM > distanceM,
    distanceM,
  );
}

test('a trip records through a restart, and another phone renames, exports and deletes it', async ({
  phone,
  openPhone,
}) => {
  const user = await phone.signIn();
  await selectTool(phone, 'Start trip');
  await phone.page.getByText('Recording your track').waitFor();
  await phone.simulate({ speedKn: 20, isForeground: false });
  await waitForDistance(phone, 20);
  await phone.launchApp();
  await waitForDistance(phone, 90);
  await expect.poll(() => getDrawnFeatures(phone.page, 'live-track-0')).not.toEqual([]);
  await phone.simulate({ speedKn: 0 });
  await phone.pressButton(/^Recording · \d/);
  await phone.pressButton('End and save');
  await phone.page.getByText('Trip saved').waitFor();

  const tablet = await openPhone();
  await tablet.signIn(user);
  await syncPhones(phone, tablet);
  await selectTool(tablet, 'Trips');
  await tablet.pressButton(/ · \d+ min/);
  await tablet.pressButton('Rename');
  await tablet.fillField('Name', 'Up the channel');
  await tablet.pressButton('Save');
  await expect(tablet.page.getByRole('heading', { name: 'Up the channel' })).toBeVisible();

  const [download] = await Promise.all([
    tablet.page.waitForEvent('download'),
    tablet.pressButton(/^Export as GPX/),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toMatch(/Up the channel[^]*<trkpt/);

  await tablet.pressButton('Delete trip');
  await tablet.pressButton('Delete');
  await expect(tablet.page.getByText('No trips yet')).toBeVisible();

  await tablet.pressButton('Undo');
  await tablet.pressButton(/^Up the channel/);
  await tablet.pressButton('Show on chart');
  await expect.poll(() => getDrawnFeatures(tablet.page, 'shown-track')).not.toEqual([]);
});

test('a name being typed outlives the deletion of its trip', async ({ phone }) => {
  const { page } = phone;
  await phone.signIn();
  const tripId = await page.evaluate(async () => {
    const { tripRecorder } = window.phone.root.accountStores;
    await tripRecorder.startTrip();
    const { tripId } = tripRecorder.liveTrack;
    await tripRecorder.endTrip();
    return tripId;
  });
  await selectTool(phone, 'Trips');
  await phone.pressButton(/ · \d+ min/);
  await phone.pressButton('Rename');
  await phone.fillField('Name', 'Up the channel');

  await page.evaluate((tripId) => window.phone.root.accountStores.trips.deleteTrip(tripId), tripId);

  await page.getByText('This trip was deleted').waitFor();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Up the channel');
});
