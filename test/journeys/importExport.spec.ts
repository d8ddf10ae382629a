import { readMarkFile } from '@fishing-chart/core/marks/read/readMarks';
import { writeMarksGpx } from '@fishing-chart/core/marks/write/gpx';
import { createSpotFields } from '@fishing-chart/core/test-support/spotFields';
import {
  DEFAULT_BOAT_POSITION,
  RESERVE_POSITION,
} from '@fishing-chart/dev/practice/practicePositions';
import { readFile } from 'node:fs/promises';
import { getDrawnFeatures } from '../support/chart';
import { expect, test } from '../support/fixtures';
import { installRegion } from '../support/packs';
import { createSpots, getSavedSpots, getSpotRow } from '../support/spots';

const CHANNEL_MARK = createSpotFields({ name: 'Channel', position: DEFAULT_BOAT_POSITION });
const RESERVE_MARK = createSpotFields({ name: 'Old mark', position: RESERVE_POSITION });
const GPX = writeMarksGpx([CHANNEL_MARK, RESERVE_MARK]).replace('</gpx>', '<wpt lat="x"/></gpx>');

test('a picked file is previewed, imported with its closed-area count, and undone', async ({
  phone,
}) => {
  const { page } = phone;
  async function openImportScreen() {
    await phone.pressButton('Add, import or export');
    await phone.pressButton('Import marks');
  }
  await phone.signIn();
  await installRegion(phone);
  await createSpots(phone, [CHANNEL_MARK]);
  await phone.openTab('Spots');
  await openImportScreen();

  const [picker] = await Promise.all([
    page.waitForEvent('filechooser'),
    phone.pressButton('Choose a file'),
  ]);
  await picker.setFiles({ name: 'marks.gpx', mimeType: 'text/xml', buffer: Buffer.from(GPX) });

  for (const count of ['New 1', 'Already here 1', 'Unreadable 1']) {
    await expect(page.getByLabel(count)).toBeVisible();
  }
  await expect
    .poll(() => getDrawnFeatures(page, 'mark-pins', 'The marks on the chart'))
    .toHaveLength(1);

  await phone.pressButton('Import 1 mark');
  await expect(page.getByText('1 of your marks is in a no-fishing area')).toBeVisible();
  await phone.pressButton('Show');
  await expect(getSpotRow(phone, 'Old mark')).toContainText('In a no-fishing area');
  await expect(getSpotRow(phone, 'Channel')).toBeHidden();

  await openImportScreen();
  await phone.pressButton('Undo import of 1 mark');
  await expect.poll(() => getSavedSpots(phone)).toMatchObject([CHANNEL_MARK]);
});

test('a file opened with the app waits through sign-in', async ({ phone }) => {
  await phone.page.evaluate((gpx) => {
    const { documents, links } = window.phone.device;
    links.deliverUrl(documents.registerFile(new File([gpx], 'marks.gpx')));
  }, GPX);

  await phone.signIn();

  await expect(phone.getButton('Import 2 marks')).toBeVisible();
});

test('the archive of everything can be imported again', async ({ phone }) => {
  await phone.signIn();
  await createSpots(phone, [CHANNEL_MARK]);
  await phone.openTab('Spots');
  await phone.pressButton('Add, import or export');

  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.pressButton(/^Export everything/),
  ]);

  const { marks } = readMarkFile(
    download.suggestedFilename(),
    await readFile(await download.path()),
  );
  expect(marks).toEqual([CHANNEL_MARK]);
});

test('the preview can show all that is left out of every long note', async ({ phone }) => {
  const rows = Array.from(
    { length: 21 },
    (_, index) => `-36.7,175.03,${'foul '.repeat(500)}end ${index + 1}`,
  );
  await phone.signIn();
  await phone.openTab('Spots');
  await phone.pressButton('Import marks');
  await phone.fillField('Or paste marks', ['Lat,Lon,Note', ...rows].join('\n'));
  await phone.pressButton('Preview pasted marks');

  await expect(phone.page.getByText('21 notes too long to keep whole')).toBeVisible();
  await phone.pressButton('Show more (1 left)');
  await phone.getButton('More').last().click();

  await expect(phone.page.getByText('end 21”')).toBeVisible();
});
