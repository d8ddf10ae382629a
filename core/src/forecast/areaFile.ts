import { strFromU8, strToU8, zipSync } from 'fflate';
import { z } from 'zod';
import { readZipEntry } from '../zipEntry';
import { ForecastGrid, type ForecastHeader } from './ForecastGrid';

// An area file is a zip of the grid's header and of the differences between successive codes.
// Weather changes little in an hour, so the differences deflate far better than the codes.

const FORMAT_VERSION = 1;
const HEADER_ENTRY_NAME = 'header.json';
const DIFFERENCES_ENTRY_NAME = 'differences.bin';

const headerSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  model: z.string(),
  runMs: z.int(),
  hourCount: z.int().positive(),
  range: z.object({ minRow: z.int(), maxRow: z.int(), minColumn: z.int(), maxColumn: z.int() }),
});

export function encodeAreaFile({ header, codes }: ForecastGrid): Uint8Array {
  return zipSync({
    [HEADER_ENTRY_NAME]: strToU8(JSON.stringify({ formatVersion: FORMAT_VERSION, ...header })),
    [DIFFERENCES_ENTRY_NAME]: codes.map((code, index) => code - (codes[index - 1] ?? 0)),
  });
}

/** Throws unless `file` is a whole area file of this format version. */
export function readAreaHeader(file: Uint8Array): ForecastHeader {
  const json = strFromU8(readZipEntry(file, HEADER_ENTRY_NAME));
  const { formatVersion, ...header } = headerSchema.parse(JSON.parse(json));
  return header;
}

export function decodeAreaFile(file: Uint8Array): ForecastGrid {
  const codes = readZipEntry(file, DIFFERENCES_ENTRY_NAME);
  for (let index = 1; index < codes.length; index++) codes[index]! += codes[index - 1]!;
  return new ForecastGrid(readAreaHeader(file), codes);
}
