import { getDestination, getDistanceM } from '@fishing-chart/core/geo/greatCircle';
import { toLonLat, type Position } from '@fishing-chart/core/geo/position';
import { cross, range } from 'd3-array';
import { randomLcg } from 'd3-random';
import type { Feature } from 'geojson';
import { COASTLINE_DEPTH_M, sampleNoise } from './bathymetry';
import { createPoint, createPolygon, type LinzLayers } from './linzFeatures';
import { HEADLAND_PASSAGE } from './practicePositions';
import {
  CELL_SIZE_M,
  COLUMN_COUNT,
  ROW_COUNT,
  sampleRaster,
  toPosition,
  toRasterPoint,
  type Raster,
  type RasterPoint,
} from './raster';
import { SHOALS, type Shoal } from './seabedFeatures';

interface Sample extends Position {
  depthM: number;
  /** From about -1 (mud) to 1 (rock). */
  hardness: number;
}

const WATER_LEVELS = { submerged: '3', covers: '4', awash: '5' };
const SURFACES = { mud: '1', sand: '4', rock: '9', shell: '17' };
const MIN_ROCK_HARDNESS = 0.3;
const PASSAGE_CLEARANCE_M = 3500;

/** Scatters soundings, rocks, kelp and seabed types, and outlines the reefs. */
export function createSeabedLayers(depthsM: Raster): LinzLayers {
  const soundings = [
    ...scatterSamples(depthsM, 330).filter(({ depthM }) => depthM < 20),
    ...scatterSamples(depthsM, 650).filter(({ depthM }) => depthM >= 20),
  ];
  const reefs = SHOALS.filter((shoal) => shoal.isReef);
  return {
    'sounding-points': soundings.map((sample) => createPoint(sample, { depth: sample.depthM })),
    'underwater-awash-rock-points': [
      ...scatterSamples(depthsM, 270)
        .filter((sample) => isRockyShallow(sample, 2.5))
        .map((sample) => createRock(sample, sample.depthM - 1)),
      ...reefs.map((reef) => createRock(reef, reef.leastDepthM)),
    ],
    'weed-kelp-points': scatterSamples(depthsM, 700)
      .filter((sample) => sample.depthM > 2 && isRockyShallow(sample, 7))
      .map((sample) => createPoint(sample, { catwed: '1' })),
    'seabed-area-points': scatterSamples(depthsM, 1300)
      .filter(({ depthM }) => depthM > 2)
      .map((sample) => createPoint(sample, { natsur: chooseSurfaces(sample).join() })),
    'seabed-area-polygon': reefs.map(createReef),
  };
}

/** One sample at a random point of each square of side `spacingM`, leaving out those on land. */
function scatterSamples(depthsM: Raster, spacingM: number): Sample[] {
  const random = randomLcg(spacingM);
  const step = spacingM / CELL_SIZE_M;
  return cross(range(0, COLUMN_COUNT - step, step), range(0, ROW_COUNT - step, step), (x, y) => {
    const point: RasterPoint = [
      Math.floor(x + 0.7 * step * random()) + 0.5,
      Math.floor(y + 0.7 * step * random()) + 0.5,
    ];
    const depthM = roundDepth(sampleRaster(depthsM, point));
    return { ...toPosition(point), depthM, hardness: sampleNoise(point, 2600) };
  }).filter(({ depthM }) => depthM > COASTLINE_DEPTH_M / 2);
}

function roundDepth(depthM: number): number {
  return Math.floor(depthM * 10) / 10;
}

function isRockyShallow(sample: Sample, maxDepthM: number): boolean {
  return (
    sample.hardness > MIN_ROCK_HARDNESS &&
    sample.depthM < maxDepthM &&
    getDistanceM(sample, HEADLAND_PASSAGE.bar) > PASSAGE_CLEARANCE_M
  );
}

function chooseSurfaces({ hardness }: Sample): string[] {
  if (hardness > 0.5) return [SURFACES.rock];
  if (hardness > 0.1) return [SURFACES.sand, SURFACES.shell];
  return hardness > -0.2 ? [SURFACES.sand] : [SURFACES.mud];
}

function getWaterLevel(depthM: number): string {
  if (depthM === 0) return WATER_LEVELS.awash;
  return depthM < 0 ? WATER_LEVELS.covers : WATER_LEVELS.submerged;
}

function createRock(position: Position, depthM: number): Feature {
  const valsou = roundDepth(depthM);
  return createPoint(position, { valsou, watlev: getWaterLevel(valsou) });
}

function createReef(reef: Shoal): Feature {
  const ring = [...range(0, 360, 10), 0].map((bearingDeg) => {
    const rimPoint = toRasterPoint(getDestination(reef, bearingDeg, reef.radiusM));
    const radiusM = reef.radiusM * (0.34 + 0.14 * sampleNoise(rimPoint, 1.6 * reef.radiusM));
    return toLonLat(getDestination(reef, bearingDeg, radiusM));
  });
  return createPolygon([ring], { natsur: SURFACES.rock, watlev: WATER_LEVELS.covers });
}
