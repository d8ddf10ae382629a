import { DAY_MS, HOUR_MS } from '@fishing-chart/core/time/durations';
import type { TimeRange } from '@fishing-chart/core/time/timeRange';
import { action, computed, computedStruct, makeObservable, observable } from 'mobx';
import type { Clock } from '../../device/clock';

const TIMELINE_DURATION_MS = 5 * DAY_MS;

/** The time that the Conditions timeline and the chart's slider share. */
export class TimeSelection {
  nowMs: number;
  private chosenTimeMs = 0;

  constructor(private readonly clock: Clock) {
    this.nowMs = clock.now();
    makeObservable<this, 'chosenTimeMs'>(this, {
      nowMs: observable,
      chosenTimeMs: observable,
      range: computedStruct,
      timeMs: computed,
      isNow: computed,
      updateNow: action,
      selectTime: action,
    });
  }

  /** Five days from the start of the current hour. */
  get range(): TimeRange {
    const startMs = Math.floor(this.nowMs / HOUR_MS) * HOUR_MS;
    return { startMs, endMs: startMs + TIMELINE_DURATION_MS };
  }

  /** Follows the clock once the chosen time has passed. */
  get timeMs(): number {
    return Math.min(Math.max(this.chosenTimeMs, this.nowMs), this.range.endMs);
  }

  get isNow(): boolean {
    return this.timeMs === this.nowMs;
  }

  updateNow(): void {
    this.nowMs = this.clock.now();
  }

  selectTime(timeMs: number): void {
    this.chosenTimeMs = timeMs;
  }

  /** Selects the next or the previous whole hour. */
  stepHour(direction: 1 | -1): void {
    const roundHours = direction === 1 ? Math.floor : Math.ceil;
    this.selectTime((roundHours(this.timeMs / HOUR_MS) + direction) * HOUR_MS);
  }
}
