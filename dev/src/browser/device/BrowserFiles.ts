import type { Files } from '@fishing-chart/app/device/files';
import { getAssetUrl } from '../assetUrl';
import type { PhoneStorage } from '../PhoneStorage';
import type { Simulator } from '../Simulator';

function splitPath(path: string): { directoryPath: string; name: string } {
  const separatorIndex = path.lastIndexOf('/');
  return { directoryPath: path.slice(0, separatorIndex + 1), name: path.slice(separatorIndex + 1) };
}

function ignoreNotFound(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

/** `Files` on the origin private file system. */
export class BrowserFiles implements Files {
  constructor(
    private readonly storage: PhoneStorage,
    private readonly simulator: Simulator,
  ) {}

  async getFile(path: string): Promise<File> {
    const { directoryPath, name } = splitPath(path);
    const directory = await this.getDirectory(directoryPath);
    return (await directory.getFileHandle(name)).getFile();
  }

  async readBytes(path: string): Promise<Uint8Array<ArrayBuffer>> {
    return new Uint8Array(await (await this.getFile(path)).arrayBuffer());
  }

  writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    return this.write(path, bytes, { keepExistingData: false });
  }

  appendBytes(path: string, bytes: Uint8Array): Promise<void> {
    return this.write(path, bytes, { keepExistingData: true });
  }

  async exists(path: string): Promise<boolean> {
    const { directoryPath, name } = splitPath(path);
    return (await this.listDirectory(directoryPath)).includes(name);
  }

  async listDirectory(path: string): Promise<string[]> {
    const directory = await this.getDirectory(path).catch(ignoreNotFound);
    const names = [];
    for await (const name of directory?.keys() ?? []) names.push(name);
    return names;
  }

  async move(sourcePath: string, destinationPath: string): Promise<void> {
    const source = await this.getFile(sourcePath);
    const destination = await this.createFile(destinationPath);
    await source.stream().pipeTo(await destination.createWritable());
    await this.remove(sourcePath);
  }

  async remove(path: string): Promise<void> {
    const { directoryPath, name } = splitPath(path);
    const directory = await this.getDirectory(directoryPath).catch(ignoreNotFound);
    await directory?.removeEntry(name, { recursive: true }).catch(ignoreNotFound);
  }

  async copyAsset(assetPath: string, destinationPath: string): Promise<void> {
    const response = await fetch(getAssetUrl(assetPath));
    if (!response.ok) throw new Error(`Asset ${assetPath} returned HTTP ${response.status}.`);
    await this.writeBytes(destinationPath, new Uint8Array(await response.arrayBuffer()));
  }

  async computeSha256(path: string): Promise<string> {
    const digest = new Uint8Array(
      await crypto.subtle.digest('SHA-256', await this.readBytes(path)),
    );
    return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
  }

  getFreeBytes(): Promise<number> {
    return Promise.resolve(this.simulator.state.freeBytes);
  }

  async getUrl(path: string): Promise<string> {
    return URL.createObjectURL(await this.getFile(path));
  }

  private async write(
    path: string,
    bytes: Uint8Array,
    options: { keepExistingData: boolean },
  ): Promise<void> {
    if (bytes.length > this.simulator.state.freeBytes) {
      throw new Error(`ENOSPC: no space left on device for ${path}.`);
    }
    const handle = await this.createFile(path);
    const position = options.keepExistingData ? (await handle.getFile()).size : 0;
    const stream = await handle.createWritable(options);
    await stream.write({ type: 'write', position, data: bytes as Uint8Array<ArrayBuffer> });
    await stream.close();
  }

  private async createFile(path: string): Promise<FileSystemFileHandle> {
    const { directoryPath, name } = splitPath(path);
    const directory = await this.getDirectory(directoryPath, { create: true });
    return directory.getFileHandle(name, { create: true });
  }

  private async getDirectory(
    path: string,
    options?: FileSystemGetDirectoryOptions,
  ): Promise<FileSystemDirectoryHandle> {
    let directory = await this.storage.getDirectory();
    for (const name of path.split('/').filter(Boolean)) {
      directory = await directory.getDirectoryHandle(name, options);
    }
    return directory;
  }
}
