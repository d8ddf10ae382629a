import type { ClosedArea } from '@fishing-chart/core/base/closedAreas';
import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useEffect, useMemo, useState } from 'react';
import { useDeviceStores } from '../../shell/storeContexts';
import { Banner } from '../../ui/Banner';
import { useToaster } from '../../ui/Toast';
import { ChartBanner, ChartOverlay, useChartPalette } from '../chart/extensions/chartExtensions';
import { observeDerived } from '../chart/observeDerived';
import { createClosedAreaFeatures, createClosedAreaLayers } from './closedAreaLayers';
import { ClosedAreaPanel } from './ClosedAreaPanel';
import { describeEntry } from './describeClosedArea';

type SelectArea = (area: ClosedArea) => void;

export const ClosedAreasOverlay = observer(function ClosedAreasOverlay() {
  const { areas } = useDeviceStores().closedAreas;
  const palette = useChartPalette();
  const data = useMemo(() => createClosedAreaFeatures(areas), [areas]);
  const [selectedArea, setSelectedArea] = useState<ClosedArea>();

  return (
    <>
      {/* It takes no taps: the chart's own panel describes both the area and any rock in it. */}
      <ChartOverlay
        id="closed-areas"
        tier="areas"
        data={data}
        layers={createClosedAreaLayers(palette)}
      />
      <EntryWarnings onSelect={setSelectedArea} />
      {selectedArea && (
        <ClosedAreaPanel area={selectedArea} onClose={() => setSelectedArea(undefined)} />
      )}
    </>
  );
});

const EntryWarnings = observer(function EntryWarnings({ onSelect }: { onSelect: SelectArea }) {
  const { closedAreas, position } = useDeviceStores();
  const areas = observeDerived(() =>
    position.lastFix ? closedAreas.findAreasAt(position.lastFix) : [],
  );
  return areas.map((area) => <EntryWarning key={area.name} area={area} onSelect={onSelect} />);
});

/** Mounted while the boat is in `area`. If another screen hides the banner, a toast says the same. */
function EntryWarning({ area, onSelect }: { area: ClosedArea; onSelect: SelectArea }) {
  const navigation = useNavigation();
  const { showToast } = useToaster();
  const { title, body } = describeEntry(area);

  useEffect(() => {
    if (!navigation.isFocused()) showToast({ message: `${title}. ${body}`, isError: true });
  }, [navigation, showToast, title, body]);

  return (
    <ChartBanner>
      <Banner
        tone="warning"
        title={title}
        message={body}
        action={{ label: 'Details', onPress: () => onSelect(area) }}
      />
    </ChartBanner>
  );
}
