import type { Position } from '@fishing-chart/core/geo/position';
import Locate from 'lucide-react-native/icons/locate';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { observer } from 'mobx-react-lite';
import { useAccountStores, useDeviceStores } from '../../../shell/storeContexts';
import { ListRow } from '../../../ui/ListRow';
import { SearchField } from '../../../ui/SearchField';
import { Sheet } from '../../../ui/Sheet';
import { SpotSymbol } from '../../spots/spotIcons';
import { useSpotSearch } from '../../spots/useSpotSearch';
import type { PlaceChoice } from './catchFormSchema';
import { findPlaceAt, getSpotPlace } from './catchPlace';

interface PlaceSheetProps {
  /** The place of the catch being edited. */
  savedPlace: PlaceChoice['place'];
  caughtAtMs: number;
  onChoose: (choice: PlaceChoice) => unknown;
  onClose: () => void;
}

/** A component of its own, so that a fix does not render the list of spots. */
const CurrentPositionRow = observer(function CurrentPositionRow({
  onChoose,
}: {
  onChoose: (fix: Position) => unknown;
}) {
  const { currentFix } = useDeviceStores().position;
  if (!currentFix) return null;
  return <ListRow icon={Locate} title="Where I am now" onPress={() => onChoose(currentFix)} />;
});

export const PlaceSheet = observer(function PlaceSheet({
  savedPlace,
  caughtAtMs,
  onChoose,
  onClose,
}: PlaceSheetProps) {
  const { spots } = useAccountStores();
  const spotList = useSpotSearch('distance');

  async function choosePosition(fix: Position) {
    await onChoose({ place: await findPlaceAt(fix, spots), fixTimeMs: caughtAtMs });
  }

  const searchField = (
    <SearchField
      label="Search your spots"
      value={spotList.filter.searchText}
      onChangeText={(searchText) => spotList.setFilter({ searchText })}
    />
  );
  return (
    <Sheet title="Where did you catch it?" layout="rows" footer={searchField} onClose={onClose}>
      <ListRow
        icon={MapPinOff}
        title="No place"
        subtitle="Off the chart, with no tide or bite rating"
        onPress={() => onChoose({ place: null, fixTimeMs: null })}
      />
      {savedPlace && (
        <ListRow
          icon={MapPin}
          title="The place already saved"
          onPress={() => onChoose({ place: savedPlace, fixTimeMs: caughtAtMs })}
        />
      )}
      <CurrentPositionRow onChoose={choosePosition} />
      {spotList.page.result?.spots.map((spot) => (
        <ListRow
          key={spot.id}
          leading={<SpotSymbol type={spot.type} />}
          title={spot.name}
          onPress={() => onChoose({ place: getSpotPlace(spot), fixTimeMs: null })}
        />
      ))}
    </Sheet>
  );
});
