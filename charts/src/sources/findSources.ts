import type { Bounds } from '@fishing-chart/core/geo/bounds';
import StreamZip from 'node-stream-zip';
import { existsSync } from 'node:fs';
import { mkdtemp, readdir, readFile, realpath, stat } from 'node:fs/promises';
import path from 'node:path';

/** Written by `charts fetch`: the bounds within which the files beside it are complete. */
export const EXTENT_FILE_NAME = 'extent.json';

/** Where `charts fetch` puts the base pack's sources, which are not charts. */
export const BASE_DIRECTORY_NAME = 'base';

const CHART_FILE_PATTERN = /\.(000|gpkg|shp|geojson|json)$/i;

export interface SourceFile {
  path: string;
  /** The path that the operator knows, which differs for a file from an archive. */
  displayName: string;
  sizeBytes: number;
  extent: Bounds | null;
}

/** Lists the chart files under `sourcePaths`. Zip archives are extracted into `workDirectory`. */
export async function findSources(
  sourcePaths: string[],
  workDirectory: string,
): Promise<SourceFile[]> {
  const sources: SourceFile[] = [];

  async function visitPath(entryPath: string, displayName: string, extent: Bounds | null) {
    const stats = await stat(entryPath);
    if (stats.isDirectory()) {
      const directoryExtent = (await readExtent(entryPath)) ?? extent;
      for (const name of (await readdir(entryPath)).filter(isCandidate).sort()) {
        await visitPath(path.join(entryPath, name), path.join(displayName, name), directoryExtent);
      }
    } else if (/\.zip$/i.test(entryPath)) {
      await visitPath(
        await extractArchive(entryPath, displayName, workDirectory),
        displayName,
        extent,
      );
    } else if (CHART_FILE_PATTERN.test(entryPath)) {
      // GDAL's virtual file system cannot follow a symbolic link out of the file's directory.
      sources.push({ path: await realpath(entryPath), displayName, sizeBytes: stats.size, extent });
    }
  }

  for (const sourcePath of sourcePaths) {
    if (!existsSync(sourcePath)) throw new Error(`${sourcePath} does not exist`);
    const previousCount = sources.length;
    await visitPath(sourcePath, sourcePath, null);
    if (sources.length === previousCount) {
      throw new Error(`${sourcePath} holds no GeoPackage, shapefile, GeoJSON or S-57 chart files`);
    }
  }
  return sources;
}

function isCandidate(name: string): boolean {
  return (
    !name.startsWith('.') && !['__MACOSX', BASE_DIRECTORY_NAME, EXTENT_FILE_NAME].includes(name)
  );
}

async function readExtent(directory: string): Promise<Bounds | null> {
  const filePath = path.join(directory, EXTENT_FILE_NAME);
  return existsSync(filePath) ? (JSON.parse(await readFile(filePath, 'utf8')) as Bounds) : null;
}

async function extractArchive(
  file: string,
  displayName: string,
  workDirectory: string,
): Promise<string> {
  const directory = await mkdtemp(path.join(workDirectory, 'archive-'));
  try {
    const archive = new StreamZip.async({ file });
    await archive.extract(null, directory).finally(() => archive.close());
  } catch (cause) {
    throw new Error(`Cannot read ${displayName}: ${(cause as Error).message}`, { cause });
  }
  return directory;
}
