import type { AnchorCircle } from '@fishing-chart/core/alarm/anchorCircle';
import { getMetersPerPixel } from '@fishing-chart/core/chart/scale';
import type { Position } from '@fishing-chart/core/geo/position';
import { observer } from 'mobx-react-lite';
import { useWindowDimensions } from 'react-native';
import { MAX_ZOOM } from '../../device/chartView';
import { useDeviceStores } from '../../shell/storeContexts';
import { BoatOverlay } from '../chart/boat/BoatOverlay';
import { ChartPreview } from '../chart/ChartPreview';
import { observeDerived } from '../chart/observeDerived';
import { CircleOverlay } from './AnchorOverlays';

const WINDOW_HEIGHT_RATIO = 0.34;
/** The chart's height, as a multiple of the distance that must be in view around the anchor. */
const HEIGHT_TO_RANGE_RATIO = 2.6;

interface AnchorChartProps extends AnchorCircle {
  onPress?: (position: Position) => void;
}

/** Frames the circle, and widens by whole radii to keep a dragging boat in view. */
export const AnchorChart = observer(function AnchorChart({
  anchor,
  radiusM,
  onPress,
}: AnchorChartProps) {
  const { anchorWatch } = useDeviceStores();
  const height = Math.round(useWindowDimensions().height * WINDOW_HEIGHT_RATIO);
  const radiusCount = observeDerived(() =>
    Math.max(1, Math.ceil((anchorWatch.state?.distanceM ?? 0) / radiusM)),
  );
  const metersPerPixel = (radiusCount * radiusM * HEIGHT_TO_RANGE_RATIO) / height;
  const zoom = Math.min(MAX_ZOOM, Math.log2(getMetersPerPixel(anchor.lat, 0) / metersPerPixel));
  return (
    <ChartPreview
      label="Anchor circle"
      height={height}
      target={{ center: anchor, zoom }}
      onPress={onPress}
    >
      <CircleOverlay anchor={anchor} radiusM={radiusM} />
      <BoatOverlay />
    </ChartPreview>
  );
});
