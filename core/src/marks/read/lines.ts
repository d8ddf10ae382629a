import { findPosition } from '../position/findPosition';
import { expandMapLinks } from '../position/mapLinks';
import { MarkCollector, type MarkEntry } from './MarkCollector';
import { checkMarkCount, type MarkFile } from './markFile';

interface TextLine {
  line: number;
  text: string;
}

/** A line has an `entry` if it holds a position, or numbers that were meant as one. */
interface ParsedLine extends TextLine {
  entry: MarkEntry | null;
}

const POSITION_SEARCH_LENGTH = 500;
const EDGE_PUNCTUATION_PATTERN = /^[\s,;:|"•*–—-]+|^[)\].][\s,;:|"–—-]*|[\s,;:|"@=([–—-]{1,20}$/g;
const DEPTH_PATTERN =
  /^\(?(?:depth:? ?)?(\d+(?:[.,]\d+)?\s?(?:m|ft|metres|feet|fathoms))(?:$|\)|\s*[,;|\t]|\s*[–—-](?! ?\d)| deep\b)/i;
/** As in `Name: Reef` and `GPS: 36 42.350 S`. */
const FIELD_LABEL_PATTERN =
  /^name:|(?:^|[\s,;])(?:gps|position|location|co-?ord(?:inate)?s)\s*:\s*$|^gps\s*$/gi;
/** A closing quotation mark after a number would be read as seconds. */
const QUOTED_CELL_PATTERN = /(^|[,;\t])"([^"]*)"(?=$|[,;\t])/g;
const LONE_LONGITUDE_PATTERN =
  /^ *(?:(?:lon[a-z]*|lng)\W{0,3})?[EW]? ?-?1[67]\d\W[^a-z,;\t]{1,14}[EW]? *$/i;
const POSITION_LIKE_PATTERN = /\d[.,°º' -]+\d/;

function trimPunctuation(text: string): string {
  return text.replace(EDGE_PUNCTUATION_PATTERN, '');
}

/** A comma with a space after it is punctuation, not a delimiter. */
function splitFirstCell(text: string): [string, string] {
  const index = text.search(/\t|[,;|](?! )/);
  return index < 0 ? [text, ''] : [text.slice(0, index), trimPunctuation(text.slice(index))];
}

/** Drops blank lines, and joins a longitude on a line of its own to the line above. */
function splitLines(pastedText: string): TextLine[] {
  const lines: TextLine[] = [];
  pastedText.split('\n').forEach((rawText, index) => {
    if (rawText === '') return;
    const text = expandMapLinks(rawText).replace(QUOTED_CELL_PATTERN, '$1$2');
    const previous = lines[lines.length - 1];
    if (previous?.line === index && LONE_LONGITUDE_PATTERN.test(text)) previous.text += ` ${text}`;
    else if (trimPunctuation(text) !== '') checkMarkCount(lines.push({ line: index + 1, text }));
  });
  return lines;
}

function cleanName(text: string): string {
  return trimPunctuation(text.replace(FIELD_LABEL_PATTERN, ''));
}

/** The name comes before or after the position; whatever else follows is the depth and the note. */
function parseEntry({ line, text }: TextLine): MarkEntry | null {
  const reading = findPosition(text.slice(0, POSITION_SEARCH_LENGTH));
  const entry = {
    line,
    reading,
    name: '',
    notes: [],
    symbols: [],
    depthText: '',
    depthUnit: '',
    timeText: '',
  };
  if ('refusal' in reading) return POSITION_LIKE_PATTERN.test(text) ? entry : null;

  let name = cleanName(text.slice(0, reading.startIndex));
  const tail = trimPunctuation(text.slice(reading.endIndex));
  const [depthMatch = '', depthText = ''] = DEPTH_PATTERN.exec(tail) ?? [];
  let note = trimPunctuation(tail.slice(depthMatch.length));
  if (name === '') [name, note] = splitFirstCell(note);
  return { ...entry, name, notes: [note], depthText };
}

/** True when the line at `index + offset` can name the position at `index`, and no other is nearer. */
function hasNameLine(lines: ParsedLine[], index: number, offset: number): boolean {
  const { entry, line } = lines[index]!;
  const nameLine = lines[index + offset];
  if (!entry || entry.name !== '' || !nameLine || nameLine.entry) return false;
  const otherLine = lines[index + 2 * offset];
  return (
    !otherLine?.entry || Math.abs(nameLine.line - line) <= Math.abs(nameLine.line - otherLine.line)
  );
}

/** -1 when names are on the line above their positions, and 1 when they are below. */
function findNameOffset(lines: ParsedLine[]): number {
  const firstIndex = lines.findIndex(({ entry }) => entry);
  const startsWithName =
    firstIndex > 0 && lines[firstIndex - 1]!.line === lines[firstIndex]!.line - 1;
  const countNames = (offset: number) =>
    lines.filter((_line, index) => hasNameLine(lines, index, offset)).length;
  return !startsWithName && countNames(1) > countNames(-1) ? 1 : -1;
}

/** Reads pasted text with one position on each line, and its name on that line or beside it. */
export function readLines(pastedText: string): MarkFile {
  const lines = splitLines(pastedText).map((line) => ({ ...line, entry: parseEntry(line) }));
  const nameOffset = findNameOffset(lines);
  const nameLines = new Set<ParsedLine>();
  lines.forEach(({ entry }, index) => {
    if (!entry || !hasNameLine(lines, index, nameOffset)) return;
    const nameLine = lines[index + nameOffset]!;
    entry.name = cleanName(nameLine.text);
    nameLines.add(nameLine);
  });

  const collector = new MarkCollector();
  for (const line of lines) {
    if (line.entry) collector.addEntry(line.entry);
    else if (!nameLines.has(line))
      collector.addUnreadable(line.line, 'No position is on this line.');
  }
  return collector.file;
}
