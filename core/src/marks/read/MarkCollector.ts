import {
  MAX_SPOT_DEPTH_M,
  MAX_SPOT_NAME_LENGTH,
  MAX_SPOT_NOTE_LENGTH,
  type SpotType,
} from '../../api/spot';
import type { Refusal } from '../position/angle';
import type { PositionReading } from '../position/reading';
import { truncateText } from '../truncateText';
import { parseDepthM } from './depth';
import { checkMarkCount, type MarkFile } from './markFile';

/** One waypoint, placemark, row or line, as its reader found it. */
export interface MarkEntry {
  line: number;
  reading: PositionReading | Refusal;
  name: string;
  notes: string[];
  /** Type and symbol names, the most specific first. */
  symbols: string[];
  depthText: string;
  /** The unit of `depthText`, where it names none of its own. Empty for meters. */
  depthUnit: string;
  timeText: string;
}

const TYPE_PATTERNS: [SpotType, RegExp][] = [
  ['ramp', /ramp(?!ing|er)|launch|slipway/i],
  ['diving', /div(?:e|ing)|scuba|snorkel/i],
  ['anchorage', /^(?!.*(?:prohibited|\bno[\s_-]?(?:anchor|moor))).*(?:anchor|mooring|marina)/i],
  ['fishing', /fish/i],
];
const ISO_TIME_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(?:\.\d+)?(?:Z|[+-]\d\d:\d\d)$/;

function parseTimeMs(text: string): number | null {
  const timeMs = ISO_TIME_PATTERN.test(text) ? Date.parse(text) : NaN;
  return timeMs > 0 ? timeMs : null;
}

/** Turns entries into marks within a spot's limits, and records every change that it makes. */
export class MarkCollector {
  readonly file: MarkFile = {
    marks: [],
    unreadable: [],
    warnings: [],
    cutNotes: [],
    alternatives: new Map(),
  };
  private unnamedCount = 0;
  /** A file repeats a few symbols many times. */
  private readonly typesBySymbol = new Map<string, SpotType | null>();

  addEntry(entry: MarkEntry): void {
    const { line, reading } = entry;
    if ('refusal' in reading) return this.addUnreadable(line, reading.refusal);
    const { position } = reading;
    if (position.lat === 0 && position.lon === 0) {
      return this.addUnreadable(line, 'The position is 0, 0, which means that there was no fix.');
    }
    if (reading.doubt) this.addWarning(line, reading.doubt);

    const notes = entry.notes.map((note) => note.trim());
    const depthM = this.readDepthM(entry, notes);
    const name = this.readName(entry, notes);
    const mark = {
      name,
      position,
      type: this.getSpotType(entry.symbols),
      depthM,
      note: this.joinNotes(line, name, notes),
      createdAtMs: parseTimeMs(entry.timeText.trim()),
    };
    if (reading.alternative) this.file.alternatives.set(mark, reading.alternative);
    this.file.marks.push(mark);
    checkMarkCount(this.file.marks.length);
  }

  addUnreadable(line: number, message: string): void {
    this.file.unreadable.push({ line, message });
    checkMarkCount(this.file.unreadable.length);
  }

  addWarning(line: number, message: string): void {
    this.file.warnings.push({ line, message });
  }

  private getSpotType(symbols: string[]): SpotType {
    for (const symbol of symbols) {
      let type = this.typesBySymbol.get(symbol);
      if (type === undefined) {
        type = TYPE_PATTERNS.find(([, pattern]) => pattern.test(symbol))?.[0] ?? null;
        this.typesBySymbol.set(symbol, type);
      }
      if (type) return type;
    }
    return 'fishing';
  }

  /** Prepends an over-long name to `notes`, so that it survives their truncation. */
  private readName({ line, name }: MarkEntry, notes: string[]): string {
    const fullName = name.trim().replace(/[\t\n\r\u00a0]\s*/g, ' ');
    if (fullName === '') return `Mark ${++this.unnamedCount}`;
    if (fullName.length <= MAX_SPOT_NAME_LENGTH) return fullName;
    notes.unshift(fullName);
    this.addWarning(line, 'The name was shortened. The full name is in the note.');
    return truncateText(fullName, MAX_SPOT_NAME_LENGTH);
  }

  /** Prepends an unusable depth to `notes`, so that it survives their truncation. */
  private readDepthM({ line, depthText, depthUnit }: MarkEntry, notes: string[]): number | null {
    const depthM = parseDepthM(depthText, depthUnit);
    if (depthM === null || (depthM !== 'invalid' && depthM <= MAX_SPOT_DEPTH_M)) return depthM;
    notes.unshift(`Depth: ${depthText.trim()} ${/\d\s*$/.test(depthText) ? depthUnit : ''}`.trim());
    this.addWarning(
      line,
      `The depth is not one clear number from 0 to ${MAX_SPOT_DEPTH_M} m, so it is in the note.`,
    );
    return null;
  }

  private joinNotes(line: number, name: string, notes: string[]): string {
    const note = notes
      .filter((text, index) => text !== '' && notes.indexOf(text) === index)
      .join('\n');
    if (note.length <= MAX_SPOT_NOTE_LENGTH) return note;
    const keptText = truncateText(note, MAX_SPOT_NOTE_LENGTH);
    const message = `The note of ${name} has ${note.length} characters and a spot holds ${MAX_SPOT_NOTE_LENGTH}. This part is left out: “${note.slice(keptText.length - 1)}”`;
    this.file.cutNotes.push({ line, message });
    return keptText;
  }
}
