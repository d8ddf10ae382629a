import type { GetLegCost } from './legCost';
import { getLength, type Point } from './point';
import type { Steps } from './steps';

/** A turn must save this much to be worth steering. */
const TURN_COST = 1;
/** Smaller savings are ignored, so that editing comes to an end. */
const MIN_SAVING = 0.1;
const LEGS_PER_STEP = 16;

interface Vertex {
  point: Point;
  /** The cost of the leg that ends here. */
  legCost: number;
  /** Neither of this vertex's legs has changed since `markSettled`. */
  isSettled: boolean;
}

/** A path that stays safe however it is edited, because every new leg must have a finite cost. */
export class SafePath {
  private constructor(
    private readonly vertices: Vertex[],
    private readonly getLegCost: GetLegCost,
  ) {}

  /** The caller guarantees that no leg between `points` touches a blocked cell. */
  static *create(points: readonly Point[], getLegCost: GetLegCost): Steps<SafePath> {
    const vertices = [{ point: points[0]!, legCost: 0, isSettled: false }];
    for (let index = 1; index < points.length; index++) {
      const legCost = getLegCost(points[index - 1]!, points[index]!, Infinity);
      vertices.push({ point: points[index]!, legCost, isSettled: false });
      if (index % LEGS_PER_STEP === 0) yield;
    }
    return new SafePath(vertices, getLegCost);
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

  /** Tells whether the leg that ends at `index` has an obstacle inside its margin. */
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
