import type { ReactNode } from 'react';
import type { ChartMapProps, ChartPress } from '../../../device/chartView';
import { useDeviceStores } from '../../../shell/storeContexts';
import { useToaster } from '../../../ui/Toast';
import { useChartContext } from '../extensions/chartContext';
import { BASE_STYLE } from '../style/chartStyle';
import { dispatchOverlayPress } from './overlayPress';
import { OverlaySources } from './OverlaySources';
import { TileSources } from './TileSources';

interface Props extends Pick<
  ChartMapProps,
  'accessibilityLabel' | 'isInteractive' | 'onGestureStart' | 'onViewportChange'
> {
  camera: ReactNode;
  /** Receives a tap that no overlay took. */
  onBackgroundPress?: (press: ChartPress) => unknown;
}

/** The chart itself, with the overlays that are registered in the surrounding `ChartProvider`. */
export function ChartMap({ camera, onBackgroundPress, ...mapProps }: Props) {
  const { chartView } = useDeviceStores().device;
  const { registry, palette } = useChartContext();
  const { showError } = useToaster();

  async function handlePress(press: ChartPress) {
    const isHandled = await dispatchOverlayPress([...registry.overlays.values()], press);
    if (!isHandled) await onBackgroundPress?.(press);
  }

  return (
    <chartView.Map
      {...mapProps}
      baseStyle={BASE_STYLE}
      backgroundColor={palette.unchartedWater}
      onPress={(press) => void handlePress(press).catch(showError)}
      onLongPress={(position) => registry.longPressHandlers.forEach((handler) => handler(position))}
    >
      {camera}
      <TileSources />
      <OverlaySources />
    </chartView.Map>
  );
}
