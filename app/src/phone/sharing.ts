import type * as FileSystem from '@dr.pogodin/react-native-fs';
import type { Share } from 'react-native';
import type FileShare from 'react-native-share';
import type { Sharing } from '../device/sharing';
import { getFilesDirectory } from './files';

export function createSharing(
  textShare: typeof Share,
  fileShare: typeof FileShare,
  fileSystem: typeof FileSystem,
): Sharing {
  return {
    async shareText(message) {
      await textShare.share({ message });
    },
    async shareFile(path, mimeType) {
      // Android's file provider exposes the cache directory only. The recipient may read the copy
      // after the sheet closes, so it stays until the next share.
      const directory = `${fileSystem.CachesDirectoryPath}/shared`;
      const copyPath = `${directory}/${path.slice(path.lastIndexOf('/') + 1)}`;
      if (await fileSystem.exists(directory)) await fileSystem.unlink(directory);
      await fileSystem.mkdir(directory);
      await fileSystem.copyFile(`${getFilesDirectory(fileSystem)}/${path}`, copyPath);
      await fileShare.open({
        url: encodeURI(`file://${copyPath}`),
        type: mimeType,
        failOnCancel: false,
      });
    },
  };
}
