import { readAngle, type Angle, type Refusal } from './angle';
import { combineAngles, type PositionReading } from './reading';
import type { Token } from './tokens';

/** Two labels, two hemispheres, six numbers and the separators between them. */
export const MAX_POSITION_TOKEN_COUNT = 19;
export const EXAMPLE_POSITION = '36 42.350 S 175 01.800 E';

export const GRID_REFUSAL: Refusal = {
  refusal: 'This looks like a map grid reference. Use a latitude and longitude instead.',
};

export function countNumbers(tokens: Token[]): number {
  return tokens.filter((token) => token.kind === 'number').length;
}

/** Indexes at which the second angle could start, the most likely first. */
function listSplitIndexes(tokens: Token[]): number[] {
  const numberCount = countNumbers(tokens);
  const hemisphereCount = tokens.filter((token) => token.kind === 'hemisphere').length;
  const splits: { index: number; cost: number }[] = [];
  let leftNumberCount = 0;
  tokens.forEach((token, index) => {
    if (leftNumberCount > 0 && leftNumberCount < numberCount) {
      // A lone S between the angles ends the latitude; a lone E there starts the longitude.
      const splitsOffSuffix =
        hemisphereCount === 1 && token.kind === 'hemisphere' && 'NS'.includes(token.hemisphere);
      const imbalance = Math.abs(numberCount - 2 * leftNumberCount);
      const startsWithDegrees = token.kind === 'number' && token.wholeDigits.length === 3;
      const isMarked = token.kind !== 'number' || startsWithDegrees;
      splits.push({ index, cost: imbalance + (splitsOffSuffix ? 0.5 : 0) + (isMarked ? 0 : 0.25) });
    }
    if (token.kind === 'number') leftNumberCount++;
  });
  return splits.sort((a, b) => a.cost - b.cost).map((split) => split.index);
}

/** Returns null when `tokens` do not have the form of two angles. */
export function readAnglePair(tokens: Token[]): [Angle, Angle] | Refusal | null {
  if (tokens.length > MAX_POSITION_TOKEN_COUNT) return null;
  for (const splitIndex of listSplitIndexes(tokens)) {
    const first = readAngle(tokens.slice(0, splitIndex));
    const second = first && readAngle(tokens.slice(splitIndex));
    if (!first || !second) continue;
    if ('refusal' in first) return first;
    return 'refusal' in second ? second : [first, second];
  }
  return null;
}

export function isGridReference(tokens: Token[]): boolean {
  const numbers = tokens.filter((token) => token.kind === 'number');
  return numbers.length === 2 && numbers.every((token) => token.wholeDigits.length === 7);
}

/** `S36 42.350` is one angle, although it could be split into two numbers of degrees. */
function isSingleAngle(tokens: Token[]): boolean {
  const innerTokens = tokens.slice(1, -1);
  if (innerTokens.some((token) => token.kind === 'separator')) return false;
  const angle = readAngle(tokens);
  return angle !== null && !('refusal' in angle);
}

/** Reads `tokens`, which hold no words, as exactly one position. */
export function readPosition(tokens: Token[]): PositionReading | Refusal {
  if (countNumbers(tokens) === 0)
    return { refusal: `Enter a position, such as ${EXAMPLE_POSITION}.` };
  if (isGridReference(tokens)) return GRID_REFUSAL;
  if (isSingleAngle(tokens)) {
    return { refusal: 'This is half a position. It needs both a latitude and a longitude.' };
  }
  const angles = readAnglePair(tokens);
  if (!angles) return { refusal: `This is not one position. Write it like ${EXAMPLE_POSITION}.` };
  return 'refusal' in angles ? angles : combineAngles(...angles);
}
