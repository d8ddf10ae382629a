import { createReadStream, existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { z } from 'zod';
import type { LayerIdentity, SourceRecord } from '../features/createFeatures';
import { isObjectClass, type ObjectClass } from '../features/objectClasses';
import type { SourceFile } from './findSources';
import { readGeoJsonFeatures, REPROJECT_OPTIONS, withDataset, type VectorDataset } from './gdal';
import {
  findDataDate,
  findLayerId,
  identifyLinzLayer,
  KNOWN_LINZ_LAYERS,
  LINZ_CREDIT,
} from './linzLayers';
import { readRecords } from './readRecords';

export interface SourceMetadata {
  credit: string;
  dataDate: string | null;
  /** LINZ layers in the file that the chart has no use for. */
  unusedLayerNames: string[];
}

type RecordHandler = (record: SourceRecord, layer: LayerIdentity) => void;

const NOAA_AGENCY_CODE = 550;
const WFS_HEAD_BYTES = 4096;

const cellHeaderSchema = z.object({
  DSID_INTU: z.int().min(1).max(6),
  DSID_UPDN: z.coerce.number(),
  DSID_ISDT: z.string().regex(/^\d{8}$/),
  DSID_AGEN: z.int(),
  DSID_DSNM: z.string(),
});

/** Passes each record of an S-57 cell or a LINZ export to `onRecord`. */
export function readSource(source: SourceFile, onRecord: RecordHandler): Promise<SourceMetadata> {
  const read = source.path.endsWith('.000') ? readCell : readLinzExport;
  return withDataset(source, (dataset) => read(dataset, source.path, onRecord));
}

async function readCell(
  dataset: VectorDataset,
  filePath: string,
  onRecord: RecordHandler,
): Promise<SourceMetadata> {
  const [headerFeature] = await readGeoJsonFeatures(dataset, ['DSID']);
  const header = cellHeaderSchema.safeParse(headerFeature?.properties).data;
  if (!header) throw new Error('the cell has no valid DSID record');
  await checkUpdatesApplied(filePath, header.DSID_UPDN);

  const objectClasses = listNonEmptyLayers(dataset).filter(isObjectClass);
  if (!objectClasses.includes('M_COVR')) throw new Error('the cell has no coverage (M_COVR)');
  for (const objectClass of objectClasses) {
    const layer = { objectClass, band: header.DSID_INTU };
    const options = [...getGeometryOptions(objectClass), objectClass];
    await readRecords(dataset, options, (record) => onRecord(record, layer));
  }
  const producer = header.DSID_AGEN === NOAA_AGENCY_CODE ? 'NOAA' : header.DSID_DSNM.slice(0, 2);
  return {
    credit: `Contains data from ${producer} electronic navigational charts`,
    dataDate: header.DSID_ISDT.replace(/(....)(..)(..)/, '$1-$2-$3'),
    unusedLayerNames: [],
  };
}

/** GDAL stops without an error at a missing or unreadable update file. */
async function checkUpdatesApplied(cellPath: string, lastAppliedUpdate: number): Promise<void> {
  const cell = path.parse(cellPath);
  for (const fileName of (await readdir(cell.dir)).sort()) {
    const { name, ext } = path.parse(fileName);
    if (name === cell.name && Number(ext.slice(1)) > lastAppliedUpdate) {
      throw new Error(`the update ${fileName} is damaged, or an earlier update is missing`);
    }
  }
}

async function readLinzExport(
  dataset: VectorDataset,
  filePath: string,
  onRecord: RecordHandler,
): Promise<SourceMetadata> {
  const unusedLayerNames: string[] = [];
  for (const name of listNonEmptyLayers(dataset)) {
    const layer = identifyLinzLayer(name) ?? (await identifyFile(filePath));
    if (!layer) {
      throw new Error(
        `"${name}" is not named like a LINZ layer, such as depth-area-polygon-hydro-14k-122k`,
      );
    }
    if (layer === 'unused') {
      unusedLayerNames.push(name);
      continue;
    }
    const options = [...REPROJECT_OPTIONS, ...getGeometryOptions(layer.objectClass), name];
    await readRecords(dataset, options, (record) => onRecord(record, layer));
  }
  const notes = dataset.layers.map(({ description }) => description);
  const notesPath = filePath.replace(/\.\w+$/, '.txt');
  if (existsSync(notesPath)) notes.push(await readFile(notesPath, 'utf8'));
  return { credit: LINZ_CREDIT, dataDate: findDataDate(notes.join('\n')), unusedLayerNames };
}

/** Identifies a layer by its file's name or, in a WFS answer, by its first feature's id. */
async function identifyFile(filePath: string): Promise<ReturnType<typeof identifyLinzLayer>> {
  const layer = identifyLinzLayer(path.parse(filePath).name);
  if (layer) return layer;
  const head = await text(createReadStream(filePath, { end: WFS_HEAD_BYTES }));
  const id = findLayerId(`${head} ${path.basename(filePath)}`);
  return id === null ? null : (KNOWN_LINZ_LAYERS.get(id) ?? null);
}

/** The FlatGeobuf reader rejects a file with no features. */
function listNonEmptyLayers({ layers }: VectorDataset): string[] {
  return layers.filter(({ featureCount }) => featureCount !== 0).map(({ name }) => name);
}

/** A FlatGeobuf layer holds one geometry type unless it is generic, and a generic one drops Z. */
function getGeometryOptions(objectClass: ObjectClass): string[] {
  return ['-nlt', objectClass === 'SOUNDG' ? 'PROMOTE_TO_MULTI' : 'GEOMETRY'];
}
