import { formatCount } from '@fishing-chart/core/format/quantities';
import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useCallback, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { HISTORY_RETENTION_DAYS } from '../../data/records/history';
import { useAccountStores } from '../../shell/storeContexts';
import { EmptyState } from '../../ui/EmptyState';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { LIST_WINDOW_SIZE } from '../../ui/listWindow';
import { LoadingState } from '../../ui/LoadingState';
import { Screen } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import type { HistoryBatch, HistoryFilter } from './HistoryStore';
import { useHistoryList } from './useHistoryList';
import { describeArchiving, VersionRow } from './VersionRow';

const FILTER_OPTIONS = [
  { value: 'deleted', label: 'Deleted' },
  { value: 'changed', label: 'Earlier versions' },
] as const;

const EMPTY_TEXTS = {
  deleted: {
    title: 'Nothing deleted lately',
    message: `Whatever you delete waits here for ${HISTORY_RETENTION_DAYS} days, in case you want it back.`,
  },
  changed: {
    title: 'No earlier versions',
    message: `When something is changed, here or on another device, what it was before waits here for ${HISTORY_RETENTION_DAYS} days.`,
  },
};

function BatchRow({ firstVersion, versionCount }: HistoryBatch) {
  const navigation = useNavigation();
  const { history } = useAccountStores();
  if (versionCount === 1) return <VersionRow version={firstVersion} />;

  const { archivedAtMs, kind, reason } = firstVersion;
  return (
    <ListRow
      title={formatCount(versionCount, ...history.getPresentation(kind).noun)}
      subtitle={describeArchiving(firstVersion)}
      onPress={() => navigation.navigate('HistoryBatch', { archivedAtMs, kind, reason })}
    />
  );
}

export function HistoryScreen() {
  const { history } = useAccountStores();
  const [filter, setFilter] = useState<HistoryFilter>('deleted');
  const { items, loadMore } = useHistoryList(
    useCallback((limit) => history.listBatches(filter, limit), [history, filter]),
  );

  return (
    <Screen layout="fixed">
      <Column padding="lg">
        <SegmentedControl
          label="Show"
          isLabelHidden
          options={FILTER_OPTIONS}
          value={filter}
          onChange={setFilter}
        />
      </Column>
      <FlatList
        keyboardShouldPersistTaps="handled"
        data={items}
        keyExtractor={({ firstVersion }) => String(firstVersion.sequence)}
        windowSize={LIST_WINDOW_SIZE}
        renderItem={({ item }) => <BatchRow {...item} />}
        onEndReached={loadMore}
        contentContainerStyle={styles.listContent}
        ListEmptyComponent={
          items ? (
            <EmptyState icon={ArchiveRestore} {...EMPTY_TEXTS[filter]} />
          ) : (
            <LoadingState message="Looking…" />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ listContent: { flexGrow: 1 } });
