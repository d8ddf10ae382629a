import { MAX_TILE_ZOOM } from '@fishing-chart/core/chart/tileSchema';
import { gzipSync } from 'node:zlib';
import type { ChartFeature } from '../features/chartFeature';
import { splitIntoTiles, type TileContent } from '../geometry/clip';
import { findLabelPoint, transformShape, type Box } from '../geometry/shape';
import { WORLD_SIZE } from '../geometry/world';
import { encodeTile } from './encodeTile';
import { JunctionSet } from './JunctionSet';
import type { EncodedTile } from './pmtiles';
import { selectFeatures } from './selectFeatures';
import { simplifyShape } from './simplify';

/**
 * `tolerance` is in tile units. At the maximum zoom a unit is at most 1.2 m, so simplifying (0.9)
 * and rounding (0.71) together move a line by less than 2 m.
 */
const DETAIL_RESOLUTION = { extent: 8192, tolerance: 0.9 };
const OVERVIEW_RESOLUTION = { extent: 2048, tolerance: 1.5 };

const BUFFER_PER_TILE = 1 / 64;

/** A polygon narrower than this many tile units may collapse when simplified and rounded. */
const MIN_POLYGON_SIZE = 4;

/** Cuts quilted features into the tiles that `box` touches. */
export function buildTiles(quilt: ChartFeature[], box: Box, zooms: number[]): EncodedTile[] {
  const junctions = new JunctionSet(
    quilt.flatMap(({ shape }) => (shape.type === 'point' ? [] : shape.paths)),
  );
  const tiles: EncodedTile[] = [];
  let features = quilt;
  // Each level is simplified from the one above it, which has far fewer vertices than the source.
  for (const zoom of zooms.toSorted((a, b) => b - a)) {
    const { extent, tolerance } = zoom === MAX_TILE_ZOOM ? DETAIL_RESOLUTION : OVERVIEW_RESOLUTION;
    const tileSize = WORLD_SIZE / 2 ** zoom;
    const unit = tileSize / extent;
    if (zoom === MAX_TILE_ZOOM) features = features.map((feature) => preserveDanger(feature, unit));
    features = selectFeatures(features, zoom).map((feature) => ({
      ...feature,
      shape: simplifyShape(feature.shape, tolerance * unit, junctions),
    }));

    const contents = splitIntoTiles(features, box, tileSize, tileSize * BUFFER_PER_TILE);
    for (const content of zoom === 0 ? [mergeWorldCopies([...contents])] : contents) {
      const bytes = encodeTile(content, tileSize, extent);
      if (!bytes) continue;
      // The copy releases zlib's 16 kB output buffer, of which a small result is a view.
      const gzipped = new Uint8Array(gzipSync(bytes));
      tiles.push({ zoom, x: content.column % 2 ** zoom, y: content.row, gzipped });
    }
  }
  return tiles;
}

/** Replaces an islet or hazard that is too small to be drawn as a polygon with a point. */
function preserveDanger(feature: ChartFeature, unit: number): ChartFeature {
  const { layer, shape } = feature;
  if (layer !== 'land' && layer !== 'hazards') return feature;
  const size = Math.max(shape.box[2] - shape.box[0], shape.box[3] - shape.box[1]);
  return size < MIN_POLYGON_SIZE * unit ? { ...feature, shape: findLabelPoint(shape) } : feature;
}

/** At zoom 0, both sides of 180° are in the same tile. */
function mergeWorldCopies(contents: TileContent<ChartFeature>[]): TileContent<ChartFeature> {
  const items = contents.flatMap(({ column, items }) =>
    items.map((item) => ({ ...item, shape: transformShape(item.shape, 1, -column * WORLD_SIZE) })),
  );
  return { column: 0, row: 0, items };
}
