import { normalizeNumberCell } from '../spreadsheetText';
import { readAngle, type Angle, type Refusal } from './angle';
import { GRID_REFUSAL, isGridReference, readPosition } from './anglePair';
import { OLD_DATUM_DOUBT, OLD_DATUM_PATTERN } from './datum';
import { findPosition } from './findPosition';
import { expandMapLinks } from './mapLinks';
import { combineAngles, isInNewZealandWaters, type PositionReading } from './reading';
import { tokenizePosition, type Token } from './tokens';

const MAX_TEXT_LENGTH = 2000;

/** A word between two numbers stays: without it, `42 point 35` and `0l.800` read as two parts. */
function omitOuterWords(tokens: Token[]): Token[] {
  const isNumberAt = (index: number) => tokens[index]?.kind === 'number';
  return tokens.filter(
    (token, index) => token.kind !== 'word' || (isNumberAt(index - 1) && isNumberAt(index + 1)),
  );
}

function readPositionText(text: string): PositionReading | Refusal {
  if (text.length > MAX_TEXT_LENGTH) return { refusal: 'This is too long to be one position.' };
  const expandedText = expandMapLinks(text);
  if (/https?:\/\//i.test(expandedText)) {
    return { refusal: 'This link holds no position. Open it and copy the position instead.' };
  }
  const tokens = tokenizePosition(expandedText);
  if (tokens.some((token) => token.kind === 'word')) {
    const match = findPosition(expandedText);
    if (!('refusal' in match)) return match;
  }
  return readPosition(omitOuterWords(tokens));
}

/** Reads a position as people type or paste it. `refusal` and `doubt` are text for the user. */
export function parsePosition(text: string): PositionReading | Refusal {
  const reading = readPositionText(text);
  if ('refusal' in reading || reading.doubt !== null) return reading;
  return OLD_DATUM_PATTERN.test(text) ? { ...reading, doubt: OLD_DATUM_DOUBT } : reading;
}

function tokenizeCell(text: string): Token[] {
  return tokenizePosition(normalizeNumberCell(text.slice(0, MAX_TEXT_LENGTH)));
}

function parseAngleCell(text: string, tokens: Token[], axisName: string): Angle | Refusal {
  if (text === '') return { refusal: `The ${axisName} is missing.` };
  return readAngle(tokens) ?? { refusal: `“${text.slice(0, 40)}” is not a ${axisName}.` };
}

/** Reads a position whose latitude and longitude are in separate cells. */
export function parsePositionCells(latText: string, lonText: string): PositionReading | Refusal {
  // Most tables hold plain signed decimals, which need no tokens.
  const position = { lat: Number(latText), lon: Number(lonText) };
  if (latText.includes('.') && Math.abs(position.lon) <= 180 && isInNewZealandWaters(position)) {
    return { position, doubt: null, alternative: null };
  }

  const latTokens = tokenizeCell(latText);
  const lonTokens = tokenizeCell(lonText);
  if (isGridReference([...latTokens, ...lonTokens])) return GRID_REFUSAL;
  const lat = parseAngleCell(latText, latTokens, 'latitude');
  if ('refusal' in lat) return lat;
  const lon = parseAngleCell(lonText, lonTokens, 'longitude');
  return 'refusal' in lon ? lon : combineAngles(lat, lon);
}
