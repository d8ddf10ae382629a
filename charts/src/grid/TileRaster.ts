import { DEEPEST_CELL, NO_DATA_CELL } from '@fishing-chart/core/chart/gridCell';
import { GRID_TILE_SIZE } from '@fishing-chart/core/chart/lattice';
import { forEachSegment, type Path, type Shape } from '../geometry/shape';

const SIZE = GRID_TILE_SIZE;

/** In cells. Exceeds the rounding of world coordinates, so rounding never hides a touch. */
const TOUCH_MARGIN = 0.003;

/** Adjoining charts meet with slivers between them, which must not become walls of no data. */
const MIN_COVERED_FRACTION = 0.99;

export interface GridShape {
  /** In lattice coordinates. */
  shape: Shape;
  cell: number;
  /** Whether the shape is data about all the water under it, as a depth area is and a wreck is not. */
  isSurface: boolean;
}

/** Rasterizes conservatively: a cell takes the lowest value of all that touches any part of it. */
export class TileRaster {
  private readonly cells = new Uint16Array(SIZE * SIZE);
  /** Summed along a row, these give the fraction of each cell that surfaces cover. */
  private readonly coverageDeltas = new Float64Array(SIZE * (SIZE + 1));
  private readonly crossingsByRow = Array.from({ length: SIZE }, (): number[] => []);

  /** `shapes` must be clipped to just outside the tile. The next call overwrites the result. */
  rasterizeTile(tileColumn: number, tileRow: number, shapes: GridShape[]): Uint16Array {
    this.cells.fill(DEEPEST_CELL);
    this.coverageDeltas.fill(0);
    for (const { shape, cell, isSurface } of shapes) {
      const paths = shape.paths.map((path) =>
        path.map((value, index) => value - SIZE * (index % 2 === 0 ? tileColumn : tileRow)),
      );
      // A point is drawn as a segment of zero length.
      const edges = shape.type === 'point' ? paths.map((point) => [...point, ...point]) : paths;
      forEachSegment(edges, (x0, y0, x1, y1) => this.drawSegment(x0, y0, x1, y1, cell));
      if (shape.type === 'polygon') this.fillPolygon(paths, cell);
      if (isSurface) {
        forEachSegment(paths, (x0, y0, x1, y1) =>
          this.addCoverageEdge(clampToTile(x0), clampToTile(y0), clampToTile(x1), clampToTile(y1)),
        );
      }
    }
    this.markUncoveredCells();
    return this.cells;
  }

  private drawSegment(x0: number, y0: number, x1: number, y1: number, cell: number): void {
    if (y0 > y1) return this.drawSegment(x1, y1, x0, y0, cell);
    const slope = (x1 - x0) / (y1 - y0);
    const lastRow = Math.min(SIZE - 1, Math.floor(y1 + TOUCH_MARGIN));
    for (let row = Math.max(0, Math.floor(y0 - TOUCH_MARGIN)); row <= lastRow; row++) {
      const top = row - TOUCH_MARGIN;
      const bottom = row + 1 + TOUCH_MARGIN;
      const entryX = top > y0 ? x0 + (top - y0) * slope : x0;
      const exitX = bottom < y1 ? x0 + (bottom - y0) * slope : x1;
      const firstColumn = Math.floor(Math.min(entryX, exitX) - TOUCH_MARGIN);
      const lastColumn = Math.floor(Math.max(entryX, exitX) + TOUCH_MARGIN);
      this.lowerSpan(row, firstColumn, lastColumn, cell);
    }
  }

  /** Fills the cells whose centers are inside; the edges account for all other touched cells. */
  private fillPolygon(rings: Path[], cell: number): void {
    forEachSegment(rings, (x0, y0, x1, y1) => {
      const endRow = Math.round(Math.max(y0, y1));
      for (let row = Math.max(0, Math.round(Math.min(y0, y1))); row < endRow; row++) {
        this.crossingsByRow[row]!.push(x0 + ((row + 0.5 - y0) * (x1 - x0)) / (y1 - y0));
      }
    });
    this.crossingsByRow.forEach((crossings, row) => {
      if (crossings.length > 2) crossings.sort((a, b) => a - b);
      while (crossings.length > 0) {
        const a = Math.round(crossings.pop()!);
        const b = Math.round(crossings.pop()!);
        this.lowerSpan(row, Math.min(a, b), Math.max(a, b) - 1, cell);
      }
    });
  }

  private lowerSpan(row: number, firstColumn: number, lastColumn: number, cell: number): void {
    const { cells } = this;
    const lastIndex = row * SIZE + Math.min(SIZE - 1, lastColumn);
    for (let index = row * SIZE + Math.max(0, firstColumn); index <= lastIndex; index++) {
      if (cell < cells[index]!) cells[index] = cell;
    }
  }

  /** Adds the signed area to the right of an edge, as a font rasterizer does. Shared edges cancel. */
  private addCoverageEdge(x0: number, y0: number, x1: number, y1: number): void {
    if (y0 === y1) return;
    const slope = (x1 - x0) / (y1 - y0);
    const minY = Math.min(y0, y1);
    const maxY = Math.max(y0, y1);
    for (let row = Math.floor(minY); row < maxY; row++) {
      const top = Math.max(row, minY);
      const bottom = Math.min(row + 1, maxY);
      const topX = clampToTile(x0 + (top - y0) * slope);
      const bottomX = clampToTile(x0 + (bottom - y0) * slope);
      const height = y0 > y1 ? bottom - top : top - bottom;
      this.addRowCoverage(row, Math.min(topX, bottomX), Math.max(topX, bottomX), height);
    }
  }

  private addRowCoverage(row: number, minX: number, maxX: number, height: number): void {
    for (let column = Math.floor(minX); column <= maxX && column < SIZE; column++) {
      const left = Math.max(column, minX);
      const right = Math.min(column + 1, maxX);
      const cellHeight = minX === maxX ? height : (height * (right - left)) / (maxX - minX);
      const leftFraction = (left + right) / 2 - column;
      const index = row * (SIZE + 1) + column;
      this.coverageDeltas[index]! += cellHeight * (1 - leftFraction);
      this.coverageDeltas[index + 1]! += cellHeight * leftFraction;
    }
  }

  private markUncoveredCells(): void {
    const { coverageDeltas } = this;
    for (let row = 0; row < SIZE; row++) {
      let coveredFraction = 0;
      for (let column = 0; column < SIZE; column++) {
        coveredFraction += coverageDeltas[row * (SIZE + 1) + column]!;
        if (coveredFraction < MIN_COVERED_FRACTION)
          this.lowerSpan(row, column, column, NO_DATA_CELL);
      }
    }
  }
}

function clampToTile(value: number): number {
  return Math.max(0, Math.min(SIZE, value));
}
