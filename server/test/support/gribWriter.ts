import type { Bounds } from '@fishing-chart/core/geo/bounds';
import type { Position } from '@fishing-chart/core/geo/position';
import { createRequire } from 'node:module';

export interface GribField {
  /** `discipline/category/number` */
  parameter: string;
  level?: number;
  runMs: number;
  hour: number;
  /** Makes the field an accumulation from this hour to `hour`. */
  startHour?: number;
  bounds: Bounds;
  packing: 'simple' | 'jpeg2000';
  /** NaN masks the point. */
  getValue: (position: Position) => number;
}

const STEP_DEG = 0.25;
const DECIMAL_SCALE = 2;
const codec = await createRequire(import.meta.url)('@cornerstonejs/codec-openjpeg/wasmjs')({
  print: () => {},
});

/** Each entry is `[first octet, octet count, value]`. A negative value is written as sign and magnitude. */
function createSection(
  number: number,
  length: number,
  entries: number[][],
  tail: Buffer = Buffer.alloc(0),
) {
  const section = Buffer.concat([Buffer.alloc(length), tail]);
  for (const [octet, count, value] of [[1, 4, section.length], [5, 1, number], ...entries]) {
    section.writeUIntBE(Math.abs(value), octet - 1, count);
    if (value < 0) section[octet - 1] |= 0x80;
  }
  return section;
}

function encodeJpeg2000(integers: Uint16Array): Buffer {
  const encoder = new codec.J2KEncoder();
  const frame = {
    width: integers.length,
    height: 1,
    bitsPerSample: 16,
    componentCount: 1,
    isSigned: false,
  };
  encoder.getDecodedBuffer(frame).set(new Uint8Array(integers.buffer));
  encoder.setDecompositions(0);
  encoder.encode();
  const codestream = Buffer.from(encoder.getEncodedBuffer());
  encoder.delete();
  return codestream;
}

function createProductSection({ parameter, level = 1, hour, startHour }: GribField) {
  const [, category, number] = parameter.split('/').map(Number);
  // prettier-ignore
  const entries = [[10, 1, category], [11, 1, number], [18, 1, 1], [19, 4, startHour ?? hour], [25, 4, level]];
  if (startHour === undefined) return createSection(4, 34, entries);
  return createSection(4, 58, [...entries, [8, 2, 8], [49, 1, 1], [50, 4, hour - startHour]]);
}

/** Writes one GRIB2 message on a 0.25° grid that scans from the south, as NOMADS's subregions do. */
export function writeGribMessage(field: GribField): Buffer {
  const [west, south, east, north] = field.bounds;
  const values = [];
  for (let lat = south; lat <= north; lat += STEP_DEG) {
    for (let lon = west; lon <= east; lon += STEP_DEG) values.push(field.getValue({ lat, lon }));
  }
  const bitmap = Buffer.alloc(Math.ceil(values.length / 8));
  values.forEach((value, index) => {
    if (!Number.isNaN(value)) bitmap[index >> 3] |= 0x80 >> (index % 8);
  });
  const scaledValues = values
    .filter(Number.isFinite)
    .map((value) => Math.round(value * 10 ** DECIMAL_SCALE));
  const reference = Math.min(0, ...scaledValues);
  const integers = Uint16Array.from(scaledValues, (value) => value - reference);
  const isSimple = field.packing === 'simple';
  const data = isSimple ? Buffer.from(integers.buffer).swap16() : encodeJpeg2000(integers);
  const run = new Date(field.runMs);

  // prettier-ignore
  const packingSection = createSection(5, 23, [
    [6, 4, integers.length], [10, 2, isSimple ? 0 : 40], [18, 2, DECIMAL_SCALE], [20, 1, 16],
  ]);
  packingSection.writeFloatBE(reference, 11);
  // prettier-ignore
  const message = Buffer.concat([
    Buffer.from('GRIB'.padEnd(16, '\0')),
    createSection(1, 21, [
      [13, 2, run.getUTCFullYear()], [15, 1, run.getUTCMonth() + 1],
      [16, 1, run.getUTCDate()], [17, 1, run.getUTCHours()],
    ]),
    createSection(3, 72, [
      [7, 4, values.length],
      [31, 4, (east - west) / STEP_DEG + 1], [35, 4, (north - south) / STEP_DEG + 1],
      [47, 4, south * 1e6], [51, 4, west * 1e6], [56, 4, north * 1e6], [60, 4, east * 1e6],
      [64, 4, STEP_DEG * 1e6], [68, 4, STEP_DEG * 1e6], [72, 1, 64],
    ]),
    createProductSection(field),
    packingSection,
    createSection(6, 6, [], bitmap),
    createSection(7, 5, [], data),
    Buffer.from('7777'),
  ]);
  message.set([parseInt(field.parameter), 2], 6);
  message.writeUInt32BE(message.length, 12);
  return message;
}
