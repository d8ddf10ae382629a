import { formatPosition, POSITION_FORMATS } from '@fishing-chart/core/format/position';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { scrubCrashReport, scrubText } from '../../src/phone/scrubCrashReport';

describe('scrubText', () => {
  it.each([
    'The database is closed.',
    "Can't read spot.position (it is undefined)",
    'SQLITE_FULL: database or disk is full',
  ])('keeps %j', (text) => {
    expect(scrubText(text)).toBe(text);
  });

  it.each([
    ['decimal degrees', 'No route to -36.81234, 174.91234 found', 'No route to … found'],
    ['a tile address', 'Tile 14/16152/9997 is damaged', 'Tile … is damaged'],
    ['a forecast cell', 'GET /forecast?cell=-36.75,174.75 failed', 'GET … failed'],
    ['a link', 'Cannot open https://chart.example/spot#key.WyJhIl.abc', 'Cannot open …'],
    ["a region's file", 'Missing /files/packs/hauraki.pmtiles', 'Missing …'],
    ['an email address', 'No user skipper@example.com', 'No user …'],
    ['a token of letters only', `Bad token ${'aB'.repeat(20)}`, 'Bad token …'],
    ['a name in straight quotes', "Spot 'Dad's reef' is missing", 'Spot …'],
    ['a name in curly quotes', 'Spot “Reef edge” is missing', 'Spot …'],
    ['JSON', 'Invalid record {"name":"Reef edge"}', 'Invalid record …'],
    ['later lines', 'Invalid file\nReef edge', 'Invalid file …'],
  ])('removes %s', (_, text, expected) => {
    expect(scrubText(text)).toBe(expected);
  });

  it('gives the same text for every position in a hemisphere', () => {
    const positions = fc.record({
      lat: fc.double({ min: -89, max: -1, noNaN: true }),
      lon: fc.double({ min: 1, max: 179, noNaN: true }),
    });
    fc.assert(
      fc.property(positions, positions, fc.constantFrom(...POSITION_FORMATS), (a, b, format) => {
        expect(scrubText(formatPosition(a, format))).toBe(scrubText(formatPosition(b, format)));
      }),
    );
  });

  it('leaves no numeral of any script', () => {
    const texts = fc.oneof(fc.string(), fc.string({ unit: 'grapheme' }));
    fc.assert(
      fc.property(texts, fc.double(), texts, (before, number, after) => {
        expect(scrubText(`${before}${number}${after}`)).not.toMatch(/\p{N}/u);
      }),
    );
  });
});

describe('scrubCrashReport', () => {
  it('drops every field that is not listed', () => {
    const event = {
      type: undefined,
      level: 'error' as const,
      message: '-36.8',
      user: { id: 'user-id' },
      request: { url: '/forecast?cell=-36.75,174.75' },
      breadcrumbs: [{ message: '-36.8' }],
      extra: { lat: -36.8 },
      tags: { lat: -36.8 },
      contexts: { fix: { lat: -36.8 } },
      futureField: -36.8,
    };
    expect(scrubCrashReport(event)).toEqual({
      level: 'error',
      platform: 'javascript',
      exception: {},
    });
  });

  it("keeps only a frame's location in the bundle", () => {
    const location = { function: 'saveSpot', lineno: 1, colno: 5021 };
    const frame = { ...location, filename: '/var/1F3A/main.jsbundle', vars: { lat: -36.8 } };
    const exception = { values: [{ stacktrace: { frames: [frame] } }] };
    expect(scrubCrashReport({ type: undefined, exception }).exception).toEqual({
      values: [{ stacktrace: { frames: [{ ...location, filename: 'app:///main.jsbundle' }] } }],
    });
  });
});
