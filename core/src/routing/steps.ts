/**
 * A computation that pauses after every short stretch of work. Its caller decides when to resume
 * it, and cancels it by never doing so.
 */
export type Steps<Result> = Generator<void, Result, void>;

/** Runs `steps` to the end without pausing. */
export function completeSteps<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}
