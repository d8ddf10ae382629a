/** `startMs` is inclusive and `endMs` exclusive. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

export function containsTime({ startMs, endMs }: TimeRange, timeMs: number): boolean {
  return timeMs >= startMs && timeMs < endMs;
}

export function padTimeRange({ startMs, endMs }: TimeRange, paddingMs: number): TimeRange {
  return { startMs: startMs - paddingMs, endMs: endMs + paddingMs };
}

/** Returns null when the ranges do not overlap. */
export function intersectTimeRanges(first: TimeRange, second: TimeRange): TimeRange | null {
  const startMs = Math.max(first.startMs, second.startMs);
  const endMs = Math.min(first.endMs, second.endMs);
  return startMs < endMs ? { startMs, endMs } : null;
}
