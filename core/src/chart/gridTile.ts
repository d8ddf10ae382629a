import { encodeGrid, encodeGridTile } from './encodeGrid';
import { NO_DATA_CELL } from './gridCell';
import { getTilePattern, readGridFile, type GridFile } from './gridFile';
import { GRID_TILE_SIZE } from './lattice';
import { getLeafCell, type QuadtreePage } from './quadtree';

export interface GridTile {
  file: GridFile;
  pattern: number;
  page: QuadtreePage;
  root: number;
}

/** A square in which each of two tiles has one value. `index` is that of its north-west cell. */
interface UniformSquare {
  index: number;
  size: number;
  cellA: number;
  cellB: number;
}

export function readTile(file: GridFile, pattern: number): GridTile {
  const page = file.pages[file.patternPages[pattern]!]!;
  return { file, pattern, page, root: file.patternRoots[pattern]! };
}

/** Returns a tile whose every cell is the worse of the two that have data. */
export function mergeTiles(a: GridTile, b: GridTile): GridTile {
  const squares = listUniformSquares(a, b);
  // Regions of one build agree on their seam, which spares the cost of encoding.
  if (squares.every((square) => getMergedCell(square) === square.cellA)) return a;
  if (squares.every((square) => getMergedCell(square) === square.cellB)) return b;

  const cells = new Uint16Array(GRID_TILE_SIZE ** 2);
  for (const square of squares) {
    for (let row = 0; row < square.size; row++) {
      const start = square.index + row * GRID_TILE_SIZE;
      cells.fill(getMergedCell(square), start, start + square.size);
    }
  }
  const lattice = { worldSize: a.file.worldSize };
  const file = readGridFile(encodeGrid(lattice, [encodeGridTile(0, 0, cells)], []));
  return readTile(file, getTilePattern(file, 0, 0));
}

function getMergedCell({ cellA, cellB }: UniformSquare): number {
  if (cellA === NO_DATA_CELL) return cellB;
  return cellB === NO_DATA_CELL ? cellA : Math.min(cellA, cellB);
}

function listUniformSquares(a: GridTile, b: GridTile): UniformSquare[] {
  const squares: UniformSquare[] = [];
  const childrenA = a.page.children;
  const childrenB = b.page.children;

  function visitSquare(nodeA: number, nodeB: number, index: number, size: number): void {
    const areLeaves = childrenA[4 * nodeA] === nodeA && childrenB[4 * nodeB] === nodeB;
    if (areLeaves) {
      squares.push({
        index,
        size,
        cellA: getLeafCell(a.page, nodeA),
        cellB: getLeafCell(b.page, nodeB),
      });
      return;
    }
    const half = size / 2;
    for (let child = 0; child < 4; child++) {
      const offset = (child & 1 ? half : 0) + (child & 2 ? half * GRID_TILE_SIZE : 0);
      visitSquare(
        childrenA[4 * nodeA + child]!,
        childrenB[4 * nodeB + child]!,
        index + offset,
        half,
      );
    }
  }

  visitSquare(a.root, b.root, 0, GRID_TILE_SIZE);
  return squares;
}
