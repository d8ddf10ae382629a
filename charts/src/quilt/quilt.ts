import { MAX_TILE_ZOOM } from '@fishing-chart/core/chart/tileSchema';
import { isSurfaceFeature, type ChartFeature } from '../features/chartFeature';
import { Mask, unitePolygons } from '../geometry/Mask';
import { createPolygon, toRing, type Box, type Shape } from '../geometry/shape';

/**
 * Orders scale bands from the one that wins at `zoom` to the one that only fills gaps. The most
 * detailed wins at `MAX_TILE_ZOOM`; further out, the one drawn for the nearest scale does.
 */
export function rankBands(bands: number[], zoom: number): number[] {
  const idealBand = getIdealBand(zoom);
  return bands.toSorted((a, b) => Math.abs(a - idealBand) - Math.abs(b - idealBand) || b - a);
}

function getIdealBand(zoom: number): number {
  if (zoom >= MAX_TILE_ZOOM) return 6;
  if (zoom >= 10) return 4;
  return zoom >= 7 ? 3 : 2;
}

/** Clips each band to the part of `box` that no earlier band covers. */
export function quiltBands(
  rankedBands: number[],
  box: Box,
  loadBand: (band: number, visibleArea: Mask) => ChartFeature[],
): ChartFeature[] {
  const quilt: ChartFeature[] = [];
  const covered: Shape[] = [];
  for (const band of rankedBands) {
    const mask = new Mask([createPolygon([toRing(box)])], covered);
    for (const feature of loadBand(band, mask)) {
      if (feature.layer === 'coverage') covered.push(feature.shape);
      for (const shape of mask.clipShape(feature.shape)) quilt.push({ ...feature, shape });
    }
  }
  return quilt;
}

/** A band that comes with no coverage layer covers what its surface features cover. */
export function ensureCoverage(features: ChartFeature[], band: number): ChartFeature[] {
  if (features.some(({ layer }) => layer === 'coverage')) return features;
  const polygons = unitePolygons(features.filter(isSurfaceFeature).map(({ shape }) => shape));
  return features.concat(
    polygons.map((shape) => ({ layer: 'coverage', properties: { band }, shape })),
  );
}
