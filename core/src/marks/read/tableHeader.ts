import Papa from 'papaparse';
import { identifyColumn, isAnglePartHeading, type Column, type ColumnRole } from './columns';

export interface TableHeader {
  delimiter: string;
  /** One-based. */
  line: number;
  headings: string[];
  columns: (Column | null)[];
}

export type ColumnIndexes = ReturnType<typeof mapColumns>;

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 50;
const HEADER_SEARCH_LENGTH = 50_000;

/** Returns null unless `cells` are headings that include a position. */
export function parseHeader(cells: string[], line: number, delimiter: string): TableHeader | null {
  if (cells.some((cell) => /\d[.,°]\s?\d/.test(cell))) return null;
  const columns = cells.map(identifyColumn);
  const roles = new Set(columns.flatMap((column) => column?.role ?? []));
  const hasPosition =
    (roles.has('lat') && roles.has('lon')) ||
    (roles.has('y') && roles.has('x')) ||
    ((roles.has('position') || roles.has('location')) && roles.size > 1);
  return hasPosition
    ? { delimiter, line, headings: cells.map((cell) => cell.trim()), columns }
    : null;
}

/** The first header written with the delimiter that names the most columns. */
export function findTableHeader(text: string): TableHeader | null {
  const headers = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(text.slice(0, HEADER_SEARCH_LENGTH), {
      delimiter,
      preview: HEADER_SEARCH_ROW_COUNT,
    }).data.flatMap((cells, index) => parseHeader(cells, index + 1, delimiter) ?? []),
  );
  const countColumns = (header: TableHeader) => header.columns.filter(Boolean).length;
  const [widest] = [...headers].sort((a, b) => countColumns(b) - countColumns(a));
  return headers.find(({ delimiter }) => delimiter === widest?.delimiter) ?? null;
}

/** The indexes of the columns with each of `roles`, in the order of `roles`. */
function findIndexes({ columns }: TableHeader, ...roles: ColumnRole[]): number[] {
  return roles.flatMap((role) =>
    columns.flatMap((column, index) => (column?.role === role ? [index] : [])),
  );
}

/** The first column of an angle, with any minute, second and hemisphere columns of its own. */
function findAngleIndexes(header: TableHeader, axis: 'lat' | 'lon'): number[] {
  // Beside a latitude and a longitude, X and Y are map grid coordinates.
  const [firstIndex] = findIndexes(header, axis, axis === 'lat' ? 'y' : 'x');
  if (firstIndex === undefined) return [];
  const indexes = [firstIndex];
  for (const heading of header.headings.slice(firstIndex + 1)) {
    if (!isAnglePartHeading(heading)) break;
    indexes.push(firstIndex + indexes.length);
  }
  return [...indexes, ...findIndexes(header, `${axis}Hemisphere`)];
}

/** The column indexes that each field is read from. */
export function mapColumns(header: TableHeader) {
  const lat = findAngleIndexes(header, 'lat');
  // A column of notes with no heading may follow the longitude.
  const lon = findAngleIndexes(header, 'lon').slice(0, lat.length);
  const position = lon.length > 0 ? [] : findIndexes(header, 'location', 'position').slice(-1);
  const notes = findIndexes(header, 'note');
  const name = [
    ...findIndexes(header, 'name', 'label', 'location'),
    ...notes.filter((index) => /^desc/i.test(header.headings[index]!)),
    ...findIndexes(header, 'identifier'),
  ]
    .filter((index) => !position.includes(index))
    .slice(0, 1);
  return {
    lat,
    lon,
    position,
    name,
    notes: notes.filter((index) => !name.includes(index)),
    symbols: findIndexes(header, 'type'),
    depth: findIndexes(header, 'depth').slice(0, 1),
    depthUnit: findIndexes(header, 'depthUnit').slice(0, 1),
    time: findIndexes(header, 'time').slice(0, 1),
  };
}
