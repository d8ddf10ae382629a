// Runs the builder's stages on the test's own thread, which saves starting a worker for each test.
import { DepthGrid } from '@fishing-chart/core/chart/DepthGrid';
import { readGridFile } from '@fishing-chart/core/chart/gridFile';
import { createLattice } from '@fishing-chart/core/chart/lattice';
import { VectorTile } from '@mapbox/vector-tile';
import { gunzipSync } from 'node:zlib';
import { PbfReader } from 'pbf';
import { ingestSource } from '../../src/pipeline/ingestSource';
import { groupZooms, renderGrid, renderTiles } from '../../src/pipeline/renderRegion';
import { readSpoolChunks } from '../../src/pipeline/spool';
import { findSources } from '../../src/sources/findSources';
import { writeLayers } from './layers';
import { createTemporaryDirectory } from './temporaryDirectory';

export async function ingestPath(sourcePath, bounds = undefined) {
  const spoolDirectory = createTemporaryDirectory();
  const sources = [];
  for (const source of await findSources([sourcePath], spoolDirectory)) {
    sources.push(await ingestSource({ source, regions: [{ id: 'test', bounds }], spoolDirectory }));
  }
  const chunks = sources.flatMap((source) => source.chunks);
  const layers = sources.flatMap((source) => source.layers);
  return { sources, chunks, layers, features: readSpoolChunks(chunks) };
}

export async function renderTestGrid(layersByScale, bounds) {
  const { chunks, layers } = await ingestPath(writeLayers(layersByScale), bounds);
  const lattice = createLattice(bounds[1], bounds[3]);
  return new DepthGrid([readGridFile(renderGrid({ bounds, chunks, layers, lattice }))]);
}

/** Returns a function that lists one layer of one zoom level as GeoJSON features. */
export async function renderTestTiles(layersByScale, bounds) {
  const { chunks, layers } = await ingestPath(writeLayers(layersByScale), bounds);
  const tiles = groupZooms({ bounds, chunks, layers }).flatMap((group) =>
    renderTiles({ bounds, chunks, layers, ...group }),
  );
  return (layerName, zoom) =>
    tiles
      .filter((tile) => tile.zoom === zoom)
      .flatMap(({ x, y, gzipped }) => {
        const layer = new VectorTile(new PbfReader(gunzipSync(gzipped))).layers[layerName];
        return Array.from({ length: layer?.length ?? 0 }, (_, index) =>
          layer.feature(index).toGeoJSON(x, y, zoom),
        );
      });
}
