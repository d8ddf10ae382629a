import { observer } from 'mobx-react-lite';
import { useDeviceStores } from '../../../shell/storeContexts';
import { ChartOverlay, useChartPalette } from '../extensions/chartExtensions';
import { createBoatFeatures, createBoatLayers } from './boatFeatures';

export const BoatOverlay = observer(function BoatOverlay() {
  const { position } = useDeviceStores();
  const layers = createBoatLayers(useChartPalette());
  return <ChartOverlay id="boat" tier="boat" data={createBoatFeatures(position)} layers={layers} />;
});
