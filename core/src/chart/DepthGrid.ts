import { strFromU8 } from 'fflate';
import { findLowerBound } from '../findLowerBound';
import type { Position } from '../geo/position';
import { NO_DATA_CELL } from './gridCell';
import { getTileIndex, getTilePattern, NO_DATA_PATTERN, type GridFile } from './gridFile';
import { mergeTiles, readTile, type GridTile } from './gridTile';
import { GRID_TILE_SIZE, toLatticeX, toLatticeY, type Lattice, type LatticePoint } from './lattice';
import type { Overhead } from './overhead';
import { getLeafCell } from './quadtree';

export interface LatticeBox {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

interface StoredOverhead {
  box: LatticeBox;
  readOverhead: () => Overhead;
}

/** The grids of any number of regions as one surface. Columns wrap around the world. */
export class DepthGrid {
  readonly lattice: Lattice;
  private readonly mergedTiles = new Map<string, GridTile>();

  constructor(private readonly files: readonly GridFile[]) {
    const [first] = files;
    if (!first || files.some((file) => file.worldSize !== first.worldSize)) {
      throw new Error('DepthGrid needs one or more files with the same worldSize');
    }
    this.lattice = { worldSize: first.worldSize };
  }

  /** Regions built at different times can disagree on a tile; the dangers of each then count. */
  getTile(tileColumn: number, tileRow: number): GridTile {
    const tiles: GridTile[] = [];
    for (let index = 0; index < this.files.length; index++) {
      const file = this.files[index]!;
      const pattern = getTilePattern(file, tileColumn, tileRow);
      if (pattern !== NO_DATA_PATTERN) tiles.push(readTile(file, pattern));
    }
    if (tiles.length < 2) return tiles[0] ?? readTile(this.files[0]!, NO_DATA_PATTERN);

    const key = `${tileColumn},${tileRow}`;
    const mergedTile = this.mergedTiles.get(key) ?? tiles.reduce(mergeTiles);
    this.mergedTiles.set(key, mergedTile);
    return mergedTile;
  }

  getCell(column: number, row: number): number {
    const tile = this.getTile(
      Math.floor(column / GRID_TILE_SIZE),
      Math.floor(row / GRID_TILE_SIZE),
    );
    let node = tile.root;
    for (let size = GRID_TILE_SIZE / 2; size >= 1; size /= 2) {
      node = tile.page.children[4 * node + (row & size ? 2 : 0) + (column & size ? 1 : 0)]!;
    }
    return getLeafCell(tile.page, node);
  }

  getCellAt({ lat, lon }: Position): number {
    const column = Math.floor(toLatticeX(this.lattice, lon));
    return this.getCell(column, Math.floor(toLatticeY(this.lattice, lat)));
  }

  /** Lists the piles in a tile. Regions that overlap may repeat one. */
  listPiles(tileColumn: number, tileRow: number): LatticePoint[] {
    const piles: LatticePoint[] = [];
    this.files.forEach((file) => {
      const tileIndex = getTileIndex(file, tileColumn, tileRow);
      if (tileIndex === null) return;
      const { pileTiles, pileCoordinates } = file;
      for (let pile = findLowerBound(pileTiles, tileIndex); pileTiles[pile] === tileIndex; pile++) {
        piles.push({
          x: tileColumn * GRID_TILE_SIZE + pileCoordinates[2 * pile]!,
          y: tileRow * GRID_TILE_SIZE + pileCoordinates[2 * pile + 1]!,
        });
      }
    });
    return piles;
  }

  /** Lists the overheads whose boxes meet `area`. Regions that overlap may repeat one. */
  findOverheads(area: LatticeBox): StoredOverhead[] {
    const { worldSize } = this.lattice;
    const overheads: StoredOverhead[] = [];
    for (const file of this.files) {
      const boxes = file.overheadBoxes;
      for (let offset = 0; offset < boxes.length; offset += 4) {
        const shiftX = worldSize * Math.round((area.minX - boxes[offset]!) / worldSize);
        const minX = boxes[offset]! + shiftX;
        const minY = boxes[offset + 1]!;
        const maxX = boxes[offset + 2]! + shiftX;
        const maxY = boxes[offset + 3]!;
        if (minX > area.maxX || maxX < area.minX || minY > area.maxY || maxY < area.minY) continue;
        const box = { minX, minY, maxX, maxY };
        overheads.push({ box, readOverhead: () => readOverhead(file, offset / 4) });
      }
    }
    return overheads;
  }
}

/**
 * Joins the files that share a lattice with one that has data at `position`; null if none has.
 * Regions of different catalogues, or half way through an update, can have different lattices.
 */
export function openGridAt(files: readonly GridFile[], position: Position): DepthGrid | null {
  const home = files.find((file) => new DepthGrid([file]).getCellAt(position) !== NO_DATA_CELL);
  return home ? new DepthGrid(files.filter((file) => file.worldSize === home.worldSize)) : null;
}

function readOverhead({ overheadJson, overheadOffsets }: GridFile, index: number): Overhead {
  const json = overheadJson.subarray(overheadOffsets[index], overheadOffsets[index + 1]);
  return JSON.parse(strFromU8(json)) as Overhead;
}
