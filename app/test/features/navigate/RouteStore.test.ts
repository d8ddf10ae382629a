import { DANGER_CELL, LAND_CELL, toDepthCell } from '@fishing-chart/core/chart/gridCell';
import type { Bounds } from '@fishing-chart/core/geo/bounds';
import { getBearingDeg, getDestination } from '@fishing-chart/core/geo/greatCircle';
import type { Position } from '@fishing-chart/core/geo/position';
import { TestLattice } from '@fishing-chart/core/test-support/testGrid';
import { observable, runInAction, when } from 'mobx';
import { describe, expect, it, vi } from 'vitest';
import { KeyValueStore } from '../../../src/data/KeyValueStore';
import { WakeLock } from '../../../src/device/WakeLock';
import type { RoutePlan } from '../../../src/features/navigate/routePlan';
import { RouteStore } from '../../../src/features/navigate/RouteStore';
import { PositionFeed } from '../../../src/features/position/PositionFeed';
import { openMemoryDatabase } from '../../support/nodeSql';
import { createPositionDevice } from '../../support/positionDevice';

const chart = new TestLattice();
/** A shore in the west, a headland from the north down to row 79, and a reef in the east. */
const gridBytes = chart.encodeGrid({
  width: 192,
  height: 128,
  getCell(column, row) {
    if (column < 20 || (column >= 90 && column < 100 && row < 80)) return LAND_CELL;
    return Math.hypot(column - 160, row - 30) < 5 ? DANGER_CELL : toDepthCell(8);
  },
});
const REGION = { bounds: [174.9, -36.2, 175.1, -36] as Bounds, paths: { grid: 'test.grid' } };
const RAMP = chart.toPosition(17, 30);
const REEF = chart.toPosition(160, 30);
const PLAN = { from: RAMP, to: REEF, safeDepthM: 2, spotName: 'Reef', originName: null };

async function createFixture({ regions = [REGION], bytes = gridBytes } = {}) {
  const gps = createPositionDevice();
  const position = await PositionFeed.start(gps.device);
  const keyValues = await KeyValueStore.open(await openMemoryDatabase());
  const packs = observable({ regions });
  const device = {
    clock: gps.clock,
    crashReporter: { reportError: vi.fn() },
    files: { readBytes: vi.fn(async () => bytes) },
    lifecycle: gps.device.lifecycle,
    screen: { setKeepAwake: vi.fn() },
  };
  async function openStore() {
    const opened = await RouteStore.open(device, keyValues, packs, position, new WakeLock(device));
    await when(() => !opened.isSearching);
    return opened;
  }
  const store = await openStore();
  const waitForSearch = () => when(() => !store.isSearching);
  return {
    store,
    device,
    packs,
    openStore,
    waitForSearch,
    async setPlan(changes: Partial<RoutePlan> = {}) {
      await store.setPlan({ ...PLAN, ...changes });
      await waitForSearch();
      return store.route;
    },
    async moveBoat(boat: Position) {
      gps.emitFix(boat);
      await waitForSearch();
    },
  };
}

describe('under way', () => {
  it('follows a ramp-to-reef route without recomputing', async () => {
    const { store, setPlan, moveBoat } = await createFixture();
    const route = await setPlan();
    for (let boat = RAMP, fixCount = 0; !store.hasArrived && fixCount < 1000; fixCount++) {
      await moveBoat(boat);
      boat = getDestination(boat, getBearingDeg(boat, store.progress.nextTurn), 10);
    }
    expect(route).toMatchObject({ hasStartStub: true, hasSpotStub: true });
    expect(store.hasArrived).toBe(true);
    expect(store.route).toBe(route);
  });

  it.each([
    [95, false],
    [105, true],
  ])('at %d m off a leg, recomputes: %s', async (offTrackM, isRecomputed) => {
    const { store, setPlan, moveBoat } = await createFixture();
    const route = await setPlan({
      from: chart.toPosition(30, 110),
      to: chart.toPosition(180, 110),
    });
    await moveBoat(getDestination(chart.toPosition(60, 110), 0, offTrackM));
    expect(store.route !== route).toBe(isRecomputed);
  });

  it('gives the distance and side off the leg', async () => {
    const { store, setPlan, moveBoat } = await createFixture();
    await setPlan({ from: chart.toPosition(30, 110), to: chart.toPosition(180, 110) });
    await moveBoat(getDestination(chart.toPosition(60, 110), 0, 40));
    expect(store.progress).toMatchObject({
      offTrackM: expect.closeTo(40, 0),
      offTrackSide: 'left',
    });
  });

  it('recomputes within 100 m of the leg when the line to the turn is blocked', async () => {
    const { store, setPlan, moveBoat } = await createFixture();
    await setPlan({ from: chart.toPosition(30, 82.5), to: chart.toPosition(180, 82.5) });
    const boat = chart.toPosition(85, 79.2);
    await moveBoat(boat);
    expect(store.route.waypoints[0]).toEqual(boat);
  });

  it('does not recompute beside a stub', async () => {
    const { store, setPlan, moveBoat } = await createFixture();
    const route = await setPlan();
    await moveBoat(getDestination(RAMP, 0, 150));
    expect(store.route).toBe(route);
  });

  it('keeps the route, flagged, when there is none from where the boat has strayed', async () => {
    const { store, setPlan, moveBoat } = await createFixture();
    const route = await setPlan();
    await moveBoat(chart.toPosition(2, 100));
    expect(store.route).toBe(route);
    expect(store.isOffRoute).toBe(true);
  });

  it('finds a route once the boat leaves a start that was too shallow', async () => {
    const { store, setPlan, moveBoat } = await createFixture();
    await setPlan({ from: chart.toPosition(2, 100) });
    expect(store.outcome.status).toBe('start_too_shallow');
    await moveBoat(chart.toPosition(30, 100));
    expect(store.outcome.status).toBe('ok');
  });

  it.each([
    [29, true],
    [31, false],
  ])('at %d m from the spot, has arrived: %s', async (distanceM, expected) => {
    const { store, setPlan, moveBoat } = await createFixture();
    await setPlan();
    await moveBoat(getDestination(REEF, 180, distanceM));
    expect(store.hasArrived).toBe(expected);
  });

  it('keeps the screen awake until the route ends', async () => {
    const { store, device, setPlan } = await createFixture();
    await setPlan();
    await store.endRoute();
    expect(device.screen.setKeepAwake.mock.calls).toEqual([[true], [false]]);
  });
});

