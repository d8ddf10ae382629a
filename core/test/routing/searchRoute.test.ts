import { assert, describe, expect, it } from 'vitest';
import { DANGER_CELL, LAND_CELL, NO_DATA_CELL, toDepthCell } from '../../src/chart/gridCell';
import { getBearingDeg, getDestination, getDistanceM } from '../../src/geo/greatCircle';
import { TestLattice } from '../support/testGrid';
import {
  chart,
  createWall,
  DEEP,
  getPoints,
  searchFiles,
  searchGrid,
  type Xy,
} from '../support/testRoutes';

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
