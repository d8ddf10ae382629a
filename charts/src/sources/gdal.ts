import type { Feature, FeatureCollection } from 'geojson';
import { randomUUID } from 'node:crypto';
import { realpathSync, rmSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { z } from 'zod';
import { SourceError } from './SourceError';

type InitGdal = typeof import('gdal3.js').default;

const EXTENSIONS = { GeoJSON: 'geojson', FlatGeobuf: 'fgb' };

const datasetInfoSchema = z.object({
  layers: z.array(
    z.object({
      name: z.string(),
      featureCount: z.number(),
      metadata: z
        .object({ '': z.object({ DESCRIPTION: z.string().optional() }).optional() })
        .optional(),
    }),
  ),
});

export const REPROJECT_OPTIONS = ['-t_srs', 'EPSG:4326'];

export interface VectorDataset {
  layers: { name: string; featureCount: number; description: string }[];
  /** Runs ogr2ogr into a temporary file, which exists until `read` settles. */
  convert<Result>(
    format: keyof typeof EXTENSIONS,
    options: string[],
    read: (outputPath: string) => Promise<Result>,
  ): Promise<Result>;
}

// gdal3.js is one instance for each thread, with one mounted input directory, so uses are queued.
let queue: Promise<unknown> = Promise.resolve();
let loggedErrors: string[] = [];

/** GDAL logs some damage and carries on, so any logged error fails the read. */
function recordLogMessage(message: string): void {
  if (/^ERROR|Geometry may be missing or incomplete/.test(message)) {
    loggedErrors.push(message.replace(/^(ERROR|Warning) \d+: /, ''));
  }
}

async function checkCall<Result>(call: Promise<Result>): Promise<Result> {
  const result = await call.catch((cause: unknown) => {
    throw new Error(loggedErrors[0] ?? 'the file is damaged or in an unknown format', { cause });
  });
  if (loggedErrors.length > 0) throw new Error(loggedErrors[0]);
  return result;
}

function loadGdal(): ReturnType<InitGdal> {
  const require = createRequire(import.meta.url);
  const initGdal = require('gdal3.js/node') as InitGdal;
  return initGdal({
    // gdal3.js prefixes this path with "./".
    path: path.relative('.', path.dirname(require.resolve('gdal3.js'))),
    dest: tmpdir(),
    env: { OGR_S57_OPTIONS: 'UPDATES=APPLY,LIST_AS_STRING=ON,LNAM_REFS=OFF' },
    logHandler: recordLogMessage,
    errorHandler: recordLogMessage,
  });
}

/** Opens a file for the duration of `use`. */
export function withDataset<Result>(
  filePath: string,
  use: (dataset: VectorDataset) => Promise<Result>,
): Promise<Result> {
  // GDAL's virtual file system cannot follow symbolic links.
  const result = queue.then(() => openDataset(realpathSync(filePath), use));
  queue = Promise.allSettled([result]);
  return result;
}

async function openDataset<Result>(
  filePath: string,
  use: (dataset: VectorDataset) => Promise<Result>,
): Promise<Result> {
  const gdal = await loadGdal();
  loggedErrors = [];
  const handlers = /\.zip$/i.test(filePath) ? ['vsizip'] : [];
  const dataset = (await checkCall(gdal.open(filePath, [], handlers))).datasets[0]!;
  try {
    const info = datasetInfoSchema.safeParse(dataset.info);
    if (!info.success) throw new Error('the file has no vector layers');
    return await use({
      layers: info.data.layers.map(({ metadata, ...layer }) => ({
        ...layer,
        description: metadata?.['']?.DESCRIPTION ?? '',
      })),
      async convert(format, options, read) {
        const stem = `fishing-chart-${randomUUID()}`;
        const outputPath = path.join(tmpdir(), `${stem}.${EXTENSIONS[format]}`);
        try {
          await checkCall(gdal.ogr2ogr(dataset, ['-f', format, ...options], stem));
          return await read(outputPath);
        } finally {
          rmSync(outputPath, { force: true });
        }
      },
    });
  } finally {
    await gdal.close(dataset);
  }
}

export function readGeoJsonFeatures(dataset: VectorDataset, options: string[]): Promise<Feature[]> {
  return dataset.convert('GeoJSON', options, async (outputPath) => {
    return (JSON.parse(await readFile(outputPath, 'utf8')) as FeatureCollection).features;
  });
}

/** Reads a single-layer shapefile (zipped or not), GeoPackage or GeoJSON file whole, in WGS 84. */
export function readVectorFile(filePath: string): Promise<Feature[]> {
  return withDataset(filePath, (dataset) => readGeoJsonFeatures(dataset, REPROJECT_OPTIONS)).catch(
    (cause: unknown) => {
      throw new SourceError(filePath, cause);
    },
  );
}
