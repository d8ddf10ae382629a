import type { Steps } from '@fishing-chart/core/routing/steps';
import type { Clock } from '../../device/clock';

/** Half of a 16 ms frame, which leaves room for the step that overruns it. */
const SLICE_MS = 8;

/** Runs `steps`, yielding to the event loop between slices. Resolves to null once aborted. */
export async function runInSlices<Result>(
  steps: Steps<Result>,
  clock: Clock,
  signal: AbortSignal,
): Promise<Result | null> {
  while (!signal.aborted) {
    const startMs = clock.now();
    // The clock can also jump backward.
    while (Math.abs(clock.now() - startMs) < SLICE_MS) {
      const step = steps.next();
      if (step.done) return step.value;
    }
    await new Promise<void>((resolve) => clock.setTimeout(resolve, 0));
  }
  return null;
}
