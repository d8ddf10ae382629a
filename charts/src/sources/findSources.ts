import type { Bounds } from '@fishing-chart/core/geo/bounds';
import StreamZip from 'node-stream-zip';
import { existsSync } from 'node:fs';
import { mkdtemp, readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { SourceError } from './SourceError';

/** Written by `charts fetch`: the bounds within which the files beside it are complete. */
export const EXTENT_FILE_NAME = 'extent.json';

/** Where `charts fetch` puts the base pack's sources, which are not charts. */
export const BASE_DIRECTORY_NAME = 'base';

const CHART_FILE_PATTERN = /\.(000|gpkg|shp|geojson|json)$/i;

const UNSUPPORTED_EXPORT_PATTERN = /-hydro-.*\.(csv|km[lz]|gdb|tab|dwg)$/i;

const COMPANION_EXTENSIONS: [RegExp, string[]][] = [
  [/\.sh[px]$/i, ['.shp', '.shx', '.dbf', '.prj']],
  [/\.\d{3}$/, ['.000']],
];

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
    if (UNSUPPORTED_EXPORT_PATTERN.test(path.basename(entryPath))) {
      throw new SourceError(displayName, 'export the layer as a GeoPackage or a shapefile');
    }
    const stats = await stat(entryPath);
    if (stats.isDirectory()) {
      const directoryExtent = (await readExtent(entryPath)) ?? extent;
      const names = (await readdir(entryPath))
        .filter((name) => isCandidate(entryPath, name))
        .sort();
      checkCompanionFiles(displayName, names);
      for (const name of names) {
        await visitPath(path.join(entryPath, name), path.join(displayName, name), directoryExtent);
      }
    } else if (/\.zip$/i.test(entryPath)) {
      await visitRoot(
        await extractArchive(entryPath, displayName, workDirectory),
        displayName,
        extent,
      );
    } else if (CHART_FILE_PATTERN.test(entryPath)) {
      sources.push({ path: entryPath, displayName, sizeBytes: stats.size, extent });
    }
  }

  async function visitRoot(rootPath: string, displayName: string, extent: Bounds | null) {
    const previousCount = sources.length;
    await visitPath(rootPath, displayName, extent);
    if (sources.length === previousCount) {
      throw new Error(`${displayName} holds no GeoPackage, shapefile, GeoJSON or S-57 chart files`);
    }
  }

  for (const sourcePath of sourcePaths) {
    if (!existsSync(sourcePath)) throw new Error(`${sourcePath} does not exist`);
    // A shell pattern such as `region/*` lists a fetched directory's files one by one.
    if (path.basename(sourcePath) === EXTENT_FILE_NAME) continue;
    await visitRoot(sourcePath, sourcePath, await readExtent(path.dirname(sourcePath)));
  }
  return sources;
}

function isCandidate(directory: string, name: string): boolean {
  if (name === BASE_DIRECTORY_NAME) return !existsSync(path.join(directory, name, 'land'));
  return !name.startsWith('.') && name !== '__MACOSX' && name !== EXTENT_FILE_NAME;
}

/** Without this check, a lost .dbf would drop every depth, and a stray update would be ignored. */
function checkCompanionFiles(directory: string, fileNames: string[]): void {
  const presentNames = new Set(fileNames.map((fileName) => fileName.toLowerCase()));
  for (const fileName of fileNames) {
    const [, extensions = []] =
      COMPANION_EXTENSIONS.find(([pattern]) => pattern.test(fileName)) ?? [];
    const missingName = extensions
      .map((extension) => path.parse(fileName).name + extension)
      .find((name) => !presentNames.has(name.toLowerCase()));
    if (missingName)
      throw new SourceError(path.join(directory, fileName), `${missingName} is missing`);
  }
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
    throw new SourceError(displayName, cause);
  }
  return directory;
}
