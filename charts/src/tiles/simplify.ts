import { getSquaredSegmentDistance, type Path, type Shape } from '../geometry/shape';
import type { JunctionSet } from './JunctionSet';

/** In world units. */
interface Precision {
  /** The step to which the kept vertices will be rounded. */
  unit: number;
  /** The greatest distance from a source vertex to the simplified and rounded path. */
  tolerance: number;
}

/**
 * Douglas-Peucker between junctions. Neighboring areas and the contour between them keep the same
 * vertices, so no sliver opens between them however far the map is overzoomed.
 */
export function simplifyShape(shape: Shape, precision: Precision, junctions: JunctionSet): Shape {
  if (shape.type === 'point') return shape;
  return { ...shape, paths: shape.paths.map((path) => simplifyPath(path, precision, junctions)) };
}

function simplifyPath(path: Path, precision: Precision, junctions: JunctionSet): Path {
  const output = path.slice(0, 2);
  let start = 0;
  for (let end = 2; end < path.length; end += 2) {
    if (!junctions.has(path[end]!, path[end + 1]!)) continue;
    const pendingEnds = [end];
    while (pendingEnds.length > 0) {
      const next = pendingEnds[pendingEnds.length - 1]!;
      const farthest = findFarthestVertex(path, start, next, precision);
      if (farthest === null) {
        output.push(path[next]!, path[next + 1]!);
        start = next;
        pendingEnds.pop();
      } else {
        pendingEnds.push(farthest);
      }
    }
  }
  return output;
}

/** Returns null if every vertex is within `tolerance`. The path's direction has no effect. */
function findFarthestVertex(
  path: Path,
  start: number,
  end: number,
  precision: Precision,
): number | null {
  const { unit, tolerance } = precision;
  const from = precedesVertex(path, start, end) ? start : end;
  const to = start + end - from;
  const x0 = Math.round(path[from]! / unit) * unit;
  const y0 = Math.round(path[from + 1]! / unit) * unit;
  const x1 = Math.round(path[to]! / unit) * unit;
  const y1 = Math.round(path[to + 1]! / unit) * unit;
  let farthest: number | null = null;
  let maxDistance = tolerance * tolerance;
  for (let index = start + 2; index < end; index += 2) {
    const distance = getSquaredSegmentDistance(path[index]!, path[index + 1]!, x0, y0, x1, y1);
    const winsTie =
      distance === maxDistance && farthest !== null && precedesVertex(path, index, farthest);
    if (distance > maxDistance || winsTie) {
      farthest = index;
      maxDistance = distance;
    }
  }
  return farthest;
}

function precedesVertex(path: Path, a: number, b: number): boolean {
  return (path[a]! - path[b]! || path[a + 1]! - path[b + 1]!) < 0;
}
