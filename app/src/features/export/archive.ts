import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import type { Files } from '../../device/files';

/** Text is compressed. Bytes are stored as they are, since photos do not compress. */
type AddArchiveFile = (name: string, content: string | Uint8Array) => Promise<void>;

/** Adds one feature's files to the archive of everything, awaiting each in turn. */
export type ArchiveSource = (addFile: AddArchiveFile) => Promise<void>;

/** Writes a zip to `path` one entry at a time, so it never holds more than one photo in memory. */
export async function writeArchive(
  files: Pick<Files, 'appendBytes'>,
  path: string,
  sources: readonly ArchiveSource[],
): Promise<void> {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  const flushChunks = async () => {
    for (const chunk of chunks.splice(0)) await files.appendBytes(path, chunk);
  };
  const addFile: AddArchiveFile = (name, content) => {
    const isText = typeof content === 'string';
    const entry = isText ? new ZipDeflate(name) : new ZipPassThrough(name);
    zip.add(entry);
    entry.push(isText ? strToU8(content) : content, true);
    return flushChunks();
  };

  for (const addFiles of sources) await addFiles(addFile);
  zip.end();
  await flushChunks();
}
