import { assert, describe, expect, it } from 'vitest';
import { DANGER_CELL, LAND_CELL, NO_DATA_CELL, toDepthCell } from '../../src/chart/gridCell';
import type { GridFile } from '../../src/chart/gridFile';
import { getBearingDeg, getDestination, getDistanceM } from '../../src/geo/greatCircle';
import { interpolatePoint } from '../../src/routing/point';
import type { RouteResult } from '../../src/routing/route';
import { searchRoute } from '../../src/routing/searchRoute';
import { completeSteps } from '../../src/routing/steps';
import { TestLattice, type GetCell } from '../support/testGrid';

type Xy = [x: number, y: number];

const DEEP = toDepthCell(10);
const SHALLOW = toDepthCell(0.2);
const chart = new TestLattice();

function searchFiles(files: GridFile[], from: Xy, to: Xy, safeDepthM = 2, lattice = chart) {
  const request = { from: lattice.toPosition(...from), to: lattice.toPosition(...to), safeDepthM };
  return completeSteps(searchRoute(files, request));
}

function searchGrid(getCell: GetCell, from: Xy, to: Xy, safeDepthM = 2) {
  return searchFiles(
    [chart.createFile({ width: 192, height: 128, getCell })],
    from,
    to,
    safeDepthM,
  );
}

function getPoints(result: RouteResult) {
  assert(result.status === 'ok', `expected a route, got ${result.status}`);
  return result.waypoints.map((waypoint) => chart.toPoint(waypoint));
}

/** Samples the route and returns its least distance from a cell or, with `size` 0, a pile. */
function getClearanceM(result: RouteResult, [column, row]: Xy, size = 1) {
  const points = getPoints(result);
  const distances = points.slice(1).flatMap((to, index) =>
    Array.from({ length: 1001 }, (_, step) => {
      const { x, y } = interpolatePoint(points[index], to, step / 1000);
      return Math.hypot(
        Math.max(column - x, 0, x - column - size),
        Math.max(row - y, 0, y - row - size),
      );
    }),
  );
  return Math.min(...distances) * chart.cellSizeM;
}

/** A north-south wall of land at column 100, with an opening from row 60. */
function createWall(openingWidth: number, openingCell = DEEP): GetCell {
  return (column, row) => {
    if (column !== 100) return DEEP;
    return row >= 60 && row < 60 + openingWidth ? openingCell : LAND_CELL;
  };
}

