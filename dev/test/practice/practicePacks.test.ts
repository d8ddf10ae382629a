import { readCatalogue } from '@fishing-chart/charts/packs/packDirectory';
import { readGridFile } from '@fishing-chart/core/chart/gridFile';
import { getDestination, getDistanceM } from '@fishing-chart/core/geo/greatCircle';
import type { Position } from '@fishing-chart/core/geo/position';
import { searchRoute } from '@fishing-chart/core/routing/searchRoute';
import { completeSteps } from '@fishing-chart/core/routing/steps';
import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { DEFAULT_BOAT_POSITION, HEADLAND_PASSAGE } from '../../src/practice/practicePositions';
import { preparePacks } from '../../src/practice/preparePacks';
import { listGridPaths } from '../../src/routing/gridPaths';

const packsDirectory = await preparePacks();
const grids = (await listGridPaths(packsDirectory)).map((path) => readGridFile(readFileSync(path)));
const { start, target } = HEADLAND_PASSAGE;

function findRoute(from: Position, to: Position, safeDepthM: number) {
  return completeSteps(searchRoute(grids, { from, to, safeDepthM }));
}

it('says on each region that the depths are invented', async () => {
  const { regions } = await readCatalogue(packsDirectory);
  const notice = expect.stringContaining('depths are invented');
  expect(regions).toMatchObject([{ notice }, { notice }]);
});

it.each([
  [3, 'ok'],
  [3.1, 'no_passage'],
  [5, 'no_passage'],
])('answers the headland passage at %f m with %s', (safeDepthM, expectedStatus) => {
  expect(findRoute(start, target, safeDepthM).status).toBe(expectedStatus);
});

it('puts the headland between the ends of the passage', () => {
  expect(findRoute(start, target, 2).distanceM).toBeGreaterThan(2 * getDistanceM(start, target));
});

it.each([start, target])('has 5 m of water around $lat, $lon', (position) => {
  expect(findRoute(position, getDestination(position, 340, 300), 5).waypoints).toHaveLength(2);
});

it('has clear water for 1 nm north of the default boat position', () => {
  const destination = getDestination(DEFAULT_BOAT_POSITION, 0, 1852);
  expect(findRoute(DEFAULT_BOAT_POSITION, destination, 5).waypoints).toHaveLength(2);
});

it('joins its two regions', () => {
  expect(findRoute(DEFAULT_BOAT_POSITION, { lat: -36.73, lon: 175.1 }, 5).status).toBe('ok');
});
