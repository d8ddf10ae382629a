import Papa from 'papaparse';
import type { Mark } from '../mark';
import { escapeFormula } from '../spreadsheetText';
import { formatDecimal } from './decimal';

type CsvCell = string | number | null;

/** Without it Excel reads the file as Windows-1252, which garbles macrons. */
const BYTE_ORDER_MARK = '\ufeff';

function formatCell(cell: CsvCell): string {
  return typeof cell === 'number' ? formatDecimal(cell) : escapeFormula(cell ?? '');
}

/** Writes a table in which no text cell runs as a formula. */
export function writeCsv(headings: string[], rows: CsvCell[][]): string {
  const table = [headings, ...rows.map((row) => row.map(formatCell))];
  return `${BYTE_ORDER_MARK}${Papa.unparse(table)}\r\n`;
}

export function writeMarksCsv(marks: readonly Mark[]): string {
  return writeCsv(
    ['Name', 'Latitude', 'Longitude', 'Type', 'Depth (m)', 'Note', 'Saved'],
    marks.map(({ name, position, type, depthM, note, createdAtMs }) => {
      const savedText = createdAtMs === null ? null : new Date(createdAtMs).toISOString();
      return [name, position.lat, position.lon, type, depthM, note, savedText];
    }),
  );
}
