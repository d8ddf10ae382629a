import { useFocusEffect } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import { useCallback, type ReactNode } from 'react';
import { useAccountStores, useDeviceStores } from '../../../shell/storeContexts';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { TabScreen } from '../../../ui/TabScreen';
import { SettingsButton } from '../../settings/SettingsButton';
import { SyncProblemBanner } from '../../sync/SyncProblemBanner';
import { BulkActionBar } from './BulkActionBar';
import { SpotList } from './SpotList';
import { SpotsMenu } from './SpotsMenu';

interface SpotsScreenProps {
  /** Other features' buttons in the header. */
  headerActions?: ReactNode;
  /** Other features' `BulkActionButton`s for the selected spots. */
  renderBulkActions?: (spotIds: string[]) => ReactNode;
}

export const SpotsScreen = observer(function SpotsScreen({
  headerActions,
  renderBulkActions,
}: SpotsScreenProps) {
  const { chartCamera, position } = useDeviceStores();
  const { spotList } = useAccountStores();
  const selectedIds = spotList.selectedIds && [...spotList.selectedIds];

  useFocusEffect(
    useCallback(() => {
      spotList.setOrigin(position.lastFix ?? chartCamera.center);
      return spotList.page.start();
    }, [chartCamera, position, spotList]),
  );

  const actions = selectedIds ? (
    <>
      <Button variant="plain" label="Select all" onPress={() => spotList.selectAll()} />
      <IconButton icon={X} label="Stop selecting" onPress={() => spotList.setSelectedIds(null)} />
    </>
  ) : (
    <>
      {headerActions}
      <IconButton
        icon={ListChecks}
        label="Select spots"
        onPress={() => spotList.setSelectedIds([])}
      />
      <SpotsMenu />
      <SettingsButton />
    </>
  );
  return (
    <TabScreen title={selectedIds ? `${selectedIds.length} selected` : 'Spots'} actions={actions}>
      <SyncProblemBanner />
      <SpotList />
      {!!selectedIds?.length && (
        <BulkActionBar spotIds={selectedIds}>{renderBulkActions?.(selectedIds)}</BulkActionBar>
      )}
    </TabScreen>
  );
});
