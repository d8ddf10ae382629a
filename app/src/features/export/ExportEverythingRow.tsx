import Archive from 'lucide-react-native/icons/archive';
import { useAccountStores } from '../../shell/storeContexts';
import { ListRow } from '../../ui/ListRow';
import { useAction } from '../../ui/useAction';

export function ExportEverythingRow() {
  const { exporter } = useAccountStores();
  const { runAction, isPending } = useAction(() => exporter.shareArchive());
  return (
    <ListRow
      icon={Archive}
      title="Export everything"
      subtitle={isPending ? 'Preparing the file…' : 'All your data, photos too, in one zip file'}
      onPress={runAction}
    />
  );
}
