import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createTemporaryDirectory } from './temporaryDirectory';

export const HARBOR_SCALE = '14k-122k';
export const COASTAL_SCALE = '190k-1350k';

export function createFeature(type, coordinates, properties = {}) {
  return { type: 'Feature', geometry: { type, coordinates }, properties };
}

export function createPoint(lon, lat, properties = {}) {
  return createFeature('Point', [lon, lat], properties);
}

export function createRectangle([west, south, east, north], properties = {}) {
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return createFeature('Polygon', [ring], properties);
}

/** Writes `{ scale: { layerName: features } }` as GeoJSON files with LINZ's names. */
export function writeLayers(layersByScale, directory = createTemporaryDirectory()) {
  mkdirSync(directory, { recursive: true });
  for (const [scale, layers] of Object.entries(layersByScale)) {
    for (const [name, features] of Object.entries(layers)) {
      const filePath = path.join(directory, `${name}-hydro-${scale}.geojson`);
      writeFileSync(filePath, JSON.stringify({ type: 'FeatureCollection', features }));
    }
  }
  return directory;
}
