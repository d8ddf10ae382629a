import { describeTap, type TapDescription } from '@fishing-chart/core/chart/describeFeatures';
import type { Position } from '@fishing-chart/core/geo/position';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChartPress } from '../../../device/chartView';
import { useAccountStores, useDeviceStores } from '../../../shell/storeContexts';
import { NewSpotSheet } from '../../spots/form/NewSpotSheet';
import { createDraftAt, type SpotDraft } from '../../spots/form/spotDraft';
import { useChartContext } from '../extensions/chartContext';
import { createRegionLayers } from '../style/chartStyle';
import { queryTileFeatures } from '../whatsHere/queryTileFeatures';
import { WhatsHere } from '../whatsHere/WhatsHere';
import { ChartMap } from './ChartMap';
import { getRegionSourceId } from './regionSourceId';

const MainCamera = observer(function MainCamera() {
  const { device, chartCamera } = useDeviceStores();
  return <device.chartView.Camera move={chartCamera.move} />;
});

/** The Chart screen's map. A tap dismisses a transient panel, or else says what is there. */
export function MainChart() {
  const { chartCamera, packs, places } = useDeviceStores();
  const { preferences } = useAccountStores();
  const { registry, palette } = useChartContext();
  const [description, setDescription] = useState<TapDescription | null>(null);
  const [spotDraft, setSpotDraft] = useState<SpotDraft | null>(null);

  async function handleBackgroundPress(press: ChartPress) {
    if (!description && registry.topPanel?.isTransient) {
      await registry.topPanel.onClose?.();
      return;
    }
    const { safeDepthM, depthUnit } = preferences;
    const styleLayers = packs.regions.flatMap((region) =>
      createRegionLayers(getRegionSourceId(region), { palette, safeDepthM, depthUnit }),
    );
    const features = await queryTileFeatures(press, styleLayers);
    setDescription(describeTap(press.position, features, depthUnit));
    chartCamera.revealPosition(press.position);
  }

  async function startSpotDraft(position: Position) {
    setSpotDraft(await createDraftAt(position, places));
    setDescription(null);
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <ChartMap
        accessibilityLabel="Nautical chart"
        isInteractive
        camera={<MainCamera />}
        onBackgroundPress={handleBackgroundPress}
        onGestureStart={() => chartCamera.handleGestureStart()}
        onViewportChange={(viewport) => chartCamera.handleViewportChange(viewport)}
      />
      {description && (
        <WhatsHere
          description={description}
          onSaveSpot={() => startSpotDraft(description.position)}
          onClose={() => setDescription(null)}
        />
      )}
      {spotDraft && <NewSpotSheet draft={spotDraft} onClose={() => setSpotDraft(null)} />}
    </View>
  );
}
