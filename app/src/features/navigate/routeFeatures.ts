import { formatBearing } from '@fishing-chart/core/format/quantities';
import { unwrapLongitude } from '@fishing-chart/core/geo/antimeridian';
import { toLonLat, type Position } from '@fishing-chart/core/geo/position';
import { listLegs } from '@fishing-chart/core/routing/guidance';
import type { Route } from '@fishing-chart/core/routing/route';
import type { Feature, FeatureCollection } from 'geojson';

function createLine(from: Position, to: Position, properties: Feature['properties']): Feature {
  const coordinates = [toLonLat(from), [unwrapLongitude(to.lon, from.lon), to.lat]];
  return { type: 'Feature', properties, geometry: { type: 'LineString', coordinates } };
}

function createPoint(position: Position, kind: string): Feature {
  return {
    type: 'Feature',
    properties: { kind },
    geometry: { type: 'Point', coordinates: toLonLat(position) },
  };
}

/** Each leg is its own feature, so that the map's simplification can never drop a turn. */
export function createRouteFeatures(route: Route, currentLegIndex: number): FeatureCollection {
  const legs = listLegs(route).map(({ from, to, isStub, bearingDeg }, index) =>
    createLine(from, to, {
      kind: isStub ? 'unchecked' : 'leg',
      label: isStub ? 'Unchecked' : formatBearing(bearingDeg).text,
      isPassed: index < currentLegIndex,
    }),
  );
  const turns = route.waypoints.slice(1, -1).map((turn) => createPoint(turn, 'turn'));
  const overheads = route.overheads.map(({ position }) => createPoint(position, 'overhead'));
  return { type: 'FeatureCollection', features: [...legs, ...turns, ...overheads] };
}

export function createDirectLine(from: Position, to: Position): Feature {
  return createLine(from, to, { kind: 'unchecked', label: 'Not a route' });
}
