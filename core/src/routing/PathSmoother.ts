import type { GetLegCost } from './legCost';
import { getLength, interpolatePoint, intersectLines, type Point } from './point';
import type { Steps } from './steps';

/** A turn must save this much to be worth steering. */
const TURN_COST = 1.5;
/** Smaller savings are ignored, which ends the optimization. */
const MIN_SAVING = 0.05;
const MAX_ROUND_COUNT = 4;
/** How many consecutive turns one shortcut may replace. */
const MAX_SKIPPED_TURNS = 3;
const SIDEWAYS_MOVES = [2, 1, 0.5, 0.25];

interface Vertex {
  point: Point;
  /** The cost of the leg that ends here. */
  legCost: number;
  /** Nothing beside this vertex has changed since it was last optimized. */
  isSettled: boolean;
}

/**
 * Turns a safe path of many short segments into a few legs that keep the margin. Every edit goes
 * through `tryReplace`, which accepts only legs of finite cost, so the path is safe throughout.
 */
export class PathSmoother {
  private readonly vertices: Vertex[] = [];

  constructor(private readonly getLegCost: GetLegCost) {}

  *smoothPath(points: readonly Point[]): Steps<Point[]> {
    const { vertices } = this;
    for (let index = 0; index < points.length; index++) {
      const point = points[index]!;
      const legCost = index === 0 ? 0 : this.getLegCost(points[index - 1]!, point, Infinity);
      vertices.push({ point, legCost, isSettled: false });
      if (index % 16 === 0) yield;
    }

    // Each pass drops at most every other turn, so that legs grow evenly and few long ones are checked.
    for (let previousCount = Infinity; vertices.length < previousCount;) {
      previousCount = vertices.length;
      yield* this.optimizeTurns((index) => this.tryReplace(index, 1, []));
    }

    for (const vertex of vertices) vertex.isSettled = false;
    for (let round = 0; round < MAX_ROUND_COUNT; round++) {
      yield* this.optimizeTurns((index) => this.optimizeTurn(index));
    }
    return vertices.map((vertex) => vertex.point);
  }

  private *optimizeTurns(optimizeTurn: (index: number) => void): Steps<void> {
    for (let index = 1; index < this.vertices.length - 1; index++) {
      if (this.vertices[index]!.isSettled) continue;
      this.vertices[index]!.isSettled = true;
      optimizeTurn(index);
      yield;
    }
  }

  private optimizeTurn(index: number): void {
    if (this.trySkipTurns(index)) return;
    this.tryMergeTurns(index);
    this.slideTurn(index, index - 1);
    this.slideTurn(index, index + 1);
    this.moveTurnSideways(index);
    this.tryCutCorner(index);
  }

  private trySkipTurns(index: number): boolean {
    const maxCount = Math.min(MAX_SKIPPED_TURNS, this.vertices.length - 1 - index);
    for (let count = maxCount; count >= 1; count--) {
      if (this.tryReplace(index, count, [])) return true;
    }
    return false;
  }

  /** Replaces two turns by one, where the legs before and after them would meet. */
  private tryMergeTurns(index: number): void {
    if (index + 2 >= this.vertices.length) return;
    const before = this.getPoint(index - 1);
    const turn = this.getPoint(index);
    const fraction = intersectLines(
      before,
      turn,
      this.getPoint(index + 1),
      this.getPoint(index + 2),
    );
    if (fraction > 1 && fraction < Infinity) {
      this.tryReplace(index, 2, [interpolatePoint(before, turn, fraction)]);
    }
  }

  /** Moves a turn along one of its legs, which pulls the other leg taut. */
  private slideTurn(index: number, targetIndex: number): void {
    const target = this.getPoint(targetIndex);
    const tryMove = (distance: number) => {
      const turn = this.getPoint(index);
      const fraction = distance / getLength(turn, target);
      return fraction < 1 && this.tryReplace(index, 1, [interpolatePoint(turn, target, fraction)]);
    };
    let distance = 2;
    while (tryMove(distance)) distance *= 3;
    while ((distance /= 2) >= 2) tryMove(distance);
  }

  /** Moves a turn across its legs, away from a danger inside the margin. */
  private moveTurnSideways(index: number): void {
    const before = this.getPoint(index - 1);
    const after = this.getPoint(index + 1);
    const chordLength = getLength(before, after);
    const tryMove = (distance: number) => {
      const { x, y } = this.getPoint(index);
      const scale = distance / chordLength;
      const moved = { x: x + (after.y - before.y) * scale, y: y - (after.x - before.x) * scale };
      return this.tryReplace(index, 1, [moved]);
    };
    for (const distance of SIDEWAYS_MOVES) {
      if (!this.hasPenalty(index) && !this.hasPenalty(index + 1)) return;
      if (!tryMove(distance)) tryMove(-distance);
    }
  }

  /** Replaces a sharp turn by two. */
  private tryCutCorner(index: number): void {
    const turn = this.getPoint(index);
    for (const fraction of [0.5, 0.25, 0.125]) {
      const first = interpolatePoint(turn, this.getPoint(index - 1), fraction);
      const second = interpolatePoint(turn, this.getPoint(index + 1), fraction);
      if (this.tryReplace(index, 1, [first, second])) return;
    }
  }

  /** Replaces `count` turns from `index` on by `turns`, if that makes the path cheaper. */
  private tryReplace(index: number, count: number, turns: Point[]): boolean {
    const { vertices } = this;
    let budget = (count - turns.length) * TURN_COST - MIN_SAVING;
    for (let offset = 0; offset <= count; offset++) budget += vertices[index + offset]!.legCost;

    const points = [this.getPoint(index - 1)].concat(turns, this.getPoint(index + count));
    // Lengths are cheap to compute, and alone rule out most candidates.
    for (let leg = 1; leg < points.length; leg++)
      budget -= getLength(points[leg - 1]!, points[leg]!);
    if (budget < 0) return false;

    const replacements: Vertex[] = [];
    for (let leg = 1; leg < points.length; leg++) {
      const length = getLength(points[leg - 1]!, points[leg]!);
      const legCost = this.getLegCost(points[leg - 1]!, points[leg]!, length + budget);
      if (!Number.isFinite(legCost)) return false;
      budget -= legCost - length;
      replacements.push({ point: points[leg]!, legCost, isSettled: false });
    }
    vertices[index - 1]!.isSettled = false;
    vertices.splice(index, count + 1, ...replacements);
    return true;
  }

  private hasPenalty(index: number): boolean {
    return (
      this.vertices[index]!.legCost > getLength(this.getPoint(index - 1), this.getPoint(index))
    );
  }

  private getPoint(index: number): Point {
    return this.vertices[index]!.point;
  }
}
