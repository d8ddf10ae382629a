import { expect, it } from 'vitest';
import { describeFailure, describeOverhead } from '../../../src/features/navigate/routeText';

it('names the region to download for the end that is off the charts', () => {
  const plan = { from: { lat: -36.8, lon: 174.8 }, to: { lat: -44, lon: -176.5 }, safeDepthM: 2 };
  const regions = [
    { name: 'Hauraki Gulf', bounds: [174, -37, 176, -36] },
    { name: 'Chatham Islands', bounds: [182, -45, 185, -43] },
  ];
  const { message } = describeFailure({ status: 'outside_chart', end: 'spot' }, plan, 'm', regions);
  expect(message).toBe('Download Chatham Islands to get a route.');
});

it.each([
  [{ kind: 'bridge', name: 'Panmure', clearanceM: 8.29 }, 'm', 'Bridge (Panmure), clearance 8.2 m'],
  [{ kind: 'cable', name: null, clearanceM: 2 }, 'ft', 'Overhead cable, clearance 6.5 ft'],
  [{ kind: 'bridge', name: null, clearanceM: null }, 'm', 'Bridge, clearance not charted'],
])('never overstates the clearance of %j', (overhead, unit, expected) => {
  expect(describeOverhead(overhead, unit)).toBe(expected);
});
