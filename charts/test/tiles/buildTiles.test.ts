import { MAX_TILE_ZOOM } from '@fishing-chart/core/chart/tileSchema';
import { METERS_PER_DEGREE_LAT, RADIANS_PER_DEGREE } from '@fishing-chart/core/geo/units';
import { describe, expect, test } from 'vitest';
import { getRingArea, getSquaredSegmentDistance } from '../../src/geometry/shape';
import {
  COASTAL_SCALE,
  createFeature,
  createPoint,
  createRectangle,
  HARBOR_SCALE,
} from '../support/layers';
import { renderTestTiles } from '../support/pipeline';

// Inside one tile at every zoom, so that no feature is repeated in a neighbor's buffer.
const BOUNDS = [175, -36.52, 175.06, -36.46];
const WEST_HALF = [175, -36.52, 175.03, -36.46];
const EAST_HALF = [175.03, -36.52, 175.06, -36.46];

function renderHarborTiles(layers, bounds = BOUNDS) {
  return renderTestTiles({ [HARBOR_SCALE]: layers }, bounds);
}

function listDepths(features) {
  return features.map(({ properties }) => properties.depthM ?? properties.minDepthM);
}

function getCoveredFraction(polygons) {
  const rings = polygons.flatMap(({ geometry }) => geometry.coordinates);
  return Math.abs(rings.reduce((sum, ring) => sum + getRingArea(ring.flat()), 0)) / 0.06 ** 2;
}

describe('scale bands', () => {
  const LAYERS = {
    [COASTAL_SCALE]: {
      'depth-area-polygon': [createRectangle(BOUNDS, { drval1: 5 })],
      'sounding-points': [
        createPoint(175.01, -36.5, { depth: 6 }),
        createPoint(175.05, -36.5, { depth: 7 }),
      ],
    },
    [HARBOR_SCALE]: {
      'depth-area-polygon': [createRectangle(WEST_HALF, { drval1: 10 })],
      'sounding-points': [createPoint(175.01, -36.5, { depth: 11 })],
    },
  };

  test('at close zoom the coarse band fills around the detailed one, with no overlap', async () => {
    const depthAreas = (await renderTestTiles(LAYERS, BOUNDS))('depthAreas', MAX_TILE_ZOOM);
    expect(listDepths(depthAreas)).toEqual([10, 5]);
    expect(getCoveredFraction(depthAreas)).toBeCloseTo(1, 3);
  });

  test('a coarse sounding under the detailed band is dropped', async () => {
    const readLayer = await renderTestTiles(LAYERS, BOUNDS);
    expect(listDepths(readLayer('soundings', MAX_TILE_ZOOM))).toEqual([7, 11]);
  });

  test('an overview zoom shows the coarse band alone', async () => {
    expect(listDepths((await renderTestTiles(LAYERS, BOUNDS))('depthAreas', 8))).toEqual([5]);
  });

  test('a detailed band fills the overview zooms where there is no other', async () => {
    const readLayer = await renderHarborTiles(LAYERS[HARBOR_SCALE]);
    for (let zoom = 4; zoom <= MAX_TILE_ZOOM; zoom++) {
      expect(listDepths(readLayer('depthAreas', zoom))).toEqual([10]);
    }
  });
});

describe('adjoining regions', () => {
  const LAYERS = {
    'depth-area-polygon': [createRectangle(BOUNDS, { drval1: 5 })],
    'sounding-points': [createPoint(175.03, -36.5, { depth: 6 })],
  };

  async function readBothRegions(layerName) {
    const regions = [
      await renderHarborTiles(LAYERS, WEST_HALF),
      await renderHarborTiles(LAYERS, EAST_HALF),
    ];
    return regions.flatMap((readLayer) => readLayer(layerName, MAX_TILE_ZOOM));
  }

  test('split a depth area with no gap or overlap', async () => {
    expect(getCoveredFraction(await readBothRegions('depthAreas'))).toBeCloseTo(1, 3);
  });

  test('hold a sounding on their seam once', async () => {
    expect(await readBothRegions('soundings')).toHaveLength(1);
  });
});

