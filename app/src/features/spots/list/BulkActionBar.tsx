import type { SpotType } from '@fishing-chart/core/api/spot';
import { formatCount } from '@fishing-chart/core/format/quantities';
import FileUp from 'lucide-react-native/icons/file-up';
import Shapes from 'lucide-react-native/icons/shapes';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAccountStores } from '../../../shell/storeContexts';
import { ListRow } from '../../../ui/ListRow';
import { Sheet } from '../../../ui/Sheet';
import { createStyleHook } from '../../../ui/useTheme';
import { DeleteSpotsDialog } from '../DeleteSpotsDialog';
import { ExportSpotsSheet } from '../ExportSpotsSheet';
import { SPOT_TYPE_OPTIONS, SpotSymbol } from '../spotIcons';
import { BulkActionButton } from './BulkActionButton';

export function BulkActionBar({ spotIds, children }: { spotIds: string[]; children: ReactNode }) {
  const { spotList, spots } = useAccountStores();
  const styles = useStyles();
  const [sheet, setSheet] = useState<'type' | 'export' | 'delete' | null>(null);
  const closeSheet = () => setSheet(null);
  const subject = formatCount(spotIds.length, 'spot');

  async function changeType(type: SpotType) {
    await spots.collection.updateMany(spotIds, { type });
    spotList.setSelectedIds(null);
  }

  return (
    <View style={styles.bar}>
      {children}
      <BulkActionButton icon={Shapes} label="Type" onPress={() => setSheet('type')} />
      <BulkActionButton icon={FileUp} label="Export" onPress={() => setSheet('export')} />
      <BulkActionButton
        icon={Trash}
        label="Delete"
        isDestructive
        onPress={() => setSheet('delete')}
      />
      {sheet === 'type' && (
        <Sheet title={`Change ${subject} to`} layout="rows" onClose={closeSheet}>
          {SPOT_TYPE_OPTIONS.map(({ value, label }) => (
            <ListRow
              key={value}
              title={label}
              leading={<SpotSymbol type={value} />}
              onPress={() => changeType(value)}
            />
          ))}
        </Sheet>
      )}
      {sheet === 'export' && (
        <ExportSpotsSheet
          subject={subject}
          loadSpots={() => spots.getSpots(spotIds)}
          onClose={closeSheet}
        />
      )}
      {sheet === 'delete' && (
        <DeleteSpotsDialog
          spotIds={spotIds}
          subject={subject}
          onDeleted={() => spotList.setSelectedIds(null)}
          onCancel={closeSheet}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.accentSurface,
  },
}));
