import { GRID_TILE_SIZE } from './lattice';
import type { QuadtreePage } from './quadtree';

const GRID_FORMAT_VERSION = 1;

/** "GRID" in ASCII, little-endian like every number in the file. */
const MAGIC = 0x44495247;
const WORD_BYTES = 4;

/** In every file, the pattern of a tile that has no data. */
export const NO_DATA_PATTERN = 0;

/** The rectangle of tiles that a file holds. */
export interface GridExtent {
  worldSize: number;
  westTileColumn: number;
  northTileRow: number;
  tileColumnCount: number;
  tileRowCount: number;
}

/** A region's grid. The arrays are views of the file's bytes: nothing is decoded or copied. */
export interface GridFile extends GridExtent {
  /** For each tile, in rows, the index of its pattern. Identical tiles share a pattern. */
  tilePatterns: Uint32Array;
  /** For each pattern, the index of the page that holds its quadtree, and its root node there. */
  patternPages: Uint16Array;
  patternRoots: Uint16Array;
  /** For each pattern, the index of its first border run; then the total run count. */
  patternRunOffsets: Uint32Array;
  pages: QuadtreePage[];
  /** The fields of `BorderRun`, one array each. */
  runLastOffsets: Uint8Array;
  runCells: Uint16Array;
  runParents: Uint8Array;
  runParentCells: Uint16Array;
  /** Four for each overhead: its least x, least y, greatest x and greatest y on the lattice. */
  overheadBoxes: Int32Array;
  /** For each overhead, the offset of its JSON in `overheadJson`; then the total length. */
  overheadOffsets: Uint32Array;
  overheadJson: Uint8Array;
  /** For each pile, the index of its tile in `tilePatterns`, in ascending order. */
  pileTiles: Uint32Array;
  /** Two for each pile: its x and y, in cells from the north-west corner of its tile. */
  pileCoordinates: Float32Array;
}

/** Writes the header, then each array as its length and its elements, padded to whole words. */
export function writeGridFile(file: GridFile): Uint8Array {
  const header = Int32Array.of(
    MAGIC,
    GRID_FORMAT_VERSION,
    file.pages.length,
    file.worldSize,
    file.westTileColumn,
    file.northTileRow,
    file.tileColumnCount,
    file.tileRowCount,
  );
  const arrays = [
    file.tilePatterns,
    file.patternPages,
    file.patternRoots,
    file.patternRunOffsets,
    ...file.pages.flatMap((page) => [page.children, page.leafNodes]),
    file.runLastOffsets,
    file.runCells,
    file.runParents,
    file.runParentCells,
    file.overheadBoxes,
    file.overheadOffsets,
    file.overheadJson,
    file.pileTiles,
    file.pileCoordinates,
  ];
  const parts = [header, ...arrays.flatMap((array) => [Int32Array.of(array.length), array])];
  const bytes = new Uint8Array(parts.reduce((sum, part) => sum + padToWord(part.byteLength), 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(new Uint8Array(part.buffer, part.byteOffset, part.byteLength), offset);
    offset += padToWord(part.byteLength);
  }
  return bytes;
}

interface ArrayType<View> {
  new (buffer: ArrayBufferLike, byteOffset: number, length: number): View;
  BYTES_PER_ELEMENT: number;
}

export function readGridFile(fileBytes: Uint8Array): GridFile {
  // Typed array views must be aligned to their element size.
  const bytes = fileBytes.byteOffset % WORD_BYTES === 0 ? fileBytes : new Uint8Array(fileBytes);
  let offset = 0;

  function readArray<View>(type: ArrayType<View>, length = readWord()): View {
    const start = offset;
    offset += padToWord(length * type.BYTES_PER_ELEMENT);
    if (length < 0 || offset > bytes.length) {
      throw new Error(`Grid file is truncated at byte ${start} of ${bytes.length}`);
    }
    return new type(bytes.buffer, bytes.byteOffset + start, length);
  }

  function readWord(): number {
    return readArray<Int32Array>(Int32Array, 1)[0]!;
  }

  /** A file may end before an optional array, which is then empty. */
  function readOptionalArray<View>(type: ArrayType<View>): View {
    return readArray(type, offset === bytes.length ? 0 : readWord());
  }

  if (readWord() !== MAGIC) throw new Error('Not a grid file: wrong magic number');
  const version = readWord();
  if (version !== GRID_FORMAT_VERSION) {
    throw new Error(`Grid file has format version ${version}, expected ${GRID_FORMAT_VERSION}`);
  }
  const pageCount = readWord();
  return {
    worldSize: readWord(),
    westTileColumn: readWord(),
    northTileRow: readWord(),
    tileColumnCount: readWord(),
    tileRowCount: readWord(),
    tilePatterns: readArray<Uint32Array>(Uint32Array),
    patternPages: readArray<Uint16Array>(Uint16Array),
    patternRoots: readArray<Uint16Array>(Uint16Array),
    patternRunOffsets: readArray<Uint32Array>(Uint32Array),
    pages: Array.from({ length: pageCount }, () => ({
      children: readArray<Uint16Array>(Uint16Array),
      leafNodes: readArray<Uint16Array>(Uint16Array),
    })),
    runLastOffsets: readArray<Uint8Array>(Uint8Array),
    runCells: readArray<Uint16Array>(Uint16Array),
    runParents: readArray<Uint8Array>(Uint8Array),
    runParentCells: readArray<Uint16Array>(Uint16Array),
    overheadBoxes: readArray<Int32Array>(Int32Array),
    overheadOffsets: readArray<Uint32Array>(Uint32Array),
    overheadJson: readArray<Uint8Array>(Uint8Array),
    pileTiles: readOptionalArray<Uint32Array>(Uint32Array),
    pileCoordinates: readOptionalArray<Float32Array>(Float32Array),
  };
}

/** Returns an index into `tilePatterns`, or null outside `extent`. `tileColumn` wraps around. */
export function getTileIndex(
  extent: GridExtent,
  tileColumn: number,
  tileRow: number,
): number | null {
  const worldTileCount = extent.worldSize / GRID_TILE_SIZE;
  const column = (tileColumn - extent.westTileColumn + 2 * worldTileCount) % worldTileCount;
  const row = tileRow - extent.northTileRow;
  if (column >= extent.tileColumnCount || row < 0 || row >= extent.tileRowCount) return null;
  return row * extent.tileColumnCount + column;
}

/** A tile outside the file has no data. */
export function getTilePattern(file: GridFile, tileColumn: number, tileRow: number): number {
  const tileIndex = getTileIndex(file, tileColumn, tileRow);
  return tileIndex === null ? NO_DATA_PATTERN : file.tilePatterns[tileIndex]!;
}

/** Returns the offset of each list in their concatenation, then the total length. */
export function getOffsets(lists: unknown[][]): Uint32Array {
  const offsets = new Uint32Array(lists.length + 1);
  lists.forEach((list, index) => (offsets[index + 1] = offsets[index]! + list.length));
  return offsets;
}

function padToWord(byteLength: number): number {
  return Math.ceil(byteLength / WORD_BYTES) * WORD_BYTES;
}
