import { describe, expect, test } from 'vitest';
import { readMarkText } from '../../src/marks/read/readMarks';

const POSITION = { lat: expect.closeTo(-36.70583, 4), lon: expect.closeTo(175.03, 4) };

describe('pasted lines', () => {
  test.each([
    ['Reef edge S36 42.350 E175 01.800', 'Reef edge'],
    ["• Bob's spot – 36°42.350'S, 175°01.800'E.", "Bob's spot"],
    ['Mark 12 36 42.350S 175 01.800E', 'Mark 12'],
    ['Mark 12 36 42 21 S 175 01 48 E', 'Mark 12'],
    ['40 m pin (-36.70583, 175.03)', '40 m pin'],
    ['Tiri North -36.70583, 175.03', 'Tiri North'],
    ['Tiri East S36 42.350 E175 01.800', 'Tiri East'],
    ['Spot X: 36 42.350S 175 01.800E', 'Spot X'],
    ['36 42.350S 175 01.800E Ōtata west', 'Ōtata west'],
    ['-36.70583, 175.03 West reef', 'West reef'],
    ['S36 42.350 E175 01.800 3 Mile Reef', '3 Mile Reef'],
    ['-36.70583,175.03,Long Bay', 'Long Bay'],
    ['007,-36.70583,175.03', '007'],
    ['"Reef","-36.70583","175.03"', 'Reef'],
    ['Reef 2;-36,70583;175,03', 'Reef 2'],
    ['Reef\nS36 42.350 E175 01.800', 'Reef'],
    ['Name: Reef\nGPS: S36 42.350 E175 01.800', 'Reef'],
    ['Reef\nLat 36 42.350 S\nLong 175 01.800 E', 'Reef'],
    ['Reef https://maps.google.com/?q=-36.70583,175.03', 'Reef'],
  ])('reads %j', (text, name) => {
    expect(readMarkText(text)).toMatchObject({
      marks: [{ name, position: POSITION, note: '' }],
      unreadable: [],
      warnings: [],
    });
  });

  test('reads a depth and a note after the position', () => {
    expect(readMarkText('Reef S36 42.350 E175 01.800 18m, best at dusk').marks).toMatchObject([
      { name: 'Reef', depthM: 18, note: 'best at dusk' },
    ]);
  });

  test('keeps a range of depths in the note', () => {
    expect(readMarkText('Reef S36 42.350 E175 01.800 20m-25m').marks).toMatchObject([
      { depthM: null, note: '20m-25m' },
    ]);
  });

  test.each([
    ['above', 'Reef\n-36.7, 175.1\nPin\n-36.8, 175.1'],
    ['above, double-spaced', 'Reef\n\n-36.7, 175.1\n\nPin\n\n-36.8, 175.1'],
    ['above, with notes below', 'Reef\n\n-36.7, 175.1\nDusk\n\nPin\n\n-36.8, 175.1\nDawn'],
    ['below', '-36.7, 175.1\nReef\n-36.8, 175.1\nPin'],
    ['below, after a title', 'My marks\n\n-36.7, 175.1\nReef\n\n-36.8, 175.1\nPin'],
  ])('pairs positions with names on the line %s', (_description, text) => {
    expect(readMarkText(text).marks).toMatchObject([
      { name: 'Reef', position: { lat: -36.7 } },
      { name: 'Pin', position: { lat: -36.8 } },
    ]);
  });

  test("does not name a mark after the previous mark's last line", () => {
    const { marks } = readMarkText('Reef\n-36.7, 175.1\nBest at dusk\n\n-36.8, 175.1');
    expect(marks.map(({ name }) => name)).toEqual(['Reef', 'Mark 1']);
  });

  test('warns of two bare numbers that only resemble a position', () => {
    expect(readMarkText('Caught 2.5, 3.5 kg').warnings).toEqual([
      { line: 1, message: 'This is far from New Zealand.' },
    ]);
  });

  test('warns of a title that names the old datum', () => {
    expect(readMarkText("Datum\tGeodetic Datum '49\nReef -36.7, 175.03").warnings).toEqual([
      { line: 1, message: expect.stringContaining('200 m out') },
    ]);
  });

  test('reads the name and comment of a Garmin points-of-interest row', () => {
    expect(readMarkText('175.03,-36.70583,"Reef, north end","Dusk"').marks).toMatchObject([
      { name: 'Reef, north end', position: POSITION, note: 'Dusk' },
    ]);
  });

  test('warns of a doubtful position', () => {
    expect(readMarkText('Reef 36 42.35 175 01.80')).toMatchObject({
      marks: [{ position: POSITION }],
      warnings: [{ line: 1, message: expect.stringContaining('south is assumed') }],
    });
  });

  test.each([
    ['Typo S36 72.350 E175 01.800', /Minutes must be under 60/],
    ['Typo 36 42.35 175 61.80', /Minutes must be under 60/],
    ['Half S36 42.350', /half a position/],
    ['See you Saturday', /No position/],
  ])('reports the line %j', (text, message) => {
    expect(readMarkText(`Reef -36.7, 175.03\n\n${text}`).unreadable).toEqual([
      { line: 3, message: expect.stringMatching(message) },
    ]);
  });
});
