import { randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { deserialize, serialize } from 'node:v8';
import type { ChartFeature } from '../features/chartFeature';
import type { Box } from '../geometry/shape';
import { mergeWorldBoxes } from '../geometry/world';
import { packFeatures, unpackFeatures, type PackedFeatures } from './packedFeatures';

const MAX_BUFFERED_COORDINATES = 2_000_000;

/** The memory that a feature takes besides its paths, counted in coordinates. */
const FEATURE_OVERHEAD = 50;

/** A temporary file of features from one band of one region. */
export interface SpoolChunk {
  path: string;
  regionId: string;
  band: number;
  box: Box;
  hasDepthAreas: boolean;
}

/** Sorts features onto disk by region and band, so that no stage holds a whole country. */
export class SpoolWriter {
  private readonly chunks: SpoolChunk[] = [];
  private readonly buffers = new Map<
    string,
    { regionId: string; band: number; features: ChartFeature[] }
  >();
  private coordinateCount = 0;

  constructor(private readonly directory: string) {}

  addFeature(regionId: string, band: number, feature: ChartFeature): void {
    const key = `${regionId}/${band}`;
    const buffer = this.buffers.get(key) ?? { regionId, band, features: [] };
    this.buffers.set(key, buffer);
    buffer.features.push(feature);
    this.coordinateCount += feature.shape.paths.reduce(
      (sum, { length }) => sum + length,
      FEATURE_OVERHEAD,
    );
    if (this.coordinateCount > MAX_BUFFERED_COORDINATES) this.flush();
  }

  finish(): SpoolChunk[] {
    this.flush();
    return this.chunks;
  }

  private flush(): void {
    for (const { regionId, band, features } of this.buffers.values()) {
      const chunkPath = path.join(this.directory, randomUUID());
      writeFileSync(chunkPath, serialize(packFeatures(features)));
      const box = features.map(({ shape }) => shape.box).reduce(mergeWorldBoxes);
      const hasDepthAreas = features.some(({ layer }) => layer === 'depthAreas');
      this.chunks.push({ path: chunkPath, regionId, band, box, hasDepthAreas });
    }
    this.buffers.clear();
    this.coordinateCount = 0;
  }
}

export function readSpoolChunks(chunks: SpoolChunk[]): ChartFeature[] {
  return chunks.flatMap((chunk) =>
    unpackFeatures(deserialize(readFileSync(chunk.path)) as PackedFeatures),
  );
}
