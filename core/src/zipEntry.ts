import { unzipSync } from 'fflate';

/** Inflates one entry and leaves the others unread. */
export function readZipEntry(zip: Uint8Array, entryName: string): Uint8Array {
  const entry = unzipSync(zip, { filter: ({ name }) => name === entryName })[entryName];
  if (!entry) throw new Error(`The zip has no entry named ${entryName}.`);
  return entry;
}
