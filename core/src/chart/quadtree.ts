import { findLowerBound } from '../findLowerBound';
import { DEEPEST_CELL } from './gridCell';
import { GRID_TILE_SIZE } from './lattice';

/**
 * The quadtrees of many tiles, with identical subtrees stored once. A node stands for a square of
 * cells, and a leaf for a square of any size whose cells all have one value.
 *
 * Nodes are numbered in order of their least cell value, and the leaf comes first among those of
 * each value. So a square has no cell below `value` exactly when `node >= leafNodes[value]`.
 */
export interface QuadtreePage {
  /** Four for each node: north-west, north-east, south-west, south-east. A leaf's are itself. */
  children: Uint16Array;
  /** For each cell value, its leaf. */
  leafNodes: Uint16Array;
}

const MAX_PAGE_NODE_COUNT = 2 ** 16;
const MAX_TILE_BRANCH_COUNT = (GRID_TILE_SIZE ** 2 - 1) / 3;
const BRANCH_MARKER = 0xffff;

export function getLeafCell({ leafNodes }: QuadtreePage, leaf: number): number {
  return findLowerBound(leafNodes, leaf);
}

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

export class QuadtreePageBuilder {
  private readonly children: number[] = [];
  private readonly leastCells: number[] = [];
  private readonly nodesByChildren = new Map<string, number>();

  constructor() {
    for (let leaf = 0; leaf <= DEEPEST_CELL; leaf++) {
      this.children.push(leaf, leaf, leaf, leaf);
      this.leastCells.push(leaf);
    }
  }

  get isFull(): boolean {
    return this.leastCells.length + MAX_TILE_BRANCH_COUNT > MAX_PAGE_NODE_COUNT;
  }

  /** Adds the result of `serializeQuadtree` and returns its root's provisional number. */
  addTree(preorder: Uint16Array): number {
    let index = 0;
    const readNode = (): number => {
      const entry = preorder[index++]!;
      if (entry !== BRANCH_MARKER) return entry;
      return this.addBranch([readNode(), readNode(), readNode(), readNode()]);
    };
    return readNode();
  }

  /** `finalNodes` maps provisional numbers to the page's. */
  buildPage(): { page: QuadtreePage; finalNodes: Uint16Array } {
    const { leastCells } = this;
    const sortedNodes = [...leastCells.keys()].sort(
      (a, b) => leastCells[a]! - leastCells[b]! || a - b,
    );
    const finalNodes = new Uint16Array(sortedNodes.length);
    sortedNodes.forEach((node, finalNode) => (finalNodes[node] = finalNode));
    const children = new Uint16Array(this.children.length).map((_, index) => {
      const node = sortedNodes[Math.floor(index / 4)]!;
      return finalNodes[this.children[4 * node + (index % 4)]!]!;
    });
    return { page: { children, leafNodes: finalNodes.slice(0, DEEPEST_CELL + 1) }, finalNodes };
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
