import { decodeClosedAreas } from '@fishing-chart/core/base/closedAreas';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { inspect } from 'node:util';
import { beforeEach, expect, test } from 'vitest';
import { buildBasePack } from '../../src/base/buildBasePack';
import { buildCharts } from '../../src/buildCharts';
import { fetchSources } from '../../src/fetch/fetchSources';
import { findNewZealandRegion, NEW_ZEALAND_REGIONS } from '../../src/regions/newZealand';
import { API_KEY, FakeDataServices } from '../support/FakeDataServices';
import { createPoint, createRectangle } from '../support/layers';
import { ingestPath } from '../support/pipeline';
import { createTemporaryDirectory } from '../support/temporaryDirectory';

// Not a known id, so the layer can be found only by its title.
const ISLET_LAYER_ID = 60001;
const ISLETS = [0, 1, 2, 3, 4].map((index) => createPoint(175.5 + index / 100, -36.5));

let services;
let outputDirectory;
let messages;

beforeEach(async () => {
  services = await FakeDataServices.start();
  services.layers.set(ISLET_LAYER_ID, {
    title: 'Land area points (Hydro, 1:4k - 1:22k)',
    features: ISLETS,
  });
  outputDirectory = createTemporaryDirectory();
  messages = [];
});

function fetchRegion(id = 'hauraki-gulf', apiKey = API_KEY) {
  return fetchSources({
    apiKey,
    outputDirectory,
    regions: [findNewZealandRegion(id)],
    urls: services.urls,
    nowMs: Date.parse('2027-01-08'),
    onProgress: (message) => messages.push(message),
    pageSize: 2,
    firstRetryDelayMs: 1,
  });
}

async function readFetchedFeatures() {
  return (await ingestPath(outputDirectory)).features;
}

function isIsletRequest(url) {
  return url.searchParams.get('typeNames') === `layer-${ISLET_LAYER_ID}`;
}

/** Answers the requests for the islets' second page with `responses`, and normally after them. */
function interceptSecondPage(responses) {
  services.interceptRequest = (url) =>
    isIsletRequest(url) && url.searchParams.get('startIndex') === '2'
      ? responses.shift()
      : undefined;
}

test('finds a layer by its title and saves all its pages', async () => {
  await fetchRegion();
  expect(await readFetchedFeatures()).toHaveLength(ISLETS.length);
  expect(messages).toContainEqual(expect.stringMatching(/Land area points .*, 5 features$/));
});

test('retries after 429 and 504', async () => {
  interceptSecondPage([{ status: 429, headers: { 'retry-after': '0' } }, { status: 504 }]);
  await fetchRegion();
  expect(await readFetchedFeatures()).toHaveLength(ISLETS.length);
});

test('resumes at the page that failed', async () => {
  interceptSecondPage([{ status: 400 }]);
  await expect(fetchRegion()).rejects.toThrow('HTTP 400');
  await fetchRegion();
  const startIndexes = services.requestUrls
    .filter(isIsletRequest)
    .map((url) => url.searchParams.get('startIndex'));
  expect(startIndexes).toEqual(['0', '2', '2', '4']);
});

test('an interrupted region is hidden from the build', async () => {
  interceptSecondPage([{ status: 400 }]);
  await expect(fetchRegion()).rejects.toThrow('HTTP 400');
  await expect(readFetchedFeatures()).rejects.toThrow('holds no');
});

test('pages that overlap are refused', async () => {
  interceptSecondPage([
    { body: { features: [{ ...ISLETS[0], id: `layer-${ISLET_LAYER_ID}.0` }] } },
  ]);
  await expect(fetchRegion()).rejects.toThrow(/pages of Land area points .* overlap/);
});

test('a missing rock layer is refused', async () => {
  services.layers.delete(50755);
  await expect(fetchRegion()).rejects.toThrow('no UWTROC layer for band 5');
});

test('a refused key is reported without a retry', async () => {
  await expect(fetchRegion('hauraki-gulf', 'wrong')).rejects.toThrow(
    'LINZ refused the key in LINZ_API_KEY',
  );
  expect(services.requestUrls).toHaveLength(1);
});

