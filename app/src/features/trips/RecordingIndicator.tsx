import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { compactFontScale, floatingShadow, radii, sizes, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { createStyleHook } from '../../ui/useTheme';
import { useChartPalette } from '../chart/extensions/chartExtensions';
import type { LiveTrack } from './LiveTrack';
import { formatTripTotals } from './tripText';

interface RecordingIndicatorProps {
  track: LiveTrack;
  onPress: () => void;
}

/** Says that a trip is recording, in the color of its track. */
export const RecordingIndicator = observer(function RecordingIndicator({
  track,
  onPress,
}: RecordingIndicatorProps) {
  const styles = useStyles();
  const palette = useChartPalette();
  return (
    <Touchable
      accessibilityHint="Asks whether to end the trip"
      style={styles.target}
      onPress={onPress}
    >
      <Row gap="sm" style={[styles.pill, { backgroundColor: palette.track }]}>
        <View style={styles.dot} />
        <Text
          variant="label"
          color="onAccent"
          maxFontSizeMultiplier={compactFontScale}
          style={styles.label}
        >
          Recording · {formatTripTotals(track.distanceM, track.startedAtMs, track.lastTimeMs)}
        </Text>
      </Row>
    </Touchable>
  );
});

const useStyles = createStyleHook((colors) => ({
  target: { justifyContent: 'center', minHeight: sizes.target },
  pill: {
    ...floatingShadow,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
  },
  dot: {
    width: spacing.md,
    height: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.onAccent,
  },
  label: { flexShrink: 1, fontVariant: ['tabular-nums'] },
}));
