import type { AnchorCircle } from '@fishing-chart/core/alarm/anchorCircle';
import { useNavigation } from '@react-navigation/native';
import Anchor from 'lucide-react-native/icons/anchor';
import { observer } from 'mobx-react-lite';
import { useDeviceStores } from '../../shell/storeContexts';
import { ChartButton, ChartOverlay, useChartPalette } from '../chart/extensions/chartExtensions';
import {
  createCircle,
  createFeatureCollection,
  createLines,
  createPoint,
} from '../chart/overlayGeometry';
import { createCircleLayers, createTrailLayers } from './anchorLayers';

const TrailOverlay = observer(function TrailOverlay() {
  const data = createFeatureCollection(createLines([useDeviceStores().anchorWatch.trail]));
  const layers = createTrailLayers(useChartPalette());
  return <ChartOverlay id="anchor-trail" tier="tracks" data={data} layers={layers} />;
});

export const CircleOverlay = observer(function CircleOverlay({ anchor, radiusM }: AnchorCircle) {
  const { soundingAlarm } = useDeviceStores().anchorWatch;
  const data = createFeatureCollection([createCircle(anchor, radiusM), createPoint(anchor)]);
  const layers = createCircleLayers(useChartPalette(), soundingAlarm === 'drift');
  return (
    <>
      <TrailOverlay />
      <ChartOverlay id="anchor-circle" tier="routes" data={data} layers={layers} />
    </>
  );
});

/** What the anchor watch adds to the Chart screen. */
export const AnchorWatchOverlay = observer(function AnchorWatchOverlay() {
  const navigation = useNavigation();
  const { circle } = useDeviceStores().anchorWatch;
  return (
    <>
      <ChartButton
        slot="tool"
        icon={Anchor}
        label="Anchor watch"
        isActive={circle !== null}
        onPress={() => navigation.navigate('AnchorWatch')}
      />
      {circle && <CircleOverlay {...circle} />}
    </>
  );
});
