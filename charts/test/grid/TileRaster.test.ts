import { DANGER_CELL, DEEPEST_CELL, NO_DATA_CELL } from '@fishing-chart/core/chart/gridCell';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { clipToBox } from '../../src/geometry/clip';
import { createPolygon, getRingArea, toRing } from '../../src/geometry/shape';
import { TileRaster } from '../../src/grid/TileRaster';

const SEA = { shape: createPolygon([toRing([0, 0, 64, 64])]), cell: DEEPEST_CELL, isSurface: true };

// Quarter cells put many vertices and edges exactly on cell borders and centers.
const triangles = fc
  .array(fc.integer({ min: 0, max: 256 }), { minLength: 6, maxLength: 6 })
  .map((values) => createPolygon([values.map((value) => value / 4)]));

function clipToCell(shape, index, margin) {
  const [column, row] = [index % 64, Math.floor(index / 64)];
  return clipToBox(shape, [column - margin, row - margin, column + 1 + margin, row + 1 + margin]);
}

test('a polygon blocks exactly the cells that it touches', () => {
  fc.assert(
    fc.property(triangles, (shape) => {
      const cells = new TileRaster().rasterizeTile(0, 0, [
        SEA,
        { shape, cell: DANGER_CELL, isSurface: false },
      ]);
      const wrongIndex = cells.findIndex((cell, index) =>
        cell === DANGER_CELL ? !clipToCell(shape, index, 0.01) : clipToCell(shape, index, 0.001),
      );
      expect(wrongIndex).toBe(-1);
    }),
  );
});

test('a cell has data only if surfaces cover it', () => {
  fc.assert(
    fc.property(triangles, (shape) => {
      const cells = new TileRaster().rasterizeTile(0, 0, [{ ...SEA, shape }]);
      const wrongIndex = cells.findIndex((cell, index) => {
        const coveredArea = getRingArea(clipToCell(shape, index, 0)?.paths[0] ?? []);
        return cell === NO_DATA_CELL ? coveredArea > 0.991 : coveredArea < 0.989;
      });
      expect(wrongIndex).toBe(-1);
    }),
  );
});

test('the inside of a hole has no data', () => {
  const shape = createPolygon([toRing([0, 0, 64, 64]), toRing([10, 10, 20, 20])]);
  const cells = new TileRaster().rasterizeTile(0, 0, [{ ...SEA, shape }]);
  expect(cells.filter((cell) => cell === NO_DATA_CELL)).toHaveLength(100);
});
