import { MINUTE_MS } from '@fishing-chart/core/time/durations';
import { reaction } from 'mobx';
import type { Device } from '../../device/device';
import type { Unsubscribe } from '../../device/subscription';
import type { ApiClient } from '../ApiClient';
import type { RecordStore } from '../records/RecordStore';
import type { Noun } from '../records/recordTable';
import { OutboxQueue, type QueueHandler } from './OutboxQueue';
import { RecordSynchronizer } from './RecordSynchronizer';
import { RetryLoop } from './RetryLoop';
import { SyncApi } from './SyncApi';

type SyncDevice = Pick<Device, 'clock' | 'crashReporter' | 'lifecycle' | 'network'>;

const POLL_INTERVAL_MS = MINUTE_MS;

/** Decides when to sync. Records share one loop; each queue has its own, so none delays another. */
export class SyncEngine {
  private readonly recordLoop: RetryLoop;
  private readonly queues = new Map<string, { noun: Noun; loop: RetryLoop }>();
  private readonly restoreListeners = new Set<() => void>();
  private subscriptions: Unsubscribe[] = [];

  constructor(
    private readonly device: SyncDevice,
    private readonly store: RecordStore,
    api: ApiClient,
    private readonly session: { needsSignIn: boolean },
  ) {
    const synchronizer = new RecordSynchronizer(store, new SyncApi(api, device.clock), () =>
      this.restoreListeners.forEach((listener) => listener()),
    );
    this.recordLoop = new RetryLoop(device, () => synchronizer.runRound());
  }

  /** Observable. */
  get isSyncing(): boolean {
    return this.loops.some((loop) => loop.isRunning);
  }

  /** Observable. Why a loop's latest run failed, or null if none did. */
  get lastError(): unknown {
    return this.loops.find((loop) => loop.lastError)?.lastError ?? null;
  }

  /** What users call the outbox entries of `kind`. */
  getNoun(kind: string): Noun | undefined {
    return this.queues.get(kind)?.noun ?? this.store.getPresentation(kind)?.noun;
  }

  openQueue<Payload, Reply = void>(
    handler: QueueHandler<Payload, Reply>,
  ): OutboxQueue<Payload, Reply> {
    const queue = new OutboxQueue(this.store, handler);
    const loop = new RetryLoop(this.device, () => queue.sendAll());
    this.queues.set(handler.kind, { noun: handler.noun, loop });
    return queue;
  }

  /** Reports that the server has been restored from a backup, and may have lost queued sends. */
  watchServerRestore(listener: () => void): Unsubscribe {
    this.restoreListeners.add(listener);
    return () => this.restoreListeners.delete(listener);
  }

  /** Call it once every collection and queue is open. */
  start(): void {
    const { clock, lifecycle, network } = this.device;
    const runIf = (condition: boolean) => {
      if (condition) void this.syncNow();
    };
    this.subscriptions = [
      this.store.watchCommits(({ enqueuedKinds }) => {
        for (const kind of enqueuedKinds)
          (this.queues.get(kind)?.loop ?? this.recordLoop).requestRun();
      }),
      clock.setInterval(() => {
        if (lifecycle.isForeground()) this.recordLoop.requestRun();
      }, POLL_INTERVAL_MS),
      lifecycle.watchForeground(runIf),
      network.watchConnectivity(runIf),
      reaction(() => !this.session.needsSignIn, runIf),
    ];
    void this.syncNow();
  }

  /** Call it before closing the database. It does not wait for the network. */
  stop(): void {
    for (const unsubscribe of this.subscriptions) unsubscribe();
    for (const loop of this.loops) loop.stop();
  }

  /** Skips any backoff. It does not reject: see `lastError`. */
  async syncNow(): Promise<void> {
    await Promise.all(this.loops.map((loop) => loop.runNow()));
  }

  /** Syncs the records or rejects. For a queue entry that needs its record on the server first. */
  async flushRecords(): Promise<void> {
    await this.recordLoop.runNow();
    if (this.recordLoop.lastError) throw this.recordLoop.lastError as Error;
  }

  private get loops(): RetryLoop[] {
    return [this.recordLoop, ...[...this.queues.values()].map(({ loop }) => loop)];
  }
}
