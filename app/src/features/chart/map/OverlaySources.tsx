import { observer } from 'mobx-react-lite';
import { useDeviceStores } from '../../../shell/storeContexts';
import { useChartContext } from '../extensions/chartContext';
import { anchorOverlayLayers } from '../style/chartStyle';

const OverlaySource = observer(function OverlaySource({ entryKey }: { entryKey: string }) {
  const { GeoJsonSource } = useDeviceStores().device.chartView;
  const overlay = useChartContext().registry.overlays.get(entryKey);
  if (!overlay) return null;
  const { id, data, cluster, tier, layers } = overlay;
  return (
    <GeoJsonSource
      key={id}
      id={id}
      data={data}
      cluster={cluster}
      layers={anchorOverlayLayers(tier, layers)}
    />
  );
});

export const OverlaySources = observer(function OverlaySources() {
  const { overlays } = useChartContext().registry;
  return [...overlays.keys()].map((key) => <OverlaySource key={key} entryKey={key} />);
});
