import { searchFinePath } from './fineSearch';
import type { GetLegCost } from './legCost';
import { getCellCenter, getLength, type Point } from './point';
import type { SafeWater } from './SafeWater';
import type { Steps } from './steps';

/** Longer sections leave the fine search more freedom to improve on the coarse path, more slowly. */
const MIN_SECTION_LENGTH = 200;
const MAX_SECTION_LENGTH = 500;
/** On a short route a slightly wrong choice is a large share of the whole, and there is time. */
const SHORT_ROUTE_HEURISTIC_WEIGHT = 1.02;
const LONG_ROUTE_HEURISTIC_WEIGHT = 1.2;
const MAX_SHORT_ROUTE_SECTIONS = 2;

/** Turns a coarse path into a safe one, searching only the sections that are not open water. */
export function* refinePath(
  water: SafeWater,
  getLegCost: GetLegCost,
  coarsePath: readonly Point[],
): Steps<Point[]> {
  const sectionEnds = listSectionEnds(coarsePath, getLegCost).map(getCellCenter);
  const isShort = sectionEnds.length - 1 <= MAX_SHORT_ROUTE_SECTIONS;
  const weight = isShort ? SHORT_ROUTE_HEURISTIC_WEIGHT : LONG_ROUTE_HEURISTIC_WEIGHT;
  let path = [coarsePath[0]!, sectionEnds[0]!];
  for (let index = 1; index < sectionEnds.length; index++) {
    const from = sectionEnds[index - 1]!;
    const to = sectionEnds[index]!;
    const isOpenWater = getLegCost(from, to, getLength(from, to)) < Infinity;
    path = path.concat(
      isOpenWater ? to : (yield* searchFinePath(water, from, to, weight)).slice(1),
    );
    yield;
  }
  return path.concat(coarsePath.slice(-1));
}

/**
 * The route must pass through each section's end, so sections end where the coarse path is known to
 * be good, and the fine search is free to choose another way wherever it is not.
 */
function listSectionEnds(path: readonly Point[], getLegCost: GetLegCost): Point[] {
  const isSegmentSafe = (index: number) =>
    getLegCost(path[index]!, path[index + 1]!, Infinity) < Infinity;
  const last = path[path.length - 1]!;
  const sectionEnds = [path[0]!];
  let length = 0;
  for (let index = 1; index < path.length - 1; index++) {
    length += getLength(path[index - 1]!, path[index]!);
    if (length < MIN_SECTION_LENGTH || getLength(path[index]!, last) < MIN_SECTION_LENGTH) continue;
    if (length < MAX_SECTION_LENGTH && !(isSegmentSafe(index - 1) && isSegmentSafe(index)))
      continue;
    sectionEnds.push(path[index]!);
    length = 0;
  }
  return [...sectionEnds, last];
}