describe('the route', () => {
  it('is one leg in open water', () => {
    expect(searchGrid(() => DEEP, [10.2, 10.7], [170.1, 99.9])).toMatchObject({
      waypoints: [chart.toPosition(10.2, 10.7), chart.toPosition(170.1, 99.9)],
      hasStartStub: false,
      hasSpotStub: false,
    });
  });

  it('has no length when the start is the spot', () => {
    expect(searchGrid(() => DEEP, [10.2, 10.7], [10.2, 10.7])).toMatchObject({
      status: 'ok',
      distanceM: 0,
    });
  });

  it('rounds a headland in few legs', () => {
    const result = searchGrid(
      (column, row) => (column > 80 && column < 110 && row < 90 ? LAND_CELL : DEEP),
      [50, 20],
      [140, 20],
    );
    expect(getPoints(result)).toHaveLength(4);
  });

  it('keeps 50 m off a rock where there is room', () => {
    const result = searchGrid(
      (column, row) => (column === 90 && row === 60 ? DANGER_CELL : DEEP),
      [20, 60.5],
      [170, 60.5],
    );
    expect(getClearanceM(result, [90, 60])).toBeGreaterThanOrEqual(50);
  });

  it('keeps 50 m off each of several rocks beside the direct line', () => {
    const rocks: Xy[] = [
      [60, 58],
      [90, 62],
      [100, 59],
      [130, 59],
    ];
    const result = searchGrid(
      (column, row) => (rocks.some(([x, y]) => x === column && y === row) ? DANGER_CELL : DEEP),
      [20, 60.5],
      [170, 60.5],
    );
    expect(Math.min(...rocks.map((rock) => getClearanceM(result, rock)))).toBeGreaterThanOrEqual(
      50,
    );
  });

  it('passes outside a rock off a headland, when the gap inside saves little', () => {
    const isBlocked = (column, row) => column === 90 && (row <= 60 || row === 64);
    const result = searchGrid(
      (column, row) => (isBlocked(column, row) ? DANGER_CELL : DEEP),
      [20, 50],
      [170, 50],
    );
    expect(getClearanceM(result, [90, 64])).toBeGreaterThanOrEqual(50);
  });

  it('takes a passage one cell wide', () => {
    expect(searchGrid(createWall(1), [20, 10], [170, 120]).status).toBe('ok');
  });

  it('keeps to the middle of a passage that is narrower than the margins', () => {
    const result = searchGrid(createWall(3), [20, 10], [170, 10]);
    expect(
      Math.min(getClearanceM(result, [100, 59]), getClearanceM(result, [100, 63])),
    ).toBeGreaterThan(25);
  });

  it('does not slip between blocked cells that meet at a corner', () => {
    const result = searchGrid(
      (column, row) => (column === row ? DANGER_CELL : DEEP),
      [10, 100],
      [150, 20],
    );
    expect(result).toEqual({ status: 'no_passage', greatestDepthM: null });
  });

  it('does not cross cells with no data', () => {
    expect(searchGrid(createWall(5, NO_DATA_CELL), [20, 10], [170, 10]).status).toBe('no_passage');
  });

  it('is blocked by a wall of which each of two overlapping regions charts half', () => {
    const files = [0, 1].map((parity) =>
      chart.createFile({
        width: 192,
        height: 128,
        getCell: (column, row) =>
          column === 96 && (row >> 4) % 2 === parity ? DANGER_CELL : toDepthCell(10),
      }),
    );
    expect(searchFiles(files, [20, 10], [170, 10]).status).toBe('no_passage');
  });

  it('crosses the seam between two regions', () => {
    const getCell = createWall(5);
    const files = [
      chart.createFile({ width: 64, height: 128, getCell }),
      chart.createFile({ firstColumn: 64, width: 192, height: 128, getCell }),
    ];
    expect(searchFiles(files, [20, 10], [170, 10])).toEqual(
      searchGrid(getCell, [20, 10], [170, 10]),
    );
  });

  it.each<[Xy, Xy]>([
    [
      [20, 10],
      [170, 10],
    ],
    [
      [170, 10],
      [20, 10],
    ],
  ])('crosses 180° from %j to %j', (from, to) => {
    const antimeridian = new TestLattice({ lat: -36.1, lon: 179.98 });
    const file = antimeridian.createFile({ width: 192, height: 128, getCell: createWall(5) });
    const result = searchFiles([file], from, to, 2, antimeridian);
    assert(result.status === 'ok');
    expect(new Set(result.waypoints.map(({ lon }) => Math.round(lon)))).toEqual(
      new Set([180, -180]),
    );
    expect(result.distanceM).toBeLessThan(4700);
  });

  it('splits a long leg so that its great circle stays within 5 m of the checked line', () => {
    const file = chart.createFile({ width: 3000, height: 64, getCell: () => DEEP });
    const points = getPoints(searchFiles([file], [10, 30], [2990, 30]));
    for (const [index, point] of points.slice(1).entries()) {
      const from = chart.toPosition(points[index].x, points[index].y);
      const to = chart.toPosition(point.x, point.y);
      const middle = getDestination(from, getBearingDeg(from, to), getDistanceM(from, to) / 2);
      expect(Math.abs(chart.toPoint(middle).y - 30) * chart.cellSizeM).toBeLessThan(5);
    }
  });

  it('lists the overheads that it passes under, in order', () => {
    const createLine = (x: number, endY: number) => [
      chart.toPosition(x, 0),
      chart.toPosition(x, endY),
    ];
    const file = chart.createFile({
      width: 192,
      height: 128,
      getCell: () => DEEP,
      overheads: [
        { kind: 'cable', name: null, clearanceM: null, lines: [createLine(120, 128)] },
        {
          kind: 'bridge',
          name: 'Māngere',
          clearanceM: 12,
          lines: [createLine(50, 128), createLine(51, 128)],
        },
        { kind: 'bridge', name: 'Elsewhere', clearanceM: 3, lines: [createLine(80, 30)] },
      ],
    });
    expect(searchFiles([file, file], [20, 20], [170, 100])).toMatchObject({
      overheads: [
        { kind: 'bridge', name: 'Māngere', clearanceM: 12, legIndex: 0 },
        { kind: 'cable', clearanceM: null },
      ],
    });
  });
});

describe('piles', () => {
  function searchPiles(piles: Xy[], getCell: GetCell, from: Xy, to: Xy) {
    return searchFiles([chart.createFile({ width: 192, height: 128, getCell, piles })], from, to);
  }

  it('are kept 25 m off where there is room', () => {
    const result = searchPiles([[90, 60.5]], () => DEEP, [20, 60.5], [170, 60.5]);
    expect(getClearanceM(result, [90, 60.5], 0)).toBeGreaterThanOrEqual(25);
  });

  it('do not close a channel between two that are 60 m apart', () => {
    const result = searchPiles(
      [
        [90, 58.8],
        [90, 61.2],
      ],
      () => DEEP,
      [20, 60],
      [170, 60],
    );
    expect(getPoints(result)).toHaveLength(2);
  });

  it('are passed midway in a row that is one cell apart', () => {
    const piles = Array.from({ length: 128 }, (_, row): Xy => [90.5, row + 0.5]);
    const result = searchPiles(piles, () => DEEP, [20, 60.5], [170, 60.5]);
    expect(Math.min(...piles.map((pile) => getClearanceM(result, pile, 0)))).toBeGreaterThan(8);
  });

  it('are avoided even in a passage one cell wide', () => {
    const result = searchPiles([[100.5, 60.5]], createWall(1), [20, 60.5], [170, 60.5]);
    expect(getClearanceM(result, [100.5, 60.5], 0)).toBeGreaterThan(4);
  });

  it('do not move a spot that is on one', () => {
    expect(searchPiles([[90, 60]], () => DEEP, [20, 20], [90, 60])).toMatchObject({
      waypoints: [chart.toPosition(20, 20), chart.toPosition(90, 60)],
      hasSpotStub: false,
    });
  });
});

