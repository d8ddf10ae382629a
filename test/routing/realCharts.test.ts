import { buildCharts } from '@fishing-chart/charts/buildCharts';
import { renderGrid } from '@fishing-chart/charts/pipeline/renderRegion';
import { ingestPath } from '@fishing-chart/charts/test-support/pipeline';
import { rewriteAsLinzLayers } from '@fishing-chart/charts/test-support/rewriteAsLinzLayers';
import type { RegionPack } from '@fishing-chart/core/api/catalogue';
import { DepthGrid } from '@fishing-chart/core/chart/DepthGrid';
import { readGridFile, type GridFile } from '@fishing-chart/core/chart/gridFile';
import { wrapLongitude } from '@fishing-chart/core/geo/antimeridian';
import { getDestination, getDistanceM } from '@fishing-chart/core/geo/greatCircle';
import { METERS_PER_NM } from '@fishing-chart/core/geo/units';
import { getProgress, hasArrived, needsNewRoute } from '@fishing-chart/core/routing/guidance';
import { isLineSafe } from '@fishing-chart/core/routing/isLineSafe';
import type { Route, RouteRequest } from '@fishing-chart/core/routing/route';
import { searchRoute } from '@fishing-chart/core/routing/searchRoute';
import { completeSteps } from '@fishing-chart/core/routing/steps';
import { findReferenceData } from '@fishing-chart/core/test-support/referenceData';
import { readRouteCases, type RouteCase } from '@fishing-chart/dev/routing/routeCases';
import { steerBoat } from '@fishing-chart/dev/routing/steerBoat';
import fc from 'fast-check';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beforeAll, describe, expect, it } from 'vitest';
import { MarginCheck } from './MarginCheck';
import { readSourceFeatures, STRUCTURE_CLASSES } from './readSourceFeatures';
import { SourceChart } from './SourceChart';

const RANDOM_ROUTE_COUNT = 500;
const FOLLOWED_ROUTE_COUNT = 30;
const referenceData = findReferenceData();

function listCheckedWaypoints({ waypoints, hasStartStub, hasSpotStub }: Route) {
  return waypoints.slice(hasStartStub ? 1 : 0, hasSpotStub ? -1 : undefined);
}

