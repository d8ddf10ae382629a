import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { observer } from 'mobx-react-lite';
import { HISTORY_RETENTION_DAYS } from '../../data/records/history';
import { useAccountStores } from '../../shell/storeContexts';
import { ListRow } from '../../ui/ListRow';
import { describeSync } from './describeSync';
import { useSyncSummary } from './useSyncSummary';

export const SyncSettingsRows = observer(function SyncSettingsRows() {
  const navigation = useNavigation();
  const { syncStatus } = useAccountStores();
  const summary = useSyncSummary();
  return (
    <>
      <ListRow
        icon={RefreshCw}
        title="Sync"
        subtitle={summary ? describeSync(syncStatus.state, summary).title : 'Checking…'}
        onPress={() => navigation.navigate('Sync')}
      />
      <ListRow
        icon={ArchiveRestore}
        title="Restore"
        subtitle={`Deleted or changed in the last ${HISTORY_RETENTION_DAYS} days`}
        onPress={() => navigation.navigate('History')}
      />
    </>
  );
});
