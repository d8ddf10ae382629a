import {
  PHOTO_SIZES,
  photoKeySchema,
  type EncodedPhoto,
  type PhotoKey,
  type PhotoSize,
} from '@fishing-chart/core/api/media';
import { MINUTE_MS } from '@fishing-chart/core/time/durations';
import { v4 as createUuid } from 'uuid';
import type { ApiClient } from '../../../data/ApiClient';
import type { Files } from '../../../device/files';
import { getAccountDirectory } from '../../account/accountStorage';

/** Allows for one bar of signal. */
export const PHOTO_TRANSFER_TIMEOUT_MS = 4 * MINUTE_MS;

/** The account's photo files. A photo that the phone lacks is downloaded once and kept. */
export class PhotoLibrary {
  private readonly downloadsByPath = new Map<string, Promise<void>>();

  constructor(
    private readonly files: Files,
    private readonly api: ApiClient,
    readonly userId: string,
  ) {}

  /** Stores a new photo and returns its id. It is kept only if a catch comes to refer to it. */
  async addPhoto(photo: EncodedPhoto): Promise<string> {
    const photoId = createUuid();
    for (const size of PHOTO_SIZES) {
      await this.files.writeBytes(this.getPath(photoId, size), photo[size]);
    }
    return photoId;
  }

  /** The other users whose photos are on this phone. */
  async listSenderIds(): Promise<string[]> {
    const ownerIds = await this.files.listDirectory(this.rootDirectory);
    return ownerIds.filter((ownerId) => ownerId !== this.userId);
  }

  async listPhotoIds(size: PhotoSize, ownerId = this.userId): Promise<Set<string>> {
    const names = await this.files.listDirectory(this.getDirectory(size, ownerId));
    return new Set(names.map((name) => name.replace('.jpg', '')));
  }

  /** Null if the user's photo is not on this phone. */
  async readLocalPhoto(photoId: string): Promise<Uint8Array | null> {
    const path = this.getPath(photoId, 'full');
    return (await this.files.exists(path)) ? this.files.readBytes(path) : null;
  }

  async removePhoto(photoId: string, ownerId = this.userId): Promise<void> {
    for (const size of PHOTO_SIZES) await this.files.remove(this.getPath(photoId, size, ownerId));
  }

  async loadUrl(key: PhotoKey, size: PhotoSize): Promise<string> {
    await this.ensureDownloaded(key, size);
    return this.files.getUrl(this.getPath(key.photoId, size, key.ownerId));
  }

  async ensureDownloaded(key: PhotoKey, size: PhotoSize): Promise<void> {
    // Another user's key arrives in a message, and becomes part of a path.
    const { photoId, ownerId } = photoKeySchema.parse(key);
    const path = this.getPath(photoId, size, ownerId);
    if (await this.files.exists(path)) return;

    const download =
      this.downloadsByPath.get(path) ??
      this.downloadPhoto(key, size, path).finally(() => this.downloadsByPath.delete(path));
    this.downloadsByPath.set(path, download);
    await download;
  }

  private async downloadPhoto(key: PhotoKey, size: PhotoSize, path: string): Promise<void> {
    const query = `ownerId=${key.ownerId}&photoId=${key.photoId}&size=${size}`;
    const bytes = await this.api.requestBytes({
      method: 'GET',
      path: `/media/catches/${key.catchId}?${query}`,
      timeoutMs: PHOTO_TRANSFER_TIMEOUT_MS,
    });
    // A file cut short under its final name would never be downloaded again.
    await this.files.writeBytes(`${path}.partial`, bytes);
    await this.files.move(`${path}.partial`, path);
  }

  private get rootDirectory(): string {
    return `${getAccountDirectory(this.userId)}/photos`;
  }

  private getDirectory(size: PhotoSize, ownerId = this.userId): string {
    return `${this.rootDirectory}/${ownerId}/${size}`;
  }

  private getPath(photoId: string, size: PhotoSize, ownerId?: string): string {
    return `${this.getDirectory(size, ownerId)}/${photoId}.jpg`;
  }
}
