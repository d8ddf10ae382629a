import { searchAStar, type SearchNode } from './aStar';
import { getLength, type Point } from './point';
import { toKey, type SafeWater, type Square } from './SafeWater';
import type { Steps } from './steps';

/** A way into a square. Its point is half a cell inside; `previous` is half a cell outside. */
interface SquareEntry extends SearchNode {
  square: Square;
  previous: Point;
}

const GOAL_KEY = -1;
/** Small squares occur only beside dangers, so a surcharge on them favors open water. */
const UNIT_SQUARE_SURCHARGE = 3.5;
/** The part of a shared edge, at each of its ends, that a crossing avoids. */
const EDGE_INSET_FRACTION = 0.25;

/**
 * A* over the largest safe squares, between two connected cell centers. Each segment of the result
 * lies within one square or crosses a shared edge, at least half a cell from any blocked cell.
 */
export function* searchFinePath(
  water: SafeWater,
  from: Point,
  to: Point,
  heuristicWeight: number,
): Steps<Point[]> {
  const goal = { ...createEntry(water.getSquareAt(to), to.x, to.y, to), key: GOAL_KEY };
  const goalSquareKey = toKey(goal.square.west, goal.square.north);
  const entries = yield* searchAStar<SquareEntry>({
    start: createEntry(water.getSquareAt(from), from.x, from.y, from),
    goal,
    heuristicWeight,
    maxCost: Infinity,
    expandNode(entry, { addNeighbor, isClosed }) {
      if (entry.key === goalSquareKey) return addNeighbor(goal, getLength(entry, goal));
      const neighbors = water.listSafeNeighbors(entry.square);
      for (let index = 0; index < neighbors.length; index++) {
        const { west, north, size } = neighbors[index]!;
        if (isClosed(toKey(west, north))) continue;
        const next = crossInto(neighbors[index]!, entry, goal);
        const surcharge = UNIT_SQUARE_SURCHARGE / (size * size * size);
        addNeighbor(next, getLength(entry, next) + surcharge);
      }
    },
  });
  if (!entries) throw new Error('Grid file is inconsistent: its border runs contradict its cells');
  return listPathPoints(entries);
}

/** Leaves out the point before a crossing wherever the segment past it is evidently as safe. */
function listPathPoints(entries: SquareEntry[]): Point[] {
  const points: Point[] = [];
  entries.forEach((entry, index) => {
    const from = entries[Math.max(0, index - 1)]!;
    if (!isAbreast(from, entry.square)) points.push(entry.previous);
    points.push({ x: entry.x, y: entry.y });
  });
  return points;
}

/** From a point in the same rows or columns as a square, a segment into it passes no corner. */
function isAbreast({ x, y }: Point, { west, north, size }: Square): boolean {
  const isInColumns = x >= west + 0.5 && x <= west + size - 0.5;
  return isInColumns || (y >= north + 0.5 && y <= north + size - 0.5);
}

/** Crosses the shared edge as near as allowed to the straight line from `from` to `goal`. */
function crossInto(square: Square, from: SquareEntry, goal: Point): SquareEntry {
  const { west, north, size } = from.square;
  // Of two adjacent quadtree squares, the smaller one's side is the whole shared edge.
  const smaller = square.size < size ? square : from.square;
  const isEast = square.west === west + size;
  if (isEast || square.west + square.size === west) {
    const edgeX = isEast ? square.west : west;
    const step = isEast ? 0.5 : -0.5;
    const aimY = from.y + (goal.y - from.y) * getCrossingFraction(from.x, edgeX, goal.x);
    const y = clampToEdge(aimY, smaller.north, smaller.size);
    return createEntry(square, edgeX + step, y, { x: edgeX - step, y });
  }
  const isSouth = square.north === north + size;
  const edgeY = isSouth ? square.north : north;
  const step = isSouth ? 0.5 : -0.5;
  const aimX = from.x + (goal.x - from.x) * getCrossingFraction(from.y, edgeY, goal.y);
  const x = clampToEdge(aimX, smaller.west, smaller.size);
  return createEntry(square, x, edgeY + step, { x, y: edgeY - step });
}

/** A goal on the near side of the edge is mirrored in it, which gives the shortest way via it. */
function getCrossingFraction(from: number, edge: number, goal: number): number {
  const distanceToEdge = Math.abs(edge - from);
  return distanceToEdge / (distanceToEdge + Math.abs(goal - edge));
}

function clampToEdge(value: number, edgeStart: number, edgeLength: number): number {
  const inset = edgeLength === 1 ? 0.5 : edgeLength * EDGE_INSET_FRACTION;
  const min = edgeStart + inset;
  const max = edgeStart + edgeLength - inset;
  if (value < min) return min;
  return value > max ? max : value;
}

function createEntry(square: Square, x: number, y: number, previous: Point): SquareEntry {
  return { key: toKey(square.west, square.north), x, y, square, previous };
}
