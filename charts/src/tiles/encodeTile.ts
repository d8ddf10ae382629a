import { fromGeojsonVt, type Feature as TileFeature } from '@maplibre/vt-pbf';
import type { ChartFeature } from '../features/chartFeature';
import type { TileContent } from '../geometry/clip';
import { getRingArea, toPairs, type Path } from '../geometry/shape';

/** Encodes a Mapbox Vector Tile, or returns null if every feature is too small to show. */
export function encodeTile(
  { column, row, items }: TileContent<ChartFeature>,
  tileSize: number,
  extent: number,
): Uint8Array | null {
  const originX = column * tileSize;
  const originY = row * tileSize;
  const scale = extent / tileSize;

  function quantizePath(path: Path): Path {
    const output: Path = [];
    let previousX = NaN;
    let previousY = NaN;
    for (let index = 0; index < path.length; index += 2) {
      const x = Math.round((path[index]! - originX) * scale);
      const y = Math.round((path[index + 1]! - originY) * scale);
      if (x !== previousX || y !== previousY) output.push(x, y);
      previousX = x;
      previousY = y;
    }
    return output;
  }

  function toTileFeature({ shape, properties: tags }: ChartFeature): TileFeature | null {
    const paths = shape.paths.map(quantizePath);
    switch (shape.type) {
      case 'point': {
        // A point belongs to one tile, and MapLibre ignores one that is rounded onto the far edge.
        const [x, y] = shape.box;
        if (Math.floor(x / tileSize) !== column || Math.floor(y / tileSize) !== row) return null;
        const point = paths[0]!.map((value) => Math.min(value, extent - 1));
        return { type: 1, tags, geometry: toPairs(point) };
      }
      case 'line': {
        const lines = paths.filter((line) => line.length > 2);
        return lines.length > 0 ? { type: 2, tags, geometry: lines.map(toPairs) } : null;
      }
      case 'polygon': {
        const [outer = [], ...holes] = paths;
        if (getRingArea(outer) <= 0) return null;
        const rings = [outer, ...holes.filter((hole) => getRingArea(hole) < 0)];
        return { type: 3, tags, geometry: rings.map(toPairs) };
      }
    }
  }

  const layers: Record<string, { features: TileFeature[] }> = {};
  for (const feature of items) {
    const tileFeature = toTileFeature(feature);
    if (tileFeature) (layers[feature.layer] ??= { features: [] }).features.push(tileFeature);
  }
  return Object.keys(layers).length > 0 ? fromGeojsonVt(layers, { version: 2, extent }) : null;
}
