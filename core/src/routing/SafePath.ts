import type { GetLegCost } from './legCost';
import { getLength, type Point } from './point';

/** A turn must save this much to be worth steering. */
const TURN_COST = 1;
/** Smaller savings are ignored, so that editing comes to an end. */
const MIN_SAVING = 0.1;

interface Vertex {
  point: Point;
  /** The cost of the leg that ends here. */
  legCost: number;
  /** Neither of this vertex's legs has changed since `markSettled`. */
  isSettled: boolean;
}

/** A path that stays safe however it is edited, because every new leg must have a finite cost. */
export class SafePath {
  private readonly vertices: Vertex[];

  constructor(
    readonly getLegCost: GetLegCost,
    start: Point,
  ) {
    this.vertices = [{ point: start, legCost: 0, isSettled: false }];
  }

  get lastIndex(): number {
    return this.vertices.length - 1;
  }

  getPoint(index: number): Point {
    return this.vertices[index]!.point;
  }

  listPoints(): Point[] {
    return this.vertices.map((vertex) => vertex.point);
  }

  /** The caller guarantees that the leg to `point` touches no blocked cell. */
  appendPoint(point: Point): void {
    const legCost = this.getLegCost(this.getPoint(this.lastIndex), point, Infinity);
    this.vertices.push({ point, legCost, isSettled: false });
  }

  /** Tells whether the leg that ends at `index` has a danger inside its margin. */
  hasPenalty(index: number): boolean {
    return (
      this.vertices[index]!.legCost > getLength(this.getPoint(index - 1), this.getPoint(index))
    );
  }

  isSettled(index: number): boolean {
    return this.vertices[index]!.isSettled;
  }

  markSettled(index: number): void {
    this.vertices[index]!.isSettled = true;
  }

  unsettleAll(): void {
    for (const vertex of this.vertices) vertex.isSettled = false;
  }

  /** Replaces `count` turns from `index` on by `turns`, if that makes the path cheaper. */
  tryReplace(index: number, count: number, turns: Point[]): boolean {
    const { vertices } = this;
    const before = vertices[index - 1]!;
    const after = vertices[index + count]!;

    // What the new legs may spend on penalties. Their lengths alone rule out many candidates.
    let budget = (count - turns.length) * TURN_COST - MIN_SAVING;
    for (let offset = 0; offset <= count; offset++) budget += vertices[index + offset]!.legCost;
    for (let leg = 0, from = before.point; leg <= turns.length; leg++) {
      const to = leg < turns.length ? turns[leg]! : after.point;
      budget -= getLength(from, to);
      from = to;
    }
    if (budget < 0) return false;

    const replacements: Vertex[] = [];
    for (let leg = 0, from = before.point; leg <= turns.length; leg++) {
      const to = leg < turns.length ? turns[leg]! : after.point;
      const length = getLength(from, to);
      const legCost = this.getLegCost(from, to, length + budget);
      if (!Number.isFinite(legCost)) return false;
      budget -= legCost - length;
      replacements.push({ point: to, legCost, isSettled: false });
      from = to;
    }
    before.isSettled = false;
    vertices.splice(index, count + 1, ...replacements);
    return true;
  }
}
