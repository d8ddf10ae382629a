import type { BasePackContents } from '@fishing-chart/core/base/basePack';
import type { Files } from '../../device/files';
import type { PackLibrary } from './PackLibrary';

/** Decodes one file of the installed base pack on first use, and again after the pack changes. */
export class BasePackReader<Content> {
  private cache: { path: string; content: Promise<Content> } | null = null;

  constructor(
    private readonly packs: Pick<PackLibrary, 'basePack'>,
    private readonly files: Pick<Files, 'readBytes'>,
    private readonly fileKey: keyof BasePackContents<string>,
    private readonly decode: (bytes: Uint8Array) => Content,
  ) {}

  /** Resolves to null when no installed base pack has the file. A failed read is not cached. */
  async readContent(): Promise<Content | null> {
    const path = this.packs.basePack?.paths[this.fileKey];
    if (!path) return null;
    if (this.cache?.path !== path) {
      this.cache = { path, content: this.files.readBytes(path).then(this.decode) };
    }
    try {
      return await this.cache.content;
    } catch (error) {
      this.cache = null;
      throw error;
    }
  }
}
