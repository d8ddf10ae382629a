import { useFocusEffect, useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import { useCallback, useState, type ReactNode } from 'react';
import { useAccountStores, useDeviceStores } from '../../../shell/storeContexts';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { ListRow } from '../../../ui/ListRow';
import { Sheet } from '../../../ui/Sheet';
import { TabScreen } from '../../../ui/TabScreen';
import { ExportEverythingRow } from '../../export/ExportEverythingRow';
import { SettingsButton } from '../../settings/SettingsButton';
import { SyncProblemBanner } from '../../sync/SyncProblemBanner';
import { ExportSpotsSheet } from '../ExportSpotsSheet';
import { NewSpotSheet } from '../form/NewSpotSheet';
import { EMPTY_DRAFT } from '../form/spotDraft';
import { BulkActionBar } from './BulkActionBar';
import { SpotList } from './SpotList';

function SpotsMenu() {
  const navigation = useNavigation();
  const { spots } = useAccountStores();
  const [sheet, setSheet] = useState<'menu' | 'newSpot' | 'export' | null>(null);
  const closeSheet = () => setSheet(null);

  function openImport() {
    closeSheet();
    navigation.navigate('ImportMarks');
  }

  return (
    <>
      <IconButton icon={Ellipsis} label="Add, import or export" onPress={() => setSheet('menu')} />
      {sheet === 'menu' && (
        <Sheet title="Add, import or export" layout="rows" onClose={closeSheet}>
          <ListRow icon={MapPinPlus} title="Type a position" onPress={() => setSheet('newSpot')} />
          <ListRow icon={FileDown} title="Import marks" onPress={openImport} />
          <ListRow icon={FileUp} title="Export all spots" onPress={() => setSheet('export')} />
          <ExportEverythingRow />
        </Sheet>
      )}
      {sheet === 'newSpot' && <NewSpotSheet draft={EMPTY_DRAFT} onClose={closeSheet} />}
      {sheet === 'export' && (
        <ExportSpotsSheet
          subject="all spots"
          loadSpots={() => spots.getAllSpots()}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

interface SpotsScreenProps {
  /** Other features' `BulkActionButton`s for the selected spots. */
  renderBulkActions?: (spotIds: string[]) => ReactNode;
}

export const SpotsScreen = observer(function SpotsScreen({ renderBulkActions }: SpotsScreenProps) {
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
