import { useNavigation } from '@react-navigation/native';
import type { Feature, FeatureCollection } from 'geojson';
import Fish from 'lucide-react-native/icons/fish';
import { compareStructural, computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';
import { useAccountStores, useDeviceStores } from '../../../shell/storeContexts';
import { useLiveQuery } from '../../../shell/useLiveQuery';
import type { ChartCamera } from '../../chart/ChartCamera';
import { ChartButton } from '../../chart/extensions/chartExtensions';
import { createPointFeature } from '../../spots/chart/spotLayers';
import { getMarkerWindow } from '../../spots/chart/spotMarkers';
import type { CatchStore } from '../CatchStore';
import { CatchMarkers } from './CatchMarkers';
import { findCatchClusters } from './findCatchClusters';

/** Further out, catches would bury the spots. */
const MIN_ZOOM = 9;

function createClusterLoader(catches: CatchStore, camera: ChartCamera) {
  const markerWindow = computed(
    () =>
      camera.viewport && camera.viewport.zoom >= MIN_ZOOM ? getMarkerWindow(camera.viewport) : null,
    { equals: compareStructural },
  );
  return async () => {
    const window = markerWindow.get();
    return window ? findCatchClusters(catches, window) : [];
  };
}

const ClusterMarkers = observer(function ClusterMarkers() {
  const navigation = useNavigation();
  const { chartCamera } = useDeviceStores();
  const { catches } = useAccountStores().catchLog;
  const clusters = useLiveQuery(
    useMemo(() => createClusterLoader(catches, chartCamera), [catches, chartCamera]),
  ).result;
  const data = useMemo((): FeatureCollection => {
    const features = clusters?.map((cluster) => createPointFeature(cluster, cluster));
    return { type: 'FeatureCollection', features: features ?? [] };
  }, [clusters]);

  function openCluster({ properties }: Feature) {
    const cluster = clusters?.find(({ id }) => id === properties?.id);
    if (!cluster) return;
    const { id, catchCount, west, south, east, north } = cluster;
    if (catchCount === 1) navigation.navigate('Catch', { catchId: id });
    else navigation.navigate('CatchLog', { bounds: [west, south, east, north] });
  }

  return <CatchMarkers data={data} onPress={openCluster} />;
});

export function CatchesOverlay() {
  const navigation = useNavigation();
  return (
    <>
      <ClusterMarkers />
      <ChartButton
        slot="secondary"
        icon={Fish}
        label="Log a catch"
        onPress={() => navigation.navigate('LogCatch', {})}
      />
    </>
  );
}
