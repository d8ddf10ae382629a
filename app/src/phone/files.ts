import type * as FileSystem from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';
import type { Files } from '../device/files';
import type { PhonePlatform } from './platform';

/** The absolute directory that `Files` paths are relative to. */
export function getFilesDirectory(
  fileSystem: Pick<typeof FileSystem, 'DocumentDirectoryPath'>,
): string {
  return `${fileSystem.DocumentDirectoryPath}/files`;
}

export function createFiles(fileSystem: typeof FileSystem, platform: PhonePlatform): Files {
  const resolvePath = (path: string) => `${getFilesDirectory(fileSystem)}/${path}`;
  const exists = (path: string) => fileSystem.exists(resolvePath(path));

  async function remove(path: string): Promise<void> {
    if (await exists(path)) await fileSystem.unlink(resolvePath(path));
  }

  /** Creates the parent directory and returns the absolute path. */
  async function prepareDestination(path: string): Promise<string> {
    const absolutePath = resolvePath(path);
    const parentDirectory = absolutePath.slice(0, absolutePath.lastIndexOf('/'));
    await fileSystem.mkdir(parentDirectory, { NSURLIsExcludedFromBackupKey: true });
    return absolutePath;
  }

  return {
    exists,
    remove,
    async readBytes(path) {
      return toByteArray(await fileSystem.readFile(resolvePath(path), 'base64'));
    },
    async writeBytes(path, bytes) {
      await fileSystem.writeFile(await prepareDestination(path), fromByteArray(bytes), 'base64');
    },
    async appendBytes(path, bytes) {
      await fileSystem.appendFile(await prepareDestination(path), fromByteArray(bytes), 'base64');
    },
    async listDirectory(path) {
      return (await exists(path)) ? fileSystem.readdir(resolvePath(path)) : [];
    },
    async move(sourcePath, destinationPath) {
      // iOS refuses to move or copy onto an existing file.
      await remove(destinationPath);
      await fileSystem.moveFile(resolvePath(sourcePath), await prepareDestination(destinationPath));
    },
    async copyAsset(assetPath, destinationPath) {
      await remove(destinationPath);
      const destination = await prepareDestination(destinationPath);
      if (platform === 'android') await fileSystem.copyFileAssets(assetPath, destination);
      else await fileSystem.copyFile(`${fileSystem.MainBundlePath}/${assetPath}`, destination);
    },
    computeSha256: (path) => fileSystem.hash(resolvePath(path), 'sha256'),
    getFreeBytes: async () => (await fileSystem.getFSInfo()).freeSpace,
    getUrl: (path) => Promise.resolve(`file://${resolvePath(path)}`),
  };
}
