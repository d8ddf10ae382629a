import { parsePosition, parsePositionCells } from '../position/parsePosition';
import type { Column } from './columns';
import type { MarkEntry } from './MarkCollector';
import {
  getCells,
  getFirstColumn,
  joinCells,
  normalizePartCell,
  type ColumnMap,
  type Row,
} from './tableColumns';
import type { TableHeader } from './tableHeader';
import { readDecimalPosition } from './xml';

/** Well-known text, as Google My Maps and GIS programs write it, has the longitude first. */
const WKT_POINT_PATTERN = /^POINT ?Z? ?\((\S+) ([^\s)]+)/i;
const WKT_SHAPE_PATTERN = /^(?:MULTI|LINESTRING|POLYGON|GEOMETRYCOLLECTION)/;

/** Applies what a heading such as `Long (W)` or `Lat DD.MMmmm` says about its cells. */
function applyHeading(text: string, hemisphere: string, column: Column | null): string {
  const angle = column?.hasPackedMinutes
    ? text.replace(
        /^(-?\d+)[.,](\d\d?)(\d*)$/,
        (_match, degrees, minutes: string, fraction) =>
          `${degrees} ${minutes.padEnd(2, '0')}.${fraction}0`,
      )
    : text;
  if (angle && hemisphere) return `${angle} ${hemisphere}`;
  const isUnsigned = /^\d[^a-z]*$/i.test(angle);
  return column?.hemisphere && isUnsigned ? `${angle} ${column.hemisphere}` : angle;
}

function readPositionCell(text: string): MarkEntry['reading'] {
  if (WKT_SHAPE_PATTERN.test(text)) return { refusal: 'This is not a single point.' };
  const point = WKT_POINT_PATTERN.exec(text);
  return point ? readDecimalPosition(point[2], point[1]) : parsePosition(text);
}

/** `36 42 50` becomes `36 42.050`: a spreadsheet drops the leading zeros of a cell. */
function joinMinuteDecimals(text: string, digitCount: number): string {
  return text.replace(
    /^(\S+ \d+) (\d+)$/,
    (_match, head: string, digits: string) => `${head}.${digits.padStart(digitCount, '0')}`,
  );
}

function joinAngleParts(row: Row, indexes: number[]): string {
  if (indexes.length === 1) return joinCells(row, indexes);
  return getCells(row, indexes).map(normalizePartCell).join(' ').trim();
}

function getAngleText(
  row: Row,
  fields: ColumnMap,
  header: TableHeader,
  axis: 'lat' | 'lon',
): string {
  const angle = fields[axis];
  const text = joinAngleParts(row, angle.parts);
  const magnitude =
    fields.minuteDecimalCount > 0 ? joinMinuteDecimals(text, fields.minuteDecimalCount) : text;
  const hemisphere = joinCells(row, angle.hemisphere);
  return applyHeading(magnitude, hemisphere, getFirstColumn(header, angle.parts));
}

export function readRowPosition(
  row: Row,
  fields: ColumnMap,
  header: TableHeader,
): MarkEntry['reading'] {
  if (fields.position.length > 0) return readPositionCell(joinCells(row, fields.position));
  return parsePositionCells(
    getAngleText(row, fields, header, 'lat'),
    getAngleText(row, fields, header, 'lon'),
  );
}
