import type { PolygonRings } from '@fishing-chart/core/geo/polygon';
import { blur2, pairs } from 'd3-array';
import { randomLcg } from 'd3-random';
import { createNoise2D } from 'simplex-noise';
import { HEADLAND_PASSAGE } from './practicePositions';
import {
  CELL_SIZE_M,
  COLUMN_COUNT,
  createRaster,
  ROW_COUNT,
  toRasterPoint,
  type Raster,
  type RasterPoint,
} from './raster';
import { CHANNELS, SHOALS } from './seabedFeatures';
import { computeShoreDistances } from './shoreDistance';

/** Ground between this and 0 m dries; anything higher is land. */
export const COASTLINE_DEPTH_M = -1.5;

const BAR_DEPTH_M = 3.6;
const BAR_RADIUS_M = 1700;
const BAR_POINT = toRasterPoint(HEADLAND_PASSAGE.bar);
const SHOAL_POINTS = SHOALS.map((shoal) => ({ ...shoal, center: toRasterPoint(shoal) }));
const CHANNEL_SEGMENTS = CHANNELS.flatMap(({ centerline, depthM, halfWidthM }) =>
  pairs(centerline.map(toRasterPoint), (start, end) => ({ start, end, depthM, halfWidthM })),
);

const simplexNoise = createNoise2D(randomLcg(0.36));

/** Invents a depth in meters for each cell around the given land. */
export function generateDepths(land: PolygonRings[]): Raster {
  const shoreDistancesM = blurRaster(computeShoreDistances(land), 60);
  const seaMask = shoreDistancesM.map((distanceM) => (distanceM > 0 ? 1 : 0));
  const exposures = blurRaster(seaMask, 2500);
  return createRaster((point, index) => {
    const depthM = getShelfDepthM(point, shoreDistancesM[index]!, exposures[index]!);
    return applyBar(point, applyShoals(point, depthM));
  });
}

/** Two octaves of noise in about [-1, 1], with features about `wavelengthM` across. */
export function sampleNoise(point: RasterPoint, wavelengthM: number): number {
  const x = (point[0] * CELL_SIZE_M) / wavelengthM;
  const y = (point[1] * CELL_SIZE_M) / wavelengthM;
  return 0.75 * simplexNoise(x, y) + 0.25 * simplexNoise(2.7 * x, 2.7 * y);
}

/** Slopes from the shore to a basin that deepens with `exposure` (0 to 1) and to the north-east. */
function getShelfDepthM(point: RasterPoint, shoreDistanceM: number, exposure: number): number {
  const offshoreFraction = (1 - point[1] / ROW_COUNT) * (0.35 + point[0] / COLUMN_COUNT);
  const basinDepthM = 5.5 + exposure ** 2 * (4 + 42 * offshoreFraction);
  const slopeWidthM = 640 + 340 * sampleNoise(point, 3100);
  const channel = findChannel(point);

  const floorDepthM = interpolate(
    basinDepthM,
    Math.max(basinDepthM, channel.depthM),
    channel.weight,
  );
  const roughDistanceM = shoreDistanceM + 60 * sampleNoise(point, 620);
  const slope = Math.tanh(roughDistanceM / interpolate(slopeWidthM, 260, channel.weight));
  // Squaring the slope flattens it beside the shore, which makes wide drying banks.
  const flatness = (0.45 + 0.45 * sampleNoise(point, 2100)) * (1 - channel.weight);
  const profile = interpolate(slope, slope * Math.abs(slope), flatness);
  const reliefM = 0.12 * floorDepthM * sampleNoise(point, 5200) + 0.9 * sampleNoise(point, 1400);
  return COASTLINE_DEPTH_M + (floorDepthM + reliefM) * profile;
}

function findChannel(point: RasterPoint): { depthM: number; weight: number } {
  let strongest = { depthM: 0, weight: 0 };
  for (const { start, end, depthM, halfWidthM } of CHANNEL_SEGMENTS) {
    const weight = getFalloff(getSegmentDistanceM(point, start, end) / (2 * halfWidthM));
    if (weight > strongest.weight) strongest = { depthM, weight };
  }
  return strongest;
}

function applyShoals(point: RasterPoint, shelfDepthM: number): number {
  let depthM = shelfDepthM;
  for (const { center, radiusM, leastDepthM } of SHOAL_POINTS) {
    const radii = getPointDistanceM(point, center) / radiusM;
    if (radii > 3) continue;
    const weight = getFalloff(radii * (0.65 + 0.25 * sampleNoise(point, 2 * radiusM)));
    depthM = interpolate(depthM, Math.min(depthM, leastDepthM), weight);
  }
  return depthM;
}

/** The weight is 1 across the whole river mouth, so no deeper gap is left beside the bar. */
function applyBar(point: RasterPoint, depthM: number): number {
  const weight = Math.min(1, 2 * getFalloff(getPointDistanceM(point, BAR_POINT) / BAR_RADIUS_M));
  return interpolate(depthM, Math.min(depthM, BAR_DEPTH_M), weight);
}

function blurRaster(raster: Raster, radiusM: number): Raster {
  blur2({ data: raster, width: COLUMN_COUNT }, radiusM / CELL_SIZE_M);
  return raster;
}

/** Eases from 1 at `fraction` 0 to 0 at `fraction` 1 and beyond. */
function getFalloff(fraction: number): number {
  return fraction >= 1 ? 0 : (1 + Math.cos(Math.PI * fraction)) / 2;
}

function interpolate(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

function getPointDistanceM(a: RasterPoint, b: RasterPoint): number {
  return Math.sqrt((a[0] - b[0]) ** 2 + (a[1] - b[1]) ** 2) * CELL_SIZE_M;
}

function getSegmentDistanceM(point: RasterPoint, start: RasterPoint, end: RasterPoint): number {
  const dx = end[0] - start[0];
  const dy = end[1] - start[1];
  const projection =
    ((point[0] - start[0]) * dx + (point[1] - start[1]) * dy) / (dx * dx + dy * dy);
  const fraction = Math.max(0, Math.min(1, projection));
  return getPointDistanceM(point, [start[0] + fraction * dx, start[1] + fraction * dy]);
}
