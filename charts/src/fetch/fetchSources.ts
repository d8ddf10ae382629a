import path from 'node:path';
import type { RegionDefinition } from '../regions/region';
import { BASE_DIRECTORY_NAME } from '../sources/findSources';
import { saveBaseData } from './baseData';
import { findChartLayers, saveRegionLayers } from './chartLayers';
import { Downloader } from './Downloader';
import { LinzService } from './LinzService';
import type { ServiceUrls } from './serviceUrls';
import { stageDirectory } from './stageDirectory';

interface FetchOptions {
  apiKey: string;
  outputDirectory: string;
  regions: RegionDefinition[];
  urls: ServiceUrls;
  nowMs: number;
  onProgress: (message: string) => void;
  pageSize?: number;
  firstRetryDelayMs?: number;
}

/** Downloads into `charts/<region id>/` and `base/`. A second run continues where one stopped. */
export async function fetchSources({
  apiKey,
  outputDirectory,
  regions,
  urls,
  nowMs,
  onProgress,
  pageSize = 5000,
  firstRetryDelayMs = 4000,
}: FetchOptions): Promise<void> {
  const downloader = new Downloader(firstRetryDelayMs, onProgress);
  const linz = new LinzService(downloader, { url: urls.linz, apiKey, pageSize });

  onProgress("Listing LINZ's chart layers");
  const layers = await findChartLayers(linz);
  for (const region of regions) {
    const regionDirectory = path.join(outputDirectory, 'charts', region.id);
    await stageDirectory(regionDirectory, (directory) =>
      saveRegionLayers(linz, layers, region, directory, onProgress),
    );
    onProgress(`${region.name} is in ${regionDirectory}`);
  }

  const baseDirectory = path.join(outputDirectory, BASE_DIRECTORY_NAME);
  await stageDirectory(baseDirectory, (directory) =>
    saveBaseData(directory, { linz, chartLayers: layers, downloader, urls, nowMs, onProgress }),
  );
  onProgress(`The base data is in ${baseDirectory}`);
}
