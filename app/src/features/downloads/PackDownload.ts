import { catalogueSchema, type PackFile } from '@fishing-chart/core/api/catalogue';
import { getRetryDelayMs } from '@fishing-chart/core/sync/backoff';
import { action, computed, makeObservable, observable, observableRef } from 'mobx';
import { z } from 'zod';
import type { CancelTimer } from '../../device/clock';
import type { Device } from '../../device/device';
import { listPackFiles, type Pack } from './packFiles';
import { PackTransfer, type TransferResult } from './PackTransfer';

const FAILURES = ['storageFull', 'corrupt', 'unavailable'] as const;
const MAX_CORRUPT_ATTEMPTS = 2;
/** Counts only attempts that received nothing while the server was reachable. */
const MAX_EMPTY_ATTEMPTS = 5;

export const downloadRecordSchema = z.object({
  pack: z.union([catalogueSchema.shape.regions.element, catalogueSchema.shape.base.unwrap()]),
  state: z.enum(['queued', 'downloading', 'waiting', 'paused', 'failed']),
  failure: z.enum(FAILURES).optional(),
  receivedBytesByFile: z.record(z.string(), z.number()),
});

type DownloadRecord = z.infer<typeof downloadRecordSchema>;
export type DownloadState = DownloadRecord['state'];
export type DownloadFailure = (typeof FAILURES)[number];

export interface DownloadContext {
  device: Pick<Device, 'clock' | 'crashReporter' | 'downloads' | 'files' | 'network'>;
  isServerReachable(): Promise<boolean>;
  onActivity(): void;
  onVerified(download: PackDownload): Promise<void>;
  onFailed(): Promise<void>;
}

/** Downloads one pack, retrying with backoff until it is verified, stopped or has failed. */
export class PackDownload {
  readonly pack: Pack;
  state: DownloadState;
  failure: DownloadFailure | undefined;

  private receivedBytesByFile: Record<string, number>;
  /** The current attempt. One that has been replaced or stopped must not act on its result. */
  private transfer: PackTransfer | null = null;
  private pendingStop: Promise<void> | undefined;
  private cancelRetry: CancelTimer | undefined;
  private retryCount = 0;
  private emptyAttemptCount = 0;
  private corruptAttemptCount = 0;

  constructor(
    private readonly context: DownloadContext,
    record: DownloadRecord,
  ) {
    this.pack = record.pack;
    this.state = record.state;
    this.failure = record.failure;
    this.receivedBytesByFile = record.receivedBytesByFile;
    makeObservable<this, 'receivedBytesByFile' | 'setState' | 'recordProgress'>(this, {
      state: observable,
      failure: observable,
      receivedBytesByFile: observableRef,
      receivedBytes: computed,
      setState: action,
      recordProgress: action,
    });
  }

  get receivedBytes(): number {
    return Object.values(this.receivedBytesByFile).reduce((sum, bytes) => sum + bytes, 0);
  }

  toRecord(): DownloadRecord {
    const { pack, state, failure, receivedBytesByFile } = this;
    return { pack, state, failure, receivedBytesByFile };
  }

  async start(): Promise<void> {
    this.setState('queued');
    await this.pendingStop;
    if (this.state === 'queued' && !this.transfer) this.startAttempt();
  }

  pause(): Promise<void> {
    this.setState('paused');
    return this.stopAttempt();
  }

  /** Stops for good and drops the platform's transfers. */
  async cancel(): Promise<void> {
    await this.pause();
    const { downloads } = this.context.device;
    for (const file of listPackFiles(this.pack)) await downloads.cancelTransfer(file.name);
  }

  skipRetryDelay(): void {
    if (this.state !== 'waiting' || !this.transfer?.hasResult) return;
    this.cancelRetry?.();
    this.startAttempt();
  }

  /** Ends the current attempt as if its connection had failed. */
  async interruptAttempt(): Promise<void> {
    await this.transfer?.interrupt();
  }

  private startAttempt(): void {
    const { device } = this.context;
    const reportError = (error: unknown) => device.crashReporter.reportError(error);
    this.context.onActivity();
    this.transfer = new PackTransfer(device, this.pack, (file, receivedBytes) =>
      this.recordProgress(file, receivedBytes),
    );
    this.settleAttempt(this.transfer)
      .catch((error: unknown) => {
        // Network faults are results, so an exception is a failed write.
        reportError(error);
        return this.fail('storageFull');
      })
      .catch(reportError);
  }

  private async settleAttempt(transfer: PackTransfer): Promise<void> {
    const result = await transfer.result;
    if (this.transfer !== transfer) return;
    if (result === 'verified') return this.context.onVerified(this);

    this.setState(result === 'corrupt' ? 'queued' : 'waiting');
    const failure = await this.diagnoseFailure(result);
    if (this.transfer !== transfer) return;
    if (failure) return this.fail(failure);

    const delayMs = getRetryDelayMs(++this.retryCount);
    this.cancelRetry = this.context.device.clock.setTimeout(() => this.startAttempt(), delayMs);
  }

  /** Returns null when another attempt may succeed. Lack of signal is never a failure. */
  private async diagnoseFailure(result: TransferResult): Promise<DownloadFailure | null> {
    const freeBytes = await this.context.device.files.getFreeBytes();
    if (freeBytes < this.pack.sizeBytes - this.receivedBytes) return 'storageFull';
    if (result === 'corrupt') {
      return ++this.corruptAttemptCount >= MAX_CORRUPT_ATTEMPTS ? 'corrupt' : null;
    }
    if (!(await this.context.isServerReachable())) return null;
    return ++this.emptyAttemptCount > MAX_EMPTY_ATTEMPTS ? 'unavailable' : null;
  }

  private async fail(failure: DownloadFailure): Promise<void> {
    await this.cancel();
    this.setState('failed', failure);
    await this.context.onFailed();
  }

  private async stopAttempt(): Promise<void> {
    this.cancelRetry?.();
    if (this.transfer) this.pendingStop = this.transfer.interrupt();
    this.transfer = null;
    await this.pendingStop;
  }

  private recordProgress(file: PackFile, receivedBytes: number): void {
    if (receivedBytes === (this.receivedBytesByFile[file.name] ?? 0)) return;
    this.receivedBytesByFile = { ...this.receivedBytesByFile, [file.name]: receivedBytes };
    if (!this.transfer) return;
    this.state = 'downloading';
    this.retryCount = 0;
    this.emptyAttemptCount = 0;
    this.context.onActivity();
  }

  private setState(state: DownloadState, failure?: DownloadFailure): void {
    this.state = state;
    this.failure = failure;
  }
}
