import type { Bounds } from '@fishing-chart/core/geo/bounds';
import { createFeatures } from '../features/createFeatures';
import { clipToBox } from '../geometry/clip';
import { toWorldBox, WORLD_SIZE, wrapShape } from '../geometry/world';
import { containsBounds, getSourceBounds } from '../regions/region';
import type { SourceFile } from '../sources/findSources';
import { readLinzExport } from '../sources/linzExport';
import { readS57Cell } from '../sources/s57Cell';
import { SourceError } from '../sources/SourceError';
import type { SourceMetadata } from '../sources/sourceReader';
import { SpoolWriter, type SpoolChunk } from './spool';

interface IngestTask {
  source: SourceFile;
  /** A region without bounds takes every feature. */
  regions: { id: string; bounds?: Bounds }[];
  spoolDirectory: string;
}

export interface IngestedSource extends SourceMetadata {
  chunks: SpoolChunk[];
  /** Features that span over half the globe. LINZ has one such broken depth area. */
  skippedFeatureCount: number;
}

/** Reads one source file and spools its features for the regions that they touch. */
export async function ingestSource({
  source,
  regions,
  spoolDirectory,
}: IngestTask): Promise<IngestedSource> {
  const { extent } = source;
  // Outside its extent a source has its large depth areas, but not the rocks that lie in them.
  const targets = regions
    .filter(({ bounds }) => !extent || !bounds || containsBounds(extent, bounds))
    .map(({ id, bounds = extent }) => ({ id, box: bounds && toWorldBox(getSourceBounds(bounds)) }));
  const spool = new SpoolWriter(spoolDirectory);
  let skippedFeatureCount = 0;

  const readSource = source.path.endsWith('.000') ? readS57Cell : readLinzExport;
  const metadata = await readSource(source, (record, layer) => {
    for (const feature of createFeatures(record, layer)) {
      if (feature.shape.box[2] - feature.shape.box[0] > WORLD_SIZE / 2) {
        skippedFeatureCount++;
        continue;
      }
      for (const { id, box } of targets) {
        const shape = box ? clipToBox(wrapShape(feature.shape, box), box) : feature.shape;
        if (shape) spool.addFeature(id, layer.band, { ...feature, shape });
      }
    }
  }).catch((cause: unknown) => {
    throw new SourceError(source.displayName, cause);
  });
  return { ...metadata, chunks: spool.finish(), skippedFeatureCount };
}
