import { PLACE_KIND_LABELS, type Place } from '@fishing-chart/core/base/places';
import { formatCompassPoint, formatDistance } from '@fishing-chart/core/format/quantities';
import { getBearingDeg, getDistanceM } from '@fishing-chart/core/geo/greatCircle';
import type { Position } from '@fishing-chart/core/geo/position';
import Search from 'lucide-react-native/icons/search';
import { useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useDeviceStores } from '../../../shell/storeContexts';
import { Column } from '../../../ui/layout';
import { ListRow } from '../../../ui/ListRow';
import { SearchField } from '../../../ui/SearchField';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { ChartControl } from './ChartControl';

const PLACE_ZOOM = 12;

/** Many places share a name, so each says where it lies: `Island · 4.20 nm NE`. */
function describePlace(place: Place, origin: Position): string {
  const distance = formatDistance(getDistanceM(origin, place)).text;
  const direction = formatCompassPoint(getBearingDeg(origin, place));
  return `${PLACE_KIND_LABELS[place.kind]} · ${distance} ${direction}`;
}

function PlaceSearchSheet({ onClose }: { onClose: () => void }) {
  const { chartCamera, places, position } = useDeviceStores();
  const { height: windowHeight } = useWindowDimensions();
  const [origin] = useState(position.lastFix ?? chartCamera.center);
  const [query, setQuery] = useState('');
  const [result, setResult] = useState({ query: '', matches: [] as Place[] });

  useEffect(() => {
    let isCurrent = true;
    void places.search(query, origin).then((matches) => {
      if (isCurrent) setResult({ query: query.trim(), matches });
    });
    return () => {
      isCurrent = false;
    };
  }, [places, query, origin]);

  function showPlace(place: Place) {
    onClose();
    chartCamera.flyTo(place, PLACE_ZOOM);
  }

  return (
    <Sheet title="Find a place" layout="rows" onClose={onClose}>
      {/* A constant height keeps the field still while the results change. */}
      <View style={{ minHeight: windowHeight }}>
        <Column padding="lg" style={{ paddingTop: spacing.xs }}>
          <SearchField autoFocus label="Place name" value={query} onChangeText={setQuery} />
          {result.matches.length === 0 && (
            <Text color="textMuted">
              {result.query === ''
                ? 'Search bays, islands, reefs and towns. No signal needed.'
                : `No coastal place matches “${result.query}”. Try its first few letters.`}
            </Text>
          )}
        </Column>
        {result.matches.map((place, index) => (
          <ListRow
            key={index}
            title={place.name}
            subtitle={describePlace(place, origin)}
            onPress={() => showPlace(place)}
          />
        ))}
      </View>
    </Sheet>
  );
}

export function PlaceSearchButton() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ChartControl icon={Search} label="Find a place" onPress={() => setIsOpen(true)} />
      {isOpen && <PlaceSearchSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
