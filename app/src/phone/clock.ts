import type { Clock } from '../device/clock';

/** Uses standard globals only, so the browser entry passes in the same clock. */
export const systemClock: Clock = {
  now: () => Date.now(),
  getMonotonicMs: () => performance.now(),
  setTimeout(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
  setInterval(callback, intervalMs) {
    const timer = setInterval(callback, intervalMs);
    return () => clearInterval(timer);
  },
};
