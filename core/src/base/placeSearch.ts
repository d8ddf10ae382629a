import { getDistanceM } from '../geo/greatCircle';
import type { Position } from '../geo/position';
import { createSearchKey, getPlace, type Place, type PlaceTable } from './places';

const MAX_RESULT_COUNT = 30;
/** Longer than any distance on Earth, so that distance only orders matches of one tier. */
const TIER_PENALTY_M = 1e8;

interface Match {
  index: number;
  score: number;
}

/**
 * Finds the places in which every word of `query` starts a word of the name. Whole-name matches
 * come first, then names that start with the query; within a tier, the nearest to `origin`.
 */
export function searchPlaces(table: PlaceTable, query: string, origin?: Position): Place[] {
  const queryKey = createSearchKey(query);
  const prefixes = queryKey.match(/ \S+/g);
  if (!prefixes) return [];

  const { searchKeys, lats, lons } = table;
  const firstPrefix = prefixes[0];
  const bestMatches: Match[] = [];
  for (let index = 0; index < searchKeys.length; index++) {
    const searchKey = searchKeys[index]!;
    // Testing one prefix inline spares Hermes a call for each of the many names that fail.
    if (!searchKey.includes(firstPrefix) || !includesAll(searchKey, prefixes)) continue;
    const distanceM = origin ? getDistanceM(origin, { lat: lats[index]!, lon: lons[index]! }) : 0;
    const score = getMatchTier(searchKey, queryKey) * TIER_PENALTY_M + distanceM;
    insertMatch(bestMatches, { index, score });
  }
  return bestMatches.map((match) => getPlace(table, match.index));
}

function includesAll(searchKey: string, prefixes: string[]): boolean {
  return prefixes.every((prefix) => searchKey.includes(prefix));
}

function getMatchTier(searchKey: string, queryKey: string): number {
  if (searchKey === queryKey) return 0;
  return searchKey.startsWith(queryKey) ? 1 : 2;
}

/** Keeps `matches` sorted by score and no longer than `MAX_RESULT_COUNT`. */
function insertMatch(matches: Match[], match: Match): void {
  let index = matches.length;
  while (index > 0 && matches[index - 1]!.score > match.score) index--;
  if (index === MAX_RESULT_COUNT) return;
  matches.splice(index, 0, match);
  if (matches.length > MAX_RESULT_COUNT) matches.pop();
}
