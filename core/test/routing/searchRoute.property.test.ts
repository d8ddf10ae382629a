import fc from 'fast-check';
import { expect, it } from 'vitest';
import { toDepthCell } from '../../src/chart/gridCell';
import { interpolatePoint } from '../../src/routing/point';
import { searchRoute } from '../../src/routing/searchRoute';
import { completeSteps } from '../../src/routing/steps';
import { TestLattice } from '../support/testGrid';

const SIZE = 96;
const chart = new TestLattice();
const coordinate = fc.noBias(fc.integer({ min: 0, max: SIZE - 1 }));
const direction = fc.integer({ min: -1, max: 1 });

/** Deep water cut up by straight and diagonal ridges, one cell wide, of whole-meter depths. */
const scenarios = fc
  .record({
    ridges: fc.array(fc.tuple(coordinate, coordinate, direction, direction, fc.nat(5)), {
      minLength: 15,
      maxLength: 70,
      size: 'max',
    }),
    from: fc.tuple(coordinate, coordinate),
    to: fc.tuple(coordinate, coordinate),
    safeDepthM: fc.integer({ min: 1, max: 6 }),
  })
  .map(({ ridges, from, to, safeDepthM }) => {
    const depthsM = Array.from({ length: SIZE }, () => new Uint8Array(SIZE).fill(10));
    for (const [column, row, stepX, stepY, depthM] of ridges) {
      for (let step = -25; step <= 25; step++) {
        if (depthsM[row + step * stepY])
          depthsM[row + step * stepY][column + step * stepX] = depthM;
      }
    }
    for (const [column, row] of [from, to]) depthsM[row][column] = 10;
    const file = chart.createFile({
      width: SIZE,
      height: SIZE,
      getCell: (column, row) => toDepthCell(depthsM[row][column]),
    });
    const request = {
      from: chart.toPosition(from[0] + 0.05, from[1] + 0.6),
      to: chart.toPosition(to[0] + 0.5, to[1] + 0.9),
      safeDepthM,
    };
    return { depthsM, from, to, safeDepthM, result: completeSteps(searchRoute([file], request)) };
  });

function isReachable(depthsM: Uint8Array[], from: number[], to: number[], safeDepthM: number) {
  const reached = new Set([from[1] * SIZE + from[0]]);
  for (const index of reached) {
    for (const [stepX, stepY] of [
      [0, 1],
      [1, 0],
      [0, -1],
      [-1, 0],
    ]) {
      const [column, row] = [(index % SIZE) + stepX, Math.floor(index / SIZE) + stepY];
      if (depthsM[row]?.[column] >= safeDepthM) reached.add(row * SIZE + column);
    }
  }
  return reached.has(to[1] * SIZE + to[0]);
}

it('agrees with a flood fill on whether there is a passage, and at what depth', () => {
  fc.assert(
    fc.property(scenarios, ({ depthsM, from, to, safeDepthM, result }) => {
      const greatestDepthM =
        [6, 5, 4, 3, 2, 1].find(
          (depthM) => depthM <= safeDepthM && isReachable(depthsM, from, to, depthM),
        ) ?? null;
      expect(result).toMatchObject(
        greatestDepthM === safeDepthM ? { status: 'ok' } : { status: 'no_passage', greatestDepthM },
      );
    }),
  );
});

it('never puts a leg over a cell shallower than the safe depth', () => {
  fc.assert(
    fc.property(scenarios, ({ depthsM, safeDepthM, result }) => {
      fc.pre(result.status === 'ok');
      const points = result.waypoints.map((waypoint) => chart.toPoint(waypoint));
      let leastDepthM = Infinity;
      for (const [index, to] of points.slice(1).entries()) {
        for (let step = 0; step <= 1000; step++) {
          const { x, y } = interpolatePoint(points[index], to, step / 1000);
          leastDepthM = Math.min(leastDepthM, depthsM[Math.floor(y)][Math.floor(x)]);
        }
      }
      expect(leastDepthM).toBeGreaterThanOrEqual(safeDepthM);
    }),
  );
});
