import type { ChartFeature, Classification } from '../features/chartFeature';
import { createShape, type Path, type ShapeType } from '../geometry/shape';

/** V8 serializes one string and one typed array several times faster than the objects. */
export interface PackedFeatures {
  headersJson: string;
  coordinates: Int32Array;
}

type FeatureHeader = [classification: Classification, type: ShapeType, pathLengths: number[]];

export function packFeatures(features: ChartFeature[]): PackedFeatures {
  const headers = features.map(({ shape, ...classification }): FeatureHeader => [
    classification,
    shape.type,
    shape.paths.map(({ length }) => length),
  ]);
  const paths = features.flatMap(({ shape }) => shape.paths);
  const coordinates = new Int32Array(paths.reduce((sum, { length }) => sum + length, 0));
  let offset = 0;
  for (const path of paths) {
    coordinates.set(path, offset);
    offset += path.length;
  }
  return { headersJson: JSON.stringify(headers), coordinates };
}

export function unpackFeatures({ headersJson, coordinates }: PackedFeatures): ChartFeature[] {
  let offset = 0;
  function readPath(length: number): Path {
    const path = new Array<number>(length);
    for (let index = 0; index < length; index++) path[index] = coordinates[offset + index]!;
    offset += length;
    return path;
  }
  return (JSON.parse(headersJson) as FeatureHeader[]).map(([classification, type, pathLengths]) =>
    Object.assign(classification, { shape: createShape(type, pathLengths.map(readPath)) }),
  );
}
