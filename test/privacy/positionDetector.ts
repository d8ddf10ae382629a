import type { Position } from '@fishing-chart/core/geo/position';
import { unescape } from 'node:querystring';

/** About 100 m, so that a rounded or truncated copy still matches. */
const TOLERANCE_DEG = 0.001;
const FIXED_POINT_SCALES = [1e5, 1e6, 1e7];
/** A tile at this zoom is about 30 km wide. */
const MIN_REVEALING_ZOOM = 10;

const NUMBER_PATTERN = /\d+(?:\.\d+)?/g;
/** Digits within an id or a hash are random, so a fixed-point number must stand alone. */
const INTEGER_PATTERN = /\b\d+\b/g;
const TILE_PATTERN = /\b(\d\d)\/(\d+)\/(\d+)\b/g;
const BASE64_PATTERN = /[\w+-]{16,}/g;

/** Reads each number as degrees, as NMEA's ddmm.mmm, and as followed by minutes and seconds. */
function listTextAngles(text: string): number[] {
  const numbers = (text.match(NUMBER_PATTERN) ?? []).map(Number);
  const integers = (text.match(INTEGER_PATTERN) ?? []).map(Number);
  return [
    ...numbers.flatMap((number, index) => {
      const [minutes, seconds] = numbers
        .slice(index + 1, index + 3)
        .map((part) => (part < 60 ? part : NaN));
      const nmeaDeg = Number.isInteger(number)
        ? NaN
        : Math.floor(number / 100) + (number % 100) / 60;
      return [number, nmeaDeg, number + minutes / 60, number + minutes / 60 + seconds / 3600];
    }),
    ...integers.flatMap((integer) => FIXED_POINT_SCALES.map((scale) => integer / scale)),
  ];
}

/** Reads each offset as a float, as a double and as Exif's three rationals, in both byte orders. */
function listBinaryAngles(bytes: Uint8Array): number[] {
  const view = new DataView(Uint8Array.from([...bytes, ...new Uint8Array(24)]).buffer);
  return [...bytes.keys()].flatMap((offset) =>
    [true, false].flatMap((isLittleEndian) => {
      const readRational = (index: number) =>
        view.getUint32(offset + 8 * index, isLittleEndian) /
        view.getUint32(offset + 8 * index + 4, isLittleEndian);
      return [
        view.getFloat32(offset, isLittleEndian),
        view.getFloat64(offset, isLittleEndian),
        readRational(0) + readRational(1) / 60 + readRational(2) / 3600,
      ];
    }),
  );
}

function includesAngle(angles: number[], expectedDeg: number): boolean {
  return angles.some((angle) => Math.abs(Math.abs(angle) - Math.abs(expectedDeg)) < TOLERANCE_DEG);
}

function containsTileAddress(text: string, { lat, lon }: Position): boolean {
  const mercatorX = lon / 360 + 0.5;
  const mercatorY = 0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI);
  return [...text.matchAll(TILE_PATTERN)].some((match) => {
    const [zoom, x, y] = match.slice(1).map(Number);
    return (
      zoom >= MIN_REVEALING_ZOOM &&
      x === Math.floor(mercatorX * 2 ** zoom) &&
      y === Math.floor(mercatorY * 2 ** zoom)
    );
  });
}

/**
 * Also looks inside percent-encoding and base64. In text one coordinate counts; in binary both must
 * appear, because compressed bytes match one by chance.
 */
export function containsPosition(data: string | Uint8Array, position: Position): boolean {
  const bytes = Buffer.from(data);
  const text = unescape(bytes.toString());
  const [textAngles, binaryAngles] = [listTextAngles(text), listBinaryAngles(bytes)];
  const coordinates = [position.lat, position.lon];
  return (
    coordinates.some((coordinate) => includesAngle(textAngles, coordinate)) ||
    coordinates.every((coordinate) => includesAngle(binaryAngles, coordinate)) ||
    containsTileAddress(text, position) ||
    (text.match(BASE64_PATTERN) ?? []).some((token) =>
      containsPosition(Buffer.from(token, 'base64'), position),
    )
  );
}
