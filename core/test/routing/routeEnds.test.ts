import { describe, expect, it } from 'vitest';
import { LAND_CELL } from '../../src/chart/gridCell';
import { type GetCell } from '../support/testGrid';
import { DEEP, getPoints, searchGrid, SHALLOW, type Xy } from '../support/testRoutes';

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
