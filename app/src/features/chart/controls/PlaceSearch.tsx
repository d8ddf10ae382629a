import type { Spot } from '@fishing-chart/core/api/spot';
import { PLACE_KIND_LABELS, type Place } from '@fishing-chart/core/base/places';
import { formatCompassPoint, formatDistance } from '@fishing-chart/core/format/quantities';
import { getBearingDeg, getDistanceM } from '@fishing-chart/core/geo/greatCircle';
import type { Position } from '@fishing-chart/core/geo/position';
import Search from 'lucide-react-native/icons/search';
import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useDeviceStores } from '../../../shell/storeContexts';
import { Column } from '../../../ui/layout';
import { ListRow } from '../../../ui/ListRow';
import { SearchField } from '../../../ui/SearchField';
import { SectionHeader } from '../../../ui/SectionHeader';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { SpotSymbol } from '../../spots/spotIcons';
import { SPOT_TYPE_LABELS } from '../../spots/spotTypes';
import { useShowSpot } from '../../spots/useShowSpot';
import { useSpotSearch } from '../../spots/useSpotSearch';
import { ChartControl } from './ChartControl';

const PLACE_ZOOM = 12;
/** Few enough that the first places stay in view above the keyboard. */
const MAX_SPOT_COUNT = 3;

/** Many places share a name, so each says where it lies: `4.20 nm NE`. */
function formatOffset(origin: Position, target: Position): string {
  const distance = formatDistance(getDistanceM(origin, target)).text;
  return `${distance} ${formatCompassPoint(getBearingDeg(origin, target))}`;
}

/** Returns the latest finished search, whose `query` may be older than the argument. */
function usePlaceSearch(query: string, origin: Position) {
  const { places } = useDeviceStores();
  const [result, setResult] = useState({ query: '', places: [] as Place[] });
  useEffect(() => {
    let isCurrent = true;
    void places.search(query, origin).then((matches) => {
      if (isCurrent) setResult({ query: query.trim(), places: matches });
    });
    return () => {
      isCurrent = false;
    };
  }, [places, query, origin]);
  return result;
}

const PlaceSearchSheet = observer(function PlaceSearchSheet({ onClose }: { onClose: () => void }) {
  const { chartCamera, position } = useDeviceStores();
  const { height: windowHeight } = useWindowDimensions();
  const showSpot = useShowSpot();
  const [origin] = useState(() => position.lastFix ?? chartCamera.center);
  const spotList = useSpotSearch('distance');
  const { searchText } = spotList.filter;
  const spotPage = spotList.page.result;
  const spots = spotPage?.isFiltered ? spotPage.spots.slice(0, MAX_SPOT_COUNT) : [];
  const { query, places } = usePlaceSearch(searchText, origin);

  function selectSpot(spot: Spot) {
    onClose();
    showSpot(spot);
  }

  function selectPlace(place: Place) {
    onClose();
    chartCamera.flyTo(place, PLACE_ZOOM);
  }

  return (
    <Sheet title="Find a place" layout="rows" onClose={onClose}>
      {/* A constant height keeps the field still while the results change. */}
      <View style={{ minHeight: windowHeight }}>
        <Column style={{ paddingHorizontal: spacing.lg, paddingTop: spacing.xs }}>
          <SearchField
            autoFocus
            label="Place or spot"
            value={searchText}
            onChangeText={(text) => spotList.setFilter({ searchText: text })}
          />
          {spots.length === 0 && places.length === 0 && (
            <Text color="textMuted">
              {query === ''
                ? 'Search your spots, and bays, islands, reefs and towns. No signal needed.'
                : `No spot or coastal place matches “${query}”. Try its first few letters.`}
            </Text>
          )}
        </Column>
        {spots.length > 0 && <SectionHeader title="Your nearest spots" />}
        {spots.map((spot) => (
          <ListRow
            key={spot.id}
            leading={<SpotSymbol type={spot.type} />}
            title={spot.name}
            subtitle={`${SPOT_TYPE_LABELS[spot.type]} · ${formatOffset(origin, spot.position)}`}
            onPress={() => selectSpot(spot)}
          />
        ))}
        {places.length > 0 && <SectionHeader title="Places" />}
        {places.map((place, index) => (
          <ListRow
            key={index}
            title={place.name}
            subtitle={`${PLACE_KIND_LABELS[place.kind]} · ${formatOffset(origin, place)}`}
            onPress={() => selectPlace(place)}
          />
        ))}
      </View>
    </Sheet>
  );
});

export function PlaceSearchButton() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ChartControl icon={Search} label="Find a place" onPress={() => setIsOpen(true)} />
      {isOpen && <PlaceSearchSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
