import { searchFinePath } from './fineSearch';
import type { GetLegCost } from './legCost';
import { getCellCenter, getLength, type Point } from './point';
import type { SafeWater } from './SafeWater';
import type { Steps } from './steps';

/** A tile is a large share of a route this short, so the coarse path is no guide to it. */
const MAX_SHORT_ROUTE_LENGTH = 450;
const SHORT_ROUTE_HEURISTIC_WEIGHT = 1.02;
const SECTION_HEURISTIC_WEIGHT = 1.2;
/** Smoothing can clear a segment that only grazes the margin. */
const MAX_SEGMENT_PENALTY = 30;
/** How many clear segments a section takes in on each side, as room to find another way round. */
const SECTION_PADDING = 1;

/** Turns a coarse path into a safe one, by a fine search of each section that is not clear. */
export function* refinePath(
  water: SafeWater,
  getLegCost: GetLegCost,
  coarsePath: readonly Point[],
): Steps<Point[]> {
  const start = coarsePath[0]!;
  const end = coarsePath[coarsePath.length - 1]!;
  const points = coarsePath.map(getCellCenter);
  const lengths = points.slice(1).map((to, index) => getLength(points[index]!, to));
  if (lengths.reduce((sum, length) => sum + length) <= MAX_SHORT_ROUTE_LENGTH) {
    const weight = SHORT_ROUTE_HEURISTIC_WEIGHT;
    return [
      start,
      ...(yield* searchFinePath(water, getCellCenter(start), getCellCenter(end), weight)),
      end,
    ];
  }

  const isClear: boolean[] = [];
  for (const [index, length] of lengths.entries()) {
    isClear.push(
      getLegCost(points[index]!, points[index + 1]!, length + MAX_SEGMENT_PENALTY) < Infinity,
    );
    yield;
  }

  const path = [start, points[0]!];
  let sectionStart = 0;
  for (let index = 1; index < points.length; index++) {
    const nearbySegments = isClear.slice(
      Math.max(0, index - SECTION_PADDING),
      index + SECTION_PADDING,
    );
    if (nearbySegments.includes(false) && index < points.length - 1) continue;
    const from = points[sectionStart]!;
    const to = points[index]!;
    if (index === sectionStart + 1 && isClear[sectionStart]) path.push(to);
    else path.push(...(yield* searchFinePath(water, from, to, SECTION_HEURISTIC_WEIGHT)).slice(1));
    sectionStart = index;
  }
  return [...path, end];
}
