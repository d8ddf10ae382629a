import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Files } from '../../src/device/files';

/** `Files` on a disk of `capacityBytes`, with the app's real assets. */
export class MemoryFiles implements Files {
  capacityBytes = 1e9;
  readonly contents = new Map<string, Uint8Array>();

  async readBytes(path: string) {
    const bytes = this.contents.get(path);
    if (!bytes) throw new Error(`ENOENT: ${path}`);
    return bytes;
  }

  async writeBytes(path: string, bytes: Uint8Array) {
    const addedBytes = bytes.length - (this.contents.get(path)?.length ?? 0);
    if (addedBytes > (await this.getFreeBytes())) throw new Error(`ENOSPC: ${path}`);
    this.contents.set(path, bytes);
  }

  async appendBytes(path: string, bytes: Uint8Array) {
    await this.writeBytes(path, Buffer.concat([this.contents.get(path) ?? Buffer.alloc(0), bytes]));
  }

  async exists(path: string) {
    return this.contents.has(path);
  }

  async listDirectory(path: string) {
    const names = this.listDescendants(path).map((key) => key.slice(path.length + 1).split('/')[0]);
    return [...new Set(names)];
  }

  async move(sourcePath: string, destinationPath: string) {
    this.contents.set(destinationPath, await this.readBytes(sourcePath));
    this.contents.delete(sourcePath);
  }

  async remove(path: string) {
    for (const key of [path, ...this.listDescendants(path)]) this.contents.delete(key);
  }

  async copyAsset(assetPath: string, destinationPath: string) {
    await this.writeBytes(
      destinationPath,
      await readFile(join(__filename, '../../../assets', assetPath)),
    );
  }

  async computeSha256(path: string) {
    return createHash('sha256')
      .update(await this.readBytes(path))
      .digest('hex');
  }

  async getFreeBytes() {
    return [...this.contents.values()].reduce(
      (free, bytes) => free - bytes.length,
      this.capacityBytes,
    );
  }

  async getUrl(path: string) {
    return `memory://${path}`;
  }

  private listDescendants(path: string) {
    return [...this.contents.keys()].filter((key) => key.startsWith(`${path}/`));
  }
}
