import { ed25519 } from '@noble/curves/ed25519.js';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createSpotSnapshot } from '../../src/api/snapshots';
import { MAX_SPOT_NAME_LENGTH, MAX_SPOT_NOTE_LENGTH } from '../../src/api/spot';
import { parseIncomingLink } from '../../src/links/incomingLink';
import { formatSpotLink, signSpot, verifySpotLink } from '../../src/links/spotLink';
import { createSpotFields } from '../support/spotFields';

const SEED = new Uint8Array(32).fill(7);
const KEYS = [
  { id: 'key1', publicKey: Buffer.from(ed25519.getPublicKey(SEED)).toString('base64url') },
];
const SIGNER = { id: 'key1', signBytes: (message) => ed25519.sign(message, SEED) };
const SPOT = {
  ...createSpotFields({ name: 'Ōtata wall', note: 'Secret bait' }),
  id: '5b070000-0000-4000-8000-000000000001',
};

function createFragment(spot = SPOT, includeNote = false) {
  const snapshot = createSpotSnapshot(spot, { includeNote });
  return parseIncomingLink(
    formatSpotLink('https://chart.example', snapshot, signSpot(spot, SIGNER)),
  ).fragment;
}

test('any spot survives the round trip, with and without its note', () => {
  const fieldsArbitrary = fc.record({
    name: fc.string({ unit: 'binary', maxLength: 20 }).map((text) => `<${text}>`),
    note: fc.string({ unit: 'binary' }),
    position: fc.record({
      lat: fc.double({ min: -90, max: -1, noNaN: true }),
      lon: fc.double({ min: 1, max: 180, noNaN: true }),
    }),
    depthM: fc.option(fc.double({ min: 0, max: 2000, noNaN: true })),
  });
  fc.assert(
    fc.property(fieldsArbitrary, fc.boolean(), (fields, includeNote) => {
      const spot = { ...SPOT, ...fields };
      expect(verifySpotLink(createFragment(spot, includeNote), KEYS)).toEqual({
        status: 'valid',
        spot: createSpotSnapshot(spot, { includeNote }),
      });
    }),
    { numRuns: 30 },
  );
});

test('the longest possible link is within the length limit', () => {
  const name = '\u0001'.repeat(MAX_SPOT_NAME_LENGTH);
  const note = '\u0001'.repeat(MAX_SPOT_NOTE_LENGTH);
  expect(verifySpotLink(createFragment({ ...SPOT, name, note }, true), KEYS).status).toBe('valid');
});

test('a link without the note holds only the id, name, type, position and depth', () => {
  const [, payload] = createFragment().split('.');
  const { id, name, type, position, depthM } = SPOT;
  expect(JSON.parse(Buffer.from(payload, 'base64url').toString())).toEqual([
    id,
    name,
    type,
    position.lat,
    position.lon,
    depthM,
  ]);
});

test('changing any one character invalidates a link', () => {
  const fragment = createFragment();
  for (const [index, character] of [...fragment].entries()) {
    const altered = [...fragment].with(index, character === 'A' ? 'B' : 'A').join('');
    expect(verifySpotLink(altered, KEYS).status).toMatch(/altered|unknown_key/);
  }
});

test('a link cut short anywhere is refused', () => {
  const fragment = createFragment();
  for (let length = 0; length < fragment.length; length++) {
    expect(verifySpotLink(fragment.slice(0, length), KEYS).status).toBe('altered');
  }
});

test('an authentic link of an unknown spot type is unsupported, not altered', () => {
  expect(verifySpotLink(createFragment({ ...SPOT, type: 'mooring' }), KEYS).status).toBe(
    'unsupported',
  );
});

describe('parseIncomingLink', () => {
  test.each([
    ['https://chart.example/spot#a.b.c', { kind: 'spot', fragment: 'a.b.c' }],
    ['https://chart.example/spot/?fbclid=1#a.b.c', { kind: 'spot', fragment: 'a.b.c' }],
    ['https://chart.example/spot#a.b.c).', { kind: 'spot', fragment: 'a.b.c' }],
    ['https://chart.example/spot', { kind: 'spot', fragment: '' }],
    ['http://localhost:5173/invite#a-b_c.', { kind: 'invite', fragment: 'a-b_c' }],
    ['https://chart.example/spots#a.b.c', null],
    ['https://chart.example/spot/other#a.b.c', null],
    ['file:///spot#a.b.c', null],
  ])('%s', (url, expected) => {
    expect(parseIncomingLink(url)).toEqual(expected);
  });
});
