// Deliberately imports nothing from the router: a fault there must not hide itself here.
import type { DepthGrid } from '@fishing-chart/core/chart/DepthGrid';
import { toMinSafeCell } from '@fishing-chart/core/chart/gridCell';
import { getCellSizeM, toLatticeX, toLatticeY } from '@fishing-chart/core/chart/lattice';
import { toEastLongitude } from './readSourceFeatures';

type Position = { lat: number; lon: number };
/** A point of the route, in cells. */
type Sample = { x: number; y: number; cellSizeM: number; legIndex: number };
type Index = [column: number, row: number];
/** Centers of the circle, in subdivisions of a cell, by their keys. */
type Centers = Map<number, Index>;

const MARGIN_M = 50;
const CIRCLE_RADIUS_M = 55;
const SLIDE_DISTANCE_M = 100;
const SAMPLE_SPACING_M = 5;
const SUBDIVISIONS_PER_CELL = 4;
/** Cells are read and cached in square blocks of this size. */
const BLOCK_SIZE = 8;
/** In cells. Exceeds `CIRCLE_RADIUS_M` for cells of 14 m or more. */
const BLOCK_PADDING = 4;

/**
 * Finds where a route is within `MARGIN_M` of a blocked cell although there is room. A point has
 * room if a circle of `CIRCLE_RADIUS_M` can slide over the route, from `SLIDE_DISTANCE_M` before
 * the point to as far after it, without touching a blocked cell.
 */
export class MarginCheck {
  private readonly blockedCellsByBlock = new Map<number, Index[]>();
  private readonly centersBySample = new Map<Sample, Centers>();

  constructor(
    private readonly grid: DepthGrid,
    private readonly safeDepthM: number,
  ) {}

  /** Returns the least clearance, among points with room, of each leg that breaks the margin. */
  findViolations(waypoints: Position[]) {
    const samples = this.sampleRoute(waypoints);
    const slideCount = SLIDE_DISTANCE_M / SAMPLE_SPACING_M;
    const clearancesByLeg = new Map<number, number>();
    for (let index = slideCount; index < samples.length - slideCount; index++) {
      const { legIndex } = samples[index];
      const clearanceM = this.getClearanceM(samples[index]);
      if (clearanceM >= (clearancesByLeg.get(legIndex) ?? MARGIN_M)) continue;
      if (this.canSlideCircle(samples.slice(index - slideCount, index + slideCount + 1))) {
        clearancesByLeg.set(legIndex, clearanceM);
      }
    }
    return Array.from(clearancesByLeg, ([legIndex, clearanceM]) => ({ legIndex, clearanceM }));
  }

  private sampleRoute(waypoints: Position[]) {
    const { lattice } = this.grid;
    const points = waypoints.map(({ lat, lon }) => ({
      x: toLatticeX(lattice, toEastLongitude(lon)),
      y: toLatticeY(lattice, lat),
      cellSizeM: getCellSizeM(lattice, lat),
    }));
    const samples: Sample[] = [];
    let offset = 0;
    for (const [legIndex, to] of points.slice(1).entries()) {
      const from = points[legIndex];
      const length = Math.hypot(to.x - from.x, to.y - from.y);
      const interpolate = (key: string) => from[key] + ((to[key] - from[key]) * offset) / length;
      while (offset < length) {
        const cellSizeM = interpolate('cellSizeM');
        samples.push({ x: interpolate('x'), y: interpolate('y'), cellSizeM, legIndex });
        offset += SAMPLE_SPACING_M / cellSizeM;
      }
      offset -= length;
    }
    return samples;
  }

  /** Returns the distance to the nearest blocked cell, which is exact up to `CIRCLE_RADIUS_M`. */
  private getClearanceM({ x, y, cellSizeM }: Omit<Sample, 'legIndex'>) {
    let clearance = Infinity;
    for (const [column, row] of this.listBlockedCellsNear(x, y)) {
      const gapX = Math.max(column - x, 0, x - column - 1);
      const gapY = Math.max(row - y, 0, y - row - 1);
      clearance = Math.min(clearance, Math.sqrt(gapX * gapX + gapY * gapY));
    }
    return clearance * cellSizeM;
  }

  /** Lists at least the blocked cells within `BLOCK_PADDING` of the point. */
  private listBlockedCellsNear(x: number, y: number) {
    const west = Math.floor(x / BLOCK_SIZE) * BLOCK_SIZE;
    const north = Math.floor(y / BLOCK_SIZE) * BLOCK_SIZE;
    const key = toKey(west, north);
    if (this.blockedCellsByBlock.has(key)) return this.blockedCellsByBlock.get(key);
    const cells: Index[] = [];
    for (let row = north - BLOCK_PADDING; row < north + BLOCK_SIZE + BLOCK_PADDING; row++) {
      for (
        let column = west - BLOCK_PADDING;
        column < west + BLOCK_SIZE + BLOCK_PADDING;
        column++
      ) {
        if (this.grid.getCell(column, row) < toMinSafeCell(this.safeDepthM))
          cells.push([column, row]);
      }
    }
    this.blockedCellsByBlock.set(key, cells);
    return cells;
  }

  /** Tracks every center that the circle can have reached while it covers each sample in turn. */
  private canSlideCircle(samples: Sample[]) {
    let reached = this.findClearCenters(samples[0]);
    for (const sample of samples.slice(1)) {
      const centers = this.findClearCenters(sample);
      reached = new Map([...reached].filter(([key]) => centers.has(key)));
      for (const [column, row] of reached.values()) {
        for (const stepX of [-1, 0, 1]) {
          for (const stepY of [-1, 0, 1]) {
            const key = toKey(column + stepX, row + stepY);
            if (centers.has(key)) reached.set(key, centers.get(key));
          }
        }
      }
      if (reached.size === 0) return false;
    }
    return true;
  }

  /** Finds the centers of the circles that cover `sample` and touch no blocked cell. */
  private findClearCenters(sample: Sample) {
    if (this.centersBySample.has(sample)) return this.centersBySample.get(sample);
    const { cellSizeM } = sample;
    const [x, y, radius] = [sample.x, sample.y, CIRCLE_RADIUS_M / cellSizeM].map(
      (value) => value * SUBDIVISIONS_PER_CELL,
    );
    const centers: Centers = new Map();
    for (let row = Math.ceil(y - radius); row <= y + radius; row++) {
      for (let column = Math.ceil(x - radius); column <= x + radius; column++) {
        if (Math.hypot(column - x, row - y) > radius) continue;
        const center = {
          x: column / SUBDIVISIONS_PER_CELL,
          y: row / SUBDIVISIONS_PER_CELL,
          cellSizeM,
        };
        if (this.getClearanceM(center) < CIRCLE_RADIUS_M) continue;
        centers.set(toKey(column, row), [column, row]);
      }
    }
    this.centersBySample.set(sample, centers);
    return centers;
  }
}

function toKey(column: number, row: number) {
  return row * 1e8 + column;
}
