import Papa from 'papaparse';
import type { Mark } from '../mark';
import { escapeFormula } from '../spreadsheetText';
import { formatDecimal } from './decimal';

type CsvCell = string | number | null;

/** Without it Excel reads the file as Windows-1252, which garbles macrons. */
const BYTE_ORDER_MARK = '\ufeff';

/** A spreadsheet in another locale splits at these, which could start a cell with a formula. */
function hasOtherDelimiter(cell: string): boolean {
  return /[;\t]/.test(cell);
}

function formatCell(cell: CsvCell): string {
  return typeof cell === 'number' ? formatDecimal(cell) : escapeFormula(cell ?? '');
}

/** Writes a table in which no text cell runs as a formula. */
export function writeCsv(headings: string[], rows: CsvCell[][]): string {
  const table = [headings, ...rows.map((row) => row.map(formatCell))];
  return `${BYTE_ORDER_MARK}${Papa.unparse(table, { quotes: hasOtherDelimiter })}\r\n`;
}

export function writeMarksCsv(marks: readonly Mark[]): string {
  return writeCsv(
    ['Name', 'Latitude', 'Longitude', 'Type', 'Depth (m)', 'Note', 'Saved'],
    marks.map(({ name, position, type, depthM, note, createdAtMs }) => {
      const savedText = createdAtMs === null ? null : new Date(createdAtMs).toISOString();
      // The importer takes an unsigned latitude near New Zealand's as south.
      const lat = position.lat > 0 ? `${formatDecimal(position.lat)}°N` : position.lat;
      return [name, lat, position.lon, type, depthM, note, savedText];
    }),
  );
}
