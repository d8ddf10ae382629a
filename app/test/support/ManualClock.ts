import type { CancelTimer, Clock } from '../../src/device/clock';

interface Timer {
  dueMs: number;
  intervalMs: number | null;
  callback: () => void;
}

/** A clock that moves only when `advance` is called. */
export class ManualClock implements Clock {
  private readonly timers = new Set<Timer>();
  private wallClockOffsetMs = 0;

  constructor(private nowMs = Date.UTC(2027, 0, 8)) {}

  now(): number {
    return this.nowMs + this.wallClockOffsetMs;
  }

  getMonotonicMs(): number {
    return this.nowMs;
  }

  /** Changes only `now`, as when the user sets the phone's clock. */
  shiftWallClock(offsetMs: number): void {
    this.wallClockOffsetMs += offsetMs;
  }

  setTimeout(callback: () => void, delayMs: number): CancelTimer {
    return this.addTimer({ dueMs: this.nowMs + delayMs, intervalMs: null, callback });
  }

  setInterval(callback: () => void, intervalMs: number): CancelTimer {
    return this.addTimer({ dueMs: this.nowMs + intervalMs, intervalMs, callback });
  }

  /** Fires due timers in order, letting the promises that each one starts settle. */
  async advance(durationMs: number): Promise<void> {
    const endMs = this.nowMs + durationMs;
    for (;;) {
      await new Promise((resolve) => setImmediate(resolve));
      const [timer] = [...this.timers].sort((a, b) => a.dueMs - b.dueMs);
      if (!timer || timer.dueMs > endMs) break;
      this.nowMs = timer.dueMs;
      if (timer.intervalMs === null) this.timers.delete(timer);
      else timer.dueMs += timer.intervalMs;
      timer.callback();
    }
    this.nowMs = endMs;
  }

  private addTimer(timer: Timer): CancelTimer {
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }
}
