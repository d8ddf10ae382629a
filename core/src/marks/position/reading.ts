import { wrapLongitude } from '../../geo/antimeridian';
import { containsPosition, type Bounds } from '../../geo/bounds';
import type { Position } from '../../geo/position';
import type { Angle, Refusal } from './angle';

export interface PositionReading {
  position: Position;
  /** Why the user should check `position`; null when the text has one plain meaning. */
  doubt: string | null;
  /** The other position that a doubtful text may mean. */
  alternative: Position | null;
}

const MAINLAND_WATERS: Bounds = [165, -53, 180, -33];
const NEW_ZEALAND_WATERS: Bounds[] = [
  MAINLAND_WATERS,
  [-178, -45, -175, -43], // Chatham Islands
  [-180, -32, -177, -29], // Kermadec Islands
];

export const FAR_AWAY_DOUBT = 'This is far from New Zealand.';

export function isInNewZealandWaters(position: Position): boolean {
  return NEW_ZEALAND_WATERS.some((bounds) => containsPosition(bounds, position));
}

/** One angle fits New Zealand and the other does not, as when 175 is typed as 157. */
function hasLikelyTypo(position: Position): boolean {
  const [west, south, east, north] = MAINLAND_WATERS;
  const { lat, lon } = position;
  const hasLocalAngle = (lat >= south && lat <= north) || (lon >= west && lon <= east);
  return hasLocalAngle && !isInNewZealandWaters(position);
}

function applySign({ sign, hemisphere }: Angle, magnitudeDeg: number): number {
  const isNegative = sign === '-' || hemisphere === 'S' || hemisphere === 'W';
  return isNegative && magnitudeDeg > 0 ? -magnitudeDeg : magnitudeDeg;
}

function hasDirection(angle: Angle): boolean {
  return angle.sign !== null || angle.hemisphere !== null;
}

function hasConflictingSign({ sign, hemisphere }: Angle): boolean {
  return sign === '-' && (hemisphere === 'N' || hemisphere === 'E');
}

function createDoubt(position: Position, doubt: string, alternative?: Position): PositionReading {
  return { position, doubt, alternative: alternative ?? null };
}

function findNotationDoubt(position: Position, lat: Angle, lon: Angle): PositionReading | null {
  if (lat.partCount !== lon.partCount) {
    return createDoubt(position, 'The latitude and longitude are written in different ways.');
  }
  if (lat.partCount === 1 && !lat.hasFraction && !lon.hasFraction) {
    return createDoubt(position, 'This has whole degrees only, so it may be 50 km out.');
  }
  // Signed decimals come from software, which does not disguise minutes.
  const isSignedDecimal = lat.partCount === 1 && (lat.sign !== null || lon.sign !== null);
  if (isSignedDecimal || lat.alternativeDeg === null || lon.alternativeDeg === null) return null;
  return createDoubt(
    position,
    lat.partCount === 1
      ? 'This looks like decimal degrees, but could be degrees and minutes.'
      : 'The last two digits look like hundredths of a minute, but could be seconds.',
    {
      lat: Math.sign(position.lat) * lat.alternativeDeg,
      lon: wrapLongitude(applySign(lon, lon.alternativeDeg)),
    },
  );
}

function findDirectionDoubt(position: Position, lat: Angle, lon: Angle): PositionReading | null {
  const acrossEquator = { lat: -position.lat, lon: position.lon };
  const acrossMeridian = { lat: position.lat, lon: -position.lon };
  if (hasConflictingSign(lat)) {
    return createDoubt(position, 'A minus sign means south, but this says N.', acrossEquator);
  }
  if (hasConflictingSign(lon)) {
    const doubt = 'A minus sign means west, but this says E.';
    return isInNewZealandWaters(acrossMeridian) && !isInNewZealandWaters(position)
      ? createDoubt(acrossMeridian, doubt, position)
      : createDoubt(position, doubt, acrossMeridian);
  }
  if (!isInNewZealandWaters(position)) {
    const alternative = [acrossEquator, acrossMeridian].find(isInNewZealandWaters);
    if (alternative) return createDoubt(position, FAR_AWAY_DOUBT, alternative);
  }
  const isSouthAssumed = !hasDirection(lat) && position.lat < 0;
  const omitsLetter = !hasDirection(lon) && (isSouthAssumed || lat.hemisphere !== null);
  if (omitsLetter && isInNewZealandWaters(acrossMeridian)) {
    return createDoubt(position, 'This does not say east or west.', acrossMeridian);
  }
  if (isSouthAssumed) return createDoubt(position, 'This has no S, so south is assumed.');
  if (!hasDirection(lat) && !hasDirection(lon) && lat.partCount > 1) {
    return createDoubt(position, 'This does not say north or south.', acrossEquator);
  }
  return hasLikelyTypo(position) ? createDoubt(position, FAR_AWAY_DOUBT) : null;
}

/** Combines two angles, in the order typed, into a position and any doubt about it. */
export function combineAngles(first: Angle, second: Angle): PositionReading | Refusal {
  if (first.axis && first.axis === second.axis) {
    return { refusal: 'A position needs one latitude (N or S) and one longitude (E or W).' };
  }
  const isOrderAssumed =
    !first.axis && !second.axis && first.magnitudeDeg > 90 && second.magnitudeDeg <= 90;
  const isLonFirst = isOrderAssumed || first.axis === 'lon' || second.axis === 'lat';
  const [lat, lon] = isLonFirst ? [second, first] : [first, second];

  const position = {
    lat: applySign(lat, lat.magnitudeDeg),
    lon: wrapLongitude(applySign(lon, lon.magnitudeDeg)),
  };
  if (!hasDirection(lat) && isInNewZealandWaters({ lat: -position.lat, lon: position.lon })) {
    position.lat = -position.lat;
  }
  if (lat.magnitudeDeg > 90) return { refusal: 'A latitude cannot be more than 90°.' };
  if (lon.magnitudeDeg > 180) {
    // LINZ writes the Chatham Islands as 183°E.
    return lon.magnitudeDeg < 360 && position.lon < 0 && isInNewZealandWaters(position)
      ? createDoubt(position, 'The longitude is over 180°, so it is read as west.')
      : { refusal: 'A longitude cannot be more than 180°.' };
  }

  const reading = findNotationDoubt(position, lat, lon) ?? findDirectionDoubt(position, lat, lon);
  if (reading) return reading;
  const doubt = isOrderAssumed ? 'The longitude seems to come before the latitude.' : null;
  return { position, doubt, alternative: null };
}
