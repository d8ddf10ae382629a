import { DEEPEST_CELL } from './gridCell';
import { GRID_TILE_SIZE } from './lattice';

/**
 * Nodes up to this one are leaves: node N is a square of any size whose cells all have value N.
 * A leaf is its own four children, so a descent needs no special case for it.
 */
export const LAST_LEAF_NODE = DEEPEST_CELL;

const BRANCH_MARKER = 0xffff;

/** Lists a tile's quadtree in preorder: a leaf as its cell value, a branch as `BRANCH_MARKER`. */
export function serializeQuadtree(cells: Uint16Array): Uint16Array {
  const preorder: number[] = [];

  function appendSquare(index: number, size: number): number {
    if (size === 1) {
      preorder.push(cells[index]!);
      return cells[index]!;
    }
    const start = preorder.push(BRANCH_MARKER) - 1;
    const half = size / 2;
    const northWest = appendSquare(index, half);
    const northEast = appendSquare(index + half, half);
    const southWest = appendSquare(index + half * GRID_TILE_SIZE, half);
    const southEast = appendSquare(index + half * GRID_TILE_SIZE + half, half);
    const isUniform = northWest === northEast && northWest === southWest && northWest === southEast;
    if (!isUniform || northWest === BRANCH_MARKER) return BRANCH_MARKER;
    while (preorder.length > start) preorder.pop();
    preorder.push(northWest);
    return northWest;
  }

  appendSquare(0, GRID_TILE_SIZE);
  return new Uint16Array(preorder);
}

/** The nodes of all the quadtrees of a file. Identical subtrees are stored once. */
export class QuadtreeTable {
  readonly children: number[] = [];
  readonly leastCells: number[] = [];
  private readonly nodesByChildren = new Map<string, number>();

  constructor() {
    for (let leaf = 0; leaf <= LAST_LEAF_NODE; leaf++) {
      this.children.push(leaf, leaf, leaf, leaf);
      this.leastCells.push(leaf);
    }
  }

  /** Adds the result of `serializeQuadtree` and returns its root node. */
  addTree(preorder: Uint16Array): number {
    let index = 0;
    const readNode = (): number => {
      const entry = preorder[index++]!;
      if (entry !== BRANCH_MARKER) return entry;
      return this.addBranch([readNode(), readNode(), readNode(), readNode()]);
    };
    return readNode();
  }

  private addBranch(children: number[]): number {
    const key = children.join();
    let node = this.nodesByChildren.get(key);
    if (node === undefined) {
      node = this.leastCells.length;
      this.nodesByChildren.set(key, node);
      this.children.push(...children);
      this.leastCells.push(Math.min(...children.map((child) => this.leastCells[child]!)));
    }
    return node;
  }
}
