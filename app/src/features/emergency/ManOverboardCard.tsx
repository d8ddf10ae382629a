import { formatPosition } from '@fishing-chart/core/format/position';
import { formatTime } from '@fishing-chart/core/format/time';
import { MAX_FIX_AGE_MS } from '@fishing-chart/core/geo/fix';
import { getTimeZone } from '@fishing-chart/core/time/zones';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { View } from 'react-native';
import { useDeviceStores } from '../../shell/storeContexts';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { compactFontScale, radii, spacing } from '../../ui/theme';
import { createStyleHook } from '../../ui/useTheme';
import { BearingReadouts } from '../spots/chart/BearingReadouts';
import type { ManOverboardMark } from './ManOverboardStore';

export const ManOverboardCard = observer(function ManOverboardCard({
  mark,
}: {
  mark: ManOverboardMark;
}) {
  const styles = useStyles();
  const { manOverboard } = useDeviceStores();
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const zone = getTimeZone(mark.position);

  return (
    <View role="region" aria-label="Man overboard" style={styles.card}>
      <Row gap="xs">
        <View style={styles.titles}>
          <Text
            role="heading"
            variant="heading"
            color="danger"
            maxFontSizeMultiplier={compactFontScale}
          >
            Man overboard {formatTime(mark.markedAtMs, zone)}
          </Text>
          <Text selectable variant="label" maxFontSizeMultiplier={compactFontScale}>
            {formatPosition(mark.position)}
          </Text>
        </View>
        <Button label="Clear" variant="plain" onPress={() => setIsConfirmingClear(true)} />
      </Row>
      <BearingReadouts target={mark.position} />
      <Text variant="caption">A direct line. Allow for dangers and drift.</Text>
      {mark.fixAgeMs > MAX_FIX_AGE_MS && (
        <Banner
          tone="warning"
          message={`There was no GPS signal, so this is your earlier position, from ${formatTime(mark.markedAtMs - mark.fixAgeMs, zone)}.`}
        />
      )}
      {manOverboard.hasWriteFailed && (
        <Banner tone="warning" message="The mark couldn’t be saved. Write the position down." />
      )}
      {isConfirmingClear && (
        <ConfirmDialog
          title="Clear the man-overboard mark?"
          message="The position and the bearing back to it will be gone."
          confirmLabel="Clear the mark"
          cancelLabel="Keep it"
          isDestructive
          onConfirm={() => manOverboard.clearMark()}
          onCancel={() => setIsConfirmingClear(false)}
        />
      )}
    </View>
  );
});

const useStyles = createStyleHook((colors) => ({
  card: {
    gap: spacing.xs,
    padding: spacing.md,
    paddingTop: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.danger,
    backgroundColor: colors.dangerSurface,
  },
  titles: { flex: 1 },
}));
