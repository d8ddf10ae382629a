import type { Spot } from '@fishing-chart/core/api/spot';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useAccountStores, useDeviceStores } from '../../../shell/storeContexts';
import { ChartButton, useChartLongPress } from '../../chart/extensions/chartExtensions';
import { EditSpotSheet } from '../form/EditSpotSheet';
import { NewSpotSheet } from '../form/NewSpotSheet';
import { createDraftAt, createDraftAtFix, type SpotDraft } from '../form/spotDraft';
import { NoPositionSheet } from './NoPositionSheet';
import { SpotMarkerOverlay } from './SpotMarkerOverlay';
import { SpotPanel, type SpotPanelSlots } from './SpotPanel';

/** Everything that spots add to the Chart screen. */
export const SpotsOverlay = observer(function SpotsOverlay(slots: SpotPanelSlots) {
  const { places, position } = useDeviceStores();
  const { selectedSpot } = useAccountStores().spots;
  const [sheet, setSheet] = useState<SpotDraft | 'noPosition' | null>(null);
  const closeSheet = () => setSheet(null);
  // Held outside the panel, which unmounts when sync deletes its spot.
  const [editedSpot, setEditedSpot] = useState<Spot | null>(null);

  async function startDraftAtFix() {
    setSheet((await createDraftAtFix(position, places)) ?? 'noPosition');
  }
  useChartLongPress(
    (pressedPosition) => void createDraftAt(pressedPosition, places).then(setSheet),
  );

  return (
    <>
      <SpotMarkerOverlay />
      <ChartButton
        slot="primary"
        icon={Plus}
        label="Save a spot"
        onPress={() => void startDraftAtFix()}
      />
      {selectedSpot && (
        <SpotPanel
          key={selectedSpot.id}
          spot={selectedSpot}
          onEdit={() => setEditedSpot(selectedSpot)}
          {...slots}
        />
      )}
      {editedSpot && <EditSpotSheet spot={editedSpot} onClose={() => setEditedSpot(null)} />}
      {sheet === 'noPosition' ? (
        <NoPositionSheet onClose={closeSheet} />
      ) : (
        sheet && <NewSpotSheet draft={sheet} onClose={closeSheet} />
      )}
    </>
  );
});
