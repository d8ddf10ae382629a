import { cellForecastSchema } from '@fishing-chart/core/api/forecast';
import { decodeAreaFile } from '@fishing-chart/core/forecast/areaFile';
import { createTestGrid, FAIR_WEATHER } from '@fishing-chart/core/test-support/forecastGrid';
import { encodeTidesFile } from '@fishing-chart/core/tides/tidesFile';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { replaceRun } from '../../src/forecast/forecastQueries';
import { startTestServer } from '../support/testServer';

const RUN_MS = Date.UTC(2027, 0, 8);

function getWeatherChanges({ lat, lon }, hour) {
  return { windKn: hour, gustKn: -lat * 4, swellM: lon === 174.75 ? null : Math.abs(lon) % 10 };
}

function writePacksDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'forecast-packs-'));
  const station = { name: 'Test Port', lat: -36.8, lon: 175, correction: null };
  const index = { stations: [station], stationMap: 0, openWaterMap: null, openWaterOffsets: [] };
  const turns = [{ timeMs: RUN_MS, heightM: 3.1, type: 'high' }];
  const tides = { name: `tides.${'0'.repeat(16)}.bin`, sizeBytes: 1, sha256: '0'.repeat(64) };
  const base = { version: '1', sizeBytes: 1, credit: 'Test', files: { tides } };
  writeFileSync(join(directory, tides.name), encodeTidesFile(index, [{ ...station, turns }]));
  writeFileSync(
    join(directory, 'catalogue.json'),
    JSON.stringify({ formatVersion: 1, regions: [], base }),
  );
  return directory;
}

it('answers 503 before the first run is stored', async () => {
  const server = await startTestServer();
  const reply = await server.sendRequest('GET', '/forecast?cell=-36.75,175.00');
  await server.stop();
  expect(reply).toMatchObject({ status: 503, body: { code: 'no_forecast' } });
});

it('refuses a client that asks for more than 50,000 cells in a minute', async () => {
  const server = await startTestServer();
  const largestAreaPath = '/forecast/area?bounds=168,-46,180,-34';
  const statuses = [];
  for (let count = 0; count < 21; count++) {
    statuses.push((await server.sendRequest('GET', largestAreaPath)).status);
  }
  await server.stop();
  expect(statuses.indexOf(429)).toBe(20);
});

describe('with a stored run', () => {
  let server, packsDirectory;

  beforeAll(async () => {
    packsDirectory = writePacksDirectory();
    server = await startTestServer({ packsDirectory });
    await replaceRun(
      server.context.database,
      createTestGrid([174, -38, 184, -36], RUN_MS, getWeatherChanges),
    );
  });

  afterAll(async () => {
    await server.stop();
    rmSync(packsDirectory, { recursive: true });
  });

  async function getCellForecast(key) {
    return cellForecastSchema.parse(
      (await server.sendRequest('GET', `/forecast?cell=${key}`)).body,
    );
  }

  it('returns a cell’s hours without a token', async () => {
    const { hours } = await getCellForecast('-36.75,175.00');
    expect(hours).toHaveLength(145);
    expect(hours[30]).toEqual({
      ...FAIR_WEATHER,
      t: '2027-01-09T06:00:00.000Z',
      windKn: 30,
      gustKn: 147,
      swellM: 5,
    });
  });

  it('names the station of the tide extremes', async () => {
    expect(await getCellForecast('-36.75,175.00')).toMatchObject({
      tideStation: 'Test Port',
      tides: [{ t: '2027-01-08T13:00:00+13:00', heightM: 3.1, type: 'high' }],
    });
  });

  it('returns a missing value as null', async () => {
    expect((await getCellForecast('-36.75,174.75')).hours[0].swellM).toBeNull();
  });

  it.each(['-37.00,-176.50', '-37.1,183.45'])('resolves %s to the cell’s own key', async (key) => {
    expect((await getCellForecast(key)).gridKey).toBe('-37.00,-176.50');
  });

  it('returns an area that crosses the antimeridian', async () => {
    const bounds = [179, -37.5, 181, -36.5];
    const response = await fetch(`${server.url}/forecast/area?bounds=${bounds}`);
    const grid = decodeAreaFile(new Uint8Array(await response.arrayBuffer()));
    expect(grid).toEqual(createTestGrid(bounds, RUN_MS, getWeatherChanges).omitHiddenSwell());
  });

  it.each([
    ['/forecast', 400],
    ['/forecast?cell=Auckland', 400],
    ['/forecast?cell=175.00,-36.75', 400],
    ['/forecast?cell=44.00,-68.00', 404],
    ['/forecast/area?bounds=179,-38,-179,-36', 400],
    ['/forecast/area?bounds=164,-54,186,-28', 400],
  ])('refuses %s with %i', async (path, expectedStatus) => {
    expect((await server.sendRequest('GET', path)).status).toBe(expectedStatus);
  });

  it('logs neither answered nor refused requests', async () => {
    server.logLines.length = 0;
    for (const query of ['?cell=-36.75,175.00', '?cell=1', '/area?bounds=175,-37,176,-36']) {
      await server.sendRequest('GET', `/forecast${query}`);
    }
    expect(server.logLines).toEqual([]);
  });
});
