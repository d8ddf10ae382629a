import Papa from 'papaparse';
import { unescapeFormula } from '../spreadsheetText';
import { findDepthUnit } from './depth';
import { MarkCollector, type MarkEntry } from './MarkCollector';
import { checkMarkCount, MarkFileError, type MarkFile } from './markFile';
import { readRowPosition } from './rowPosition';
import {
  getCells,
  getFirstColumn,
  joinCells,
  mapColumns,
  type ColumnMap,
  type Row,
  type Table,
} from './tableColumns';
import { hasAngleColumns, parseHeader, type TableHeader } from './tableHeader';

/** Garmin BaseCamp writes a titled table for each GPX element, route and track points included. */
const BASECAMP_WAYPOINTS_PATTERN = /^wpt,*\nID,lat,lon,[^]*?\n(?=\w+,*\nID,)/m;
const TITLE_DEPTH_UNIT_PATTERN =
  /\b(?:depths?|soundings)(?: are)?(?: in |(?: units?)?\W{1,3})([a-z]+)/i;
const ANGLE_UNIT_PATTERN = /^\W{0,3}(?:[nsew]|dd?|°)\W{0,3}$|deg|d\.[dm]/i;
/** Papa Parse takes a quotation mark after `, ` as text. */
const PADDED_QUOTED_CELL_PATTERN = /^ +"([^"]*)" *$/;

function cleanCell(cell: string): string {
  const text = cell.startsWith(' ') ? cell.replace(PADDED_QUOTED_CELL_PATTERN, '$1') : cell;
  return unescapeFormula(text.trim());
}

function omitBaseCampTracks(text: string): string {
  const match = BASECAMP_WAYPOINTS_PATTERN.exec(text);
  return match ? text.slice(0, match.index + match[0].length) : text;
}

/** Adds a row such as `,(S),(E),feet` to the headings above it. Returns null for any other row. */
function parseUnitsRow({ line, cells }: Row, header: TableHeader): TableHeader | null {
  if (cells.some((cell) => /\d/.test(cell))) return null;
  const headings = header.headings.map((heading, index) => {
    const cell = cells[index] ?? '';
    const role = header.columns[index]?.role;
    const isAngleUnit = (role === 'lat' || role === 'lon') && ANGLE_UNIT_PATTERN.test(cell);
    const isDepthUnit = role === 'depth' && findDepthUnit(cell) !== '';
    return isAngleUnit || isDepthUnit ? `${heading} ${cell}` : heading;
  });
  const hasUnits = headings.some((heading, index) => heading !== header.headings[index]);
  return hasUnits ? parseHeader(headings, line, header.delimiter) : null;
}

/** Stricter than the first header, since a row such as `GPS mark,,see notes` resembles one. */
function parseNextHeader({ line, cells }: Row, { header, rows }: Table): TableHeader | null {
  if (cells.some((cell) => /^\W?\d|\d[ .]\d/.test(cell))) return null;
  if (cells.every((cell, index) => !cell || cell === header.headings[index])) return header;
  const nextHeader = parseHeader(cells, line, header.delimiter);
  if (!nextHeader || !hasAngleColumns(nextHeader.columns)) {
    return rows.length === 0 ? parseUnitsRow({ line, cells }, header) : null;
  }
  if (rows.length > 0) return nextHeader;
  // The second row of a two-row header leaves a blank under each heading that spans both.
  const headings = header.headings.map((heading, index) => cells[index] || heading);
  return parseHeader([...headings, ...cells.slice(headings.length)], line, header.delimiter);
}

/** A sheet may hold several tables, one below another, each with its own order of columns. */
function parseTables(text: string, firstHeader: TableHeader): Table[] {
  const { delimiter } = firstHeader;
  const tables: Table[] = [{ header: firstHeader, rows: [] }];
  let line = 0;
  let rowCount = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors }) {
      line++;
      if (errors.length > 0) {
        throw new MarkFileError(
          `Line ${line} has an unmatched quotation mark, so the file is cut off or damaged. Save it again.`,
        );
      }
      const cells = data.map(cleanCell);
      if (line <= firstHeader.line || !cells.some(Boolean)) return;
      checkMarkCount(++rowCount);
      const table = tables[tables.length - 1]!;
      const header = parseNextHeader({ line, cells }, table);
      if (!header) table.rows.push({ line, cells });
      else if (header !== table.header) tables.push({ header, rows: [] });
    },
  });
  return tables;
}

function createEntry(
  row: Row,
  fields: ColumnMap,
  header: TableHeader,
  titleDepthUnit: string,
): MarkEntry {
  const unitCell = joinCells(row, fields.depthUnit);
  const tableUnit = getFirstColumn(header, fields.depth)?.depthUnit || titleDepthUnit;
  return {
    line: row.line,
    reading: readRowPosition(row, fields, header),
    name: joinCells(row, fields.name),
    notes: getCells(row, fields.notes),
    symbols: getCells(row, fields.symbols),
    depthText: joinCells(row, fields.depth),
    depthUnit: (unitCell && findDepthUnit(unitCell)) || tableUnit || unitCell,
    timeText: joinCells(row, fields.time),
  };
}

function listUnusedColumns({ header, rows }: Table, usedIndexes: number[]): string[] {
  const names = [...header.headings];
  if (names.includes('')) {
    for (const { cells } of rows) {
      cells.forEach((cell, index) => {
        if (cell && names[index] === '') names[index] = `column ${index + 1}`;
      });
    }
  }
  return names.filter((name, index) => name && !usedIndexes.includes(index));
}

/** `mayBeCutOff` is true when the last row of `table` ends the file with no line break. */
function addTable(
  collector: MarkCollector,
  table: Table,
  titleDepthUnit: string,
  mayBeCutOff: boolean,
): void {
  const { header, rows } = table;
  const fields = mapColumns(table);
  const columnCount = header.headings.length;

  const unusedColumns = listUnusedColumns(table, fields.usedIndexes);
  if (unusedColumns.length > 0) {
    collector.addWarning(header.line, `Columns not imported: ${unusedColumns.join(', ')}.`);
  }
  if (fields.minuteDecimalCount > 0) {
    collector.addWarning(
      header.line,
      'The column after the minutes is read as decimals of a minute, not as seconds.',
    );
  }

  const firstShortRow = rows.find((row) => row.cells.length < columnCount);
  const isCutOff = mayBeCutOff && rows.length > 1 && firstShortRow === rows[rows.length - 1];
  for (const row of rows) {
    const hasExtraCells = row.cells.slice(columnCount).some(Boolean);
    if (isCutOff && row === firstShortRow) {
      collector.addUnreadable(row.line, 'The file seems to be cut off in this row.');
    } else if (hasExtraCells) {
      collector.addUnreadable(
        row.line,
        `This row has more cells than the header. Put quotation marks around a cell that contains “${header.delimiter}”.`,
      );
    } else collector.addEntry(createEntry(row, fields, header, titleDepthUnit));
  }
}

export function readTable(text: string, firstHeader: TableHeader): MarkFile {
  const collector = new MarkCollector();
  const tables = parseTables(omitBaseCampTracks(text), firstHeader);
  const title = text.split('\n', firstHeader.line - 1).join('\n');
  const titleDepthUnit = findDepthUnit(TITLE_DEPTH_UNIT_PATTERN.exec(title)?.[1] ?? '');
  for (const table of tables.filter(({ rows }) => rows.length > 0)) {
    addTable(
      collector,
      table,
      titleDepthUnit,
      table === tables[tables.length - 1] && !text.endsWith('\n'),
    );
  }
  return collector.file;
}
