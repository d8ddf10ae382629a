import { strToU8 } from 'fflate';
import type { Lattice } from './lattice';
import type { Overhead } from './overhead';

/** Opaque to callers. It is small and survives `postMessage`, so workers can produce it. */
export interface EncodedGridTile {
  tileColumn: number;
  tileRow: number;
  runs: number[];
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
  const runs: number[] = [];
  cells.forEach((cell, index) => {
    if (cell !== cells[index - 1]) runs.push(index, cell);
  });
  return { tileColumn, tileRow, runs };
}

/**
 * Assembles a region's grid file. Tiles may come in any order, and a missing tile has no data.
 * Across 180°, `tileColumn` keeps increasing rather than wrapping.
 */
export function encodeGrid(
  lattice: Lattice,
  tiles: readonly EncodedGridTile[],
  overheads: readonly Overhead[],
): Uint8Array {
  const sortedTiles = [...tiles].sort(
    (a, b) => a.tileRow - b.tileRow || a.tileColumn - b.tileColumn,
  );
  return strToU8(JSON.stringify({ lattice, tiles: sortedTiles, overheads }));
}