describe('a curved edge', () => {
  const CURVE = Array.from({ length: 1501 }, (_, index) => [
    175.03 + 0.002 * Math.sin(index / 23),
    -36.52 + index * 4e-5,
  ]);
  const LAYERS = {
    'depth-contour-polyline': [createFeature('LineString', CURVE, { valdco: 5 })],
    'depth-area-polygon': [175, 175.06].map((lon, index) =>
      createFeature('Polygon', [[[lon, -36.52], ...CURVE, [lon, -36.46], [lon, -36.52]]], {
        drval1: 5 * index,
      }),
    ),
  };

  test('is simplified to within 2 m', async () => {
    const [contour] = (await renderHarborTiles(LAYERS))('contours', MAX_TILE_ZOOM);
    const toMeters = ([lon, lat]) => [
      lon * METERS_PER_DEGREE_LAT * Math.cos(36.5 * RADIANS_PER_DEGREE),
      lat * METERS_PER_DEGREE_LAT,
    ];
    const line = contour.geometry.coordinates.map(toMeters);
    const squaredErrors = CURVE.map(toMeters).map((point) =>
      Math.min(
        ...line
          .slice(1)
          .map((end, index) => getSquaredSegmentDistance(...point, ...line[index], ...end)),
      ),
    );
    expect(line.length).toBeLessThan(CURVE.length / 4);
    expect(Math.sqrt(Math.max(...squaredErrors))).toBeLessThan(2);
  });

  test('keeps the same vertices in the areas on both sides', async () => {
    const depthAreas = (await renderHarborTiles(LAYERS))('depthAreas', MAX_TILE_ZOOM);
    const [west, east] = depthAreas.map(
      ({ geometry }) =>
        new Set(
          geometry.coordinates[0].filter(([lon]) => Math.abs(lon - 175.03) < 0.01).map(String),
        ),
    );
    expect(west).toEqual(east);
  });
});

test('crowded soundings thin to the shallowest', async () => {
  const readLayer = await renderHarborTiles({
    'sounding-points': [9, 2, 5].map((depth, index) =>
      createPoint(175.01 + index * 1e-4, -36.5, { depth }),
    ),
  });
  expect(listDepths(readLayer('soundings', MAX_TILE_ZOOM))).toEqual([2, 5, 9]);
  expect(listDepths(readLayer('soundings', 9))).toEqual([2]);
});

test('the coastline omits the edges where the chart cell cuts the land', async () => {
  const readLayer = await renderHarborTiles(
    {
      'coverage-polygon': [createRectangle(BOUNDS)],
      'land-area-polygon': [createRectangle(WEST_HALF)],
    },
    [174.9, -36.6, 175.1, -36.4],
  );
  const lons = readLayer('outlines', MAX_TILE_ZOOM).flatMap(({ geometry }) =>
    geometry.coordinates.map(([lon]) => lon),
  );
  expect(lons).toEqual([expect.closeTo(175.03, 4), expect.closeTo(175.03, 4)]);
});

test('an islet too small to draw becomes a point', async () => {
  const readLayer = await renderHarborTiles({
    'land-area-polygon': [createRectangle([175.01, -36.5, 175.010005, -36.499995])],
  });
  expect(readLayer('land', MAX_TILE_ZOOM)).toMatchObject([{ geometry: { type: 'Point' } }]);
});

test.each([9, 10, 11])('at zoom %i, an islet of 3 m is a point', async (zoom) => {
  const readLayer = await renderHarborTiles({
    'land-area-polygon': [createRectangle([175.01, -36.5, 175.01003, -36.49997])],
  });
  expect(readLayer('land', zoom)).toMatchObject([{ geometry: { type: 'Point' } }]);
});

test.each([
  [9, 'Point'],
  [11, 'Point'],
  [MAX_TILE_ZOOM, 'Polygon'],
])('at zoom %i, a wreck of 40 m is a %s', async (zoom, type) => {
  const readLayer = await renderHarborTiles({
    'wreck-polygon': [createRectangle([175.01, -36.5, 175.0104, -36.4999])],
  });
  expect(readLayer('hazards', zoom)).toMatchObject([{ geometry: { type } }]);
});

test.each([0, 5, MAX_TILE_ZOOM])('zoom %i draws both sides of the antimeridian', async (zoom) => {
  const bounds = [179.6, -44.3, 180.4, -43.7];
  const readLayer = await renderHarborTiles(
    { 'land-area-polygon': [createRectangle(bounds)] },
    bounds,
  );
  const lons = readLayer('land', zoom).flatMap(({ geometry }) =>
    geometry.coordinates[0].map(([lon]) => lon),
  );
  expect(lons).toContainEqual(expect.closeTo(179.6, 1));
  expect(lons).toContainEqual(expect.closeTo(-179.6, 1));
});
