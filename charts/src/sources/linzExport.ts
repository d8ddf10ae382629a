import { createReadStream, existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import type { LayerIdentity } from '../features/createFeatures';
import { REPROJECT_OPTIONS, withDataset } from './gdal';
import { parseWgs84GeoJson, toRecords } from './geoJson';
import {
  findDataDate,
  findLayerId,
  identifyLinzLayer,
  KNOWN_LINZ_LAYERS,
  LINZ_CREDIT,
} from './linzLayers';
import { getGeometryOptions, readRecords } from './readRecords';
import type { SourceMetadata, SourceReader } from './sourceReader';

const WFS_HEAD_BYTES = 4096;

/** Reads a GeoPackage, shapefile or GeoJSON file of LINZ's hydrographic layers. */
export const readLinzExport: SourceReader = async (source, onRecord) => {
  const collection = parseWgs84GeoJson(source);
  if (collection) {
    const { name = path.parse(source.path).name, description, features } = collection;
    return readLayers(source.path, [{ name, description }], (_name, layer) => {
      for (const { geometry, properties } of features) {
        for (const record of toRecords(geometry, properties ?? {})) onRecord(record, layer);
      }
    });
  }
  return withDataset(source.path, (dataset) =>
    readLayers(source.path, dataset.layers, (name, layer) => {
      const options = [...REPROJECT_OPTIONS, ...getGeometryOptions(layer.objectClass)];
      return readRecords(dataset, name, options, (record) => onRecord(record, layer));
    }),
  );
};

async function readLayers(
  filePath: string,
  layers: { name: string; description: string }[],
  readLayer: (name: string, layer: LayerIdentity) => Promise<void> | void,
): Promise<SourceMetadata> {
  const usedLayers: LayerIdentity[] = [];
  const unusedLayerNames: string[] = [];
  for (const { name } of layers) {
    const layer =
      identifyLinzLayer(name) ?? (layers.length === 1 ? await identifyFile(filePath) : null);
    // Skipping a layer that cannot be identified could drop rocks from the chart.
    if (!layer) {
      throw new Error(
        `"${name}" is not named like a LINZ layer, such as depth-area-polygon-hydro-14k-122k`,
      );
    }
    if (layer === 'unused') {
      unusedLayerNames.push(name);
    } else {
      usedLayers.push(layer);
      await readLayer(name, layer);
    }
  }
  const notes = layers.map(({ description }) => description);
  const notesPath = filePath.replace(/\.\w+$/, '.txt');
  if (existsSync(notesPath)) notes.push(await readFile(notesPath, 'utf8'));
  return {
    credit: LINZ_CREDIT,
    dataDate: findDataDate(notes.join('\n')),
    layers: usedLayers,
    unusedLayerNames,
  };
}

/** Identifies a layer by its file's name or, in a WFS answer, by its first feature's id. */
async function identifyFile(filePath: string): Promise<ReturnType<typeof identifyLinzLayer>> {
  const layer = identifyLinzLayer(path.parse(filePath).name);
  if (layer) return layer;
  const head = await text(createReadStream(filePath, { end: WFS_HEAD_BYTES }));
  const id = findLayerId(`${head} ${path.basename(filePath)}`);
  return id === null ? null : (KNOWN_LINZ_LAYERS.get(id) ?? null);
}
