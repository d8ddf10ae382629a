import { containsTime } from '@fishing-chart/core/time/timeRange';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { useDeviceStores } from '../../../shell/storeContexts';
import { Button } from '../../../ui/Button';
import { Text } from '../../../ui/Text';
import { sizes, spacing } from '../../../ui/theme';
import { formatDayTime } from '../describeConditions';
import { HourStepButton } from '../HourStepButton';
import type { Outlook } from '../Outlook';

export const TimeBar = observer(function TimeBar({ outlook }: { outlook: Outlook }) {
  const { time } = useDeviceStores().conditions;
  const isInWindow = outlook.windows.some((window) => containsTime(window, time.timeMs));
  return (
    <View style={styles.bar}>
      <View style={styles.texts}>
        <Text variant="heading" style={styles.time}>
          {formatDayTime(time.timeMs, outlook.zone)}
        </Text>
        {isInWindow && (
          <Text variant="label" color="success" numberOfLines={1} style={styles.verdict}>
            In your limits
          </Text>
        )}
      </View>
      {!time.isNow && (
        <Button
          label="Now"
          variant="plain"
          style={styles.now}
          onPress={() => time.selectTime(time.nowMs)}
        />
      )}
      <HourStepButton direction={-1} />
      <HourStepButton direction={1} />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg },
  texts: { flex: 1, flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  time: { fontVariant: ['tabular-nums'] },
  verdict: { flexShrink: 1 },
  now: { minWidth: sizes.target, paddingHorizontal: 0 },
});
