import type { SpotSnapshot } from '@fishing-chart/core/api/snapshots';
import { formatPosition } from '@fishing-chart/core/format/position';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { observer } from 'mobx-react-lite';
import { useEffect, useMemo } from 'react';
import { useAccountStores, useDeviceStores } from '../../shell/storeContexts';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { useToaster } from '../../ui/Toast';
import { ChartOverlay, ChartPanel, useChartPalette } from '../chart/extensions/chartExtensions';
import { ClosedAreaWarning } from '../closedAreas/ClosedAreaWarning';
import { useSpotCopies } from '../messages/cards/useSpotCopies';
import { BearingReadouts } from '../spots/chart/BearingReadouts';
import { createPinLayer, createPointFeature } from '../spots/chart/spotLayers';
import { formatSpotSummary } from '../spots/spotTypes';

interface ReceivedSpotPanelProps {
  spot: SpotSnapshot;
  onClose: () => void;
}

/** Spot Detail for a spot that came by link. Nothing is stored until the user saves it. */
export const ReceivedSpotPanel = observer(function ReceivedSpotPanel({
  spot,
  onClose,
}: ReceivedSpotPanelProps) {
  const { chartCamera } = useDeviceStores();
  const { preferences, spots } = useAccountStores();
  const { showToast } = useToaster();
  const palette = useChartPalette();
  const { savedIds, saveCopies } = useSpotCopies(useMemo(() => [spot], [spot]));
  const isSaved = !!savedIds?.[0];
  useEffect(() => chartCamera.flyTo(spot.position), [chartCamera, spot]);

  async function openOwnCopy() {
    const [ownSpot] = await spots.getSpots(await saveCopies([spot]));
    onClose();
    if (!ownSpot) return;
    spots.selectSpot(ownSpot);
    chartCamera.flyTo(ownSpot.position);
    if (!isSaved) showToast({ message: 'Saved to your spots' });
  }

  const footer = isSaved ? (
    <Button size="large" label="Open my spot" onPress={openOwnCopy} />
  ) : (
    <Button size="large" label="Save" icon={MapPinPlus} onPress={openOwnCopy} />
  );
  const origin = isSaved ? 'Already in your spots' : 'Shared with you';
  return (
    <>
      <ChartOverlay
        id="received-spot"
        tier="markers"
        data={createPointFeature(spot.position, { name: spot.name, type: spot.type })}
        layers={[createPinLayer('received-spot-pin', palette)]}
      />
      <ChartPanel
        title={spot.name}
        subtitle={`${formatSpotSummary(spot, preferences.depthUnit)} · ${origin}`}
        onClose={onClose}
        footer={footer}
      >
        <BearingReadouts target={spot.position} />
        <ClosedAreaWarning position={spot.position} />
        {!!spot.note && <Text selectable>{spot.note}</Text>}
        <Text selectable variant="caption" color="textMuted">
          {formatPosition(spot.position, preferences.positionFormat)}
        </Text>
      </ChartPanel>
    </>
  );
});
