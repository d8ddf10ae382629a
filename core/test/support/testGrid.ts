import { encodeGrid, encodeGridTile } from '../../src/chart/encodeGrid';
import { NO_DATA_CELL } from '../../src/chart/gridCell';
import { readGridFile } from '../../src/chart/gridFile';
import {
  createLattice,
  getCellSizeM,
  GRID_TILE_SIZE,
  toLatticeX,
  toLatticeY,
  toPosition,
} from '../../src/chart/lattice';
import type { Overhead } from '../../src/chart/overhead';
import type { Position } from '../../src/geo/position';
import { toPoint } from '../../src/routing/point';

export type GetCell = (column: number, row: number) => number;

interface GridOptions {
  width: number;
  height: number;
  getCell: GetCell;
  /** Leaves out the tiles west of this column, to make the second of two regions. */
  firstColumn?: number;
  overheads?: Overhead[];
  piles?: [x: number, y: number][];
}

/** A lattice with small local coordinates, whose origin is the tile corner nearest to `origin`. */
export class TestLattice {
  readonly lattice;
  readonly cellSizeM;
  private readonly tileColumn;
  private readonly tileRow;

  constructor(private readonly origin: Position = { lat: -36.1, lon: 175 }) {
    this.lattice = createLattice(origin.lat, origin.lat);
    this.cellSizeM = getCellSizeM(this.lattice, origin.lat);
    this.tileColumn = Math.round(toLatticeX(this.lattice, origin.lon) / GRID_TILE_SIZE);
    this.tileRow = Math.round(toLatticeY(this.lattice, origin.lat) / GRID_TILE_SIZE);
  }

  toPosition(x: number, y: number) {
    return toPosition(
      this.lattice,
      this.tileColumn * GRID_TILE_SIZE + x,
      this.tileRow * GRID_TILE_SIZE + y,
    );
  }

  toPoint(position: Position) {
    const { x, y } = toPoint(this.lattice, position, this.origin.lon);
    return { x: x - this.tileColumn * GRID_TILE_SIZE, y: y - this.tileRow * GRID_TILE_SIZE };
  }

  encodeGrid({ width, height, getCell, firstColumn = 0, overheads = [], piles = [] }: GridOptions) {
    const tiles = [];
    const cells = new Uint16Array(GRID_TILE_SIZE ** 2);
    const tileSize = GRID_TILE_SIZE;
    for (let north = 0; north < height; north += tileSize) {
      for (let west = firstColumn; west < width; west += tileSize) {
        cells.fill(NO_DATA_CELL);
        for (let row = north; row < Math.min(height, north + tileSize); row++) {
          for (let column = west; column < Math.min(width, west + tileSize); column++) {
            cells[(row - north) * tileSize + column - west] = getCell(column, row);
          }
        }
        tiles.push(
          encodeGridTile(this.tileColumn + west / tileSize, this.tileRow + north / tileSize, cells),
        );
      }
    }
    const pilePoints = piles.map(([x, y]) => ({
      x: this.tileColumn * tileSize + x,
      y: this.tileRow * tileSize + y,
    }));
    return encodeGrid(this.lattice, tiles, overheads, pilePoints);
  }

  createFile(options: GridOptions) {
    return readGridFile(this.encodeGrid(options));
  }
}
