import type { Position } from '@fishing-chart/core/geo/position';
import {
  MAP_SIZE_PIXELS,
  toMapPoint,
  type MapPoint,
  type QuadtreeMap,
} from '@fishing-chart/core/tides/quadtreeMap';

/** `x` and `y` are the square's center. All three are in map pixels, about 100 m each. */
interface Square extends MapPoint {
  size: number;
}

export interface Leaf extends Square {
  index: number;
  isLand: boolean;
  neighbors: Leaf[];
}

type Node = Leaf | (Square & { children: Node[] });

const MAX_LEAF_SIZE = 128;
/** A leaf at least this large is at least half its size from the coast, so sizes change gradually. */
const MIN_GRADED_SIZE = 16;
const QUARTER_DIRECTIONS = [
  [-1, -1],
  [1, -1],
  [-1, 1],
  [1, 1],
] as const;

function areTouching(first: Square, second: Square): boolean {
  const reach = (first.size + second.size) / 2;
  return Math.abs(first.x - second.x) <= reach && Math.abs(first.y - second.y) <= reach;
}

/** Divides the map into squares of land or water: one pixel at the coast, larger away from it. */
export class CoastQuadtree {
  readonly leaves: Leaf[] = [];
  private readonly root: Node;
  /** For each pixel row, the x at which each coastline segment crosses the row's center line. */
  private readonly crossingsByRow = Array.from({ length: MAP_SIZE_PIXELS }, (): number[] => []);

  /**
   * `landRings` holds the closed outer rings and holes of the land, as `[lon, lat]`. The tree is
   * also refined around `stations`, so that two that are off the land data never share a leaf.
   */
  constructor(landRings: number[][][], stations: Position[]) {
    const coastPoints = stations.map(toMapPoint);
    for (const ring of landRings) {
      const points = ring.map(([lon, lat]) => toMapPoint({ lat: lat!, lon: lon! }));
      for (let index = 1; index < points.length; index++) {
        const start = points[index - 1]!;
        const end = points[index]!;
        this.addCrossings(start, end);
        const sampleCount = Math.ceil(Math.hypot(end.x - start.x, end.y - start.y));
        for (let sample = 0; sample < sampleCount; sample++) {
          coastPoints.push({
            x: start.x + ((end.x - start.x) * sample) / sampleCount,
            y: start.y + ((end.y - start.y) * sample) / sampleCount,
          });
        }
      }
    }
    const center = MAP_SIZE_PIXELS / 2;
    this.root = this.buildNode({ x: center, y: center, size: MAP_SIZE_PIXELS }, coastPoints);
    this.linkNeighbors(this.root, [this.root]);
  }

  /** The leaves under `nodes` that overlap or touch `square`. */
  findLeaves(square: Square, nodes = [this.root], leaves: Leaf[] = []): Leaf[] {
    for (const node of nodes) {
      if (!areTouching(node, square)) continue;
      if ('children' in node) this.findLeaves(square, node.children, leaves);
      else leaves.push(node);
    }
    return leaves;
  }

  /** Gives each leaf a value, and merges quarters that share one. */
  createMap(getValue: (leaf: Leaf) => number | null, node = this.root): QuadtreeMap {
    if (!('children' in node)) return getValue(node);
    const quarters = node.children.map((child) => this.createMap(getValue, child));
    const [firstQuarter = null] = quarters;
    return quarters.every((quarter) => quarter === firstQuarter) ? firstQuarter : quarters;
  }

  private linkNeighbors(node: Node, nearbyNodes: Node[]): void {
    if (!('children' in node)) {
      node.neighbors = this.findLeaves(node, nearbyNodes);
      return;
    }
    const touchingNodes: Node[] = [];
    for (const other of nearbyNodes) {
      if (!areTouching(other, node)) continue;
      if ('children' in other) touchingNodes.push(...other.children);
      else touchingNodes.push(other);
    }
    for (const child of node.children) this.linkNeighbors(child, touchingNodes);
  }

  private addCrossings(start: MapPoint, end: MapPoint): void {
    const endRow = Math.round(Math.max(start.y, end.y));
    for (let row = Math.round(Math.min(start.y, end.y)); row < endRow; row++) {
      const fraction = (row + 0.5 - start.y) / (end.y - start.y);
      this.crossingsByRow[row]?.push(start.x + (end.x - start.x) * fraction);
    }
  }

  private isLandAt(x: number, y: number): boolean {
    let isLand = false;
    for (const crossingX of this.crossingsByRow[Math.floor(y)]!) {
      if (crossingX < x) isLand = !isLand;
    }
    return isLand;
  }

  private buildNode({ x, y, size }: Square, parentCoastPoints: MapPoint[]): Node {
    const reach = size >= MIN_GRADED_SIZE ? size : size / 2;
    const coastPoints = parentCoastPoints.filter(
      (point) => Math.abs(point.x - x) <= reach && Math.abs(point.y - y) <= reach,
    );
    if (size === 1 || (size <= MAX_LEAF_SIZE && coastPoints.length === 0)) {
      const isLand = this.isLandAt(x, y);
      const leaf = { x, y, size, index: this.leaves.length, isLand, neighbors: [] };
      this.leaves.push(leaf);
      return leaf;
    }
    const children = QUARTER_DIRECTIONS.map(([east, north]) =>
      this.buildNode(
        { x: x + (east * size) / 4, y: y + (north * size) / 4, size: size / 2 },
        coastPoints,
      ),
    );
    return { x, y, size, children };
  }
}
