import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { DepthGrid } from '../../src/chart/DepthGrid';
import { encodeGrid, encodeGridTile } from '../../src/chart/encodeGrid';
import {
  DANGER_CELL,
  DEEPEST_CELL,
  getCellDepthM,
  NO_DATA_CELL,
  toDepthCell,
  toMinSafeCell,
} from '../../src/chart/gridCell';
import { readGridFile } from '../../src/chart/gridFile';
import { createLattice, getCellSizeM, GRID_TILE_SIZE } from '../../src/chart/lattice';
import { TestLattice, type GetCell } from '../support/testGrid';

describe('lattice', () => {
  it('has no cell larger than 25 m between its latitudes', () => {
    const latitude = fc.double({ min: -80, max: 80, noNaN: true });
    fc.assert(
      fc.property(fc.tuple(latitude, latitude, latitude), (latitudes) => {
        const [south, middle, north] = latitudes.sort((a, b) => a - b);
        expect(getCellSizeM(createLattice(south, north), middle)).toBeLessThanOrEqual(25);
      }),
    );
  });
});

describe('cell values', () => {
  it.each([
    [2.39, 2.3],
    [Math.fround(2.3), 2.3],
    [0, 0],
    [4000, 30],
  ])('stores a charted depth of %d m as %d m', (depthM, expectedM) => {
    expect(getCellDepthM(toDepthCell(depthM))).toBe(expectedM);
  });

  it.each([-0.1, NaN])('stores a charted depth of %d as a danger', (depthM) => {
    expect(toDepthCell(depthM)).toBe(DANGER_CELL);
  });

  it('passes a depth equal to the safe depth', () => {
    for (let step = 5; step <= 300; step++)
      expect(toMinSafeCell(step / 10)).toBe(toDepthCell(step / 10));
  });

  it('rounds a safe depth up', () => {
    expect(toMinSafeCell(1.83)).toBe(toDepthCell(1.9));
  });
});

describe('grid file', () => {
  const chart = new TestLattice();
  const getCell = (column: number, row: number) =>
    ((column >> 1) * 7 + (row >> 3) * row) % (DEEPEST_CELL + 1);
  const bytes = chart.encodeGrid({ width: 100, height: 70, getCell });

  function readCell(grid: DepthGrid, column: number, row: number) {
    return grid.getCellAt(chart.toPosition(column + 0.5, row + 0.5));
  }

  it('returns every cell that was encoded', () => {
    const grid = new DepthGrid([readGridFile(bytes)]);
    const cells = Array.from({ length: 7000 }, (_, index) => [
      index % 100,
      Math.floor(index / 100),
    ]);
    expect(
      cells.filter(([column, row]) => readCell(grid, column, row) !== getCell(column, row)),
    ).toEqual([]);
  });

  it.each([
    [-1, 0],
    [0, -1],
    [128, 0],
    [0, 128],
  ])('has no data at column %d, row %d', (column, row) => {
    expect(readCell(new DepthGrid([readGridFile(bytes)]), column, row)).toBe(NO_DATA_CELL);
  });

  it('returns the cells of a grid that needs several pages', () => {
    const getNoise = (column: number, row: number) =>
      Math.floor(Math.abs(Math.sin(column * 999 + row ** 2)) * 1e6) % DEEPEST_CELL;
    const file = chart.createFile({ width: 512, height: 512, getCell: getNoise });
    const diagonal = Array.from({ length: 512 }, (_, index) => index);
    expect(file.pages.length).toBeGreaterThan(1);
    expect(diagonal.map((index) => readCell(new DepthGrid([file]), index, index))).toEqual(
      diagonal.map((index) => getNoise(index, index)),
    );
  });

  it('is read from bytes at an unaligned offset', () => {
    const unaligned = Uint8Array.from([0, ...bytes]).subarray(1);
    expect(readCell(new DepthGrid([readGridFile(unaligned)]), 9, 9)).toBe(getCell(9, 9));
  });

  it('has no piles if it ends before their arrays', () => {
    const emptyArrayBytes = 4;
    expect(readGridFile(bytes.subarray(0, -2 * emptyArrayBytes)).pileTiles).toHaveLength(0);
  });

  it('does not depend on the order of its tiles', () => {
    const tiles = [5, 6, 7].map((cell) =>
      encodeGridTile(cell, 0, new Uint16Array(GRID_TILE_SIZE ** 2).fill(cell, 100)),
    );
    expect(encodeGrid(chart.lattice, [...tiles].reverse(), [])).toEqual(
      encodeGrid(chart.lattice, tiles, []),
    );
  });

  it.each([
    ['truncated', bytes.subarray(0, 1000)],
    ['wrong magic number', new Uint8Array(64)],
    ['format version 99', Uint8Array.from(bytes).fill(99, 4, 5)],
  ])('is rejected with "%s"', (message, damagedBytes) => {
    expect(() => readGridFile(damagedBytes)).toThrow(message);
  });
});

describe('regions that share a tile', () => {
  const chart = new TestLattice();

  function createGrid(getCells: GetCell[]) {
    return new DepthGrid(
      getCells.map((getCell) => chart.createFile({ width: 64, height: 64, getCell })),
    );
  }

  it('give each cell the lesser depth', () => {
    const grid = createGrid([
      (column) => toDepthCell(column / 4),
      (_, row) => toDepthCell(row / 3),
    ]);
    const cells = Array.from({ length: 64 * 64 }, (_, index) => [index % 64, index >> 6]);
    expect(
      cells.map(([column, row]) => grid.getCellAt(chart.toPosition(column + 0.5, row + 0.5))),
    ).toEqual(cells.map(([column, row]) => toDepthCell(Math.min(column / 4, row / 3))));
  });

  it("fill each other's cells that have no data", () => {
    const grid = createGrid([
      (column) => (column < 30 ? DEEPEST_CELL : NO_DATA_CELL),
      (column) => (column < 30 ? NO_DATA_CELL : DANGER_CELL),
    ]);
    expect([10, 50].map((column) => grid.getCellAt(chart.toPosition(column, 10)))).toEqual([
      DEEPEST_CELL,
      DANGER_CELL,
    ]);
  });
});
