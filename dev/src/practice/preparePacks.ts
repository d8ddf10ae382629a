import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, readFile, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { CACHE_DIRECTORY, ROOT_DIRECTORY } from '../paths';

/** Everything that decides the packs' content. */
const INPUT_PATHS = [
  'charts/package.json',
  'charts/src',
  'core/src/api/catalogue.ts',
  'core/src/base',
  'core/src/chart',
  'core/src/findLowerBound.ts',
  'core/src/format/searchText.ts',
  'core/src/geo',
  'core/src/tides',
  'core/src/time',
  'dev/data',
  'dev/src/conditions/practiceTides.ts',
  'dev/src/practice',
];

/**
 * Returns a directory with the practice regions and a base pack, building it unless it is cached.
 * With `referenceDirectory`, it also has Tauranga, and its base pack is the real one.
 */
export async function preparePacks({
  referenceDirectory,
}: { referenceDirectory?: string | null } = {}): Promise<string> {
  const variantDirectory = path.join(
    CACHE_DIRECTORY,
    'packs',
    referenceDirectory ? 'reference' : 'practice',
  );
  const packsDirectory = path.join(
    variantDirectory,
    await computeCacheKey(referenceDirectory ?? ''),
  );
  if (existsSync(packsDirectory)) return packsDirectory;

  console.error('Building the chart packs…');
  await mkdir(variantDirectory, { recursive: true });
  for (const name of await readdir(variantDirectory)) {
    const directory = path.join(variantDirectory, name);
    if (directory !== packsDirectory) await rm(directory, { recursive: true, force: true });
  }
  await buildPacks(packsDirectory, referenceDirectory ?? '');
  return packsDirectory;
}

async function buildPacks(packsDirectory: string, referenceDirectory: string): Promise<void> {
  const workDirectory = await mkdtemp(path.join(CACHE_DIRECTORY, 'packs/build-'));
  try {
    // A child process releases GDAL's memory when it exits, and runs the same under any test runner.
    const scriptPath = path.join(import.meta.dirname, 'buildPacks.ts');
    const args = ['--import', 'tsx', scriptPath, workDirectory, referenceDirectory];
    await promisify(execFile)(process.execPath, args, { cwd: ROOT_DIRECTORY });
    await rename(path.join(workDirectory, 'packs'), packsDirectory);
  } catch (error) {
    // Another process may have finished the same build first.
    if (!existsSync(packsDirectory)) throw error;
  } finally {
    await rm(workDirectory, { recursive: true });
  }
}

async function computeCacheKey(referenceDirectory: string): Promise<string> {
  // The practice tides cover the years around the current one.
  const hash = createHash('sha256').update(`${new Date().getUTCFullYear()} ${referenceDirectory}`);
  for (const inputPath of INPUT_PATHS) {
    for (const filePath of await listFiles(path.join(ROOT_DIRECTORY, inputPath))) {
      hash.update(await readFile(filePath));
    }
  }
  return hash.digest('hex').slice(0, 16);
}

async function listFiles(inputPath: string): Promise<string[]> {
  if ((await stat(inputPath)).isFile()) return [inputPath];
  const entries = await readdir(inputPath, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name))
    .sort();
}
