import FlatQueue from 'flatqueue';
import { getLength, type Point } from './point';
import type { Steps } from './steps';

export interface SearchNode extends Point {
  /** Nodes with the same key are alternatives: only the most promising is expanded. */
  key: number;
}

export interface Frontier<Node> {
  addNeighbor: (neighbor: Node, edgeCost: number) => void;
  /** Lets a caller skip the work of making a neighbor that would be ignored. */
  isClosed: (key: number) => boolean;
}

interface Search<Node> {
  start: Node;
  goal: SearchNode;
  /** Above 1, the search is faster and its path may cost up to this factor more than the best. */
  heuristicWeight: number;
  /** Paths that must cost more than this are dropped. */
  maxCost: number;
  expandNode: (node: Node, frontier: Frontier<Node>, parent: Node | undefined) => void;
}

interface Visit<Node> {
  node: Node;
  parent: Visit<Node> | null;
  cost: number;
  priority: number;
  isClosed: boolean;
}

const EXPANSIONS_PER_STEP = 16;

/** Returns the nodes from `start` to `goal`, or null if no path is within `maxCost`. */
export function* searchAStar<Node extends SearchNode>(search: Search<Node>): Steps<Node[] | null> {
  const { start, goal, heuristicWeight, maxCost, expandNode } = search;
  const queue = new FlatQueue<Visit<Node>>();
  let current: Visit<Node> = { node: start, parent: null, cost: 0, priority: 0, isClosed: true };
  const visits = new Map([[start.key, current]]);

  function addNeighbor(node: Node, edgeCost: number): void {
    const rival = visits.get(node.key);
    if (rival?.isClosed) return;
    const cost = current.cost + edgeCost;
    const remaining = getLength(node, goal);
    const priority = cost + heuristicWeight * remaining;
    if ((rival && rival.priority <= priority) || cost + remaining > maxCost) return;
    // The rival stays in the queue, and is skipped when its turn comes.
    if (rival) rival.isClosed = true;
    const visit = { node, parent: current, cost, priority, isClosed: false };
    visits.set(node.key, visit);
    queue.push(visit, priority);
  }

  const frontier = { addNeighbor, isClosed: (key: number) => visits.get(key)?.isClosed === true };
  for (let expansionCount = 1; current.node.key !== goal.key; expansionCount++) {
    expandNode(current.node, frontier, current.parent?.node);
    const next = popOpenVisit(queue);
    if (!next) return null;
    current = next;
    current.isClosed = true;
    if (expansionCount % EXPANSIONS_PER_STEP === 0) yield;
  }
  return tracePath(current);
}

function popOpenVisit<Node>(queue: FlatQueue<Visit<Node>>): Visit<Node> | undefined {
  let visit = queue.pop();
  while (visit?.isClosed) visit = queue.pop();
  return visit;
}

function tracePath<Node>(last: Visit<Node>): Node[] {
  const nodes = [];
  for (let visit: Visit<Node> | null = last; visit; visit = visit.parent) nodes.push(visit.node);
  return nodes.reverse();
}
