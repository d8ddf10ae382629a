import { DESCRIBED_LAYERS, type TileFeature } from '@fishing-chart/core/chart/describeFeatures';
import type { TileLayerName } from '@fishing-chart/core/chart/tileSchema';
import type { ChartPress } from '../../../device/chartView';
import { TAP_RADIUS_PX } from '../map/overlayPress';
import { getPointPosition } from '../map/pointPosition';
import { SAFETY_CONTOUR_LAYER_ID } from '../style/groundLayers';
import type { RegionLayer } from '../style/styleOptions';

/** Seabed samples are sparse, and each stands for the bottom around it. */
const SEABED_RADIUS_PX = 40;

async function querySourceLayer(
  press: ChartPress,
  sourceLayer: TileLayerName,
  styleLayers: RegionLayer[],
): Promise<TileFeature[]> {
  const layers = styleLayers.filter(
    (layer) => layer['source-layer'] === sourceLayer && !layer.id.endsWith(SAFETY_CONTOUR_LAYER_ID),
  );
  const fillIds = layers.filter(({ type }) => type === 'fill').map(({ id }) => id);
  const otherIds = layers.filter(({ type }) => type !== 'fill').map(({ id }) => id);
  const results = await Promise.all([
    press.queryFeatures(fillIds, 0),
    press.queryFeatures(otherIds, sourceLayer === 'seabed' ? SEABED_RADIUS_PX : TAP_RADIUS_PX),
  ]);
  return results.flat().map((feature) => {
    const { properties } = feature;
    return { layer: sourceLayer, properties, position: getPointPosition(feature) } as TileFeature;
  });
}

/**
 * Finds the areas under a tap, and the symbols and lines near it. Each source layer is a separate
 * query, because MapLibre Native does not say which layer a feature came from.
 */
export async function queryTileFeatures(
  press: ChartPress,
  styleLayers: RegionLayer[],
): Promise<TileFeature[]> {
  const results = await Promise.all(
    DESCRIBED_LAYERS.map((sourceLayer) => querySourceLayer(press, sourceLayer, styleLayers)),
  );
  return results.flat();
}
