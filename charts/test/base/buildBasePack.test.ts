import { ClosedAreaIndex } from '@fishing-chart/core/base/ClosedAreaIndex';
import { decodeClosedAreas } from '@fishing-chart/core/base/closedAreas';
import { decodePlaces } from '@fishing-chart/core/base/places';
import { searchPlaces } from '@fishing-chart/core/base/placeSearch';
import { toRing } from '@fishing-chart/core/geo/polygon';
import { findReferenceData } from '@fishing-chart/core/test-support/referenceData';
import { chmod, cp, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { buildBasePack } from '../../src/base/buildBasePack';
import { writeFileAtomically } from '../../src/writeFileAtomically';

const rootDirectory = await mkdtemp(path.join(tmpdir(), 'base-pack-'));
afterAll(() => rm(rootDirectory, { recursive: true }));

function createGeoJson(properties: object, members = {}) {
  const geometry = { type: 'Polygon', coordinates: [toRing([174, -37, 174.5, -36.5])] };
  const features = [{ type: 'Feature', properties, geometry }];
  return JSON.stringify({ type: 'FeatureCollection', ...members, features });
}

async function buildDirectory(sourceDirectory: string) {
  const outputDirectory = path.join(sourceDirectory, 'output');
  const { base } = await buildBasePack({ sourceDirectory, outputDirectory });
  const readPackFile = (key: string) => readFile(path.join(outputDirectory, base.files[key].name));
  return {
    base,
    places: decodePlaces(await readPackFile('places')),
    closedAreas: decodeClosedAreas(await readPackFile('closedAreas')),
  };
}

async function buildFiles(files: Record<string, string>) {
  const directory = await mkdtemp(path.join(rootDirectory, 'source-'));
  for (const [name, text] of Object.entries({
    'land/island.geojson': createGeoJson({}),
    ...files,
  })) {
    await writeFileAtomically(path.join(directory, name), text);
  }
  return buildDirectory(directory);
}

it('gives the same version for the same sources', async () => {
  expect((await buildFiles({})).base).toEqual((await buildFiles({})).base);
});

it('names the directory when there is no land', async () => {
  await expect(buildDirectory(rootDirectory)).rejects.toThrow(/land has no land polygons/);
});

describe('the gazetteer', () => {
  it('keeps current coastal names and drops the rest', async () => {
    const rows = [
      'name,status,feat_type,latitude,longitude',
      'Offshore Reef,Official,Reef,-36.2,174.2',
      'Shore Town,Official,Town,-36.51,174.2',
      'Inland Town,Official,Town,-36.75,174.25',
      'Former Bay,Unofficial Replaced,Bay,-36.4,174.2',
      'Shore Hill,Official,Hill,-36.51,174.2',
      'Antarctic Bay,Official,Bay,-77,166',
      'Unplaced Bay,Official,Bay,,',
    ];
    const { places } = await buildFiles({ 'places/names.csv': rows.join('\n') });
    expect(places.names).toEqual(['Shore Town', 'Offshore Reef']);
  });

  it('reads the published layout: BOM, CRLF, quoted line breaks and longitudes past 180', async () => {
    const csv =
      '\uFEFFname,info,feat_type,crd_latitude,crd_longitude\r\nPetre Bay,"Two\r\nlines",Bay,-43.9,183.3\r\n';
    const { places } = await buildFiles({ 'places/gaz.csv': csv });
    expect(searchPlaces(places, 'petre')).toEqual([
      { name: 'Petre Bay', kind: 'water', lat: -43.9, lon: -176.7 },
    ]);
  });

  it('names the missing columns', async () => {
    await expect(buildFiles({ 'places/gaz.csv': 'name,feat_type\nA,Bay' })).rejects.toThrow(
      /gaz.csv lacks the columns latitude, longitude/,
    );
  });
});

describe('closed areas', () => {
  it.each([
    [{ Name: 'A', Section: 'S20_HPA' }, 'high_protection'],
    [{ Name: 'A', Section: 'S16_SPA' }, 'seafloor_protection'],
    [{ NAME: 'A', SECTION: 'S13_X' }, 'reserve'],
    [{ Name: 'Cable Bay Marine Reserve' }, 'reserve'],
    [{ kind: 'cable' }, 'cable'],
  ])('classifies %j as %s', async (properties, expectedKind) => {
    const { closedAreas } = await buildFiles({
      'closed-areas/a.geojson': createGeoJson(properties),
    });
    expect(closedAreas[0].kind).toBe(expectedKind);
  });

  it("keeps the file's source and date", async () => {
    const json = createGeoJson({ kind: 'cable' }, { source: 'LINZ', date: '2026-10-01' });
    const { closedAreas } = await buildFiles({ 'closed-areas/a.geojson': json });
    expect(closedAreas[0]).toMatchObject({ source: 'LINZ', dataDate: '2026-10-01' });
  });

  it.each([
    ['a.json', createGeoJson({ Name: 'A Reserve' })],
    [
      'a.kml',
      `<kml xmlns="http://www.opengis.net/kml/2.2"><Document><Placemark><name>A Reserve</name>
      <Polygon><outerBoundaryIs><LinearRing><coordinates>174,-37 175,-37 175,-36 174,-37</coordinates>
      </LinearRing></outerBoundaryIs></Polygon></Placemark></Document></kml>`,
    ],
  ])('reads %s', async (fileName, content) => {
    const { closedAreas } = await buildFiles({ [`closed-areas/${fileName}`]: content });
    expect(closedAreas).toMatchObject([{ name: 'A Reserve', kind: 'reserve' }]);
  });

  it('refuses an area of unknown kind', async () => {
    await expect(
      buildFiles({ 'closed-areas/a.geojson': createGeoJson({ Name: 'Area 9' }) }),
    ).rejects.toThrow(/a.geojson: area "Area 9" needs a kind/);
  });
});

const referenceDirectory = findReferenceData();

describe.skipIf(!referenceDirectory)('real sources', () => {
  let pack: Awaited<ReturnType<typeof buildDirectory>>;

  beforeAll(async () => {
    const directory = await mkdtemp(path.join(rootDirectory, 'real-'));
    for (const name of ['land', 'places', 'closed-areas']) {
      await cp(path.join(referenceDirectory, 'base', name), path.join(directory, name), {
        recursive: true,
      });
      await chmod(path.join(directory, name), 0o755);
    }
    pack = await buildDirectory(directory);
  });

  it.each(['Ranfurly Bank', 'Rangitoto Channel', 'Petre Bay', 'Christchurch'])('has %s', (name) => {
    expect(searchPlaces(pack.places, name)[0].name).toBe(name);
  });

  it.each(['Hamilton', 'Queenstown', 'McMurdo Sound'])('leaves out %s', (name) => {
    expect(pack.places.names).not.toContain(name);
  });

  it.each([
    [-36.265, 174.79, /Cape Rodney/],
    [-36.69, 174.985, /The Noises/],
    [-41.33, 174.4, /Cook Strait/],
    [-29.15, -177.9, /Kermadec/],
  ])('puts %f, %f in %s', (lat, lon, expectedName) => {
    const [area] = new ClosedAreaIndex(pack.closedAreas).findAreasAt({ lat, lon });
    expect(area.name).toMatch(expectedName);
  });
});
