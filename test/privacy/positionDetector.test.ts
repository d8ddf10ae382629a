import { formatPosition, POSITION_FORMATS } from '@fishing-chart/core/format/position';
import { expect, test } from 'vitest';
import { containsPosition } from './positionDetector';

const POSITION = { lat: -36.872137, lon: 174.896253 };
const JSON_TEXT = JSON.stringify(POSITION);

test.each([
  ...POSITION_FORMATS.map((format) => [`the ${format} format`, formatPosition(POSITION, format)]),
  ['JSON', JSON_TEXT],
  ['one rounded coordinate', 'No route to 36.872 S'],
  ['an NMEA sentence', '$GPGLL,3652.328,S,17453.775,E'],
  ['fixed-point integers', 'latE7=-368721370'],
  ['a percent-encoded query', `/search?q=${encodeURIComponent(formatPosition(POSITION))}`],
  ['base64', `/spot#key.${Buffer.from(JSON_TEXT).toString('base64url')}.signature`],
  ['a tile address', '/tiles/12/4037/2499.pbf'],
  ['doubles', new Uint8Array(Float64Array.of(POSITION.lon, POSITION.lat).buffer)],
  ['floats', new Uint8Array(Float32Array.of(POSITION.lon, POSITION.lat).buffer)],
])('finds a position in %s', (_, data) => {
  expect(containsPosition(data, POSITION)).toBe(true);
});

test.each([
  ['a position 1 km away', JSON.stringify({ lat: -36.88, lon: 174.89 })],
  ['a forecast block', '/forecast/area?bounds=174,-39,176.75,-36.25'],
  ['a log line', '{"time":1748962530000,"route":"/sync","statusCode":200,"durationMs":36}'],
])('ignores %s', (_, data) => {
  expect(containsPosition(data, POSITION)).toBe(false);
});
