import type { StaticScreenProps } from '@react-navigation/native';
import Fish from 'lucide-react-native/icons/fish';
import SearchX from 'lucide-react-native/icons/search-x';
import { observer } from 'mobx-react-lite';
import { useCallback, useState } from 'react';
import { FlatList } from 'react-native';
import { useAccountStores } from '../../../shell/storeContexts';
import { useLiveQuery } from '../../../shell/useLiveQuery';
import { EmptyState } from '../../../ui/EmptyState';
import { Column } from '../../../ui/layout';
import { LIST_WINDOW_SIZE } from '../../../ui/listWindow';
import { QueryPlaceholder } from '../../../ui/QueryPlaceholder';
import { Screen } from '../../../ui/Screen';
import { SearchField } from '../../../ui/SearchField';
import { spacing } from '../../../ui/theme';
import { CatchLogRow } from './CatchLogRow';
import { findCatchPage, type CatchFilter } from './findCatchPage';
import { LogCatchButton } from './LogCatchButton';

const PAGE_SIZE = 30;

export const CatchLogScreen = observer(function CatchLogScreen({
  route: { params },
}: StaticScreenProps<Omit<CatchFilter, 'searchText'>>) {
  const { catches } = useAccountStores().catchLog;
  const [{ searchText, rowLimit }, setRequest] = useState({ searchText: '', rowLimit: PAGE_SIZE });
  const query = useLiveQuery(
    useCallback(
      () => findCatchPage(catches, { ...params, searchText }, rowLimit),
      [catches, params, searchText, rowLimit],
    ),
  );
  const catchPage = query.result;
  if (!catchPage || query.hasFailed)
    return <QueryPlaceholder query={query} subject="your catches" />;

  // Doubling keeps the cost of scrolling linear, although each load starts from the first row.
  function loadMore() {
    if (catchPage?.length === rowLimit) setRequest({ searchText, rowLimit: 2 * rowLimit });
  }

  const emptyState = searchText ? (
    <EmptyState
      icon={SearchX}
      title="No catches match"
      message="Try a species, a bait or a word from a note."
    />
  ) : (
    <EmptyState icon={Fish} title="No catches yet" message="Log one, and it will be listed here." />
  );
  return (
    <Screen layout="fixed" footer={<LogCatchButton spotId={params.spotId} />}>
      <Column padding="md" style={{ paddingBottom: spacing.xs }}>
        <SearchField
          label="Search catches"
          value={searchText}
          onChangeText={(text) => setRequest({ searchText: text, rowLimit: PAGE_SIZE })}
        />
      </Column>
      <FlatList
        data={catchPage}
        renderItem={({ item, index }) => (
          <CatchLogRow fish={item} fishAbove={catchPage[index - 1]} />
        )}
        windowSize={LIST_WINDOW_SIZE}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={emptyState}
        onEndReached={loadMore}
      />
    </Screen>
  );
});
