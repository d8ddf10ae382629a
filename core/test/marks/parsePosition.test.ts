import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { formatPosition, POSITION_FORMATS } from '../../src/format/position';
import { getDistanceM } from '../../src/geo/greatCircle';
import { parsePosition } from '../../src/marks/position/parsePosition';

function closeTo(lat, lon) {
  return { lat: expect.closeTo(lat, 4), lon: expect.closeTo(lon, 4) };
}

const GULF_MARK = closeTo(-36.705833, 175.03);

describe('a position with one plain meaning', () => {
  test.each([
    'S36 42.350 E175 01.800',
    's 36 42.35, e 175 1.8',
    '36 42.350S 175 01.800E',
    '36 42.350 South, 175 01.800 East',
    "36°42.350'S175°01.800'E",
    'S36°42.350′ / E175°01.800′',
    '36º42.350’S 175˚01.800’E',
    "36°42'.350S 175°01'.800E",
    "36°42'350S 175°01'800E",
    'S36°42.350" E175°01.800"',
    '36°42·35S 175°01·80E',
    '36°42′·35S 175°01′·80E',
    '36°.70583 S 175°.03 E',
    '36°42\'21".0 S 175°01\'48".0 E',
    'S 36 42. 35 E 175 01. 80',
    'S 36 42 .350 E 175 01 .800',
    "36.42'350 S 175.01'800 E",
    "-36° 42.35' 175° 01.80'",
    '36.42.21.0S 175.01.48.0E',
    'S36 42350 E175 01800',
    '36 42 350 S 175 01 800 E',
    '36*42.350 S 175*01.800 E',
    '36-42.35S 175-01.80E',
    '36 42.35 S - 175 01.80 E',
    '36.42.350S 175.01.800E',
    '36S42.35 175E01.80',
    '36 42,350 S 175 01,800 E',
    '36 deg 42.35 min S 175 deg 1.8 min E',
    '3642.350,S,17501.800,E',
    '364221S 1750148E',
    '36°42\'21"S 175°01\'48"E',
    "36°42'21''S 175°01'48''E",
    '36:42:21S 175:01:48E',
    '36d 42m 21s S 175d 01m 48s E',
    '-36 42.35, 175 01.80',
    '-36 42.35 175 01.80',
    '36 42.35 S 175 01.80',
    'E175 01.800 S36 42.350',
    '-36.70583, 175.03',
    '-36.70583,175.03',
    '－３６．７０５８３，１７５．０３',
    '-36.70583 +175.03',
    '(−36.70583, 175.03)',
    '-36,70583; 175,03',
    '-36,70583,175,03',
    '36.70583° S, 175.03° E',
    '36.70583S 175.03E',
    'Lat: -36.70583 Long: 175.03',
    'lon=175.03 lat=-36.70583',
    '{"lat":-36.70583,"lng":175.03}',
    'Latitude 36 42.350 S\nLongitude 175 01.800 E',
    'geo:-36.70583,175.03?z=12',
    'https://www.google.com/maps/@-36.70583,175.03,15z',
    'https://www.google.com/maps/place/Reef/@-36.6,175.1,12z/data=!3d-36.70583!4d175.03',
    "https://www.google.com/maps/place/36%C2%B042'21.0%22S+175%C2%B001'48.0%22E/@-36.6,175.1,12z",
    'https://www.google.com/maps/search/-36.70583,+175.03/@-36.6,175.1,12z',
    'https://www.google.com/maps?q=loc:-36.70583,175.03',
    'https://www.openstreetmap.org/?mlat=-36.70583&mlon=175.03#map=12/-36.6/175.1',
    'https://maps.apple.com/?ll=-36.70583%2C175.03&q=Pin',
    'https://maps.google.com/maps?ll=-36.6,175.1&q=-36.70583,175.03',
    'https://www.google.com/maps/place/B/data=!2sA!8m2!3d-36.1!4d174.1!8m2!3d-36.70583!4d175.03',
    'https://www.openstreetmap.org/#map=14/-36.70583/175.03',
    '\u202a-36.70583, 175.03\u202c',
    'S36 42.350 E175 01.800 (WGS84)',
    'Mark 12: S36 42.350 E175 01.800, 18 m',
    "Bob's reef 36 42.350S 175 01.800E",
    'North Reef -36.70583, 175.03',
  ])('accepts %j', (text) => {
    expect(parsePosition(text)).toMatchObject({ position: GULF_MARK, doubt: null });
  });

  test('accepts the Chatham Islands, which are west', () => {
    expect(parsePosition('43 56.5 S 176 33.0 W')).toMatchObject({
      position: closeTo(-43.941667, -176.55),
      doubt: null,
    });
  });

  test('accepts seconds that software rounded up to 60.0', () => {
    expect(parsePosition('S43 53 60.0 W176 32 60.0').position).toEqual(closeTo(-43.9, -176.55));
  });

  test('keeps the minus sign of a longitude that has no separator', () => {
    expect(parsePosition('-43.9-176.5').position).toEqual({ lat: -43.9, lon: -176.5 });
  });

  test.each(['-43.9,\u200e-176.5', '-43.9, - 176.5'])('keeps the west longitude of %j', (text) => {
    expect(parsePosition(text).position).toEqual({ lat: -43.9, lon: -176.5 });
  });

  test('accepts signed decimals from another country', () => {
    expect(parsePosition('44.1, -68.25')).toMatchObject({
      position: { lat: 44.1, lon: -68.25 },
      doubt: null,
    });
  });
});

