import type * as FileSystem from '@dr.pogodin/react-native-fs';
import type * as Picker from '@react-native-documents/picker';
import { toByteArray } from 'base64-js';
import type { Documents, OpenedDocument } from '../device/documents';

const ANDROID_EMPTY_FILE_ERROR = 'No data was copied to the destination file';

export function createDocuments(picker: typeof Picker, fileSystem: typeof FileSystem): Documents {
  async function readDocument(
    uri: string,
    name: string,
    maxBytes: number,
  ): Promise<OpenedDocument> {
    // A content: URI has no path to read, so the file is first copied into a directory of its own.
    const [copy] = await picker.keepLocalCopy({
      files: [{ uri, fileName: 'document' }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      if (copy.copyError === ANDROID_EMPTY_FILE_ERROR) return { name, bytes: new Uint8Array() };
      throw new Error('keepLocalCopy could not copy the document.');
    }
    const path = decodeURIComponent(copy.localUri.replace('file://', ''));
    try {
      if ((await fileSystem.stat(path)).size > maxBytes) return { name, bytes: null };
      return { name, bytes: toByteArray(await fileSystem.readFile(path, 'base64')) };
    } finally {
      await fileSystem.unlink(path.slice(0, path.lastIndexOf('/')));
    }
  }

  return {
    async pickDocument(maxBytes) {
      try {
        // Android has no MIME type for GPX, so a narrower filter would hide such files.
        const [{ uri, name, size }] = await picker.pick({ type: [picker.types.allFiles] });
        if (size !== null && size > maxBytes) return { name: name ?? '', bytes: null };
        return await readDocument(uri, name ?? '', maxBytes);
      } catch (error) {
        const isCanceled =
          picker.isErrorWithCode(error) && error.code === picker.errorCodes.OPERATION_CANCELED;
        if (isCanceled) return null;
        throw error;
      }
    },
    openDocument: (url, maxBytes) =>
      readDocument(url, url.slice(url.lastIndexOf('/') + 1), maxBytes),
  };
}
