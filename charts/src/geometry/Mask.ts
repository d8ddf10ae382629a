import {
  Clipper64,
  ClipType,
  FillRule,
  PolyTree64,
  type Path64,
  type PolyPath64,
} from 'clipper2-ts';
import { EdgeIndex } from './EdgeIndex';
import { closeRing, createShape, type Box, type Path, type Shape } from './shape';

/** An area of any form, to which shapes are clipped exactly. */
export class Mask {
  private readonly edges: EdgeIndex;
  private readonly clipperRings: Path64[];

  /** The area inside any of `included` and none of `excluded`. */
  constructor(included: Shape[], excluded: Shape[]) {
    const rings = combinePolygons(ClipType.Difference, included, toClipperPaths(excluded)).flatMap(
      (polygon) => polygon.paths,
    );
    this.edges = new EdgeIndex(rings);
    this.clipperRings = rings.map(toClipperPath);
  }

  /** False only if all of `box` is outside the mask. */
  mayOverlapBox(box: Box): boolean {
    return this.edges.mayTouchBox(box) || this.edges.enclosesPoint(box[0], box[1]);
  }

  /** Returns the parts of `shape` that lie inside the mask. */
  clipShape(shape: Shape): Shape[] {
    if (shape.type === 'point' || !this.edges.mayTouchBox(shape.box)) {
      return this.edges.enclosesPoint(shape.box[0], shape.box[1]) ? [shape] : [];
    }
    if (shape.type === 'polygon') {
      return combinePolygons(ClipType.Intersection, [shape], this.clipperRings);
    }
    const clipper = new Clipper64();
    clipper.addOpenSubject(toClipperPaths([shape]));
    clipper.addClip(this.clipperRings);
    const lines: Path64[] = [];
    assertClipped(clipper.execute(ClipType.Intersection, FillRule.NonZero, [], lines));
    return lines.map((line) => createShape('line', [fromClipperPath(line)]));
  }
}

export function unitePolygons(polygons: Shape[]): Shape[] {
  return combinePolygons(ClipType.Union, polygons, []);
}

function combinePolygons(operation: ClipType, subjects: Shape[], clipRings: Path64[]): Shape[] {
  const clipper = new Clipper64();
  // Neighbors must keep the vertices that they share; a mask or union is faster without them.
  clipper.preserveCollinear = operation === ClipType.Intersection;
  clipper.addSubject(toClipperPaths(subjects));
  clipper.addClip(clipRings);
  const tree = new PolyTree64();
  assertClipped(clipper.execute(operation, FillRule.NonZero, tree));
  return collectPolygons(tree);
}

function assertClipped(succeeded: boolean): void {
  if (!succeeded) throw new Error('Polygon clipping failed on invalid geometry');
}

/** The tree's levels alternate between outer rings and holes. */
function collectPolygons(parent: PolyPath64): Shape[] {
  return getChildren(parent).flatMap((outer) => {
    const holes = getChildren(outer);
    const rings = [outer, ...holes].map(({ polygon }) => closeRing(fromClipperPath(polygon ?? [])));
    return [createShape('polygon', rings), ...holes.flatMap(collectPolygons)];
  });
}

function getChildren(node: PolyPath64): PolyPath64[] {
  return Array.from({ length: node.count }, (_, index) => node.child(index));
}

function toClipperPaths(shapes: Shape[]): Path64[] {
  return shapes.flatMap((shape) => shape.paths.map(toClipperPath));
}

function toClipperPath(path: Path): Path64 {
  const points: Path64 = [];
  for (let index = 0; index < path.length; index += 2) {
    points.push({ x: Math.round(path[index]!), y: Math.round(path[index + 1]!) });
  }
  return points;
}

function fromClipperPath(points: Path64): Path {
  const path: Path = [];
  for (const { x, y } of points) path.push(x, y);
  return path;
}
