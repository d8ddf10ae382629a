import Papa from 'papaparse';
import { identifyColumn, type Column, type ColumnRole } from './columns';

export interface TableHeader {
  delimiter: string;
  /** One-based. */
  line: number;
  headings: string[];
  columns: (Column | null)[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 50;
const HEADER_SEARCH_LENGTH = 50_000;

function listRoles(columns: (Column | null)[]): Set<ColumnRole> {
  return new Set(columns.flatMap((column) => column?.role ?? []));
}

export function hasAngleColumns(columns: (Column | null)[]): boolean {
  const roles = listRoles(columns);
  return (roles.has('lat') && roles.has('lon')) || (roles.has('y') && roles.has('x'));
}

/** Returns null unless `cells` are headings that include a position. */
export function parseHeader(cells: string[], line: number, delimiter: string): TableHeader | null {
  if (cells.some((cell) => /\d[.,°]\s?\d/.test(cell))) return null;
  const columns = cells.map(identifyColumn);
  const roles = listRoles(columns);
  const hasPosition =
    hasAngleColumns(columns) ||
    ((roles.has('position') || roles.has('location') || roles.has('link')) && roles.size > 1);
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