describe('a route planned from a spot', () => {
  it('ignores the boat until it is started', async () => {
    const { store, device, setPlan, moveBoat } = await createFixture();
    const route = await setPlan({ originName: 'Ramp' });
    await moveBoat(chart.toPosition(60, 120));
    expect(store.route).toBe(route);
    expect(device.screen.setKeepAwake).not.toHaveBeenCalled();
  });

  it('guides the boat once it is started', async () => {
    const { store, setPlan, moveBoat } = await createFixture();
    await setPlan({ originName: 'Ramp' });
    await moveBoat(RAMP);
    await store.startGuiding();
    expect(store.progress.legIndex).toBe(0);
  });
});

describe('a restart', () => {
  it('restores the route as last recomputed', async () => {
    const { store, setPlan, moveBoat, openStore } = await createFixture();
    await setPlan();
    await moveBoat(chart.toPosition(60, 120));
    expect((await openStore()).route).toEqual(store.route);
  });

  it('does not restore a route that was ended', async () => {
    const { store, setPlan, openStore } = await createFixture();
    await setPlan();
    await store.endRoute();
    expect((await openStore()).plan).toBeNull();
  });
});

describe('searching', () => {
  it('discards a search whose plan was replaced', async () => {
    const { store, setPlan } = await createFixture();
    const to = chart.toPosition(40, 40);
    await Promise.all([setPlan(), setPlan({ to })]);
    expect(store.route.waypoints.at(-1)).toEqual(to);
  });

  it('finds the route once the missing chart is installed', async () => {
    const { store, packs, setPlan, waitForSearch } = await createFixture({ regions: [] });
    await setPlan();
    expect(store.outcome.status).toBe('outside_chart');
    runInAction(() => (packs.regions = [REGION]));
    await waitForSearch();
    expect(store.outcome.status).toBe('ok');
  });

  it('drops an active route that an updated chart blocks', async () => {
    const { store, device, packs, setPlan, waitForSearch } = await createFixture();
    await setPlan();
    const getCell = (column: number) => (column === 120 ? DANGER_CELL : toDepthCell(8));
    device.files.readBytes.mockResolvedValue(
      chart.encodeGrid({ width: 192, height: 128, getCell }),
    );
    runInAction(() => (packs.regions = [{ ...REGION, paths: { grid: 'updated.grid' } }]));
    await waitForSearch();
    expect(store.outcome.status).toBe('no_passage');
  });

  it('does not read a region that is out of range', async () => {
    const farRegion = { bounds: [167, -47, 168, -46] as Bounds, paths: { grid: 'far.grid' } };
    const { device, setPlan } = await createFixture({ regions: [REGION, farRegion] });
    await setPlan();
    expect(device.files.readBytes.mock.calls).toEqual([['test.grid']]);
  });

  it('reports a grid that cannot be read', async () => {
    const { store, device, setPlan } = await createFixture({ bytes: gridBytes.subarray(0, 99) });
    await setPlan();
    expect(store.outcome.status).toBe('chart_unreadable');
    expect(device.crashReporter.reportError).toHaveBeenCalledOnce();
  });
});
