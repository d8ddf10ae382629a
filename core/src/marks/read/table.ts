import Papa from 'papaparse';
import { parsePosition, parsePositionCells } from '../position/parsePosition';
import { unescapeFormula } from '../spreadsheetText';
import { identifyColumn, isAnglePartHeading, type Column, type ColumnRole } from './columns';
import { findDepthUnitM } from './depth';
import { MarkCollector, type MarkEntry } from './MarkCollector';
import { checkMarkCount, MarkFileError, type MarkFile } from './markFile';

interface TableHeader {
  delimiter: string;
  rowIndex: number;
  headings: string[];
  columns: (Column | null)[];
}

interface Row {
  line: number;
  cells: string[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 50;
const HEADER_SEARCH_LENGTH = 50_000;

function findIndexes({ columns }: TableHeader, role: ColumnRole): number[] {
  return columns.flatMap((column, index) => (column?.role === role ? [index] : []));
}

function isHeader({ columns, headings }: TableHeader): boolean {
  if (headings.some((heading) => /\d[.,°]\s?\d/.test(heading))) return false;
  const roles = new Set(columns.flatMap((column) => column?.role ?? []));
  return (roles.has('lat') && roles.has('lon')) || (roles.has('position') && roles.size > 1);
}

/** Finds the delimiter and row that name the most columns; a title may name a few as well. */
export function findTableHeader(text: string): TableHeader | null {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(text.slice(0, HEADER_SEARCH_LENGTH), {
      delimiter,
      preview: HEADER_SEARCH_ROW_COUNT,
    }).data.map((headings, rowIndex) => ({
      delimiter,
      rowIndex,
      headings: headings.map((heading) => heading.trim()),
      columns: headings.map(identifyColumn),
    })),
  );
  const countColumns = (header: TableHeader) => header.columns.filter(Boolean).length;
  return candidates.filter(isHeader).sort((a, b) => countColumns(b) - countColumns(a))[0] ?? null;
}

/** The first column of an angle, with any minute, second and hemisphere columns of its own. */
function findAngleIndexes(header: TableHeader, axis: 'lat' | 'lon'): number[] {
  const [firstIndex] = findIndexes(header, axis);
  if (firstIndex === undefined) return [];
  const indexes = [firstIndex];
  for (const heading of header.headings.slice(firstIndex + 1)) {
    if (!isAnglePartHeading(heading)) break;
    indexes.push(firstIndex + indexes.length);
  }
  return [...indexes, ...findIndexes(header, `${axis}Hemisphere`)];
}

/** The column indexes that each field is read from. */
function mapColumns(header: TableHeader) {
  const lat = findAngleIndexes(header, 'lat');
  // A column of notes with no heading may follow the longitude.
  const lon = findAngleIndexes(header, 'lon').slice(0, lat.length);
  const notes = findIndexes(header, 'note');
  const descriptions = notes.filter((index) => /^desc/i.test(header.headings[index]!));
  const names = [...findIndexes(header, 'name'), ...findIndexes(header, 'label'), ...descriptions];
  return {
    lat,
    lon,
    position: lat.length > 0 && lon.length > 0 ? [] : findIndexes(header, 'position').slice(-1),
    name: names.slice(0, 1),
    notes: notes.filter((index) => index !== names[0]),
    symbols: findIndexes(header, 'type'),
    depth: findIndexes(header, 'depth').slice(0, 1),
    depthUnit: findIndexes(header, 'depthUnit').slice(0, 1),
    time: findIndexes(header, 'time').slice(0, 1),
  };
}

function parseDataRows(text: string, header: TableHeader): Row[] {
  const rows: Row[] = [];
  let line = 0;
  Papa.parse<string[]>(text, {
    delimiter: header.delimiter,
    step({ data, errors }) {
      line++;
      if (errors.length > 0) {
        throw new MarkFileError(
          `Line ${line} has an unmatched quotation mark, so the file is cut off or damaged. Save it again.`,
        );
      }
      const cells = data.map((cell) => unescapeFormula(cell.trim()));
      const isBlankOrHeader = cells.every(
        (cell, index) => !cell || cell === header.headings[index],
      );
      if (line > header.rowIndex + 1 && !isBlankOrHeader)
        checkMarkCount(rows.push({ line, cells }));
    },
  });
  return rows;
}

function createEntry(
  { line, cells }: Row,
  fields: ReturnType<typeof mapColumns>,
  depthUnitM: number,
): MarkEntry {
  const getCells = (indexes: number[]) => indexes.map((index) => cells[index] ?? '');
  const getText = (indexes: number[]) => getCells(indexes).join(' ').trim();
  return {
    line,
    reading:
      fields.position.length > 0
        ? parsePosition(getText(fields.position))
        : parsePositionCells(getText(fields.lat), getText(fields.lon)),
    name: getText(fields.name),
    notes: getCells(fields.notes),
    symbols: getCells(fields.symbols),
    depthText: getText(fields.depth),
    depthUnitM: findDepthUnitM(getText(fields.depthUnit)) ?? depthUnitM,
    timeText: getText(fields.time),
  };
}

export function readTable(text: string, header: TableHeader): MarkFile {
  const collector = new MarkCollector();
  const fields = mapColumns(header);
  const depthUnitM = header.columns.find((column) => column?.role === 'depth')?.unitM ?? 1;
  const columnCount = header.headings.length;

  const usedIndexes = Object.values(fields).flat();
  const unused = header.headings.filter(
    (heading, index) => heading && !usedIndexes.includes(index),
  );
  if (unused.length > 0) {
    collector.addWarning(header.rowIndex + 1, `Columns not imported: ${unused.join(', ')}.`);
  }

  const rows = parseDataRows(text, header);
  const firstShortRow = rows.find((row) => row.cells.length < columnCount);
  const isCutOff =
    rows.length > 1 && firstShortRow === rows[rows.length - 1] && !text.endsWith('\n');
  for (const row of rows) {
    const hasExtraCells = row.cells.slice(columnCount).some(Boolean);
    if (isCutOff && row === firstShortRow) {
      collector.addUnreadable(row.line, 'The file seems to be cut off in this row.');
    } else if (hasExtraCells) {
      collector.addUnreadable(
        row.line,
        `This row has more cells than the header. Put quotation marks around a cell that contains “${header.delimiter}”.`,
      );
    } else collector.addEntry(createEntry(row, fields, depthUnitM));
  }
  return collector.file;
}
