import { existsSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import path from 'node:path';

/**
 * Fills a hidden sibling of `directory` and renames it once whole, so that a build never reads an
 * interrupted download. Does nothing if `directory` exists.
 */
export async function stageDirectory(
  directory: string,
  fill: (stagingDirectory: string) => Promise<void>,
): Promise<void> {
  if (existsSync(directory)) return;
  const stagingDirectory = path.join(
    path.dirname(directory),
    `.${path.basename(directory)}.partial`,
  );
  await fill(stagingDirectory);
  await rename(stagingDirectory, directory);
}
