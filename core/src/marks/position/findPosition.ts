import type { Angle, Refusal } from './angle';
import { countNumbers, MAX_POSITION_TOKEN_COUNT, readAnglePair, readPosition } from './anglePair';
import {
  combineAngles,
  FAR_AWAY_DOUBT,
  isInNewZealandWaters,
  type PositionReading,
} from './reading';
import { tokenizePosition, type Token } from './tokens';

interface PositionMatch extends PositionReading {
  startIndex: number;
  endIndex: number;
}

/** How many tokens of a name, such as the number in `Mark 12,`, may adjoin the position. */
const MAX_SKIPPED_TOKEN_COUNT = 6;
/** Two angles of one, two or three parts each. */
const POSITION_NUMBER_COUNTS = [2, 4, 6];

function trimSeparators(run: Token[]): Token[] {
  const isContent = run.map((token) => token.kind !== 'separator');
  return run.slice(isContent.indexOf(true), isContent.lastIndexOf(true) + 1);
}

function splitAtWords(tokens: Token[]): Token[][] {
  const runs: Token[][] = [[]];
  for (const token of tokens) {
    if (token.kind === 'word') runs.push([]);
    else runs[runs.length - 1]!.push(token);
  }
  return runs.map(trimSeparators).filter((run) => run.length > 0);
}

/** Among other numbers, only two precise angles that are written alike count as a position. */
function areWrittenAlike(first: Angle, second: Angle): boolean {
  return (
    first.partCount === second.partCount &&
    (first.hemisphere === null) === (second.hemisphere === null) &&
    (first.partCount > 1 || (first.hasFraction && second.hasFraction))
  );
}

function matchTokens(tokens: Token[], isWholeRun: boolean): PositionMatch | null {
  const firstToken = tokens[0]!;
  const lastToken = tokens[tokens.length - 1]!;
  if (firstToken.kind === 'separator' || lastToken.kind === 'separator') return null;
  if (!POSITION_NUMBER_COUNTS.includes(countNumbers(tokens))) return null;
  const angles = readAnglePair(tokens);
  if (!angles || 'refusal' in angles || !areWrittenAlike(...angles)) return null;
  const reading = combineAngles(...angles);
  if ('refusal' in reading) return null;

  const [first] = angles;
  const isUnmistakable = first.hemisphere
    ? isWholeRun || first.partCount > 1
    : isWholeRun && first.hasFraction;
  const isLocal = isInNewZealandWaters(reading.position);
  if (!isUnmistakable && !isLocal) return null;
  // `2.5, 3.5 kg` has the form of a position off Africa.
  const areBareNumbers = angles.every((angle) => !angle.axis && !angle.sign);
  const doubt = reading.doubt ?? (areBareNumbers && !isLocal ? FAR_AWAY_DOUBT : null);
  return { ...reading, doubt, startIndex: firstToken.startIndex, endIndex: lastToken.endIndex };
}

/** Tries the longest spans first, so that minutes are never left out of a position. */
function findInRun(run: Token[]): PositionMatch | null {
  for (let length = Math.min(run.length, MAX_POSITION_TOKEN_COUNT); length >= 2; length--) {
    const maxStartIndex = Math.min(run.length - length, MAX_SKIPPED_TOKEN_COUNT);
    let doubtfulMatch: PositionMatch | null = null;
    for (let startIndex = 0; startIndex <= maxStartIndex; startIndex++) {
      const match = matchTokens(run.slice(startIndex, startIndex + length), length === run.length);
      if (match && match.doubt === null) return match;
      doubtfulMatch ??= match;
    }
    if (doubtfulMatch) return doubtfulMatch;
  }
  return null;
}

/** Finds the position in a line that also holds a name or a note. */
export function findPosition(line: string): PositionMatch | Refusal {
  const runs = splitAtWords(tokenizePosition(line)).sort((a, b) => b.length - a.length);
  const matches = runs.flatMap((run) => findInRun(run) ?? []);
  const localMatches = matches.filter(({ position }) => isInNewZealandWaters(position));
  if (localMatches.length > 1) return { refusal: 'This line has more than one position.' };
  const match = localMatches[0] ?? matches[0];
  if (match) return match;

  const reading = readPosition(runs[0] ?? []);
  return 'refusal' in reading ? reading : { refusal: 'No clear position is on this line.' };
}
