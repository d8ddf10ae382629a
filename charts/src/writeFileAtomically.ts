import { randomUUID } from 'node:crypto';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Readers see the old file or the whole new one. Creates the parent directory if need be. */
export async function writeFileAtomically(
  filePath: string,
  content: Uint8Array | string | AsyncIterable<string>,
): Promise<void> {
  const temporaryPath = path.join(path.dirname(filePath), `.${randomUUID()}.tmp`);
  await mkdir(path.dirname(filePath), { recursive: true });
  try {
    await writeFile(temporaryPath, content, { flush: true });
    await rename(temporaryPath, filePath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}
