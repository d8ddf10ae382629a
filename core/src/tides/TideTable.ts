import { HOUR_MS } from '../time/durations';
import type { TimeRange } from '../time/timeRange';

export const TIDE_PHASES = ['rising', 'high', 'falling', 'low'] as const;
export type TidePhase = (typeof TIDE_PHASES)[number];

export interface TideTurn {
  timeMs: number;
  /** Above chart datum. */
  heightM: number;
  type: 'high' | 'low';
}

export interface TideState {
  heightM: number;
  phase: TidePhase;
  nextTurn: TideTurn;
}

/** Consecutive turns further apart than this lie on either side of a missing year. */
export const MAX_TURN_INTERVAL_MS = 15 * HOUR_MS;

/** The phase is `high` or `low` for this fraction of the interval, about 1 h, each side of a turn. */
const TURN_PHASE_FRACTION = 1 / 6;

function getPhase(previousTurn: TideTurn, nextTurn: TideTurn, fraction: number): TidePhase {
  if (fraction < TURN_PHASE_FRACTION) return previousTurn.type;
  if (fraction > 1 - TURN_PHASE_FRACTION) return nextTurn.type;
  return nextTurn.type === 'high' ? 'rising' : 'falling';
}

/** One station's highs and lows, joined by half cosines. */
export class TideTable {
  /** `turns` must be in time order. */
  constructor(readonly turns: readonly TideTurn[]) {}

  listTurns({ startMs, endMs }: TimeRange): TideTurn[] {
    return this.turns.slice(this.countTurnsBefore(startMs), this.countTurnsBefore(endMs));
  }

  /** Returns null when the table does not cover `timeMs`. */
  getState(timeMs: number): TideState | null {
    const nextIndex = this.countTurnsBefore(timeMs);
    const previousTurn = this.turns[nextIndex - 1];
    const nextTurn = this.turns[nextIndex];
    if (!previousTurn || !nextTurn) return null;
    const intervalMs = nextTurn.timeMs - previousTurn.timeMs;
    if (intervalMs > MAX_TURN_INTERVAL_MS) return null;

    const fraction = (timeMs - previousTurn.timeMs) / intervalMs;
    const rangeM = nextTurn.heightM - previousTurn.heightM;
    const heightM = previousTurn.heightM + (rangeM * (1 - Math.cos(Math.PI * fraction))) / 2;
    return { heightM, phase: getPhase(previousTurn, nextTurn, fraction), nextTurn };
  }

  private countTurnsBefore(timeMs: number): number {
    let low = 0;
    let high = this.turns.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (this.turns[middle]!.timeMs < timeMs) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
