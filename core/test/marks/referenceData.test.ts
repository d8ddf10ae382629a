import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { parsePosition } from '../../src/marks/position/parsePosition';
import { readMarkFile } from '../../src/marks/read/readMarks';
import { findReferenceData } from '../support/referenceData';

const directory = findReferenceData();
const readBytes = (fileName) => readFileSync(join(directory, 'marks', fileName));
const readMarks = (fileName) => readMarkFile(fileName, readBytes(fileName)).marks;

function readTable(fileName) {
  return Papa.parse(readBytes(fileName).toString(), { header: true, skipEmptyLines: true }).data;
}

function closeTo(lat, lon) {
  return { lat: expect.closeTo(Number(lat), 5), lon: expect.closeTo(Number(lon), 5) };
}

describe.skipIf(!directory)('files from real plotters and apps', () => {
  test('a file with waypoints gives all of them', () => {
    const rows = readTable('expected.tsv').filter((row) => row.waypoint_count !== '0');
    expect.hasAssertions();
    for (const row of rows) {
      const marks = readMarks(row.file);
      expect(marks, row.file).toHaveLength(Number(row.waypoint_count));
      expect(marks[0]).toMatchObject({
        name: row.first_name,
        position: closeTo(row.first_lat, row.first_lon),
      });
    }
  });

  test.each([
    ['gpsnavx-track.gpx', /1 track but no marks/],
    ['navionics-route.gpx', /1 route but no marks/],
    ['opencpn-route.gpx', /1 route but no marks/],
    ['lowrance-v3.usr', /export your marks as GPX/],
  ])('%s is refused with its cause', (fileName, message) => {
    expect(() => readMarks(fileName)).toThrow(message);
  });

  test('each typed position is accepted, doubted or refused', () => {
    expect.hasAssertions();
    for (const { text, lat, lon, handling } of readTable('typed-positions.tsv')) {
      const doubt = handling === 'confirm' ? expect.any(String) : null;
      expect(parsePosition(text), text).toMatchObject(
        handling === 'refuse'
          ? { refusal: expect.any(String) }
          : { position: closeTo(lat, lon), doubt },
      );
    }
  });
});
