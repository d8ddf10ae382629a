import type { Catalogue, PackFile } from '@fishing-chart/core/api/catalogue';
import type { BasePackContents } from '@fishing-chart/core/base/basePack';
import { encodeClosedAreas } from '@fishing-chart/core/base/closedAreas';
import { encodePlaces } from '@fishing-chart/core/base/places';
import type { PolygonRings } from '@fishing-chart/core/geo/polygon';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { summarizePackFiles, updateCatalogue, writePackFile } from '../packs/packDirectory';
import { readVectorFile } from '../sources/gdal';
import { LINZ_CREDIT } from '../sources/linzLayers';
import { buildTidesFile } from '../tides/buildTidesFile';
import { readClosedAreas } from './closedAreaSources';
import { Coast } from './Coast';
import { encodeCoastlineArchive } from './coastlineArchive';
import { readCoastalPlaces } from './gazetteer';
import { getPolygons, listSourceFiles, VECTOR_FILE_PATTERN } from './sourceFiles';
import { uniteClosedAreas } from './uniteClosedAreas';

interface BasePackOptions {
  /** Holds `land/`, and optionally `places/`, `closed-areas/` and `tides/`. */
  sourceDirectory: string;
  outputDirectory: string;
  credit?: string;
}

/** Writes the base pack and lists it in the catalogue, whose regions stay as they are. */
export async function buildBasePack({
  sourceDirectory,
  outputDirectory,
  credit = LINZ_CREDIT,
}: BasePackOptions): Promise<Catalogue> {
  const land = await readLand(sourceDirectory);
  const coast = new Coast(land);
  const places = await readDirectory(path.join(sourceDirectory, 'places'), /\.csv$/i, (filePath) =>
    readCoastalPlaces(filePath, coast),
  );
  const closedAreas = await readDirectory(
    path.join(sourceDirectory, 'closed-areas'),
    VECTOR_FILE_PATTERN,
    readClosedAreas,
  );
  const tidesDirectory = path.join(sourceDirectory, 'tides');
  const tides = existsSync(tidesDirectory) && (await buildTidesFile(tidesDirectory, land.flat()));

  const writeFile = (stem: string, extension: string, content: Uint8Array) =>
    writePackFile(outputDirectory, `base-${stem}`, extension, content);
  const files = {
    coastline: await writeFile('coastline', 'pmtiles', encodeCoastlineArchive(land, places)),
    places: await writeFile('places', 'json', encodePlaces(places)),
    closedAreas: await writeFile(
      'closed-areas',
      'json',
      encodeClosedAreas(uniteClosedAreas(closedAreas)),
    ),
    ...(tides && { tides: await writeFile('tides', 'bin', tides) }),
  } satisfies BasePackContents<PackFile>;
  return updateCatalogue(outputDirectory, { base: { ...summarizePackFiles(files), credit } });
}

export async function readLand(sourceDirectory: string): Promise<PolygonRings[]> {
  const directory = path.join(sourceDirectory, 'land');
  const features = await readDirectory(directory, VECTOR_FILE_PATTERN, readVectorFile);
  const land = features.flatMap(getPolygons);
  if (land.length === 0) {
    throw new Error(`${directory} has no land polygons in a .shp, .zip, .gpkg or .geojson file`);
  }
  return land;
}

async function readDirectory<Item>(
  directory: string,
  pattern: RegExp,
  readItems: (filePath: string) => Promise<Item[]>,
): Promise<Item[]> {
  const itemsByFile = [];
  for (const filePath of await listSourceFiles(directory, pattern)) {
    itemsByFile.push(await readItems(filePath));
  }
  return itemsByFile.flat();
}
