import { action, autorun, makeObservable, observable, observableRef } from 'mobx';
import type { CrashReporter } from '../device/crashReporter';
import type { Unsubscribe } from '../device/subscription';

/**
 * Holds the latest result of `query`. While started, it runs again whenever an observable that it
 * read before its first `await` changes.
 */
export class LiveQuery<Result> {
  /** Null until the first result. It is kept while a newer one loads, so a list does not flash. */
  result: Result | null = null;
  hasFailed = false;

  private runCount = 0;

  constructor(
    private readonly query: () => Promise<Result>,
    private readonly crashReporter: CrashReporter,
  ) {
    makeObservable(this, { result: observableRef, hasFailed: observable });
  }

  start(): Unsubscribe {
    return autorun(() => void this.run());
  }

  run(): Promise<void> {
    const runNumber = ++this.runCount;
    return this.query().then(
      action((result: Result) => {
        if (runNumber !== this.runCount) return;
        this.result = result;
        this.hasFailed = false;
      }),
      action((error: unknown) => {
        this.crashReporter.reportError(error);
        if (runNumber === this.runCount) this.hasFailed = true;
      }),
    );
  }
}
