import { formatBearing, formatSpeed } from '@fishing-chart/core/format/quantities';
import { observer } from 'mobx-react-lite';
import { useAccountStores, useDeviceStores } from '../../../shell/storeContexts';
import { Row } from '../../../ui/layout';
import { Readout } from '../../../ui/Readout';
import { floatingShadow, radii, sizes, spacing } from '../../../ui/theme';
import { createStyleHook } from '../../../ui/useTheme';

const READOUT_COLORS = { color: 'onInstrument', labelColor: 'onInstrumentMuted' } as const;

export const Instruments = observer(function Instruments() {
  const styles = useStyles();
  const { currentFix, heading } = useDeviceStores().position;
  const { speedUnit } = useAccountStores().preferences;
  const speedKn = currentFix?.speedKn ?? null;
  return (
    <Row wrap style={styles.card}>
      <Readout
        label="Speed"
        quantity={speedKn === null ? null : formatSpeed(speedKn, speedUnit)}
        {...READOUT_COLORS}
      />
      <Readout
        label={heading?.source === 'course' ? 'COG' : 'HDG'}
        quantity={heading && formatBearing(heading.trueDeg)}
        {...READOUT_COLORS}
      />
    </Row>
  );
});

const useStyles = createStyleHook((colors) => ({
  card: {
    ...floatingShadow,
    rowGap: 0,
    maxWidth: '100%',
    minHeight: sizes.largeTarget,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    borderRadius: radii.panel,
    backgroundColor: colors.instrument,
  },
}));
