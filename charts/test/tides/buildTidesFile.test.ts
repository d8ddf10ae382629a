import { formatCellKey } from '@fishing-chart/core/forecast/cells';
import { TideAtlas } from '@fishing-chart/core/tides/TideAtlas';
import { toTideReply } from '@fishing-chart/core/tides/tideReply';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { buildTidesFile } from '../../src/tides/buildTidesFile';
import { readDailyTables } from '../../src/tides/dailyTables';

const SECONDARY_HEADER =
  'name,lat,lon,standard_port,standard_msl,hw_diff_min,lw_diff_min,msl,range_ratio,approximate';
const JANUARY_ROW = '8,Fr,1,2027,02:42,3.0,8:44,-0.1,15:04,3.1,21:18,0.8';
const rootDirectory = mkdtempSync(join(tmpdir(), 'tides-'));

afterAll(() => rmSync(rootDirectory, { recursive: true }));

function formatTable(position, ...rows) {
  return [`070,Name,${position}  `, 'Note', 'Note', ...rows].join('\r\n');
}

function writeDirectory(contentsByName) {
  const directory = mkdtempSync(join(rootDirectory, 'source-'));
  for (const [name, content] of Object.entries(contentsByName))
    writeFileSync(join(directory, name), content);
  return directory;
}

async function readTable(content) {
  const [table] = await readDailyTables(writeDirectory({ 'Port_2027.csv': content }));
  return table;
}

describe('daily tables', () => {
  const text = formatTable(`36°51'S,174°46.5E`, JANUARY_ROW);

  it.each([
    ['a byte order mark', `\uFEFF${text}`],
    ['Latin-1', Buffer.from(text, 'latin1')],
    ['trailing commas and blank lines', `${text},,\r\n\r\n,,,\r\n`],
  ])('read the same with %s', async (_, content) => {
    expect(await readTable(content)).toEqual(await readTable(text));
  });

  it('alternate highs and lows through turns of equal height', async () => {
    const row = '8,Fr,1,2027,01:00,1.4,06:00,1.0,08:00,1.0,10:00,1.0,15:00,1.4';
    const { turns } = await readTable(formatTable(`41°06'S,174°52'E`, row));
    expect(turns.map((turn) => turn.type)).toEqual(['high', 'low', 'high', 'low', 'high']);
  });

  it('use Chatham time at the Chathams', async () => {
    const { turns } = await readTable(formatTable(`43°57'S,176°34'W`, JANUARY_ROW));
    expect(turns[0].timeMs).toBe(Date.parse('2027-01-08T02:42+13:45'));
  });

  it.each([
    ['01:40', '02:20', '+13:00'],
    ['02:40', '03:20', '+12:00'],
  ])(
    'resolve April’s repeated 02:30 between %s and %s to %s',
    async (dayBefore, dayAfter, offset) => {
      const { turns } = await readTable(
        formatTable(
          `36°51'S,174°46'E`,
          `3,Sa,4,2027,${dayBefore},3,08:20,1,14:30,3,20:50,1`,
          '4,Su,4,2027,02:30,3,08:10,1,14:20,3,20:40,1',
          `5,Mo,4,2027,${dayAfter},3`,
        ),
      );
      expect(turns[4].timeMs).toBe(Date.parse(`2027-04-04T02:30${offset}`));
    },
  );
});

describe('a built file', () => {
  // A peninsula 9 km wide and 110 km long. Both ports' rounded positions fall on it.
  // prettier-ignore
  const peninsula = [[174.7, -37], [174.8, -37], [174.8, -36], [174.7, -36], [174.7, -37]];
  const westShore = { lat: -36.5, lon: 174.69 };
  let atlas;

  beforeAll(async () => {
    const directory = writeDirectory({
      'East Port_2027.csv': formatTable(`36°30'S,174°47'E`, JANUARY_ROW),
      'West Port_2027.csv': formatTable(`36°45'S,174°43'E`, JANUARY_ROW),
      'secondary-ports.csv': [
        SECONDARY_HEADER,
        'Ēast Port,-36.5,174.8,West Port,1.9,9,9,1.9,1,0',
        'Far Island,-29.25,-177.9,East Port,1.9,-35,10,1.1,0.5,0',
      ].join('\n'),
    });
    atlas = new TideAtlas(await buildTidesFile(directory, [peninsula]));
  });

  it('prefers a station over water to a nearer one across land', () => {
    expect(atlas.findStation(westShore).name).toBe('West Port');
  });

  it('gives a position just ashore the station of the water beside it', () => {
    expect(atlas.findStation({ lat: -36.5, lon: 174.705 }).name).toBe('West Port');
  });

  it('finds a station that is off the land data and across the antimeridian', () => {
    expect(atlas.findStation({ lat: -30, lon: 179.9 }).name).toBe('Far Island');
  });

  it('has no station outside New Zealand’s waters', () => {
    expect(atlas.findStation({ lat: 44, lon: -68 })).toBeNull();
  });

  it('finds open water on the same side of the land', () => {
    expect(formatCellKey(atlas.findOpenWaterCell(westShore))).toBe('-36.50,174.50');
  });

  it('omits a secondary place that has a daily table', () => {
    expect(atlas.stations.map(({ name }) => name)).toEqual([
      'East Port',
      'West Port',
      'Far Island',
    ]);
  });

  it('derives a secondary place from its standard port', () => {
    const turns = atlas.getTable(atlas.stations[2]).turns.slice(0, 2);
    expect(turns.map((turn) => toTideReply(turn, 'Pacific/Auckland'))).toEqual([
      { t: '2027-01-08T02:07:00+13:00', heightM: 1.7, type: 'high' },
      { t: '2027-01-08T08:54:00+13:00', heightM: 0.1, type: 'low' },
    ]);
  });
});

it.each([
  [{ 'Port_2027.csv': '<html>Forbidden</html>' }, /Port_2027.csv: expected a first row/],
  [{ 'Port_2027.csv': formatTable(`36°51'S,174°46'E`, '8,Fr,1,2027,02:42') }, /found 8,Fr/],
  [
    { 'secondary-ports.csv': `${SECONDARY_HEADER}\nBay,-36,174,Port,2,,0,1,1,0` },
    /row 2.*hw_diff_min/,
  ],
  [
    { 'secondary-ports.csv': `${SECONDARY_HEADER}\nBay,-36,174,Bluff,2,0,0,1,1,0` },
    /Bluff.*no table/,
  ],
])('refuses a damaged source, naming the cause (%#)', async (files, expectedError) => {
  const directory = writeDirectory({
    'Port_2027.csv': formatTable(`36°51'S,174°46'E`, JANUARY_ROW),
    ...files,
  });
  await expect(buildTidesFile(directory, [])).rejects.toThrow(expectedError);
});
