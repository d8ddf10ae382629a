import type { Feature, Geometry, Position } from 'geojson';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import type { SourceRecord } from '../features/createFeatures';
import type { SourceFile } from './findSources';

const MAX_IN_MEMORY_BYTES = 64e6;
const WGS84_NAME_PATTERN = /(CRS84|EPSG:+4326)$/;

const collectionSchema = z.object({
  name: z.string().optional(),
  description: z.string().default(''),
  crs: z.object({ properties: z.object({ name: z.string().regex(WGS84_NAME_PATTERN) }) }).nullish(),
  features: z.custom<Feature<Geometry | null>[]>(Array.isArray),
});

/**
 * Parses a WGS 84 feature collection, which is what `charts fetch` saves, several times faster than
 * GDAL does. Returns null for a file that needs GDAL: another format or CRS, or too large to hold.
 */
export function parseWgs84GeoJson({ path, sizeBytes }: SourceFile) {
  if (!/json$/i.test(path) || sizeBytes > MAX_IN_MEMORY_BYTES) return null;
  const json: unknown = JSON.parse(new TextDecoder().decode(readFileSync(path)));
  return collectionSchema.safeParse(json).data ?? null;
}

export function toRecords(
  geometry: Geometry | null,
  columns: SourceRecord['columns'],
): SourceRecord[] {
  function toPointRecords([lon, lat, z]: Position): SourceRecord[] {
    return lon === undefined
      ? []
      : [{ type: 'point', paths: [[lon, lat ?? NaN]], columns: { ...columns, z } }];
  }

  function toPathRecords(type: 'line' | 'polygon', lines: Position[][]): SourceRecord[] {
    const paths = lines.filter((line) => line.length > 0).map(flattenPositions);
    return paths.length > 0 ? [{ type, paths, columns }] : [];
  }

  if (!geometry) return [];
  switch (geometry.type) {
    case 'Point':
      return toPointRecords(geometry.coordinates);
    case 'MultiPoint':
      return geometry.coordinates.flatMap(toPointRecords);
    case 'LineString':
      return toPathRecords('line', [geometry.coordinates]);
    case 'MultiLineString':
      return toPathRecords('line', geometry.coordinates);
    case 'Polygon':
      return toPathRecords('polygon', geometry.coordinates);
    case 'MultiPolygon':
      return geometry.coordinates.flatMap((rings) => toPathRecords('polygon', rings));
    case 'GeometryCollection':
      return geometry.geometries.flatMap((part) => toRecords(part, columns));
    default:
      throw new Error('a feature has an unknown geometry type');
  }
}

function flattenPositions(positions: Position[]): number[] {
  const path: number[] = [];
  for (const position of positions) path.push(position[0] ?? NaN, position[1] ?? NaN);
  return path;
}
