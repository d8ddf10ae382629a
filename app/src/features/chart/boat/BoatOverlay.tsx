import { observer } from 'mobx-react-lite';
import { useDeviceStores } from '../../../shell/storeContexts';
import { ChartOverlay, useChartPalette } from '../extensions/chartExtensions';
import { observeDerived } from '../observeDerived';
import { createBoatFeatures, createBoatLayers } from './boatFeatures';

export const BoatOverlay = observer(function BoatOverlay() {
  const { position } = useDeviceStores();
  const layers = createBoatLayers(useChartPalette());
  const data = observeDerived(() => createBoatFeatures(position));
  return <ChartOverlay id="boat" tier="boat" data={data} layers={layers} />;
});
