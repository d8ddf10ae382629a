import { strFromU8 } from 'fflate';
import type { Position } from '../geo/position';
import { NO_DATA_CELL } from './gridCell';
import { getTilePattern, NO_DATA_PATTERN, type GridFile } from './gridFile';
import { GRID_TILE_SIZE, toLatticeX, toLatticeY, type Lattice } from './lattice';
import type { Overhead } from './overhead';

export interface GridTile {
  file: GridFile;
  pattern: number;
  root: number;
}

/** The grids of any number of regions as one surface. Columns wrap around the world. */
export class DepthGrid {
  readonly lattice: Lattice;

  /** Where regions overlap, a tile comes from the first of `files` that has data for it. */
  constructor(private readonly files: readonly GridFile[]) {
    const [first] = files;
    if (!first || files.some((file) => file.worldSize !== first.worldSize)) {
      throw new Error('DepthGrid needs one or more files with the same worldSize');
    }
    this.lattice = { worldSize: first.worldSize };
  }

  getTile(tileColumn: number, tileRow: number): GridTile {
    for (let index = 0; index < this.files.length; index++) {
      const file = this.files[index]!;
      const pattern = getTilePattern(file, tileColumn, tileRow);
      if (pattern !== NO_DATA_PATTERN) return { file, pattern, root: file.patternRoots[pattern]! };
    }
    return { file: this.files[0]!, pattern: NO_DATA_PATTERN, root: NO_DATA_CELL };
  }

  getCell(column: number, row: number): number {
    const tile = this.getTile(
      Math.floor(column / GRID_TILE_SIZE),
      Math.floor(row / GRID_TILE_SIZE),
    );
    let node = tile.root;
    for (let size = GRID_TILE_SIZE / 2; size >= 1; size /= 2) {
      node = tile.file.nodeChildren[4 * node + (row & size ? 2 : 0) + (column & size ? 1 : 0)]!;
    }
    return node;
  }

  getCellAt({ lat, lon }: Position): number {
    const column = Math.floor(toLatticeX(this.lattice, lon));
    return this.getCell(column, Math.floor(toLatticeY(this.lattice, lat)));
  }

  /** Decodes the overheads whose bounding box passes `isNear`. Boxes are unwrapped to `nearX`. */
  findOverheads(
    nearX: number,
    isNear: (minX: number, minY: number, maxX: number, maxY: number) => boolean,
  ): Overhead[] {
    const { worldSize } = this.lattice;
    // Overlapping regions both hold the overheads near their seam.
    const records = new Set<string>();
    for (const { overheadBoxes: boxes, overheadOffsets: offsets, overheadJson } of this.files) {
      for (let index = 0; index < offsets.length - 1; index++) {
        const box = 4 * index;
        const shiftX = worldSize * Math.round((nearX - boxes[box]!) / worldSize);
        if (
          isNear(boxes[box]! + shiftX, boxes[box + 1]!, boxes[box + 2]! + shiftX, boxes[box + 3]!)
        ) {
          records.add(strFromU8(overheadJson.subarray(offsets[index], offsets[index + 1])));
        }
      }
    }
    return Array.from(records, (record) => JSON.parse(record) as Overhead);
  }
}
