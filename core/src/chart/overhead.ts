import type { Position } from '../geo/position';

/** Something that a boat passes under. It never blocks a route; the route lists it. */
export interface Overhead {
  kind: 'bridge' | 'cable' | 'pipeline';
  name: string | null;
  /** Least charted vertical clearance (closed, for an opening bridge); null if uncharted. */
  clearanceM: number | null;
  /** The feature's lines, or the rings of its area. */
  lines: Position[][];
}
