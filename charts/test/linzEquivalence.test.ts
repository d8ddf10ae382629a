import { createLattice } from '@fishing-chart/core/chart/lattice';
import { findReferenceData } from '@fishing-chart/core/test-support/referenceData';
import path from 'node:path';
import { expect, test } from 'vitest';
import { renderGrid } from '../src/pipeline/renderRegion';
import { findSources } from '../src/sources/findSources';
import { ingestPath } from './support/pipeline';
import { rewriteAsLinzLayers } from './support/rewriteAsLinzLayers';
import { createTemporaryDirectory } from './support/temporaryDirectory';

const MAINE_BOUNDS = [-71.2, 41.9, -65.9, 45];
const referenceData = findReferenceData();

async function buildGridFile(sourceDirectory) {
  const { chunks, layers } = await ingestPath(sourceDirectory, MAINE_BOUNDS);
  return renderGrid({
    bounds: MAINE_BOUNDS,
    chunks,
    layers,
    lattice: createLattice(MAINE_BOUNDS[1], MAINE_BOUNDS[3]),
  });
}

test.skipIf(!referenceData)(
  'Maine as LINZ layers gives the same grid as its cells',
  { timeout: 600_000 },
  async () => {
    const cellDirectory = path.join(referenceData, 'charts/maine');
    const layerDirectory = createTemporaryDirectory();
    for (const cell of await findSources([cellDirectory], createTemporaryDirectory())) {
      await rewriteAsLinzLayers(cell.path, layerDirectory);
    }

    const expected = await buildGridFile(cellDirectory);
    const actual = await buildGridFile(layerDirectory);

    expect(expected.length).toBeGreaterThan(1e6);
    expect(Buffer.compare(actual, expected)).toBe(0);
  },
);
