import { strFromU8, strToU8, zipSync } from 'fflate';
import { z } from 'zod';
import { readZipEntry } from '../zipEntry';
import { ForecastGrid, WEATHER_FIELDS, type ForecastHeader } from './ForecastGrid';
import {
  addPredictions,
  choosePredictors,
  PREDICTOR_NAMES,
  subtractPredictions,
  type PredictorName,
} from './predictors';

// An area file is a zip of the grid's header and of each code's difference from its prediction.

const FORMAT_VERSION = 2;
const HEADER_ENTRY_NAME = 'header.json';
const DIFFERENCES_ENTRY_NAME = 'differences.bin';
/** A version 1 file, which a phone may have cached, names no predictors. */
const VERSION_1_PREDICTORS = WEATHER_FIELDS.map((): PredictorName => 'temporal');

const headerSchema = z.object({
  formatVersion: z.literal([1, FORMAT_VERSION]),
  /** In the order of `WEATHER_FIELDS`. */
  predictors: z
    .array(z.enum(PREDICTOR_NAMES))
    .length(WEATHER_FIELDS.length)
    .default(VERSION_1_PREDICTORS),
  model: z.string(),
  runMs: z.int(),
  hourCount: z.int().positive(),
  range: z.object({ minRow: z.int(), maxRow: z.int(), minColumn: z.int(), maxColumn: z.int() }),
});

export function encodeAreaFile(grid: ForecastGrid): Uint8Array {
  const predictors = choosePredictors(grid);
  const header = { formatVersion: FORMAT_VERSION, predictors, ...grid.header };
  return zipSync({
    [HEADER_ENTRY_NAME]: strToU8(JSON.stringify(header)),
    [DIFFERENCES_ENTRY_NAME]: subtractPredictions(grid, predictors),
  });
}

function parseHeaderEntry(file: Uint8Array) {
  const json = strFromU8(readZipEntry(file, HEADER_ENTRY_NAME));
  const { formatVersion, predictors, ...header } = headerSchema.parse(JSON.parse(json));
  return { predictors, header };
}

/** Throws unless `file` is a whole area file of a known format version. */
export function readAreaHeader(file: Uint8Array): ForecastHeader {
  return parseHeaderEntry(file).header;
}

export function decodeAreaFile(file: Uint8Array): ForecastGrid {
  const { predictors, header } = parseHeaderEntry(file);
  const grid = new ForecastGrid(header, readZipEntry(file, DIFFERENCES_ENTRY_NAME));
  addPredictions(grid, predictors);
  return grid;
}
