import KDBush from 'kdbush';
import { normalizeSearchText } from '../format/searchText';
import { getDistanceM } from '../geo/greatCircle';
import { METERS_PER_DEGREE_LAT } from '../geo/units';
import type { Mark } from './mark';

/** Plotters round positions to a meter or two, so a mark that returns from one has moved. */
const SAME_POSITION_M = 3;
/** Spans `SAME_POSITION_M` of longitude up to latitude 75°. */
const SEARCH_RADIUS_DEG = (4 * SAME_POSITION_M) / METERS_PER_DEGREE_LAT;
const NUMBERED_NAME_PATTERN = /^Mark \d+$/;

function isSameMark(mark: Mark, spot: Mark): boolean {
  if (getDistanceM(mark.position, spot.position) > SAME_POSITION_M) return false;
  return (
    mark.name === spot.name ||
    // The time identifies a spot that was renamed after its import.
    mark.createdAtMs === spot.createdAtMs ||
    NUMBERED_NAME_PATTERN.test(mark.name) ||
    normalizeSearchText(mark.name) === normalizeSearchText(spot.name)
  );
}

/** The marks that are not among `spots`. One spot accounts for one mark at most. */
export function findNewMarks(marks: readonly Mark[], spots: readonly Mark[]): Mark[] {
  const spotsByKey = new Map<string, Mark[]>();
  const getKey = ({ name, position }: Mark) => `${position.lat} ${position.lon} ${name}`;
  for (const spot of spots) {
    const twins = spotsByKey.get(getKey(spot));
    if (twins) twins.push(spot);
    else spotsByKey.set(getKey(spot), [spot]);
  }
  // Exact matches go first, so that a loose match never takes another mark's spot.
  const unmatchedMarks = marks.filter((mark) => !spotsByKey.get(getKey(mark))?.pop());
  const unmatchedSpots = [...spotsByKey.values()].flat();

  const index = new KDBush(unmatchedSpots.length);
  for (const { position } of unmatchedSpots) index.add(position.lon, position.lat);
  index.finish();
  const matchedIndexes = new Set<number>();
  return unmatchedMarks.filter((mark) => {
    const matchIndex = index
      .within(mark.position.lon, mark.position.lat, SEARCH_RADIUS_DEG)
      .find(
        (spotIndex) =>
          !matchedIndexes.has(spotIndex) && isSameMark(mark, unmatchedSpots[spotIndex]!),
      );
    if (matchIndex !== undefined) matchedIndexes.add(matchIndex);
    return matchIndex === undefined;
  });
}
