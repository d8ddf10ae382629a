import type { DepthGrid } from '../chart/DepthGrid';
import { NO_DATA_CELL } from '../chart/gridCell';
import { getCellSizeM } from '../chart/lattice';
import type { Position } from '../geo/position';
import type { Component, ComponentGraph } from './ComponentGraph';
import { getCellCenter, getLength, projectOntoLine, toPoint, type Point } from './point';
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

/** How much further than to the nearest water a stub may run over its own land, by its direction. */
const SEAWARD_TOLERANCE = 2;
const INLAND_TOLERANCE = 0.5;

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
    const nearestWater = this.nearbyCells.find(({ cell }) => !isLand(cell));
    if (!nearestWater) return [];
    const entryPoints: EntryPoint[] = [];
    for (const { center, cell, distance } of this.nearbyCells) {
      if (cell < minSafeCell) continue;
      const component = graph.getComponentAt(center);
      if (entryPoints.some((entryPoint) => entryPoint.component === component)) continue;
      if (!this.crossesOtherLand(center, this.getMaxOwnLandLength(center, nearestWater))) {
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

  private getMaxOwnLandLength(target: Point, nearestWater: NearbyCell): number {
    const isSeaward = projectOntoLine(this.point, target, nearestWater.center) > 0;
    return nearestWater.distance + (isSeaward ? SEAWARD_TOLERANCE : INLAND_TOLERANCE);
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
      if (isOnOwnLand && fraction * length > maxOwnLandLength) return true;
      if (columnExit < rowExit) column += stepX;
      else row += stepY;
      if (!isLand(this.grid.getCell(column, row))) isOnOwnLand = false;
      else if (!isOnOwnLand) return true;
    }
  }
}

/** A cell with no data counts, because it may be land. */
function isLand(cell: number): boolean {
  return cell <= NO_DATA_CELL;
}
