import { formatCount } from '@fishing-chart/core/format/quantities';
import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import { observer } from 'mobx-react-lite';
import { useDeviceStores } from '../../shell/storeContexts';
import { ListRow } from '../../ui/ListRow';
import { getPackStatus, listRegions } from './packStatus';

export const DownloadsSettingsRow = observer(function DownloadsSettingsRow() {
  const stores = useDeviceStores();
  const navigation = useNavigation();
  const hasUpdate = [...listRegions(stores), stores.packs.catalogue?.base].some(
    (pack) => pack && getPackStatus(stores, pack).state === 'outdated',
  );
  const summary = `${formatCount(stores.packs.regions.length, 'chart')} on this phone`;
  return (
    <ListRow
      icon={Download}
      title="Manage downloads"
      subtitle={hasUpdate ? `${summary} · Update available` : summary}
      onPress={() => navigation.navigate('AreaDownload')}
    />
  );
});
