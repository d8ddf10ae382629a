import { readOctets } from './BitReader';

/** One field's identity, and the sections that `decodeField` needs. */
export interface GribMessage {
  /** `discipline/category/number` */
  parameter: string;
  /** The first fixed surface's value: 10 for wind at 10 m, 1 for the first swell train. */
  level: number;
  runMs: number;
  /** Hours after `runMs`. The two differ only for an accumulation. */
  startHour: number;
  endHour: number;
  gridSection: Buffer;
  packingSection: Buffer;
  bitmapSection: Buffer;
  dataSection: Buffer;
}

const INDICATOR_LENGTH = 16;
const END_MARKER = '7777';
const INSTANT_TEMPLATES = [0, 1];
const ACCUMULATION_TEMPLATE = 8;
const HOUR_UNIT = 1;

function splitSections(body: Buffer): Map<number, Buffer> {
  const sections = new Map<number, Buffer>();
  for (let rest = body; rest.length > 0;) {
    const length = readOctets(rest, 1, 4);
    const number = readOctets(rest, 5);
    if (length > rest.length || sections.has(number)) {
      throw new Error(`GRIB2 section ${number} is repeated or overruns its message.`);
    }
    sections.set(number, rest.subarray(0, length));
    rest = rest.subarray(length);
  }
  return sections;
}

/** Reads a unit octet and the four-octet duration that follows it. */
function readHours(product: Buffer, unitOctet: number): number {
  const unit = readOctets(product, unitOctet);
  if (unit !== HOUR_UNIT) throw new Error(`GRIB2 time unit ${unit} is not supported.`);
  return readOctets(product, unitOctet + 1, unitOctet + 4);
}

function readAccumulationHours(product: Buffer): number {
  const template = readOctets(product, 8, 9);
  if (INSTANT_TEMPLATES.includes(template)) return 0;
  if (template === ACCUMULATION_TEMPLATE) return readHours(product, 49);
  throw new Error(`GRIB2 product template 4.${template} is not supported.`);
}

function parseMessage(message: Buffer): GribMessage {
  const sections = splitSections(message.subarray(INDICATOR_LENGTH, -END_MARKER.length));
  function getSection(number: number): Buffer {
    const section = sections.get(number);
    if (!section) throw new Error(`GRIB2 section ${number} is missing.`);
    return section;
  }

  const identification = getSection(1);
  const product = getSection(4);
  const startHour = readHours(product, 18);
  return {
    parameter: `${readOctets(message, 7)}/${readOctets(product, 10)}/${readOctets(product, 11)}`,
    level: readOctets(product, 25, 28),
    runMs: Date.UTC(
      readOctets(identification, 13, 14),
      readOctets(identification, 15) - 1,
      readOctets(identification, 16),
      readOctets(identification, 17),
    ),
    startHour,
    endHour: startHour + readAccumulationHours(product),
    gridSection: getSection(3),
    packingSection: getSection(5),
    bitmapSection: getSection(6),
    dataSection: getSection(7),
  };
}

/** Throws unless the whole of `file` is complete GRIB2 messages of one field each. */
export function parseMessages(file: Buffer): GribMessage[] {
  const messages: GribMessage[] = [];
  for (let rest = file; rest.length > 0;) {
    if (rest.toString('latin1', 0, 4) !== 'GRIB' || readOctets(rest, 8) !== 2) {
      throw new Error(`Message ${messages.length + 1} is not GRIB edition 2.`);
    }
    const length = readOctets(rest, 9, 16);
    if (rest.toString('latin1', length - END_MARKER.length, length) !== END_MARKER) {
      throw new Error(`GRIB2 message ${messages.length + 1} is truncated.`);
    }
    messages.push(parseMessage(rest.subarray(0, length)));
    rest = rest.subarray(length);
  }
  return messages;
}
