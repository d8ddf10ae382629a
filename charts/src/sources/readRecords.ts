import {
  deserialize,
  GeometryType,
  parseProperties,
  type DeserializeContext,
} from 'flatgeobuf/generic';
import { createReadStream, readFileSync, statSync } from 'node:fs';
import { Readable } from 'node:stream';
import type { SourceRecord } from '../features/createFeatures';
import type { ObjectClass } from '../features/objectClasses';
import type { VectorDataset } from './gdal';

type FeatureDecoder = DeserializeContext['fromFeature'];
type Geometry = NonNullable<ReturnType<Parameters<FeatureDecoder>[1]['geometry']>>;

/** A country's layer is streamed; a cell's many small layers are faster read whole. */
const MAX_IN_MEMORY_BYTES = 8e6;

/** Reads one layer through FlatGeobuf, which GDAL writes several times faster than GeoJSON. */
export async function readRecords(
  dataset: VectorDataset,
  layerName: string,
  options: string[],
  onRecord: (record: SourceRecord) => void,
): Promise<void> {
  // The FlatGeobuf reader rejects a file with no features.
  if (dataset.layers.find(({ name }) => name === layerName)?.featureCount === 0) return;

  const fromFeature: FeatureDecoder = (_id, feature, header) => {
    const geometry = feature.geometry();
    if (geometry) {
      const columns = parseProperties(feature, header.columns);
      splitGeometry(geometry, header.geometryType || geometry.type(), columns).forEach(onRecord);
    }
    return {};
  };
  return dataset.convert(
    'FlatGeobuf',
    ['-lco', 'SPATIAL_INDEX=NO', ...options, layerName],
    async (filePath) => {
      const input =
        statSync(filePath).size > MAX_IN_MEMORY_BYTES
          ? (Readable.toWeb(createReadStream(filePath)) as ReadableStream)
          : new Uint8Array(readFileSync(filePath));
      const features = deserialize(input, { fromFeature });
      while (!(await features.next()).done);
    },
  );
}

function splitGeometry(
  geometry: Geometry,
  type: GeometryType,
  columns: SourceRecord['columns'],
): SourceRecord[] {
  if (geometry.partsLength() > 0) {
    return Array.from({ length: geometry.partsLength() }, (_, index) =>
      geometry.parts(index),
    ).flatMap((part) => {
      if (!part) return [];
      return splitGeometry(
        part,
        type === GeometryType.MultiPolygon ? GeometryType.Polygon : part.type(),
        columns,
      );
    });
  }
  const coordinates = geometry.xyArray();
  if (!coordinates?.length) return [];

  switch (type) {
    case GeometryType.Point:
    case GeometryType.MultiPoint: {
      const zValues = geometry.zArray();
      return Array.from({ length: coordinates.length / 2 }, (_, index) => ({
        type: 'point',
        paths: [coordinates.subarray(2 * index, 2 * index + 2)],
        columns: zValues ? { ...columns, z: zValues[index] } : columns,
      }));
    }
    case GeometryType.LineString:
    case GeometryType.MultiLineString:
    case GeometryType.Polygon: {
      const ends = Array.from(geometry.endsArray() ?? [coordinates.length / 2]);
      const paths = ends.map((end, index) =>
        coordinates.subarray(2 * (ends[index - 1] ?? 0), 2 * end),
      );
      return [{ type: type === GeometryType.Polygon ? 'polygon' : 'line', paths, columns }];
    }
    default:
      throw new Error(`the geometry type ${GeometryType[type]} is not supported`);
  }
}

/** A FlatGeobuf layer holds one geometry type unless it is generic, and a generic one drops Z. */
export function getGeometryOptions(objectClass: ObjectClass): string[] {
  return ['-nlt', objectClass === 'SOUNDG' ? 'PROMOTE_TO_MULTI' : 'GEOMETRY'];
}
