import { wrapLongitude } from '@fishing-chart/core/geo/antimeridian';
import {
  createPolygon,
  createShape,
  findLabelPoint,
  type Shape,
  type ShapeType,
} from '../geometry/shape';
import { projectPath } from '../geometry/world';
import { Attributes } from './Attributes';
import type { ChartFeature } from './chartFeature';
import { OBJECT_CLASSES, type ObjectClass } from './objectClasses';

/** One point, line set or polygon of a source file. A 3D point has its Z in the column `z`. */
export interface SourceRecord {
  type: ShapeType;
  /** WGS 84 lon, lat pairs. */
  paths: ArrayLike<number>[];
  columns: Record<string, unknown>;
}

export interface LayerIdentity {
  objectClass: ObjectClass;
  /** S-57's navigational purpose, from 1 (overview) to 6 (berthing). */
  band: number;
}

export function createFeatures(
  record: SourceRecord,
  { objectClass, band }: LayerIdentity,
): ChartFeature[] {
  const [, classify] = OBJECT_CLASSES[objectClass];
  const classification = classify({
    attributes: new Attributes(record.columns),
    type: record.type,
    band,
  });
  if (!classification) return [];

  const shape = projectRecord(record);
  const feature = { ...classification, shape };
  if (feature.layer === 'names') return [{ ...feature, shape: findLabelPoint(shape) }];
  if (feature.layer !== 'land' || !feature.properties.name) return [feature];
  const { name } = feature.properties;
  return [
    feature,
    { layer: 'names', properties: { kind: 'land', name }, shape: findLabelPoint(shape) },
  ];
}

function projectRecord({ type, paths }: SourceRecord): Shape {
  const referenceLon = wrapLongitude(paths[0]![0]!);
  const projectedPaths = paths.map((path) => projectPath(path, referenceLon));
  return type === 'polygon' ? createPolygon(projectedPaths) : createShape(type, projectedPaths);
}
