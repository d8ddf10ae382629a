import { formatPosition } from '@fishing-chart/core/format/position';
import type { Position } from '@fishing-chart/core/geo/position';
import { observer } from 'mobx-react-lite';
import { useEffect, useRef, useState, type ComponentRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useDeviceStores } from '../../../shell/storeContexts';
import { TabScreen } from '../../../ui/TabScreen';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { createStyleHook } from '../../../ui/useTheme';
import { SettingsButton } from '../../settings/SettingsButton';
import { describeSources } from '../describeSources';
import { ForecastStatus } from '../ForecastStatus';
import { Timeline } from '../timeline/Timeline';
import { useChartCenter } from '../useChartCenter';
import { useOutlook } from '../useOutlook';
import { DayDetails } from './DayDetails';
import { TimeBar } from './TimeBar';
import { useTideDownload } from './useTideDownload';
import { WindowList } from './WindowList';

const MAX_PLACE_DISTANCE_M = 20_000;

function usePlaceName(position: Position): string {
  const { places } = useDeviceStores();
  const [name, setName] = useState('');
  useEffect(() => {
    let isCurrent = true;
    void places.findNearest(position, MAX_PLACE_DISTANCE_M).then((nearest) => {
      if (isCurrent) setName(nearest ? `Near ${nearest.place.name}` : formatPosition(position));
    });
    return () => {
      isCurrent = false;
    };
  }, [places, position]);
  return name;
}

/** Five days at the center of the chart. */
export const ConditionsScreen = observer(function ConditionsScreen() {
  const styles = useStyles();
  const { conditions, packs } = useDeviceStores();
  const { time } = conditions;
  const outlook = useOutlook(useChartCenter());
  const placeName = usePlaceName(outlook.position);
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  useTideDownload();

  function showTime(timeMs: number): void {
    time.selectTime(timeMs);
    scrollRef.current?.scrollTo({ y: 0 });
  }

  return (
    <TabScreen title="Conditions" actions={<SettingsButton />}>
      <View style={styles.status}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {placeName || ' '}
        </Text>
        <ForecastStatus outlook={outlook} />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" ref={scrollRef}>
        <View style={styles.picture}>
          <TimeBar outlook={outlook} />
          <Timeline outlook={outlook} />
          <Text variant="small" color="textMuted" style={styles.sources}>
            {outlook.windows.length > 0 && 'Green is within your limits. '}
            {describeSources(outlook, time.range.endMs)}
          </Text>
        </View>
        <WindowList outlook={outlook} onSelectTime={showTime} />
        <DayDetails outlook={outlook} />
        <Text variant="small" color="textMuted" style={styles.caution}>
          The forecast is a computer model’s, for cells about 25 km wide: check MetService’s marine
          forecast and warnings before you go. Tide heights are above chart datum, and do not
          replace the tables that Maritime Rules Part 25 requires. {packs.basePack?.credit}
        </Text>
      </ScrollView>
    </TabScreen>
  );
});

const useStyles = createStyleHook((colors) => ({
  status: {
    gap: 2,
    marginTop: -spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  picture: { backgroundColor: colors.surface },
  sources: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  caution: { padding: spacing.lg },
}));
