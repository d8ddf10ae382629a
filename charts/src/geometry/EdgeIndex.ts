import Flatbush from 'flatbush';
import { forEachSegment, getSquaredSegmentDistance, type Box, type Path } from './shape';

type Edge = [x0: number, y0: number, x1: number, y1: number];

/** A spatial index over the edges of rings. */
export class EdgeIndex {
  private readonly edges: Edge[] = [];
  private readonly index: Flatbush | null = null;

  constructor(rings: Path[]) {
    forEachSegment(rings, (...edge) => this.edges.push(edge));
    if (this.edges.length === 0) return;
    this.index = new Flatbush(this.edges.length);
    for (const [x0, y0, x1, y1] of this.edges) {
      this.index.add(Math.min(x0, x1), Math.min(y0, y1), Math.max(x0, x1), Math.max(y0, y1));
    }
    this.index.finish();
  }

  /** False only if no edge comes within `distance` of the box. */
  mayTouchBox([minX, minY, maxX, maxY]: Box, distance = 0): boolean {
    return (
      this.findEdges(minX - distance, minY - distance, maxX + distance, maxY + distance).length > 0
    );
  }

  isNearEdge(x: number, y: number, distance: number): boolean {
    return this.findEdges(x - distance, y - distance, x + distance, y + distance).some(
      (edge) => getSquaredSegmentDistance(x, y, ...edge) <= distance * distance,
    );
  }

  /** Even-odd rule. A point on the edge between two adjoining areas is in exactly one of them. */
  enclosesPoint(x: number, y: number): boolean {
    const crossedEdges = this.findEdges(x, y, Infinity, y).filter(
      ([x0, y0, x1, y1]) => y0 > y !== y1 > y && x < x0 + ((y - y0) * (x1 - x0)) / (y1 - y0),
    );
    return crossedEdges.length % 2 === 1;
  }

  private findEdges(minX: number, minY: number, maxX: number, maxY: number): Edge[] {
    return this.index?.search(minX, minY, maxX, maxY).map((id) => this.edges[id]!) ?? [];
  }
}