test('the key is in no message, error or file, even when answers echo it', async () => {
  interceptSecondPage([{ status: 504 }, { status: 200 }]);
  const error = await fetchRegion().catch((reason) => reason);
  const files = readdirSync(outputDirectory, { recursive: true })
    .filter((name) => name.endsWith('.geojson'))
    .map((name) => readFileSync(path.join(outputDirectory, name), 'utf8'));
  expect(error.message).toContain('not the expected JSON');
  expect([inspect(error), ...messages, ...files].join()).not.toContain(API_KEY);
});

test('the Chathams are fetched in both longitude conventions', async () => {
  services.layers.get(ISLET_LAYER_ID).features = [
    createPoint(183.6, -44),
    createPoint(-176.3, -44),
  ];
  await fetchRegion('chatham-islands');
  expect(await readFetchedFeatures()).toHaveLength(2);
});

test.each([
  ['directory', (directory) => [directory]],
  ['files', (directory) => readdirSync(directory).map((name) => path.join(directory, name))],
])(
  "a build of one fetched region's %s omits the neighbor that its depth areas reach",
  async (_, listPaths) => {
    services.layers.get(50671).features = [
      createRectangle([175.5, -36.55, 175.7, -36.45], { drval1: 10 }),
    ];
    await fetchRegion();
    const { regions } = await buildCharts({
      sourcePaths: listPaths(path.join(outputDirectory, 'charts/hauraki-gulf')),
      outputDirectory: createTemporaryDirectory(),
      regions: NEW_ZEALAND_REGIONS,
    });
    expect(regions).toMatchObject([{ id: 'hauraki-gulf', dataDate: '2023-04-13' }]);
  },
);

test('closed areas are paged and saved with their source and date', async () => {
  await fetchRegion();
  const filePath = path.join(outputDirectory, 'base/closed-areas/hauraki-gulf-areas.geojson');
  expect(JSON.parse(readFileSync(filePath, 'utf8'))).toMatchObject({
    source: expect.stringContaining('Crown copyright'),
    date: '2027-01-08',
    features: [{ properties: { Name: 'Area 1' } }, { properties: { Name: 'Area 2' } }],
  });
});

test('the base data builds into a base pack', async () => {
  await fetchRegion();
  const { base } = await buildBasePack({
    sourceDirectory: path.join(outputDirectory, 'base'),
    outputDirectory: createTemporaryDirectory(),
  });
  expect(Object.keys(base.files)).toEqual(['coastline', 'places', 'closedAreas', 'tides']);
});

test("LINZ's cable areas reach the base pack once, whatever bands chart them", async () => {
  services.layers.set(60002, {
    title: 'Cable area polygon (Hydro, 1:4k - 1:22k)',
    features: [createRectangle([174.8, -36.8, 174.85, -36.7], { restrn: '1,3' })],
  });
  services.layers.set(60003, { title: 'Cable area polygon (Hydro, 1:22k - 1:90k)', features: [] });
  services.layers.set(60004, {
    title: 'Cable area polygon (Hydro, 1:90k - 1:350k)',
    features: [
      createRectangle([174.82, -36.8, 174.9, -36.7], { restrn: '1,3' }),
      createRectangle([175, -36.8, 175.1, -36.7], { restrn: '1' }),
    ],
  });
  await fetchRegion();
  const { base } = await buildBasePack({
    sourceDirectory: path.join(outputDirectory, 'base'),
    outputDirectory,
  });
  const areas = decodeClosedAreas(
    readFileSync(path.join(outputDirectory, base.files.closedAreas.name)),
  );
  expect(areas.filter(({ source }) => source.startsWith('LINZ'))).toMatchObject([
    { kind: 'cable', dataDate: '2023-04-13', bounds: [174.8, -36.8, 174.9, -36.7] },
    { kind: 'cable_area', dataDate: '2023-04-13', bounds: [175, -36.8, 175.1, -36.7] },
  ]);
});
