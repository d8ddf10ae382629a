import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import {
  BACKGROUND_LAYER_ID,
  type AnchoredLayer,
  type ChartLayer,
} from '../../../device/chartView';
import { createBaseLandLayers, createBaseNameLayers } from './coastlineLayers';
import { createGroundLayers } from './groundLayers';
import { createDepthLabelLayers, createNameLayers } from './labelLayers';
import { createLineLayers } from './lineLayers';
import { OVERLAY_TIERS, type OverlayTier } from './overlayTiers';
import { DAY_PALETTE, NIGHT_PALETTE, type ChartPalette } from './palette';
import type { RegionLayer, StyleOptions } from './styleOptions';
import { createSymbolLayers } from './symbolLayers';
import { CHART_ASSET_DIRECTORY } from './symbols';

function getAnchorId(name: string): string {
  return `anchor/${name}`;
}

/** Every layer id and overlay tier, bottom first. Layer ids do not depend on the options. */
function listStackingOrder(): string[] {
  const options: StyleOptions = { palette: DAY_PALETTE, safeDepthM: 0, depthUnit: 'm' };
  const [areasTier, ...upperTiers] = OVERLAY_TIERS;
  return [
    ...createBaseLandLayers(options.palette),
    ...createGroundLayers(options),
    ...createLineLayers(options),
    areasTier,
    ...createDepthLabelLayers(options),
    ...createNameLayers(options),
    ...createBaseNameLayers(options.palette),
    ...createSymbolLayers(options),
    ...upperTiers,
  ].map((entry) => (typeof entry === 'string' ? entry : entry.id));
}

/**
 * Has no sources. Its hidden anchor layers fix the stacking order, so the same layer of every
 * region stays together whichever region or overlay is mounted first.
 */
export const BASE_STYLE: StyleSpecification = {
  version: 8,
  glyphs: `asset://${CHART_ASSET_DIRECTORY}/glyphs/{fontstack}/{range}.pbf`,
  sprite: `asset://${CHART_ASSET_DIRECTORY}/sprite`,
  transition: { duration: 0, delay: 0 },
  sources: {},
  layers: [
    {
      id: BACKGROUND_LAYER_ID,
      type: 'background',
      // Dark until the palette is applied, since a bright frame would spoil night vision.
      paint: { 'background-color': NIGHT_PALETTE.unchartedWater },
    },
    ...listStackingOrder().map((name) => ({
      id: getAnchorId(name),
      type: 'background' as const,
      layout: { visibility: 'none' as const },
    })),
  ],
};

type AnchoredRegionLayer = RegionLayer & AnchoredLayer;

/** Each layer's id is `<sourceId>/<layer name>`. */
export function createRegionLayers(sourceId: string, options: StyleOptions): AnchoredRegionLayer[] {
  return [
    ...createGroundLayers(options),
    ...createLineLayers(options),
    ...createDepthLabelLayers(options),
    ...createNameLayers(options),
    ...createSymbolLayers(options),
  ].map((layer) => anchorTileLayer(sourceId, layer));
}

export function createBasePackLayers(sourceId: string, palette: ChartPalette): AnchoredLayer[] {
  return [...createBaseLandLayers(palette), ...createBaseNameLayers(palette)].map((layer) =>
    anchorTileLayer(sourceId, layer),
  );
}

export function anchorOverlayLayers(tier: OverlayTier, layers: ChartLayer[]): AnchoredLayer[] {
  return layers.map((layer) => ({ ...layer, beforeId: getAnchorId(tier) }));
}

function anchorTileLayer<Layer extends ChartLayer>(sourceId: string, layer: Layer) {
  return { ...layer, id: `${sourceId}/${layer.id}`, beforeId: getAnchorId(layer.id) };
}
