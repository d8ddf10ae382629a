import type { Position } from '@fishing-chart/core/geo/position';
import { useNavigation } from '@react-navigation/native';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { observer } from 'mobx-react-lite';
import { useDeviceStores } from '../../shell/storeContexts';
import {
  ChartBanner,
  ChartButton,
  ChartOverlay,
  useChartPalette,
} from '../chart/extensions/chartExtensions';
import { createFeatureCollection, createLines, createPoint } from '../chart/overlayGeometry';
import { ManOverboardCard } from './ManOverboardCard';
import { createManOverboardLayers } from './manOverboardLayers';

const MarkOverlay = observer(function MarkOverlay({ markPosition }: { markPosition: Position }) {
  const { lastFix } = useDeviceStores().position;
  const lines = createLines(lastFix ? [[lastFix, markPosition]] : []);
  const data = createFeatureCollection([...lines, createPoint(markPosition)]);
  const layers = createManOverboardLayers(useChartPalette());
  return <ChartOverlay id="man-overboard" tier="markers" data={data} layers={layers} />;
});

export const EmergencyOverlay = observer(function EmergencyOverlay() {
  const navigation = useNavigation();
  const { mark } = useDeviceStores().manOverboard;
  return (
    <>
      <ChartButton
        slot="emergency"
        icon={LifeBuoy}
        label="Emergency"
        onPress={() => navigation.navigate('Emergency')}
      />
      {mark && <MarkOverlay markPosition={mark.position} />}
      {mark && (
        <ChartBanner isUrgent>
          <ManOverboardCard mark={mark} />
        </ChartBanner>
      )}
    </>
  );
});
