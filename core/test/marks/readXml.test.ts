import { strToU8, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { readMarkFile, readMarkText } from '../../src/marks/read/readMarks';

const POSITION = { lat: -36.7, lon: 175.03 };

const createGpx = (body) => `<?xml version="1.0"?>\n<gpx version="1.1">\n${body}\n</gpx>`;
const createWaypoint = (children = '') => `<wpt lat="-36.7" lon="175.03">${children}</wpt>`;
const readWaypoint = (children) => readMarkText(createGpx(createWaypoint(children)));
const createKml = (children) =>
  `<kml><Folder><name>Gulf</name><Placemark>${children}<Point><coordinates>
    175.03,-36.7,0 </coordinates></Point></Placemark></Folder></kml>`;

describe('GPX', () => {
  test('reads every field of a waypoint', () => {
    const { marks } = readWaypoint(`<time>2020-02-01T03:04:05Z</time>
      <name>Bob&apos;s R&#257;kino &#x1F41F;</name><desc><![CDATA[Snapper <30 cm]]></desc>
      <link href="x"><type>image/jpeg</type></link><sym>Anchor</sym>
      <extensions><gpxx:WaypointExtension><gpxx:Depth>18.5</gpxx:Depth></gpxx:WaypointExtension></extensions>`);

    expect(marks).toEqual([
      {
        name: "Bob's Rākino 🐟",
        position: POSITION,
        type: 'anchorage',
        depthM: 18.5,
        note: 'Snapper <30 cm',
        createdAtMs: Date.UTC(2020, 1, 1, 3, 4, 5),
      },
    ]);
  });

  test.each([
    ['Diver Down Flag 2', 'diving'],
    ['Boat Ramp', 'ramp'],
    ['anchor,blue', 'anchorage'],
    ['Anchor Prohibited', 'fishing'],
    ['NoAnchor', 'fishing'],
    ['no_anchoring', 'fishing'],
    ['Tramping', 'fishing'],
    ['Flag, Blue', 'fishing'],
  ])('maps the symbol %j to %s', (symbol, type) => {
    expect(readWaypoint(`<sym>${symbol}</sym>`).marks[0].type).toBe(type);
  });

  test.each([
    ['<gpxx:Depth>65535</gpxx:Depth>', null],
    ['<gpxx:Depth>1.0e25</gpxx:Depth>', null],
    ['<h:depth>0</h:depth>', null],
    ['<h:depth>1850</h:depth>', 18.5],
    ['<raymarine:WaterDepth>-18.5</raymarine:WaterDepth>', 18.5],
  ])('reads %s as %s m', (element, depthM) => {
    expect(readWaypoint(`<extensions>${element}</extensions>`).marks[0]).toMatchObject({
      depthM,
      note: '',
    });
  });

  test('applies the depth unit in the metadata', () => {
    const gpx = createGpx(
      `<metadata><depthunits>feet</depthunits></metadata>${createWaypoint('<depth>100</depth>')}`,
    );
    expect(readMarkText(gpx).marks[0].depthM).toBe(30.48);
  });

  test('reads a waypoint written for a Furuno GP-39', () => {
    const gpx = createGpx(`<wpt lat = "-36.7" lon = "175.03"><name>A1</name>
      <extensions><GP39Symbol>3</GP39Symbol><GP39Comment>DUSK</GP39Comment></extensions></wpt>`);
    expect(readMarkText(gpx).marks).toMatchObject([{ position: POSITION, note: 'DUSK' }]);
  });

  test('accepts an ampersand that is not escaped', () => {
    expect(readWaypoint('<name>Hen & Chickens</name>').marks[0].name).toBe('Hen & Chickens');
  });

  test('keeps both a description and a different comment', () => {
    expect(readWaypoint('<cmt>Dusk</cmt><desc>Foul</desc>').marks[0].note).toBe('Foul\nDusk');
  });

  test('keeps the text around markup in a comment', () => {
    expect(readWaypoint('<cmt>Best <b>at</b> dusk</cmt>').marks[0].note).toBe('Best at dusk');
  });

  test('numbers unnamed marks', () => {
    const { marks } = readMarkText(createGpx(createWaypoint().repeat(2)));
    expect(marks.map((mark) => mark.name)).toEqual(['Mark 1', 'Mark 2']);
  });

  test('keeps the whole of an over-long name in the note', () => {
    const name = 'x'.repeat(61);
    expect(readWaypoint(`<name>${name}</name>`)).toMatchObject({
      marks: [{ name: `${'x'.repeat(59)}…`, note: name }],
      warnings: [{ line: 3, message: expect.stringContaining('shortened') }],
    });
  });

  test('reports an over-long note', () => {
    const { marks, cutNotes } = readWaypoint(`<desc>${'x'.repeat(1200)}</desc>`);
    expect(marks[0].note).toHaveLength(1000);
    expect(cutNotes).toEqual([{ line: 3, message: expect.stringContaining('1200 characters') }]);
  });

  test('quotes all that is left out of an over-long note', () => {
    const omittedText = 'Best at dusk.'.repeat(200);
    const { cutNotes } = readWaypoint(`<desc>${'x'.repeat(999)}${omittedText}</desc>`);
    expect(cutNotes[0].message).toContain(`“${omittedText}”`);
  });

  test('keeps an unclear depth in a note that is cut', () => {
    const { marks } = readWaypoint(`<desc>${'x'.repeat(1200)}</desc><depth>18-20</depth>`);
    expect(marks[0].note).toContain('Depth: 18-20');
  });

  test('reports each unreadable waypoint with its line and reads the rest', () => {
    const lines = [
      '<!-- <wpt lat="1" lon="1"/> -->',
      '<wpt lat="" lon="175"/>',
      createWaypoint(),
      '<wpt lat="0" lon="0"/>',
    ];
    expect(readMarkText(createGpx(lines.join('\r\n')))).toMatchObject({
      marks: [{ position: POSITION }],
      unreadable: [
        { line: 4, message: expect.stringContaining('latitude') },
        { line: 6, message: expect.stringContaining('no fix') },
      ],
    });
  });

  test('reports a file as cut off wherever it ends', () => {
    const bytes = strToU8(
      createGpx(createWaypoint('<name>Rākino</name><desc><![CDATA[x]]></desc>')),
    );
    for (let length = 1; length < bytes.length; length++) {
      expect(() => readMarkFile('marks.gpx', bytes.slice(0, length))).toThrow(/cut off/);
    }
  });
});

describe('KML', () => {
  test('reads a placemark, with its description as plain text', () => {
    const kml = createKml(`<name>Reef</name><styleUrl>#msn_marina</styleUrl>
      <description><![CDATA[<b>Sand</b> &amp; shell<br>Good in a westerly]]></description>`);
    expect(readMarkText(kml).marks).toMatchObject([
      {
        name: 'Reef',
        position: POSITION,
        type: 'anchorage',
        note: 'Sand & shell\nGood in a westerly',
      },
    ]);
  });

  test('reads a depth from extended data', () => {
    const kml = createKml(
      '<ExtendedData><Data name="Depth (ft)"><value>100</value></Data></ExtendedData>',
    );
    expect(readMarkText(kml).marks[0].depthM).toBe(30.48);
  });

  test('applies a data field that holds the unit of depth', () => {
    const kml = createKml(
      '<SimpleData name="Depth">100</SimpleData><SimpleData name="Units">ft</SimpleData>',
    );
    expect(readMarkText(kml).marks[0].depthM).toBe(30.48);
  });

  test('leaves the script of a description out of the note', () => {
    const kml = createKml(
      '<description><![CDATA[<script>function f() {}</script>Foul]]></description>',
    );
    expect(readMarkText(kml).marks[0].note).toBe('Foul');
  });

  test.each(['Bait', 'Location'])('names the data field %j that it leaves out', (fieldName) => {
    const kml = createKml(
      `<ExtendedData><Data name="${fieldName}"><value>Squid</value></Data></ExtendedData>`,
    );
    expect(readMarkText(kml).warnings).toEqual([
      { line: 1, message: `Fields not imported: ${fieldName}.` },
    ]);
  });

  test('leaves out the points of a track', () => {
    const createPoint = (style) => `<Placemark><name>${style}</name><styleUrl>#${style}</styleUrl>
      <Point><coordinates>175.03,-36.7</coordinates></Point></Placemark>`;
    expect(
      readMarkText(`<kml>${createPoint('waypoint')}${createPoint('track')}</kml>`),
    ).toMatchObject({
      marks: [{ name: 'waypoint' }],
      unreadable: [{ line: 2, message: 'This is part of a track or route.' }],
    });
  });

  test('reads every document in a KMZ', () => {
    const kmz = zipSync({
      'doc.kml': strToU8(createKml('<name>A</name>')),
      'layers/b.kml': strToU8(createKml('<name>B</name>')),
      'images/icon.png': new Uint8Array([0x89, 0xff]),
    });
    expect(readMarkFile('marks.kmz', kmz).marks).toMatchObject([{ name: 'A' }, { name: 'B' }]);
  });

  test('reports a cut-off KMZ', () => {
    const kmz = zipSync({ 'doc.kml': strToU8(createKml('')) });
    expect(() => readMarkFile('marks.kmz', kmz.slice(0, 80))).toThrow(/cut off/);
  });

  test('refuses a KMZ that expands to more than 50 MB', () => {
    const kmz = zipSync({ 'doc.kml': new Uint8Array(50_000_001) }, { level: 1 });
    expect(() => readMarkFile('marks.kmz', kmz)).toThrow(/over 50 MB/);
  });
});

test.each([
  ['route.gpx', createGpx('<rte><rtept lat="1" lon="2"/></rte>'), /1 route but no marks/],
  ['track.gpx', createGpx('<trk/><trk/>'), /2 tracks but no marks/],
  ['line.kml', '<kml><Placemark><LineString/></Placemark></kml>', /route, track or area/],
  ['link.kml', '<kml><NetworkLink/></kml>', /only links to an online map/],
  ['marks.geojson', '{"coordinates":[175.03,-36.7]}', /JSON file/],
  ['damaged.gpx', createGpx('<wpt>\n<name></wpt>'), /damaged at line 4/],
  ['page.gpx', '<html><body>Sign in</body></html>', /not a GPX or KML file/],
  ['empty.gpx', '', /is empty/],
  ['many.gpx', createGpx('<wpt/>'.repeat(100_001)), /more than 100,000 marks/],
  ['marks.usr', '\x03\0', /export your marks as GPX/],
  ['ARCHIVE.FSH', 'RL90', /export your marks as GPX/],
  [
    'marks.wpt',
    'OziExplorer Waypoint File Version 1.1\n1,A,-36.7,175.03',
    /export your marks as GPX/,
  ],
  ['log.txt', '$GPWPL,3642.350,S,17501.800,E,A*00', /export your marks as GPX/],
  ['marks.gdb', 'MsRc', /export your marks as GPX/],
  ['marks.xlsx', 'PK', /Save the sheet as “CSV UTF-8”/],
])('refuses %s and names the cause', (fileName, text, message) => {
  expect(() => readMarkFile(fileName, strToU8(text))).toThrow(message);
});

test('refuses a zip that holds no GPX or KML file', () => {
  const zip = zipSync({ 'marks.csv': strToU8('Lat,Lon') });
  expect(() => readMarkFile('marks.zip', zip)).toThrow(/no GPX or KML/);
});

test('refuses a file over 50 MB', () => {
  expect(() => readMarkFile('marks.gpx', new Uint8Array(50_000_001))).toThrow(/over 50 MB/);
});

test('refuses text that is not UTF-8 instead of garbling it', () => {
  const bytes = Buffer.from('Name,Lat,Lon\nCafé,-36.7,175.03', 'latin1');
  expect(() => readMarkFile('marks.csv', bytes)).toThrow(/not UTF-8/);
});
