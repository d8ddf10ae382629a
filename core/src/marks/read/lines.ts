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
const POSITION_LIKE_PATTERN = /\d[.,°º' -]+\d/;

function trimPunctuation(text: string): string {
  return text.replace(EDGE_PUNCTUATION_PATTERN, '');
}

/**
 * Reads pasted text with one mark on each line. The name comes before the position, after it, or
 * alone on the line above; whatever else follows the position is the depth and the note.
 */
export function readLines(pastedText: string): MarkFile {
  const lines: TextLine[] = [];
  pastedText.split('\n').forEach((text, index) => {
    if (trimPunctuation(text) !== '') checkMarkCount(lines.push({ line: index + 1, text }));
  });

  const collector = new MarkCollector();
  let heading: TextLine | null = null;
  const rejectHeading = () => {
    if (heading) collector.addUnreadable(heading.line, 'No position is on this line.');
    heading = null;
  };

  for (const { line, text: rawText } of lines) {
    const text = expandMapLinks(rawText);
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
    if (name === '') [name, note] = [note, ''];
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
