import { z } from 'zod';
import { positionSchema } from '../api/spot';
import { SECOND_MS } from '../time/durations';
import { anchorCircleSchema } from './anchorCircle';
import { applyFix, applyTime, startWatch, type AlarmKind, type WatchState } from './watchState';

export const traceSchema = anchorCircleSchema.extend({
  endS: z.number().min(0),
  fixes: z.array(positionSchema.extend({ atS: z.number().min(0), accuracyM: z.number().min(0) })),
});

export type Trace = z.infer<typeof traceSchema>;

interface AlarmOnset {
  atS: number;
  alarm: AlarmKind;
}

/** Runs a watch that is armed at 0 s and never dismissed, until `endS`. */
export function replayTrace({ anchor, radiusM, endS, fixes }: Trace): AlarmOnset[] {
  const onsets: AlarmOnset[] = [];
  let state = startWatch({ anchor, radiusM }, 0);

  function setState(nextState: WatchState, atS: number): void {
    if (nextState.isDrifting && !state.isDrifting) onsets.push({ atS, alarm: 'drift' });
    if (nextState.gpsStatus === 'lost' && state.gpsStatus === 'ok') {
      onsets.push({ atS, alarm: 'gps_lost' });
    }
    state = nextState;
  }

  function expireGpsTimeout(): void {
    setState(applyTime(state, state.gpsDeadlineMs), state.gpsDeadlineMs / SECOND_MS);
  }

  for (const fix of fixes.filter(({ atS }) => atS <= endS).sort((a, b) => a.atS - b.atS)) {
    const timeMs = Math.round(fix.atS * SECOND_MS);
    if (state.gpsDeadlineMs < timeMs) expireGpsTimeout();
    setState(applyFix(state, fix, timeMs), fix.atS);
  }
  if (state.gpsDeadlineMs <= endS * SECOND_MS) expireGpsTimeout();
  return onsets;
}
