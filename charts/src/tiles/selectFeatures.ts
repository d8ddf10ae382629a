import { MAX_TILE_ZOOM, TILE_LAYER_MIN_ZOOM } from '@fishing-chart/core/chart/tileSchema';
import type { ChartFeature } from '../features/chartFeature';
import { findLabelPoint, isClosed, type Shape } from '../geometry/shape';
import { WORLD_SIZE } from '../geometry/world';

const TILE_SIZE_PX = 512;
const SOUNDING_SPACING_PX = 28;
const MIN_RING_SIZE_PX = 6;

/** A named area is cut into one feature for each chart cell, each with the name. */
const SAME_NAME_SPACING_PX = 512;

/** Selects what a zoom level shows. Soundings come shallowest first. */
export function selectFeatures(features: ChartFeature[], zoom: number): ChartFeature[] {
  const pixelSize = WORLD_SIZE / 2 ** zoom / TILE_SIZE_PX;
  const occupiedSquares = new Set<string>();

  function claimSquare(
    { shape: { box } }: ChartFeature,
    spacingPx: number,
    group: string,
  ): boolean {
    const size = spacingPx * pixelSize;
    const key = `${Math.floor(box[0] / size)},${Math.floor(box[1] / size)},${group}`;
    if (occupiedSquares.has(key)) return false;
    occupiedSquares.add(key);
    return true;
  }

  const visible = features
    .filter((feature) => zoom >= TILE_LAYER_MIN_ZOOM[feature.layer])
    .flatMap((feature) =>
      zoom < MAX_TILE_ZOOM && isTinyRing(feature.shape, pixelSize)
        ? generalizeTinyRing(feature)
        : feature,
    );
  const soundings = visible
    .filter((feature) => feature.layer === 'soundings')
    .sort((a, b) => a.properties.depthM - b.properties.depthM)
    .filter((sounding) => zoom === MAX_TILE_ZOOM || claimSquare(sounding, SOUNDING_SPACING_PX, ''));
  const others = visible.filter((feature) =>
    feature.layer === 'names'
      ? claimSquare(feature, SAME_NAME_SPACING_PX, feature.properties.name)
      : feature.layer !== 'soundings',
  );
  return others.concat(soundings);
}

function isTinyRing(
  { type, paths, box: [minX, minY, maxX, maxY] }: Shape,
  pixelSize: number,
): boolean {
  return (
    type !== 'point' &&
    Math.max(maxX - minX, maxY - minY) < MIN_RING_SIZE_PX * pixelSize &&
    paths.every(isClosed)
  );
}

/** A tiny ring draws as a blot, so a line is dropped and a hazard takes its point symbol. */
function generalizeTinyRing(feature: ChartFeature): ChartFeature[] {
  const { layer, properties, shape } = feature;
  if (layer === 'hazards') return [{ ...feature, shape: findLabelPoint(shape) }];
  const isOptional = layer === 'contours' || (layer === 'outlines' && properties.kind !== 'land');
  return isOptional ? [] : [feature];
}
