import {
  DANGER_CELL,
  LAND_CELL,
  NO_DATA_CELL,
  toDepthCell,
} from '@fishing-chart/core/chart/gridCell';
import { GRID_TILE_SIZE, toLatticeX, toLatticeY } from '@fishing-chart/core/chart/lattice';
import { getDestination } from '@fishing-chart/core/geo/greatCircle';
import { describe, expect, test } from 'vitest';
import {
  COASTAL_SCALE,
  createFeature,
  createPoint,
  createRectangle,
  HARBOR_SCALE,
} from '../support/layers';
import { renderTestGrid } from '../support/pipeline';

const BOUNDS = [175, -36.55, 175.1, -36.45];
const WEST_HALF = [175, -36.55, 175.05, -36.45];
const CENTER = { lat: -36.5, lon: 175.05 };
const SEA = { 'depth-area-polygon': [createRectangle(BOUNDS, { drval1: 10, drval2: 20 })] };
const SEA_CELL = toDepthCell(10);

/** Creates a feature about 1 m across, of the geometry type that the layer's name states. */
function createSmallFeature(layerName, properties) {
  const { lat, lon } = CENTER;
  if (layerName.endsWith('points')) return createPoint(lon, lat, properties);
  if (layerName.endsWith('polygon'))
    return createRectangle([lon, lat, lon + 1e-5, lat + 1e-5], properties);
  return createFeature(
    'LineString',
    [
      [lon, lat],
      [lon + 1e-5, lat],
    ],
    properties,
  );
}

function renderHarborGrid(layers) {
  return renderTestGrid({ [HARBOR_SCALE]: { ...SEA, ...layers } }, BOUNDS);
}

test.each([
  ['land-area-polygon', {}, LAND_CELL],
  ['land-area-polyline', {}, LAND_CELL],
  ['land-area-points', {}, LAND_CELL],
  ['shoreline-construction-polyline', { catslc: '6' }, LAND_CELL],
  ['pontoon-polygon', {}, LAND_CELL],
  ['underwater-awash-rock-points', { valsou: 15, watlev: '3' }, DANGER_CELL],
  ['seabed-area-polygon', { natsur: '9', watlev: '4' }, DANGER_CELL],
  ['depth-area-polygon', { drval1: -1, drval2: 0 }, DANGER_CELL],
  ['depth-area-polygon', { drval1: null }, DANGER_CELL],
  ['marine-farm-culture-polygon', {}, DANGER_CELL],
  ['unsurveyed-area-polygon', {}, DANGER_CELL],
  ['wreck-points', { valsou: null }, DANGER_CELL],
  ['wreck-points', { valsou: 1.2, watlev: '4' }, DANGER_CELL],
  ['obstruction-polyline', {}, DANGER_CELL],
  ['fishing-facility-polyline', {}, DANGER_CELL],
  ['wreck-points', { valsou: 6.5 }, toDepthCell(6.5)],
  ['obstruction-polygon', { valsou: 4 }, toDepthCell(4)],
  ['dredged-area-polygon', { drval1: 7 }, toDepthCell(7)],
  ['sounding-points', { depth: 3.27 }, toDepthCell(3.2)],
  ['sounding-points', { depth: 18 }, SEA_CELL],
  ['seabed-area-polygon', { natsur: '9', watlev: '3' }, SEA_CELL],
  ['weed-kelp-polygon', {}, SEA_CELL],
  ['bridge-polyline', { verclr: 4 }, SEA_CELL],
  ['beacon-lateral-points', {}, SEA_CELL],
])('%s with %j gives its cell the value %i', async (layerName, properties, expectedCell) => {
  const grid = await renderHarborGrid({
    [layerName]: [...(SEA[layerName] ?? []), createSmallFeature(layerName, properties)],
  });
  expect(grid.getCellAt(CENTER)).toBe(expectedCell);
});

test('a point danger blocks every cell within 25 m, and none a cell diagonal further', async () => {
  const grid = await renderHarborGrid({
    'underwater-awash-rock-points': [createPoint(CENTER.lon, CENTER.lat)],
  });
  for (let bearingDeg = 0; bearingDeg < 360; bearingDeg += 5) {
    expect(grid.getCellAt(getDestination(CENTER, bearingDeg, 25))).toBe(DANGER_CELL);
    expect(grid.getCellAt(getDestination(CENTER, bearingDeg, 62))).toBe(SEA_CELL);
  }
});

test.each([
  ['bridge-polyline', 'bridge'],
  ['cable-overhead-polyline', 'cable'],
  ['pipeline-overhead-polyline', 'pipeline'],
])('%s is stored as an overhead %s', async (layerName, kind) => {
  const grid = await renderHarborGrid({
    [layerName]: [createSmallFeature(layerName, { verclr: 4 })],
  });
  const x = toLatticeX(grid.lattice, CENTER.lon);
  const y = toLatticeY(grid.lattice, CENTER.lat);
  const [overhead] = grid.findOverheads({ minX: x, minY: y, maxX: x, maxY: y });
  expect(overhead.readOverhead()).toMatchObject({ kind, clearanceM: 4 });
});

