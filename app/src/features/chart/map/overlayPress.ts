import type { Feature } from 'geojson';
import { getDistanceM } from '@fishing-chart/core/geo/greatCircle';
import type { ChartPress } from '../../../device/chartView';
import type { ChartOverlayProps } from '../extensions/ChartRegistry';
import { OVERLAY_TIERS } from '../style/overlayTiers';
import { getPointPosition } from './pointPosition';

/** Added to a symbol's own size, this makes a target of about 48 points. */
export const TAP_RADIUS_PX = 12;

/** Gives a tap to the nearest feature of the topmost overlay under it; false if there is none. */
export async function dispatchOverlayPress(
  overlays: ChartOverlayProps[],
  press: ChartPress,
): Promise<boolean> {
  const getOffsetM = (feature: Feature) =>
    getDistanceM(press.position, getPointPosition(feature) ?? press.position);
  const topmostFirst = OVERLAY_TIERS.flatMap((tier) =>
    overlays.filter((overlay) => overlay.tier === tier),
  ).reverse();

  for (const { layers, onPress } of topmostFirst) {
    if (!onPress) continue;
    const layerIds = layers.map((layer) => layer.id);
    const features = await press.queryFeatures(layerIds, TAP_RADIUS_PX);
    if (features.length === 0) continue;
    // A direct hit wins, such as the head of a pin, or one of two adjoining polygons.
    const [directHit] = await press.queryFeatures(layerIds, 0);
    const nearest = features.reduce((best, feature) =>
      getOffsetM(feature) < getOffsetM(best) ? feature : best,
    );
    onPress(directHit ?? nearest, press.position);
    return true;
  }
  return false;
}