describe('the safe depth', () => {
  const getCell = createWall(5, toDepthCell(3));

  it('passes over a bar of the same depth', () => {
    expect(searchGrid(getCell, [20, 10], [170, 10], 3).status).toBe('ok');
  });

  it('reports the greatest depth that has a passage', () => {
    expect(searchGrid(getCell, [20, 10], [170, 10], 5)).toEqual({
      status: 'no_passage',
      greatestDepthM: 3,
    });
  });

  it.each([0.4, 30.1, NaN])('is rejected at %d m', (safeDepthM) => {
    expect(() => searchGrid(getCell, [20, 10], [170, 10], safeDepthM)).toThrow(RangeError);
  });
});

describe('the ends', () => {
  /** A bank west of column 20, with a hole in it at (14, 50). */
  const getBankCell: GetCell = (column, row) =>
    column >= 20 || (column === 14 && row === 50) ? DEEP : SHALLOW;

  it('moves a start on land to the nearest safe water', () => {
    const result = searchGrid(
      (column) => (column < 20 ? LAND_CELL : DEEP),
      [17.5, 50.5],
      [170, 50],
    );
    expect(result).toMatchObject({ hasStartStub: true, hasSpotStub: false });
    expect(getPoints(result)[1]).toEqual({ x: expect.closeTo(20.5), y: expect.closeTo(50.5) });
  });

  it('moves a spot on a reef', () => {
    expect(searchGrid(getBankCell, [170, 50], [17, 80])).toMatchObject({
      hasStartStub: false,
      hasSpotStub: true,
    });
  });

  it('passes over a nearer hole in the bank', () => {
    expect(getPoints(searchGrid(getBankCell, [15.5, 50.5], [170, 50]))[1].x).toBeCloseTo(20.5);
  });

  it('never moves an end that is in safe water', () => {
    expect(searchGrid(getBankCell, [14.5, 50.5], [170, 50]).status).toBe('no_passage');
  });

  it('names a start that is more than 200 m from safe water', () => {
    expect(searchGrid(getBankCell, [11.5, 80.5], [170, 50]).status).toBe('start_too_shallow');
  });

  it('names a spot that has only a hole within 200 m', () => {
    expect(searchGrid(getBankCell, [170, 50], [10.5, 50.5]).status).toBe('spot_too_shallow');
  });

  it('does not blame a blocked start for a spot that is enclosed', () => {
    expect(searchGrid(getBankCell, [18, 100], [14.5, 50.5]).status).toBe('no_passage');
  });

  it('does not move across other land', () => {
    const getCell: GetCell = (column, row) =>
      column === 19 ? LAND_CELL : getBankCell(column, row);
    expect(searchGrid(getCell, [17.5, 80.5], [170, 50]).status).toBe('start_too_shallow');
  });

  it('does not move to the far side of the spit that it is on', () => {
    const getCell: GetCell = (column, row) =>
      column >= 15 && column < 20 ? LAND_CELL : getBankCell(column, row);
    expect(searchGrid(getCell, [15.5, 80.5], [170, 50]).status).toBe('start_too_shallow');
  });

  it.each([2, 3])('does not cross a causeway of %i cells from its near edge', (width) => {
    const getCell: GetCell = (column, row) =>
      column >= 20 - width && column < 20 ? LAND_CELL : getBankCell(column, row);
    expect(searchGrid(getCell, [20.4 - width, 80.5], [170, 50]).status).toBe('start_too_shallow');
  });

  it('has no leg between two stubs that lead to the same cell', () => {
    expect(getPoints(searchGrid(getBankCell, [17.5, 80.5], [15.5, 80.5]))).toHaveLength(3);
  });

  it.each<[string, Xy, Xy]>([
    ['start', [-50, 10], [20, 10]],
    ['spot', [20, 10], [20, 500]],
  ])('says when the %s is off the charts', (end, from, to) => {
    expect(searchGrid(() => DEEP, from, to)).toEqual({ status: 'outside_chart', end });
  });
});

describe('the 100 nm limit', () => {
  const file = chart.createFile({
    width: 7800,
    height: 64,
    getCell: (column, row) => (row === 32 && column < 3800 ? LAND_CELL : DEEP),
  });

  it('allows a route just under it', () => {
    expect(searchFiles([file], [150, 16], [150, 48]).status).toBe('ok');
  });

  it('refuses a spot in another open sea, without searching beyond the limit', () => {
    const isthmus = chart.createFile({
      width: 4500,
      height: 64,
      getCell: (_, row) => (row === 32 ? LAND_CELL : DEEP),
    });
    expect(searchFiles([isthmus], [10, 16], [10, 48]).status).toBe('too_far');
  });

  it('refuses a spot beyond it', () => {
    expect(searchFiles([file], [10, 16], [7700, 16]).status).toBe('too_far');
  });

  it('refuses a near spot whose route would exceed it', () => {
    expect(searchFiles([file], [10, 16], [10, 48]).status).toBe('too_far');
  });
});