describe('piles', () => {
  /** Returns the piles in the tile of `CENTER`, in cells from `CENTER`. */
  async function renderPiles(layerName, feature) {
    const grid = await renderHarborGrid({ [layerName]: [feature] });
    const x = toLatticeX(grid.lattice, CENTER.lon);
    const y = toLatticeY(grid.lattice, CENTER.lat);
    return grid
      .listPiles(Math.floor(x / GRID_TILE_SIZE), Math.floor(y / GRID_TILE_SIZE))
      .map((pile) => ({ x: pile.x - x, y: pile.y - y }));
  }

  test.each([
    ['pile-points', {}],
    ['beacon-lateral-points', {}],
    ['pylon-bridge-support-points', {}],
    ['mooring-warping-facility-points', { catmor: '1' }],
  ])('%s with %j is stored at its exact position', async (layerName, properties) => {
    expect(await renderPiles(layerName, createSmallFeature(layerName, properties))).toEqual([
      { x: expect.closeTo(0), y: expect.closeTo(0) },
    ]);
  });

  test('a buoy is not stored', async () => {
    expect(await renderPiles('buoy-lateral-points', createPoint(CENTER.lon, CENTER.lat))).toEqual(
      [],
    );
  });

  test('a pylon with an outline of 40 m is stored as piles at most 5 m apart', async () => {
    const { lat, lon } = CENTER;
    const pylon = createRectangle([lon, lat, lon + 1e-4, lat + 1e-4]);
    expect((await renderPiles('pylon-bridge-support-polygon', pylon)).length).toBeGreaterThan(8);
  });
});

describe('missing data', () => {
  function renderGridWithGap(gapDeg) {
    const eastHalf = [175.05 + gapDeg, -36.55, 175.1, -36.45];
    return renderHarborGrid({
      'depth-area-polygon': [WEST_HALF, eastHalf].map((bounds) =>
        createRectangle(bounds, { drval1: 10 }),
      ),
    });
  }

  test('a gap of 1 m between depth areas has no data', async () => {
    expect((await renderGridWithGap(1.1e-5)).getCellAt(CENTER)).toBe(NO_DATA_CELL);
  });

  test('a sliver of 5 cm between adjoining charts is passable', async () => {
    expect((await renderGridWithGap(5e-7)).getCellAt(CENTER)).toBe(SEA_CELL);
  });

  test('a sounding outside every depth area does not make its cell passable', async () => {
    const grid = await renderHarborGrid({
      'depth-area-polygon': [],
      'sounding-points': [createPoint(CENTER.lon, CENTER.lat, { depth: 20 })],
    });
    expect(grid.getCellAt(CENTER)).toBe(NO_DATA_CELL);
  });
});

describe('scale bands', () => {
  const INSIDE_HARBOR = { lat: -36.5, lon: 175.02 };
  const OUTSIDE_HARBOR = { lat: -36.5, lon: 175.08 };
  const COASTAL_LAYERS = {
    'depth-area-polygon': [createRectangle(BOUNDS, { drval1: 5 })],
    'underwater-awash-rock-points': [createPoint(INSIDE_HARBOR.lon, INSIDE_HARBOR.lat)],
  };

  function renderQuiltedGrid(coverage) {
    const harborLayers = {
      'depth-area-polygon': [createRectangle(WEST_HALF, { drval1: 10 })],
      'coverage-polygon': coverage,
      'underwater-awash-rock-points': [],
    };
    return renderTestGrid(
      { [COASTAL_SCALE]: COASTAL_LAYERS, [HARBOR_SCALE]: harborLayers },
      BOUNDS,
    );
  }

  test('the detailed band replaces the coarse one within its coverage', async () => {
    const grid = await renderQuiltedGrid([createRectangle(WEST_HALF, { catcov: '1' })]);
    expect(grid.getCellAt(INSIDE_HARBOR)).toBe(SEA_CELL);
    expect(grid.getCellAt(OUTSIDE_HARBOR)).toBe(toDepthCell(5));
  });

  test('a cell on the edge between bands takes the lesser depth', async () => {
    const grid = await renderQuiltedGrid([createRectangle(WEST_HALF, { catcov: '1' })]);
    expect(grid.getCellAt(CENTER)).toBe(toDepthCell(5));
  });

  test('a "no coverage" polygon hides nothing', async () => {
    const grid = await renderQuiltedGrid([createRectangle(BOUNDS, { catcov: '2' })]);
    expect(grid.getCellAt(OUTSIDE_HARBOR)).toBe(toDepthCell(5));
  });

  test.each([
    'underwater-awash-rock-points',
    'wreck-points',
    'obstruction-points',
    'marine-farm-culture-points',
  ])('a detailed band with no %s layer keeps those of the coarse band', async (layerName) => {
    const coastalLayers = { ...SEA, [layerName]: [createSmallFeature(layerName, {})] };
    const grid = await renderTestGrid(
      { [COASTAL_SCALE]: coastalLayers, [HARBOR_SCALE]: SEA },
      BOUNDS,
    );
    expect(grid.getCellAt(CENTER)).toBe(DANGER_CELL);
  });

  test('a band with no coverage layer covers its depth areas', async () => {
    expect((await renderQuiltedGrid([])).getCellAt(INSIDE_HARBOR)).toBe(SEA_CELL);
  });
});

test.each([180.05, -179.95])(
  'a depth area from 179.95° to %f° spans the antimeridian',
  async (east) => {
    const layers = {
      'depth-area-polygon': [createRectangle([179.95, -44.05, east, -43.95], { drval1: 10 })],
    };
    const grid = await renderTestGrid({ [HARBOR_SCALE]: layers }, [179.9, -44.1, 180.1, -43.9]);
    const cells = [179.92, 179.97, 180, -179.97, -179.92].map((lon) =>
      grid.getCellAt({ lat: -44, lon }),
    );
    expect(cells).toEqual([NO_DATA_CELL, SEA_CELL, SEA_CELL, SEA_CELL, NO_DATA_CELL]);
  },
);
