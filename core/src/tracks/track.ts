import type { Position } from '../geo/position';

export interface TrackPoint extends Position {
  timeMs: number;
}
