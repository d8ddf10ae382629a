import { encodeAreaFile } from '@fishing-chart/core/forecast/areaFile';
import { getCellAt } from '@fishing-chart/core/forecast/cells';
import { createTestGrid } from '@fishing-chart/core/test-support/forecastGrid';
import { encodeTidesFile } from '@fishing-chart/core/tides/tidesFile';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@fishing-chart/core/time/durations';
import { observable, runInAction, when } from 'mobx';
import { beforeEach, describe, expect, it } from 'vitest';
import { ApiClient } from '../../../src/data/ApiClient';
import { KeyValueStore } from '../../../src/data/KeyValueStore';
import { describeCondition } from '../../../src/features/conditions/describeConditions';
import {
  describeForecastStatus,
  describeSources,
} from '../../../src/features/conditions/describeSources';
import { openConditions } from '../../../src/features/conditions/openConditions';
import { Outlook } from '../../../src/features/conditions/Outlook';
import { ManualClock } from '../../support/ManualClock';
import { openMemoryDatabase } from '../../support/nodeSql';

const START_MS = Date.UTC(2027, 0, 8, 5);
const REGION = { bounds: [174.7, -36.9, 175.2, -36.6] };
const GULF = { lat: -36.7, lon: 175 };
/** Its cell is land in the wave model. */
const HARBOUR = { lat: -36.83, lon: 174.77 };
const BLUFF = { lat: -46.6, lon: 169.4 };
const PREFERENCES = { maxWindKn: 15, maxSwellM: 1.5, depthUnit: 'm', speedUnit: 'kn' };

/** North Port serves the map's northern half, and the others' tide is the reverse of its own. */
function createTidesFile() {
  const tables = ['North Port', 'South Port', 'Other Port'].map((name, stationIndex) => ({
    name,
    turns: [0, 1, 2, 3].map((index) => ({
      timeMs: START_MS + (index * 6 - 3) * HOUR_MS,
      ...((index + Math.sign(stationIndex)) % 2
        ? { type: 'high', heightM: 3 }
        : { type: 'low', heightM: 1 }),
    })),
  }));
  const stations = tables.map(({ name }) => ({ name, ...GULF, correction: null }));
  const openWater = { openWaterMap: 0, openWaterOffsets: [{ row: 1, column: 1 }] };
  return encodeTidesFile({ stations, stationMap: [1, 1, 0, 0], ...openWater }, tables);
}

function replyWithArea(url) {
  const bounds = new URL(url).searchParams.get('bounds').split(',').map(Number);
  const grid = createTestGrid(bounds, runMs, ({ lon }) =>
    lon === 174.75 ? { swellM: null, windKn: 5 } : {},
  );
  return new Response(encodeAreaFile(grid));
}

function failWithoutSignal() {
  throw new TypeError('Network request failed');
}

let database, clock, packs, conditions, reply, requestUrls, runMs, notifyConnectivity;

async function launchApp(nowMs = START_MS) {
  clock = new ManualClock(nowMs);
  const device = {
    clock,
    crashReporter: { reportError: (error) => expect.unreachable(error) },
    files: { readBytes: async () => createTidesFile() },
    lifecycle: { watchForeground: () => {} },
    network: {
      serverUrl: 'https://chart.example',
      watchConnectivity: (listener) => (notifyConnectivity = listener),
      async fetch(url) {
        requestUrls.push(url);
        return reply(url);
      },
    },
  };
  const keyValues = await KeyValueStore.open(database);
  conditions = await openConditions({
    api: new ApiClient(device),
    database,
    device,
    keyValues,
    packs,
  });
  await waitForRefresh();
}

function waitForRefresh() {
  return when(() => !conditions.forecasts.isRefreshing);
}

function createOutlook(position = GULF) {
  return new Outlook(conditions, PREFERENCES, position);
}

function getStatus(position) {
  return describeForecastStatus(conditions, createOutlook(position));
}

beforeEach(async () => {
  database = await openMemoryDatabase();
  packs = observable({ regions: [REGION], basePack: { paths: { tides: 'tides.bin' } } });
  reply = replyWithArea;
  requestUrls = [];
  runMs = Date.UTC(2027, 0, 8);
});

