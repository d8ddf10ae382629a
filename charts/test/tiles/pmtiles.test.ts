import { gzipSync } from 'node:zlib';
import { Compression, PMTiles } from 'pmtiles';
import { expect, test } from 'vitest';
import { encodePmtiles } from '../../src/tiles/pmtiles';

const BOUNDS = [174, -37, 175, -36];

function createTiles(count, getContent = String) {
  return Array.from({ length: count }, (_, index) => ({
    zoom: 8,
    x: index % 100,
    y: Math.floor(index / 100),
    gzipped: gzipSync(getContent(index)),
  }));
}

function openArchive(tiles, bounds = BOUNDS) {
  const bytes = new Uint8Array(encodePmtiles({ tiles, bounds, layerNames: ['land'] }));
  return new PMTiles({
    getKey: () => 'test',
    getBytes: async (offset, length) => ({ data: bytes.slice(offset, offset + length).buffer }),
  });
}

test.each([3, 5000])('the reference reader finds tiles in an archive of %i', async (count) => {
  const tiles = createTiles(count);
  const archive = openArchive(tiles);
  for (const [index, { zoom, x, y }] of tiles.entries()) {
    if (index % 50 > 2) continue;
    expect(Buffer.from((await archive.getZxy(zoom, x, y)).data).toString()).toBe(String(index));
  }
});

test('equal tiles are stored once', async () => {
  const header = await openArchive(createTiles(500, () => 'sea')).getHeader();
  expect(header).toMatchObject({ numAddressedTiles: 500, numTileContents: 1 });
});

test('the header has the bounds, and directories are uncompressed', async () => {
  expect(await openArchive(createTiles(1)).getHeader()).toMatchObject({
    minLon: 174,
    minLat: -37,
    maxLon: 175,
    maxLat: -36,
    minZoom: 8,
    maxZoom: 8,
    internalCompression: Compression.None,
  });
});

test('bounds across the antimeridian widen to all longitudes', async () => {
  const header = await openArchive(createTiles(1), [179, -45, 184, -43]).getHeader();
  expect(header).toMatchObject({ minLon: -180, maxLon: 180 });
});

test('the metadata lists the layers and no tile URL', async () => {
  expect(await openArchive(createTiles(1)).getMetadata()).toEqual({
    vector_layers: [{ id: 'land', fields: {} }],
  });
});
