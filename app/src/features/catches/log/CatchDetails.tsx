import type { Catch, CatchPlace } from '@fishing-chart/core/api/catch';
import { formatCatchLength, formatCatchWeight } from '@fishing-chart/core/format/catch';
import { formatPosition } from '@fishing-chart/core/format/position';
import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccountStores, useDeviceStores } from '../../../shell/storeContexts';
import { Button } from '../../../ui/Button';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { textStyles } from '../../../ui/theme';
import { ChartPreview } from '../../chart/ChartPreview';
import { BiteRating } from '../../conditions/screen/BiteRating';
import { createPointFeature } from '../../spots/chart/spotLayers';
import { formatCatchTime, formatOutcome, TIDE_PHASE_LABELS } from '../catchText';
import { CatchMarkers } from '../chart/CatchMarkers';
import { CatchPhoto } from '../photos/CatchPhoto';
import { getPhotoKey } from '../photos/photoKey';
import { PhotoStatus } from '../photos/PhotoStatus';
import { useSpot } from '../useSpot';

const PLACE_ZOOM = 13;
const PREVIEW_HEIGHT = 160;

/** Shows nothing for an unknown value. */
function Fact({ label, value }: { label: string; value: ReactNode }) {
  if (!value) return null;
  return (
    <View accessible style={styles.fact}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <View style={styles.factValue}>
        {typeof value === 'string' ? <Text variant="heading">{value}</Text> : value}
      </View>
    </View>
  );
}

const PlaceSection = observer(function PlaceSection({ place }: { place: CatchPlace }) {
  const navigation = useNavigation();
  const { chartCamera } = useDeviceStores();
  const { preferences, spots } = useAccountStores();
  const spot = useSpot(place.spotId);
  const label = spot?.name ?? formatPosition(place.position, preferences.positionFormat);

  function showOnChart() {
    spots.selectSpot(spot);
    chartCamera.flyTo(place.position, PLACE_ZOOM);
    navigation.navigate('Tabs', { screen: 'Chart' }, { pop: true });
  }

  return (
    <Column gap="sm">
      <ChartPreview
        label="Where it was caught"
        target={{ center: place.position, zoom: PLACE_ZOOM }}
        height={PREVIEW_HEIGHT}
        onPress={showOnChart}
      >
        <CatchMarkers
          data={createPointFeature(place.position, { catchCount: 1, isOnPin: false })}
        />
      </ChartPreview>
      <Button
        label={label}
        accessibilityLabel={`Show ${label} on the chart`}
        icon={MapPin}
        variant="secondary"
        onPress={showOnChart}
      />
    </Column>
  );
});

export function CatchDetails({ fish }: { fish: Catch }) {
  const photo = getPhotoKey(useAccountStores().userId, fish);
  const { length, weightKg, tidePhase, biteRating } = fish;
  return (
    <>
      {photo && <CatchPhoto photo={photo} size="full" style={styles.photo} />}
      <View>
        <Text role="heading" variant="title">
          {fish.species}
        </Text>
        <Text color="textMuted">
          {formatCatchTime(fish)} · {formatOutcome(fish.isKept)}
        </Text>
        {photo && <PhotoStatus catchId={fish.id} />}
      </View>
      <Row wrap style={styles.facts}>
        <Fact label="Length" value={length && formatCatchLength(length)} />
        <Fact label="Weight" value={weightKg && formatCatchWeight(weightKg)} />
        <Fact label="Bait or method" value={fish.method} />
        <Fact label="Tide" value={tidePhase && TIDE_PHASE_LABELS[tidePhase]} />
        {biteRating !== null && (
          <Fact
            label="Bite"
            value={biteRating ? <BiteRating rating={biteRating} /> : 'Between bites'}
          />
        )}
      </Row>
      {fish.note !== '' && <Text selectable>{fish.note}</Text>}
      {fish.place && <PlaceSection place={fish.place} />}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 4 / 3 },
  facts: { alignItems: 'flex-start' },
  fact: { width: '47%' },
  factValue: { minHeight: textStyles.heading.lineHeight, justifyContent: 'center' },
});
