import type { Position } from '../geo/position';
import { MINUTE_MS } from '../time/durations';
import type { TideTurn } from './TideTable';

/** How a secondary place's tide is derived from its standard port's daily table. */
export interface SecondaryCorrection {
  standardPortName: string;
  standardMeanLevelM: number;
  meanLevelM: number;
  rangeRatio: number;
  highDelayMinutes: number;
  lowDelayMinutes: number;
  /** LINZ marks some places' differences as approximate. */
  isApproximate: boolean;
}

export interface TideStation extends Position {
  /** Unique within a tides file. */
  name: string;
  /** Null for a station that has its own daily table. */
  correction: SecondaryCorrection | null;
}

export function applyCorrection(turn: TideTurn, correction: SecondaryCorrection): TideTurn {
  const { standardMeanLevelM, meanLevelM, rangeRatio } = correction;
  const delayMinutes =
    turn.type === 'high' ? correction.highDelayMinutes : correction.lowDelayMinutes;
  const heightM = meanLevelM + (turn.heightM - standardMeanLevelM) * rangeRatio;
  return {
    timeMs: turn.timeMs + delayMinutes * MINUTE_MS,
    heightM: Math.round(heightM * 10) / 10,
    type: turn.type,
  };
}
