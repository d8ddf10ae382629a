import FlatQueue from 'flatqueue';
import type { Component, ComponentGraph } from './ComponentGraph';
import { getLength, type Point } from './point';
import type { Steps } from './steps';

const EXPANSIONS_PER_STEP = 8;

/** A flood fill over components that spreads first where it is nearest to its target. */
class Flood {
  readonly reachedKeys = new Set<number>();
  /** The water continues beyond the range of the search. */
  private isClipped = false;
  private readonly queue = new FlatQueue<Component>();

  constructor(
    private readonly graph: ComponentGraph,
    private readonly isInRange: (point: Point) => boolean,
    source: Component,
    private readonly target: Component,
  ) {
    this.addComponent(source);
  }

  get isEnclosed(): boolean {
    return this.queue.length === 0 && !this.isClipped;
  }

  /** Spreads from one more component and returns it, or undefined once the flood is complete. */
  expandNext(): Component | undefined {
    const component = this.queue.pop();
    const portals = component ? this.graph.getPortals(component) : [];
    for (let index = 0; index < portals.length; index++) {
      const { first, second } = portals[index]!;
      this.addComponent(first === component ? second : first);
    }
    return component;
  }

  private addComponent(component: Component): void {
    if (this.reachedKeys.has(component.key)) return;
    if (!this.isInRange(component)) {
      this.isClipped = true;
      return;
    }
    this.reachedKeys.add(component.key);
    this.queue.push(component, getLength(component, this.target));
  }
}

/**
 * Tells whether safe water joins two components. It floods from both in turn, so "no" costs only
 * as much as the smaller body of water. Floods are kept, and later questions resume them.
 */
export class Connectivity {
  private readonly floods = new Map<number, Flood>();

  constructor(
    private readonly graph: ComponentGraph,
    private readonly isInRange: (point: Point) => boolean,
  ) {}

  *areConnected(start: Component, spot: Component): Steps<boolean> {
    const startFlood = this.getFlood(start, spot);
    const spotFlood = this.getFlood(spot, start);
    if (startFlood.reachedKeys.has(spot.key) || spotFlood.reachedKeys.has(start.key)) {
      return true;
    }
    for (let expansionCount = 1; ; expansionCount++) {
      const fromStart = startFlood.expandNext();
      if (!fromStart) return false;
      if (spotFlood.reachedKeys.has(fromStart.key)) return true;
      const fromSpot = spotFlood.expandNext();
      if (!fromSpot) return false;
      if (startFlood.reachedKeys.has(fromSpot.key)) return true;
      if (expansionCount % EXPANSIONS_PER_STEP === 0) yield;
    }
  }

  /** Counts the components joined to `source`; Infinity unless they are known to be enclosed. */
  getWaterSize(source: Component): number {
    const flood = this.floods.get(source.key);
    return flood?.isEnclosed ? flood.reachedKeys.size : Infinity;
  }

  private getFlood(source: Component, target: Component): Flood {
    const flood =
      this.floods.get(source.key) ?? new Flood(this.graph, this.isInRange, source, target);
    this.floods.set(source.key, flood);
    return flood;
  }
}
