import type { Place } from '@fishing-chart/core/base/places';
import { formatLatitude, formatLongitude } from '@fishing-chart/core/format/position';
import { formatAge } from '@fishing-chart/core/format/time';
import type { Position } from '@fishing-chart/core/geo/position';
import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useDeviceStores } from '../../shell/storeContexts';
import { Banner } from '../../ui/Banner';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/theme';
import { createStyleHook } from '../../ui/useTheme';
import { describeOffsetFromPlace } from './describePlace';

function NearestPlaceText({ lat, lon }: Position) {
  const { places } = useDeviceStores();
  const [place, setPlace] = useState<Place>();
  useEffect(() => {
    void places.findNearest({ lat, lon }).then((nearest) => setPlace(nearest?.place));
  }, [places, lat, lon]);

  if (!place) return null;
  return (
    <Text variant="heading" color="onInstrument">
      {describeOffsetFromPlace({ lat, lon }, place)}
    </Text>
  );
}

/** Always degrees and decimal minutes, whatever format the user prefers elsewhere. */
export const PositionCard = observer(function PositionCard() {
  const styles = useStyles();
  const { position } = useDeviceStores();
  const { lastFix, currentFix } = position;
  if (position.permission !== 'granted') {
    return (
      <Banner
        tone="danger"
        title="Location is off"
        message="Give your distance and direction from a landmark."
        action={{ label: 'Turn on', onPress: () => position.requestPermission() }}
      />
    );
  }
  if (!lastFix) {
    return (
      <Banner
        tone="danger"
        title="No GPS position yet"
        message="Don’t wait for it. Give your distance and direction from a landmark."
      />
    );
  }

  return (
    <>
      {!currentFix && (
        <Banner
          tone="danger"
          title={`Last position was ${formatAge(position.fixAgeMs ?? 0)}`}
          message="There is no GPS signal now. Say so when you call."
        />
      )}
      <View style={styles.card}>
        <Text variant="label" color="onInstrumentMuted">
          {currentFix ? 'Your position' : 'Your last position'}, to within{' '}
          {Math.ceil(lastFix.accuracyM)} m
        </Text>
        <Text
          selectable
          variant="readoutLarge"
          color="onInstrument"
          maxFontSizeMultiplier={1}
          style={styles.coordinates}
        >
          {formatLatitude(lastFix.lat)}
          {'\n'}
          {formatLongitude(lastFix.lon)}
        </Text>
        <NearestPlaceText lat={lastFix.lat} lon={lastFix.lon} />
      </View>
    </>
  );
});

const useStyles = createStyleHook((colors) => ({
  card: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.instrument,
  },
  coordinates: { fontVariant: ['tabular-nums'] },
}));
