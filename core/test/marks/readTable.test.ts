import { describe, expect, test } from 'vitest';
import { readMarkText } from '../../src/marks/read/readMarks';

const POSITION = { lat: expect.closeTo(-36.70583, 4), lon: expect.closeTo(175.03, 4) };

describe('a table', () => {
  test.each([
    ['commas', 'name,lat,lon,depth\nReef,-36.70583,175.03,18.5'],
    ['semicolons and decimal commas', 'NAME;LAT;LONG;DEPTH\r\nReef;-36,70583;175,03;18,5\r\n'],
    ['quoted decimal commas', 'Name,Lat,Lon,Depth\nReef,"-36,70583","175,03","18,5"'],
    [
      'tabs and another order',
      'Longitude\tDepth (m)\tLatitude\tSpot\n175.03\t-18.5\t-36.70583\tReef',
    ],
    ['a separator line', 'sep=|\nwaypoint_name|Y|X|depthM\nReef|-36.70583|175.03|18.5 m'],
    [
      'a title and empty rows',
      'My marks (lat, long),,,\n,,,\nName,Lat,Lon,Depth\n\nReef,-36.70583,175.03,18.5\n,,,',
    ],
    ['padded cells', ' Name , Lat , Lon , Depth \n Reef , −36.70583 , +175.03 , 18.50 '],
    ['minutes', "Name,Lat,Lon,Depth\nReef,36°42.350'S,175°01.800'E,18.5"],
    ['seconds', 'Name,Lat,Lon,Depth\nReef,"36°42\'21""S",175°01\'48"E,18.5'],
    ['one position column', 'Mark,GPS co-ordinates,Depth\nReef,S36 42.350 E175 01.800,18.5'],
    [
      'split angles',
      'Name,Lat deg,Lat min,N/S,Lon deg,Lon min,E/W,Depth\nReef,36,42.35,S,175,1.8,E,18.5',
    ],
    [
      'split angles under merged headings',
      'Name,Latitude,,,Longitude,,,Depth\nReef,36,42.35,S,175,1.8,E,18.5',
    ],
    [
      'split angles under plain headings',
      'Name,Lat,Min,Sec,Long,Min,Sec,Depth\nReef,-36,42,21,175,1,48,18.5',
    ],
    [
      'split angles in a number format',
      'Name,Lat,Min,Lon,Min,Depth\nReef,(36.00),42.35,1.75E+02,1.80,18.5',
    ],
    ['spreadsheet number formats', 'Name,Lat,Lon,Depth\nReef,(36.70583),1.7503E+02,1.85E+01'],
    ['a position under Location', 'Fishing spot,Location,Depth\nReef,S36 42.350 E175 01.800,18.5'],
    ['a name under Location', 'Location,GPS,Depth\nReef,S36 42.350 E175 01.800,18.5'],
    ['an id for a name', 'ID,POINT_X,POINT_Y,Depth\nReef,175.03,-36.70583,18.5'],
    ['well-known text', 'WKT,name,depth\n"POINT (175.03 -36.70583)",Reef,18.5'],
    ['hemispheres as headings', 'Name,South,East,Depth\nReef,36 42.35,175 01.8,18.5'],
    [
      'minutes after the point',
      'Name,Lat DD.MMmmm,Lon DDD.MMmmm,Depth\nReef,-36.4235,175.018,18.5',
    ],
    ['names under another heading', 'Ground,Lat,Lon,Depth\nReef,-36.70583,175.03,18.5'],
    ['names under no heading', ',Lat,Lon,Depth\nReef,-36.70583,175.03,18.5'],
    ['names under Long name', 'Long name,Lat,Long,Depth\nReef,-36.70583,175.03,18.5'],
    ['spaces before quoted cells', 'Depth, Lat, Lon, Name\n18.5, "-36.70583", "175.03", "Reef"'],
    ['a position under a merged heading', 'Name,GPS,,Depth\nReef,S36 42.350,E175 01.800,18.5'],
    [
      'map links',
      'Title,Depth,URL\nReef,18.5,"https://www.google.com/maps/search/-36.70583,175.03"',
    ],
    ['a row of units', 'Name,Lat,,Lon,,Depth\n,S,Min,E,Min,cm\nReef,36,42.35,175,1.8,1850'],
    ['a description for a name', 'Description,Lat,Lon,Depth\nReef,-36.70583,175.03,18.5'],
  ])('with %s gives the same mark', (_description, text) => {
    expect(readMarkText(text)).toMatchObject({
      marks: [{ name: 'Reef', position: POSITION, depthM: 18.5, note: '' }],
      unreadable: [],
      warnings: [],
    });
  });

  test.each([
    ['Depth (ft)', '100', 30.48],
    ["Depth (')", '100', 30.48],
    ["'Depth'", '100', 100],
    ['Depth,Unit', '100,ft.', 30.48],
    ['Depth', '10 fathoms', 18.288],
    ['Depth', '"1,250.5"', 1250.5],
    ['Depth', '"1.250,5"', 1250.5],
    ['Depth', '65535', null],
    ['Depth', 'n/a', null],
  ])('reads %j of %j as %s m', (heading, cell, depthM) => {
    expect(readMarkText(`Lat,Lon,${heading}\n-36.7,175.03,${cell}`).marks[0].depthM).toBe(depthM);
  });

  test.each(['18-20', '2500', '1,200'])('moves the depth %j into the note', (depth) => {
    expect(readMarkText(`Lat;Lon;Depth\n-36.7;175.03;${depth}`)).toMatchObject({
      marks: [{ depthM: null, note: `Depth: ${depth}` }],
      warnings: [{ line: 2 }],
    });
  });

  test('takes the unit of depth from the title', () => {
    expect(readMarkText('Depths in feet\nLat,Lon,Depth\n-36.7,175.03,100').marks[0].depthM).toBe(
      30.48,
    );
  });

  test('moves a depth in an unclear unit into the note', () => {
    expect(readMarkText('Lat,Lon,Depth (F)\n-36.7,175.03,18').marks).toMatchObject([
      { depthM: null, note: 'Depth: 18 F' },
    ]);
  });

  test.each([
    'Lat,Hemisphere,Lon,Hemisphere\n43 30.0,S,176 30.0,W',
    ',Lat,,Lon\nS,43 30.0,W,176 30.0',
    'Lat,Lon,E/W\n-43.5,176.5,W',
  ])('finds the hemisphere columns of %j', (text) => {
    expect(readMarkText(text).marks).toMatchObject([{ position: { lat: -43.5, lon: -176.5 } }]);
  });

  test.each([
    ['thousandths', 'Lat,,,Lon,,\n-36,42,50,175,1,800'],
    ['hundredths', 'Lat,,,Lon,,\n-36,42,5,175,1,80'],
    ['headed decimals', 'Lat,Min,Dec,Lon,Min,Dec\n-36,42,50,175,1,800'],
  ])('reads a column of %s of a minute that lost its leading zeros', (_description, text) => {
    expect(readMarkText(text)).toMatchObject({
      marks: [{ position: { lat: expect.closeTo(-36.70083, 4), lon: POSITION.lon } }],
      warnings: [{ line: 1, message: expect.stringContaining('decimals of a minute') }],
    });
  });

  test('does not take a first row that spells out its units for a row of units', () => {
    expect(readMarkText('Lat,Lon\nS36deg42min21sec,E175deg01min48sec').marks).toMatchObject([
      { position: POSITION },
    ]);
  });

  test('reads seconds that only some rows have', () => {
    const text = `Lat,Min,Sec,Lon,Min,Sec\n${'-36,42.35,,175,1.8,\n'.repeat(2)}-36,42,21,175,1,48`;
    expect(readMarkText(text).marks[2].position).toEqual(POSITION);
  });

  test('does not take the column after decimal degrees for minutes', () => {
    expect(readMarkText('Lat,Sector,Lon\n-36.70583,3,175.03').marks).toMatchObject([
      { position: POSITION },
    ]);
  });

  test("prefers the mark's name to the boat's", () => {
    expect(readMarkText('Boat name,Spot,Lat,Lon\nTern,Reef,-36.7,175.03').marks[0].name).toBe(
      'Reef',
    );
  });

  test('takes the hemisphere from the heading', () => {
    expect(readMarkText('Lat (S),Long (W)\n43 30.0,176 30.0').marks).toMatchObject([
      { position: { lat: -43.5, lon: -176.5 } },
    ]);
  });

  test('prefers a latitude and longitude to map grid columns', () => {
    const text = 'Easting,Northing,Latitude,Longitude\n1781300,5935600,-36.70583,175.03';
    expect(readMarkText(text).marks).toMatchObject([{ position: POSITION }]);
  });

  test("prefers the mark's name to its area's", () => {
    const text = 'Area name,Mark name,Lat,Lon\nGulf,Reef,-36.7,175.03';
    expect(readMarkText(text).marks).toMatchObject([{ name: 'Reef' }]);
  });

  test('reads a header that spans two rows', () => {
    const text = 'Name,Position,,Depth\n,Lat,Long,\nReef,-36.70583,175.03,18';
    expect(readMarkText(text).marks).toMatchObject([
      { name: 'Reef', position: POSITION, depthM: 18 },
    ]);
  });

  test('does not take a row without a position for a header', () => {
    const text = 'Name,Lat,Lon,Note\nGPS mark,,,see notes\nReef,-36.70583,175.03,';
    expect(readMarkText(text)).toMatchObject({
      marks: [{ name: 'Reef' }],
      unreadable: [{ line: 2 }],
    });
  });

  test('reads each of two tables by its own header', () => {
    const text = 'Name,Lat,Lon\nA,-36.70583,175.03\n\nDepth,Lon,Lat,Name\n18,175.03,-36.70583,B';
    expect(readMarkText(text).marks).toMatchObject([
      { name: 'A', position: POSITION },
      { name: 'B', position: POSITION, depthM: 18 },
    ]);
  });

  test("reads only the waypoints of BaseCamp's tables", () => {
    const text = [
      'wpt\nID,lat,lon,name,\n1,-36.70583,175.03,Reef,',
      'Address\nID,wptID,City,\n1,1,,',
      'trkpt\nID,trksegID,lat,lon,\n1,1,-36.8,175.1,',
    ].join('\n\n');
    expect(readMarkText(text)).toMatchObject({ marks: [{ name: 'Reef' }], unreadable: [] });
  });

  test('reports a line in well-known text', () => {
    const text = 'WKT,name\nPOINT (175 -36),A\n"LINESTRING (175.0 -36.7, 175.1 -36.8)",B';
    expect(readMarkText(text).unreadable).toEqual([
      { line: 3, message: 'This is not a single point.' },
    ]);
  });

  test.each([
    ['Colour', 'Colour'],
    ['Bottom type', 'Bottom type'],
    ['', 'column 3'],
  ])('names the column %j that it leaves out', (heading, expectedName) => {
    expect(readMarkText(`Lat,Lon,${heading}\n-36.7,175.03,sand`).warnings).toEqual([
      { line: 1, message: `Columns not imported: ${expectedName}.` },
    ]);
  });

  test('offers minutes as the other reading of unsigned decimals', () => {
    const { marks, alternatives } = readMarkText('Lat,Lon\n36.42350,175.01800');
    expect(alternatives.get(marks[0])).toEqual(POSITION);
  });

  test.each([
    ['B,,175.03,5\n', /latitude is missing/],
    ['B,#DIV/0!,175.03,5\n', /is not a latitude/],
    ['B,36 72.1 S,175 01.8 E,5\n', /Minutes must be under 60/],
    ['B,-36,7,175,03,5\n', /more cells than the header/],
    ['B,-36.7,17', /cut off/],
  ])('reports the row %j', (row, message) => {
    expect(readMarkText(`Name,Lat,Lon,Depth\nA,-36.7,175.03,5\n\n${row}`)).toMatchObject({
      marks: [{ name: 'A' }],
      unreadable: [{ line: 4, message: expect.stringMatching(message) }],
    });
  });

  test('refuses a file that ends inside a quoted cell', () => {
    expect(() => readMarkText('Lat,Lon,Note\n-36.7,175.03,"Good on')).toThrow(/Line 2 .* cut off/);
  });
});
