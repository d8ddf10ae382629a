import type { Path } from '../geometry/shape';

// A slot holds x, y and a state. Any other state is the (odd) hash of the vertex's two neighbors.
const SLOT_LENGTH = 3;
const EMPTY = 0;
const JUNCTION = 2;

const SQUARE_BITS = 13;
const SLOT_BITS_PER_SQUARE = 9;
const FILTER_MASK = 2 ** 20 - 1;

/**
 * The vertices at which paths end, meet or part. Between two junctions, all the paths that share a
 * vertex run together. It is an open-addressing table because a region has millions of vertices.
 */
export class JunctionSet {
  private readonly slots: Int32Array;
  private readonly slotCount: number;
  /** Flags the hashes of junctions. It fits the CPU cache, and spares most lookups in `slots`. */
  private readonly filter = new Uint8Array(FILTER_MASK + 1);

  constructor(paths: Path[]) {
    const vertexCount = paths.reduce((sum, path) => sum + path.length / 2, 0);
    this.slotCount = Math.ceil(vertexCount * 1.25) + 1;
    this.slots = new Int32Array(this.slotCount * SLOT_LENGTH);
    for (const path of paths) this.addPath(path);
  }

  has(x: number, y: number): boolean {
    if (this.filter[hashVertex(x, y) & FILTER_MASK] === 0) return false;
    return this.slots[this.findSlot(x | 0, y | 0) + 2] === JUNCTION;
  }

  private addPath(path: Path): void {
    const { slots } = this;
    for (let index = 0; index < path.length; index += 2) {
      const isEnd = index === 0 || index === path.length - 2;
      const state = isEnd
        ? JUNCTION
        : (hashVertex(path[index - 2]!, path[index - 1]!) +
            hashVertex(path[index + 2]!, path[index + 3]!)) |
          1;
      const x = path[index]! | 0;
      const y = path[index + 1]! | 0;
      const offset = this.findSlot(x, y);
      const knownState = slots[offset + 2];
      slots[offset] = x;
      slots[offset + 1] = y;
      slots[offset + 2] = knownState === EMPTY || knownState === state ? state : JUNCTION;
      if (slots[offset + 2] === JUNCTION) this.filter[hashVertex(x, y) & FILTER_MASK] = 1;
    }
  }

  private findSlot(x: number, y: number): number {
    const { slots } = this;
    // Nearby vertices get nearby slots, so that walking a path stays in the CPU cache.
    const firstSlot = hashVertex(x >> SQUARE_BITS, y >> SQUARE_BITS) >>> 2;
    let offset =
      ((firstSlot + (hashVertex(x, y) >>> (32 - SLOT_BITS_PER_SQUARE))) % this.slotCount) *
      SLOT_LENGTH;
    while (slots[offset + 2] !== EMPTY && (slots[offset] !== x || slots[offset + 1] !== y)) {
      offset = (offset + SLOT_LENGTH) % slots.length;
    }
    return offset;
  }
}

function hashVertex(x: number, y: number): number {
  const mixed = Math.imul(x, 0x9e3779b1) ^ Math.imul(y, 0x85ebca6b);
  return Math.imul(mixed ^ (mixed >>> 15), 0xc2b2ae35);
}
