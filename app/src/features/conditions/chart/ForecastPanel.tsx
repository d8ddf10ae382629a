import { observer } from 'mobx-react-lite';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccountStores, useDeviceStores } from '../../../shell/storeContexts';
import { Column } from '../../../ui/layout';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { sizes, spacing } from '../../../ui/theme';
import { ChartPanel } from '../../chart/extensions/chartExtensions';
import { CONDITION_LABELS, describeCondition, formatDayTime } from '../describeConditions';
import { describeForecastStatus, describeTideSource } from '../describeSources';
import { HourStepButton } from '../HourStepButton';
import type { Outlook } from '../Outlook';
import { TimeScrubber } from '../TimeScrubber';
import { Legend } from './Legend';
import { LAYER_NAMES, type LayerName } from './overlayLayers';
import { SliderTrack } from './SliderTrack';

export interface LayerChoiceProps {
  layerName: LayerName;
  onChangeLayer: (layerName: LayerName | null) => void;
}

const LAYER_OPTIONS = LAYER_NAMES.map((value) => ({ value, label: CONDITION_LABELS[value] }));

const LayerChoice = memo(function LayerChoice({ layerName, onChangeLayer }: LayerChoiceProps) {
  return (
    <Column gap="sm">
      <SegmentedControl
        label="Forecast layer"
        isLabelHidden
        options={LAYER_OPTIONS}
        value={layerName}
        onChange={onChangeLayer}
      />
      <Legend layerName={layerName} />
    </Column>
  );
});

function TimeSlider({ outlook }: { outlook: Outlook }) {
  return (
    <View style={styles.slider}>
      <HourStepButton direction={-1} />
      <View style={styles.track}>
        <TimeScrubber
          zone={outlook.zone}
          height={sizes.target}
          renderTrack={(timeScale) => <SliderTrack outlook={outlook} timeScale={timeScale} />}
        />
      </View>
      <HourStepButton direction={1} />
    </View>
  );
}

export const ForecastPanel = observer(function ForecastPanel({
  outlook,
  layerName,
  onChangeLayer,
}: LayerChoiceProps & { outlook: Outlook }) {
  const { conditions } = useDeviceStores();
  const { preferences } = useAccountStores();
  const { timeMs } = conditions.time;
  // The center's value tells a dry chart from one that has no data: both are blank.
  const { figure } = describeCondition(layerName, outlook, timeMs, preferences);
  return (
    <ChartPanel
      title={`${formatDayTime(timeMs, outlook.zone)} · ${figure}`}
      subtitle={
        layerName === 'tide'
          ? describeTideSource(outlook, timeMs)
          : describeForecastStatus(conditions, outlook).text
      }
      closeLabel="Hide forecast"
      onClose={() => onChangeLayer(null)}
      footer={<TimeSlider outlook={outlook} />}
    >
      <LayerChoice layerName={layerName} onChangeLayer={onChangeLayer} />
    </ChartPanel>
  );
});

const styles = StyleSheet.create({
  slider: { flexDirection: 'row', marginHorizontal: -spacing.md },
  track: { flex: 1 },
});
