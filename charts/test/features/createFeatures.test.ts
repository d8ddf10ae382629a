import { expect, test } from 'vitest';
import { createFeatures } from '../../src/features/createFeatures';
import { mergeLightSectors } from '../../src/features/lights';

function classifyPoint(objectClass, columns) {
  return createFeatures({ type: 'point', paths: [[175, -36]], columns }, { objectClass, band: 5 });
}

test.each([
  [
    'UWTROC',
    { WATLEV: 4, VALSOU: -0.6 },
    'hazards',
    { kind: 'rock', waterLevel: 'covers', depthM: -0.6 },
  ],
  ['WRECKS', { watlev: '3', valsou: null }, 'hazards', { kind: 'wreck', waterLevel: 'submerged' }],
  ['OBSTRN', { catobs: '6', valsou: '' }, 'hazards', { kind: 'foulGround' }],
  ['SBDARE', { natsur: '4,17' }, 'seabed', { surfaces: 'sand,shell' }],
  ['SOUNDG', { z: 8.1 }, 'soundings', { depthM: 8.1 }],
  [
    'CBLARE',
    { restrn: '1,3' },
    'areas',
    { kind: 'cableArea', restrictions: 'noAnchoring,noFishing' },
  ],
  ['BRIDGE', { verccl: 3.5, vercop: 40 }, 'structures', { kind: 'bridge', clearanceM: 3.5 }],
  ['CBLOHD', { verclr: 20, vercsa: 16 }, 'structures', { kind: 'overheadCable', clearanceM: 16 }],
  [
    'BOYLAT',
    { catlam: '1', boyshp: '2', colour: '3' },
    'aids',
    { kind: 'buoy', purpose: 'port', shape: 'can', colors: 'red' },
  ],
  [
    'BCNCAR',
    { catcam: '2', colour: '2,6,2' },
    'aids',
    { kind: 'beacon', purpose: 'east', colors: 'black,yellow,black' },
  ],
])('%s with %j goes to the %s layer', (objectClass, columns, layer, properties) => {
  expect(classifyPoint(objectClass, columns)).toEqual([
    { layer, properties, shape: expect.anything() },
  ]);
});

test('named land also gives a label', () => {
  const [, label] = classifyPoint('LNDARE', { objnam: 'Mōtītī Island' });
  expect(label).toMatchObject({
    layer: 'names',
    properties: { kind: 'land', name: 'Mōtītī Island' },
  });
});

test('a depth that is not a number is refused', () => {
  expect(() => classifyPoint('SOUNDG', { depth: '3,5' })).toThrow('depth is "3,5"');
});

test.each([
  [{ litchr: '2', siggrp: '(1)', colour: '4', sigper: 4 }, 'Fl G 4s'],
  [
    { litchr: '2', siggrp: '(3)', colour: '1', sigper: 15, height: 91.4, valnmr: 18 },
    'Fl(3) 15s 91m 18M',
  ],
  [{ litchr: '25', siggrp: '(6)(1)', sigper: 15 }, 'Q(6)+LFl 15s'],
  [{ litchr: '1', siggrp: '()', colour: '3' }, 'F R'],
])('a light with %j reads "%s"', (columns, character) => {
  expect(classifyPoint('LIGHTS', columns)[0].properties.character).toBe(character);
});

test('the sectors of a light merge into one label', () => {
  const sectors = [
    { colour: '3', valnmr: 5 },
    { colour: '1', valnmr: 8 },
  ].flatMap((sector) =>
    classifyPoint('LIGHTS', { litchr: '2', siggrp: '(2)', sigper: 10, ...sector }),
  );
  expect(mergeLightSectors(sectors)).toMatchObject([
    { properties: { character: 'Fl(2) WR 10s 8M' } },
  ]);
});