describe.skipIf(!referenceData).each([
  { coast: 'tauranga', maxRangeM: 5_000 },
  { coast: 'aleutians', maxRangeM: 150_000 },
  { coast: 'maine', maxRangeM: 60_000 },
])('routes on the chart of $coast', ({ coast, maxRangeM }) => {
  let region: RegionPack;
  let gridBytes: Buffer;
  let files: GridFile[];
  let sourceChart: SourceChart;
  let cases: RouteCase[];

  beforeAll(async () => {
    const sourcePath = join(referenceData, 'charts', coast);
    const outputDirectory = await mkdtemp(join(tmpdir(), 'routing-'));
    const regions = { id: coast, name: coast };
    [region] = (await buildCharts({ sourcePaths: [sourcePath], outputDirectory, regions })).regions;
    gridBytes = await readFile(join(outputDirectory, region.files.grid.name));
    files = [readGridFile(gridBytes)];
    await rm(outputDirectory, { recursive: true });
    sourceChart = new SourceChart(await readSourceFeatures(sourcePath));
    cases = await readRouteCases(join(referenceData, 'routes', `${coast}.json`));
  });

  function findRoutes<Request extends RouteRequest>(requests: Request[], maxCount = Infinity) {
    const found: { request: Request; route: Route }[] = [];
    for (const request of requests) {
      const route = completeSteps(searchRoute(files, request));
      if (route.status === 'ok') found.push({ request, route });
      if (found.length === maxCount) break;
    }
    return found;
  }

  /** Starts lie beside charted features, where the dangers are. */
  function createRandomRequests(): RouteRequest[] {
    const randomInteger = (min: number, max: number) => fc.noBias(fc.integer({ min, max }));
    const choices = fc.record({
      featureIndex: randomInteger(0, sourceChart.features.length - 1),
      offsetM: randomInteger(0, 300),
      bearingDeg: randomInteger(0, 359),
      rangeM: randomInteger(300, maxRangeM),
      safeDepthM: fc.oneof(
        fc.constantFrom(0.5, 2, 5, 10),
        randomInteger(5, 300).map((step) => step / 10),
      ),
    });
    return fc.sample(choices, 40 * RANDOM_ROUTE_COUNT).map((choice) => {
      const [lon, lat] = sourceChart.features[choice.featureIndex].paths[0];
      const from = getDestination({ lat, lon: wrapLongitude(lon) }, 90, choice.offsetM);
      return {
        from,
        to: getDestination(from, choice.bearingDeg, choice.rangeM),
        safeDepthM: choice.safeDepthM,
      };
    });
  }

  /** The straight line of each request passes through a structure. */
  function createStructureRequests(): RouteRequest[] {
    return sourceChart.features
      .filter(({ objectClass }) => STRUCTURE_CLASSES.includes(objectClass))
      .flatMap(({ paths: [[lon, lat]] }) =>
        [0, 60, 120].map((bearingDeg) => ({
          from: getDestination({ lat, lon: wrapLongitude(lon) }, bearingDeg, 300),
          to: getDestination({ lat, lon: wrapLongitude(lon) }, bearingDeg + 180, 300),
          safeDepthM: 0.5,
        })),
      );
  }

  function listDangers({ request, route }: { request: RouteRequest; route: Route }) {
    return sourceChart
      .findDangers(listCheckedWaypoints(route), request.safeDepthM)
      .map((danger) => `${danger} on ${JSON.stringify(request)}`);
  }

  function listMarginViolations({ request, route }: { request: RouteRequest; route: Route }) {
    return new MarginCheck(new DepthGrid(files), request.safeDepthM)
      .findViolations(listCheckedWaypoints(route))
      .map((violation) => JSON.stringify({ ...violation, request }));
  }

  function causesRecompute({ request, route }: { request: RouteRequest; route: Route }) {
    let legIndex = 0;
    for (let boat = request.from; !hasArrived(boat, request.to, false);) {
      const progress = getProgress(route, boat, legIndex);
      const lineToTurn = { ...request, from: boat, to: progress.nextTurn };
      if (needsNewRoute(route, progress, () => isLineSafe(files, lineToTurn))) return true;
      legIndex = progress.legIndex;
      boat = steerBoat(boat, progress.nextTurn, 40).position;
    }
    return false;
  }

  it('gives each reference case its status', () => {
    const statuses = cases.map((routeCase) => completeSteps(searchRoute(files, routeCase)).status);
    expect(statuses).toEqual(cases.map(({ status }) => status));
  });

  it('is at most 5 % over each reference distance', () => {
    const ratios = findRoutes(cases).map(
      ({ request, route }) => route.distanceM / METERS_PER_NM / request.referenceNm,
    );
    expect(Math.max(...ratios)).toBeLessThanOrEqual(1.05);
  });

  it('meets no danger in the source vectors on the reference cases', () => {
    expect(findRoutes(cases).flatMap(listDangers)).toEqual([]);
  });

  it(`meets no danger in the source vectors on ${RANDOM_ROUTE_COUNT} random routes`, () => {
    const routes = findRoutes(createRandomRequests(), RANDOM_ROUTE_COUNT);
    expect(routes).toHaveLength(RANDOM_ROUTE_COUNT);
    expect(routes.flatMap(listDangers)).toEqual([]);
  });

  it('would meet a danger in the source vectors by skipping a detour', () => {
    const detours = findRoutes(cases).filter(
      ({ request, route }) => route.distanceM > 1.1 * getDistanceM(request.from, request.to),
    );
    expect(detours.length).toBeGreaterThan(0);
    for (const { request } of detours) {
      expect(sourceChart.findDangers([request.from, request.to], request.safeDepthM)).not.toEqual(
        [],
      );
    }
  });

  it('keeps 50 m off blocked cells where there is room, on the reference cases', () => {
    expect(findRoutes(cases).flatMap(listMarginViolations)).toEqual([]);
  });

  it('causes no recompute when a boat follows it', () => {
    const routes = findRoutes(createRandomRequests(), FOLLOWED_ROUTE_COUNT);
    expect(routes.filter(causesRecompute)).toEqual([]);
  });

  if (coast === 'maine') {
    it('meets no pile, pylon or beacon on routes that are aimed through them', () => {
      const routes = findRoutes(createStructureRequests());
      expect(routes.length).toBeGreaterThan(500);
      expect(routes.flatMap(listDangers)).toEqual([]);
    });

    // It is here, and not among the builder's tests, so that a run builds Maine only once.
    it('has the same grid when built from LINZ-shaped layers', { timeout: 600_000 }, async () => {
      const layerDirectory = await rewriteAsLinzLayers(join(referenceData, 'charts', coast));
      const { chunks, layers } = await ingestPath(layerDirectory);
      const lattice = { worldSize: files[0].worldSize };
      const actual = renderGrid({ bounds: region.bounds, chunks, layers, lattice });
      expect(Buffer.compare(actual, gridBytes)).toBe(0);
    });
  }

  if (coast === 'tauranga') {
    it('reaches the open sea from beside a hole in the Centre Bank', () => {
      const request = {
        from: { lat: -37.65159, lon: 176.17162 },
        to: { lat: -37.596, lon: 176.188 },
        safeDepthM: 2,
      };
      expect(completeSteps(searchRoute(files, request))).toMatchObject({
        status: 'ok',
        hasStartStub: true,
      });
    });
  }
});
