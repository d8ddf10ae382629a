import { normalizeBearingDeg } from '@fishing-chart/core/geo/greatCircle';
import type { Position } from '@fishing-chart/core/geo/position';
import { BitReader, readOctets, readSignedOctets } from './BitReader';
import { isReferenceMissing, unpackComplex, unpackDifferenced } from './complexPacking';
import { unpackJpeg2000 } from './jpeg2000';
import type { GribMessage } from './messages';

const LAT_LON_TEMPLATE = 0;
const SCANNING_MODES = { northToSouth: 0, southToNorth: 64 };
const PACKING_TEMPLATES = { simple: 0, complex: 2, differenced: 3, jpeg2000: 40 };
const COMPLEX_TEMPLATES = [PACKING_TEMPLATES.complex, PACKING_TEMPLATES.differenced];
const NO_BITMAP = 255;
const DEGREES_PER_UNIT = 1e-6;
/** The global 0.25° grid. A larger count is damage, and would exhaust memory. */
const MAX_POINT_COUNT = 1440 * 721;

/** Grid template 3.0. */
function parseGrid(section: Buffer) {
  const template = readOctets(section, 13, 14);
  const scanningMode = readOctets(section, 72);
  if (template !== LAT_LON_TEMPLATE || !Object.values(SCANNING_MODES).includes(scanningMode)) {
    throw new Error(`GRIB2 grid 3.${template}, scanning mode ${scanningMode}, is not supported.`);
  }
  const rowDirection = scanningMode === SCANNING_MODES.southToNorth ? 1 : -1;
  return {
    columnCount: readOctets(section, 31, 34),
    rowCount: readOctets(section, 35, 38),
    firstLat: readSignedOctets(section, 47, 50) * DEGREES_PER_UNIT,
    firstLon: readSignedOctets(section, 51, 54) * DEGREES_PER_UNIT,
    lonStep: readOctets(section, 64, 67) * DEGREES_PER_UNIT,
    latStep: readOctets(section, 68, 71) * DEGREES_PER_UNIT * rowDirection,
  };
}

function getPointIndex(grid: ReturnType<typeof parseGrid>, { lat, lon }: Position): number {
  const row = Math.round((lat - grid.firstLat) / grid.latStep);
  const column = Math.floor(
    normalizeBearingDeg(lon - grid.firstLon + grid.lonStep / 2) / grid.lonStep,
  );
  if (!(row >= 0 && row < grid.rowCount && column < grid.columnCount)) {
    throw new Error(`The GRIB2 grid does not cover ${lat},${lon}.`);
  }
  return row * grid.columnCount + column;
}

async function unpackIntegers({ packingSection, dataSection }: GribMessage): Promise<number[]> {
  const valueCount = readOctets(packingSection, 6, 9);
  const template = readOctets(packingSection, 10, 11);
  const bitsPerValue = readOctets(packingSection, 20);
  const data = dataSection.subarray(5);
  // A constant field has no data, whatever its packing.
  if (bitsPerValue === 0 && data.length === 0) {
    const isMissing = COMPLEX_TEMPLATES.includes(template) && isReferenceMissing(packingSection);
    return new Array<number>(valueCount).fill(isMissing ? NaN : 0);
  }

  switch (template) {
    case PACKING_TEMPLATES.simple:
      return new BitReader(data).readList(valueCount, bitsPerValue);
    case PACKING_TEMPLATES.complex:
      return unpackComplex(packingSection, new BitReader(data));
    case PACKING_TEMPLATES.differenced:
      return unpackDifferenced(packingSection, new BitReader(data));
    case PACKING_TEMPLATES.jpeg2000:
      return unpackJpeg2000(data);
    default:
      throw new Error(`GRIB2 packing template 5.${template} is not supported.`);
  }
}

/** One bit for each grid point: 1 where the point has a value. */
function readBitmap(section: Buffer, pointCount: number): number[] {
  if (pointCount > MAX_POINT_COUNT)
    throw new Error(`GRIB2 grid of ${pointCount} points is too large.`);
  if (readOctets(section, 6) === NO_BITMAP) return new Array<number>(pointCount).fill(1);
  return new BitReader(section, 7).readList(pointCount, 1);
}

/** The value at the grid point nearest each position; NaN where the field is masked. */
export async function decodeField(
  message: GribMessage,
  positions: readonly Position[],
): Promise<number[]> {
  const { packingSection } = message;
  const grid = parseGrid(message.gridSection);
  const bitmap = readBitmap(message.bitmapSection, grid.rowCount * grid.columnCount);
  const expectedCount = bitmap.reduce((sum, bit) => sum + bit, 0);
  const declaredCount = readOctets(packingSection, 6, 9);
  if (declaredCount !== expectedCount) {
    throw new Error(`GRIB2 field declares ${declaredCount} values for ${expectedCount} points.`);
  }
  const integers = await unpackIntegers(message);
  if (integers.length !== expectedCount) {
    throw new Error(`GRIB2 field decoded to ${integers.length} values; expected ${expectedCount}.`);
  }

  const reference = packingSection.readFloatBE(11);
  const binaryScale = 2 ** readSignedOctets(packingSection, 16, 17);
  const decimalScale = 10 ** readSignedOctets(packingSection, 18, 19);
  let valueIndex = 0;
  const values = bitmap.map((bit) =>
    bit === 1 ? (reference + integers[valueIndex++]! * binaryScale) / decimalScale : NaN,
  );
  return positions.map((position) => values[getPointIndex(grid, position)]!);
}
