import type { Spot } from '@fishing-chart/core/api/spot';
import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { reaction } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useEffect, useRef } from 'react';
import { FlatList } from 'react-native';
import { useAccountStores } from '../../../shell/storeContexts';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Column } from '../../../ui/layout';
import { LoadingState } from '../../../ui/LoadingState';
import { SpotFilters } from './SpotFilters';
import { SpotRow } from './SpotRow';

/** In screen heights. The default of 21 mounts 200 rows, all of which a keystroke replaces. */
const RENDER_WINDOW_SIZE = 3;

function renderRow({ item }: { item: Spot }) {
  return <SpotRow spot={item} />;
}

/** Rows hold no state, and updating one for a new result costs far less than mounting another. */
function getRowKey(_spot: Spot, index: number): string {
  return String(index);
}

export const SpotList = observer(function SpotList() {
  const navigation = useNavigation();
  const { spotList } = useAccountStores();
  const { isNoFishingOnly, page } = spotList;
  const listRef = useRef<FlatList<Spot>>(null);
  // Reading `filter` while rendering would render the old rows again on every keystroke.
  useEffect(
    () =>
      reaction(
        () => [spotList.filter, spotList.order],
        () => listRef.current?.scrollToOffset({ offset: 0, animated: false }),
      ),
    [spotList],
  );

  if (page.hasFailed) {
    return (
      <EmptyState
        icon={TriangleAlert}
        title="Couldn’t load your spots"
        message="Nothing has been erased."
      >
        <Button label="Try again" onPress={() => page.run()} />
      </EmptyState>
    );
  }
  if (!page.result) return <LoadingState message="Loading your spots…" />;
  if (page.result.spots.length === 0 && !page.result.isFiltered) {
    return (
      <EmptyState
        icon={MapPin}
        title="No spots yet"
        message="Tap + on the chart to save where you are, or bring in the marks from your plotter."
      >
        <Button label="Import marks" onPress={() => navigation.navigate('ImportMarks')} />
      </EmptyState>
    );
  }

  const noFishingNotice = (
    <Column padding="sm">
      <Banner
        title="In no-fishing areas"
        message="Not every closure is on the chart. Check the official rules."
        action={{ label: 'Show all', onPress: () => spotList.clearFilter() }}
      />
    </Column>
  );
  const noMatches = (
    <EmptyState icon={SearchX} title="No spots match" message="Try other words or fewer filters.">
      <Button label="Show all spots" variant="secondary" onPress={() => spotList.clearFilter()} />
    </EmptyState>
  );
  return (
    <>
      <SpotFilters />
      <FlatList
        ref={listRef}
        data={page.result.spots}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        windowSize={RENDER_WINDOW_SIZE}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={isNoFishingOnly ? noFishingNotice : undefined}
        ListEmptyComponent={noMatches}
        // Any higher, and the first page would load the second at once, on every keystroke.
        onEndReachedThreshold={0.2}
        onEndReached={() => spotList.loadMore()}
      />
    </>
  );
});
