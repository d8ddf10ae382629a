import type { DepthGrid } from '../chart/DepthGrid';
import { NO_DATA_CELL } from '../chart/gridCell';
import { getCellSizeM } from '../chart/lattice';
import type { Position } from '../geo/position';
import type { Component, ComponentGraph } from './ComponentGraph';
import { getCellCenter, getLength, toPoint, type Point } from './point';
import { MAX_STUB_M } from './route';
import type { Steps } from './steps';

/** A point in safe water at which the checked part of a route can begin or end. */
export interface EntryPoint {
  point: Point;
  component: Component;
  /** Zero for an end that has not moved. */
  stubLength: number;
}

interface NearbyCell {
  center: Point;
  cell: number;
  distance: number;
}

/** A stub may stay on its own land for this many cells more than the shortest way off it. */
const OWN_LAND_TOLERANCE = 1;

/** The start or the spot. */
export class RouteEnd {
  readonly point: Point;
  readonly cell: number;
  readonly cellSizeM: number;
  private nearbyCells: NearbyCell[] | null = null;

  constructor(
    private readonly grid: DepthGrid,
    position: Position,
    referenceLon: number,
  ) {
    this.point = toPoint(grid.lattice, position, referenceLon);
    this.cell = grid.getCell(Math.floor(this.point.x), Math.floor(this.point.y));
    this.cellSizeM = getCellSizeM(grid.lattice, position.lat);
  }

  /** An end in safe water stays put. A blocked one offers its nearest cell of each component. */
  *listEntryPoints(graph: ComponentGraph): Steps<EntryPoint[]> {
    const { minSafeCell } = graph.water;
    if (this.cell >= minSafeCell) {
      return [{ point: this.point, component: graph.getComponentAt(this.point), stubLength: 0 }];
    }
    this.nearbyCells ??= this.listNearbyCells();
    const shoreDistance = this.nearbyCells.find(({ cell }) => !isLand(cell))?.distance ?? 0;
    const entryPoints: EntryPoint[] = [];
    for (const { center, cell, distance } of this.nearbyCells) {
      if (cell < minSafeCell) continue;
      const component = graph.getComponentAt(center);
      if (entryPoints.some((entryPoint) => entryPoint.component === component)) continue;
      if (!this.crossesOtherLand(center, shoreDistance + OWN_LAND_TOLERANCE)) {
        entryPoints.push({ point: center, component, stubLength: distance });
      }
      yield;
    }
    return entryPoints;
  }

  /** Lists the cells whose centers are within `MAX_STUB_M`, nearest first. */
  private listNearbyCells(): NearbyCell[] {
    const maxDistance = MAX_STUB_M / this.cellSizeM;
    const radius = Math.ceil(maxDistance);
    const origin = getCellCenter(this.point);
    const cells: NearbyCell[] = [];
    for (let y = origin.y - radius; y <= origin.y + radius; y++) {
      for (let x = origin.x - radius; x <= origin.x + radius; x++) {
        const center = { x, y };
        const distance = getLength(this.point, center);
        if (distance > maxDistance) continue;
        cells.push({ center, cell: this.grid.getCell(Math.floor(x), Math.floor(y)), distance });
      }
    }
    return cells.sort((a, b) => a.distance - b.distance);
  }

  /**
   * Walks the cells from this end to `target`. A ramp is on land, so a stub may begin on land, but
   * not for longer than `maxOwnLandLength`: that would take it over a spit or a causeway.
   */
  private crossesOtherLand(target: Point, maxOwnLandLength: number): boolean {
    const { x, y } = this.point;
    const length = getLength(this.point, target);
    const stepX = target.x >= x ? 1 : -1;
    const stepY = target.y >= y ? 1 : -1;
    let column = Math.floor(x);
    let row = Math.floor(y);
    let isOnOwnLand = isLand(this.cell);
    for (;;) {
      const columnExit = Math.abs((column + Math.max(stepX, 0) - x) / (target.x - x));
      const rowExit = Math.abs((row + Math.max(stepY, 0) - y) / (target.y - y));
      const fraction = Math.min(columnExit, rowExit);
      if (fraction >= 1) return false;
      if (columnExit < rowExit) column += stepX;
      else row += stepY;
      if (!isLand(this.grid.getCell(column, row))) isOnOwnLand = false;
      else if (!isOnOwnLand || fraction * length > maxOwnLandLength) return true;
    }
  }
}

/** A cell with no data counts, because it may be land. */
function isLand(cell: number): boolean {
  return cell <= NO_DATA_CELL;
}
