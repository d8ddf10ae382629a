import type { Catalogue, RegionPack } from '@fishing-chart/core/api/catalogue';
import { createLattice, type Lattice } from '@fishing-chart/core/chart/lattice';
import { TILE_LAYER_MIN_ZOOM } from '@fishing-chart/core/chart/tileSchema';
import type { Bounds } from '@fishing-chart/core/geo/bounds';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { mergeWorldBoxes, toBounds } from './geometry/world';
import {
  readCatalogue,
  summarizePackFiles,
  updateCatalogue,
  writePackFile,
} from './packs/packDirectory';
import type { IngestedSource } from './pipeline/ingestSource';
import { groupZooms } from './pipeline/renderRegion';
import { WorkerPool } from './pipeline/WorkerPool';
import { NEW_ZEALAND_BOUNDS } from './regions/newZealand';
import { containsBounds, type RegionDefinition } from './regions/region';
import { findSources, type SourceFile } from './sources/findSources';
import { encodePmtiles } from './tiles/pmtiles';

interface BuildOptions {
  /** Chart files, or directories to search for them. */
  sourcePaths: string[];
  outputDirectory: string;
  /** Regions that adjoin without overlapping, or one region that covers the sources. */
  regions: RegionDefinition[] | Omit<RegionDefinition, 'bounds'>;
  /** Defaults to the credit of the sources' producer. */
  credit?: string;
  notice?: string;
  onProgress?: (message: string) => void;
}

interface BuildContext extends BuildOptions {
  pool: WorkerPool;
  workDirectory: string;
}

const INCOMPLETE_NOTICE = 'Incomplete chart: depths and dangers are missing';

/** About 1 m. */
const BOUNDS_STEPS_PER_DEGREE = 1e5;

/**
 * Builds a pack for each region that has chart data, then lists them all in the catalogue in one
 * step, in place of any with the same ids. A failed build leaves the catalogue as it was.
 */
export async function buildCharts(options: BuildOptions): Promise<Catalogue> {
  const { outputDirectory } = options;
  const workDirectory = await mkdtemp(path.join(tmpdir(), 'fishing-chart-build-'));
  try {
    const files = await findSources(options.sourcePaths, workDirectory);
    const pool = new WorkerPool(files.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0));
    const packs = await buildRegionPacks(files, { ...options, pool, workDirectory }).finally(() =>
      pool.destroy(),
    );
    if (packs.length === 0) {
      throw new Error(
        'The sources have no chart data in any region; --region NAME builds one around them',
      );
    }
    const { regions: previousPacks } = await readCatalogue(outputDirectory);
    checkReplacements(previousPacks, packs);
    const packsById = new Map([...previousPacks, ...packs].map((pack) => [pack.id, pack]));
    return await updateCatalogue(outputDirectory, { regions: [...packsById.values()] });
  } finally {
    await rm(workDirectory, { recursive: true, force: true });
  }
}

/** A build replaces a region whole, so "adding" one layer to it would erase every other. */
function checkReplacements(previousPacks: RegionPack[], packs: RegionPack[]): void {
  const isIncomplete = ({ notice }: RegionPack) => notice === INCOMPLETE_NOTICE;
  for (const { id, name } of packs.filter(isIncomplete)) {
    if (previousPacks.some((pack) => pack.id === id && !isIncomplete(pack))) {
      throw new Error(
        `The sources have no depth areas for ${name}, whose chart they would replace; build it from all of its layers`,
      );
    }
  }
}

async function buildRegionPacks(files: SourceFile[], context: BuildContext): Promise<RegionPack[]> {
  const sources = await ingestSources(files, context);
  const regions = Array.isArray(context.regions)
    ? context.regions
    : [{ ...context.regions, bounds: getCoveringBounds(sources) }];
  const lattice = chooseLattice(regions);
  const packs = await Promise.all(
    regions.map((region) => buildRegionPack(region, sources, lattice, context)),
  );
  return packs.filter((pack) => pack !== null);
}

