import type { Trip } from '../api/trip';
import { listBitePeriods } from '../bite/bitePeriods';
import type { Position } from '../geo/position';
import type { TidePhase, TideTable } from '../tides/TideTable';
import { HOUR_MS, MINUTE_MS } from '../time/durations';
import { intersectTimeRanges, type TimeRange } from '../time/timeRange';

/** A stretch of time on the water. */
export interface Outing extends TimeRange {
  position: Position;
}

const TIDE_SAMPLE_INTERVAL_MS = 5 * MINUTE_MS;

function addDuration<Key>(hoursByKey: Map<Key, number>, key: Key, durationMs: number): void {
  hoursByKey.set(key, (hoursByKey.get(key) ?? 0) + durationMs / HOUR_MS);
}

/** The parts of `trips` within `range`. Time that two devices both recorded counts once. */
export function listOutings(
  trips: readonly Pick<Trip, 'startedAtMs' | 'endedAtMs' | 'startPosition'>[],
  range: TimeRange,
): Outing[] {
  const outings: Outing[] = [];
  let remaining = range;
  for (const trip of [...trips].sort((a, b) => a.startedAtMs - b.startedAtMs)) {
    const part = intersectTimeRanges(
      { startMs: trip.startedAtMs, endMs: trip.endedAtMs },
      remaining,
    );
    if (!part || !trip.startPosition) continue;
    outings.push({ ...part, position: trip.startPosition });
    remaining = { startMs: part.endMs, endMs: range.endMs };
  }
  return outings;
}

/** Omits time that `table` does not cover. */
export function getHoursByTidePhase(range: TimeRange, table: TideTable): Map<TidePhase, number> {
  const hoursByPhase = new Map<TidePhase, number>();
  for (let startMs = range.startMs; startMs < range.endMs; startMs += TIDE_SAMPLE_INTERVAL_MS) {
    const durationMs = Math.min(TIDE_SAMPLE_INTERVAL_MS, range.endMs - startMs);
    const state = table.getState(startMs + durationMs / 2);
    if (state) addDuration(hoursByPhase, state.phase, durationMs);
  }
  return hoursByPhase;
}

/** Rating 0 is the time between bite periods. */
export function getHoursByBiteRating(outing: Outing): Map<number, number> {
  const hoursByRating = new Map<number, number>();
  let unratedMs = outing.endMs - outing.startMs;
  for (const period of listBitePeriods(outing.position, outing)) {
    const overlapMs =
      Math.min(period.endMs, outing.endMs) - Math.max(period.startMs, outing.startMs);
    addDuration(hoursByRating, period.rating, overlapMs);
    unratedMs -= overlapMs;
  }
  addDuration(hoursByRating, 0, unratedMs);
  return hoursByRating;
}

export function sumHours<Key>(parts: readonly Map<Key, number>[]): Map<Key, number> {
  const total = new Map<Key, number>();
  for (const part of parts) part.forEach((hours, key) => addDuration(total, key, hours * HOUR_MS));
  return total;
}
