import type { RegionPack } from '@fishing-chart/core/api/catalogue';
import { formatMegabytes } from '@fishing-chart/core/format/fileSize';
import { SECOND_MS } from '@fishing-chart/core/time/durations';
import { observable, runInAction } from 'mobx';
import { z } from 'zod';
import type { KeyValueStore } from '../../data/KeyValueStore';
import { UserFacingError } from '../../data/UserFacingError';
import type { CancelTimer } from '../../device/clock';
import type { Device } from '../../device/device';
import { CatalogueUpdater } from './CatalogueUpdater';
import { downloadRecordSchema, PackDownload, type DownloadContext } from './PackDownload';
import { getPackId, isRegionPack, type Pack } from './packFiles';
import type { PackLibrary } from './PackLibrary';

type QueueDevice = DownloadContext['device'] & Pick<Device, 'lifecycle'>;

const QUEUE_KEY = 'download_queue';
const FREE_SPACE_FACTOR = 1.2;
/** Longer than Android's 30 s read timeout, which ends a transfer without any callback. */
const STALL_TIMEOUT_MS = 45 * SECOND_MS;

/**
 * The packs that the user has asked for. Every file is handed to the platform at once, because a
 * suspended app cannot start the next one; the platform runs them in order.
 */
export class DownloadQueue {
  readonly catalogueUpdater: CatalogueUpdater;

  private readonly downloadsById = observable.map<string, PackDownload>([], { deep: false });
  private readonly context: DownloadContext;
  private cancelStallTimer: CancelTimer | undefined;

  private constructor(
    private readonly device: QueueDevice,
    private readonly keyValues: KeyValueStore,
    private readonly packs: PackLibrary,
  ) {
    this.catalogueUpdater = new CatalogueUpdater(device, packs);
    this.context = {
      device,
      isServerReachable: () => this.catalogueUpdater.refreshCatalogue(),
      onActivity: () => this.restartStallTimer(),
      onVerified: (download) => this.installPack(download.pack),
      onFailed: () => this.releaseStorage(),
    };
  }

  /** Resumes the downloads that were under way when the app last ran. */
  static async open(
    device: QueueDevice,
    keyValues: KeyValueStore,
    packs: PackLibrary,
  ): Promise<DownloadQueue> {
    const queue = new DownloadQueue(device, keyValues, packs);
    for (const record of (await keyValues.get(QUEUE_KEY, z.array(downloadRecordSchema))) ?? []) {
      const download = queue.addDownload(new PackDownload(queue.context, record));
      if (record.state !== 'paused' && record.state !== 'failed') await download.start();
    }
    device.network.watchConnectivity((isConnected) => {
      if (isConnected) queue.retryWaitingDownloads();
    });
    // On leaving the foreground too: timers stop there, and only the platform can wait for signal.
    device.lifecycle.watchForeground(() => queue.retryWaitingDownloads());
    return queue;
  }

  get downloads(): PackDownload[] {
    return [...this.downloadsById.values()];
  }

  getDownload(pack: Pack): PackDownload | undefined {
    return this.downloadsById.get(getPackId(pack));
  }

  /** Queues `pack`, and with it the catalogue's base pack if that is not the installed one. */
  async enqueuePack(pack: Pack): Promise<void> {
    const freeBytes = await this.device.files.getFreeBytes();
    const base = this.packs.catalogue?.base;
    const needsBase = isRegionPack(pack) && base && base.version !== this.packs.basePack?.version;
    const newPacks = (needsBase ? [pack, base] : [pack]).filter((each) => !this.isPending(each));
    this.checkFreeSpace(newPacks, freeBytes);

    const downloads = newPacks.map((newPack) =>
      this.addDownload(
        new PackDownload(this.context, { pack: newPack, state: 'queued', receivedBytesByFile: {} }),
      ),
    );
    await Promise.all([this.saveQueue(), ...downloads.map((download) => download.start())]);
  }

  async pauseDownload(pack: Pack): Promise<void> {
    await Promise.all([this.getDownload(pack)?.pause(), this.saveQueue()]);
  }

  async resumeDownload(pack: Pack): Promise<void> {
    await Promise.all([this.getDownload(pack)?.start(), this.saveQueue()]);
  }

  /** Discards what was received. An installed version of the pack stays. */
  async cancelDownload(pack: Pack): Promise<void> {
    await this.getDownload(pack)?.cancel();
    await this.removeDownload(pack);
  }

  async deleteRegion(region: RegionPack): Promise<void> {
    await this.getDownload(region)?.cancel();
    await this.packs.uninstallRegion(region.id);
    await this.removeDownload(region);
  }

  private get pendingDownloads(): PackDownload[] {
    return this.downloads.filter((download) => download.state !== 'failed');
  }

  private isPending(pack: Pack): boolean {
    const download = this.getDownload(pack);
    return download !== undefined && download.state !== 'failed';
  }

  private checkFreeSpace(newPacks: Pack[], freeBytes: number): void {
    let requiredBytes = 0;
    for (const pack of newPacks) requiredBytes += FREE_SPACE_FACTOR * pack.sizeBytes;
    for (const { pack, receivedBytes } of this.pendingDownloads) {
      requiredBytes += FREE_SPACE_FACTOR * pack.sizeBytes - receivedBytes;
    }
    if (freeBytes >= requiredBytes) return;
    const shortfall = formatMegabytes(requiredBytes - freeBytes);
    throw new UserFacingError(
      `Not enough space. Free up ${shortfall} on this phone, then try again.`,
    );
  }

  private addDownload(download: PackDownload): PackDownload {
    runInAction(() => this.downloadsById.set(getPackId(download.pack), download));
    return download;
  }

  private async removeDownload(pack: Pack): Promise<void> {
    runInAction(() => this.downloadsById.delete(getPackId(pack)));
    await this.releaseStorage();
  }

  private async installPack(pack: Pack): Promise<void> {
    await (isRegionPack(pack) ? this.packs.installRegion(pack) : this.packs.installBasePack(pack));
    await this.removeDownload(pack);
  }

  /** Files go first: on a full disk, the database cannot be written until they are gone. */
  private async releaseStorage(): Promise<void> {
    await this.packs.removeUnusedFiles(() => this.pendingDownloads.map(({ pack }) => pack));
    await this.saveQueue();
  }

  private saveQueue(): Promise<void> {
    const records = this.downloads.map((download) => download.toRecord());
    return this.keyValues.set(QUEUE_KEY, records);
  }

  private retryWaitingDownloads(): void {
    this.restartStallTimer();
    for (const download of this.downloads) download.skipRetryDelay();
  }

  /** One timer serves the whole queue, since a transfer that is waiting its turn has not stalled. */
  private restartStallTimer(): void {
    this.cancelStallTimer?.();
    this.cancelStallTimer = this.device.clock.setTimeout(() => {
      // Android does not let a background app start a transfer again.
      if (!this.device.lifecycle.isForeground()) return;
      for (const download of this.downloads) {
        download
          .interruptAttempt()
          .catch((error: unknown) => this.device.crashReporter.reportError(error));
      }
    }, STALL_TIMEOUT_MS);
  }
}
