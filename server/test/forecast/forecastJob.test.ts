import { getCellAt, getCellRange } from '@fishing-chart/core/forecast/cells';
import { HOUR_MS } from '@fishing-chart/core/time/durations';
import { afterAll, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { openDatabase } from '../../src/database/database';
import { startForecastJob, updateForecast } from '../../src/forecast/forecastJob';
import { findGrid, replaceRun } from '../../src/forecast/forecastQueries';
import { createGfsSource } from '../../src/forecast/gfs/gfsSource';
import {
  FAKE_GFS_BOUNDS,
  FakeGfsServer,
  listGfsFields,
  writeGribFile,
} from '../support/FakeGfsServer';
import { createTestDatabase } from '../support/testDatabase';

const FIRST_RUN_MS = Date.UTC(2027, 0, 8, 0);
const SECOND_RUN_MS = Date.UTC(2027, 0, 8, 6);
const SEA_POSITION = { lat: -37, lon: 179.5 };

const gfsServer = new FakeGfsServer();
let testDatabase, database, source, firstGrid, errors;

function createDependencies(runMs) {
  const now = () => runMs + 5 * HOUR_MS;
  return { database, source, now, reportError: (error) => errors.push(error.message) };
}

function findStoredGrid() {
  return findGrid(database, getCellRange(FAKE_GFS_BOUNDS));
}

function getWeather(hour, position = SEA_POSITION) {
  return firstGrid.getWeather(getCellAt(position), FIRST_RUN_MS + hour * HOUR_MS);
}

beforeAll(async () => {
  testDatabase = await createTestDatabase();
  database = openDatabase(testDatabase.url);
  source = createGfsSource(await gfsServer.start());
  errors = [];
  await updateForecast(createDependencies(FIRST_RUN_MS));
  expect(errors).toEqual([]);
  firstGrid = await findStoredGrid();
});

beforeEach(async () => {
  errors = [];
  gfsServer.requests.length = 0;
  gfsServer.intercept = () => {};
  await replaceRun(database, firstGrid);
});

afterAll(async () => {
  gfsServer.stop();
  await database.destroy();
  await testDatabase.drop();
});

describe('a stored run', () => {
  it('has the weather in knots, meters and "from" directions', () => {
    expect(getWeather(50)).toEqual({
      windKn: 19,
      windDirDeg: 270,
      gustKn: 25,
      swellM: 6,
      swellPeriodS: 7,
      swellDirDeg: 0,
      primarySwellM: 0.8,
      primarySwellPeriodS: 12,
      primarySwellDirDeg: 220,
      rainMm: 0.5,
    });
  });

  it('has the cells east of the antimeridian', () => {
    expect(getWeather(1, { lat: -37, lon: -179.5 }).windKn).toBe(39);
  });

  it('raises a gust that is below the mean wind', () => {
    expect(getWeather(0).gustKn).toBe(19);
  });

  it('has hourly rain across bucket resets and three-hourly steps', () => {
    const rainMm = Array.from({ length: 145 }, (_, hour) => getWeather(hour).rainMm);
    expect(rainMm).toEqual([null, ...Array(144).fill(0.5)]);
  });

  it('interpolates the hours between three-hourly steps', () => {
    expect([120, 121, 122, 123].map((hour) => getWeather(hour).swellM)).toEqual([
      13, 13.1, 13.2, 13.3,
    ]);
  });

  it('has null waves, not zero, over land', () => {
    expect(getWeather(5, { lat: -37, lon: 178.5 })).toMatchObject({ windKn: 19, swellM: null });
  });
});

describe('updateForecast', () => {
  function changeField(parameter, changes) {
    return (request, response) => {
      const fields = listGfsFields(request).map((field) =>
        field.parameter === parameter ? { ...field, ...changes } : field,
      );
      response.end(writeGribFile(fields));
    };
  }

  it('makes no request when the newest run is stored', async () => {
    await updateForecast(createDependencies(FIRST_RUN_MS));
    expect(gfsServer.requests).toEqual([]);
  });

  it('keeps the last run, without an error, while the new waves are late', async () => {
    gfsServer.intercept = ({ product, hour }, response) =>
      product === 'wave' && hour > 60 && response.writeHead(404).end();
    await updateForecast(createDependencies(SECOND_RUN_MS));

    expect((await findStoredGrid()).header.runMs).toBe(FIRST_RUN_MS);
    expect(gfsServer.requests).toHaveLength(2);
    expect(errors).toEqual([]);
  });

  it.each([
    ['a missing step', (_, response) => response.writeHead(404).end(), /is missing/],
    ['a server error', (_, response) => response.writeHead(500).end(), /HTTP 500/],
    ['an HTML page', (_, response) => response.end('<html>Over rate limit</html>'), /not GRIB/],
    ['an empty file', (_, response) => response.end(), /no UGRD/],
    [
      'a truncated file',
      (request, response) => response.end(writeGribFile(listGfsFields(request)).subarray(0, -9)),
      /truncated/,
    ],
    ['a field of another run', changeField('10/0/3', { runMs: FIRST_RUN_MS }), /no HTSGW/],
    ['a field of another step', changeField('0/2/22', { hour: 9 }), /no GUST/],
    ['a field of another area', changeField('0/2/3', { bounds: [10, 10, 11, 11] }), /not cover/],
    ['an impossible value', changeField('0/2/2', { getValue: () => 300 }), /impossible/],
    ['masked wind', changeField('0/2/2', { getValue: () => NaN }), /only 0 of/],
  ])('keeps the last run when the new one has %s', async (_, injectFailure, expectedError) => {
    gfsServer.intercept = (request, response) =>
      request.hour === 2 && injectFailure(request, response);
    await updateForecast(createDependencies(SECOND_RUN_MS));

    const storedGrid = await findStoredGrid();
    expect(storedGrid.header).toEqual(firstGrid.header);
    expect(Buffer.compare(storedGrid.codes, firstGrid.codes)).toBe(0);
    expect(errors).toEqual([expect.stringMatching(expectedError)]);
  });

  it('retries a dropped connection and replaces the run', async () => {
    gfsServer.intercept = (_, response) => gfsServer.requests.length === 20 && response.destroy();
    await updateForecast(createDependencies(SECOND_RUN_MS));

    expect((await findStoredGrid()).header.runMs).toBe(SECOND_RUN_MS);
  });

  it('takes the run before when the newest is late', async () => {
    gfsServer.intercept = ({ runMs }, response) =>
      runMs > SECOND_RUN_MS && response.writeHead(403).end();
    await updateForecast(createDependencies(SECOND_RUN_MS + 6 * HOUR_MS));

    expect((await findStoredGrid()).header.runMs).toBe(SECOND_RUN_MS);
  });

  it('does nothing while another process holds the lock', async () => {
    gfsServer.intercept = () => new Promise(() => {});
    const otherDatabase = openDatabase(testDatabase.url);
    const stopOtherJob = startForecastJob({
      ...createDependencies(SECOND_RUN_MS),
      database: otherDatabase,
    });
    await vi.waitUntil(() => gfsServer.requests.length === 1, { timeout: 30_000 });

    await updateForecast(createDependencies(SECOND_RUN_MS));
    await stopOtherJob();
    await otherDatabase.destroy();

    expect(gfsServer.requests).toHaveLength(1);
  });
});