describe('the forecast cache', () => {
  it('fetches a downloaded region in one request', async () => {
    await launchApp();
    conditions.forecasts.watchBounds([GULF.lon, GULF.lat, GULF.lon, GULF.lat]);
    await waitForRefresh();
    expect(requestUrls).toEqual([
      'https://chart.example/forecast/area?bounds=174.25,-37.5,175.75,-36',
    ]);
  });

  it('fetches a region as soon as it is installed', async () => {
    await launchApp();
    runInAction(() => (packs.regions = [REGION, { bounds: [169, -47, 169.5, -46.5] }]));
    await waitForRefresh();
    expect(createOutlook(BLUFF).hours).toHaveLength(121);
  });

  it('fetches a view that opened during a refresh that then failed', async () => {
    await launchApp();
    reply = (url) => (url.includes('bounds=168,') ? replyWithArea(url) : failWithoutSignal());
    const closeFirstView = conditions.forecasts.watchBounds([178, -40, 178, -40]);
    closeFirstView();
    conditions.forecasts.watchBounds([BLUFF.lon, BLUFF.lat, BLUFF.lon, BLUFF.lat]);
    await expect.poll(() => createOutlook(BLUFF).hours, { timeout: 10_000 }).toHaveLength(121);
  });

  it('asks for a fixed block, not the position, outside the regions', async () => {
    await launchApp();
    conditions.forecasts.watchBounds([BLUFF.lon, BLUFF.lat, BLUFF.lon, BLUFF.lat]);
    await waitForRefresh();
    expect(requestUrls[1]).toMatch(/bounds=168,-48,170.75,-45.25$/);
  });

  it.each([
    [5, 'Updated 5 h ago · Test model run Fri 13:00', false],
    [7, 'Updated 7 h ago · Test model run Fri 13:00 · may be out of date', true],
    [119, 'Updated 119 h ago · Test model run Fri 13:00 · may be out of date', true],
    [121, 'Forecast needs signal.', true],
  ])('after a restart %i h later with no signal, says "%s"', async (hours, text, isWarning) => {
    await launchApp();
    reply = failWithoutSignal;
    await launchApp(START_MS + hours * HOUR_MS);
    expect(getStatus()).toEqual({ text, isWarning });
  });

  it('has no hours beyond the end of an old run', async () => {
    await launchApp();
    reply = failWithoutSignal;
    await launchApp(runMs + 4 * DAY_MS);
    expect(createOutlook().hours).toHaveLength(49);
  });

  it('warns of an old run even when it was just fetched', async () => {
    runMs -= DAY_MS;
    await launchApp();
    expect(getStatus()).toMatchObject({
      text: expect.stringContaining('just now'),
      isWarning: true,
    });
  });

  it('refreshes every three hours, and not in between', async () => {
    await launchApp();
    await clock.advance(3 * HOUR_MS - MINUTE_MS);
    expect(requestUrls).toHaveLength(1);
    await clock.advance(MINUTE_MS);
    expect(requestUrls).toHaveLength(2);
  });

  it('retries as soon as signal returns', async () => {
    reply = failWithoutSignal;
    await launchApp();
    reply = replyWithArea;
    notifyConnectivity(true);
    await waitForRefresh();
    expect(getStatus().text).toMatch(/^Updated just now/);
  });

  it('keeps its forecast when a captive portal answers', async () => {
    await launchApp();
    reply = () => new Response('<html>Marina Wi-Fi</html>');
    await launchApp(START_MS + 4 * HOUR_MS);
    expect(getStatus().text).toMatch(/^Updated 4 h ago/);
  });
});

describe('swell in a harbour', () => {
  beforeEach(() => launchApp());

  it('is missing, and gives no windows, while no open water is known', () => {
    const outlook = createOutlook(HARBOUR);
    expect(describeCondition('swell', outlook, START_MS, PREFERENCES).figure).toBe('No data');
    expect(outlook.windows).toEqual([]);
  });

  it('comes from open water, with the harbour’s own wind, and says so', async () => {
    await conditions.tides.loadAtlas();
    const outlook = createOutlook(HARBOUR);
    expect(outlook.hours[0]).toMatchObject({ windKn: 5, swellM: 0.8 });
    expect(describeSources(outlook, START_MS)).toContain('Swell is for open water 22.7 nm NNE.');
  });
});

describe('swell in a cell that has waves', () => {
  beforeEach(async () => {
    await launchApp();
    await conditions.tides.loadAtlas();
  });

  it('is the cell’s own', () => {
    expect(createOutlook().forecast.openWaterPosition).toBeNull();
  });

  it('comes from the position’s own sea when the cell’s center is across a peninsula', () => {
    const northSea = { lat: -36.5, lon: 175 };
    conditions.tides.atlas.findOpenWaterCell = ({ lat }) =>
      getCellAt(lat > -36.72 ? northSea : GULF);
    expect(createOutlook().forecast.openWaterPosition).toEqual(northSea);
  });
});

it('does not rate a window by a bite period that has ended', async () => {
  await launchApp();
  const noonMs = Date.parse('2027-01-09T12:00+13:00');
  const { endMs } = createOutlook().bitePeriods.find(({ startMs }) => startMs > noonMs);
  await launchApp(endMs + MINUTE_MS);
  expect(createOutlook().windows.map(({ bestBite }) => bestBite?.endMs)).not.toContain(endMs);
});

describe('tides', () => {
  beforeEach(async () => {
    reply = failWithoutSignal;
    await launchApp();
  });

  async function chooseOtherPort() {
    await conditions.tides.loadAtlas();
    const [northPort, , otherPort] = conditions.tides.atlas.stations;
    await conditions.tides.chooseStation(northPort, otherPort);
  }

  it('give the phase with no signal', async () => {
    expect(await conditions.tides.findPhase(GULF, START_MS)).toBe('rising');
  });

  it('use the chosen station after a restart', async () => {
    await chooseOtherPort();
    await launchApp();
    expect(await conditions.tides.findPhase(GULF, START_MS)).toBe('falling');
  });

  it('do not use the chosen station on another coast', async () => {
    await chooseOtherPort();
    expect(conditions.tides.findTides(BLUFF).station.name).toBe('South Port');
  });

  it('say when the tables end', async () => {
    await conditions.tides.loadAtlas();
    expect(describeSources(createOutlook(), START_MS + DAY_MS)).toContain(
      'North Port end on 9 Jan 2027 at 09:00',
    );
  });
});

describe('the selected time', () => {
  beforeEach(() => launchApp(START_MS + 20 * MINUTE_MS));

  it('steps to whole hours, and back no further than now', () => {
    const timesMs = [1, -1, -1].map((direction) => {
      conditions.time.stepHour(direction);
      return conditions.time.timeMs;
    });
    expect(timesMs).toEqual([START_MS + HOUR_MS, clock.now(), clock.now()]);
  });

  it('follows the clock once it has passed', async () => {
    conditions.time.stepHour(1);
    await clock.advance(HOUR_MS);
    expect(conditions.time.timeMs).toBe(clock.now());
  });
});
