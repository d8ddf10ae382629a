import { readOctets, type BitReader } from './BitReader';

function readGroups(packing: Buffer, reader: BitReader) {
  const valueCount = readOctets(packing, 6, 9);
  const groupCount = readOctets(packing, 32, 35);
  if (groupCount > valueCount) {
    throw new Error(`GRIB2 field has ${groupCount} groups for ${valueCount} values.`);
  }
  const references = reader.readList(groupCount, readOctets(packing, 20));
  const widths = reader.readList(groupCount, readOctets(packing, 37));
  const scaledLengths = reader.readList(groupCount, readOctets(packing, 47));

  const baseWidth = readOctets(packing, 36);
  const baseLength = readOctets(packing, 38, 41);
  const lengthIncrement = readOctets(packing, 42);
  const lastLength = readOctets(packing, 43, 46);
  const groups = references.map((reference, index) => ({
    reference,
    width: baseWidth + widths[index]!,
    length:
      index === groupCount - 1 ? lastLength : baseLength + scaledLengths[index]! * lengthIncrement,
  }));
  const totalLength = groups.reduce((sum, group) => sum + group.length, 0);
  if (totalLength !== valueCount) {
    throw new Error(`GRIB2 groups hold ${totalLength} values; expected ${valueCount}.`);
  }
  return groups;
}

/** An encoder writes a field that has no values as a constant: its substitute for a missing value. */
export function isReferenceMissing(packing: Buffer): boolean {
  return readOctets(packing, 23) > 0 && readOctets(packing, 12, 15) === readOctets(packing, 24, 27);
}

/** Data template 7.2: groups that each have a reference and a bit width. Missing values are NaN. */
export function unpackComplex(packing: Buffer, reader: BitReader): number[] {
  const referenceWidth = readOctets(packing, 20);
  // Code table 5.5: none, one or two of a width's highest codes mean "missing".
  const missingCodeCount = readOctets(packing, 23);

  const values: number[] = [];
  for (const { reference, width, length } of readGroups(packing, reader)) {
    const valueLimit = width === 0 ? 2 ** referenceWidth : reference + 2 ** width;
    for (let index = 0; index < length; index++) {
      const value = reference + reader.readUnsigned(width);
      values.push(value < valueLimit - missingCodeCount ? value : NaN);
    }
  }
  return values;
}

/** Data template 7.3: complex packing of first- or second-order spatial differences. */
export function unpackDifferenced(packing: Buffer, reader: BitReader): number[] {
  const order = readOctets(packing, 48);
  if (order !== 1 && order !== 2) {
    throw new Error(`GRIB2 spatial differencing of order ${order} is not supported.`);
  }
  const descriptorWidth = readOctets(packing, 49) * 8;
  const initialValues = reader.readList(order, descriptorWidth);
  const minDifference = reader.readSigned(descriptorWidth);

  let previous = 0;
  let beforePrevious = 0;
  return unpackComplex(packing, reader).map((difference) => {
    if (Number.isNaN(difference)) return NaN;
    const prediction = order === 1 ? previous : 2 * previous - beforePrevious;
    beforePrevious = previous;
    previous = initialValues.shift() ?? prediction + minDifference + difference;
    return previous;
  });
}
