// Writes PMTiles version 3: https://github.com/protomaps/PMTiles/blob/main/spec/v3/spec.md
import { getBoundsCenter, type Bounds } from '@fishing-chart/core/geo/bounds';
import { createHash } from 'node:crypto';
import { PbfWriter } from 'pbf';
import { Compression, TileType, zxyToTileId, type Entry } from 'pmtiles';

export interface EncodedTile {
  zoom: number;
  x: number;
  y: number;
  gzipped: Uint8Array;
}

interface Tileset {
  tiles: EncodedTile[];
  bounds: Bounds;
  layerNames: string[];
}

const HEADER_BYTES = 127;
const MAX_ROOT_DIRECTORY_BYTES = 16_384 - HEADER_BYTES;
const ENTRIES_PER_LEAF = 2048;

/** Equal tiles are stored once. Directories stay uncompressed, which MapLibre Native needs. */
export function encodePmtiles({ tiles, bounds, layerNames }: Tileset): Uint8Array {
  const { entries, contents } = indexTiles(tiles);
  const { root, leaves } = encodeDirectories(entries);
  const metadata = { vector_layers: layerNames.map((id) => ({ id, fields: {} })) };
  const sections = [
    root,
    Buffer.from(JSON.stringify(metadata)),
    Buffer.concat(leaves),
    Buffer.concat(contents),
  ];

  const header = Buffer.alloc(HEADER_BYTES);
  let position = header.write('PMTiles\x03');
  let sectionOffset = HEADER_BYTES;
  for (const { length } of sections) {
    position = header.writeBigUInt64LE(BigInt(sectionOffset), position);
    position = header.writeBigUInt64LE(BigInt(length), position);
    sectionOffset += length;
  }
  for (const count of [tiles.length, entries.length, contents.length]) {
    position = header.writeBigUInt64LE(BigInt(count), position);
  }
  const zooms = new Set(tiles.map(({ zoom }) => zoom));
  const [minZoom, maxZoom] = [Math.min(...zooms), Math.max(...zooms)];
  const isClustered = 1;
  for (const byte of [
    isClustered,
    Compression.None,
    Compression.Gzip,
    TileType.Mvt,
    minZoom,
    maxZoom,
  ]) {
    position = header.writeUInt8(byte, position);
  }
  position = writeDegrees(header, position, toHeaderBounds(bounds));
  position = header.writeUInt8(minZoom, position);
  const center = getBoundsCenter(bounds);
  writeDegrees(header, position, [center.lon, center.lat]);

  return Buffer.concat([header, ...sections]);
}

/** MapLibre loads no tile outside the header's bounds, which cannot cross 180°. */
function toHeaderBounds([west, south, east, north]: Bounds): Bounds {
  return east > 180 ? [-180, south, 180, north] : [west, south, east, north];
}

function writeDegrees(header: Buffer, start: number, values: number[]): number {
  return values.reduce(
    (position, value) => header.writeInt32LE(Math.round(value * 1e7), position),
    start,
  );
}

function indexTiles(tiles: EncodedTile[]): { entries: Entry[]; contents: Uint8Array[] } {
  const sortedTiles = tiles
    .map(({ zoom, x, y, gzipped }) => ({ tileId: zxyToTileId(zoom, x, y), gzipped }))
    .sort((a, b) => a.tileId - b.tileId);
  const entries: Entry[] = [];
  const contents: Uint8Array[] = [];
  const offsetsByHash = new Map<string, number>();
  let endOffset = 0;
  for (const { tileId, gzipped } of sortedTiles) {
    const hash = createHash('sha256').update(gzipped).digest('base64');
    const offset = offsetsByHash.get(hash) ?? endOffset;
    if (offset === endOffset) {
      offsetsByHash.set(hash, offset);
      contents.push(gzipped);
      endOffset += gzipped.length;
    }
    const last = entries.at(-1);
    if (last?.offset === offset && last.tileId + last.runLength === tileId) last.runLength++;
    else entries.push({ tileId, offset, length: gzipped.length, runLength: 1 });
  }
  return { entries, contents };
}

function encodeDirectories(entries: Entry[]): { root: Uint8Array; leaves: Uint8Array[] } {
  const root = encodeDirectory(entries);
  if (root.length <= MAX_ROOT_DIRECTORY_BYTES) return { root, leaves: [] };

  const leaves: Uint8Array[] = [];
  const leafEntries: Entry[] = [];
  let offset = 0;
  for (let index = 0; index < entries.length; index += ENTRIES_PER_LEAF) {
    const leaf = encodeDirectory(entries.slice(index, index + ENTRIES_PER_LEAF));
    leaves.push(leaf);
    leafEntries.push({ tileId: entries[index]!.tileId, offset, length: leaf.length, runLength: 0 });
    offset += leaf.length;
  }
  return { root: encodeDirectory(leafEntries), leaves };
}

function encodeDirectory(entries: Entry[]): Uint8Array {
  const writer = new PbfWriter();
  writer.writeVarint(entries.length);
  entries.forEach(({ tileId }, index) =>
    writer.writeVarint(tileId - (entries[index - 1]?.tileId ?? 0)),
  );
  entries.forEach(({ runLength }) => writer.writeVarint(runLength));
  entries.forEach(({ length }) => writer.writeVarint(length));
  entries.forEach(({ offset }) => writer.writeVarint(offset + 1));
  return writer.finish();
}
