import { findPosition } from '../position/findPosition';
import { expandMapLinks } from '../position/mapLinks';
import { MarkCollector } from './MarkCollector';
import { checkMarkCount, type MarkFile } from './markFile';

interface TextLine {
  line: number;
  text: string;
}

const POSITION_SEARCH_LENGTH = 500;
const EDGE_PUNCTUATION_PATTERN = /^[\s,;:|"•*–—-]+|^[)\].][\s,;:|"–—-]*|[\s,;:|"@=([–—-]{1,20}$/g;
const DEPTH_PATTERN =
  /^(\d+(?:[.,]\d+)?\s?(?:m|ft|metres|feet|fathoms))(?:$|\s*[,;|\t–—-]| deep\b)/i;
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

/**
 * Reads pasted text with one mark on each line. The name comes before the position, after it, or
 * alone on the line above; whatever else follows the position is the depth and the note.
 */
export function readLines(pastedText: string): MarkFile {
  const collector = new MarkCollector();
  let heading: TextLine | null = null;
  const rejectHeading = () => {
    if (heading) collector.addUnreadable(heading.line, 'No position is on this line.');
    heading = null;
  };

  for (const { line, text } of splitLines(pastedText)) {
    const reading = findPosition(text.slice(0, POSITION_SEARCH_LENGTH));
    if ('refusal' in reading) {
      rejectHeading();
      if (POSITION_LIKE_PATTERN.test(text)) collector.addUnreadable(line, reading.refusal);
      else heading = { line, text: trimPunctuation(text) };
      continue;
    }

    let name = trimPunctuation(text.slice(0, reading.startIndex));
    const tail = trimPunctuation(text.slice(reading.endIndex));
    const [depthMatch = '', depthText = ''] = DEPTH_PATTERN.exec(tail) ?? [];
    let note = trimPunctuation(tail.slice(depthMatch.length));
    if (name === '') [name, note] = splitFirstCell(note);
    if (name === '' && heading) [name, heading] = [heading.text, null];
    rejectHeading();
    collector.addEntry({
      line,
      reading,
      name,
      notes: [note],
      symbols: [],
      depthText,
      depthUnitM: 1,
      timeText: '',
    });
  }
  rejectHeading();
  return collector.file;
}
