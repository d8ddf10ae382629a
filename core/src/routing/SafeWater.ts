import type { DepthGrid, GridTile } from '../chart/DepthGrid';
import { GRID_TILE_SIZE } from '../chart/lattice';
import { LAST_LEAF_NODE } from '../chart/quadtree';
import type { Point } from './point';

/** A quadtree square whose cells are all safe or all blocked. */
export interface Square {
  west: number;
  north: number;
  size: number;
  isSafe: boolean;
}

const TILE_SHIFT = Math.log2(GRID_TILE_SIZE);
/** Exceeds the width of any lattice, unwrapped columns included. */
const KEY_STRIDE = 2 ** 22;

/** Returns a map key for a cell or a tile. */
export function toKey(column: number, row: number): number {
  return row * KEY_STRIDE + column;
}

/** The grid at one safe depth. */
export class SafeWater {
  private readonly tiles = new Map<number, GridTile>();

  constructor(
    readonly grid: DepthGrid,
    readonly minSafeCell: number,
  ) {}

  getTile(tileColumn: number, tileRow: number): GridTile {
    const key = toKey(tileColumn, tileRow);
    let tile = this.tiles.get(key);
    if (!tile) {
      tile = this.grid.getTile(tileColumn, tileRow);
      this.tiles.set(key, tile);
    }
    return tile;
  }

  /** For a safe cell, this is the largest safe square that contains it. */
  getSquare(column: number, row: number): Square {
    const { file, root } = this.getTile(column >> TILE_SHIFT, row >> TILE_SHIFT);
    const { nodeChildren, nodeLeastCells } = file;
    let node = root;
    let size = GRID_TILE_SIZE;
    let isSafe = nodeLeastCells[node]! >= this.minSafeCell;
    while (!isSafe && node > LAST_LEAF_NODE) {
      size >>= 1;
      node = nodeChildren[4 * node + (row & size ? 2 : 0) + (column & size ? 1 : 0)]!;
      isSafe = nodeLeastCells[node]! >= this.minSafeCell;
    }
    return { west: column & -size, north: row & -size, size, isSafe };
  }

  getSquareAt({ x, y }: Point): Square {
    return this.getSquare(Math.floor(x), Math.floor(y));
  }

  /** Lists the safe squares that share an edge with `square`. A shared corner is no passage. */
  listSafeNeighbors({ west, north, size }: Square): Square[] {
    const neighbors: Square[] = [];
    this.collectRow(neighbors, north - 1, west, west + size);
    this.collectRow(neighbors, north + size, west, west + size);
    this.collectColumn(neighbors, west - 1, north, north + size);
    this.collectColumn(neighbors, west + size, north, north + size);
    return neighbors;
  }

  private collectRow(squares: Square[], row: number, startColumn: number, endColumn: number): void {
    for (let column = startColumn; column < endColumn;) {
      const square = this.getSquare(column, row);
      if (square.isSafe) squares.push(square);
      column = square.west + square.size;
    }
  }

  private collectColumn(squares: Square[], column: number, startRow: number, endRow: number): void {
    for (let row = startRow; row < endRow;) {
      const square = this.getSquare(column, row);
      if (square.isSafe) squares.push(square);
      row = square.north + square.size;
    }
  }
}
