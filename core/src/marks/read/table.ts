import Papa from 'papaparse';
import { parsePosition, parsePositionCells } from '../position/parsePosition';
import { unescapeFormula } from '../spreadsheetText';
import type { Column } from './columns';
import { findDepthUnitM } from './depth';
import { MarkCollector, type MarkEntry } from './MarkCollector';
import { checkMarkCount, MarkFileError, type MarkFile } from './markFile';
import { mapColumns, parseHeader, type ColumnIndexes, type TableHeader } from './tableHeader';
import { readDecimalPosition } from './xml';

interface Row {
  line: number;
  cells: string[];
}

interface Table {
  header: TableHeader;
  rows: Row[];
}

/** Garmin BaseCamp writes a titled table for each GPX element, route and track points included. */
const BASECAMP_WAYPOINTS_PATTERN = /^wpt,*\nID,lat,lon,[^]*?\n(?=\w+,*\nID,)/m;
/** Well-known text, as Google My Maps and GIS programs write it, has the longitude first. */
const WKT_POINT_PATTERN = /^POINT ?Z? ?\((\S+) ([^\s)]+)/i;
const WKT_SHAPE_PATTERN = /^(?:MULTI|LINESTRING|POLYGON|GEOMETRYCOLLECTION)/;

function omitBaseCampTracks(text: string): string {
  const match = BASECAMP_WAYPOINTS_PATTERN.exec(text);
  return match ? text.slice(0, match.index + match[0].length) : text;
}

/** Stricter than the first header, since a row such as `GPS mark,,see notes` resembles one. */
function parseNextHeader({ line, cells }: Row, { header, rows }: Table): TableHeader | null {
  if (cells.some((cell) => /^\W?\d|\d[ .]\d/.test(cell))) return null;
  if (cells.every((cell, index) => !cell || cell === header.headings[index])) return header;
  const nextHeader = parseHeader(cells, line, header.delimiter);
  if (!nextHeader || mapColumns(nextHeader).lon.length === 0) return null;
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
    step({ data, errors }) {
      line++;
      if (errors.length > 0) {
        throw new MarkFileError(
          `Line ${line} has an unmatched quotation mark, so the file is cut off or damaged. Save it again.`,
        );
      }
      const cells = data.map((cell) => unescapeFormula(cell.trim()));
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

/** Applies what a heading such as `Long (W)` or `Lat DD.MMmmm` says about its cells. */
function applyHeading(text: string, column: Column | null): string {
  const angle = column?.hasPackedMinutes
    ? text.replace(
        /^(-?\d+)[.,](\d\d?)(\d*)$/,
        (_match, degrees, minutes: string, fraction) =>
          `${degrees} ${minutes.padEnd(2, '0')}.${fraction}0`,
      )
    : text;
  const isUnsigned = /^\d[^a-z]*$/i.test(angle);
  return column?.hemisphere && isUnsigned ? `${angle} ${column.hemisphere}` : angle;
}

function readPositionCell(text: string): MarkEntry['reading'] {
  if (WKT_SHAPE_PATTERN.test(text)) return { refusal: 'This is not a single point.' };
  const point = WKT_POINT_PATTERN.exec(text);
  return point ? readDecimalPosition(point[2], point[1]) : parsePosition(text);
}

function getCells({ cells }: Row, indexes: number[]): string[] {
  return indexes.map((index) => cells[index] ?? '');
}

function joinCells({ cells }: Row, indexes: number[]): string {
  let text = '';
  for (const index of indexes) text += (text && ' ') + (cells[index] ?? '');
  return text.trim();
}

function getFirstColumn({ columns }: TableHeader, indexes: number[]): Column | null {
  return indexes.length > 0 ? (columns[indexes[0]!] ?? null) : null;
}

function readRowPosition(
  row: Row,
  fields: ColumnIndexes,
  header: TableHeader,
): MarkEntry['reading'] {
  if (fields.position.length > 0) return readPositionCell(joinCells(row, fields.position));
  return parsePositionCells(
    applyHeading(joinCells(row, fields.lat), getFirstColumn(header, fields.lat)),
    applyHeading(joinCells(row, fields.lon), getFirstColumn(header, fields.lon)),
  );
}

function createEntry(row: Row, fields: ColumnIndexes, header: TableHeader): MarkEntry {
  const headingUnitM = getFirstColumn(header, fields.depth)?.unitM ?? 1;
  return {
    line: row.line,
    reading: readRowPosition(row, fields, header),
    name: joinCells(row, fields.name),
    notes: getCells(row, fields.notes),
    symbols: getCells(row, fields.symbols),
    depthText: joinCells(row, fields.depth),
    depthUnitM: findDepthUnitM(joinCells(row, fields.depthUnit)) ?? headingUnitM,
    timeText: joinCells(row, fields.time),
  };
}

/** `mayBeCutOff` is true when the last row of `table` ends the file with no line break. */
function addTable(collector: MarkCollector, table: Table, mayBeCutOff: boolean): void {
  const { header, rows } = table;
  const fields = mapColumns(header);
  const columnCount = header.headings.length;

  const usedIndexes = Object.values(fields).flat();
  const unused = header.headings.filter(
    (heading, index) => heading && !usedIndexes.includes(index),
  );
  if (unused.length > 0) {
    collector.addWarning(header.line, `Columns not imported: ${unused.join(', ')}.`);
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
    } else collector.addEntry(createEntry(row, fields, header));
  }
}

export function readTable(text: string, firstHeader: TableHeader): MarkFile {
  const collector = new MarkCollector();
  const tables = parseTables(omitBaseCampTracks(text), firstHeader);
  for (const table of tables.filter(({ rows }) => rows.length > 0)) {
    addTable(collector, table, table === tables[tables.length - 1] && !text.endsWith('\n'));
  }
  return collector.file;
}
