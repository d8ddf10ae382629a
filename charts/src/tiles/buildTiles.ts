import { MAX_TILE_ZOOM, TILE_LAYER_MIN_ZOOM } from '@fishing-chart/core/chart/tileSchema';
import { gzipSync } from 'fflate';
import type { ChartFeature } from '../features/chartFeature';
import { splitIntoTiles, type TileContent } from '../geometry/clip';
import {
  findLabelPoint,
  getRingArea,
  transformShape,
  type Box,
  type Shape,
} from '../geometry/shape';
import { getLargestUnitM, WORLD_SIZE } from '../geometry/world';
import { encodeTile } from './encodeTile';
import { JunctionSet } from './JunctionSet';
import type { EncodedTile } from './pmtiles';
import { selectFeatures } from './selectFeatures';
import { simplifyShape } from './simplify';

const DETAIL_EXTENT = 8192;
const DETAIL_TOLERANCE_M = 1.95;

const OVERVIEW_EXTENT = 1024;
/** In tile units, of which a pixel has two. */
const OVERVIEW_TOLERANCE = 1.5;

const BUFFER_PER_TILE = 1 / 64;

/** Cuts quilted features into the tiles that `box` touches. */
export function buildTiles(quilt: ChartFeature[], box: Box, zooms: number[]): EncodedTile[] {
  const junctions = new JunctionSet(
    quilt.flatMap(({ shape }) => (shape.type === 'point' ? [] : shape.paths)),
  );
  const tiles: EncodedTile[] = [];
  let features = quilt;
  // Each level is simplified from the one above it, which has far fewer vertices than the source.
  for (const zoom of zooms.toSorted((a, b) => b - a)) {
    const isDetail = zoom === MAX_TILE_ZOOM;
    const extent = isDetail ? DETAIL_EXTENT : OVERVIEW_EXTENT;
    const tileSize = WORLD_SIZE / 2 ** zoom;
    const unit = tileSize / extent;
    const tolerance = isDetail
      ? DETAIL_TOLERANCE_M / getLargestUnitM(box)
      : OVERVIEW_TOLERANCE * unit;
    features = selectFeatures(features, zoom).map((feature) => {
      const shape = simplifyShape(feature.shape, { unit, tolerance }, junctions);
      // An islet or hazard that is too small to draw as an area becomes a point.
      const isDanger =
        zoom >= TILE_LAYER_MIN_ZOOM.hazards &&
        (feature.layer === 'land' || feature.layer === 'hazards');
      return {
        ...feature,
        shape: isDanger && isCollapsed(shape, unit) ? findLabelPoint(feature.shape) : shape,
      };
    });

    const contents = splitIntoTiles(features, box, tileSize, tileSize * BUFFER_PER_TILE);
    for (const content of zoom === 0 ? [mergeWorldCopies([...contents])] : contents) {
      const bytes = encodeTile(content, tileSize, extent);
      if (!bytes) continue;
      // zlib's output varies with the Node version, which would change every region's hash.
      const gzipped = gzipSync(bytes, { level: 9, mtime: 0 });
      tiles.push({ zoom, x: content.column % 2 ** zoom, y: content.row, gzipped });
    }
  }
  return tiles;
}

function isCollapsed({ type, paths: [outer = []] }: Shape, unit: number): boolean {
  return type === 'polygon' && getRingArea(outer.map((value) => Math.round(value / unit))) <= 0;
}

/** At zoom 0, both sides of 180° are in the same tile. */
function mergeWorldCopies(contents: TileContent<ChartFeature>[]): TileContent<ChartFeature> {
  const items = contents.flatMap(({ column, items }) =>
    items.map((item) => ({ ...item, shape: transformShape(item.shape, 1, -column * WORLD_SIZE) })),
  );
  return { column: 0, row: 0, items };
}
