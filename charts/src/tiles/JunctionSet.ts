import type { Path } from '../geometry/shape';

// A slot holds x, y and a state. Any other state is the (odd) hash of the vertex's two neighbors.
const SLOT_LENGTH = 3;
const EMPTY = 0;
const JUNCTION = 2;

/**
 * The vertices at which paths end, meet or part. Between two junctions, all the paths that share a
 * vertex run together. It is an open-addressing table because a region has millions of vertices.
 */
export class JunctionSet {
  private readonly slots: Int32Array;
  private readonly slotCount: number;

  constructor(paths: Path[]) {
    const vertexCount = paths.reduce((sum, path) => sum + path.length / 2, 0);
    this.slotCount = Math.ceil(vertexCount * 1.25) + 1;
    this.slots = new Int32Array(this.slotCount * SLOT_LENGTH);
    for (const path of paths) this.addPath(path);
  }

  has(x: number, y: number): boolean {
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
    }
  }

  private findSlot(x: number, y: number): number {
    const { slots } = this;
    let offset = ((hashVertex(x, y) >>> 1) % this.slotCount) * SLOT_LENGTH;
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