function ingestSources(
  files: SourceFile[],
  { regions, pool, workDirectory, onProgress }: BuildContext,
): Promise<IngestedSource[]> {
  // Starting with the largest keeps every thread busy to the end.
  const sortedFiles = files.toSorted((a, b) => b.sizeBytes - a.sizeBytes);
  let readCount = 0;
  return Promise.all(
    sortedFiles.map(async (source) => {
      const task = { source, regions: [regions].flat(), spoolDirectory: workDirectory };
      const result = await pool.runTask('ingestSource', task);
      onProgress?.(`Read ${++readCount}/${files.length}: ${source.displayName}`);
      for (const name of result.unusedLayerNames)
        onProgress?.(`  Skipped the unused layer ${name}`);
      if (result.skippedFeatureCount > 0) {
        onProgress?.(`  Skipped features that wrap the globe: ${result.skippedFeatureCount}`);
      }
      return result;
    }),
  );
}

function getCoveringBounds(sources: IngestedSource[]): Bounds {
  const boxes = sources.flatMap(({ chunks }) => chunks.map(({ box }) => box));
  if (boxes.length === 0) throw new Error('The sources hold no chart features');
  const [minX, minY, maxX, maxY] = boxes.reduce(mergeWorldBoxes);
  // A region excludes the points on its east and south edges.
  return toBounds([minX, minY, maxX + 1, maxY + 1]).map((degrees, index) => {
    const roundOutward = index < 2 ? Math.floor : Math.ceil;
    return roundOutward(degrees * BOUNDS_STEPS_PER_DEGREE) / BOUNDS_STEPS_PER_DEGREE;
  }) as Bounds;
}

/** Any region in New Zealand gets the country's lattice, so separate builds share it too. */
function chooseLattice(regions: RegionDefinition[]): Lattice {
  const allBounds = regions.map(({ bounds }) =>
    containsBounds(NEW_ZEALAND_BOUNDS, bounds) ? NEW_ZEALAND_BOUNDS : bounds,
  );
  return createLattice(
    Math.min(...allBounds.map(([, south]) => south)),
    Math.max(...allBounds.map(([, , , north]) => north)),
  );
}

async function buildRegionPack(
  region: RegionDefinition,
  allSources: IngestedSource[],
  lattice: Lattice,
  { pool, outputDirectory, credit, notice, onProgress }: BuildContext,
): Promise<RegionPack | null> {
  const { id, bounds } = region;
  const sources = allSources.filter(({ chunks }) => chunks.some(({ regionId }) => regionId === id));
  const chunks = sources.flatMap((source) =>
    source.chunks.filter(({ regionId }) => regionId === id),
  );
  if (chunks.length === 0) return null;

  const spooledRegion = { bounds, chunks, layers: allSources.flatMap(({ layers }) => layers) };
  const [grid, ...tileGroups] = await Promise.all([
    pool.runTask('renderGrid', { ...spooledRegion, lattice }),
    ...groupZooms(spooledRegion).map((group) =>
      pool.runTask('renderTiles', { ...spooledRegion, ...group }),
    ),
  ]);
  const tiles = tileGroups.flat();
  if (tiles.length === 0) return null;

  const archive = encodePmtiles({ tiles, bounds, layerNames: Object.keys(TILE_LAYER_MIN_ZOOM) });
  const summary = summarizePackFiles({
    tiles: await writePackFile(outputDirectory, id, 'pmtiles', archive),
    grid: await writePackFile(outputDirectory, id, 'grid', grid),
  });
  onProgress?.(`Built ${region.name}: ${(summary.sizeBytes / 1e6).toFixed(1)} MB`);
  return {
    ...region,
    ...summary,
    credit: credit ?? [...new Set(sources.map((source) => source.credit))].sort().join('. '),
    notice: chunks.some(({ hasDepthAreas }) => hasDepthAreas) ? notice : INCOMPLETE_NOTICE,
    dataDate:
      sources
        .flatMap(({ dataDate }) => dataDate ?? [])
        .sort()
        .at(-1) ?? null,
  };
}
