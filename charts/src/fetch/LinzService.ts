import type { Bounds } from '@fishing-chart/core/geo/bounds';
import { XMLParser } from 'fast-xml-parser';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { findLayerId } from '../sources/linzLayers';
import { writeFileAtomically } from '../writeFileAtomically';
import { HttpError, type Downloader } from './Downloader';

const capabilitiesSchema = z.object({
  WFS_Capabilities: z.object({
    FeatureTypeList: z.object({
      FeatureType: z.array(z.object({ Name: z.string(), Title: z.string() })),
    }),
  }),
});

/** Parsing drops every other member, among them paging links that hold the API key. */
const pageSchema = z.object({
  crs: z.unknown().optional(),
  features: z.array(z.looseObject({ type: z.literal('Feature'), id: z.string() })),
});

const layerMetadataSchema = z.object({ published_at: z.string().regex(/^\d{4}-\d\d-\d\d/) });

export interface LinzLayer {
  id: number;
  title: string;
}

interface LayerRequest {
  layer: LinzLayer;
  /** Each page is saved as `<outputStem>-page-<number>.geojson`. */
  outputStem: string;
  bounds?: Bounds;
  sortBy?: string;
  /** Top-level members to add to each saved page. */
  members?: Record<string, string>;
}

/** The LINZ Data Service: WFS 2.0 and the layer metadata API. */
export class LinzService {
  constructor(
    private readonly downloader: Downloader,
    private readonly settings: { url: string; apiKey: string; pageSize: number },
  ) {}

  async listLayers(): Promise<LinzLayer[]> {
    const url = this.getWfsUrl('wfs', { request: 'GetCapabilities' });
    const xml = await this.downloader
      .getText(url, "LINZ's list of layers")
      .catch((error: unknown) => {
        const isRefusal = error instanceof HttpError && [401, 403].includes(error.status);
        throw isRefusal ? new Error('LINZ refused the key in LINZ_API_KEY') : error;
      });
    const parser = new XMLParser({ removeNSPrefix: true, parseTagValue: false });
    const capabilities = capabilitiesSchema.safeParse(parser.parse(xml)).data;
    if (!capabilities) throw new Error("LINZ's list of layers is not a WFS capabilities document");
    return capabilities.WFS_Capabilities.FeatureTypeList.FeatureType.flatMap(({ Name, Title }) => {
      const id = findLayerId(Name);
      return id === null ? [] : { id, title: Title };
    });
  }

  async getPublicationDate({ id, title }: LinzLayer): Promise<string> {
    const url = `${this.settings.url}/services/api/v1/layers/${id}/`;
    const metadata = await this.downloader.getJson(
      url,
      `the date of ${title}`,
      layerMetadataSchema,
    );
    return metadata.published_at.slice(0, 10);
  }

  /** Downloads the pages that are not yet on disk, and returns the layer's feature count. */
  async saveLayer(request: LayerRequest): Promise<number> {
    const { pageSize } = this.settings;
    const featureIds = new Set<string>();
    for (let pageIndex = 0; ; pageIndex++) {
      const { features } = await this.savePage(request, pageIndex);
      for (const { id } of features) featureIds.add(id);
      // A feature on two pages means that the order shifted, and that another is on neither.
      if (featureIds.size !== pageIndex * pageSize + features.length) {
        throw new Error(
          `The pages of ${request.layer.title} overlap; delete ${request.outputStem}-page-* and fetch again`,
        );
      }
      if (features.length < pageSize) return featureIds.size;
    }
  }

  private async savePage(
    { layer, outputStem, bounds, sortBy, members }: LayerRequest,
    pageIndex: number,
  ): Promise<z.infer<typeof pageSchema>> {
    const filePath = `${outputStem}-page-${pageIndex + 1}.geojson`;
    if (existsSync(filePath)) return pageSchema.parse(JSON.parse(await readFile(filePath, 'utf8')));

    const { pageSize } = this.settings;
    const url = this.getWfsUrl(`wfs/layer-${layer.id}`, {
      request: 'GetFeature',
      typeNames: `layer-${layer.id}`,
      outputFormat: 'json',
      count: String(pageSize),
      startIndex: String(pageIndex * pageSize),
      ...(sortBy && { sortBy }),
      ...(bounds && { bbox: formatBbox(bounds) }),
    });
    const page = await this.downloader.getJson(url, layer.title, pageSchema);
    await writeFileAtomically(
      filePath,
      JSON.stringify({ type: 'FeatureCollection', ...members, ...page }),
    );
    return page;
  }

  private getWfsUrl(endpoint: string, parameters: Record<string, string>): string {
    const { url, apiKey } = this.settings;
    const query = new URLSearchParams({ service: 'WFS', version: '2.0.0', ...parameters });
    return `${url}/services;key=${encodeURIComponent(apiKey)}/${endpoint}?${query.toString()}`;
  }
}

/** WFS 2.0 follows EPSG's axis order, which puts latitude first. */
function formatBbox([west, south, east, north]: Bounds): string {
  return `${south},${west},${north},${east},urn:ogc:def:crs:EPSG:4326`;
}
