import type { Bounds } from '@fishing-chart/core/geo/bounds';
import { observer } from 'mobx-react-lite';
import { useDeviceStores } from '../../../shell/storeContexts';
import { Text } from '../../../ui/Text';
import { fonts, spacing } from '../../../ui/theme';
import { createStyleHook } from '../../../ui/useTheme';
import { observeDerived } from '../observeDerived';
import { createCreditText } from './creditText';

/** Small print: at the largest text sizes it would otherwise cover the chart. */
const MAX_FONT_SCALE = 1.2;

/** Credits the charts within `bounds`, or else those in the Chart screen's view. */
export const ChartCredit = observer(function ChartCredit({ bounds }: { bounds?: Bounds }) {
  const styles = useStyles();
  const { chartCamera, packs } = useDeviceStores();
  const { caution, credit } = observeDerived(() =>
    createCreditText(packs, bounds ?? chartCamera.viewport?.bounds),
  );
  return (
    <Text
      variant="small"
      color="textMuted"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={styles.strip}
    >
      <Text variant="small" style={styles.caution}>
        {caution}
      </Text>{' '}
      {credit}
    </Text>
  );
});

const useStyles = createStyleHook((colors) => ({
  strip: {
    paddingHorizontal: spacing.md,
    paddingVertical: 2,
    backgroundColor: colors.surface,
    // If this is opaque, Chromium without a GPU leaves a blank strip at the top of the map.
    opacity: 0.97,
  },
  caution: { fontFamily: fonts.strong },
}));
