import {
  COASTLINE_LAYERS,
  COASTLINE_MAX_ZOOM,
  type PlaceLabel,
  type PlaceRank,
} from '@fishing-chart/core/base/coastlineTiles';
import { getCoordinateBounds, type PolygonRings } from '@fishing-chart/core/geo/polygon';
import { toLonLat } from '@fishing-chart/core/geo/position';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { gzipSync } from 'fflate';
import type { Feature } from 'geojson';
import GeoJSONVT from 'geojson-vt';
import { encodePmtiles } from '../tiles/pmtiles';
import type { RankedPlace } from './gazetteer';

const TILE_EXTENT = 4096;
const MIN_ZOOM_BY_RANK: Record<PlaceRank, number> = { 1: 3, 2: 7, 3: 9, 4: COASTLINE_MAX_ZOOM };

function createTileIndex(features: Feature[]) {
  return new GeoJSONVT(
    { type: 'FeatureCollection', features },
    { maxZoom: COASTLINE_MAX_ZOOM, extent: TILE_EXTENT },
  );
}

function toLandFeature(coordinates: PolygonRings): Feature {
  return { type: 'Feature', properties: {}, geometry: { type: 'Polygon', coordinates } };
}

function toLabelFeature(place: RankedPlace): Feature {
  const properties: PlaceLabel = { name: place.name, kind: place.kind, rank: place.rank };
  return { type: 'Feature', properties, geometry: { type: 'Point', coordinates: toLonLat(place) } };
}

export function encodeCoastlineArchive(land: PolygonRings[], places: RankedPlace[]): Uint8Array {
  const landIndex = createTileIndex(land.map(toLandFeature));
  const labelIndex = createTileIndex(places.map(toLabelFeature));
  const tiles: Parameters<typeof encodePmtiles>[0]['tiles'] = [];

  function addTileTree(zoom: number, x: number, y: number): void {
    const landFeatures = landIndex.getTile(zoom, x, y)?.features ?? [];
    const labels = labelIndex.getTile(zoom, x, y)?.features ?? [];
    if (landFeatures.length === 0 && labels.length === 0) return;

    const visibleLabels = labels.filter(
      ({ tags }) => zoom >= MIN_ZOOM_BY_RANK[tags?.rank as PlaceRank],
    );
    const layers = {
      [COASTLINE_LAYERS.land]: { features: landFeatures },
      [COASTLINE_LAYERS.places]: { features: visibleLabels },
    };
    tiles.push({
      zoom,
      x,
      y,
      gzipped: gzipSync(fromGeojsonVt(layers, { version: 2, extent: TILE_EXTENT }), { mtime: 0 }),
    });

    if (zoom === COASTLINE_MAX_ZOOM) return;
    for (const childX of [2 * x, 2 * x + 1]) {
      for (const childY of [2 * y, 2 * y + 1]) addTileTree(zoom + 1, childX, childY);
    }
  }

  addTileTree(0, 0, 0);
  const bounds = getCoordinateBounds(land.flat(2));
  return encodePmtiles({ tiles, bounds, layerNames: Object.values(COASTLINE_LAYERS) });
}
