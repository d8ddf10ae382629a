import { toPosition } from '@fishing-chart/core/chart/lattice';
import { findReferenceData } from '@fishing-chart/core/test-support/referenceData';
import { unzipSync, zipSync } from 'fflate';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { toCanonicalOrder } from '../../src/features/chartFeature';
import { WORLD } from '../../src/geometry/world';
import { createFeature, createPoint } from '../support/layers';
import { ingestPath } from '../support/pipeline';
import { createTemporaryDirectory } from '../support/temporaryDirectory';

const referenceData = findReferenceData();
const WRECKS = 'wreck-points-hydro-190k-1350k';

function ingestFile(fileName, content) {
  const filePath = path.join(createTemporaryDirectory(), fileName);
  writeFileSync(filePath, content);
  return ingestPath(filePath);
}

function toGeoJson(features, members = {}) {
  return JSON.stringify({ type: 'FeatureCollection', features, ...members });
}

test('a declared CRS is reprojected', async () => {
  const crs = { type: 'name', properties: { name: 'urn:ogc:def:crs:EPSG::2193' } };
  // LINZ's published test point for NZTM.
  const { features } = await ingestFile(
    `${WRECKS}.geojson`,
    toGeoJson([createPoint(1576041.15, 6188574.24)], { crs }),
  );
  expect(toPosition(WORLD, ...features[0].shape.paths[0])).toEqual({
    lat: expect.closeTo(-34.444066, 5),
    lon: expect.closeTo(172.739194, 5),
  });
});

test('projected coordinates with no declared CRS are refused', async () => {
  const content = toGeoJson([createPoint(1576041, 6188574)]);
  await expect(ingestFile(`${WRECKS}.geojson`, content)).rejects.toThrow(
    'is not a longitude and latitude',
  );
});

test('a byte order mark is accepted', async () => {
  const { features } = await ingestFile(
    `${WRECKS}.geojson`,
    `\ufeff${toGeoJson([createPoint(175, -36)])}`,
  );
  expect(features).toHaveLength(1);
});

test('a WFS answer is identified by its feature ids', async () => {
  const rock = { ...createPoint(175, -36), id: 'layer-50755.1' };
  const { features } = await ingestFile('download.json', toGeoJson([rock]));
  expect(features).toMatchObject([{ properties: { kind: 'rock' } }]);
});

test('a layer that cannot be identified is refused', async () => {
  await expect(ingestFile('rocks.geojson', toGeoJson([createPoint(175, -36)]))).rejects.toThrow(
    /rocks\.geojson.*not named like a LINZ layer/,
  );
});

test('an export in an unsupported format is refused, not ignored', async () => {
  const archive = zipSync({ [`${WRECKS}.csv`]: new Uint8Array(1) });
  await expect(ingestFile('export.zip', archive)).rejects.toThrow(
    'export the layer as a GeoPackage',
  );
});

test('a polygon that wraps the globe is skipped and counted', async () => {
  const ring = [
    [0, -30],
    [120, -50],
    [-120, -30],
    [0, -30],
  ];
  const content = toGeoJson([createFeature('Polygon', [ring], { drval1: 200 })]);
  const { sources, features } = await ingestFile(
    'depth-area-polygon-hydro-14k-122k.geojson',
    content,
  );
  expect(features).toEqual([]);
  expect(sources[0].skippedFeatureCount).toBe(1);
});

test.each(['geojson', 'gpkg', 'shp', 'zip'])('a damaged .%s file is named', async (extension) => {
  const fileName = `${WRECKS}.${extension}`;
  await expect(ingestFile(fileName, '{"type": "FeatureColl')).rejects.toThrow(
    new RegExp(`^Cannot read .*${fileName}`),
  );
});

describe.skipIf(!referenceData)("LINZ's own files", () => {
  const readSample = (name) => readFileSync(path.join(referenceData, 'charts/linz-samples', name));
  const ingestSample = (name) => ingestFile(name, readSample(name));
  const SHAPEFILE_ARCHIVE = `lds-${WRECKS}-SHP.zip`;

  test('a GeoPackage and a zipped shapefile give the same features', async () => {
    const geoPackage = await ingestSample(`${WRECKS}.gpkg`);
    const shapefile = await ingestSample(SHAPEFILE_ARCHIVE);
    expect(geoPackage.features).toHaveLength(126);
    expect(toCanonicalOrder(shapefile.features)).toEqual(toCanonicalOrder(geoPackage.features));
  });

  test.each([`${WRECKS}.gpkg`, SHAPEFILE_ARCHIVE])(
    '%s gives its publication date, not its download date',
    async (name) => {
      expect((await ingestSample(name)).sources[0].dataDate).toBe('2023-04-13');
    },
  );

  test('a WFS answer gives every sounding', async () => {
    const { features } = await ingestSample('wfs-layer-50858-soundings-tauranga.geojson');
    expect(features.filter(({ layer }) => layer === 'soundings')).toHaveLength(2085);
  });

  test('a truncated GeoPackage is refused', async () => {
    const bytes = readSample(`${WRECKS}.gpkg`);
    await expect(
      ingestFile(`${WRECKS}.gpkg`, bytes.subarray(0, bytes.length * 0.8)),
    ).rejects.toThrow(`${WRECKS}.gpkg`);
  });

  test.each(['shp', 'dbf'])('a shapefile with a truncated .%s is refused', async (extension) => {
    const files = unzipSync(readSample(SHAPEFILE_ARCHIVE));
    const name = `${WRECKS}.${extension}`;
    files[name] = files[name].subarray(0, files[name].length / 2);
    await expect(ingestFile('export.zip', zipSync(files))).rejects.toThrow(
      `export.zip/${WRECKS}.shp`,
    );
  });

  test.each(['shp', 'shx', 'dbf', 'prj'])(
    'a shapefile without its .%s is refused',
    async (extension) => {
      const files = unzipSync(readSample(SHAPEFILE_ARCHIVE));
      delete files[`${WRECKS}.${extension}`];
      await expect(ingestFile('export.zip', zipSync(files))).rejects.toThrow(
        `${WRECKS}.${extension} is missing`,
      );
    },
  );
});
