import { parsePosition } from '../position/parsePosition';
import { normalizeNumberCell } from '../spreadsheetText';
import type { Column, ColumnRole } from './columns';
import type { TableHeader } from './tableHeader';

export interface Row {
  line: number;
  cells: string[];
}

export interface Table {
  header: TableHeader;
  rows: Row[];
}

/** The columns of a latitude or a longitude. */
interface AngleColumns {
  /** Degrees, then any minutes and seconds. Empty when the table has no such angle. */
  parts: number[];
  hemisphere: number[];
}

export type ColumnMap = ReturnType<typeof mapColumns>;

const SAMPLE_ROW_COUNT = 50;
/** A merged heading leaves a blank over each of its columns but the first. */
const PART_HEADING_PATTERN = /^$|^(?!.*(?:deg|depth)).*(?:min|sec)/i;
const HEMISPHERE_HEADING_PATTERN = /^$|^(?:hem|dir)/i;
const HEMISPHERE_CELL_PATTERNS = { lat: /^(?:[ns]|north|south)$/i, lon: /^(?:[ew]|east|west)$/i };
const DECIMALS_HEADING_PATTERN = /dec|frac|thou|hund/i;
/** Of hundredths of a minute, 40% are 60 or more. Of seconds, only typing errors are. */
const MIN_SHARE_OVER_59 = 0.2;
const FRACTION_PATTERN = /\d\.\d/;

function getHeading({ header }: Table, index: number): string {
  return header.headings[index] ?? '';
}

function listFilledCells(rows: Row[], index: number): string[] {
  return rows.flatMap((row) => row.cells[index] || []);
}

function areMostCells(table: Table, index: number, pattern: RegExp): boolean {
  const cells = listFilledCells(table.rows.slice(0, SAMPLE_ROW_COUNT), index);
  return cells.filter((cell) => pattern.test(cell)).length > cells.length / 2;
}

/** The indexes of the columns with each of `roles`, in the order of `roles`. */
function findIndexes({ header }: Table, ...roles: ColumnRole[]): number[] {
  return roles.flatMap((role) =>
    header.columns.flatMap((column, index) => (column?.role === role ? [index] : [])),
  );
}

/** A number format may write whole degrees or minutes as `36.00`. `60.0` is seconds, rounded up. */
export function normalizePartCell(cell: string): string {
  return normalizeNumberCell(cell).replace(/(?<!^60)\.0+$/, '');
}

/** Minutes follow only whole degrees, and seconds only whole minutes. */
function continuesAngle({ rows }: Table, index: number, cellPattern: RegExp): boolean {
  const filledRows = rows.filter(({ cells }) => cells[index]);
  const fittingRows = filledRows.filter(
    ({ cells }) =>
      cellPattern.test(cells[index]!) &&
      !FRACTION_PATTERN.test(normalizePartCell(cells[index - 1]!)),
  );
  return fittingRows.length > filledRows.length / 2;
}

function isPartColumn(table: Table, index: number): boolean {
  return (
    PART_HEADING_PATTERN.test(getHeading(table, index)) && continuesAngle(table, index, /^\.?\d/)
  );
}

function isMinuteDecimalsColumn(table: Table, index: number): boolean {
  return (
    DECIMALS_HEADING_PATTERN.test(getHeading(table, index)) &&
    continuesAngle(table, index, /^\d{1,3}$/)
  );
}

function findAngleColumns(table: Table, axis: 'lat' | 'lon'): AngleColumns {
  // Beside a latitude and a longitude, X and Y are map grid coordinates.
  const [firstIndex] = findIndexes(table, axis, axis === 'lat' ? 'y' : 'x');
  if (firstIndex === undefined) return { parts: [], hemisphere: [] };

  const parts = [firstIndex];
  if (isPartColumn(table, firstIndex + 1)) parts.push(firstIndex + 1);
  const thirdIndex = firstIndex + 2;
  if (
    parts.length === 2 &&
    (isPartColumn(table, thirdIndex) || isMinuteDecimalsColumn(table, thirdIndex))
  ) {
    parts.push(thirdIndex);
  }

  const adjacentLetters = [firstIndex + parts.length, firstIndex - 1].filter(
    (index) =>
      HEMISPHERE_HEADING_PATTERN.test(getHeading(table, index)) &&
      areMostCells(table, index, HEMISPHERE_CELL_PATTERNS[axis]),
  );
  const hemisphere = [...findIndexes(table, `${axis}Hemisphere`), ...adjacentLetters].slice(0, 1);
  return { parts, hemisphere };
}

