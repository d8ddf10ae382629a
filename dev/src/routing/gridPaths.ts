import { readCatalogue } from '@fishing-chart/charts/packs/packDirectory';
import { join } from 'node:path';

/** Lists the grid file of each region in a directory of built packs. */
export async function listGridPaths(packsDirectory: string): Promise<string[]> {
  const { regions } = await readCatalogue(packsDirectory);
  if (regions.length === 0) {
    throw new Error(`${packsDirectory} holds no region packs. Build some with "charts build".`);
  }
  return regions.map((region) => join(packsDirectory, region.files.grid.name));
}
