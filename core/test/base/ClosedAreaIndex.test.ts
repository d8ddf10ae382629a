import { expect, it } from 'vitest';
import { ClosedAreaIndex } from '../../src/base/ClosedAreaIndex';
import { CLOSED_AREA_RULES, type ClosedArea } from '../../src/base/closedAreas';
import type { Bounds } from '../../src/geo/bounds';
import { toRing } from '../../src/geo/polygon';

function createArea(name: string, bounds: Bounds, ...holes: Bounds[]): ClosedArea {
  const polygons = [[bounds, ...holes].map(toRing)];
  return { name, kind: 'reserve', source: 'Test', dataDate: null, bounds, polygons };
}

const index = new ClosedAreaIndex([
  createArea('Island', [174, -37, 175, -36], [174.4, -36.6, 174.6, -36.4]),
  createArea('Overlap', [174.9, -36.1, 175.1, -35.9]),
  createArea('Overlap', [174.9, -36.1, 175.1, -35.9]),
  createArea('Antimeridian', [179, -31, 181, -30]),
]);

it.each([
  ['inside', -36.9, 174.1, ['Island']],
  ['just outside', -37.0001, 174.1, []],
  ['in a hole', -36.5, 174.5, []],
  ['in two areas, one of them listed twice', -36.05, 174.95, ['Island', 'Overlap']],
  ['west of the antimeridian', -30.5, 179.5, ['Antimeridian']],
  ['east of the antimeridian', -30.5, -179.5, ['Antimeridian']],
])('looks up a position %s', (_description, lat, lon, expectedNames) => {
  expect(index.findAreasAt({ lat, lon }).map(({ name }) => name)).toEqual(expectedNames);
});

it.each(Object.values(CLOSED_AREA_RULES))('never says what $label allows', ({ summary }) => {
  expect(summary).not.toMatch(/allow|permit|you can/i);
});
