import type { DepthGrid, LatticeBox } from '../chart/DepthGrid';
import { toPosition } from '../chart/lattice';
import type { Position } from '../geo/position';
import { getLength, interpolatePoint, intersectLines, toPoint, type Point } from './point';
import type { OverheadCrossing } from './route';
import type { Steps } from './steps';

/** Like crossings this close are one: an area has two edges, and two regions may both hold it. */
const SAME_CROSSING_DISTANCE = 8;

/** Lists the bridges and cables that the legs pass under, in order. */
export function* findOverheadCrossings(
  grid: DepthGrid,
  waypoints: readonly Position[],
): Steps<OverheadCrossing[]> {
  const project = (position: Position) => toPoint(grid.lattice, position, waypoints[0]!.lon);
  const path = waypoints.map(project);
  const crossings: { order: number; crossing: OverheadCrossing }[] = [];
  const xs = path.map((point) => point.x);
  const ys = path.map((point) => point.y);
  const pathBox = {
    minX: Math.min(...xs),
    minY: Math.min(...ys),
    maxX: Math.max(...xs),
    maxY: Math.max(...ys),
  };

  for (const { box, readOverhead } of grid.findOverheads(pathBox)) {
    yield;
    const legIndexes = [];
    for (let index = 0; index < path.length - 1; index++) {
      if (mayCrossBox(path[index]!, path[index + 1]!, box)) legIndexes.push(index);
    }
    if (legIndexes.length === 0) continue;

    const { lines, kind, name, clearanceM } = readOverhead();
    const projectedLines = lines.map((line) => line.map(project));
    for (const legIndex of legIndexes) {
      const fraction = findFirstCrossing(path[legIndex]!, path[legIndex + 1]!, projectedLines);
      if (fraction === Infinity) continue;
      const { x, y } = interpolatePoint(path[legIndex]!, path[legIndex + 1]!, fraction);
      const isListed = crossings.some(
        ({ crossing }) =>
          crossing.kind === kind &&
          crossing.clearanceM === clearanceM &&
          getLength(project(crossing.position), { x, y }) < SAME_CROSSING_DISTANCE,
      );
      if (isListed) continue;
      const crossing = {
        kind,
        name,
        clearanceM,
        position: toPosition(grid.lattice, x, y),
        legIndex,
      };
      crossings.push({ order: legIndex + fraction, crossing });
    }
  }
  return crossings.sort((a, b) => a.order - b.order).map(({ crossing }) => crossing);
}

function mayCrossBox(from: Point, to: Point, { minX, minY, maxX, maxY }: LatticeBox): boolean {
  const overlapsInX = (from.x >= minX || to.x >= minX) && (from.x <= maxX || to.x <= maxX);
  return overlapsInX && (from.y >= minY || to.y >= minY) && (from.y <= maxY || to.y <= maxY);
}

/** Returns the fraction of the leg at which it first meets one of `lines`, or Infinity. */
function findFirstCrossing(from: Point, to: Point, lines: Point[][]): number {
  let firstFraction = Infinity;
  for (const line of lines) {
    for (let index = 1; index < line.length; index++) {
      const legFraction = intersectLines(from, to, line[index - 1]!, line[index]!);
      const lineFraction = intersectLines(line[index - 1]!, line[index]!, from, to);
      if (legFraction >= 0 && legFraction <= 1 && lineFraction >= 0 && lineFraction <= 1) {
        firstFraction = Math.min(firstFraction, legFraction);
      }
    }
  }
  return firstFraction;
}
