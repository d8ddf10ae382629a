import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { useAccountStores, useDeviceStores } from '../../shell/storeContexts';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { CONDITION_LABELS, describeCondition, type ConditionName } from './describeConditions';
import type { Outlook } from './Outlook';

interface ConditionReadoutProps {
  name: ConditionName;
  outlook: Outlook;
  time: 'now' | 'selected';
}

/** The timeline gives each readout one line of fixed height. */
const LINE_PROPS = { maxFontSizeMultiplier: 1.2, numberOfLines: 1 };

/** One line, such as `WIND 12 kn SW gusts 17 kn`. */
export const ConditionReadout = observer(function ConditionReadout({
  name,
  outlook,
  time,
}: ConditionReadoutProps) {
  const { conditions } = useDeviceStores();
  const { preferences } = useAccountStores();
  const timeMs = time === 'now' ? conditions.time.nowMs : conditions.time.timeMs;
  const { figure, detail } = describeCondition(name, outlook, timeMs, preferences);
  const label = CONDITION_LABELS[name];

  return (
    <View accessible role="group" aria-label={`${label} ${figure} ${detail}`} style={styles.line}>
      <Text variant="small" color="textMuted" style={styles.label} {...LINE_PROPS}>
        {label}
      </Text>
      <Text variant="heading" style={styles.figure} {...LINE_PROPS}>
        {figure}
      </Text>
      <Text variant="caption" color="textMuted" align="right" style={styles.detail} {...LINE_PROPS}>
        {detail}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs, paddingBottom: 2 },
  label: { minWidth: spacing.xxl + spacing.sm, letterSpacing: 0.8, textTransform: 'uppercase' },
  figure: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  detail: { flex: 1, fontVariant: ['tabular-nums'] },
});
