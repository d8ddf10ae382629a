import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { buildCharts } from '../src/buildCharts';
import { readCatalogue, summarizePackFiles, updateCatalogue } from '../src/packs/packDirectory';
import { NEW_ZEALAND_REGIONS } from '../src/regions/newZealand';
import { createPoint, createRectangle, HARBOR_SCALE, writeLayers } from './support/layers';
import { createTemporaryDirectory } from './support/temporaryDirectory';

// Spans the seam between two of New Zealand's regions.
const BOUNDS = [175.6, -36.55, 175.65, -36.5];
const ROCKS = [createPoint(175.61, -36.52), createPoint(175.64, -36.53)];

function writeChart(rocks = ROCKS) {
  return writeLayers({
    [HARBOR_SCALE]: {
      'depth-area-polygon': [createRectangle(BOUNDS, { drval1: 10 })],
      'underwater-awash-rock-points': rocks,
    },
  });
}

function buildTestCharts(options) {
  return buildCharts({
    sourcePaths: [writeChart()],
    outputDirectory: createTemporaryDirectory(),
    regions: { id: 'test', name: 'Test' },
    ...options,
  });
}

test('the catalogue lists each file with its size and hash', async () => {
  const outputDirectory = createTemporaryDirectory();
  await buildTestCharts({ outputDirectory });
  const [{ files }] = (await readCatalogue(outputDirectory)).regions;
  for (const file of [files.tiles, files.grid]) {
    const bytes = readFileSync(path.join(outputDirectory, file.name));
    expect(file).toMatchObject({
      sizeBytes: bytes.length,
      sha256: createHash('sha256').update(bytes).digest('hex'),
    });
  }
});

test('only the regions that have chart data are built', async () => {
  const { regions } = await buildTestCharts({ regions: NEW_ZEALAND_REGIONS });
  expect(regions.map(({ id }) => id)).toEqual(['hauraki-gulf', 'coromandel']);
});

test('reordered and repeated sources give the same catalogue', async () => {
  const sourcePaths = [writeChart(ROCKS.toReversed()), writeChart()];
  expect(await buildTestCharts({ sourcePaths })).toEqual(await buildTestCharts({}));
});

test("a build keeps the catalogue's other regions and its base pack", async () => {
  const outputDirectory = createTemporaryDirectory();
  const { base } = await updateCatalogue(outputDirectory, {
    base: { ...summarizePackFiles({}), credit: 'Test' },
  });
  await buildTestCharts({ outputDirectory, regions: { id: 'first', name: 'First' } });
  expect(await buildTestCharts({ outputDirectory })).toMatchObject({
    base,
    regions: [{ id: 'first' }, { id: 'test' }],
  });
});

test('a damaged file is named and leaves the catalogue as it was', async () => {
  const outputDirectory = createTemporaryDirectory();
  const catalogue = await buildTestCharts({ outputDirectory });
  const sourceDirectory = writeChart([]);
  const damagedPath = path.join(sourceDirectory, 'wreck-points-hydro-14k-122k.geojson');
  writeFileSync(damagedPath, '{"features": [');

  await expect(
    buildTestCharts({ outputDirectory, sourcePaths: [sourceDirectory] }),
  ).rejects.toThrow(damagedPath);
  expect(await readCatalogue(outputDirectory)).toEqual(catalogue);
});

describe('sources with no depth areas', () => {
  const writeRocks = () =>
    writeLayers({ [HARBOR_SCALE]: { 'underwater-awash-rock-points': ROCKS } });

  test('give a chart that says it is incomplete', async () => {
    const { regions } = await buildTestCharts({ sourcePaths: [writeRocks()] });
    expect(regions[0].notice).toMatch(/^Incomplete chart/);
  });

  test('cannot replace a whole chart', async () => {
    const outputDirectory = createTemporaryDirectory();
    await buildTestCharts({ outputDirectory });
    await expect(buildTestCharts({ outputDirectory, sourcePaths: [writeRocks()] })).rejects.toThrow(
      'no depth areas for Test',
    );
  });
});