/** The digit count of third parts that are decimals of a minute, as in `36, 42, 350`; 0 for seconds. */
function countMinuteDecimals(table: Table, angles: AngleColumns[]): number {
  const indexes = angles.flatMap(({ parts }) => parts[2] ?? []);
  const headings = indexes.map((index) => getHeading(table, index)).join();
  if (/sec/i.test(headings)) return 0;
  const values = indexes.flatMap((index) => listFilledCells(table.rows, index)).map(Number);
  const largeValues = values.filter((value) => value >= 60);
  if (
    !DECIMALS_HEADING_PATTERN.test(headings) &&
    largeValues.length <= MIN_SHARE_OVER_59 * values.length
  ) {
    return 0;
  }
  return largeValues.some((value) => value >= 100) ? 3 : 2;
}

/** `GPS` and `Location` head other things too, and may be merged over a position's two halves. */
function findPositionIndexes(table: Table): number[] {
  const candidates = findIndexes(table, 'position', 'location', 'link').flatMap((index) =>
    getHeading(table, index + 1) === '' ? [[index], [index, index + 1]] : [[index]],
  );
  const holdsPositions = (indexes: number[]) =>
    table.rows
      .slice(0, SAMPLE_ROW_COUNT)
      .some((row) => 'position' in parsePosition(joinCells(row, indexes)));
  return candidates.find(holdsPositions) ?? candidates[0] ?? [];
}

/** Columns of words that lead the table under a heading such as `Reef`, or under none. */
function findLeadingTextIndexes(table: Table, endIndex: number): number[] {
  return table.header.columns
    .slice(0, endIndex)
    .flatMap((column, index) => (!column && areMostCells(table, index, /^\D/) ? [index] : []));
}

export function getCells({ cells }: Row, indexes: number[]): string[] {
  return indexes.map((index) => cells[index] ?? '');
}

export function getFirstColumn({ columns }: TableHeader, indexes: number[]): Column | null {
  return indexes.length > 0 ? (columns[indexes[0]!] ?? null) : null;
}

export function joinCells({ cells }: Row, indexes: number[]): string {
  let text = '';
  for (const index of indexes) text += (text && ' ') + (cells[index] ?? '');
  return text.trim();
}

/** The column indexes that each field is read from. The cells settle what the headings leave open. */
export function mapColumns(table: Table) {
  const lat = findAngleColumns(table, 'lat');
  const lon = findAngleColumns(table, 'lon');
  // A column of numbers with no heading may follow the longitude.
  lon.parts = lon.parts.slice(0, lat.parts.length);
  const position = lon.parts.length > 0 ? [] : findPositionIndexes(table);
  const notes = findIndexes(table, 'note');
  const positionIndexes = [
    ...position,
    ...lat.parts,
    ...lat.hemisphere,
    ...lon.parts,
    ...lon.hemisphere,
  ];
  const name = [
    ...findIndexes(table, 'name', 'label', 'location'),
    ...notes.filter((index) => /^desc/i.test(getHeading(table, index))),
    ...findIndexes(table, 'identifier'),
    ...findLeadingTextIndexes(table, Math.min(...positionIndexes)),
  ]
    .filter((index) => !position.includes(index))
    .slice(0, 1);
  const fields = {
    name,
    notes: notes.filter((index) => !name.includes(index)),
    symbols: findIndexes(table, 'type'),
    depth: findIndexes(table, 'depth').slice(0, 1),
    depthUnit: findIndexes(table, 'depthUnit').slice(0, 1),
    time: findIndexes(table, 'time').slice(0, 1),
  };
  const usedIndexes = [...positionIndexes, ...Object.values(fields).flat()];
  return {
    ...fields,
    lat,
    lon,
    position,
    usedIndexes,
    minuteDecimalCount: countMinuteDecimals(table, [lat, lon]),
  };
}
