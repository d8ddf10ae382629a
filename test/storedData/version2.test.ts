import { readGridFile } from '@fishing-chart/core/chart/gridFile';
import { DepthGrid } from '@fishing-chart/core/chart/DepthGrid';
import { GRID_TILE_SIZE } from '@fishing-chart/core/chart/lattice';
import { getCellAt } from '@fishing-chart/core/forecast/cells';
import { toPoint } from '@fishing-chart/core/routing/point';
import { beforeEach, expect, test } from 'vitest';
import type { NodePhone } from '../support/NodePhone';
import { launchSnapshotPhone } from './openSnapshot';

const ISLAND_CELL = getCellAt({ lat: -36.795, lon: 174.815 });
const PILE_POSITION = { lat: -36.807, lon: 174.795 };

let phone: NodePhone;

beforeEach(async () => {
  phone = await launchSnapshotPhone('version2');
});

function getForecastGrid({ root }: NodePhone) {
  return root.deviceStores.conditions.forecasts.findArea(ISLAND_CELL).grid;
}

test('the forecast area decodes to the weather of the version 1 area', async () => {
  const version1Grid = getForecastGrid(await launchSnapshotPhone('version1'));
  expect(getForecastGrid(phone)).toEqual(version1Grid.omitHiddenSwell());
});

test('the depth grid holds a pile', async () => {
  const bytes = await phone.files.readBytes(phone.root.deviceStores.packs.regions[0].paths.grid);
  const grid = new DepthGrid([readGridFile(bytes)]);
  const { x, y } = toPoint(grid.lattice, PILE_POSITION, PILE_POSITION.lon);

  const piles = grid.listPiles(Math.floor(x / GRID_TILE_SIZE), Math.floor(y / GRID_TILE_SIZE));

  expect(piles).toEqual([{ x: expect.closeTo(x, 1), y: expect.closeTo(y, 1) }]);
});

test('the account database holds an unsaved catch form', () => {
  expect(phone.root.accountStores.catchLog.unsavedCatch.form.values).toMatchObject({
    species: 'Gurnard',
    lengthCm: '38',
  });
});
