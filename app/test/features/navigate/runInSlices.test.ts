import { expect, it } from 'vitest';
import { runInSlices } from '../../../src/features/navigate/runInSlices';

/** One hundred steps of 3 ms each, on a clock that only they advance. */
function runSteps(onYield: (nowMs: number) => void, signal = new AbortController().signal) {
  let nowMs = 0;
  function* createSteps() {
    for (; nowMs < 300; nowMs += 3) yield;
    return 'done';
  }
  const clock = {
    now: () => nowMs,
    setTimeout(callback: () => void) {
      onYield(nowMs);
      setImmediate(callback);
    },
  };
  return runInSlices(createSteps(), clock, signal);
}

it('yields at least every 16 ms', async () => {
  const timesMs = [0];
  expect(await runSteps((nowMs) => timesMs.push(nowMs))).toBe('done');
  const slicesMs = timesMs.map((timeMs, index) => (timesMs[index + 1] ?? 300) - timeMs);
  expect(Math.max(...slicesMs)).toBeLessThanOrEqual(16);
});

it('stops when it is aborted', async () => {
  const controller = new AbortController();
  expect(await runSteps(() => controller.abort(), controller.signal)).toBeNull();
});
