import type { Bounds } from '@fishing-chart/core/geo/bounds';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import type { LayerIdentity } from '../features/createFeatures';
import { getSourceBounds, type RegionDefinition } from '../regions/region';
import { EXTENT_FILE_NAME } from '../sources/findSources';
import { identifyLinzLayer, KNOWN_LINZ_LAYERS, toLayerSlug } from '../sources/linzLayers';
import { writeFileAtomically } from '../writeFileAtomically';
import type { LinzLayer, LinzService } from './LinzService';

export interface ChartLayer extends LinzLayer {
  identity: LayerIdentity;
  /** A name from which `charts build` can tell the class and band. */
  fileStem: string;
  publicationDate: string;
}

/** Finds the layers that the builder reads, by title. The known ids only check the result. */
export async function findChartLayers(linz: LinzService): Promise<ChartLayer[]> {
  const layers = (await linz.listLayers()).flatMap((layer) => {
    const identity = identifyLinzLayer(layer.title);
    if (identity && identity !== 'unused') {
      return { ...layer, identity, fileStem: `${toLayerSlug(layer.title)}-${layer.id}` };
    }
    const knownIdentity = KNOWN_LINZ_LAYERS.get(layer.id);
    return knownIdentity
      ? { ...layer, identity: knownIdentity, fileStem: `layer-${layer.id}` }
      : [];
  });
  for (const [id, expected] of KNOWN_LINZ_LAYERS) {
    if (!layers.some(({ identity }) => isDeepStrictEqual(identity, expected))) {
      throw new Error(
        `LINZ lists no ${expected.objectClass} layer for band ${expected.band} (it was layer ${id})`,
      );
    }
  }

  const datedLayers: ChartLayer[] = [];
  for (const layer of layers) {
    datedLayers.push({ ...layer, publicationDate: await linz.getPublicationDate(layer) });
  }
  return datedLayers;
}

export async function saveRegionLayers(
  linz: LinzService,
  layers: ChartLayer[],
  region: RegionDefinition,
  directory: string,
  onProgress: (message: string) => void,
): Promise<void> {
  for (const [index, layer] of layers.entries()) {
    let featureCount = 0;
    for (const { suffix, bounds } of listQueryBounds(region)) {
      featureCount += await linz.saveLayer({
        layer,
        bounds,
        outputStem: path.join(directory, layer.fileStem + suffix),
        sortBy: 'fidn',
        members: { description: `Data last updated: ${layer.publicationDate}` },
      });
    }
    onProgress(
      `${region.name} ${index + 1}/${layers.length}: ${layer.title}, ${featureCount} features`,
    );
  }
  await writeFileAtomically(path.join(directory, EXTENT_FILE_NAME), JSON.stringify(region.bounds));
}

/** LINZ holds features east of 180° in either longitude convention, so both are asked for. */
function listQueryBounds(region: RegionDefinition): { suffix: string; bounds: Bounds }[] {
  const bounds = getSourceBounds(region.bounds);
  const [west, south, east, north] = bounds;
  if (east <= 180) return [{ suffix: '', bounds }];
  return [
    { suffix: '', bounds },
    { suffix: '-west', bounds: [Math.max(-180, west - 360), south, east - 360, north] },
  ];
}
