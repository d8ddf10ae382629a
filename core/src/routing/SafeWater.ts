import type { DepthGrid } from '../chart/DepthGrid';
import { GRID_TILE_SIZE } from '../chart/lattice';
import type { Point } from './point';

/** A quadtree square whose cells are all safe or all blocked. */
export interface Square {
  west: number;
  north: number;
  size: number;
  isSafe: boolean;
}

interface WaterTile {
  key: number;
  root: number;
  children: Uint16Array;
  /** A node contains a blocked cell exactly when it is less than this. */
  firstSafeNode: number;
  piles: Point[];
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
  private readonly tiles = new Map<number, WaterTile>();
  private lastTile: WaterTile | null = null;

  constructor(
    readonly grid: DepthGrid,
    readonly minSafeCell: number,
  ) {}

  getTile(tileColumn: number, tileRow: number): WaterTile {
    const key = toKey(tileColumn, tileRow);
    // Most consecutive lookups are in one tile.
    if (this.lastTile?.key === key) return this.lastTile;
    let tile = this.tiles.get(key);
    if (!tile) {
      const { page, root } = this.grid.getTile(tileColumn, tileRow);
      const firstSafeNode = page.leafNodes[this.minSafeCell]!;
      const piles = this.grid.listPiles(tileColumn, tileRow);
      tile = { key, root, children: page.children, firstSafeNode, piles };
      this.tiles.set(key, tile);
    }
    this.lastTile = tile;
    return tile;
  }

  /** For a safe cell, this is the largest safe square that contains it. */
  getSquare(column: number, row: number): Square {
    const { root, children, firstSafeNode } = this.getTile(column >> TILE_SHIFT, row >> TILE_SHIFT);
    let node = root;
    let size = GRID_TILE_SIZE;
    while (node < firstSafeNode) {
      const half = size >> 1;
      const child = children[4 * node + (row & half ? 2 : 0) + (column & half ? 1 : 0)]!;
      if (child === node) break;
      node = child;
      size = half;
    }
    return { west: column & -size, north: row & -size, size, isSafe: node >= firstSafeNode };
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
