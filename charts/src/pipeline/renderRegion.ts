import type { Lattice } from '@fishing-chart/core/chart/lattice';
import { MAX_TILE_ZOOM, MIN_TILE_ZOOM } from '@fishing-chart/core/chart/tileSchema';
import type { Bounds } from '@fishing-chart/core/geo/bounds';
import { toCanonicalOrder, type ChartFeature } from '../features/chartFeature';
import type { LayerIdentity } from '../features/createFeatures';
import { mergeLightSectors } from '../features/lights';
import type { Mask } from '../geometry/Mask';
import { toWorldBox, wrapBox, wrapShape } from '../geometry/world';
import { affectsGrid, buildGrid } from '../grid/buildGrid';
import { ensureCoverage, quiltBands, rankBands } from '../quilt/quilt';
import { getSourceBounds } from '../regions/region';
import { buildTiles } from '../tiles/buildTiles';
import { createOutlines } from '../tiles/outlines';
import type { EncodedTile } from '../tiles/pmtiles';
import { readSpoolChunks, type SpoolChunk } from './spool';

interface SpooledRegion {
  bounds: Bounds;
  chunks: SpoolChunk[];
  /** The layers of all sources, empty ones included. */
  layers: LayerIdentity[];
}

/** Zoom levels that rank the bands alike, and so share one quilt. */
interface ZoomGroup {
  rankedBands: number[];
  zooms: number[];
}

export function groupZooms(region: SpooledRegion): ZoomGroup[] {
  const groups: ZoomGroup[] = [];
  for (let zoom = MAX_TILE_ZOOM; zoom >= MIN_TILE_ZOOM; zoom--) {
    const rankedBands = rankBands(listBands(region), zoom);
    const group = groups.at(-1);
    if (group?.rankedBands.join() === rankedBands.join()) group.zooms.push(zoom);
    else groups.push({ rankedBands, zooms: [zoom] });
  }
  return groups;
}

export function renderTiles({
  rankedBands,
  zooms,
  ...region
}: SpooledRegion & ZoomGroup): EncodedTile[] {
  const box = toWorldBox(region.bounds);
  const quilt = quiltBands(rankedBands, box, region.layers, (band, visibleAreas) => {
    const features = mergeLightSectors(loadBand(region, band, visibleAreas));
    return features.concat(createOutlines(features));
  });
  return buildTiles(quilt, box, zooms);
}

export function renderGrid({
  lattice,
  ...region
}: SpooledRegion & { lattice: Lattice }): Uint8Array {
  const quilt = quiltBands(
    rankBands(listBands(region), MAX_TILE_ZOOM),
    toWorldBox(getSourceBounds(region.bounds)),
    region.layers,
    (band, visibleAreas) =>
      loadBand(region, band, visibleAreas).filter(
        (feature) => feature.layer === 'coverage' || affectsGrid(feature),
      ),
  );
  return buildGrid(quilt, toWorldBox(region.bounds), lattice);
}

function listBands({ chunks }: SpooledRegion): number[] {
  return [...new Set(chunks.map(({ band }) => band))];
}

function loadBand(
  { bounds, chunks }: SpooledRegion,
  band: number,
  visibleAreas: Mask[],
): ChartFeature[] {
  const box = toWorldBox(bounds);
  const features = readSpoolChunks(
    chunks.filter(
      (chunk) =>
        chunk.band === band &&
        visibleAreas.some((area) => area.mayOverlapBox(wrapBox(chunk.box, box))),
    ),
  );
  for (const feature of features) feature.shape = wrapShape(feature.shape, box);
  return ensureCoverage(toCanonicalOrder(features), band);
}