describe('a doubtful position', () => {
  test.each([
    ['36 42.35 175 01.80', /south is assumed/],
    ['36.70583, 175.03', /south is assumed/],
    ['-36.70583 N, 175.03 E', /minus sign/],
    ['175.03, -36.70583', /before the latitude/],
    ['36 42.350 S 175 01.800 E (NZGD49)', /200 m out/],
    ['36 42.35 S 175.03 E', /different ways/],
  ])('asks about %j', (text, doubt) => {
    expect(parsePosition(text)).toMatchObject({
      position: GULF_MARK,
      doubt: expect.stringMatching(doubt),
    });
  });

  test.each([
    ['minutes written as decimals', 'S36.42350 E175.01800'],
    ['seconds written with points', '36.42.21S 175.01.48E'],
    ['N for S', 'N36 42.350 E175 01.800'],
    ['W for E', 'S36 42.350 W175 01.800'],
  ])('offers the other reading of %s', (_description, text) => {
    expect(parsePosition(text)).toMatchObject({
      doubt: expect.any(String),
      alternative: GULF_MARK,
    });
  });

  test.each(['S36 42.350 E157 01.800', 'S63 42.350 E175 01.800', '-36.70583, 17.503'])(
    'asks about %j, of which only one angle fits New Zealand',
    (text) => {
      expect(parsePosition(text).doubt).toBe('This is far from New Zealand.');
    },
  );

  test('offers the Chatham Islands when east or west is left out', () => {
    expect(parsePosition('43 56.5 176 33.0').alternative).toEqual(closeTo(-43.941667, -176.55));
  });

  test('reads a Chatham Islands longitude over 180° as west', () => {
    expect(parsePosition('-43.95, 183.45')).toMatchObject({
      position: closeTo(-43.95, -176.55),
      doubt: expect.stringMatching(/over 180/),
    });
  });
});

test.each([
  ['', /Enter a position/],
  ['the usual spot', /Enter a position/],
  ['S36 42.350', /half a position/],
  ['36 42.350', /half a position/],
  ['-36.70583', /half a position/],
  ['S36 72.350 E175 01.800', /Minutes must be under 60.*72.35/],
  ['36 42 75 S 175 01 48 E', /Seconds must be under 60/],
  ['S96 42.350 E175 01.800', /latitude cannot be more than 90/],
  ['S36 42.350 E195 01.800', /longitude cannot be more than 180/],
  ['S36 42.350 S175 01.800', /one latitude .* one longitude/],
  ['S36 42.35 E175 .35', /not one position/],
  ['36 42 point 35 S 175 01 point 8 E', /not one position/],
  ['36 42.350 S 175 0l.800 E', /not one position/],
  ['https://www.google.com/maps/dir/Ramp/Reef/@-36.75,174.86,11z', /link holds no position/],
  ['1757000 5920000', /grid reference/],
  ['https://maps.app.goo.gl/a1b2c3', /link holds no position/],
  ['-36.7, 175.03, -36.8, 175.04', /not one position/],
  ['1 '.repeat(5000), /too long/],
])('refusal %#: names the cause', (text, refusal) => {
  expect(parsePosition(text)).toEqual({ refusal: expect.stringMatching(refusal) });
});

test.each(POSITION_FORMATS)('parses whatever the %s format prints to within 3 m', (format) => {
  const positions = fc.record({
    lat: fc.integer({ min: -90e6, max: 90e6 }).map((microdegrees) => microdegrees / 1e6),
    lon: fc.integer({ min: -180e6, max: 180e6 }).map((microdegrees) => microdegrees / 1e6),
  });
  fc.assert(
    fc.property(positions, (position) => {
      const reading = parsePosition(formatPosition(position, format));
      expect(getDistanceM(reading.position, position)).toBeLessThan(3);
    }),
    { numRuns: 1000 },
  );
});

test('gives a position in range or a refusal for any text', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'0123456789  ..,-°\'"NSEW'), size: 'medium' });
  fc.assert(
    fc.property(texts, (text) => {
      const { position, refusal } = parsePosition(text);
      return Boolean(refusal) || (Math.abs(position.lat) <= 90 && Math.abs(position.lon) <= 180);
    }),
    { numRuns: 2000 },
  );
});
