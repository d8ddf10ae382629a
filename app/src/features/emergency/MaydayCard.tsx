import RadioTower from 'lucide-react-native/icons/radio-tower';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { useDeviceStores } from '../../shell/storeContexts';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/theme';
import { createStyleHook } from '../../ui/useTheme';
import { createMaydayScript } from './maydayScript';

export const MaydayCard = observer(function MaydayCard() {
  const styles = useStyles();
  const { manOverboard, position } = useDeviceStores();
  const script = createMaydayScript(position, manOverboard.mark !== null);
  return (
    <View role="region" aria-label="Mayday call" tabIndex={0} style={styles.card}>
      <Row style={styles.line}>
        <Icon icon={RadioTower} color="danger" />
        <View style={styles.titles}>
          <Text role="heading" variant="heading" color="danger">
            Mayday on VHF channel 16
          </Text>
          <Text variant="caption" color="textMuted">
            For grave and imminent danger. Use full power, and speak slowly.
          </Text>
        </View>
      </Row>
      {script.map(({ words, prompt }, index) => (
        <View key={index} style={styles.line}>
          <Text variant="bodyStrong">
            {words}
            {!!words && !!prompt && ' '}
            {!!prompt && <Text color="textMuted">[{prompt}]</Text>}
          </Text>
        </View>
      ))}
      <Text variant="caption" color="textMuted" style={styles.footnote}>
        Let go of the button and listen. No answer? Repeat the call, and set off your distress
        beacon.
      </Text>
    </View>
  );
});

const useStyles = createStyleHook((colors) => ({
  card: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  titles: { flex: 1 },
  line: {
    paddingVertical: spacing.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
  footnote: { paddingVertical: spacing.sm },
}));
