import { MINUTE_MS, SECOND_MS } from '../time/durations';

/** 2, 4, 8, 16, 32, then 60 s. `failureCount` starts at 1. */
export function getRetryDelayMs(failureCount: number): number {
  return Math.min(2 ** failureCount * SECOND_MS, MINUTE_MS);
}
