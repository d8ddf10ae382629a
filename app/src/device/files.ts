/**
 * The app's durable storage, excluded from cloud backups. Paths are relative, because iOS moves
 * the app's container on update. Methods that write create parent directories and overwrite.
 */
export interface Files {
  readBytes(path: string): Promise<Uint8Array>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  exists(path: string): Promise<boolean>;
  /** Entry names; empty when the directory is missing. */
  listDirectory(path: string): Promise<string[]>;
  move(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file or a directory tree. Removing a missing path succeeds. */
  remove(path: string): Promise<void>;
  /** Copies a file that ships with the app. `assetPath` is relative to `app/assets`. */
  copyAsset(assetPath: string, destinationPath: string): Promise<void>;
  /** Lower-case hexadecimal. */
  computeSha256(path: string): Promise<string>;
  getFreeBytes(): Promise<number>;
  /** A URL from which an `Image` can load the file. */
  getUrl(path: string): Promise<string>;
}
