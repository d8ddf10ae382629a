import fc from 'fast-check';
import { expect, it } from 'vitest';
import { DepthGrid } from '../../src/chart/DepthGrid';
import { encodeGrid, encodeGridTile } from '../../src/chart/encodeGrid';
import { DANGER_CELL, DEEPEST_CELL } from '../../src/chart/gridCell';
import { readGridFile } from '../../src/chart/gridFile';
import { createLattice, GRID_TILE_SIZE } from '../../src/chart/lattice';
import { interpolatePoint } from '../../src/routing/point';
import { SafeWater } from '../../src/routing/SafeWater';
import { listObstacles } from '../../src/routing/scanLeg';

const CENTER = 32.5;
const RANGE = 3;
const SAMPLE_COUNT = 2000;

/** Quarters of a cell, so that legs often have no length, run along edges or end on corners. */
const coordinate = fc.integer({ min: -16, max: 16 }).map((quarters) => CENTER + quarters / 4);
const point = fc.record({ x: coordinate, y: coordinate });

it.each([
  { kind: 'cell', halfSize: 0.5, centerCell: DANGER_CELL, piles: [] },
  { kind: 'pile', halfSize: 0, centerCell: DEEPEST_CELL, piles: [{ x: CENTER, y: CENTER }] },
])('measures the true distance from a leg to a $kind', ({ halfSize, centerCell, piles }) => {
  const cells = new Uint16Array(GRID_TILE_SIZE ** 2).fill(DEEPEST_CELL);
  cells[32 * GRID_TILE_SIZE + 32] = centerCell;
  const bytes = encodeGrid(createLattice(0, 0), [encodeGridTile(0, 0, cells)], [], piles);
  const water = new SafeWater(new DepthGrid([readGridFile(bytes)]), DEEPEST_CELL);
  const getAxisGap = (value: number) => Math.max(0, Math.abs(value - CENTER) - halfSize);

  fc.assert(
    fc.property(point, point, (from, to) => {
      let expectedGap = RANGE;
      for (let sample = 0; sample <= SAMPLE_COUNT; sample++) {
        const { x, y } = interpolatePoint(from, to, sample / SAMPLE_COUNT);
        expectedGap = Math.min(expectedGap, Math.hypot(getAxisGap(x), getAxisGap(y)));
      }
      expect(listObstacles(water, from, to, RANGE)[0]?.gap ?? RANGE).toBeCloseTo(expectedGap, 2);
    }),
    { numRuns: 1000 },
  );
});
