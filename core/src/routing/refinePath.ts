import { searchFinePath } from './fineSearch';
import type { GetLegCost } from './legCost';
import { getCellCenter, getLength, type Point } from './point';
import type { SafeWater } from './SafeWater';
import type { Steps } from './steps';

/** Longer sections leave the fine search more freedom to improve on the coarse path, more slowly. */
const SECTION_LENGTH = 200;

/** Turns a coarse path into a safe one, searching only the sections that are not open water. */
export function* refinePath(
  water: SafeWater,
  getLegCost: GetLegCost,
  coarsePath: readonly Point[],
): Steps<Point[]> {
  const sectionEnds = listSectionEnds(coarsePath).map(getCellCenter);
  let path = [coarsePath[0]!, sectionEnds[0]!];
  for (let index = 1; index < sectionEnds.length; index++) {
    const from = sectionEnds[index - 1]!;
    const to = sectionEnds[index]!;
    const isOpenWater = getLegCost(from, to, getLength(from, to)) < Infinity;
    path = path.concat(isOpenWater ? to : (yield* searchFinePath(water, from, to)).slice(1));
    yield;
  }
  return path.concat(coarsePath.slice(-1));
}

function listSectionEnds(path: readonly Point[]): Point[] {
  const last = path[path.length - 1]!;
  const sectionEnds = [path[0]!];
  let length = 0;
  for (let index = 1; index < path.length - 1; index++) {
    length += getLength(path[index - 1]!, path[index]!);
    if (length < SECTION_LENGTH || getLength(path[index]!, last) < SECTION_LENGTH / 2) continue;
    sectionEnds.push(path[index]!);
    length = 0;
  }
  return [...sectionEnds, last];
}
