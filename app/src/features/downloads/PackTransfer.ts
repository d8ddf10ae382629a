import type { PackFile } from '@fishing-chart/core/api/catalogue';
import type { Device } from '../../device/device';
import {
  getPartialPath,
  getUrlPath,
  getVerifiedPath,
  isFileIntact,
  listPackFiles,
  promotePartialFile,
  type Pack,
} from './packFiles';

export type TransferResult = 'verified' | 'corrupt' | 'interrupted';

/** One attempt to bring each file of a pack to its verified path. It starts on construction. */
export class PackTransfer {
  readonly result: Promise<TransferResult>;
  hasResult = false;

  private isInterrupted = false;
  /** For each transfer that the platform is running, the function that settles it. */
  private readonly settlersById = new Map<string, (isComplete: boolean) => void>();

  constructor(
    private readonly device: Pick<Device, 'crashReporter' | 'downloads' | 'files' | 'network'>,
    private readonly pack: Pack,
    private readonly onProgress: (file: PackFile, receivedBytes: number) => void,
  ) {
    this.result = this.fetchFiles();
  }

  /** Pauses the platform's transfers, and resolves once this attempt has stopped touching files. */
  async interrupt(): Promise<void> {
    this.isInterrupted = true;
    for (const [id, settleTransfer] of this.settlersById) {
      await this.device.downloads.pauseTransfer(id);
      settleTransfer(false);
    }
    await Promise.allSettled([this.result]);
  }

  private async fetchFiles(): Promise<TransferResult> {
    const results = await Promise.all(listPackFiles(this.pack).map((file) => this.fetchFile(file)));
    this.hasResult = true;
    if (results.includes('corrupt')) return 'corrupt';
    return results.includes('interrupted') ? 'interrupted' : 'verified';
  }

  private async fetchFile(file: PackFile): Promise<TransferResult> {
    const { downloads, files } = this.device;
    // The file may be unchanged since the installed version, or have finished while the app was closed.
    const isAlreadyPresent =
      (await isFileIntact(files, getVerifiedPath(file), file)) ||
      (await promotePartialFile(files, file));
    if (isAlreadyPresent) {
      await downloads.cancelTransfer(file.name);
    } else if (!(await this.transferFile(file))) {
      return 'interrupted';
    } else if (!(await promotePartialFile(files, file))) {
      await files.remove(getPartialPath(file));
      this.onProgress(file, 0);
      return 'corrupt';
    }
    this.onProgress(file, file.sizeBytes);
    return 'verified';
  }

  /** Resolves to whether the platform received the whole file. */
  private async transferFile(file: PackFile): Promise<boolean> {
    if (this.isInterrupted) return false;
    const { crashReporter, downloads, network } = this.device;
    const url = network.serverUrl + getUrlPath(file.name);
    const request = {
      id: file.name,
      url,
      sizeBytes: file.sizeBytes,
      destinationPath: getPartialPath(file),
    };
    return new Promise((resolve) => {
      const settleTransfer = (isComplete: boolean) => {
        this.settlersById.delete(request.id);
        resolve(isComplete);
      };
      this.settlersById.set(request.id, settleTransfer);
      downloads
        .startTransfer(request, {
          onProgress: (receivedBytes) => this.onProgress(file, receivedBytes),
          onDone: () => settleTransfer(true),
          onError: () => settleTransfer(false),
        })
        .catch((error: unknown) => {
          crashReporter.reportError(error);
          settleTransfer(false);
        });
    });
  }
}
