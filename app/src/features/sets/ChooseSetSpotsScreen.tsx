import type { Spot } from '@fishing-chart/core/api/spot';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { observer } from 'mobx-react-lite';
import { FlatList } from 'react-native';
import { useAccountStores } from '../../shell/storeContexts';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { LIST_WINDOW_SIZE } from '../../ui/listWindow';
import { QueryPlaceholder } from '../../ui/QueryPlaceholder';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { SelectionMark } from '../spots/list/SpotRow';
import { SpotSymbol } from '../spots/spotIcons';
import { formatSpotSummary } from '../spots/spotTypes';
import { useSpotSearch } from '../spots/useSpotSearch';
import { DeletedSetState } from './DeletedSetState';
import { useSetQuery } from './setQueries';

/** Each tap is saved at once. */
export const ChooseSetSpotsScreen = observer(function ChooseSetSpotsScreen({
  route,
}: StaticScreenProps<{ setId: string }>) {
  const { setId } = route.params;
  const navigation = useNavigation();
  const { preferences, sets } = useAccountStores();
  const { depthUnit } = preferences;
  const spotList = useSpotSearch('date');
  const query = useSetQuery(setId);

  if (!query.result) return <QueryPlaceholder query={query} subject="this set" />;
  if (!query.result.set) return <DeletedSetState />;
  if (!spotList.page.result) return <QueryPlaceholder query={spotList.page} subject="your spots" />;
  const memberIds = new Set(query.result.set.spots.map(({ id }) => id));

  function renderRow({ item: spot }: { item: Spot }) {
    const isMember = memberIds.has(spot.id);
    return (
      <ListRow
        title={spot.name}
        subtitle={formatSpotSummary(spot, depthUnit)}
        leading={<SpotSymbol type={spot.type} />}
        trailing={<SelectionMark isSelected={isMember} />}
        onPress={() =>
          isMember ? sets.removeSpots(setId, [spot.id]) : sets.addSpots(setId, [spot.id])
        }
      />
    );
  }

  return (
    <Screen layout="fixed" footer={<Button label="Done" onPress={() => navigation.goBack()} />}>
      <Column padding="md">
        <SearchField
          label="Search your spots"
          value={spotList.filter.searchText}
          onChangeText={(searchText) => spotList.setFilter({ searchText })}
        />
      </Column>
      <FlatList
        data={spotList.page.result.spots}
        extraData={query.result}
        windowSize={LIST_WINDOW_SIZE}
        renderItem={renderRow}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title="No spots found"
            message="Try other words, or tap + on the chart to save a spot."
          />
        }
        onEndReached={() => spotList.loadMore()}
      />
    </Screen>
  );
});
