import { formatWeekday } from '@fishing-chart/core/format/time';
import type { TimeRange } from '@fishing-chart/core/time/timeRange';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { useDataColors } from '../../../ui/useDataColors';
import { Text } from '../../../ui/Text';
import { radii } from '../../../ui/theme';
import { useTheme } from '../../../ui/useTheme';
import type { Outlook } from '../Outlook';
import { TRACK_BAR, type TimeScale } from '../TimeScrubber';

const MIN_LABEL_WIDTH = 30;

/** The days, their daylight and their windows. */
export const SliderTrack = observer(function SliderTrack({
  outlook,
  timeScale,
}: {
  outlook: Outlook;
  timeScale: TimeScale;
}) {
  const { colors } = useTheme();
  const dataColors = useDataColors();

  function getSpan({ startMs, endMs }: TimeRange) {
    return { left: timeScale(startMs), width: timeScale(endMs) - timeScale(startMs) };
  }

  function renderBars(ranges: TimeRange[], backgroundColor: string) {
    return ranges.map((range) => (
      <View key={range.startMs} style={[styles.bar, getSpan(range), { backgroundColor }]} />
    ));
  }

  return (
    <>
      {outlook.days
        .filter((day) => getSpan(day).width >= MIN_LABEL_WIDTH)
        .map((day) => (
          <Text
            key={day.startMs}
            variant="label"
            align="center"
            allowFontScaling={false}
            style={[styles.day, getSpan(day)]}
          >
            {formatWeekday(day.startMs, outlook.zone)}
          </Text>
        ))}
      {renderBars(outlook.daylight, colors.divider)}
      {renderBars(outlook.windows, dataColors.window)}
    </>
  );
});

const styles = StyleSheet.create({
  day: { position: 'absolute' },
  bar: { position: 'absolute', ...TRACK_BAR, borderRadius: radii.round },
});
