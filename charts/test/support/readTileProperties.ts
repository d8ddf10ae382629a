import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { PMTiles } from 'pmtiles';

/** Reads one tile of a PMTiles archive. Returns the properties of its features, by layer name. */
export async function readTileProperties(bytes: Uint8Array, [zoom, x, y]: number[]) {
  const archive = new PMTiles({
    getKey: () => 'test',
    getBytes: async (offset, length) => ({ data: bytes.slice(offset, offset + length).buffer }),
  });
  const { layers } = new VectorTile(new PbfReader((await archive.getZxy(zoom, x, y)).data));
  return Object.fromEntries(
    Object.values(layers).map((layer) => [
      layer.name,
      Array.from({ length: layer.length }, (_, index) => layer.feature(index).properties),
    ]),
  );
}
