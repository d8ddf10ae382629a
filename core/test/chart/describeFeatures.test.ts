import { expect, test } from 'vitest';
import { describeTap, type TileFeature } from '../../src/chart/describeFeatures';
import { getDestination } from '../../src/geo/greatCircle';

const TAP = { lat: -36.8, lon: 174.8 };
const NEAR = getDestination(TAP, 0, 20);
const FAR = getDestination(TAP, 180, 60);
const DEPTH_AREA: TileFeature = {
  layer: 'depthAreas',
  properties: { minDepthM: 10, maxDepthM: 20 },
};
const ROCK: TileFeature = {
  layer: 'hazards',
  properties: { kind: 'rock', depthM: -0.6 },
  position: FAR,
};

test.each([
  ['Rock, dries 0.6 m', 'hazards', { kind: 'rock', depthM: -0.6, waterLevel: 'covers' }],
  ['Rock, awash at low tide', 'hazards', { kind: 'rock', depthM: 0 }],
  ['Rock, under water, depth unknown', 'hazards', { kind: 'rock', waterLevel: 'submerged' }],
  ['Wreck, 12.5 m deep', 'hazards', { kind: 'wreck', depthM: 12.5 }],
  ['Obstruction, depth unknown', 'hazards', { kind: 'obstruction' }],
  ['Sounding, 4.7 m deep', 'soundings', { depthM: 4.79 }],
  ['Dries at low tide', 'depthAreas', { minDepthM: -2, maxDepthM: 0 }],
  ['Dries in parts, up to 2 m deep', 'depthAreas', { minDepthM: -2, maxDepthM: 2 }],
  ['Dredged to 11 m', 'depthAreas', { minDepthM: 11, dredged: true }],
  ['Depth 200 m or more', 'depthAreas', { minDepthM: 200 }],
  ['Sand, mud and shell', 'seabed', { surfaces: 'sand,mud,shell' }],
  ['Port-hand buoy, red', 'aids', { kind: 'buoy', purpose: 'port', colors: 'red' }],
  ['West cardinal beacon, pass to its west', 'aids', { kind: 'beacon', purpose: 'west' }],
  [
    'White and red light, flashing 2 times every 10 s',
    'lights',
    { character: 'Fl(2) WR 10s', colors: 'white,red', rhythm: 'Fl', group: '2', periodS: 10 },
  ],
  ['White light, Mo(A) 6s', 'lights', { character: 'Mo(A) 6s', colors: 'white', rhythm: 'Mo' }],
  ['Bridge, clearance 43 m', 'structures', { kind: 'bridge', clearanceM: 43 }],
  ['Overhead cable, clearance unknown', 'structures', { kind: 'overheadCable' }],
  [
    'Cable area, no anchoring, no fishing',
    'areas',
    { kind: 'cableArea', restrictions: 'noAnchoring,noFishing' },
  ],
])('says "%s"', (expected, layer, properties) => {
  expect(describeTap(TAP, [{ layer, properties }], 'm').lines).toEqual([expected]);
});

test('the seabed and the depth share a line', () => {
  const seabed = { layer: 'seabed', properties: { surfaces: 'sand,shell' }, position: FAR };
  expect(describeTap(TAP, [DEPTH_AREA, seabed], 'm')).toEqual({
    position: TAP,
    lines: ['Sand and shell, 10 to 20 m'],
  });
});

test('depths follow the unit', () => {
  expect(describeTap(TAP, [DEPTH_AREA], 'ft').lines).toEqual(['Depth 32.8 to 65.6 ft']);
});

test('on the edge of two depth areas the shallower is given', () => {
  const shallowArea = { layer: 'depthAreas', properties: { minDepthM: 5, maxDepthM: 10 } };
  expect(describeTap(TAP, [DEPTH_AREA, shallowArea], 'm').lines).toEqual(['Depth 5 to 10 m']);
});

test('a rock outranks a nearer sounding', () => {
  const sounding = { layer: 'soundings', properties: { depthM: 12 }, position: NEAR };
  expect(describeTap(TAP, [sounding, DEPTH_AREA, ROCK], 'm')).toEqual({
    position: FAR,
    lines: ['Rock, dries 0.6 m', 'Depth 10 to 20 m'],
  });
});

test('the nearest symbol is described with its name and its light', () => {
  const buoy = {
    layer: 'aids',
    properties: { kind: 'buoy', purpose: 'port', name: 'No. 2' },
    position: NEAR,
  };
  const light = {
    layer: 'lights',
    properties: { character: 'Q R', colors: 'red', rhythm: 'Q' },
    position: NEAR,
  };
  expect(describeTap(TAP, [ROCK, light, buoy], 'm').lines).toEqual([
    'Port-hand buoy',
    'No. 2',
    'Red light, quick-flashing',
  ]);
});

test('a tap beyond the chart has no lines', () => {
  expect(describeTap(TAP, [], 'm').lines).toEqual([]);
});
