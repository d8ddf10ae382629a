import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { ALL_OBJECT_CLASSES, isObjectClass } from '../features/objectClasses';
import { readGeoJsonFeatures, withDataset, type VectorDataset } from './gdal';
import { getGeometryOptions, readRecords } from './readRecords';
import type { RecordHandler, SourceMetadata, SourceReader } from './sourceReader';

const NOAA_AGENCY_CODE = 550;

const cellHeaderSchema = z.object({
  DSID_INTU: z.int().min(1).max(6),
  DSID_UPDN: z.coerce.number(),
  DSID_ISDT: z.string().regex(/^\d{8}$/),
  DSID_AGEN: z.int(),
  DSID_DSNM: z.string(),
});

/** Reads a `.000` cell with the update files beside it applied. */
export const readS57Cell: SourceReader = (source, onRecord) =>
  withDataset(source.path, (dataset) => readCell(dataset, source.path, onRecord));

async function readCell(
  dataset: VectorDataset,
  filePath: string,
  onRecord: RecordHandler,
): Promise<SourceMetadata> {
  const [headerFeature] = await readGeoJsonFeatures(dataset, ['DSID']);
  const header = cellHeaderSchema.safeParse(headerFeature?.properties).data;
  if (!header) throw new Error('the cell has no valid DSID record');
  await checkUpdatesApplied(filePath, header.DSID_UPDN);

  const objectClasses = dataset.layers.map(({ name }) => name).filter(isObjectClass);
  if (!objectClasses.includes('M_COVR')) throw new Error('the cell has no coverage (M_COVR)');
  for (const objectClass of objectClasses) {
    const layer = { objectClass, band: header.DSID_INTU };
    await readRecords(dataset, objectClass, getGeometryOptions(objectClass), (record) =>
      onRecord(record, layer),
    );
  }
  const producer = header.DSID_AGEN === NOAA_AGENCY_CODE ? 'NOAA' : header.DSID_DSNM.slice(0, 2);
  return {
    credit: `Contains data from ${producer} electronic navigational charts`,
    dataDate: header.DSID_ISDT.replace(/(....)(..)(..)/, '$1-$2-$3'),
    // A cell is a whole chart: a class that it lacks does not occur there.
    layers: ALL_OBJECT_CLASSES.map((objectClass) => ({ objectClass, band: header.DSID_INTU })),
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
