import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { FlatList } from 'react-native';
import { useAccountStores } from '../../shell/storeContexts';
import { Button } from '../../ui/Button';
import { LIST_WINDOW_SIZE } from '../../ui/listWindow';
import { LoadingState } from '../../ui/LoadingState';
import { Screen } from '../../ui/Screen';
import { useToaster } from '../../ui/Toast';
import type { BatchKey } from './HistoryStore';
import { useHistoryList } from './useHistoryList';
import { VersionRow } from './VersionRow';

export function HistoryBatchScreen({ route: { params: batch } }: StaticScreenProps<BatchKey>) {
  const navigation = useNavigation();
  const { history } = useAccountStores();
  const { showToast } = useToaster();
  const { items, loadMore } = useHistoryList(
    useCallback((limit) => history.listVersions(batch, limit), [history, batch]),
  );

  const isEmpty = items?.length === 0;
  useEffect(() => {
    if (isEmpty) navigation.goBack();
  }, [isEmpty, navigation]);

  async function restoreAll() {
    await history.restoreBatch(batch);
    showToast({ message: 'All restored' });
  }

  return (
    <Screen layout="fixed" footer={<Button label="Restore all" onPress={restoreAll} />}>
      <FlatList
        keyboardShouldPersistTaps="handled"
        data={items}
        keyExtractor={({ sequence }) => String(sequence)}
        windowSize={LIST_WINDOW_SIZE}
        renderItem={({ item }) => <VersionRow version={item} />}
        onEndReached={loadMore}
        ListEmptyComponent={items ? undefined : <LoadingState message="Looking…" />}
      />
    </Screen>
  );
}
