import type { Catch } from '@fishing-chart/core/api/catch';
import { useNavigation } from '@react-navigation/native';
import FishOff from 'lucide-react-native/icons/fish-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import { useCallback, useState, type ReactNode } from 'react';
import { HISTORY_RETENTION_DAYS } from '../../../data/records/history';
import { useAccountStores } from '../../../shell/storeContexts';
import { useLiveQuery } from '../../../shell/useLiveQuery';
import { Button } from '../../../ui/Button';
import { ConfirmDialog } from '../../../ui/ConfirmDialog';
import { EmptyState } from '../../../ui/EmptyState';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/layout';
import { QueryPlaceholder } from '../../../ui/QueryPlaceholder';
import { Screen } from '../../../ui/Screen';
import { useToaster } from '../../../ui/Toast';
import { CatchDetails } from './CatchDetails';

interface CatchScreenProps {
  catchId: string;
  /** Buttons beside Edit. The shell supplies these. */
  renderActions?: (fish: Catch) => ReactNode;
}

const RESTORE_HINT = `You can restore it in Settings for ${HISTORY_RETENTION_DAYS} days.`;

export const CatchScreen = observer(function CatchScreen({
  catchId,
  renderActions,
}: CatchScreenProps) {
  const navigation = useNavigation();
  const { catches } = useAccountStores().catchLog;
  const { showToast } = useToaster();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const query = useLiveQuery(
    useCallback(() => catches.findCatches('WHERE id = ?', [catchId]), [catches, catchId]),
  );

  if (!query.result || query.hasFailed)
    return <QueryPlaceholder query={query} subject="your catches" />;
  const [fish] = query.result;
  if (!fish)
    return <EmptyState icon={FishOff} title="This catch was deleted" message={RESTORE_HINT} />;

  async function deleteCatch() {
    await catches.collection.delete(catchId);
    navigation.goBack();
    showToast({
      message: 'Catch deleted',
      action: { label: 'Undo', onPress: () => catches.collection.restoreMany([catchId]) },
    });
  }

  const actions = (
    <Row gap="sm">
      <IconButton
        icon={Trash}
        label="Delete catch"
        color="danger"
        onPress={() => setIsConfirmingDelete(true)}
      />
      <Button
        label="Edit"
        icon={Pencil}
        variant="secondary"
        style={{ flex: 1 }}
        onPress={() => navigation.navigate('LogCatch', { catchId })}
      />
      {renderActions?.(fish)}
    </Row>
  );
  return (
    <Screen footer={actions}>
      <CatchDetails fish={fish} />
      {isConfirmingDelete && (
        <ConfirmDialog
          title="Delete this catch?"
          message={RESTORE_HINT}
          confirmLabel="Delete"
          isDestructive
          onConfirm={deleteCatch}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </Screen>
  );
});
