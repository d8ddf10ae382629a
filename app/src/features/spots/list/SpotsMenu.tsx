import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useState } from 'react';
import { useAccountStores } from '../../../shell/storeContexts';
import { IconButton } from '../../../ui/IconButton';
import { ListRow } from '../../../ui/ListRow';
import { Sheet } from '../../../ui/Sheet';
import { ExportEverythingRow } from '../../export/ExportEverythingRow';
import { ExportSpotsSheet } from '../ExportSpotsSheet';
import { NewSpotSheet } from '../form/NewSpotSheet';
import { EMPTY_DRAFT } from '../form/spotDraft';

export function SpotsMenu() {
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
      {sheet !== null && (
        <Sheet title="Add, import or export" layout="rows" onClose={closeSheet}>
          <ListRow icon={MapPinPlus} title="Type a position" onPress={() => setSheet('newSpot')} />
          <ListRow icon={FileDown} title="Import marks" onPress={openImport} />
          <ListRow icon={FileUp} title="Export all spots" onPress={() => setSheet('export')} />
          <ExportEverythingRow />
          {sheet === 'newSpot' && <NewSpotSheet draft={EMPTY_DRAFT} onClose={closeSheet} />}
          {sheet === 'export' && (
            <ExportSpotsSheet
              subject="all spots"
              loadSpots={() => spots.getAllSpots()}
              onClose={closeSheet}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
