import type { Hemisphere, NumberToken, Token } from './tokens';

export interface Refusal {
  refusal: string;
}

interface Magnitude {
  magnitudeDeg: number;
  /** What the same digits mean in the other notation that people write this way. */
  alternativeDeg: number | null;
  /** 1 for degrees, 2 with minutes, 3 with seconds. */
  partCount: number;
}

/** One half of a typed position. */
export interface Angle extends Magnitude {
  axis: 'lat' | 'lon' | null;
  hemisphere: Hemisphere | null;
  sign: '-' | '+' | null;
  hasFraction: boolean;
}

const MAX_SECONDS = 59.9999;
const UNIT_BY_INDEX = ['degrees', 'minutes', 'seconds'];

function getValue({ wholeDigits, fractionDigits }: NumberToken): number {
  return Number(`${wholeDigits}.${fractionDigits}`);
}

function sumParts(degrees: number, minutes?: number, seconds?: number): Magnitude | Refusal {
  if (minutes === undefined) return { magnitudeDeg: degrees, alternativeDeg: null, partCount: 1 };
  if (minutes >= 60) return { refusal: `Minutes must be under 60, and this has ${minutes}.` };
  if (seconds !== undefined && seconds >= 60) {
    return {
      refusal: `Seconds must be under 60, and this has ${seconds}. If they are decimals of a minute, put a point before them in every position.`,
    };
  }
  return {
    magnitudeDeg: degrees + minutes / 60 + (seconds ?? 0) / 3600,
    alternativeDeg: null,
    partCount: seconds === undefined ? 2 : 3,
  };
}

function addAlternative(
  magnitude: Magnitude | Refusal,
  alternative: Magnitude | Refusal,
): Magnitude | Refusal {
  if ('refusal' in magnitude || 'refusal' in alternative) return magnitude;
  return { ...magnitude, alternativeDeg: alternative.magnitudeDeg };
}

function readOneNumber(token: NumberToken, hasHemisphere: boolean): Magnitude | Refusal {
  const { wholeDigits, fractionDigits } = token;
  if (wholeDigits.length > 3 && hasHemisphere) {
    // Run together, as NMEA writes it: 3642.350 or 364221.
    const lastPart = Number(`${wholeDigits.slice(-2)}.${fractionDigits}`);
    return wholeDigits.length <= 5
      ? sumParts(Number(wholeDigits.slice(0, -2)), lastPart)
      : sumParts(Number(wholeDigits.slice(0, -4)), Number(wholeDigits.slice(-4, -2)), lastPart);
  }

  const magnitude = sumParts(getValue(token));
  if (token.unit || fractionDigits.length < 2) return magnitude;
  // People copy 36°42.350' from a plotter as 36.42350.
  const minutes = Number(`${fractionDigits.slice(0, 2)}.${fractionDigits.slice(2)}`);
  return addAlternative(magnitude, sumParts(Number(wholeDigits), minutes));
}

function readTwoNumbers(degrees: NumberToken, minutes: NumberToken): Magnitude | Refusal {
  // 36 42350 has lost its decimal point.
  const minutesScale = minutes.wholeDigits.length === 5 ? 1000 : 1;
  const magnitude = sumParts(getValue(degrees), getValue(minutes) / minutesScale);
  const isDotted = degrees.startIndex === minutes.startIndex;
  if (!isDotted || minutes.fractionDigits.length !== 2) return magnitude;
  // 36.42.21 may end in hundredths of a minute or in seconds.
  return addAlternative(
    magnitude,
    sumParts(getValue(degrees), Number(minutes.wholeDigits), Number(minutes.fractionDigits)),
  );
}

function readThreeNumbers(
  degrees: NumberToken,
  minutes: NumberToken,
  last: NumberToken,
): Magnitude | Refusal {
  // Seconds never have three digits: 36 42 350 is 36°42.350'.
  const isMinuteFraction = last.wholeDigits.length >= 3 && !last.fractionDigits;
  if (isMinuteFraction) {
    return sumParts(getValue(degrees), Number(`${minutes.wholeDigits}.${last.wholeDigits}`));
  }
  // Software rounds 59.96" to 60.0" without carrying into the minutes.
  const isRoundedUp = getValue(last) === 60 && last.fractionDigits !== '';
  return sumParts(getValue(degrees), getValue(minutes), isRoundedUp ? MAX_SECONDS : getValue(last));
}

function hasFittingUnit({ unit, fractionDigits }: NumberToken, index: number): boolean {
  // People end decimal minutes with either mark: 36°42.350"
  const isMarkedDecimalMinutes = index === 1 && unit === 'seconds' && fractionDigits !== '';
  return unit === null || unit === UNIT_BY_INDEX[index] || isMarkedDecimalMinutes;
}

function areAngleParts(numbers: NumberToken[]): boolean {
  return numbers.every(
    (token, index) =>
      index < UNIT_BY_INDEX.length &&
      token.wholeDigits !== '' &&
      hasFittingUnit(token, index) &&
      (token.sign === null || index === 0) &&
      (token.fractionDigits === '' || index === numbers.length - 1),
  );
}

/** Returns null when `tokens` do not have the form of one latitude or one longitude. */
export function readAngle(tokens: Token[]): Angle | Refusal | null {
  const numbers: NumberToken[] = [];
  let hemisphere: Hemisphere | null = null;
  let axis: Angle['axis'] = null;
  for (const token of tokens) {
    if (token.kind === 'word') return null;
    if (token.kind === 'number') numbers.push(token);
    else if (token.kind === 'latLabel' || token.kind === 'lonLabel') {
      if (axis) return null;
      axis = token.kind === 'latLabel' ? 'lat' : 'lon';
    } else if (token.kind === 'hemisphere') {
      if (hemisphere) return null;
      hemisphere = token.hemisphere;
    }
  }
  const [first, second, third] = numbers;
  if (!first || !areAngleParts(numbers)) return null;

  let magnitude: Magnitude | Refusal;
  if (!second) magnitude = readOneNumber(first, hemisphere !== null);
  else if (!third) magnitude = readTwoNumbers(first, second);
  else magnitude = readThreeNumbers(first, second, third);
  if ('refusal' in magnitude) return magnitude;

  if (hemisphere) axis = hemisphere === 'N' || hemisphere === 'S' ? 'lat' : 'lon';
  const hasFraction = (third ?? second ?? first).fractionDigits !== '';
  return { ...magnitude, axis, hemisphere, sign: first.sign, hasFraction };
}
