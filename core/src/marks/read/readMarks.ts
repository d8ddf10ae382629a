import { unzipSync, type Unzipped } from 'fflate';
import { OLD_DATUM_DOUBT, OLD_DATUM_PATTERN } from '../position/datum';
import { readGpx } from './gpx';
import { readKml } from './kml';
import { readLines } from './lines';
import {
  checkFileSize,
  checkMarkCount,
  createCutOffError,
  MarkFileError,
  type MarkFile,
} from './markFile';
import { readTable } from './table';
import { findTableHeader } from './tableHeader';

// Node, browsers and Hermes all have it, but ECMAScript's own typings do not.
declare const TextDecoder: new (
  encoding: string,
  options: { fatal: boolean },
) => { decode(bytes: Uint8Array, options: { stream: boolean }): string };

const PLOTTER_FILE_PATTERN = /\.(?:usr|fsh|gdb|adm|fit|gpi|hwr|ht|mps|rwf|sl[23]|nob)$/i;
const WORKBOOK_FILE_PATTERN = /\.(?:xls[xmb]?|ods|numbers)$/i;
const ZIPPED_MARKS_PATTERN = /^(?!__MACOSX\/).*\.(?:kml|gpx)$/i;
/** OziExplorer's files and NMEA logs, whose fields would be read as names and whose tracks as marks. */
const PLOTTER_TEXT_PATTERN = /^(?:OziExplorer .* File|\$[A-Z]{5,7},)/;
const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

function createPlotterFormatError(): MarkFileError {
  return new MarkFileError(
    'This file is in a plotter’s own format. On the plotter, export your marks as GPX instead.',
  );
}

function decodeText(bytes: Uint8Array): string {
  try {
    // `stream` tolerates a file that ends inside a character, so that it is reported as cut off.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
  } catch {
    throw new MarkFileError(
      'This file is not UTF-8 text. From a spreadsheet, save it as “CSV UTF-8”. From a plotter, export it as GPX.',
    );
  }
}

function readPlainText(text: string): MarkFile {
  if (PLOTTER_TEXT_PATTERN.test(text)) throw createPlotterFormatError();
  const header = findTableHeader(text);
  const file = header ? readTable(text, header) : readLines(text);
  const datumIndex = text.search(OLD_DATUM_PATTERN);
  if (datumIndex >= 0) {
    const line = text.slice(0, datumIndex).split('\n').length;
    file.warnings.unshift({ line, message: OLD_DATUM_DOUBT });
  }
  return file;
}

function readAnyText(rawText: string): MarkFile {
  const text = rawText.includes('\r') ? rawText.replace(/\r\n?/g, '\n') : rawText;
  if (text === '') throw new MarkFileError('This file is empty. Export or copy it again.');
  if (/^\s*</.test(text)) {
    const rootName = /<(?:\w+:)?(gpx|kml|document)\b/i.exec(text)?.[1];
    if (rootName) return rootName.toLowerCase() === 'gpx' ? readGpx(text) : readKml(text);
    if (!text.includes('</')) throw createCutOffError();
    throw new MarkFileError('This is not a GPX or KML file. Export your marks as GPX.');
  }
  if (/^\s*\{\s*"/.test(text)) {
    throw new MarkFileError('This is a JSON file. Export your marks as GPX, KML or CSV.');
  }
  return readPlainText(text);
}

function unzipMarkFiles(bytes: Uint8Array): Unzipped {
  let unzippedByteCount = 0;
  try {
    return unzipSync(bytes, {
      filter({ name, originalSize }) {
        if (!ZIPPED_MARKS_PATTERN.test(name)) return false;
        checkFileSize((unzippedByteCount += originalSize));
        return true;
      },
    });
  } catch (error) {
    throw error instanceof MarkFileError ? error : createCutOffError();
  }
}

function readZip(bytes: Uint8Array): MarkFile {
  const texts = Object.values(unzipMarkFiles(bytes)).map(decodeText);
  if (texts.length === 0) {
    throw new MarkFileError(
      'This zip holds no GPX or KML file. Unzip it and choose the file of marks.',
    );
  }
  const textsWithMarks = texts.filter((text) => /<(?:\w+:)?(?:wpt|Point)\b/.test(text));
  const files = (textsWithMarks.length > 0 ? textsWithMarks : texts).map(readAnyText);
  const marks = files.flatMap((file) => file.marks);
  checkMarkCount(marks.length);
  return {
    marks,
    unreadable: files.flatMap((file) => file.unreadable),
    warnings: files.flatMap((file) => file.warnings),
    cutNotes: files.flatMap((file) => file.cutNotes),
    alternatives: new Map(),
  };
}

function requireMarks(file: MarkFile): MarkFile {
  if (file.marks.length > 0) return file;
  const reasons = file.unreadable
    .slice(0, 2)
    .map(({ line, message }) => `Line ${line}: ${message}`);
  throw new MarkFileError(['No marks were found.', ...reasons].join(' '));
}

/** Reads pasted GPX, KML, table or plain lines. Throws `MarkFileError` when it gives no mark. */
export function readMarkText(text: string): MarkFile {
  checkFileSize(text.length);
  return requireMarks(readAnyText(text));
}

/** Reads a GPX, KML, KMZ, CSV or text file. Throws `MarkFileError` when it gives no mark. */
export function readMarkFile(fileName: string, bytes: Uint8Array): MarkFile {
  checkFileSize(bytes.length);
  if (PLOTTER_FILE_PATTERN.test(fileName)) throw createPlotterFormatError();
  if (WORKBOOK_FILE_PATTERN.test(fileName)) {
    throw new MarkFileError('This is a workbook. Save the sheet as “CSV UTF-8” and import that.');
  }
  const isZip = ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
  return requireMarks(isZip ? readZip(bytes) : readAnyText(decodeText(bytes)));
}
