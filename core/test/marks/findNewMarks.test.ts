import { expect, test } from 'vitest';
import { getDestination } from '../../src/geo/greatCircle';
import { findNewMarks } from '../../src/marks/findNewMarks';

const SPOT = { name: 'Ōtata', position: { lat: -36.7, lon: 175 }, createdAtMs: 1000 };

function createMark(name, offsetM, createdAtMs = null) {
  return { name, position: getDestination(SPOT.position, 90, offsetM), createdAtMs };
}

test.each([
  ['rounded and upper-cased by a plotter', createMark('OTATA', 2)],
  ['renamed since its import', createMark('WPT004', 0, SPOT.createdAtMs)],
  ['without a name of its own', createMark('Mark 7', 0)],
])('a mark %s is already here', (_description, mark) => {
  expect(findNewMarks([mark], [SPOT])).toEqual([]);
});

test.each([
  ['the same name 10 m away', createMark('Ōtata', 10)],
  ['another name at the same position', createMark('Cray hole', 0)],
])('a mark with %s is new', (_description, mark) => {
  expect(findNewMarks([mark], [SPOT])).toEqual([mark]);
});

test('one spot accounts for only one of two identical marks', () => {
  expect(findNewMarks([SPOT, SPOT], [SPOT])).toHaveLength(1);
});
