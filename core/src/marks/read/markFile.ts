import { formatCount } from '../../format/quantities';
import type { Position } from '../../geo/position';
import type { Mark } from '../mark';

export const MAX_FILE_BYTES = 50_000_000;
const MAX_MARK_COUNT = 100_000;

export interface LineMessage {
  /** One-based; a spreadsheet's row number. */
  line: number;
  message: string;
}

export interface MarkFile {
  marks: Mark[];
  /** Entries that gave no mark. */
  unreadable: LineMessage[];
  /** Entries whose mark was doubtful or had to be changed. */
  warnings: LineMessage[];
  /** Each quotes all that a note lost. Kept apart, so that they never bury one of `warnings`. */
  cutNotes: LineMessage[];
  /** The other reading of each doubtful position that has one. */
  alternatives: Map<Mark, Position>;
}

/** Refuses a whole file. `message` is text for the user. */
export class MarkFileError extends Error {}

export function createTooLargeError(): MarkFileError {
  return new MarkFileError(
    `This file is over ${MAX_FILE_BYTES / 1e6} MB. Export the marks without tracks, or in several files.`,
  );
}

export function checkFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES) throw createTooLargeError();
}

export function checkMarkCount(markCount: number): void {
  if (markCount <= MAX_MARK_COUNT) return;
  throw new MarkFileError(
    `This file has more than ${formatCount(MAX_MARK_COUNT, 'mark')}. Split it into smaller files.`,
  );
}

export function createCutOffError(): MarkFileError {
  return new MarkFileError('This file is cut off before its end. Export or copy it again.');
}
