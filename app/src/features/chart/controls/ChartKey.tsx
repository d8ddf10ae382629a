import { formatDepth } from '@fishing-chart/core/format/quantities';
import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import { useAccountStores, useDeviceStores } from '../../../shell/storeContexts';
import { Column, Row } from '../../../ui/layout';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { sizes, spacing } from '../../../ui/theme';
import { createStyleHook } from '../../../ui/useTheme';
import { useChartPalette } from '../extensions/chartExtensions';
import { SEABED_ABBREVIATIONS } from '../style/labels';
import { joinSentences } from './creditText';

const SOUNDING_NOTES = {
  m: 'Metres at the lowest tide; a small figure is tenths.',
  ft: 'Feet at the lowest tide.',
};

const SEABED_NOTE = Object.entries(SEABED_ABBREVIATIONS)
  .map(([surface, abbreviation]) => `${abbreviation}\u00a0${surface}`)
  .join(', ');

function Swatch({ color, label }: { color: string; label: string }) {
  const styles = useStyles();
  return (
    <Row>
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <Text style={styles.label}>{label}</Text>
    </Row>
  );
}

function Note({ title, text }: { title: string; text: string }) {
  return (
    <View>
      <Text role="heading" variant="bodyStrong">
        {title}
      </Text>
      <Text variant="caption" color="textMuted">
        {text}
      </Text>
    </View>
  );
}

export const ChartKey = observer(function ChartKey({ onClose }: { onClose: () => void }) {
  const palette = useChartPalette();
  const { regions, basePack } = useDeviceStores().packs;
  const { safeDepthM, depthUnit } = useAccountStores().preferences;
  const safeDepth = formatDepth(safeDepthM, depthUnit).text;
  return (
    <Sheet title="Chart key" onClose={onClose}>
      <Text color="textMuted">Tap the chart to identify any symbol.</Text>
      <Column gap="sm">
        <Swatch color={palette.drying} label="Dries at low tide" />
        <Swatch
          color={palette.unsafeWater}
          label={`May be under your safe depth of ${safeDepth}`}
        />
        <Swatch color={palette.mediumWater} label="Deeper: the blue fades with depth" />
        <Swatch color={palette.unchartedWater} label="Not downloaded or not surveyed" />
      </Column>
      <Note
        title="Depths"
        text={`${SOUNDING_NOTES[depthUnit]} An underlined figure is how high the ground dries. Rocks and wrecks can lie in water of any colour.`}
      />
      <Note title="Seabed" text={SEABED_NOTE} />
      <Note
        title="Not for navigation"
        text={joinSentences([
          'This does not replace official charts and is not corrected for Notices to Mariners',
          ...regions.map((region) => region.credit),
          basePack?.credit,
        ])}
      />
    </Sheet>
  );
});

const useStyles = createStyleHook((colors) => ({
  swatch: {
    width: sizes.largeIcon,
    height: sizes.icon,
    borderRadius: spacing.xs,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  label: { flex: 1 },
}));
