/** Flat coordinates: x0, y0, x1, y1, ... A ring repeats its first vertex at the end. */
export type Path = number[];

export type Box = [minX: number, minY: number, maxX: number, maxY: number];

export type ShapeType = 'point' | 'line' | 'polygon';

/** One point, one or more lines, or one polygon: its outer ring (positive area), then its holes. */
export interface Shape {
  type: ShapeType;
  paths: Path[];
  box: Box;
}

export function createShape(type: ShapeType, paths: Path[]): Shape {
  let minX = Infinity;
  let minY = Infinity;
  let maxX = -Infinity;
  let maxY = -Infinity;
  for (const path of paths) {
    for (let index = 0; index < path.length; index += 2) {
      const x = path[index]!;
      const y = path[index + 1]!;
      if (x < minX) minX = x;
      if (x > maxX) maxX = x;
      if (y < minY) minY = y;
      if (y > maxY) maxY = y;
    }
  }
  return { type, paths, box: [minX, minY, maxX, maxY] };
}

/** Creates a polygon from rings of any winding, closed or not. */
export function createPolygon(rings: Path[]): Shape {
  return createShape(
    'polygon',
    rings
      .map(closeRing)
      .map((ring, index) => (getRingArea(ring) > 0 === (index === 0) ? ring : reversePath(ring))),
  );
}

/** Scales about the origin, then shifts along x. */
export function transformShape(shape: Shape, scale: number, offsetX: number): Shape {
  const paths = shape.paths.map((path) =>
    path.map((value, index) => value * scale + (index % 2 === 0 ? offsetX : 0)),
  );
  return createShape(shape.type, paths);
}

/** Signed area: positive for a ring that runs clockwise when y points down. */
export function getRingArea(ring: Path): number {
  let sum = 0;
  for (let index = 2; index < ring.length; index += 2) {
    const height = ring[index + 1]! - ring[index - 1]!;
    sum += (ring[index]! + ring[index - 2]! - 2 * ring[0]!) * height;
  }
  return sum / 2;
}

export function isClosed(path: Path): boolean {
  return path[0] === path.at(-2) && path[1] === path.at(-1);
}

/** Closes `ring` in place. */
export function closeRing(ring: Path): Path {
  if (!isClosed(ring)) ring.push(ring[0]!, ring[1]!);
  return ring;
}

function reversePath(path: Path): Path {
  const reversed: Path = [];
  for (let index = path.length - 2; index >= 0; index -= 2) {
    reversed.push(path[index]!, path[index + 1]!);
  }
  return reversed;
}

export function forEachSegment(
  paths: Path[],
  visit: (x0: number, y0: number, x1: number, y1: number) => void,
): void {
  for (const path of paths) {
    for (let index = 2; index < path.length; index += 2) {
      visit(path[index - 2]!, path[index - 1]!, path[index]!, path[index + 1]!);
    }
  }
}

export function getSquaredSegmentDistance(
  x: number,
  y: number,
  x0: number,
  y0: number,
  x1: number,
  y1: number,
): number {
  const dx = x1 - x0;
  const dy = y1 - y0;
  const projection = ((x - x0) * dx + (y - y0) * dy) / (dx * dx + dy * dy || 1);
  const fraction = Math.max(0, Math.min(1, projection));
  const offsetX = x - x0 - fraction * dx;
  const offsetY = y - y0 - fraction * dy;
  return offsetX * offsetX + offsetY * offsetY;
}

export function toRing([minX, minY, maxX, maxY]: Box): Path {
  return [minX, minY, maxX, minY, maxX, maxY, minX, maxY, minX, minY];
}

/** Returns a point on the shape. In a polygon, it is the middle of the widest span at half height. */
export function findLabelPoint({ type, paths, box }: Shape): Shape {
  let point = paths[0]!.slice(0, 2);
  if (type === 'polygon') {
    const y = Math.round((box[1] + box[3]) / 2);
    const crossings: number[] = [];
    forEachSegment(paths, (x0, y0, x1, y1) => {
      if (y0 > y !== y1 > y) crossings.push(x0 + ((y - y0) * (x1 - x0)) / (y1 - y0));
    });
    crossings.sort((a, b) => a - b);
    let maxWidth = 0;
    for (let index = 0; index < crossings.length; index += 2) {
      const width = crossings[index + 1]! - crossings[index]!;
      if (width <= maxWidth) continue;
      maxWidth = width;
      point = [Math.round(crossings[index]! + width / 2), y];
    }
  }
  return createShape('point', [point]);
}

export function toPairs(path: Path): [number, number][] {
  const pairs: [number, number][] = [];
  for (let index = 0; index < path.length; index += 2) pairs.push([path[index]!, path[index + 1]!]);
  return pairs;
}
