import {
  readCatalogue,
  summarizePackFiles,
  updateCatalogue,
  writePackFile,
} from '@fishing-chart/charts/packs/packDirectory';
import { AUCKLAND_REGION, WAIHEKE_REGION } from '@fishing-chart/dev/practice/practicePositions';
import { preparePacks } from '@fishing-chart/dev/practice/preparePacks';
import { cp, readFile } from 'node:fs/promises';
import path from 'node:path';
import { getDrawnFeatures, tapChart, waitForChart } from '../support/chart';
import { FaultyLink } from '../support/FaultyLink';
import { test as baseTest, expect } from '../support/fixtures';
import { installRegion } from '../support/packs';
import type { Phone } from '../support/Phone';

const REGION_NAME = AUCKLAND_REGION.name;

const test = baseTest.extend<{ link: FaultyLink }>({
  async link({ phone, site }, use) {
    const link = await FaultyLink.attach(phone.page, site.url, AUCKLAND_REGION.id);
    await use(link);
    link.close();
  },
});

function getRow({ page }: Phone, name = REGION_NAME) {
  return page.getByRole('group', { name });
}

async function openAreaDownload(phone: Phone) {
  await phone.pressButton('Chart tools');
  await phone.pressButton('Downloads');
}

async function downloadUntilStall(phone: Phone, link: FaultyLink, verb = 'Download') {
  link.fault = 'stall';
  await openAreaDownload(phone);
  await phone.pressButton(`${verb} ${REGION_NAME}`);
  await expect(getRow(phone)).toContainText('Downloading 70%');
  link.fault = null;
  link.startFractions.length = 0;
}

async function expectDepthsDrawn({ page }: Phone) {
  await waitForChart(page);
  await expect.poll(() => getDrawnFeatures(page, 'soundings')).not.toHaveLength(0);
}

async function expectWorkingChart(phone: Phone) {
  await expect(getRow(phone)).toContainText('Ready');
  await phone.pressButton('Go to chart');
  await expectDepthsDrawn(phone);
}

function expectResumedFromStall(link: FaultyLink) {
  expect(link.startFractions).toEqual([expect.closeTo(0.7), expect.closeTo(0.7)]);
}

/** Copies the packs and appends a byte to each of the region's files, which changes their hashes. */
async function writeUpdatedPacks(directory: string) {
  await cp(await preparePacks(), directory, { recursive: true });
  const { regions } = await readCatalogue(directory);
  const region = regions.find(({ id }) => id === AUCKLAND_REGION.id);
  for (const [key, { name }] of Object.entries(region.files)) {
    const content = Buffer.concat([await readFile(path.join(directory, name)), Buffer.alloc(1)]);
    region.files[key] = await writePackFile(directory, region.id, name.split('.').pop(), content);
  }
  await updateCatalogue(directory, {
    regions: [{ ...region, ...summarizePackFiles(region.files) }],
  });
}

test.beforeEach(({ phone }) => phone.signIn());

test('a download cut at 70% resumes from there when signal returns', async ({ phone, link }) => {
  await downloadUntilStall(phone, link);
  await phone.simulate({ hasSignal: false });
  await expect(getRow(phone)).toContainText('Waiting for signal at 70%');

  await phone.simulate({ hasSignal: true });
  await expectWorkingChart(phone);
  expectResumedFromStall(link);
});

test('a download resumes by itself after a restart', async ({ phone, link }) => {
  await downloadUntilStall(phone, link);
  await phone.launchApp();

  await expectDepthsDrawn(phone);
  expectResumedFromStall(link);
});

test('a corrupt byte is refused with a message, and a retry works', async ({ phone, link }) => {
  link.fault = 'corrupt';
  await openAreaDownload(phone);
  await phone.pressButton(`Download ${REGION_NAME}`);
  await expect(getRow(phone)).toContainText('The download arrived damaged');

  link.fault = null;
  await phone.pressButton(`Retry ${REGION_NAME}`);
  await expectWorkingChart(phone);
});

test('a full disk stops a download and refuses another until there is space', async ({
  phone,
  link,
}) => {
  await downloadUntilStall(phone, link);
  await phone.simulate({ freeBytes: 0 });
  link.dropConnections();
  await expect(getRow(phone)).toContainText('The phone ran out of space');

  await phone.pressButton(`Retry ${REGION_NAME}`);
  await expect(phone.page.getByText(/Not enough space. Free up [\d.]+ MB/)).toBeVisible();

  await phone.simulate({ freeBytes: 1e9 });
  await phone.pressButton(`Retry ${REGION_NAME}`);
  await expectWorkingChart(phone);
});

test('an interrupted update leaves the old chart working', async ({ phone, link, site }) => {
  await installRegion(phone);
  const packsDirectory = test.info().outputPath('packs');
  await writeUpdatedPacks(packsDirectory);
  await site.stopServer();
  await site.startServer({ packsDirectory });

  await downloadUntilStall(phone, link, 'Update');
  await phone.simulate({ hasSignal: false });
  await phone.launchApp();
  await expectDepthsDrawn(phone);

  await phone.simulate({ hasSignal: true });
  await openAreaDownload(phone);
  await expectWorkingChart(phone);
});

test('a region is picked on the map, downloaded and deleted', async ({ phone }) => {
  const { name } = WAIHEKE_REGION;
  await openAreaDownload(phone);
  await tapChart(phone.page, { lat: -36.68, lon: 175.15 }, 'Map of the chart regions');
  await expect(phone.page.getByRole('group', { name: /practice/ }).first()).toHaveAccessibleName(
    name,
  );

  await phone.pressButton(`Download ${name}`);
  await phone.pressButton(`Delete ${name}`);
  await phone.pressButton('Delete chart');
  await expect(getRow(phone, name)).toContainText('Not downloaded');
});
