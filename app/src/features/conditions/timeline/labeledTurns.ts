import type { TideTurn } from '@fishing-chart/core/tides/TideTable';
import { DAY_MS, HOUR_MS } from '@fishing-chart/core/time/durations';
import { getDayStartMs, type TimeZone } from '@fishing-chart/core/time/zones';

/** On a phone, the times of successive highs would touch. */
const MIN_LABEL_INTERVAL_MS = 20 * HOUR_MS;

/** About one high and one low for each day, preferring those nearest to noon. */
export function listLabeledTurns(turns: TideTurn[], zone: TimeZone): TideTurn[] {
  const getNoonOffsetMs = ({ timeMs }: TideTurn) =>
    Math.abs(timeMs - getDayStartMs(timeMs, zone) - DAY_MS / 2);
  const candidates = [...turns].sort(
    (first, second) => getNoonOffsetMs(first) - getNoonOffsetMs(second),
  );

  const labeledTurns: TideTurn[] = [];
  for (const turn of candidates) {
    const isTooClose = labeledTurns.some(
      ({ type, timeMs }) =>
        type === turn.type && Math.abs(timeMs - turn.timeMs) < MIN_LABEL_INTERVAL_MS,
    );
    if (!isTooClose) labeledTurns.push(turn);
  }
  return labeledTurns;
}
