import { formatCount } from '@fishing-chart/core/format/quantities';
import { useAccountStores } from '../../shell/storeContexts';
import { Button } from '../../ui/Button';
import { useToaster } from '../../ui/Toast';

export function UndoImportButton({ spotIds }: { spotIds: string[] }) {
  const { markImport, spots } = useAccountStores();
  const { showToast } = useToaster();
  const countText = formatCount(spotIds.length, 'mark');

  async function undoImport() {
    await markImport.undoLastImport();
    showToast({
      message: `Removed ${countText}`,
      action: { label: 'Put back', onPress: () => spots.collection.restoreMany(spotIds) },
    });
  }

  return <Button label={`Undo import of ${countText}`} variant="plain" onPress={undoImport} />;
}
