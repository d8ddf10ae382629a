export type CancelTimer = () => void;

export interface Clock {
  /** Epoch milliseconds. The user can set the phone's clock, so it may be wrong or jump. */
  now(): number;
  /** For measuring durations: it never jumps. Its origin differs between launches. */
  getMonotonicMs(): number;
  setTimeout(callback: () => void, delayMs: number): CancelTimer;
  setInterval(callback: () => void, intervalMs: number): CancelTimer;
}
