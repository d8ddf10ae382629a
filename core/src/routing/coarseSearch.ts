import { searchAStar, type Frontier } from './aStar';
import type { Component, Portal } from './ComponentGraph';
import type { Passage } from './passage';
import { getLength, type Point } from './point';
import type { EntryPoint } from './RouteEnd';
import type { Steps } from './steps';

const HEURISTIC_WEIGHT = 1.03;
/** A guess at how much longer than a straight line the way through a foul tile is. */
const DETOUR_PER_OBSTACLE = 0.02;
/** A detour of up to this length is preferred to a narrow gap. */
const NARROW_PORTAL_COST = 12;
const START_KEY = -1;
const GOAL_KEY = -2;

/**
 * Chooses the way round the islands: A* from portal to portal, taking each tile as open water.
 * Consecutive points of the result are connected, but not necessarily by a straight line.
 */
export function searchCoarsePath(
  { graph, start, spot }: Passage,
  maxLength: number,
): Steps<Point[] | null> {
  const goal = toPortal(spot, GOAL_KEY);

  function crossComponent(from: Portal, component: Component, { addNeighbor }: Frontier<Portal>) {
    const detourFactor = 1 + DETOUR_PER_OBSTACLE * (component.tile?.obstacleCount ?? 0);
    if (component === spot.component) addNeighbor(goal, detourFactor * getLength(from, goal));
    const portals = graph.getPortals(component);
    for (let index = 0; index < portals.length; index++) {
      const to = portals[index]!;
      addNeighbor(to, detourFactor * getLength(from, to) + (to.isNarrow ? NARROW_PORTAL_COST : 0));
    }
  }

  return searchAStar<Portal>({
    start: toPortal(start, START_KEY),
    goal,
    heuristicWeight: HEURISTIC_WEIGHT,
    maxCost: maxLength,
    expandNode(portal, frontier, parent) {
      // The parent has already reached every portal of the component that the two share.
      const isFromFirst = portal.first === parent?.first || portal.first === parent?.second;
      crossComponent(portal, isFromFirst ? portal.second : portal.first, frontier);
    },
  });
}

function toPortal({ point, component }: EntryPoint, key: number): Portal {
  return { key, x: point.x, y: point.y, first: component, second: component, isNarrow: false };
}
