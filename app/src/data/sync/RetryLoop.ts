import { getRetryDelayMs } from '@fishing-chart/core/sync/backoff';
import { makeObservable, observable, observableRef, runInAction } from 'mobx';
import type { CancelTimer } from '../../device/clock';
import type { Device } from '../../device/device';
import { RefusedError, SignInRequiredError, UnreachableError } from '../apiErrors';

const EXPECTED_ERRORS = [RefusedError, SignInRequiredError, UnreachableError];

/** Runs `work` on request, one run at a time, and retries it with backoff until it succeeds. */
export class RetryLoop {
  isRunning = false;
  /** Why the latest run failed, or null if it succeeded. */
  lastError: unknown = null;

  private failureCount = 0;
  private isStopped = false;
  private cancelRetry: CancelTimer | null = null;
  private latestRun: Promise<void> = Promise.resolve();
  private hasQueuedRun = false;

  constructor(
    private readonly device: Pick<Device, 'clock' | 'crashReporter'>,
    private readonly work: () => Promise<void>,
  ) {
    makeObservable(this, { isRunning: observable, lastError: observableRef });
  }

  /** Signals new work. It does not shorten a backoff. */
  requestRun(): void {
    if (!this.cancelRetry) void this.runNow();
  }

  /** Skips any backoff. Resolves when a run that starts after this call has succeeded or failed. */
  runNow(): Promise<void> {
    if (!this.hasQueuedRun) {
      this.hasQueuedRun = true;
      this.latestRun = this.latestRun.then(() => this.runOnce());
    }
    return this.latestRun;
  }

  /** A run in progress ends, unreported, when it next uses the closed database. */
  stop(): void {
    this.isStopped = true;
    this.cancelRetry?.();
  }

  private async runOnce(): Promise<void> {
    this.hasQueuedRun = false;
    if (this.isStopped) return;
    this.cancelRetry?.();
    this.cancelRetry = null;
    runInAction(() => (this.isRunning = true));
    const error = await this.work().then(
      () => null,
      (error: unknown) => error,
    );
    runInAction(() => {
      this.isRunning = false;
      this.lastError = error;
    });
    this.failureCount = error ? this.failureCount + 1 : 0;
    if (error && !this.isStopped) this.handleFailure(error);
  }

  private handleFailure(error: unknown): void {
    const { clock, crashReporter } = this.device;
    if (!EXPECTED_ERRORS.some((type) => error instanceof type)) crashReporter.reportError(error);
    if (error instanceof SignInRequiredError) return;
    this.cancelRetry = clock.setTimeout(
      () => void this.runNow(),
      getRetryDelayMs(this.failureCount),
    );
  }
}
