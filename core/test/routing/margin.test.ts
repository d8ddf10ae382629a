import { describe, expect, it } from 'vitest';
import { DANGER_CELL } from '../../src/chart/gridCell';
import { type GetCell } from '../support/testGrid';
import {
  chart,
  createWall,
  DEEP,
  getClearanceM,
  getPoints,
  searchFiles,
  searchGrid,
  type Xy,
} from '../support/testRoutes';

describe('the margin', () => {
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
