import fc from 'fast-check';
import { strToU8 } from 'fflate';
import { execFileSync, spawnSync } from 'node:child_process';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { SPOT_TYPES } from '../../src/api/spot';
import { readMarkFile, readMarkText } from '../../src/marks/read/readMarks';
import { writeMarksCsv } from '../../src/marks/write/csv';
import { writeMarksGpx, writeTracksGpx } from '../../src/marks/write/gpx';

const MARK = {
  name: 'Ōtata <north> & "Bob\'s"',
  position: { lat: -36.705833333, lon: 175.03 },
  type: 'diving',
  depthM: 18.5,
  note: 'Kōura under the ledge',
  createdAtMs: Date.UTC(2026, 0, 2, 3, 4, 5),
};

function createTexts(extraUnits, maxLength) {
  const unit = fc.constantFrom(...'aZ9 ā🐟<>&"\',;|=+-@', '&lt;', ']]>', ...extraUnits);
  return fc.string({ unit, maxLength }).map((text) => text.trim());
}

const createDegrees = (limit) =>
  fc.integer({ min: -limit * 1e7, max: limit * 1e7 - 1 }).map((units) => units / 1e7);

const marks = fc.record({
  name: createTexts([], 15).filter(Boolean),
  position: fc.record({ lat: createDegrees(90), lon: createDegrees(180).filter(Boolean) }),
  type: fc.constantFrom(...SPOT_TYPES),
  depthM: fc.option(fc.nat(200_000).map((centimeters) => centimeters / 100)),
  note: createTexts(['\n', '\t'], 100),
  createdAtMs: fc.integer({ min: 1, max: 2e12 }),
});

test.each([
  ['marks.gpx', writeMarksGpx],
  ['marks.csv', writeMarksCsv],
])('importing an exported %s returns what went in', (fileName, writeMarks) => {
  fc.assert(
    fc.property(fc.array(marks, { minLength: 1 }), (exportedMarks) => {
      const file = readMarkFile(fileName, strToU8(writeMarks(exportedMarks)));
      expect(file.marks).toEqual(exportedMarks);
    }),
    {
      numRuns: 300,
      examples: [[[{ ...MARK, position: { lat: 36.7, lon: 175.03 }, note: MARK.name }]]],
    },
  );
});

test.each(['=1+1', '+1', '-1+1', '@SUM(A1)', '\t=1'])('CSV keeps %j from running', (text) => {
  const [, row] = Papa.parse(writeMarksCsv([{ ...MARK, name: text, note: text }])).data;
  expect([row[0], row[5]]).toEqual([`'${text}`, `'${text}`]);
});

test('CSV quotes a cell that a semicolon locale would split into a formula', () => {
  expect(writeMarksCsv([{ ...MARK, name: 'Reef;=1+1' }])).toContain('"Reef;=1+1"');
});

test('GPX leaves out characters that XML cannot hold', () => {
  expect(writeMarksGpx([{ ...MARK, name: 'Re\0ef' }])).toContain('<name>Reef</name>');
});

describe.skipIf(spawnSync('gpsbabel', ['-V']).error)('GPSBabel', () => {
  function convertGpx(gpx, outputOptions) {
    const options = ['-i', 'gpx', '-f', '-', ...outputOptions, '-F', '-'];
    return execFileSync('gpsbabel', options, { input: gpx, encoding: 'utf8' });
  }

  test('reads exported marks back unchanged', () => {
    const exportedMarks = [
      ...SPOT_TYPES.map((type) => ({ ...MARK, type })),
      { ...MARK, position: { lat: -43.95, lon: -176.55 }, depthM: null, note: '' },
    ];
    const gpx = convertGpx(writeMarksGpx(exportedMarks), ['-o', 'gpx,garminextensions']);
    expect(readMarkText(gpx).marks).toEqual(exportedMarks);
  });

  test('reads an exported track with its segments and times', () => {
    const point = { lat: -36.5, lon: 175.25, timeMs: MARK.createdAtMs };
    const track = { name: 'Dawn & dusk', segments: [[point, point], [point]] };

    const gpx = convertGpx(writeTracksGpx([track]), ['-o', 'gpx']);

    expect(gpx).toContain('<name>Dawn &amp; dusk</name>');
    expect(gpx.match(/<trkseg>/g)).toHaveLength(2);
    expect(gpx.match(/lat="-36.50*" lon="175.250*">\s*<time>2026-01-02T03:04:05Z/g)).toHaveLength(
      3,
    );
  });
});
