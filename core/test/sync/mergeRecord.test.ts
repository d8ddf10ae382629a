import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mergeRecord } from '../../src/sync/mergeRecord';
import { createTombstone, type RecordState } from '../../src/sync/recordState';

function createState(name: string, version = {}, generation = 0): RecordState {
  const fieldVersions = Object.keys(version).length > 0 ? { name: { ...version } } : {};
  return { id: 'id', generation, fields: { name }, fieldVersions };
}

const stateArbitrary = fc.oneof(
  { weight: 1, arbitrary: fc.nat(1).map((generation) => createTombstone('id', generation)) },
  {
    weight: 9,
    arbitrary: fc
      .tuple(
        fc.constantFrom('x', 'y', 'z'),
        fc.dictionary(fc.constantFrom('a', 'b', 'c'), fc.integer({ min: 1, max: 3 })),
        fc.constantFrom(0, 0, 0, 1),
      )
      .map((args) => createState(...args)),
  },
);

const mergeStates = (a: RecordState, b: RecordState) => mergeRecord(a, b).merged;

test('merging is commutative', () => {
  fc.assert(
    fc.property(stateArbitrary, stateArbitrary, (a, b) => {
      expect(mergeStates(a, b)).toEqual(mergeStates(b, a));
    }),
  );
});

test('merging is associative', () => {
  fc.assert(
    fc.property(stateArbitrary, stateArbitrary, stateArbitrary, (a, b, c) => {
      expect(mergeStates(mergeStates(a, b), c)).toEqual(mergeStates(a, mergeStates(b, c)));
    }),
  );
});

test('a state that the remote has merged changes nothing and needs no push', () => {
  fc.assert(
    fc.property(stateArbitrary, stateArbitrary, (local, other) => {
      const remote = mergeStates(local, other);
      expect(mergeRecord(local, remote)).toMatchObject({
        merged: remote,
        needsPush: false,
        conflictNames: [],
      });
    }),
  );
});

test.each([
  [0, ['name']],
  [999, ['name']],
  [-999, ['name']],
  [1000, []],
])('concurrent edits %i ms apart conflict on %j', (gapMs, expectedNames) => {
  const result = mergeRecord(createState('x', { a: 5500 + gapMs }), createState('y', { b: 5500 }));
  expect(result.conflictNames).toEqual(expectedNames);
});

test('concurrent edits to the same value do not conflict', () => {
  const result = mergeRecord(createState('x', { a: 5500 }), createState('x', { b: 5500 }));
  expect(result.conflictNames).toEqual([]);
});

test('an edit does not conflict with the value that it replaced', () => {
  const local = createState('new', { a: 5501, b: 5500 });
  expect(mergeRecord(local, createState('old', { b: 5500 }))).toEqual({
    merged: local,
    needsPush: true,
    lostRemoteFields: {},
    conflictNames: [],
  });
});
