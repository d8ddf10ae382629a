import { normalizeSearchText } from '@fishing-chart/core/format/searchText';
import { getDistanceM } from '@fishing-chart/core/geo/greatCircle';
import type { Position } from '@fishing-chart/core/geo/position';
import type { TideStation } from '@fishing-chart/core/tides/tideStation';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useDeviceStores } from '../../../shell/storeContexts';
import { Icon } from '../../../ui/Icon';
import { Column } from '../../../ui/layout';
import { ListRow } from '../../../ui/ListRow';
import { SearchField } from '../../../ui/SearchField';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { describeStation } from '../describeSources';
import type { PlaceTides } from '../TideStore';

interface StationSheetProps {
  position: Position;
  tides: PlaceTides;
  onClose: () => void;
}

const MAX_ROW_COUNT = 12;

export const StationSheet = observer(function StationSheet({
  position,
  tides,
  onClose,
}: StationSheetProps) {
  const tideStore = useDeviceStores().conditions.tides;
  const [query, setQuery] = useState('');
  const getSortDistanceM = (station: TideStation) =>
    station === tides.nearestStation ? -1 : getDistanceM(position, station);
  const stations = (tideStore.atlas?.stations ?? [])
    .filter((station) => normalizeSearchText(station.name).includes(normalizeSearchText(query)))
    .sort((first, second) => getSortDistanceM(first) - getSortDistanceM(second))
    .slice(0, MAX_ROW_COUNT);

  return (
    <Sheet title="Tide station" layout="rows" onClose={onClose}>
      <Column padding="lg" gap="sm">
        <SearchField label="Search tide stations" value={query} onChangeText={setQuery} />
        <Text variant="caption" color="textMuted">
          {stations.length > 0
            ? 'A station close by across land can be in another sea, with tides hours apart.'
            : 'No station has that name. Try a nearby harbour.'}
        </Text>
      </Column>
      {stations.map((station) => (
        <ListRow
          key={station.name}
          title={station.name}
          subtitle={describeStation(station, position)}
          trailing={
            station === tides.station ? (
              <Icon icon={CircleCheck} color="accent" />
            ) : (
              <Icon icon={Circle} color="outline" />
            )
          }
          onPress={() => tideStore.chooseStation(tides.nearestStation, station).then(onClose)}
        >
          {station === tides.nearestStation && (
            <Text variant="label" color="success">
              Nearest over water
            </Text>
          )}
        </ListRow>
      ))}
    </Sheet>
  );
});
