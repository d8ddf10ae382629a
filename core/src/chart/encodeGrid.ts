import { strToU8 } from 'fflate';
import { unwrapLongitude } from '../geo/antimeridian';
import { createUniformBorderRuns, findBorderRuns, type BorderRun } from './borderRuns';
import { NO_DATA_CELL } from './gridCell';
import {
  getOffsets,
  getTileIndex,
  NO_DATA_PATTERN,
  writeGridFile,
  type GridExtent,
} from './gridFile';
import { GRID_TILE_SIZE, toLatticeX, toLatticeY, type Lattice, type LatticePoint } from './lattice';
import type { Overhead } from './overhead';
import { PatternTable } from './PatternTable';
import { serializeQuadtree } from './quadtree';

/** Opaque to callers. It is small and survives `postMessage`, so workers can produce it. */
export interface EncodedGridTile {
  tileColumn: number;
  tileRow: number;
  quadtree: Uint16Array;
  borderRuns: BorderRun[];
}

/**
 * Encodes one tile of `GRID_TILE_SIZE` squared cells, in rows from its north-west cell
 * (tileColumn * GRID_TILE_SIZE, tileRow * GRID_TILE_SIZE). `cells` is not retained.
 */
export function encodeGridTile(
  tileColumn: number,
  tileRow: number,
  cells: Uint16Array,
): EncodedGridTile {
  const quadtree = serializeQuadtree(cells);
  const isUniform = quadtree.length === 1;
  const borderRuns = isUniform ? createUniformBorderRuns(cells[0]!) : findBorderRuns(cells);
  return { tileColumn, tileRow, quadtree, borderRuns };
}

/**
 * Assembles a region's grid file. Tiles may come in any order, and a missing tile has no data.
 * Across 180°, `tileColumn` keeps increasing rather than wrapping.
 */
export function encodeGrid(
  lattice: Lattice,
  tiles: readonly EncodedGridTile[],
  overheads: readonly Overhead[],
  piles: readonly LatticePoint[] = [],
): Uint8Array {
  const grid = { worldSize: lattice.worldSize, ...encodeTiles(tiles) };
  return writeGridFile({
    ...grid,
    ...encodeOverheads(lattice, overheads),
    ...encodePiles(grid, piles),
  });
}

function encodeTiles(tiles: readonly EncodedGridTile[]) {
  const [westTileColumn, eastTileColumn] = getRange(tiles.map((tile) => tile.tileColumn));
  const [northTileRow, southTileRow] = getRange(tiles.map((tile) => tile.tileRow));
  const tileColumnCount = eastTileColumn - westTileColumn + 1;
  const tileRowCount = southTileRow - northTileRow + 1;
  const getIndex = (tile: EncodedGridTile) =>
    (tile.tileRow - northTileRow) * tileColumnCount + tile.tileColumn - westTileColumn;

  // Nodes are numbered as they are met, so a fixed order makes the file reproducible.
  const sortedTiles = tiles
    .filter((tile) => tile.quadtree[0] !== NO_DATA_CELL)
    .sort((a, b) => getIndex(a) - getIndex(b));
  const patterns = new PatternTable();
  const tilePatterns = new Uint32Array(tileColumnCount * tileRowCount).fill(NO_DATA_PATTERN);
  for (const tile of sortedTiles) {
    tilePatterns[getIndex(tile)] = patterns.addPattern(tile.quadtree, tile.borderRuns);
  }
  return {
    westTileColumn,
    northTileRow,
    tileColumnCount,
    tileRowCount,
    tilePatterns,
    ...patterns.buildArrays(),
  };
}

function encodeOverheads(lattice: Lattice, overheads: readonly Overhead[]) {
  const records = overheads.map((overhead) => [...strToU8(JSON.stringify(overhead))]);
  const boxes = overheads.flatMap((overhead) => {
    const positions = overhead.lines.flat();
    const lons = positions.map(({ lon }) => unwrapLongitude(lon, positions[0]!.lon));
    const [minX, maxX] = getRange(lons.map((lon) => toLatticeX(lattice, lon)));
    const [minY, maxY] = getRange(positions.map(({ lat }) => toLatticeY(lattice, lat)));
    return [Math.floor(minX), Math.floor(minY), Math.ceil(maxX), Math.ceil(maxY)];
  });
  return {
    overheadBoxes: new Int32Array(boxes),
    overheadOffsets: getOffsets(records),
    overheadJson: new Uint8Array(records.flat()),
  };
}

function encodePiles(extent: GridExtent, piles: readonly LatticePoint[]) {
  const records = piles
    .flatMap(({ x, y }) => {
      const column = Math.floor(x / GRID_TILE_SIZE);
      const row = Math.floor(y / GRID_TILE_SIZE);
      const tileIndex = getTileIndex(extent, column, row);
      if (tileIndex === null) return [];
      return { tileIndex, x: x - column * GRID_TILE_SIZE, y: y - row * GRID_TILE_SIZE };
    })
    .sort((a, b) => a.tileIndex - b.tileIndex || a.y - b.y || a.x - b.x);
  return {
    pileTiles: new Uint32Array(records.map(({ tileIndex }) => tileIndex)),
    pileCoordinates: new Float32Array(records.flatMap(({ x, y }) => [x, y])),
  };
}

function getRange(values: number[]): [min: number, max: number] {
  const sorted = new Float64Array(values).sort();
  return [sorted[0] ?? 0, sorted[sorted.length - 1] ?? 0];
}
