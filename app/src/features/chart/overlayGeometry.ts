import { unwrapLongitude } from '@fishing-chart/core/geo/antimeridian';
import { getDestination } from '@fishing-chart/core/geo/greatCircle';
import { toLonLat, type Position } from '@fishing-chart/core/geo/position';
import type { FeatureCollection, Geometry, LineString, Point, Polygon } from 'geojson';

const CIRCLE_SEGMENT_COUNT = 72;

/** Longitudes stay continuous across the antimeridian. */
function toCoordinates(positions: readonly Position[]): number[][] {
  return positions.map(({ lat, lon }) => [unwrapLongitude(lon, positions[0]!.lon), lat]);
}

export function createPoint(position: Position): Point {
  return { type: 'Point', coordinates: toLonLat(position) };
}

/** Skips paths of fewer than two positions, which MapLibre Native rejects. */
export function createLines(paths: readonly (readonly Position[])[]): LineString[] {
  return paths
    .filter((path) => path.length > 1)
    .map((path) => ({ type: 'LineString', coordinates: toCoordinates(path) }));
}

export function createCircle(center: Position, radiusM: number): Polygon {
  const ring = Array.from({ length: CIRCLE_SEGMENT_COUNT + 1 }, (_, index) =>
    getDestination(center, ((index * 360) / CIRCLE_SEGMENT_COUNT) % 360, radiusM),
  );
  return { type: 'Polygon', coordinates: [toCoordinates(ring)] };
}

export function createFeatureCollection(geometries: Geometry[]): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: geometries.map((geometry) => ({ type: 'Feature', properties: {}, geometry })),
  };
}
