import { unwrapLongitude } from '@fishing-chart/core/geo/antimeridian';
import type { PolygonRings } from '@fishing-chart/core/geo/polygon';
import type { Feature } from 'geojson';
import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';

export const VECTOR_FILE_PATTERN = /\.(shp|zip|gpkg|geojson|json|kml)$/i;

/** Sorted, so that a rebuild gives the same bytes. Empty when `directory` is missing. */
export async function listSourceFiles(directory: string, pattern: RegExp): Promise<string[]> {
  const fileNames = existsSync(directory) ? await readdir(directory) : [];
  return fileNames
    .filter((fileName) => pattern.test(fileName) && !fileName.startsWith('.'))
    .sort()
    .map((fileName) => path.join(directory, fileName));
}

/** Returns a longitude from 0 to 360, in which New Zealand is continuous. */
export function toEastLongitude(lon: number): number {
  return unwrapLongitude(lon, 180);
}

/** Returns the feature's polygons in east longitudes; none for any other geometry. */
export function getPolygons({ geometry }: Feature): PolygonRings[] {
  if (geometry?.type !== 'Polygon' && geometry?.type !== 'MultiPolygon') return [];
  const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
  return polygons.map((rings) =>
    rings.map((ring) => ring.map(([lon, lat]) => [toEastLongitude(lon!), lat!])),
  );
}
