import type { Bounds } from '@fishing-chart/core/geo/bounds';
import { toRing, type PolygonRings } from '@fishing-chart/core/geo/polygon';
import { toLonLat, type Position } from '@fishing-chart/core/geo/position';
import type { Feature } from 'geojson';

/** Features keyed by the stem of LINZ's layer name, such as `sounding-points`. */
export type LinzLayers = Record<string, Feature[]>;

/** S-57 attributes under LINZ's column names. Codes are strings, as in LINZ's exports. */
export type Attributes = Record<string, string | number>;

export function createPoint(position: Position, properties: Attributes = {}): Feature {
  const coordinates = toLonLat(position);
  return { type: 'Feature', properties, geometry: { type: 'Point', coordinates } };
}

export function createLine(coordinates: number[][], properties: Attributes = {}): Feature {
  return { type: 'Feature', properties, geometry: { type: 'LineString', coordinates } };
}

export function createPolygon(coordinates: PolygonRings, properties: Attributes = {}): Feature {
  return { type: 'Feature', properties, geometry: { type: 'Polygon', coordinates } };
}

export function createRectangle(bounds: Bounds, properties: Attributes = {}): Feature {
  return createPolygon([toRing(bounds)], properties);
}
