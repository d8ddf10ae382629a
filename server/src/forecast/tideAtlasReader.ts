import { CATALOGUE_FILE_NAME, catalogueSchema } from '@fishing-chart/core/api/catalogue';
import { TideAtlas } from '@fishing-chart/core/tides/TideAtlas';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

/** Returns a reader of the current base pack's tides, which resolves with null if there are none. */
export function createTideAtlasReader(packsDirectory: string): () => Promise<TideAtlas | null> {
  const cataloguePath = join(packsDirectory, CATALOGUE_FILE_NAME);
  let cache: { fileName: string; atlas: TideAtlas } | undefined;

  return async () => {
    if (!existsSync(cataloguePath)) return null;
    const catalogue = catalogueSchema.parse(JSON.parse(await readFile(cataloguePath, 'utf8')));
    const fileName = catalogue.base?.files.tides?.name;
    if (!fileName) return null;
    if (cache?.fileName !== fileName) {
      cache = { fileName, atlas: new TideAtlas(await readFile(join(packsDirectory, fileName))) };
    }
    return cache.atlas;
  };
}
