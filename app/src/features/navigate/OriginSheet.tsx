import type { Spot } from '@fishing-chart/core/api/spot';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { useAccountStores } from '../../shell/storeContexts';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { SearchField } from '../../ui/SearchField';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useToaster } from '../../ui/Toast';
import { listSearchWords } from '../spots/searchWords';
import { SpotSymbol } from '../spots/spotIcons';
import { SPOT_TYPE_LABELS } from '../spots/spotTypes';

const MAX_ROW_COUNT = 12;

interface OriginSheetProps {
  excludedSpotId: string;
  /** Null stands for the boat. */
  onChoose: (origin: Spot | null) => void;
  onClose: () => void;
}

/** Chooses the spot from which to plan a route. Ramps come first. */
export const OriginSheet = observer(function OriginSheet({
  excludedSpotId,
  onChoose,
  onClose,
}: OriginSheetProps) {
  const { spots } = useAccountStores();
  const { showError } = useToaster();
  const [searchText, setSearchText] = useState('');
  const [matches, setMatches] = useState<Spot[] | null>(null);

  useEffect(() => {
    const words = listSearchWords(searchText);
    const wordConditions = 'AND instr(search_text, ?) '.repeat(words.length);
    spots
      .findSpots(`WHERE id != ? ${wordConditions} ORDER BY type != 'ramp', sort_name LIMIT ?`, [
        excludedSpotId,
        ...words,
        MAX_ROW_COUNT,
      ])
      .then(setMatches, showError);
  }, [spots, excludedSpotId, searchText, showError]);

  return (
    <Sheet title="Start from" layout="rows" onClose={onClose}>
      <Column padding="lg">
        <SearchField label="Search spots" value={searchText} onChangeText={setSearchText} />
      </Column>
      <ListRow title="Where I am" icon={LocateFixed} onPress={() => onChoose(null)} />
      {matches?.map((spot) => (
        <ListRow
          key={spot.id}
          title={spot.name}
          subtitle={SPOT_TYPE_LABELS[spot.type]}
          leading={<SpotSymbol type={spot.type} />}
          onPress={() => onChoose(spot)}
        />
      ))}
      <Column padding="lg">
        <Text variant="caption" color="textMuted">
          {matches?.length === 0 && 'No spots found. Save your ramp as a spot to plan from it.'}
          {matches?.length === MAX_ROW_COUNT && 'Search to find your other spots.'}
        </Text>
      </Column>
    </Sheet>
  );
});
