import { existsSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { NEW_ZEALAND_BOUNDS } from '../regions/newZealand';
import { writeFileAtomically } from '../writeFileAtomically';
import type { ChartLayer } from './chartLayers';
import { HttpError, type Downloader } from './Downloader';
import type { LinzService } from './LinzService';
import type { ServiceUrls } from './serviceUrls';
import { TIDE_SITES } from './tideSites';

const LAND_LAYER = { id: 51559, title: 'NZ Coastlines and Islands Polygons (Topo, 1:250k)' };

const TIDE_YEAR_OFFSETS = [-1, 0, 1, 2];
const MISSING_TABLE_STATUSES = [403, 404];

const CLOSED_AREA_LAYERS = [
  {
    fileStem: 'marine-reserves',
    service: 'DOC_Marine_Reserves/FeatureServer/0',
    source: 'Department of Conservation, CC BY 4.0',
    kind: 'reserve',
  },
  {
    fileStem: 'hauraki-gulf-areas',
    service: 'Hauraki_Gulf_Tikapa_Moana_Marine_Protection_Act/FeatureServer/0',
    source: 'Department of Conservation, Crown copyright',
  },
  {
    fileStem: 'cable-zones',
    service: 'DOC_marine_portal_webmap_WFL1/FeatureServer/1',
    source: 'Department of Conservation, mapped in 2004',
    kind: 'cable',
  },
];

/** Charts coarser than the coastal band can misplace a limit by a kilometer. */
const MIN_CABLE_AREA_BAND = 3;

const transferLimitSchema = z.object({ exceededTransferLimit: z.boolean().optional() });

/** ArcGIS Online puts the flag under `properties` in GeoJSON; ArcGIS Server, at the top level. */
const arcGisPageSchema = transferLimitSchema.extend({
  properties: transferLimitSchema.optional(),
  features: z.array(z.looseObject({ properties: z.looseObject({}) })),
});

interface BaseDataContext {
  linz: LinzService;
  chartLayers: ChartLayer[];
  downloader: Downloader;
  urls: ServiceUrls;
  nowMs: number;
  onProgress: (message: string) => void;
}

/** Saves land, places, closed areas and tides in the layout that `charts base` reads. */
export async function saveBaseData(directory: string, context: BaseDataContext): Promise<void> {
  const { linz, downloader, urls, onProgress } = context;
  onProgress('Base data: land, place names and closed areas');
  await linz.saveLayer({ layer: LAND_LAYER, outputStem: path.join(directory, 'land', 'land') });
  await saveFile(downloader, urls.gazetteer, path.join(directory, 'places', 'gazetteer.csv'));
  await saveClosedAreas(path.join(directory, 'closed-areas'), context);
  await saveCableAreas(path.join(directory, 'closed-areas'), context);
  await saveTideTables(path.join(directory, 'tides'), context);
}

async function saveFile(downloader: Downloader, url: string, filePath: string): Promise<void> {
  if (existsSync(filePath)) return;
  await writeFileAtomically(filePath, await downloader.getBytes(url, path.basename(filePath)));
}

async function saveClosedAreas(directory: string, { downloader, urls, nowMs }: BaseDataContext) {
  const date = new Date(nowMs).toISOString().slice(0, 10);
  for (const { fileStem, service, source, kind } of CLOSED_AREA_LAYERS) {
    const features: object[] = [];
    for (let hasMore = true; hasMore;) {
      const query = `where=1%3D1&outFields=*&outSR=4326&f=geojson&resultOffset=${features.length}`;
      const page = await downloader.getJson(
        `${urls.doc}/${service}/query?${query}`,
        fileStem,
        arcGisPageSchema,
      );
      features.push(
        ...page.features.map((feature) => ({
          ...feature,
          properties: { ...feature.properties, kind },
        })),
      );
      hasMore =
        page.features.length > 0 &&
        Boolean(page.exceededTransferLimit ?? page.properties?.exceededTransferLimit);
    }
    if (features.length === 0) throw new Error(`Cannot download ${fileStem}: the layer is empty`);
    await writeFileAtomically(
      path.join(directory, `${fileStem}.geojson`),
      JSON.stringify({ type: 'FeatureCollection', source, date, features }),
    );
  }
}

async function saveCableAreas(directory: string, { linz, chartLayers }: BaseDataContext) {
  for (const layer of chartLayers) {
    const { objectClass, band } = layer.identity;
    if (objectClass !== 'CBLARE' || band < MIN_CABLE_AREA_BAND) continue;
    await linz.saveLayer({
      layer,
      bounds: NEW_ZEALAND_BOUNDS,
      outputStem: path.join(directory, layer.fileStem),
      members: { source: 'LINZ Data Service, CC BY 4.0', date: layer.publicationDate },
    });
  }
}

async function saveTideTables(
  directory: string,
  { downloader, urls, nowMs, onProgress }: BaseDataContext,
) {
  const currentYear = new Date(nowMs).getUTCFullYear();
  let hasCurrentTable = false;
  for (const [index, site] of TIDE_SITES.entries()) {
    const savedYears: number[] = [];
    for (const year of TIDE_YEAR_OFFSETS.map((offset) => currentYear + offset)) {
      try {
        const url = `${urls.tideTables}/${encodeURIComponent(`${site} ${year}`)}.csv`;
        await saveFile(downloader, url, path.join(directory, `${site}_${year}.csv`));
        savedYears.push(year);
      } catch (error) {
        if (!(error instanceof HttpError && MISSING_TABLE_STATUSES.includes(error.status)))
          throw error;
      }
    }
    hasCurrentTable ||= savedYears.includes(currentYear);
    onProgress(
      `Tides ${index + 1}/${TIDE_SITES.length}: ${site}, ${savedYears.join(' ') || 'no tables'}`,
    );
  }
  if (!hasCurrentTable) throw new Error(`${urls.tideTables} has no tide table for ${currentYear}`);
  await saveFile(downloader, urls.secondaryPorts, path.join(directory, 'secondary-ports.csv'));
}
