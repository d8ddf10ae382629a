import { METERS_PER_FOOT } from '../../geo/units';
import { normalizeNumberCell } from '../spreadsheetText';

const DEPTH_UNITS: [RegExp, number][] = [
  [/^(?:m|mtrs?|met(?:re|er)s?)$/i, 1],
  [/^cm$/i, 0.01],
  [/^(?:ft|feet|foot|')$/i, METERS_PER_FOOT],
  [/^(?:fms?|ftms?|fath(?:om)?s?)$/i, 6 * METERS_PER_FOOT],
];
const MAX_TEXT_LENGTH = 40;
const PLAIN_DEPTH_PATTERN = /^\d{1,4}(?:\.\d+)?$/;
const DEPTH_PATTERN = /^[-+]?(\d+(?:[.,]\d*)?(?:e\+?\d+)?)\s*([a-z']*)\.?$/i;
const NO_VALUE_PATTERN = /^(?:[-–—?]*|#?n\/?a|null|none|nan|unknown)$/i;
/** 1 250, or 1,250.5 and 1.250,5, whose decimal mark shows what the first mark is. */
const THOUSANDS_PATTERN = /^(-?\d)(?:[ ']|[.,](?=\d{3}[.,]))(\d{3})/;
/** 1,200 is 1.2 in some locales and 1200 in others. */
const AMBIGUOUS_COMMA_PATTERN = /^-?[1-6],\d{3}(?!\d)/;

/** Plotters write 65535, and Garmin's software 1e25, for a mark with no depth. */
function isUnsetValue(value: number): boolean {
  return value === 65535 || value >= 1e24;
}

/** Meters per unit, or null when `word` is not a unit of depth. */
function findDepthUnitM(word: string): number | null {
  return DEPTH_UNITS.find(([pattern]) => pattern.test(word))?.[1] ?? null;
}

/** The first unit of depth in `text`, or ''. `F` counts, although it may be feet or fathoms. */
export function findDepthUnit(text: string): string {
  const words = text.match(/[a-z]+|^'$|'(?=\))/gi) ?? [];
  return words.find((word) => findDepthUnitM(word) !== null || /^f$/i.test(word)) ?? '';
}

/** Reads `18`, `-18,5` or `60 ft`. `defaultUnit`, or else meters, applies where `text` names no unit. */
export function parseDepthM(text: string, defaultUnit: string): number | null | 'invalid' {
  if (text === '') return null;
  if ((defaultUnit === '' || defaultUnit === 'm') && PLAIN_DEPTH_PATTERN.test(text))
    return Number(text);
  const trimmedText = text.normalize('NFKC').trim().replace(THOUSANDS_PATTERN, '$1$2');
  if (NO_VALUE_PATTERN.test(trimmedText)) return null;
  if (trimmedText.length > MAX_TEXT_LENGTH || AMBIGUOUS_COMMA_PATTERN.test(trimmedText))
    return 'invalid';
  const [, digits, unit] = DEPTH_PATTERN.exec(normalizeNumberCell(trimmedText)) ?? [];
  const unitM = findDepthUnitM(unit || defaultUnit || 'm');
  if (digits === undefined || unitM === null) return 'invalid';
  const value = Number(digits.replace(',', '.'));
  if (isUnsetValue(value)) return null;
  return unitM === 1 ? value : Math.round(value * unitM * 1000) / 1000;
}
