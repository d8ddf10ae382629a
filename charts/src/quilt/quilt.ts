import { MAX_TILE_ZOOM, type TileLayers } from '@fishing-chart/core/chart/tileSchema';
import { isSurfaceFeature, type ChartFeature } from '../features/chartFeature';
import type { LayerIdentity } from '../features/createFeatures';
import type { ObjectClass } from '../features/objectClasses';
import { Mask, unitePolygons } from '../geometry/Mask';
import { createPolygon, toRing, type Box, type Shape } from '../geometry/shape';

const DANGER_CLASSES_BY_KIND = {
  rock: 'UWTROC',
  reef: 'SBDARE',
  wreck: 'WRECKS',
  obstruction: 'OBSTRN',
  foulGround: 'OBSTRN',
  marineFarm: 'MARCUL',
} satisfies Partial<Record<TileLayers['hazards' | 'areas']['kind'], ObjectClass>>;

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

/**
 * Clips each band to the part of `box` that no earlier band covers. A band replaces a class of
 * danger only if `layers` has that class for it: a layer left out of an export is not clear water.
 */
export function quiltBands(
  rankedBands: number[],
  box: Box,
  layers: LayerIdentity[],
  loadBand: (band: number, visibleAreas: Mask[]) => ChartFeature[],
): ChartFeature[] {
  const quilt: ChartFeature[] = [];
  const coverages: { band: number; shape: Shape }[] = [];

  function createMask(coveringBands: number[]): Mask {
    const covered = coverages.flatMap(({ band, shape }) =>
      coveringBands.includes(band) ? shape : [],
    );
    return new Mask([createPolygon([toRing(box)])], covered);
  }

  for (const [rank, band] of rankedBands.entries()) {
    const earlierBands = rankedBands.slice(0, rank);
    const defaultMask = createMask(earlierBands);
    const masksByKind = new Map<string, Mask>();
    for (const [kind, objectClass] of Object.entries(DANGER_CLASSES_BY_KIND)) {
      const bands = earlierBands.filter((earlierBand) =>
        hasLayer(layers, objectClass, earlierBand),
      );
      if (bands.length < earlierBands.length) masksByKind.set(kind, createMask(bands));
    }

    for (const feature of loadBand(band, [defaultMask, ...masksByKind.values()])) {
      if (feature.layer === 'coverage') coverages.push({ band, shape: feature.shape });
      const kind = 'kind' in feature.properties ? feature.properties.kind : '';
      const mask = masksByKind.get(kind) ?? defaultMask;
      for (const shape of mask.clipShape(feature.shape)) quilt.push({ ...feature, shape });
    }
  }
  return quilt;
}

function hasLayer(layers: LayerIdentity[], objectClass: ObjectClass, band: number): boolean {
  return layers.some((layer) => layer.objectClass === objectClass && layer.band === band);
}

/** A band that comes with no coverage layer covers what its surface features cover. */
export function ensureCoverage(features: ChartFeature[], band: number): ChartFeature[] {
  if (features.some(({ layer }) => layer === 'coverage')) return features;
  const polygons = unitePolygons(features.filter(isSurfaceFeature).map(({ shape }) => shape));
  return features.concat(
    polygons.map((shape) => ({ layer: 'coverage', properties: { band }, shape })),
  );
}
