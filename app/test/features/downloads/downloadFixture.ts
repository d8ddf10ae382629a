import { CATALOGUE_FORMAT_VERSION, type RegionPack } from '@fishing-chart/core/api/catalogue';
import { createHash } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { KeyValueStore } from '../../../src/data/KeyValueStore';
import type { Downloads, TransferListener, TransferRequest } from '../../../src/device/downloads';
import { DownloadQueue } from '../../../src/features/downloads/DownloadQueue';
import type { Pack } from '../../../src/features/downloads/packFiles';
import { PackLibrary } from '../../../src/features/downloads/PackLibrary';
import { getPackStatus } from '../../../src/features/downloads/packStatus';
import { ManualClock } from '../../support/ManualClock';
import { MemoryFiles } from '../../support/MemoryFiles';
import { openMemoryDatabase } from '../../support/nodeSql';
import { createPositionDevice } from '../../support/positionDevice';

const FILE_SIZE_BYTES = 500_000;
const contentsByName = new Map<string, Buffer>();

function createPackFile(stem: string, version: string) {
  const content = Buffer.alloc(FILE_SIZE_BYTES, `${stem} ${version}`);
  const sha256 = createHash('sha256').update(content).digest('hex');
  const name = `${stem}.${sha256.slice(0, 16)}.bin`;
  contentsByName.set(name, content);
  return { name, sizeBytes: FILE_SIZE_BYTES, sha256 };
}

/** A region of 1 MB. Only its tiles differ between versions. */
export function createRegion(id: string, version = '1'): RegionPack {
  const files = {
    tiles: createPackFile(`${id}-tiles`, version),
    grid: createPackFile(`${id}-grid`, '1'),
  };
  const sizeBytes = 2 * FILE_SIZE_BYTES;
  return {
    id,
    name: id,
    version,
    credit: 'Test',
    bounds: [174, -37, 175, -36],
    dataDate: null,
    sizeBytes,
    files,
  };
}

export function createBasePack(version: string) {
  const files = {
    coastline: createPackFile('coastline', version),
    places: createPackFile('places', version),
    closedAreas: createPackFile('closed-areas', version),
  };
  return { version, credit: 'Test', sizeBytes: 3 * FILE_SIZE_BYTES, files };
}

/** A platform downloader whose transfers move only when the test says so. */
class ManualDownloads implements Downloads {
  readonly transfers = new Map<
    string,
    TransferRequest & TransferListener & { isPaused: boolean }
  >();

  constructor(private readonly files: MemoryFiles) {}

  get activeTransfers() {
    return [...this.transfers.values()].filter((transfer) => !transfer.isPaused);
  }

  async startTransfer(request: TransferRequest, listener: TransferListener) {
    this.transfers.set(request.id, { ...request, ...listener, isPaused: false });
  }

  async pauseTransfer(id: string) {
    if (this.transfers.has(id)) this.transfers.get(id).isPaused = true;
  }

  async cancelTransfer(id: string) {
    this.transfers.delete(id);
  }

  async deliverBytes(fraction: number, isCorrupt: boolean) {
    for (const transfer of this.activeTransfers) {
      const bytes = Buffer.from(
        contentsByName.get(transfer.id).subarray(0, fraction * FILE_SIZE_BYTES),
      );
      if (isCorrupt) bytes[100] ^= 1;
      await this.files.writeBytes(transfer.destinationPath, bytes);
      transfer.onProgress(bytes.length);
      if (fraction < 1) continue;
      this.transfers.delete(transfer.id);
      transfer.onDone();
    }
  }

  failTransfers() {
    for (const transfer of this.activeTransfers) {
      this.transfers.delete(transfer.id);
      transfer.onError();
    }
  }

  detachListeners() {
    for (const transfer of this.transfers.values()) {
      Object.assign(transfer, { onProgress() {}, onDone() {}, onError() {} });
    }
  }
}

/** The real library and queue on SQLite. Each action resolves once its effects have settled. */
export class DownloadFixture {
  readonly files = new MemoryFiles();
  readonly platform = new ManualDownloads(this.files);
  catalogue: object = { formatVersion: CATALOGUE_FORMAT_VERSION, regions: [] };
  clock: ManualClock;
  packs: PackLibrary;
  downloads: DownloadQueue;
  setForeground: (isForeground: boolean) => void;

  private hasSignal = true;
  private readonly events = new EventEmitter();
  private readonly database = openMemoryDatabase();

  async launchApp() {
    this.platform.detachListeners();
    this.events.removeAllListeners();
    const { device, clock, setForeground } = createPositionDevice(new ManualClock());
    Object.assign(this, { clock, setForeground });
    const network = {
      serverUrl: 'https://chart.example',
      fetch: async () =>
        this.hasSignal ? Response.json(this.catalogue) : Promise.reject(new TypeError()),
      watchConnectivity: (listener) => this.events.on('connectivity', listener),
    };
    const crashReporter = { reportError: (error) => Promise.reject(error) };
    const keyValues = await KeyValueStore.open(await this.database);
    this.packs = await PackLibrary.open(this.files, keyValues);
    const queueDevice = {
      ...device,
      crashReporter,
      network,
      files: this.files,
      downloads: this.platform,
    };
    this.downloads = await DownloadQueue.open(queueDevice, keyValues, this.packs);
    await clock.advance(0);
  }

  getStatus(pack: Pack) {
    return getPackStatus(this, pack);
  }

  async enqueuePack(pack: Pack) {
    await this.downloads.enqueuePack(pack);
    await this.clock.advance(0);
  }

  async installPack(pack: Pack) {
    await this.enqueuePack(pack);
    await this.deliverBytes(1);
  }

  async deliverBytes(fraction: number, { isCorrupt = false } = {}) {
    await this.platform.deliverBytes(fraction, isCorrupt);
    await this.clock.advance(0);
  }

  async failTransfers() {
    this.platform.failTransfers();
    await this.clock.advance(0);
  }

  async setSignal(hasSignal: boolean) {
    this.hasSignal = hasSignal;
    this.events.emit('connectivity', hasSignal);
    await this.clock.advance(0);
  }
}
